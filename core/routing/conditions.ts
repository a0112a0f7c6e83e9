import { metresOf, tonnesOf } from "./measures";
import type { Trip } from "./profile";

/** Undefined when the trip's date and vehicle don't settle it: hours, weather, or words that can't be read. */
type Verdict = boolean | undefined;

export interface ConditionalValue {
  value: string;
  applies: Verdict;
}

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const WEEKDAYS = ["su", "mo", "tu", "we", "th", "fr", "sa"];
const MONTH = `(${MONTHS.join("|")})[a-z]*`;
const YEAR = "(?:(\\d{4})\\s+)?";
const DAY = "(\\d{1,2})(?!\\d|:\\d)";
const DATE_RANGE = new RegExp(
  `${YEAR}\\b${MONTH}(?:\\s*${DAY})?(?:\\s*-\\s*(?:${YEAR}${MONTH}(?:\\s*${DAY})?|${DAY}))?`,
  "g",
);
const WEEKDAY_RANGE = new RegExp(`\\b(${WEEKDAYS.join("|")})(?:\\s*-\\s*(${WEEKDAYS.join("|")}))?\\b`, "g");

function allOf(verdicts: Verdict[]): Verdict {
  return verdicts.includes(false) ? false : verdicts.includes(undefined) ? undefined : true;
}

function anyOf(verdicts: Verdict[]): Verdict {
  return verdicts.includes(true) ? true : verdicts.includes(undefined) ? undefined : false;
}

function inCycle(value: number, first: number, last: number): boolean {
  return first <= last ? value >= first && value <= last : value >= first || value <= last;
}

function inDateRange(range: (string | undefined)[], date: string): boolean {
  const [, firstYear, firstMonth = "", firstDay, lastYear, lastMonth, lastDay, lastDayOfSameMonth] = range;
  const monthDay = (month: string, day: string): number => (MONTHS.indexOf(month) + 1) * 100 + Number(day);
  const first = monthDay(firstMonth, firstDay ?? "1");
  const last = lastMonth
    ? monthDay(lastMonth, lastDay ?? "31")
    : monthDay(firstMonth, lastDayOfSameMonth ?? firstDay ?? "31");
  const today = Number(date.replaceAll("-", ""));
  if (!firstYear) return inCycle(today % 10_000, first, last);
  const endYear = lastYear ? Number(lastYear) : Number(firstYear) + (last < first ? 1 : 0);
  return today >= Number(firstYear) * 10_000 + first && today <= endYear * 10_000 + last;
}

function onCalendar(rule: string, date: string): Verdict {
  const weekday = new Date(date).getUTCDay();
  const dates = [...rule.matchAll(DATE_RANGE)].map((range) => inDateRange(range, date));
  const weekdays = [...rule.matchAll(WEEKDAY_RANGE)].map(([, first, last = first]) =>
    inCycle(weekday, WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last)),
  );
  const rest = rule
    .replace(DATE_RANGE, "")
    .replace(WEEKDAY_RANGE, "")
    .replace(/00:00\s*-\s*24:00|24\/7/, "");
  // Hours only narrow the days named. Any other word, such as PH or "off", might widen or reverse them.
  if (/[^\s,:]/.test(rest.replace(/\d+:\d+\s*-\s*\d+:\d+/g, ""))) return undefined;
  const onDay = [dates, weekdays].every((ranges) => ranges.length === 0 || ranges.includes(true));
  return onDay && /\d/.test(rest) ? undefined : onDay;
}

function holds(term: string, { vehicle, date }: Trip): Verdict {
  const [, property, sign, orEqual, limitText] = /^(weight|width|height)\s*([<>])(=?)(.+)$/.exec(term) ?? [];
  if (!property) {
    const rules = term.split(";").filter((rule) => rule.trim());
    return rules.length ? anyOf(rules.map((rule) => onCalendar(rule, date))) : undefined;
  }
  const own = property === "weight" ? vehicle.weightT : property === "width" ? vehicle.widthM : vehicle.heightM;
  const limit = property === "weight" ? tonnesOf(limitText) : metresOf(limitText);
  if (Number.isNaN(limit)) return undefined;
  return own === limit ? orEqual === "=" : own > limit === (sign === ">");
}

/** A semicolon inside a clause's condition parts nothing. */
export function clausesOf(tag: string | undefined): string[] {
  return tag?.split(/;(?=[^;@()]*@)/) ?? [];
}

/** Reads a `*:conditional` tag, such as `no @ (Nov 01-Apr 30); destination @ (weight>3.5)`. */
export function conditionalValues(tag: string, trip: Trip): ConditionalValue[] {
  return clausesOf(tag.toLowerCase().replace(/[–—]/g, "-")).map((clause) => {
    const [value, condition = ""] = clause.split("@");
    const terms = condition.replace(/[()]/g, " ").split(/\band\b/);
    return { value: value.trim(), applies: allOf(terms.map((term) => holds(term.trim(), trip))) };
  });
}
