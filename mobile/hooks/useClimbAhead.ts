import { pacedClimb } from "@twotrack/core/geo/climb";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LinePoint } from "@twotrack/core/geo/point";
import { type Guidance, reliefAhead, remainingM } from "@twotrack/core/guidance/journey";
import type { Pace } from "@twotrack/core/work/pace";
import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { paceOn } from "../services/base/pacing";

const EVERY_M = 200;

interface ClimbAhead {
  relief: LinePoint[];
  /** Null without heights. */
  ascentM: number | null;
}

async function climbAhead(guidance: Guidance, pace: Pace): Promise<ClimbAhead> {
  const relief = reliefAhead(guidance);
  // For the chart, which then finds it measured.
  await MeasuredLine.paced(relief, pace);
  const { ascentM } = await pacedClimb(relief, pace);
  return { relief, ascentM: relief.some(({ ele }) => ele !== undefined) ? ascentM : null };
}

/** It takes passes over the whole line, so it is worked out between renders, and not for every fix. */
export function useClimbAhead(guidance: Guidance): ClimbAhead {
  const { guide, device, faults } = useServices();
  const [climb, setClimb] = useState<ClimbAhead>({ relief: [], ascentM: null });
  const stepsLeft = Math.round(remainingM(guidance) / EVERY_M);
  useEffect(() => {
    const abort = new AbortController();
    const latest = guide.state.guidance;
    if (latest)
      climbAhead(latest, paceOn(device.clock, abort.signal)).then(
        (ahead) => abort.signal.aborted || setClimb(ahead),
        faults.report,
      );
    return () => abort.abort();
  }, [guide, device, faults, stepsLeft, guidance.course, guidance.outlook]);
  return climb;
}
