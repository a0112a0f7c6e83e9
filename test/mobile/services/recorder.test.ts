import { randomUUID } from "node:crypto";
import { barePlace, distanceM, travel } from "@twotrack/core/geo/point";
import { drivenSegments, segmentsOf } from "@twotrack/core/recording/shape";
import { flatOut } from "@twotrack/core/work/pace";
import { expect, test, vi } from "vitest";
import { Disk } from "../../../dev/standins/disk";
import { fillDisk } from "../../support/fullDisk";
import { testPhone } from "../../support/phone";

const HOME = { lat: 45.3, lon: 6.2, ele: 500 };
const ROAD = [HOME, { ...travel(HOME, 40, 100_000), ele: 5500 }];

const offlinePhone = (disk = new Disk()) => testPhone("", { disk }, ({ signal }) => signal.set(false));

async function recordingPhone(disk?: Disk) {
  const app = await offlinePhone(disk);
  await app.recorder.start();
  await app.locator.ask("background");
  await app.phone.vehicle.drive(ROAD, 10);
  return app;
}

test("records with the screen off, beside guidance, and saves a track", async () => {
  const { recorder, tracks, guide, phone, locator } = await recordingPhone();
  const saved = vi.fn();
  recorder.onSaved(saved);
  await guide.start({ name: "Road", geometry: ROAD, waypoints: [], manoeuvres: [], straightSpans: [] });
  phone.onScreen.set(false);
  await phone.vehicle.pass(100);
  expect(guide.state.guidance.state.progress.alongM).toBeCloseTo(1000, -2);
  await guide.stop();
  await phone.vehicle.pass(100);

  const track = await recorder.stop();
  expect(track).toMatchObject({
    status: "saved",
    distanceM: expect.closeTo(2000, -2),
    ascentM: expect.closeTo(96, -1),
  });
  expect(saved).toHaveBeenCalledExactlyOnceWith(track);
  expect(await tracks.list()).toEqual([track]);
  await locator.ask("foreground");
  expect(phone.receiver.mode).toBe("off");
});

