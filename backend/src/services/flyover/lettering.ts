import type { SKRSContext2D } from "@napi-rs/canvas";
import { cssFont } from "@twotrack/core/cartography/canvas2d";

export type Pen = SKRSContext2D;

export const WHITE = "#FFFFFF";
export const TRAIL_COLOR = "#FF3D2E";

export function night(opacity: number): string {
  return `rgba(15, 23, 42, ${opacity})`;
}

export interface Lettering {
  size: number;
  light?: boolean;
  align?: "left" | "center" | "right";
}

export function setLettering(pen: Pen, { size, light, align = "center" }: Lettering): void {
  pen.font = `${cssFont({ size, face: light ? "regular" : "bold" })}, sans-serif`;
  pen.textAlign = align;
  pen.fillStyle = light ? "rgba(255, 255, 255, 0.85)" : WHITE;
}

export function write(pen: Pen, text: string, x: number, y: number, lettering: Lettering): void {
  setLettering(pen, lettering);
  pen.fillText(text, x, y);
}

/** Someone's text as one line of at most that width, in the pen's lettering. */
export function fitted(pen: Pen, text: string, width: number): string {
  const letters = [...text.replace(/[\p{Cc}\s]+/gu, " ")];
  let line = letters.join("");
  while (pen.measureText(line).width > width && letters.pop()) line = `${letters.join("").trimEnd()}…`;
  return line;
}

export function disc(pen: Pen, x: number, y: number, radius: number, color: string): void {
  pen.beginPath();
  pen.arc(x, y, radius, 0, 2 * Math.PI);
  pen.fillStyle = color;
  pen.fill();
}
