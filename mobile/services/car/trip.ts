import type { LatLon } from "@twotrack/core/geo/point";
import { type Guidance, remainingM, remainingSeconds, routeOf } from "@twotrack/core/guidance/journey";
import type { CarTrip } from "../../device/types/car";
import type { Wording } from "../base/words";
import { nextStepOf } from "../guide/nextStep";

export function carTripOf(wording: Wording, guidance: Guidance, fix: LatLon | null, stop: () => void): CarTrip {
  const { format } = wording;
  const { course, line } = routeOf(guidance);
  const { manoeuvre, headline, text, tone } = nextStepOf(wording, guidance, fix);
  const metres = remainingM(guidance);
  const remainingS = Math.round(remainingSeconds(guidance) ?? 0);
  const inM = Math.max((manoeuvre?.atM ?? 0) - guidance.state.progress.alongM, 0);
  return {
    name: course.name,
    from: line.pointAt(0),
    to: line.pointAt(line.lengthM),
    remaining: format.length(metres, 10),
    remainingS,
    step: manoeuvre
      ? { manoeuvre, text, distance: format.length(inM, 10), inS: Math.round((remainingS * inM) / (metres || 1)) }
      : { title: headline, text, urgent: tone === "danger" },
    stop,
  };
}
