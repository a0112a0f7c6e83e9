import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Banner } from "../ui";

/** Whatever keeps the trip from being recorded whole. A tap says what to do about it. */
export function RecordingWarnings(): ReactNode {
  const { recorder, locator, device } = useServices();
  const { t, explain } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const unwritten = useWatch(recorder, (state) => state.unwritten);
  const onScreenOnly = useWatch(
    locator,
    ({ foreground, background }) => foreground === "granted" && background === "refused",
  );
  const location = {
    title: t("recording.backgroundRefused"),
    body: t("recording.backgroundRefusedHint"),
    choices: [{ label: t("common.openSettings"), act: () => device.system.openSettings() }],
  };
  const storage = unwritten && {
    title: t("recording.unwritten"),
    body: `${explain(unwritten)} ${t("recording.unwrittenHint")}`,
    choices: [{ label: t("recording.freeSpace"), act: () => navigation.navigate("Storage") }],
  };
  return (
    <>
      {storage && <Banner icon="save" color={SOLID.red} text={storage.title} onPress={() => ask.choice(storage)} />}
      {onScreenOnly && (
        <Banner icon="lock-closed" color={SOLID.amber} text={location.title} onPress={() => ask.choice(location)} />
      )}
    </>
  );
}
