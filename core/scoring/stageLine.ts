import { AppError } from "../contract/error";
import { type Checkpoint, EVENT_LIMITS } from "../contract/event";
import type { LineMatch } from "../geo/line";
import type { LatLon } from "../geo/point";
import { RouteLine } from "../guidance/routeLine";
import { CLEAR_M } from "./step";

/** The closest point of each separate time that the line goes through a circle. */
function passesThrough(line: RouteLine, circle: Checkpoint): LineMatch[] {
  const passes: LineMatch[] = [];
  for (const pass of line.passesNear(circle, circle.radiusM)) {
    const previous = passes.at(-1);
    if (!previous || pass.alongM - previous.alongM > 2 * (circle.radiusM + CLEAR_M)) passes.push(pass);
    else if (pass.offM < previous.offM) passes[passes.length - 1] = pass;
  }
  if (passes.length === 0) throw new AppError("events.lineMisses", { checkpoint: circle.name });
  return passes;
}

/** Cuts the part from centre to centre out of a route or a track, which may be longer and may run the other way. */
export function centreToCentre(geometry: readonly LatLon[], start: Checkpoint, end: Checkpoint): LatLon[] {
  const whole = new RouteLine(geometry);
  const [starts, ends] = [passesThrough(whole, start), passesThrough(whole, end)];
  const to = ends.find(({ alongM }) => alongM > starts[0].alongM) ?? ends[ends.length - 1];
  const from = starts.filter(({ alongM }) => alongM < to.alongM).pop() ?? starts[0];
  if (from.alongM === to.alongM) throw new AppError("events.lapNeedsLine");
  const line = [start, ...whole.slice(from.alongM, to.alongM), end].map(({ lat, lon }) => ({
    lat: Number(lat.toFixed(6)),
    lon: Number(lon.toFixed(6)),
  }));
  if (line.length > EVENT_LIMITS.stagePoints)
    throw new AppError("events.lineTooLong", { limit: EVENT_LIMITS.stagePoints });
  return line;
}
