import { trackPointSchema } from "@twotrack/core/contract/track";
import { pointEntry, readLog } from "@twotrack/core/recording/log";
import { packTrace, POINT_BYTES, tracePointOf, unpackTrace } from "@twotrack/core/scoring/trace";
import fc from "fast-check";
import { expect, test } from "vitest";
import { someRoute } from "../support/cloudRoutes";
import { START_T } from "../support/drives";
import { phoneWithoutSignal } from "../support/offlinePhone";
import { cases, damagedText, overwritten, valueOrRefusal } from "./damage";

const POINTS = [1, 2, 3, 4, 5, 6].map((n) => ({
  ...{ t: START_T + 1000 * n, lat: 46.5, lon: 11 + n / 8, ele: 1200, speed: 5 },
  ...{ segment: 0, distanceM: 5 * n, durationS: n, movingS: n, ascentM: 0 },
}));
const logOf = (points) => points.map(pointEntry).join("");

test("damage in a track's file costs only the points that it touches, and makes no impossible one", () => {
  const property = fc.property(damagedText(logOf(POINTS.slice(2, 4)).slice(1), [..."[],\n\0e9-", "null"]), (middle) => {
    const { points } = readLog(`${logOf(POINTS.slice(0, 2))}\n${middle}${logOf(POINTS.slice(4))}`);
    expect([points.slice(0, 2), points.slice(-2)]).toEqual([POINTS.slice(0, 2), POINTS.slice(4)]);
    expect(trackPointSchema.array().safeParse(points).error).toBeUndefined();
    for (const { distanceM, durationS, movingS, ascentM } of points)
      expect(distanceM + durationS + movingS + ascentM).toSatisfy(Number.isFinite);
  });
  fc.assert(property, cases(1000));
});

test("a trace cut anywhere keeps every whole point, exactly", () => {
  const degrees = (most: number) => fc.double({ min: 0.001, max: most, noNaN: true });
  const point = fc.record({
    t: fc.integer({ min: 0, max: 4e12 }),
    lat: degrees(90),
    lon: degrees(180).map((west) => -west),
    afterBreak: fc.boolean(),
  });
  const property = fc.property(fc.array(point.map(tracePointOf)), fc.nat(200), (points, cut) => {
    expect(unpackTrace(packTrace(points).subarray(0, cut))).toEqual(points.slice(0, Math.floor(cut / POINT_BYTES)));
  });
  fc.assert(property, cases(200));
});

test("a damaged route file opens as a route on Earth or is refused in words, and is never erased", async () => {
  const { routes, device } = await phoneWithoutSignal();
  const route = someRoute();
  await routes.put(route);
  const [{ file }] = await routes.list();
  const property = fc.asyncProperty(overwritten(await device.files.read(file)), async (bytes) => {
    await device.files.write(file, bytes);
    const read = await valueOrRefusal(() => routes.get(route.id));
    if (read) expect(someRoute(read).id).toBe(route.id);
    expect(await device.files.size(file)).toBe(bytes.length);
  });
  await fc.assert(property, cases(300));
});
