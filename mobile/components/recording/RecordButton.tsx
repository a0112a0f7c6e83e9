import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { RoundButton } from "../ui";

/** Opens the Recording screen, and is red for as long as a recording runs. */
export function RecordButton(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const status = useWatch(useServices().recorder, (state) => state.status);
  const active = status !== "idle";
  return (
    <RoundButton
      icon={status === "paused" ? "pause" : "radio-button-on"}
      tone="danger"
      label={t(active ? "recording.title" : "recording.record")}
      active={active}
      style={active && { backgroundColor: status === "paused" ? SOLID.amber : SOLID.red }}
      onPress={() => navigation.navigate("Recording", undefined, { pop: true })}
    />
  );
}
