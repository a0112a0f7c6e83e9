import { METRES_PER_FOOT } from "../geo/units";
import { lookUp } from "../work/collections";

const METRES_IN: Record<string, number> = {
  "": 1,
  m: 1,
  metres: 1,
  meters: 1,
  cm: 0.01,
  ft: METRES_PER_FOOT,
  feet: METRES_PER_FOOT,
  in: 0.0254,
  '"': 0.0254,
};
const TONNES_IN: Record<string, number> = {
  "": 1,
  t: 1,
  tonnes: 1,
  tons: 1,
  kg: 0.001,
  st: 0.90718,
  lt: 1.01605,
  lbs: 0.00045359,
};

function measure(text: string, units: Record<string, number>): number {
  const [, amount, unit] = /^\s*(\d+(?:[.,]\d+)?)\s*([a-z"]*)\s*$/.exec(text.toLowerCase()) ?? [];
  return Number(amount?.replace(",", ".")) * (lookUp(units, unit) ?? NaN);
}

/** A width or height as mappers write it. NaN when there is none, so that every comparison with it is false. */
export function metresOf(text: string | undefined): number {
  if (text === undefined) return NaN;
  const [, feet, inches = "0"] =
    /^\s*(\d+)\s*(?:['’′]|ft)\s*(?:(\d+(?:\.\d+)?)\s*(?:["”″]|''|in)?)?\s*$/.exec(text) ?? [];
  return feet ? Number(feet) * METRES_IN.ft + Number(inches) * METRES_IN.in : measure(text, METRES_IN);
}

export function tonnesOf(text: string | undefined): number {
  return text === undefined ? NaN : measure(text.replace(/,(?=\d{3}\s*(kg|lbs))/, ""), TONNES_IN);
}
