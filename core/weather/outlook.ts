import { type AlertReport, type Freshness, severitySchema, type Shape, type WeatherAlert } from "../contract/weather";
import { bboxHolds, bboxOf } from "../geo/bbox";
import type { MeasuredLine } from "../geo/line";
import type { LatLon } from "../geo/point";
import { ringsHold } from "../geo/polygon";

const OLD_AFTER_MS = 20 * 60_000;
const ROUTE_STEP_M = 250;
const MOST_ROUTE_PLACES = 1000;

export interface LocalAlert extends WeatherAlert {
  where: "here" | "route" | "country";
}

export interface Outlook extends Freshness {
  /** The gravest first. */
  alerts: LocalAlert[];
  /** Whether feeds speak for the driver's position and route. `unasked` when these lie outside the report. */
  coverage: "whole" | "part" | "none" | "unasked";
}

function holding(shapes: readonly Shape[]): (place: LatLon) => boolean {
  const boxes = shapes.map(({ outline }) => bboxOf(outline));
  return (place) =>
    shapes.some(
      ({ outline, holes }, index) =>
        bboxHolds(boxes[index], place) && ringsHold([outline], place) && !ringsHold(holes, place),
    );
}

export function placesAhead(line: MeasuredLine, fromM: number): LatLon[] {
  const leftM = Math.max(line.lengthM - fromM, 0);
  const steps = Math.min(Math.ceil(leftM / ROUTE_STEP_M), MOST_ROUTE_PLACES) || 1;
  return Array.from({ length: steps + 1 }, (_, step) => line.pointAt(fromM + (leftM * step) / steps));
}

export function isCurrent({ checkedAt, failing }: Freshness, now: number): boolean {
  return checkedAt !== null && !failing && Math.abs(now - checkedAt) < OLD_AFTER_MS;
}

export function hasExpired({ expires }: Pick<WeatherAlert, "expires">, now: number): boolean {
  return expires !== null && expires <= now;
}

/** What a report, however old, means for a driver now. It is as fresh as the stalest feed that concerns them. */
export function outlookFor(report: AlertReport, here: LatLon, route: readonly LatLon[], now: number): Outlook {
  const places = [here, ...route];
  const feeds = report.feeds
    .map((feed) => {
      const reached = feed.reach ? places.filter(holding(feed.reach)) : places;
      const alerts = feed.alerts.flatMap((alert): LocalAlert[] => {
        if (hasExpired(alert, now)) return [];
        const holds = holding(alert.shapes);
        const countrywide = alert.wholeCountry && reached.length > 0;
        const where = holds(here) ? "here" : route.some(holds) ? "route" : countrywide && "country";
        return where ? [{ ...alert, where }] : [];
      });
      return { ...feed, reached, alerts };
    })
    .filter(({ reached, alerts }) => reached.length > 0 || alerts.length > 0);

  const rank = ({ severity }: WeatherAlert): number => severitySchema.options.indexOf(severity);
  const times = feeds.flatMap(({ checkedAt }) => checkedAt ?? []);
  const reached = new Set(feeds.flatMap((feed) => feed.reached));
  const coverage = places.every((place) => reached.has(place)) ? "whole" : feeds.length > 0 ? "part" : "none";
  return {
    alerts: feeds.flatMap(({ alerts }) => alerts).sort((a, b) => rank(a) - rank(b) || (a.onset ?? 0) - (b.onset ?? 0)),
    checkedAt: times.length > 0 ? Math.min(...times) : null,
    failing: feeds.some(({ failing }) => failing),
    coverage: places.every((place) => bboxHolds(report.bbox, place)) ? coverage : "unasked",
  };
}
