import type { Manoeuvre } from "@twotrack/core/contract/route";
import { bearing, distanceM, type LatLon } from "@twotrack/core/geo/point";
import { type Guidance, nextManoeuvre } from "@twotrack/core/guidance/journey";
import { isOffTrack } from "@twotrack/core/guidance/step";
import type { Wording } from "../base/words";
import { compassPoint, instruction } from "./phrases";

/** What the driver should do now, in words, with one of three kinds of picture. */
export interface NextStep {
  tone?: "success" | "danger";
  headline: string;
  text: string;
  note?: string;
  manoeuvre?: Manoeuvre;
  /** Towards the route, in degrees true. */
  bearing?: number;
  icon?: "flag" | "locate" | "navigate";
}

export function nextStepOf(wording: Wording, guidance: Guidance, fix: LatLon | null): NextStep {
  const { t, format } = wording;
  const { course, line, state, detour } = guidance;
  if (state.arrived) return { tone: "success", icon: "flag", headline: t("guide.arrived"), text: course.name };
  if (!fix) return { icon: "locate", headline: t("map.waitingForGps"), text: course.name };
  const { nearest } = state;
  if (nearest && (isOffTrack(state) || state.joinedAtM === null)) {
    const back = bearing(fix, line.pointAt(nearest.alongM));
    return {
      tone: isOffTrack(state) ? "danger" : undefined,
      bearing: back,
      headline: t(isOffTrack(state) ? "guide.offTrack" : "guide.joinRoute"),
      text: t("guide.wayBack", { distance: format.distance(nearest.offM, 5), direction: compassPoint(wording, back) }),
    };
  }
  const { alongM } = state.progress;
  const crossCountry = course.straightSpans.find(({ fromM, toM }) => fromM <= alongM && alongM < toM);
  if (crossCountry) {
    const end = line.pointAt(crossCountry.toM);
    const ahead = bearing(fix, end);
    const text = t("guide.headFor", { direction: compassPoint(wording, ahead), degrees: Math.round(ahead) });
    return { bearing: ahead, headline: format.distance(distanceM(fix, end), 10), text };
  }
  const manoeuvre = state.joinedAtM === null ? undefined : nextManoeuvre(guidance);
  if (!manoeuvre) return { icon: "navigate", headline: t("guide.followLine"), text: course.name };
  return {
    manoeuvre,
    headline: format.distance(manoeuvre.atM - state.progress.alongM, 10),
    text: instruction(wording, manoeuvre, detour !== undefined),
    note: manoeuvre.onto,
  };
}
