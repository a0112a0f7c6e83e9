import { distanceM } from "@twotrack/core/geo/point";
import { importedCourse } from "@twotrack/core/gpx/courses";
import { nextHazard, remainingM, remainingSeconds } from "@twotrack/core/guidance/journey";
import { createBaseServices } from "@twotrack/mobile/services/base";
import { Guide } from "@twotrack/mobile/services/guide/guide";
import { createMapServices } from "@twotrack/mobile/services/maps";
import { createVehicleServices } from "@twotrack/mobile/services/vehicles";
import { expect, onTestFinished, test } from "vitest";
import { Disk } from "../../../dev/standins/disk";
import { SimulatedPhone } from "../../../dev/standins/phone";
import { at, Ground } from "../../support/ground";
import { nodeCanvas } from "@twotrack/backend/services/nodeCanvas";

/** Points in metres, as "east,north east,north". */
const pairs = (text: string) => text.split(" ").map((pair) => pair.split(",").map(Number));
const line = (text: string) => pairs(text).map(([east, north]) => at(east, north));
const track = (text: string, waypoints = []) => ({ name: "Track", ...importedCourse(line(text), waypoints) });

const ground = new Ground();
ground.node([2600, 0], { ford: "yes" });
ground.node([3200, 0], { barrier: "gate" });
ground.way(pairs("0,0 500,0 2000,0 2600,0 3200,0 4000,0"));
ground.way(pairs("4000,0 4600,0"), { access: "private" });
ground.way(pairs("500,0 500,600 2000,600 2000,0"));

/** A guide on that ground, with no signal and the screen off once it has started. */
async function guided(course?, disk = new Disk()) {
  const phone = new SimulatedPhone({ serverUrl: "", disk, languages: ["en"], canvas: nodeCanvas });
  phone.signal.set(false);
  onTestFinished(() => phone.clock.stop());
  const base = await createBaseServices(phone.device);
  const given = { ...base, ...(await createMapServices(base)), ...(await createVehicleServices(base)) };
  const guide = await Guide.open({ ...given, reader: ground.reader() });
  await base.locator.start();
  if (course) await guide.start(course);
  await expect.poll(() => phone.receiver.mode).toBe("background");
  phone.onScreen.set(false);
  return {
    guide,
    vehicle: phone.vehicle,
    said: () => phone.log.current().flatMap((entry) => entry.match(/^said: (.*)/)?.[1] ?? []),
    relaunch: () => guided(undefined, new Disk(structuredClone(disk.entries))),
    async drive(points, speed = 10) {
      await expect.poll(() => guide.state.guidance.outlook).toBeTruthy();
      await phone.vehicle.drive(typeof points === "string" ? line(points) : points, speed);
      while (phone.vehicle.driving.current()) await phone.vehicle.pass(1);
      expect(base.faults.state.latest).toBeNull();
    },
  };
}

test("an imported track gets its turns from the trails, and from its shape beyond them", async () => {
  const way = "0,0 500,0 500,600 1200,600 1200,1200 1800,1200";
  const { drive, said } = await guided(track(way));
  await drive(way);
  expect(said().filter((text) => !text.startsWith("In "))).toEqual([
    "Turn left",
    "Turn left",
    "Turn right",
    "You have arrived",
  ]);
});

test.each([
  [5, 200],
  [15, 450],
])("at %i m/s a ford, a gate and a closed stretch are each announced once, %i m ahead", async (speed, metres) => {
  const { drive, said, guide } = await guided(track("0,0 4600,0"));
  await drive("2000,0 4100,0", speed);
  expect(said()).toEqual(["Ford", "Gate", "Closed stretch"].map((what) => `${what} in ${metres} metres`));
  expect(nextHazard(guide.state.guidance).kind).toBe("closed");
});

test("a blocked stretch is driven round, across a kill, and the route takes over further on", async () => {
  const course = track("0,0 3000,0");
  const first = await guided(course);
  await first.drive("0,0 900,0");
  await first.guide.detour("blocked");
  expect(first.guide.state.guidance.manoeuvres.map(({ kind, side }) => side ?? kind)).toEqual([
    "uturn",
    "right",
    "left",
    "arrive",
  ]);

  const { guide, drive, said } = await first.relaunch();
  expect(remainingM(guide.state.guidance)).toBeCloseTo(400 + 600 + 1500 + 600 + 1000, -2);
  await drive("900,0 500,0 500,600 2000,600 2000,0 2300,0");
  expect(guide.state.guidance).toMatchObject({ course, state: { remainingM: expect.closeTo(700, -1) } });
  expect(said()).toContain("You are on your route");
  expect(said().join()).not.toMatch(/arrive|Off track/);
  expect(guide.state.tripM).toBeCloseTo(4300, -2);
});

