import { KIND_PROTECTED, KIND_STEEP } from "@twotrack/core/cells/graphFormat";
import type { HeightGrid } from "@twotrack/core/cells/heights";
import type { ProtectedArea } from "@twotrack/core/contract/places";
import { type Bbox, bboxesMeet, bboxHolds, bboxOf } from "@twotrack/core/geo/bbox";
import type { MeasuredLine } from "@twotrack/core/geo/line";
import type { LatLon } from "@twotrack/core/geo/point";
import { ringsHold } from "@twotrack/core/geo/polygon";
import { leavesTheGround } from "@twotrack/core/routing/ways";
import type { Surroundings } from "./build";

const STEEP_GRADIENT = 0.25;
/** Over less than this, the heights of a hillside say little about a track cut into it. */
const GRADIENT_RUN_M = 300;
const PROBE_STEP_M = 50;

function isSteep(line: MeasuredLine, heights: HeightGrid): boolean {
  for (let fromM = 0; fromM + GRADIENT_RUN_M <= line.lengthM; fromM += PROBE_STEP_M) {
    const rise = heights.heightAt(line.pointAt(fromM + GRADIENT_RUN_M)) - heights.heightAt(line.pointAt(fromM));
    if (Math.abs(rise) >= STEEP_GRADIENT * GRADIENT_RUN_M) return true;
  }
  return false;
}

function isProtected(line: MeasuredLine, extent: Bbox, areas: { rings: LatLon[][]; bbox: Bbox }[]): boolean {
  const count = Math.ceil(line.lengthM / PROBE_STEP_M);
  for (const { rings, bbox } of areas) {
    if (!bboxesMeet(bbox, extent)) continue;
    for (let i = 0; i < count; i++) {
      const probe = line.pointAt(((i + 0.5) * line.lengthM) / count);
      if (bboxHolds(bbox, probe) && ringsHold(rings, probe)) return true;
    }
  }
  return false;
}

export function surroundingsOf(heights: HeightGrid, protectedAreas: ProtectedArea[]): Surroundings {
  const areas = protectedAreas.map(({ rings }) => ({ rings, bbox: bboxOf(rings.flat()) }));
  return (line, bbox, way) =>
    (isSteep(line, heights) && !leavesTheGround(way) ? KIND_STEEP : 0) |
    (isProtected(line, bbox, areas) ? KIND_PROTECTED : 0);
}
