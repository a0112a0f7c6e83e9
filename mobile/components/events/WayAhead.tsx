import { bearing, distanceM } from "@twotrack/core/geo/point";
import { openCheckpoints } from "@twotrack/core/scoring/next";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { compassPoint } from "../../services/guide/phrases";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { NextStepCard, StepCard } from "../guide/NextStepCard";
import { Label } from "../ui";

const FURTHER_IN_A_HUNT = 2;

function NextCheckpoint({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { events, locator } = useServices();
  const wording = useWords();
  const { t, format } = wording;
  const { run } = useWatch(events.run);
  const { fix } = useWatch(locator);
  const chosenId = useWatch(events.coDriver, (state) => state.chosenId);
  if (!run) return null;
  const { event } = run;
  const [next, ...further] = openCheckpoints(event, run.scoring.done, fix, chosenId);
  if (!next)
    return (
      <StepCard
        viewpoint={viewpoint}
        step={{ tone: "success", icon: "flag", headline: t("events.drive.allPassed"), text: event.name }}
      />
    );
  if (!fix)
    return (
      <StepCard viewpoint={viewpoint} step={{ icon: "locate", headline: t("map.waitingForGps"), text: event.name }} />
    );
  const towards = bearing(fix, next);
  const step = {
    bearing: towards,
    headline: format.distance(distanceM(fix, next), 5),
    text: `${next.name} · ${compassPoint(wording, towards)}`,
  };
  return (
    <StepCard figure viewpoint={viewpoint} step={step}>
      {further.slice(0, run.event.mode === "hunt" ? FURTHER_IN_A_HUNT : 0).map((other) => (
        <Label key={other.id} tone="white" numberOfLines={1}>
          {format.distance(distanceM(fix, other), 10)} {compassPoint(wording, bearing(fix, other))} · {other.name}
        </Label>
      ))}
    </StepCard>
  );
}

/** On a stage the next turn, and otherwise the next checkpoint. */
export function WayAhead({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const pace = useWatch(useServices().events.coDriver, (state) => state.pace);
  const fix = useWatch(useServices().locator, (state) => state.fix);
  const guided = pace && pace.lateS !== null && !pace.guidance.state.arrived;
  return guided ? (
    <NextStepCard guidance={pace.guidance} fix={fix} viewpoint={viewpoint} />
  ) : (
    <NextCheckpoint viewpoint={viewpoint} />
  );
}
