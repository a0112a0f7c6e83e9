import type { RawFix } from "@twotrack/core/fixes/fix";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { bearing, turnAngle } from "@twotrack/core/geo/point";
import { DAY_MS } from "@twotrack/core/geo/units";
import { pointEntry } from "@twotrack/core/recording/log";
import { TrackFile } from "@twotrack/mobile/services/recording/trackFile";
import { recorded } from "../../probe/record";
import type { Simulator } from "./simulator";

/** A fix a second, slowing down for the bends. */
function drive(line: MeasuredLine, startedAt: number): RawFix[] {
  const fixes: RawFix[] = [];
  for (let alongM = 0, speed = 1; alongM < line.lengthM; alongM += speed) {
    const [here, near, far] = [0, 40, 80].map((aheadM) => line.pointAt(alongM + aheadM));
    const bend = Math.abs(turnAngle(bearing(here, near), bearing(near, far)));
    speed += (11 / (1 + bend / 40) - speed) / 4;
    fixes.push({ ...here, t: startedAt + 1000 * fixes.length, speed, accuracy: 5 });
  }
  return fixes;
}

/** The latest route as if it had been driven yesterday, through the app's own filter and recording rules. */
export async function addSampleTrack({ services }: Simulator): Promise<void> {
  const { routes, tracks, device } = services;
  const [route] = await routes.list();
  if (!route) return;
  const startedAt = device.clock.now() - DAY_MS;
  const { points, ...totals } = recorded(drive(new MeasuredLine((await routes.get(route.id)).geometry), startedAt));
  const id = device.crypto.uuid();
  await new TrackFile(services, id).append(points.map(pointEntry).join(""));
  await tracks.put({ id, ownerId: null, name: route.name, startedAt, status: "saved", ...totals });
}
