import { METRES_PER_FOOT } from "@twotrack/core/geo/units";
import type { Measures } from "@twotrack/core/survey/area";
import type { ReactNode } from "react";
import { useWords } from "../../hooks/useWords";
import { type Stat, Stats } from "../ui";

const M2_PER_HECTARE = 10_000;
const M2_PER_ACRE = 43_560 * METRES_PER_FOOT ** 2;

/** With no measures, every figure is a dash. */
export function SurveyFigures({ measures }: { measures: Measures | null }): ReactNode {
  const { t, format } = useWords();
  const { areaM2 = 0, perimeterM = 0 } = measures ?? {};
  function fieldSize(amount: number, unit: string): string {
    return format.withUnit(amount, amount < 0.1 ? 3 : Math.round(amount * 100) % 10 === 0 ? 1 : 2, unit);
  }
  const stats: Stat[] = [
    { icon: "shapes", label: t("survey.area"), value: format.withUnit(areaM2, 0, "m²") },
    { icon: "leaf", tone: "success", label: t("survey.hectares"), value: fieldSize(areaM2 / M2_PER_HECTARE, "ha") },
    { icon: "resize", tone: "secondary", label: t("survey.perimeter"), value: format.distance(perimeterM) },
  ];
  if (format.units === "imperial")
    stats.unshift({
      icon: "leaf",
      tone: "success",
      label: t("survey.acres"),
      value: fieldSize(areaM2 / M2_PER_ACRE, "ac"),
    });
  return <Stats stats={measures ? stats : stats.map((stat) => ({ ...stat, value: "—" }))} />;
}
