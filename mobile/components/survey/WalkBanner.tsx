import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Banner } from "../ui";

/** A walk that is forgotten would take in the drive home. */
export function WalkBanner(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const walking = useWatch(useServices().surveyor, (state) => state.walking);
  return (
    walking && (
      <Banner icon="walk" color={SOLID.violet} text={t("survey.running")} onPress={() => navigate("NewSurvey")} />
    )
  );
}
