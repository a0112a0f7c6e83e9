import type { Language, Units } from "@twotrack/core/contract/settings";
import type { LatLon } from "@twotrack/core/geo/point";
import { METRES_PER_FOOT, METRES_PER_MILE } from "@twotrack/core/geo/units";
import { getOrMake } from "@twotrack/core/work/collections";
import { format as formatDate } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";

export interface Length {
  amount: number;
  decimals: number;
  unit: "m" | "km" | "ft" | "mi";
}

const NO_BREAK = "\u00A0";

/** Figures in the driver's language and units. */
export class Format {
  private readonly numberFormats = new Map<number, Intl.NumberFormat>();

  constructor(
    readonly language: Language,
    readonly units: Units,
  ) {}

  number(value: number, decimals: number = 0): string {
    const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return getOrMake(this.numberFormats, decimals, () => new Intl.NumberFormat(this.language, options)).format(value);
  }

  withUnit(value: number, decimals: number, unit: string): string {
    return `${this.number(value, decimals)}${NO_BREAK}${unit}`;
  }

  /** `step` is what short lengths are rounded to, in metres or feet. */
  length(metres: number, step: number = 1): Length {
    const metric = this.units === "metric";
    const short = Math.round(metres / (metric ? 1 : METRES_PER_FOOT) / step) * step;
    if (short < 1000) return { amount: short, decimals: 0, unit: metric ? "m" : "ft" };
    const long = metres / (metric ? 1000 : METRES_PER_MILE);
    const decimals = long < 99.95 ? 1 : 0;
    return { amount: Number(long.toFixed(decimals)), decimals, unit: metric ? "km" : "mi" };
  }

  distance(metres: number, step?: number): string {
    const { amount, decimals, unit } = this.length(metres, step);
    return this.withUnit(amount, decimals, unit);
  }

  height(metres: number): string {
    return this.units === "metric" ? this.withUnit(metres, 0, "m") : this.withUnit(metres / METRES_PER_FOOT, 0, "ft");
  }

  speed(metresPerSecond: number): string {
    const perHour = metresPerSecond * 3600;
    return this.units === "metric"
      ? this.withUnit(perHour / 1000, 0, "km/h")
      : this.withUnit(perHour / METRES_PER_MILE, 0, "mph");
  }

  bytes(count: number): string {
    if (count >= 999.5e6) return this.withUnit(count / 1e9, 1, "GB");
    return count >= 999_500
      ? this.withUnit(count / 1e6, count < 1e8 ? 1 : 0, "MB")
      : this.withUnit(count / 1000, 0, "kB");
  }

  date(instant: number): string {
    return formatDate(instant, "PP", { locale: this.language === "de" ? de : enGB });
  }

  time(instant: number): string {
    return formatDate(instant, "HH:mm");
  }

  /** Always with points, as other apps and rescue services expect. */
  coordinates({ lat, lon }: LatLon): string {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  }
}
