import type { Size } from "../geo/camera";
import { clamp, RADIANS, turnAngle } from "../geo/point";
import type { Xy } from "../geo/tiles";
import type { SightedPeak } from "./eye";
import { RAYS } from "./panorama";
import type { Pose } from "./pose";

export const LABEL: Size = { width: 136, height: 42 };
const GAP = 6;
const SHORTEST_STEM = 28;
/** The least room above the top row. Upright, the title is there. */
const HEADROOM = { upright: 160, sideways: 30 };
const RAYS_PER_POINT = 2;

export interface Lens extends Size {
  /** Degrees across the longer side. */
  fieldOfView: number;
}

/** A peak that has a label, and the row that the label keeps whichever way the phone points. */
export interface Slot {
  peak: SightedPeak;
  row: number;
}

/** Screen points from the middle of the view, before the whole is turned against the roll. */
export interface Overlay {
  skyline: Xy[];
  labels: { peak: SightedPeak; summit: Xy; middle: Xy }[];
}

export function focalLength({ width, height, fieldOfView }: Lens): number {
  return Math.max(width, height) / 2 / Math.tan((fieldOfView * RADIANS) / 2);
}

function importance({ ele, distanceM }: SightedPeak): number {
  return ele - distanceM / 50;
}

/** Done once for the whole circle, so that no label comes, goes or changes its row as the phone turns. */
export function assignSlots(peaks: readonly SightedPeak[], lens: Lens): Slot[] {
  const apart = (LABEL.width + GAP) / focalLength(lens) / RADIANS;
  const rows: SightedPeak[][] = Array.from({ length: lens.height > lens.width ? 4 : 2 }, () => []);
  for (const peak of [...peaks].sort((a, b) => importance(b) - importance(a)))
    rows.find((row) => row.every(({ bearing }) => Math.abs(turnAngle(bearing, peak.bearing)) >= apart))?.push(peak);
  return rows.flatMap((inRow, row) => inRow.map((peak) => ({ peak, row })));
}

export function placeOverlay(
  angles: Float32Array,
  slots: readonly Slot[],
  lens: Lens,
  pose: Omit<Pose, "roll">,
): Overlay {
  const focal = focalLength(lens);
  const reach = Math.atan((Math.hypot(lens.width, lens.height) + LABEL.width) / 2 / focal) / RADIANS;
  const halfWidth = Math.atan(lens.width / 2 / focal) / RADIANS;
  const sinPitch = Math.sin(pose.pitch * RADIANS);
  const cosPitch = Math.cos(pose.pitch * RADIANS);
  function project(turn: number, angle: number): Xy | null {
    const ahead = Math.cos(turn * RADIANS);
    const up = Math.tan(angle * RADIANS);
    const depth = ahead * cosPitch + up * sinPitch;
    if (depth < 0.2) return null;
    return { x: (focal * Math.sin(turn * RADIANS)) / depth, y: (focal * (ahead * sinPitch - up * cosPitch)) / depth };
  }

  const skyline: Xy[] = [];
  const step = (360 * RAYS_PER_POINT) / RAYS;
  for (let index = Math.floor((pose.heading - reach) / step); index * step <= pose.heading + reach; index++) {
    const point = project(index * step - pose.heading, angles[(((index * RAYS_PER_POINT) % RAYS) + RAYS) % RAYS]);
    if (point) skyline.push(point);
  }

  const inView = slots.flatMap((slot) => {
    const turn = turnAngle(pose.heading, slot.peak.bearing);
    const summit = Math.abs(turn) <= reach && project(turn, slot.peak.angle);
    return summit ? { ...slot, turn, summit } : [];
  });
  // The rows ride above the highest summit. One that leaves the screen lets go of them gradually.
  const highest = Math.min(
    ...inView.map(
      ({ summit, turn }) =>
        summit.y + lens.height * Math.max((Math.abs(turn) - halfWidth) / (reach - halfWidth), 0) ** 2,
    ),
  );
  const rowHeight = LABEL.height + GAP;
  const headroom = lens.height > lens.width ? HEADROOM.upright : HEADROOM.sideways;
  const ceiling = headroom - lens.height / 2 + rowHeight * (slots[slots.length - 1]?.row ?? 0);
  const lowestRow = clamp(highest - SHORTEST_STEM - LABEL.height / 2, ceiling, lens.height);
  const labels = inView
    .filter(({ summit }) => summit.y > -lens.height / 2)
    .map(({ peak, row, turn, summit }) => ({
      peak,
      summit,
      middle: { x: focal * Math.tan(turn * RADIANS), y: lowestRow - row * rowHeight },
    }));
  return { skyline, labels };
}
