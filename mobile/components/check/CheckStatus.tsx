import type { RouteCheck } from "@twotrack/core/routing/check";
import { type Verdict, verdictOf } from "@twotrack/core/routing/verdict";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import type { Loaded } from "../../hooks/useLoaded";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Failure, Row, type RowProps } from "../ui";

const LOOKS: Record<Verdict["outcome"], Pick<RowProps, "icon" | "tone">> = {
  blocked: { icon: "close-circle", tone: "danger" },
  unchecked: { icon: "help-circle", tone: "warning" },
  partlyChecked: { icon: "help-circle", tone: "warning" },
  caution: { icon: "alert-circle", tone: "primary" },
  clear: { icon: "checkmark-circle", tone: "success" },
};

function Checking(): ReactNode {
  const { t, format } = useWords();
  const { share } = useWatch(useServices().routeChecks);
  return (
    <Row icon="hourglass" tone="muted" title={t("check.running")} description={format.withUnit(100 * share, 0, "%")} />
  );
}

/** A check in one row: under way, failed, or its verdict. */
export function CheckStatus({
  value,
  problem,
  retry,
  onPress,
}: Loaded<RouteCheck | undefined> & Pick<RowProps, "onPress">): ReactNode {
  const { t } = useWords();
  if (!value) return problem ? <Failure problem={problem} retry={retry} /> : <Checking />;
  const { outcome, blocks, cautions, uncheckedM, unknownAccessM } = verdictOf(value);
  const notes = [
    blocks > 0 && t("check.blocks", { count: blocks }),
    cautions > 0 && t("check.cautions", { count: cautions }),
    uncheckedM > 0 && t("check.uncheckedFor", { metres: Math.ceil(uncheckedM) }),
    unknownAccessM > 0 && t("check.unknownFor", { metres: Math.ceil(unknownAccessM) }),
  ];
  return (
    <Row
      {...LOOKS[outcome]}
      title={t(`check.outcomes.${outcome}`)}
      description={notes.filter(Boolean).join(" · ") || t("planner.lawDecides")}
      onPress={onPress}
    />
  );
}
