import type { RouteSummary } from "@twotrack/core/contract/route";
import type { IconName } from "../components/ui";
import type { Tone } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import type { SyncState } from "../services/cloud/cloudRoutes";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

const LOOKS: Record<SyncState, { icon: IconName; tone: Tone }> = {
  local: { icon: "phone-portrait-outline", tone: "muted" },
  signedOut: { icon: "cloud-offline", tone: "muted" },
  otherAccount: { icon: "cloud-offline", tone: "muted" },
  synced: { icon: "cloud-done", tone: "success" },
  needsPremium: { icon: "cloud-offline", tone: "warning" },
  refused: { icon: "alert-circle", tone: "danger" },
  waiting: { icon: "cloud-upload", tone: "primary" },
};

export function useSyncState(route: RouteSummary): { state: SyncState; text: string; icon: IconName; tone: Tone } {
  const { cloudRoutes } = useServices();
  const { t } = useWords();
  const state = useWatch(cloudRoutes, () => cloudRoutes.stateOf(route));
  return { state, text: t(`cloud.states.${state}`), ...LOOKS[state] };
}
