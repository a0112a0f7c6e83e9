import type { TimeSpan, TracePoint } from "../contract/score";
import { filterFix, FRESH_FILTER } from "../fixes/filter";
import type { Fix } from "../fixes/fix";

/** A time (8 bytes), two coordinates (4 each) and whether a break came before. */
export const POINT_BYTES = 17;
const STEPS_PER_DEGREE = 1e7;

/** A good fix as a trace keeps it. The phone scores this, not the fix, so that a replay sees the very same numbers. */
export function tracePointOf({ t, lat, lon, afterBreak }: Pick<Fix, "t" | "lat" | "lon" | "afterBreak">): TracePoint {
  const kept = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return { t: Math.round(t), lat: kept(lat), lon: kept(lon), afterBreak };
}

export function packTrace(points: readonly TracePoint[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(points.length * POINT_BYTES));
  points.forEach(({ t, lat, lon, afterBreak }, index) => {
    const offset = index * POINT_BYTES;
    view.setFloat64(offset, t);
    view.setInt32(offset + 8, Math.round(lat * STEPS_PER_DEGREE));
    view.setInt32(offset + 12, Math.round(lon * STEPS_PER_DEGREE));
    view.setUint8(offset + 16, Number(afterBreak));
  });
  return new Uint8Array(view.buffer);
}

/** A last point that a kill cut short is left out. */
export function unpackTrace(bytes: Uint8Array): TracePoint[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const points: TracePoint[] = [];
  for (let offset = 0; offset + POINT_BYTES <= bytes.length; offset += POINT_BYTES)
    points.push({
      t: view.getFloat64(offset),
      lat: view.getInt32(offset + 8) / STEPS_PER_DEGREE,
      lon: view.getInt32(offset + 12) / STEPS_PER_DEGREE,
      afterBreak: view.getUint8(offset + 16) !== 0,
    });
  return points;
}

/** Joins pieces, which may have come in any order, into the stretches from which none is missing. */
export function stretchesOf(pieces: readonly TracePoint[][]): TracePoint[][] {
  const stretches: TracePoint[][] = [];
  const endingAt = new Map<number, TracePoint[]>();
  for (const piece of [...pieces].sort((a, b) => a[0].t - b[0].t)) {
    let stretch = endingAt.get(piece[0].t);
    endingAt.delete(piece[0].t);
    if (stretch) stretch.push(...piece.slice(1));
    else stretches.push((stretch = [...piece]));
    endingAt.set(piece[piece.length - 1].t, stretch);
  }
  return stretches;
}

export function spanOf(stretch: readonly TracePoint[]): TimeSpan {
  return [stretch[0].t, stretch[stretch.length - 1].t];
}

/** Whether the filter would have seen no break between the two, had it known the first. */
export function goesOnFrom(last: TracePoint | null, fix: Fix): boolean {
  if (!last) return false;
  const { state } = filterFix(FRESH_FILTER, { ...last, accuracy: 0 });
  return filterFix(state, fix).passed[0]?.afterBreak === false;
}
