import type { FilmedTrip } from "@twotrack/core/contract/video";
import { METRES_PER_FOOT, METRES_PER_MILE } from "@twotrack/core/geo/units";

const CAPTIONS = {
  en: {
    distance: "Distance",
    height: "Height",
    ascent: "Ascent",
    movingTime: "Moving time",
    attribution: "Map © OpenStreetMap contributors",
  },
  de: {
    distance: "Strecke",
    height: "Höhe",
    ascent: "Aufstieg",
    movingTime: "Fahrzeit",
    attribution: "Karte © OpenStreetMap-Mitwirkende",
  },
};

export interface VideoWords {
  captions: typeof CAPTIONS.en;
  distance(metres: number): string;
  height(metres: number): string;
  duration(seconds: number): string;
}

/** A running figure keeps one unit and its decimals, so that it does not jump about. */
export function videoWords({ language, units }: FilmedTrip): VideoWords {
  const [whole, tenths] = [0, 1].map(
    (digits) =>
      new Intl.NumberFormat(language, { minimumFractionDigits: digits, maximumFractionDigits: digits }).format,
  );
  const metric = units === "metric";
  return {
    captions: CAPTIONS[language],
    distance: (metres) => (metric ? `${tenths(metres / 1000)} km` : `${tenths(metres / METRES_PER_MILE)} mi`),
    height: (metres) => (metric ? `${whole(metres)} m` : `${whole(metres / METRES_PER_FOOT)} ft`),
    duration(seconds) {
      const minutes = Math.round(seconds / 60);
      return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")} h`;
    },
  };
}
