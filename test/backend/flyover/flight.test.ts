import { frameDrawer, planFilm } from "@twotrack/backend/services/flyover/film";
import { GroundPainter } from "@twotrack/backend/services/flyover/groundTile";
import { FPS, HEIGHT, project, WIDTH } from "@twotrack/backend/services/flyover/lens";
import { groundUnder, spotAt, spotsAlong } from "@twotrack/backend/services/flyover/trail";
import { MapReader } from "@twotrack/core/cells/reader";
import { travel } from "@twotrack/core/geo/point";
import { MapStore } from "@twotrack/maps/store";
import { expect, inject, test } from "vitest";
import { islandTrip } from "../../support/videos";
import { rgbOf } from "./rgb";

const { folder, samples } = inject("island");
const reader = new MapReader(await MapStore.open(folder));
const { start } = samples;

const inPicture = ({ x, y, depthM }) => depthM > 0 && x > 0 && x < WIDTH && y > 130 && y < 1026;

test.each([
  ["2 km", [start, travel(start, 30, 2000)]],
  ["over the mountain", samples.route.waypoints],
  ["out and back", [start, travel(start, 30, 6000), start]],
  ["laps", Array.from({ length: 400 }, (_, i) => travel(start, 18 * i, 300))],
  ["500 km", [travel(start, 200, 200_000), start, travel(start, 80, 300_000)]],
])("the camera glides above the ground with the vehicle in view: %s", async (_, line) => {
  const { shots, trail, landscape } = await planFilm(reader, islandTrip({ segments: [line] }));
  const poses = shots.map(({ pose }) => pose);
  expect(shots.length / FPS).toSatisfy((seconds) => seconds >= 20 && seconds <= 30);
  expect(landscape.colors.byteLength).toBeLessThan(100e6);

  const ground = await groundUnder(reader, trail, poses);
  expect(Math.min(...poses.map(({ z }, frame) => z - ground[frame]))).toBeGreaterThan(200);
  expect(shots.filter(({ pose, progress }) => !inPicture(project(pose, spotAt(trail, progress)))).length).toBe(0);
  expect(spotsAlong(trail, 200).every((spot) => inPicture(project(poses.at(-1), spot)))).toBe(true);

  // A jolt would show as a sudden change in how the ground under the vehicle moves across the picture.
  const jolts = shots.slice(1, -1).map(({ progress }, frame) => {
    const [a, b, c] = poses.slice(frame, frame + 3).map((pose) => project(pose, spotAt(trail, progress)));
    return Math.hypot(a.x - 2 * b.x + c.x, a.y - 2 * b.y + c.y);
  });
  expect(Math.max(...jolts)).toBeLessThan(3);
});

test("frames show sky, ground and a line that grows, but not across a pause", async () => {
  const at = (metres: number) => travel(start, 30, metres);
  const segments = [
    [at(0), at(800)],
    [at(1400), at(2000)],
  ];
  const film = await planFilm(reader, islandTrip({ segments, name: "\u0000%{pts} $(x) '\"\n".repeat(6) }));
  const painter = new GroundPainter(reader);
  for (const [slot, tile] of film.tiles.entries()) await painter.fill(film.landscape, slot, tile, film.trail);
  const draw = frameDrawer(film);
  function isRed(frame: number, progress: number) {
    const { x, y } = project(film.shots[frame].pose, spotAt(film.trail, progress));
    const [red, green] = rgbOf(draw(frame), WIDTH, HEIGHT).subarray(3 * (Math.round(y) * WIDTH + Math.round(x)));
    return red > 240 && green < 90;
  }

  const last = film.shots.length - 1;
  expect([isRed(0, 0.2), isRed(last, 0.2), isRed(last, 0.55), isRed(last, 0.85)]).toEqual([false, true, false, true]);
  const first = rgbOf(draw(0), WIDTH, HEIGHT);
  expect(first[2] - first[0]).toBeGreaterThan(60);
  const ground = Array.from({ length: 50 * WIDTH }, (_, at) => first.readUIntLE(3 * ((WIDTH * HEIGHT) / 2 + at), 3));
  expect(new Set(ground).size).toBeGreaterThan(500);
});