test("a kill at any write, or halfway through one, leaves the track whole", async () => {
  const disk = new Disk();
  const moments: { entries: Disk["entries"]; points: number }[] = [];
  let points = 0;
  const note = () => moments.push({ entries: structuredClone(disk.entries), points });
  const { append } = disk.files;
  disk.files.append = async (path, bytes) => {
    await append(path, bytes.slice(0, bytes.length >> 1));
    note();
    await append(path, bytes.slice(bytes.length >> 1));
    if (Buffer.from(bytes).includes('"p1"')) points++;
    note();
  };
  for (const method of ["set", "remove"]) {
    const write = disk.keyValues[method];
    disk.keyValues[method] = (key, value) => write(key, value).then(() => /^(recording|track)\//.test(key) && note());
  }

  const { recorder, tracks, phone } = await recordingPhone(disk);
  await phone.vehicle.pass(6);
  await recorder.mark();
  await recorder.pause();
  await recorder.start();
  await phone.vehicle.pass(6);
  const whole = await tracks.get((await recorder.stop()).id);
  expect(moments.length).toBeGreaterThan(2 * whole.points.length);

  for (const moment of moments) {
    const app = await offlinePhone(new Disk(moment.entries));
    const wasSaved = app.recorder.state.status === "idle";
    if (!wasSaved) {
      await app.recorder.start();
      await app.locator.ask("background");
      app.phone.clock.move(60_000);
      await app.phone.vehicle.place(travel(HOME, 40, 300));
      await app.recorder.stop();
    }
    expect(await app.tracks.list()).toHaveLength(1);
    const found = (await app.tracks.get(whole.id)).points;
    expect(found.slice(0, moment.points)).toEqual(whole.points.slice(0, moment.points));
    expect(found).toHaveLength(wasSaved ? whole.points.length : moment.points + 1);
    expect(app.faults.state.latest).toBeNull();
  }
});

test("goes on by itself after a kill, in the same segment, reading only the end of the file", async () => {
  const first = await recordingPhone();
  await first.phone.vehicle.pass(2000);
  let read;
  const { recorder, phone } = await first.relaunch(({ disk }) => (read = vi.spyOn(disk.files, "read")));
  expect(read.mock.calls.filter(([path]) => path.startsWith("tracks/"))).toMatchObject([
    [expect.any(String), { length: 2000 }],
  ]);
  expect(recorder.state).toMatchObject({ status: "recording", totals: { distanceM: expect.closeTo(20_000, -2) } });

  await phone.vehicle.drive(ROAD, 10, 20_010);
  await phone.vehicle.pass(50);
  await recorder.completeLine();
  expect(recorder.state.totals.distanceM).toBeCloseTo(20_510, -2);
  expect(recorder.line.state.settled).toHaveLength(1);
  expect(recorder.line.state.settled[0].length).toBeGreaterThan(2050);
});

test("after a kill the map has the line as it was driven, with its gaps and waypoints", async () => {
  const first = await recordingPhone();
  const { vehicle } = first.phone;
  await vehicle.pass(900);
  await first.recorder.mark();
  vehicle.driving.set(false);
  await vehicle.pass(60);
  vehicle.driving.set(true);
  await first.recorder.pause();
  await vehicle.pass(30);
  await first.recorder.start();
  await vehicle.pass(900);

  const { recorder } = await first.relaunch();
  await recorder.completeLine();
  const { points, waypoints } = await recorder.soFar();
  const driven = await drivenSegments(points, flatOut);
  expect([driven.length, waypoints.length, driven.flat().length < points.length]).toEqual([2, 1, true]);
  expect(recorder.line.state).toEqual({
    settled: driven.map((line) => line.map(barePlace)),
    segment: points.at(-1).segment,
    growing: points.slice(-1),
    waypoints,
  });
});

test("what is driven in a pause is not counted, even across kills", async () => {
  const first = await recordingPhone();
  await first.phone.vehicle.pass(30);
  await first.recorder.pause();
  await first.phone.vehicle.pass(30);
  const second = await first.relaunch();
  expect(second.recorder.state.status).toBe("paused");
  await second.recorder.start();

  const { recorder, phone } = await second.relaunch();
  await phone.vehicle.drive(ROAD, 10, 600);
  await phone.vehicle.pass(30);
  expect(recorder.state.totals.distanceM).toBeCloseTo(600, -1);
  expect(await segmentsOf((await recorder.soFar()).points, flatOut)).toHaveLength(2);
});

test("a full disk is announced once, and loses nothing when space comes back", async () => {
  const { recorder, tracks, phone } = await recordingPhone();
  await phone.vehicle.pass(10);
  await fillDisk(phone.disk);
  await phone.vehicle.pass(10);
  expect(recorder.state.unwritten.code).toBe("common.diskFull");
  expect(phone.log.current().filter((line) => line.includes("storage is full"))).toHaveLength(1);
  await expect(recorder.stop()).rejects.toThrow("common.diskFull");
  expect(recorder.state.status).toBe("recording");

  phone.disk.freeBytes = 1e9;
  expect((await tracks.get((await recorder.stop()).id)).points).toHaveLength(21);
});

test("a recording with no point, or a discarded one, leaves nothing behind", async () => {
  const { recorder, tracks, phone } = await recordingPhone();
  await recorder.discard();
  await recorder.start();
  expect(await recorder.stop()).toBeNull();
  expect(await tracks.list()).toEqual([]);
  expect(await phone.disk.files.list("tracks")).toEqual([]);
});

test("backtrack guides to where the recording began", async () => {
  const { recorder, trackUses, guide, phone } = await recordingPhone();
  await phone.vehicle.pass(60);
  const course = await trackUses.wayBack(await recorder.soFar());
  await guide.start({ ...course, name: "Back" });
  await phone.vehicle.drive(course.geometry, 10);
  await phone.vehicle.pass(60);
  expect(guide.state.guidance.state.arrived).toBe(true);
  expect(distanceM(phone.vehicle.position.current(), HOME)).toBeLessThan(30);
  expect(recorder.state.totals.distanceM).toBeCloseTo(1200, -2);
});

test("a track can be renamed, exported, used as a route and deleted", async () => {
  const { recorder, tracks, trackUses, phone } = await recordingPhone();
  await phone.vehicle.pass(20);
  await recorder.mark();
  await phone.vehicle.pass(20);
  const { id } = await recorder.stop();
  await tracks.rename(id, " Mud & <rocks> ");
  const track = await tracks.get(id);

  await trackUses.exportGpx(track);
  const gpx = Buffer.from(phone.otherApps.sharedFiles[0].bytes).toString();
  expect(gpx.match(/<trkpt/g)).toHaveLength(track.points.length);
  expect(gpx).toContain("Mud &amp; &lt;rocks&gt;");
  expect(await trackUses.saveAsRoute(track)).toMatchObject({
    distanceM: expect.closeTo(400, -1),
    waypoints: [{ name: "Waypoint 1" }],
  });

  await tracks.remove(id);
  await expect(tracks.get(id)).rejects.toThrow("tracks.gone");
  expect(await phone.disk.files.list("tracks")).toEqual([]);
});

test("a thousand tracks are listed without opening one of them", async () => {
  const first = await offlinePhone();
  const figures = { distanceM: 1, durationS: 1, movingS: 1, ascentM: 0, ownerId: null, status: "saved" } as const;
  for (let startedAt = 0; startedAt < 1000; startedAt++)
    await first.tracks.put({ ...figures, id: randomUUID(), name: `Trip ${startedAt}`, startedAt });
  const { tracks, phone } = await first.relaunch();
  const read = vi.spyOn(phone.disk.files, "read");
  const listed = await tracks.list();
  expect([listed.length, listed[0].name]).toEqual([1000, "Trip 999"]);
  expect(read).not.toHaveBeenCalled();
});
