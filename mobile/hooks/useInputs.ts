import { MAX_NAME_LENGTH, nameSchema } from "@twotrack/core/contract/basics";
import { reasonSchema, SCORE_LIMITS } from "@twotrack/core/contract/score";
import { METRES_PER_FOOT, METRES_PER_MILE } from "@twotrack/core/geo/units";
import type { z } from "zod";
import { readDecimal, typedDecimal } from "../services/base/typedDecimal";
import { readTime } from "../services/base/typedText";
import { mileageUnit, readMileage, typedMileage } from "../services/upkeep/mileage";
import type { Input } from "./useForm";
import { useWords } from "./useWords";

type Measure = "short" | "long" | "speed";

/** Each unit, and what one of it is in metres or km/h. */
const UNITS: Record<"metric" | "imperial", Record<Measure, [string, number]>> = {
  metric: { short: ["m", 1], long: ["km", 1000], speed: ["km/h", 1] },
  imperial: { short: ["ft", METRES_PER_FOOT], long: ["mi", METRES_PER_MILE], speed: ["mph", METRES_PER_MILE / 1000] },
};

interface Inputs {
  name(initial: string, label?: string): Input<string>;
  reason(initial?: string): Input<string>;
  /** Of day, as `HH:mm`. */
  time(label: string, at: number): Input<string>;
  /** In kilometres, whichever unit it is typed in. */
  mileage(label: string, km: number | null): Input<number>;
  number(label: string, value: number | null, schema: z.ZodNumber, measure?: Measure): Input<number>;
}

/** Form inputs whose rules are those of the schemas that the server checks. */
export function useInputs(): Inputs {
  const { t, format } = useWords();
  return {
    name: (initial, label = t("common.name")) => ({
      label,
      initial,
      maxLength: MAX_NAME_LENGTH,
      error: t("common.nameNeeded"),
      read: (text) => nameSchema.safeParse(text).data,
    }),
    reason: (initial = "") => ({
      label: t("events.rulings.reason"),
      initial,
      maxLength: SCORE_LIMITS.reasonLength,
      error: t("events.rulings.reasonNeeded"),
      read: (text) => reasonSchema.safeParse(text).data,
    }),
    time: (label, at) => ({
      label,
      initial: format.time(at),
      inputMode: "decimal",
      selectTextOnFocus: true,
      error: t("events.form.time"),
      read: readTime,
    }),
    mileage: (label, km) => ({
      label: `${label} (${mileageUnit(format).name})`,
      initial: typedMileage(km, format),
      inputMode: "decimal",
      error: t("reminders.invalid.dueKm"),
      read(text) {
        const typed = readMileage(text, format);
        return Number.isNaN(typed) ? undefined : typed;
      },
    }),
    number(label, value, schema, measure) {
      const [unit, worth] = measure ? UNITS[format.units][measure] : ["", 1];
      const [least, most] = [Math.ceil((schema.minValue ?? 0) / worth), Math.floor((schema.maxValue ?? 0) / worth)];
      const initial = value === null ? "" : typedDecimal(value / worth, measure === "short" ? 0 : 3, format);
      return {
        label: unit ? `${label} (${unit})` : label,
        initial,
        selectTextOnFocus: true,
        inputMode: schema.isInt ? "numeric" : "decimal",
        error: t(schema.isInt ? "events.form.whole" : "events.form.number", { least, most }),
        read(text) {
          if (value !== null && text === initial) return value;
          // "1.000" is a thousand to some and one to others.
          return schema.isInt && /[.,]/.test(text) ? undefined : schema.safeParse(readDecimal(text) * worth).data;
        },
      };
    },
  };
}
