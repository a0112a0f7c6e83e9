import { MeasuredLine } from "@twotrack/core/geo/line";
import { bearing, distanceM, type LatLon, type LinePoint, travel } from "@twotrack/core/geo/point";
import { leastBy } from "@twotrack/core/work/collections";
import type { MovableClock } from "./clock";
import type { SimulatedReceiver } from "./receiver";
import { Switch } from "./switch";

const TRAIL_SPEED = 30 / 3.6;
const SIDESTEP_M = 30;
const HEADINGS = Array.from({ length: 24 }, (_, i) => i * 15);

/** A vehicle that gives its phone a fix for each second that it lives through. */
export class SimulatedVehicle {
  readonly position = new Switch<LinePoint | null>(null);
  readonly driving = new Switch(false);
  readonly strayM = new Switch(0);
  private line?: MeasuredLine;
  private alongM = 0;
  private speed = TRAIL_SPEED;
  private aside = { heading: 0, metres: 0 };
  private lastFixAt = 0;

  constructor(
    private readonly clock: MovableClock,
    private readonly receiver: SimulatedReceiver,
  ) {}

  /** It takes the app's filter three seconds to believe a jump. */
  place(place: LinePoint, seconds: number = 3): Promise<void> {
    this.line = new MeasuredLine([place]);
    this.driving.set(false);
    this.strayM.set((this.aside.metres = 0));
    this.position.set(place);
    return this.pass(seconds);
  }

  /** Goes on from the given distance along the line. */
  async drive(points: readonly LinePoint[], speed: number = TRAIL_SPEED, fromM: number = 0): Promise<void> {
    const line = new MeasuredLine(points);
    await this.place(line.pointAt(fromM));
    this.line = line;
    this.alongM = fromM;
    this.speed = speed;
    this.driving.set(true);
  }

  /** Stops, and moves that far to the side on which the line is furthest away. 0 comes back. */
  stray(metres: number, awayFrom: MeasuredLine | undefined = this.line): void {
    const here = this.line?.pointAt(this.alongM);
    if (!here || !awayFrom) return;
    if (metres > 0)
      this.aside.heading = leastBy(HEADINGS, (heading) => -awayFrom.match(travel(here, heading, metres)).offM) ?? 0;
    this.driving.set(false);
    this.strayM.set(metres);
  }

  /** Lives through that many seconds at once, and moves the clock to match. */
  async pass(seconds: number): Promise<void> {
    for (let second = 0; second < seconds && this.line; second++) {
      const early = this.lastFixAt + 1000 - this.clock.now();
      if (early > 0 && early <= 1000) this.clock.move(early);
      this.lastFixAt = this.clock.now();
      const from = this.position.current();
      const to = this.advance(this.line);
      this.position.set(to);
      const speed = this.driving.current() ? this.speed : from ? distanceM(from, to) : 0;
      await this.receiver.deliver([
        { ...to, t: this.lastFixAt, accuracy: 5, speed, heading: from && speed > 0 ? bearing(from, to) : null },
      ]);
    }
  }

  private advance(line: MeasuredLine): LinePoint {
    if (this.alongM >= line.lengthM) this.driving.set(false);
    if (this.driving.current()) this.alongM += this.speed;
    const gapM = this.strayM.current() - this.aside.metres;
    this.aside.metres += Math.sign(gapM) * Math.min(Math.abs(gapM), SIDESTEP_M);
    const onLine = line.pointAt(this.alongM);
    const beside: LatLon = travel(onLine, this.aside.heading, this.aside.metres);
    return { ...beside, ele: onLine.ele };
  }
}
