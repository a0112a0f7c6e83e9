import { type Problem, problemOf } from "@twotrack/core/contract/error";
import { type AlertReport, alertReportSchema } from "@twotrack/core/contract/weather";
import { type Bbox, bboxOf, widened } from "@twotrack/core/geo/bbox";
import { clamp, type LatLon } from "@twotrack/core/geo/point";
import { type Outlook, outlookFor, placesAhead } from "@twotrack/core/weather/outlook";
import pLimit from "p-limit";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { GuideServices } from "../guide";
import type { MapServices } from "../maps";

const REVIEW_MS = 60_000;
const FETCH_MS = 5 * 60_000;
const MARGIN_M = 50_000;

const REPORT = { name: "alerts", schema: alertReportSchema };
const LATEST = { name: "alerts", schema: z.object({ file: z.string() }) };

export interface AlertsState {
  /** Null while there is no report, or no place to read it for. */
  outlook: Outlook | null;
  reviewedAt: number;
  fetching: boolean;
  problem: Problem | null;
}

/** In whole degrees: the server learns the region, and not the place. */
function regionAround(places: LatLon[]): Bbox {
  const [north, south, east, west] = widened(bboxOf(places), MARGIN_M);
  return [
    clamp(Math.ceil(north), -90, 90),
    clamp(Math.floor(south), -90, 90),
    clamp(Math.ceil(east), -180, 180),
    clamp(Math.floor(west), -180, 180),
  ];
}

/** The alerts for the driver's place and route, kept up while a screen shows them or guidance runs. */
export class WeatherAlerts extends Observable<AlertsState> {
  private readonly inOrder = pLimit(1);
  private readonly announced = new Set<string>();
  private report: AlertReport | null = null;
  private fetchedAt = 0;
  private watchers = 0;
  private stopTimer?: Stop;

  constructor(private readonly given: BaseServices & Pick<MapServices, "lastView"> & Pick<GuideServices, "guide">) {
    super({ outlook: null, reviewedAt: 0, fetching: false, problem: null });
    given.guide.store.subscribe(({ guidance }, before) => guidance?.line !== before.guidance?.line && this.keepUp());
    given.locator.store.subscribe(({ fix }, before) => fix && !before.fix && this.keepUp());
    given.connection.store.subscribe(() => this.keepUp());
    given.words.store.subscribe(() => (this.fetchedAt = 0));
    this.keepUp();
  }

  watch(): Stop {
    this.watchers++;
    this.keepUp();
    return () => void this.watchers--;
  }

  /** Asks the server now, however lately it was asked. */
  refresh(): Promise<void> {
    return this.inOrder(() => this.update(0));
  }

  private keepUp(): void {
    const { guide, schedule, faults } = this.given;
    this.stopTimer?.();
    if (this.watchers === 0 && guide.state.guidance?.state.arrived !== false) return;
    this.stopTimer = schedule.after(REVIEW_MS, () => this.keepUp());
    if (this.inOrder.pendingCount === 0) this.inOrder(() => this.update(FETCH_MS)).catch(faults.report);
  }

  /** The driver's place, or else the map's, and then the route ahead. */
  private places(): LatLon[] {
    const { locator, lastView, guide } = this.given;
    const { guidance } = guide.state;
    const here = locator.state.fix ?? lastView.state.camera?.center;
    return [...(here ? [here] : []), ...(guidance ? placesAhead(guidance.line, guidance.state.progress.alongM) : [])];
  }

  private async update(mayAgeMs: number): Promise<void> {
    const { api, connection, device, faults } = this.given;
    this.report ??= await this.stored();
    const places = this.places();
    this.review(places);
    const isDue =
      Math.abs(device.clock.now() - this.fetchedAt) >= mayAgeMs || this.state.outlook?.coverage === "unasked";
    if (!isDue || places.length === 0 || !connection.state.online) return;
    this.set({ fetching: true });
    try {
      const params = { bbox: regionAround(places).join(), language: this.given.words.state.language };
      this.report = await api.call(alertReportSchema, { url: "/api/weather/alerts", params });
      this.fetchedAt = device.clock.now();
      this.review(this.places());
      this.set({ fetching: false, problem: null });
      await this.keep(this.report).catch(faults.report);
    } catch (error) {
      this.set({ fetching: false, problem: problemOf(error) });
    }
  }

  private review([here, ...route]: LatLon[]): void {
    const { device, guide, words, faults } = this.given;
    const reviewedAt = device.clock.now();
    const outlook = here && this.report ? outlookFor(this.report, here, route, reviewedAt) : null;
    this.set({ outlook, reviewedAt });
    for (const { id, severity, where, headline } of outlook?.alerts ?? []) {
      const isGrave = severity === "extreme" || severity === "severe";
      if (!isGrave || !guide.state.guidance || this.announced.has(id)) continue;
      this.announced.add(id);
      const body = words.state.t(`weather.where.${where}`);
      device.notifications.show({ id, channel: "notice", title: headline, body }).catch(faults.report);
    }
  }

  private async stored(): Promise<AlertReport | null> {
    const { records } = this.given;
    const latest = await records.get(LATEST);
    return latest ? records.getFile(REPORT, latest.file).catch(() => null) : null;
  }

  private async keep(report: AlertReport): Promise<void> {
    const { records, device } = this.given;
    const before = await records.get(LATEST);
    await records.put(LATEST, { file: await records.putFile(REPORT, report) });
    if (before) await device.files.remove(before.file);
  }
}
