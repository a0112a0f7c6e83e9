import { METRES_PER_MILE } from "@twotrack/core/geo/units";
import type { Format } from "../base/format";

/** `km` is what one of the unit is worth. */
export function mileageUnit({ units }: Format): { name: string; km: number } {
  return units === "metric" ? { name: "km", km: 1 } : { name: "mi", km: METRES_PER_MILE / 1000 };
}

export function mileageText(km: number, format: Format): string {
  const unit = mileageUnit(format);
  return format.withUnit(km / unit.km, 0, unit.name);
}

export function typedMileage(km: number | null, format: Format): string {
  return km === null ? "" : String(Math.round(km / mileageUnit(format).km));
}

/** Kilometres, or NaN. A point or comma before three digits groups thousands, and before one or two begins a fraction. */
export function readMileage(typed: string, format: Format): number {
  const parts = /^(\d{1,7}|\d{1,3}[.,]\d{3}|\d(?:[.,]\d{3}){2})(?:[.,](\d{1,2}))?$/.exec(typed.replace(/\s/g, ""));
  return parts ? Number(`${parts[1].replace(/\D/g, "")}.${parts[2] ?? 0}`) * mileageUnit(format).km : NaN;
}
