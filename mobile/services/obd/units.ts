import { METRES_PER_MILE } from "@twotrack/core/geo/units";
import type { Measure } from "@twotrack/core/obd/replies";
import type { Wording } from "../base/words";

export const NO_VALUE = "—";

/** A reading in the driver's units. */
export function displayed(
  { t, format }: Wording,
  measure: Measure,
  value: number | null,
): { figure: string; unit: string } {
  const imperial = format.units === "imperial";
  const {
    unit,
    factor = 1,
    offset = 0,
    decimals = 0,
  }: { unit: string; factor?: number; offset?: number; decimals?: number } = {
    speed: imperial ? { unit: "mph", factor: 1000 / METRES_PER_MILE } : { unit: "km/h" },
    rpm: { unit: t("obd.perMinute") },
    coolant: imperial ? { unit: "°F", factor: 1.8, offset: 32 } : { unit: "°C" },
    battery: { unit: "V", decimals: 1 },
  }[measure];
  return { figure: value === null ? NO_VALUE : format.number(value * factor + offset, decimals), unit };
}

export function readingText(wording: Wording, measure: Measure, value: number | null): string {
  const { figure, unit } = displayed(wording, measure, value);
  return value === null ? figure : `${figure}\u00A0${unit}`;
}
