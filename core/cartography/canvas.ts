import type { Xy } from "../geo/tiles";

/** A point's pixel is the point times `scale`, plus `x` and `y`. */
export interface Placement extends Xy {
  scale: number;
}

/** Lengths are in pixels, whatever the placement. Colours are CSS. */
export interface Pen {
  color: string;
  width: number;
  dash?: number[];
  cap: "butt" | "round";
}

export interface Font {
  size: number;
  face: "regular" | "bold" | "italic";
}

export interface Ink extends Font {
  color: string;
  haloColor: string;
  haloWidth: number;
}

/** A decoded image, of use only to the canvas that made it. */
export type Picture = object;

export interface Surface {
  flood(color: string): void;
  /** By the non-zero rule. */
  fill(rings: Xy[][], placement: Placement, color: string): void;
  stroke(lines: Xy[][], placement: Placement, pen: Pen): void;
  /** Fills SVG path data, turned clockwise about its origin by `angle` radians. */
  shape(path: string, placement: Placement, angle: number, color: string): void;
  /** One line of text, with the middle of its baseline at `at`. */
  text(text: string, at: Xy, angle: number, ink: Ink): void;
  /** Draws a square picture, smoothly stretched to `placement.scale` pixels. */
  image(picture: Picture, placement: Placement): void;
  /** Blends a square picture in as hard light, smoothly stretched to `placement.scale` pixels. */
  shade(picture: Picture, placement: Placement, opacity: number): void;
  /** The last call on a surface. */
  encode(format: "jpeg" | "png"): Promise<Uint8Array>;
}

/** All that the painter needs of Skia or of a 2D canvas. */
export interface Canvas {
  surface(width: number, height: number): Promise<Surface>;
  picture(encoded: Uint8Array): Promise<Picture>;
  /** Only once a surface has been made, which loads the fonts. */
  textWidth(text: string, font: Font): number;
}

export const JPEG_QUALITY = 0.88;