test("with no way round, the route stays as it is", async () => {
  const { guide, drive } = await guided(track("0,0 3000,0"));
  await drive("2100,0 2200,0");
  await expect(guide.detour("blocked")).rejects.toThrow("guide.noWayRound");
  expect(guide.state).toMatchObject({ routing: false, blocked: [] });
  expect(remainingM(guide.state.guidance)).toBeCloseTo(800, -1);
});

test("the way back and the way to the start follow trails, and can be given up", async () => {
  const { guide, drive } = await guided(track("0,0 3000,0"));
  await drive("400,0 500,0 500,600 1700,600");
  expect(guide.state.guidance.detour).toBeUndefined();
  await guide.detour("back");
  expect(remainingM(guide.state.guidance)).toBeCloseTo(300 + 600 + 1000, -2);
  await guide.detour("start");
  expect(distanceM(guide.state.guidance.course.geometry.at(-1), at(0, 0))).toBeLessThan(2);
  expect(remainingM(guide.state.guidance)).toBeCloseTo(2300 + 3000, -2);
  await guide.dropDetour();
  expect(remainingM(guide.state.guidance)).toBeCloseTo(2500, -1);
  await drive("1700,600 2000,600 2000,0 2200,0");
  expect(remainingM(guide.state.guidance)).toBeCloseTo(800, -1);
});

test("a route reversed at its start has not arrived, and its turns change sides", async () => {
  const { guide, drive, said, vehicle } = await guided(track("0,0 500,0 500,500"));
  await guide.reverse();
  await vehicle.place(at(0, 0));
  expect(guide.state.guidance.state.arrived).toBe(false);
  await drive("500,400 500,0 0,0");
  expect(said().filter((text) => !text.startsWith("In "))).toEqual(["Turn right", "You have arrived"]);
});

test.each([
  ["1000,0 1100,0", 2900],
  ["1000,0 900,0", 900],
])("started where legs overlap, the drive %s picks its leg", async (way, metres) => {
  const { guide, drive } = await guided(track("0,0 2000,0 0,0"));
  await drive(way);
  expect(remainingM(guide.state.guidance)).toBeCloseTo(metres, -1);
});

test("a growing line keeps the place and has no arrival", async () => {
  const { guide, drive, said } = await guided({ ...track("0,0 300,0"), growing: true });
  await drive("0,0 300,0");
  guide.lengthen(line("0,0 300,0 500,0 500,500"));
  expect(remainingM(guide.state.guidance)).toBeCloseTo(700, -1);
  await drive("300,0 320,0");
  await expect.poll(() => guide.state.guidance.manoeuvres).toHaveLength(1);
  await drive("320,0 500,0 500,500");
  expect(said().at(-1)).toBe("Turn left");
});

test("the arrival time learns the driver's tempo, and a rest changes neither it nor the trip meter", async () => {
  const { guide, drive, vehicle } = await guided(track("0,0 4000,0", [{ ...at(3000, 50), name: "Hut" }, at(0, 9000)]));
  await drive("0,0 20,0", 2);
  const usualS = remainingSeconds(guide.state.guidance);
  await guide.resetTrip();
  await drive("20,0 2020,0", 2);
  const learntS = remainingSeconds(guide.state.guidance);
  expect(learntS).toBeGreaterThan(0.8 * usualS);
  await vehicle.pass(200);
  expect(remainingSeconds(guide.state.guidance)).toBeCloseTo(learntS, -2);
  expect(guide.state.tripM).toBeCloseTo(2000, -2);
  expect(guide.state.stops).toMatchObject([{ name: "Hut", alongM: expect.closeTo(3000, -1) }]);
});

test("a kill takes nothing off the trip meter", async () => {
  const { guide, drive, relaunch } = await guided(track("0,0 4000,0"));
  await drive("0,0 170,0");
  expect(guide.state.tripM).toBeGreaterThan(150);
  expect((await relaunch()).guide.state.tripM).toBe(guide.state.tripM);
});
