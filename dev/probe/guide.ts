import type { RawFix } from "@twotrack/core/fixes/fix";
import type { LatLon } from "@twotrack/core/geo/point";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import { guideStep, isOffTrack, startGuide } from "@twotrack/core/guidance/step";
import { filtered } from "./filtered";

export function guide({ geometry, fixes }: { geometry: LatLon[]; fixes: RawFix[] }): {
  offTrack: boolean[];
  remainingM: number[];
  arrived: boolean[];
} {
  const line = new RouteLine(geometry);
  let state = startGuide(line);
  const states = filtered(fixes).map(
    (passed) => (state = passed.reduce((before, fix) => guideStep(line, before, fix).state, state)),
  );
  return {
    offTrack: states.map(isOffTrack),
    remainingM: states.map(({ remainingM }) => remainingM),
    arrived: states.map(({ arrived }) => arrived),
  };
}
