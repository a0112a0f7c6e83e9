import type { Spot } from "@twotrack/core/places/spot";
import type { Wording } from "../../services/base/words";
import type { IconName, RowProps } from "../ui";

export const SPOT_ICONS: Record<Spot["kind"], IconName> = {
  camping: "poi-camping",
  water: "poi-water",
  fuel: "poi-fuel",
  viewpoint: "poi-viewpoint",
  peak: "triangle",
  city: "business",
  town: "business",
  village: "home",
  hamlet: "home",
  coordinates: "location",
};

export function spotRow(spot: Spot, awayM: number | null, { t, format }: Wording): RowProps {
  const kind = t(`map.kinds.${spot.kind}`);
  const name = spot.kind === "coordinates" ? format.coordinates(spot) : spot.name;
  const facts = [name && kind, spot.ele && format.height(spot.ele), awayM !== null && t("map.away", { metres: awayM })];
  return { icon: SPOT_ICONS[spot.kind], title: name ?? kind, description: facts.filter(Boolean).join(" · ") };
}
