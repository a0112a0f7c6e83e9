import type { RecordedPoint, Totals } from "@twotrack/core/contract/track";
import type { RawFix } from "@twotrack/core/fixes/fix";
import { FRESH_RECORDING, recordStep } from "@twotrack/core/recording/step";
import { filtered } from "./filtered";

/** What the recorder makes of these fixes. */
export function recorded(fixes: RawFix[]): Totals & { points: RecordedPoint[] } {
  let recording = FRESH_RECORDING;
  const points: RecordedPoint[] = [];
  for (const fix of filtered(fixes).flat()) {
    const { state, point } = recordStep(recording, fix);
    recording = state;
    if (point) points.push(point);
  }
  return { ...recording.totals, points };
}

export function record({ fixes }: { fixes: RawFix[] }): Totals & { points: number } {
  const { points, ...totals } = recorded(fixes);
  return { ...totals, points: points.length };
}
