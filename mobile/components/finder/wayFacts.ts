import type { TappedWay } from "@twotrack/core/places/inspect";
import { sizeLimitsOf } from "@twotrack/core/routing/access";
import { timedRulesOf } from "@twotrack/core/routing/closures";
import { difficultyOf } from "@twotrack/core/routing/difficulty";
import type { Trip } from "@twotrack/core/routing/profile";
import { surfaceOf } from "@twotrack/core/routing/ways";
import { format as formatDate } from "date-fns/format";
import { de } from "date-fns/locale/de";
import type { Wording } from "../../services/base/words";
import { SIZES, sizeText } from "../../services/vehicles/sizes";
import type { Stat } from "../ui";

const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const DATE = new RegExp(`\\b(${MONTHS.join("|")})\\b(?: (\\d\\d?)(?![\\d:]))?`, "g");
const LEAP_YEAR = 2000;
const LIMIT_ICONS = { widthM: "swap-horizontal", heightM: "swap-vertical", weightT: "barbell" } as const;

export function wayStats({ tags, steep }: TappedWay, trip: Trip, { t, format }: Wording): Stat[] {
  const limits = sizeLimitsOf(tags, trip);
  const grade = /^grade([1-5])$/.exec(tags.tracktype ?? "")?.[1];
  return [
    { icon: "layers", label: t("map.way.surface"), value: t(`check.surfaces.${surfaceOf(tags)}`) },
    ...(grade ? [{ icon: "podium", label: t("map.way.grade"), value: t("map.way.gradeOf", { grade }) } as const] : []),
    {
      icon: "speedometer",
      label: t("map.layers.difficulty"),
      value: t("check.difficulties", { returnObjects: true })[difficultyOf(tags, steep) ?? "unrated"],
    },
    ...SIZES.filter((size) => Number.isFinite(limits[size])).map((size): Stat => ({
      icon: LIMIT_ICONS[size],
      tone: "warning",
      label: t(`map.way.limits.${size}`),
      value: sizeText(size, limits[size], format),
    })),
  ];
}

/** Dates are put in the driver's language. Whatever else the map says is shown as it stands. */
export function closingTimes({ tags }: TappedWay, { vehicle }: Trip, { t, language }: Wording): string[] {
  const dateOf = (_: string, month: string, day?: string): string => {
    const date = new Date(LEAP_YEAR, MONTHS.indexOf(month), Number(day ?? 1));
    return language === "de"
      ? formatDate(date, day ? "d. MMM" : "MMM", { locale: de })
      : formatDate(date, day ? "d MMM" : "MMM");
  };
  return timedRulesOf(tags, vehicle.kind).map((rule) => {
    const [value, condition = ""] = rule.split("@").map((part) => part.trim());
    const when = condition
      .replace(/[()]/g, "")
      .replace(DATE, dateOf)
      .replace(/\s*-\s*/g, " – ");
    return t(value === "no" ? "map.way.closedWhen" : value === "yes" ? "map.way.openWhen" : "map.way.restrictedWhen", {
      when,
    });
  });
}
