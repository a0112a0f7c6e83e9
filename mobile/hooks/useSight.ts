import type { Size } from "@twotrack/core/geo/camera";
import type { LatLon } from "@twotrack/core/geo/point";
import { middleTile, type Sight, sightFrom, thinned } from "@twotrack/core/geo/sight";
import { tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import { useMemo } from "react";
import type { MapLine } from "../device/types/flatMap";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useWatch } from "./useWatch";

const FEW_POINTS = 500;

/** It is a new object only when the map has moved by a tile or zoomed by a level. */
export function useSight(viewpoint: Viewpoint, size: Size): Sight {
  const middle = useWatch(viewpoint, ({ view }) => tileKey(middleTile(view)));
  return useMemo(() => sightFrom(tileFromKey(middle), size), [middle, size]);
}

function thinningFor(sight: Sight): (line: MapLine) => MapLine {
  const done = new WeakMap<readonly LatLon[], LatLon[]>();
  return ({ points, ...line }) => ({
    ...line,
    points: points.length > FEW_POINTS ? getOrMake(done, points, () => thinned(points, sight)) : points,
  });
}

/** Each point that a map is given is copied to it and drawn in every frame, however far off the screen. */
export function useThinned(lines: MapLine[], sight: Sight): MapLine[] {
  const thin = useMemo(() => thinningFor(sight), [sight]);
  return useMemo(() => lines.map(thin), [lines, thin]);
}
