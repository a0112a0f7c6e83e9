import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { OnScreenOnlyBanner } from "../map/OnScreenOnlyBanner";
import { Banner } from "../ui";

/** Whatever keeps the trip from being recorded whole. A tap says what to do about it. */
export function RecordingWarnings(): ReactNode {
  const { recorder } = useServices();
  const { t, explain } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const unwritten = useWatch(recorder, (state) => state.unwritten);
  const storage = unwritten && {
    title: t("recording.unwritten"),
    body: `${explain(unwritten)} ${t("recording.unwrittenHint")}`,
    choices: [{ label: t("recording.freeSpace"), act: () => navigation.navigate("Storage") }],
  };
  return (
    <>
      {storage && <Banner icon="save" color={SOLID.red} text={storage.title} onPress={() => ask.choice(storage)} />}
      <OnScreenOnlyBanner title={t("recording.backgroundRefused")} body={t("recording.backgroundRefusedHint")} />
    </>
  );
}
