import { setImmediate as breathe } from "node:timers/promises";
import { middleTile, sightFrom } from "@twotrack/core/geo/sight";
import { Thinner } from "@twotrack/mobile/services/maps/thinner";
import { expect, test } from "vitest";
import { at } from "../../support/ground";

const points = Array.from({ length: 30_000 }, (_, i) => at(3 * i, 60 * Math.sin(i / 9)));
const lines = ["casing", "route"].map((id) => ({ id, points, color: "#000000", width: 1 }));
const sightAt = (zoom) => sightFrom(middleTile({ center: points[0], zoom, heading: 0 }), { width: 390, height: 844 });

test("a line is thinned once for each sight, and keeps its last points meanwhile", async () => {
  const thinner = new Thinner({ breathe });
  const far = sightAt(8);
  await thinner.thin(lines, far);
  const coarse = thinner.state;
  expect(coarse.byId.get("route")).toBe(coarse.byId.get("casing"));
  await thinner.thin([...lines], far);
  expect(thinner.state).toBe(coarse);

  const zoomed = thinner.thin(lines, sightAt(16));
  await breathe();
  expect(thinner.state).toBe(coarse);
  await zoomed;
  expect(thinner.state.byId.get("route").length).toBeGreaterThan(2 * coarse.byId.get("route").length);
});

test("the last wish holds", async () => {
  const thinner = new Thinner({ breathe });
  await Promise.all([lines, lines, lines.slice(1)].map((wanted, i) => thinner.thin(wanted, sightAt(8 + i))));
  expect([...thinner.state.byId.keys()]).toEqual(["route"]);
});
