import type { LatLon } from "../geo/point";

const MAX_LENGTH = 100;
const ANGLE = /^([NSEW])?\s*([+-])?\s*(\d[\d.°'"\s]*?)\s*([NSEW])?$/;
/** The ways in which the two angles can be told apart, the surest first. */
const HALVES = [
  /^([^,;/]+)[,;/]([^,;/]+)$/,
  /^([NSEW].+)([NSEW].+)$/,
  /^(.+[NSEW])(.+[NSEW])$/,
  /^([^°]+°(?:[^°]*[\s'"])?)([+-]?[\d.]+\s*°[^°]*)$/,
  /^(\S+) (\S+)$/,
  /^(\S+ \S+) (\S+ \S+)$/,
  /^(\S+ \S+ \S+) (\S+ \S+ \S+)$/,
];

function tidied(typed: string): string {
  const text = typed
    .trim()
    .toUpperCase()
    .replace(/^GEO:([^;?]*).*/, "$1")
    .replace(/[()[\]]/g, "")
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]/g, '"')
    // East is Ost in German.
    .replace(/O/g, "E")
    .replace(/\s+/g, " ")
    .trim();
  const hasDecimalCommas = !text.includes(".") && !/^-?\d+,\d+$/.test(text);
  return hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, "$1.$2") : text;
}

function angleOf(text: string): { degrees: number; side: string } {
  const [, before = "", sign, figures = "", after = ""] = ANGLE.exec(text.trim()) ?? [];
  const parts = figures.match(/[\d.]+/g)?.map(Number) ?? [];
  const side = before + after;
  const [degrees, minutes = 0, seconds = 0] = parts;
  const valid =
    parts.length <= 3 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    Math.max(minutes, seconds) < 60 &&
    side.length + Number(sign === "-") <= 1;
  const size = valid ? degrees + minutes / 60 + seconds / 3600 : NaN;
  return { degrees: sign === "-" || side === "S" || side === "W" ? -size : size, side };
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. Latitude is first unless letters say. */
export function parseCoordinates(typed: string): LatLon | null {
  if (typed.length > MAX_LENGTH) return null;
  const text = tidied(typed);
  const angles = HALVES.map((halves) => halves.exec(text))
    .find(Boolean)
    ?.slice(1)
    .map(angleOf);
  if (!angles) return null;
  const [lat, lon] = /[EW]/.test(angles[0].side) ? angles.reverse() : angles;
  const valid =
    "NS".includes(lat.side) && "EW".includes(lon.side) && Math.abs(lat.degrees) <= 90 && Math.abs(lon.degrees) <= 180;
  return valid ? { lat: lat.degrees, lon: lon.degrees } : null;
}
