import { readFile, stat, writeFile } from "node:fs/promises";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LatLon } from "@twotrack/core/geo/point";
import { shapedLine } from "@twotrack/core/gpx/courses";
import { checkGpxSize, readGpx } from "@twotrack/core/gpx/read";
import { sumOf } from "@twotrack/core/work/collections";
import { flatOut } from "@twotrack/core/work/pace";
import { exportedGpx } from "../standins/exchange";

interface Question {
  file: string;
  convert?: boolean;
  exportTo?: string;
}

function lengthOf(lines: LatLon[][]): number {
  return sumOf(lines, (points) => new MeasuredLine(points).lengthM);
}

export async function gpx({ file, convert, exportTo }: Question): Promise<Record<string, number>> {
  checkGpxSize((await stat(file)).size);
  const document = await readGpx(await readFile(file), flatOut, { convert });
  if (exportTo) await writeFile(exportTo, exportedGpx(document));
  const segments = document.tracks.flatMap((track) => track.segments);
  return {
    trackPoints: sumOf(segments, ({ length }) => length),
    routePoints: sumOf(document.routes, ({ points }) => points.length),
    waypoints: document.waypoints.length,
    trackLengthM: lengthOf(segments),
    routeLengthM: lengthOf(document.routes.map(shapedLine)),
  };
}
