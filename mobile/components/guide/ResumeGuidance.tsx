import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button } from "../ui";

export function ResumeGuidance(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const guiding = useWatch(useServices().guide, ({ guidance }) => guidance !== null && !guidance.state.arrived);
  return (
    guiding && (
      <Button large icon="navigate" label={t("guide.resume")} onPress={() => navigation.navigate("Navigation")} />
    )
  );
}
