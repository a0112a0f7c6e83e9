import { latLonSchema } from "@twotrack/core/contract/basics";
import { AppError } from "@twotrack/core/contract/error";
import type { Fix } from "@twotrack/core/fixes/fix";
import { distanceM, type LatLon } from "@twotrack/core/geo/point";
import { type Boundary, boundaryOf } from "@twotrack/core/survey/area";
import { straightened, tidyWalk } from "@twotrack/core/survey/tidy";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";

export const MAX_SURVEY_POINTS = 2000;
const STRIDE_M = 4;
/** A long walk is thinned whenever it has grown by this many points. */
const THIN_EVERY = 250;
const UNDO_STEPS = 50;

const DRAFT = {
  name: "surveyDraft",
  schema: z.object({ points: z.array(latLonSchema.extend({ walked: z.boolean() })), walking: z.boolean() }),
};
type Draft = z.infer<typeof DRAFT.schema>;

export interface SurveyorState extends Draft {
  boundary: Boundary;
}

function measured(draft: Draft): SurveyorState {
  const { points } = draft;
  return { ...draft, boundary: boundaryOf(points.some(({ walked }) => walked) ? tidyWalk(points) : points) };
}

/** The boundary that is being walked or tapped. It goes on with the screen off, and after a kill. */
export class Surveyor extends Observable<SurveyorState> {
  private earlier: Draft["points"][] = [];
  private release?: Stop;

  private constructor(
    private readonly base: BaseServices,
    draft: Draft,
  ) {
    super(measured(draft));
    base.locator.onFix((fix) => this.step(fix));
    this.holdReceiver();
  }

  static async open(base: BaseServices): Promise<Surveyor> {
    return new Surveyor(base, (await base.records.get(DRAFT)) ?? { points: [], walking: false });
  }

  async add({ lat, lon }: LatLon): Promise<void> {
    await this.refuseWhenFull();
    await this.edit([...this.state.points, { lat, lon, walked: false }]);
  }

  move(index: number, { lat, lon }: LatLon): Promise<void> {
    return this.edit(this.state.points.map((point, at) => (at === index ? { ...point, lat, lon } : point)));
  }

  undo(): Promise<void> {
    return this.keep({ points: this.earlier.pop() ?? this.state.points.slice(0, -1) });
  }

  async walk(): Promise<void> {
    const { locator } = this.base;
    await locator.ask("background");
    if (locator.state.foreground !== "granted") throw new AppError("survey.noLocation");
    await this.keep({ walking: true });
  }

  pause(): Promise<void> {
    return this.keep({ walking: false });
  }

  clear(): Promise<void> {
    this.earlier = [];
    return this.keep({ points: [], walking: false });
  }

  private async step({ lat, lon, good, accuracy }: Fix): Promise<void> {
    const last = this.state.points.at(-1);
    if (!this.state.walking || !good) return;
    if (last && distanceM(last, { lat, lon }) < Math.max(STRIDE_M, accuracy / 2)) return;
    await this.refuseWhenFull();
    const points = [...this.state.points, { lat, lon, walked: true }];
    this.earlier = [];
    await this.keep({ points: points.length % THIN_EVERY === 0 ? straightened(points) : points });
  }

  private async refuseWhenFull(): Promise<void> {
    if (this.state.points.length < MAX_SURVEY_POINTS) return;
    await this.pause();
    throw new AppError("survey.tooMany", { limit: MAX_SURVEY_POINTS });
  }

  private edit(points: Draft["points"]): Promise<void> {
    this.earlier = [...this.earlier.slice(1 - UNDO_STEPS), this.state.points];
    return this.keep({ points });
  }

  private keep(change: Partial<Draft>): Promise<void> {
    const { points, walking } = { ...this.state, ...change };
    this.set(measured({ points, walking }));
    this.holdReceiver();
    return this.base.records.put(DRAFT, { points, walking });
  }

  private holdReceiver(): void {
    if (this.state.walking === Boolean(this.release)) return;
    this.release?.();
    this.release = this.state.walking ? this.base.locator.hold("background") : undefined;
  }
}
