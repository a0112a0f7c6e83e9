import { clamp } from "../geo/point";

/** On a line that strays less than this, each metre from a trail costs more, up to the highest cost. */
const RECEIVER_NOISE_M = 4;
const HIGHEST_OFF_COST = 20;
/** One that strays less than this was drawn on the map, so its bends and lengths are the trails' own. */
const DRAWN_NOISE_M = 1;
const RECENT_SAMPLES = 8;
const USUAL_SAMPLES = 100;
/** A good recording seldom strays over so many times its noise and a margin. Each further metre has this cost. */
const UNUSUAL = { times: 4, marginM: 3, cost: 15 };

/** The first assumption counts as one sample. */
class RunningMean {
  metres = RECEIVER_NOISE_M;
  private count = 1;

  constructor(private readonly samples: number) {}

  add(metres: number): void {
    if (this.count < this.samples) this.count++;
    this.metres += (metres - this.metres) / this.count;
  }
}

/** How far a line strays from its nearest trail, and so what it costs to disagree with its latest sample. */
export class LineNoise {
  private readonly recent = new RunningMean(RECENT_SAMPLES);
  /** A thinned line cuts bends, but the points that it has left still lie on their way. */
  private readonly recentOwn = new RunningMean(RECENT_SAMPLES);
  private readonly usualOwn = new RunningMean(USUAL_SAMPLES);
  private costPerM = 1;
  private unusualM = Infinity;
  /** For each metre by which a drive is longer or shorter than the line. */
  misfitCost = 1;

  get isDrawn(): boolean {
    return this.misfitCost > 1;
  }

  note(nearestM: number, isOwn: boolean): void {
    const { recent, recentOwn, usualOwn } = this;
    recent.add(nearestM);
    if (isOwn) {
      recentOwn.add(nearestM);
      usualOwn.add(nearestM);
    }
    const noiseM = isOwn ? Math.min(recent.metres, recentOwn.metres) : recent.metres;
    this.costPerM = clamp(RECEIVER_NOISE_M / noiseM, 1, HIGHEST_OFF_COST);
    this.misfitCost = Math.max(1, (this.costPerM * DRAWN_NOISE_M) / RECEIVER_NOISE_M);
    const usualM = Math.max(recentOwn.metres, usualOwn.metres);
    this.unusualM = isOwn && usualM < RECEIVER_NOISE_M ? UNUSUAL.times * usualM + UNUSUAL.marginM : Infinity;
  }

  costOf(offM: number): number {
    const cost = this.costPerM * offM;
    return offM > this.unusualM ? Math.max(cost, offM + UNUSUAL.cost * (offM - this.unusualM)) : cost;
  }
}
