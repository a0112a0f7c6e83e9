import { VEHICLE_RANGES } from "@twotrack/core/contract/vehicle";
import { METRES_PER_FOOT } from "@twotrack/core/geo/units";
import type { Format } from "../base/format";
import { readDecimal, typedDecimal } from "../base/typedDecimal";

export type Size = keyof typeof VEHICLE_RANGES;
export const SIZES = Object.keys(VEHICLE_RANGES) as Size[];

const TONNES_PER_POUND = 0.00045359237;

/** `worth` is what one of the unit is in metres or tonnes. */
export function sizeUnit(size: Size, { units }: Format): { name: string; worth: number } {
  if (units === "metric") return { name: size === "weightT" ? "t" : "m", worth: 1 };
  return size === "weightT" ? { name: "lb", worth: TONNES_PER_POUND } : { name: "ft", worth: METRES_PER_FOOT };
}

export function typedSize(size: Size, value: number, format: Format): string {
  const { name, worth } = sizeUnit(size, format);
  return typedDecimal(value / worth, name === "lb" ? 0 : name === "ft" ? 1 : 2, format);
}

export function sizeText(size: Size, value: number, format: Format): string {
  return `${typedSize(size, value, format)}\u00A0${sizeUnit(size, format).name}`;
}

/** Metres or tonnes, or NaN. */
export function readSize(size: Size, typed: string, format: Format): number {
  const { name, worth } = sizeUnit(size, format);
  // Pounds come in thousands, and never with three decimals.
  return readDecimal(name === "lb" ? typed.replace(/[.,\s](?=\d{3}\b)/, "") : typed) * worth;
}
