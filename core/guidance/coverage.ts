import { CELL_ZOOM } from "../cells/sheets";
import type { Sheets } from "../contract/catalogue";
import type { MeasuredLine } from "../geo/line";
import { tileAt, tileKey } from "../geo/tiles";

const STEP_M = 100;
const MOST_STEPS = 5000;

/** How much of a line lies in cells that are not among the sheets. */
export function unmappedM(line: MeasuredLine, sheets: Sheets): number {
  const steps = Math.min(Math.ceil(line.lengthM / STEP_M), MOST_STEPS);
  const stepM = line.lengthM / steps;
  let metres = 0;
  for (let step = 0.5; step < steps; step++) {
    if (!sheets[tileKey(tileAt(line.pointAt(step * stepM), CELL_ZOOM))]) metres += stepM;
  }
  return metres;
}
