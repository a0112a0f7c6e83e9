import { createCanvas } from "@napi-rs/canvas";
import { HEIGHT, WIDTH } from "./lens";
import type { Pen } from "./lettering";
import { layOver } from "./picture";

const BAND_ROWS = 32;
const BANDS = HEIGHT / BAND_ROWS;

/** What is drawn over the ground. Reading the whole canvas back costs more than drawing, so only claimed parts are read. */
export class Overlay {
  readonly pen: Pen = createCanvas(WIDTH, HEIGHT).getContext("2d");
  /** For each band of rows, the columns between which it has claims. They are even, as colours are by pairs. */
  private readonly spans = Array.from({ length: BANDS }, () => ({ left: WIDTH, right: 0 }));

  /** Whatever is drawn must lie within a claim. A pixel is added all round, for its smoothed edge. */
  claim(left: number, top: number, width: number, height: number): void {
    const end = Math.min((top + height + 1) / BAND_ROWS, BANDS);
    for (let band = Math.max(Math.floor((top - 1) / BAND_ROWS), 0); band < end; band++) {
      const span = this.spans[band];
      span.left = Math.min(span.left, Math.max(2 * Math.floor((left - 1) / 2), 0));
      span.right = Math.max(span.right, Math.min(2 * Math.ceil((left + width + 1) / 2), WIDTH));
    }
  }

  /** Lays it over a frame, and is then empty again. */
  layOn(picture: Uint8Array): void {
    this.spans.forEach((span, band) => {
      const { left, right } = span;
      const top = band * BAND_ROWS;
      if (left < right) layOver(picture, WIDTH, this.pen.getImageData(left, top, right - left, BAND_ROWS), left, top);
      Object.assign(span, { left: WIDTH, right: 0 });
    });
    this.pen.reset();
  }
}
