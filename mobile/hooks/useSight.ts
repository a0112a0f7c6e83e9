import type { Size } from "@twotrack/core/geo/camera";
import { middleTile, type Sight, sightFrom } from "@twotrack/core/geo/sight";
import { tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { MapLine } from "../device/types/flatMap";
import { Thinner } from "../services/maps/thinner";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useWatch } from "./useWatch";

const FEW_POINTS = 500;
/** A longer line shows only once it is thinned. */
const MOST_UNTHINNED = 2000;

/** It is a new object only when the map has moved by a tile or zoomed by a level. */
export function useSight(viewpoint: Viewpoint, size: Size): Sight {
  const middle = useWatch(viewpoint, ({ view }) => tileKey(middleTile(view)));
  return useMemo(() => sightFrom(tileFromKey(middle), size), [middle, size]);
}

function isLong({ points }: MapLine): boolean {
  return points.length > FEW_POINTS;
}

/** Each point that a map is given is copied to it and drawn in every frame, however far off the screen. */
export function useThinned(lines: MapLine[], sight: Sight): MapLine[] {
  const { device, faults } = useServices();
  const [thinner] = useState(() => new Thinner(device.clock));
  useEffect(() => void thinner.thin(lines.filter(isLong), sight).catch(faults.report), [thinner, lines, sight, faults]);
  const { byId } = useWatch(thinner);
  return useMemo(
    () =>
      lines.flatMap((line) => {
        const points = isLong(line) && byId.get(line.id);
        if (points) return [{ ...line, points }];
        return line.points.length > MOST_UNTHINNED ? [] : [line];
      }),
    [lines, byId],
  );
}
