import { Path2D } from "@napi-rs/canvas";
import type { FilmedTrip } from "@twotrack/core/contract/video";
import { ease, HEIGHT, mix, type Shot, WIDTH } from "./lens";
import { disc, fitted, night, type Pen, setLettering, TRAIL_COLOR, WHITE, write } from "./lettering";
import type { Overlay } from "./overlay";
import { type Trail, valueAt } from "./trail";
import type { VideoWords } from "./words";

const PANEL = { left: 28, right: WIDTH - 28, top: 1026, closingTop: 950, bottom: HEIGHT - 28, padding: 28 };
const LEFT = PANEL.left + PANEL.padding;
const RIGHT = PANEL.right - PANEL.padding;
const PROFILE = { top: 1140, bottom: 1204, steps: 150 };
/** So that a flat trip does not look like mountains. */
const LEAST_RANGE_M = 80;

/** The trip's name, the running figures over its height profile, and the closing totals. */
export class Captions {
  private readonly pen: Pen;
  private readonly title: { text: string; size: number; width: number };
  private readonly profileRows: Float64Array;
  private readonly profile = new Path2D();

  constructor(
    private readonly overlay: Overlay,
    private readonly trip: FilmedTrip,
    private readonly trail: Trail,
    private readonly words: VideoWords,
  ) {
    const pen = (this.pen = overlay.pen);
    const size = trip.name.length > 26 ? 31 : 40;
    setLettering(pen, { size });
    const text = fitted(pen, trip.name, RIGHT - LEFT);
    this.title = { text, size, width: pen.measureText(text).width };

    const range = Math.max(Math.max(...trail.z) - trail.floorZ, LEAST_RANGE_M);
    this.profileRows = trail.z.map((z) => mix(PROFILE.bottom - 6, PROFILE.top, (z - trail.floorZ) / range));
    this.profile.moveTo(LEFT, PROFILE.bottom);
    for (let step = 0; step <= PROFILE.steps; step++)
      this.profile.lineTo(mix(LEFT, RIGHT, step / PROFILE.steps), valueAt(this.profileRows, step / PROFILE.steps));
    this.profile.lineTo(RIGHT, PROFILE.bottom);
  }

  draw({ progress, closing }: Shot): void {
    const { pen, title, words } = this;
    const top = mix(PANEL.top, PANEL.closingTop, closing);
    this.plate(PANEL.left, top, PANEL.right - PANEL.left, PANEL.bottom - top);
    this.drawProfile(progress);
    write(pen, "Twotrack", LEFT, PANEL.bottom - 18, { size: 19, align: "left" });
    write(pen, words.captions.attribution, RIGHT, PANEL.bottom - 18, { size: 17, light: true, align: "right" });

    pen.globalAlpha = closing < 0.5 ? ease(0.5, 0.1, closing) : ease(0.5, 0.9, closing);
    if (closing < 0.5) {
      this.plate((WIDTH - title.width) / 2 - PANEL.padding, 56, title.width + 2 * PANEL.padding, 72);
      write(pen, title.text, WIDTH / 2, 92 + 0.36 * title.size, title);
      this.drawRunning(progress);
    } else {
      write(pen, title.text, WIDTH / 2, top + 60, title);
      this.drawTotals();
    }
    pen.globalAlpha = 1;
  }

  private plate(left: number, top: number, width: number, height: number): void {
    const { pen } = this;
    this.overlay.claim(left, top, width, height);
    pen.beginPath();
    pen.roundRect(left, top, width, height, 32);
    pen.fillStyle = night(0.76);
    pen.fill();
  }

  private figure(caption: string, value: string, x: number, size: number, align: "left" | "center" | "right"): void {
    write(this.pen, caption, x, 1064, { size: 20, light: true, align });
    write(this.pen, value, x, 1066 + size, { size, align });
  }

  private drawRunning(progress: number): void {
    const { trip, trail, words } = this;
    const drivenM = valueAt(trail.driven, progress) * trip.distanceM;
    this.figure(words.captions.distance, words.distance(drivenM), LEFT, 52, "left");
    this.figure(words.captions.height, words.height(valueAt(trail.z, progress) / trail.relief), RIGHT, 52, "right");
  }

  private drawTotals(): void {
    const { trip, words } = this;
    this.figure(words.captions.distance, words.distance(trip.distanceM), LEFT, 39, "left");
    this.figure(words.captions.ascent, words.height(trip.ascentM), WIDTH / 2 + 10, 39, "center");
    this.figure(words.captions.movingTime, words.duration(trip.movingS), RIGHT, 39, "right");
  }

  private drawProfile(progress: number): void {
    const { pen, profile } = this;
    const x = mix(LEFT, RIGHT, progress);
    pen.fillStyle = "rgba(255, 255, 255, 0.22)";
    pen.fill(profile);
    pen.save();
    pen.beginPath();
    pen.rect(0, 0, x, HEIGHT);
    pen.clip();
    pen.fillStyle = TRAIL_COLOR;
    pen.fill(profile);
    pen.restore();
    disc(pen, x, valueAt(this.profileRows, progress), 6, WHITE);
  }
}
