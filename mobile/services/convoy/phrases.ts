import type { ConvoyMember } from "@twotrack/core/contract/convoy";
import { placeOf } from "@twotrack/core/convoy/presence";
import { distanceM } from "@twotrack/core/geo/point";
import { ageText } from "../base/age";
import type { Wording } from "../base/words";
import { metresAhead } from "./lookout";

export function seenText(wording: Wording, { lastSeen }: ConvoyMember, now: number): string {
  return lastSeen === null
    ? wording.t("convoy.members.neverSeen")
    : wording.t("convoy.members.seen", { age: ageText(wording, now - lastSeen) });
}

export interface Gap {
  side: "ahead" | "behind" | "away";
  metres: number;
}

/** Along the trail where there is one, and else as the crow flies. */
export function gapBetween(
  alongM: Map<string, number>,
  own: ConvoyMember | undefined,
  other: ConvoyMember,
): Gap | null {
  const [from, to] = [own && placeOf(own.lastLat, own.lastLon), placeOf(other.lastLat, other.lastLon)];
  if (!own || !from || !to || own === other) return null;
  const ahead = metresAhead(alongM, other.memberId, own.memberId);
  return ahead === undefined
    ? { side: "away", metres: distanceM(from, to) }
    : { side: ahead > 0 ? "ahead" : "behind", metres: Math.abs(ahead) };
}
