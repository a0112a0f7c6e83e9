import type { Format } from "./format";

/** As a driver would type it: no grouping and no idle zeros. */
export function typedDecimal(value: number, mostDecimals: number, { language }: Format): string {
  const text = String(Number(value.toFixed(mostDecimals)));
  return language === "de" ? text.replace(".", ",") : text;
}

/** Takes a comma or a point. NaN for anything that is not a plain number. */
export function readDecimal(typed: string): number {
  return /^(\d*[.,])?\d+$/.test(typed.trim()) ? Number(typed.replace(",", ".")) : NaN;
}
