import { StackActions, useNavigation } from "@react-navigation/native";
import { AppError } from "@twotrack/core/contract/error";
import { toast } from "../components/ui";
import { useAsk } from "../contexts/AskContext";
import { useServices } from "../contexts/ServicesContext";
import { useStartGuidance } from "./useStartGuidance";
import { useWords } from "./useWords";

export function useRecordingActions(): Record<"start" | "mark" | "askStop" | "askBacktrack", () => unknown> {
  const { recorder, trackUses, locator, faults } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const startGuidance = useStartGuidance();

  async function save(): Promise<void> {
    const track = await recorder.stop();
    if (track) navigation.dispatch(StackActions.replace("Track", { id: track.id }));
    else faults.report(new AppError("recording.empty"));
  }

  function askDiscard(): void {
    ask.deletion({
      title: t("recording.discardQuestion"),
      body: t("recording.discardHint", { distance: format.distance(recorder.state.totals.distanceM) }),
      act: () => recorder.discard(),
    });
  }

  async function backtrack(): Promise<void> {
    const course = await trackUses.wayBack(await recorder.soFar());
    await startGuidance({ ...course, name: t("recording.backtrack") });
  }

  return {
    async start() {
      await locator.askBeforeDriving();
      if (locator.state.foreground === "granted") await recorder.start();
    },
    async mark() {
      await recorder.mark();
      toast(t("recording.marked", { number: recorder.line.state.waypoints.length }));
    },
    askStop: () =>
      ask.choice({
        title: t("recording.stopQuestion"),
        choices: [
          { label: t("recording.save"), act: save },
          { label: t("common.discard"), danger: true, act: askDiscard },
        ],
      }),
    askBacktrack: () =>
      ask.choice({
        title: t("recording.backtrackQuestion"),
        body: `${t("recording.backtrackHint")} ${t(recorder.state.status === "paused" ? "recording.staysPaused" : "recording.goesOn")}`,
        choices: [{ label: t("route.navigate"), act: backtrack }],
      }),
  };
}
