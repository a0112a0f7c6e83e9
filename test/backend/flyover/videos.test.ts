import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { VIDEO_LIMITS } from "@twotrack/core/contract/video";
import { distanceM, travel } from "@twotrack/core/geo/point";
import { isFetched } from "@twotrack/mobile/services/recording/videos";
import pg from "pg";
import supertest from "supertest";
import { afterEach, expect, inject, onTestFinished, test } from "vitest";
import { ROOT } from "../../../dev/server/devMaps";
import { newGuest } from "../../support/accounts";
import { testPhone } from "../../support/phone";
import { lacks } from "../../support/programs";
import { testServer } from "../../support/server";
import { ffprobe, islandTrip, orderVideo } from "../../support/videos";

const server = await testServer();
const { folder, samples } = inject("island");
const { start } = samples;
const RENDERING = { timeout: 400_000, interval: 200 };

async function sql(text: string, ...values: unknown[]) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

afterEach(() => sql("DELETE FROM videos"));

/** The production worker, in a process of its own. */
async function launchWorker(settings = {}) {
  const scratch = await mkdtemp(join(tmpdir(), "twotrack-worker-"));
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, MAPS_DIR: folder, TMPDIR: scratch, ...settings };
  const child = spawn(process.execPath, ["--import", "tsx", "backend/worker.ts"], {
    cwd: ROOT,
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const ended = once(child, "exit");
  async function end(signal: NodeJS.Signals) {
    child.kill(signal);
    await ended;
  }
  onTestFinished(() => end("SIGTERM").then(() => rm(scratch, { recursive: true })));
  return { scratch, kill: () => end("SIGKILL") };
}

const expireJobs = () => sql("UPDATE pgboss.job SET started_on = now() - interval '1 hour' WHERE state = 'active'");

async function phoneWithTrack() {
  const app = await testPhone(server.url);
  await app.recorder.start();
  await app.locator.ask("background");
  await app.phone.vehicle.drive([start, travel(start, 30, 2000)], 10);
  await app.phone.vehicle.pass(200);
  return { app, track: await app.tracks.get((await app.recorder.stop()).id) };
}

test.skipIf(lacks("ffmpeg"))(
  "a guest's video outlives a lost signal, a killed app and a killed worker",
  RENDERING,
  async () => {
    const { app: first, track } = await phoneWithTrack();
    first.phone.signal.set(false);
    await first.videos.order({ ...track, name: "-i $(x) %{pts} '\"\u0000" }, { hideEnds: true });
    const { videos, phone } = await first.relaunch();
    phone.signal.set(true);
    const video = () => videos.of(track.id);
    await expect.poll(() => video()?.job?.status).toBe("queued");
    const [{ trip }] = await sql("SELECT trip FROM videos");
    expect(distanceM(start, trip.segments[0][0])).toBeGreaterThan(199);

    const doomed = await launchWorker();
    await expect.poll(() => video().job.status, RENDERING).toBe("rendering");
    await doomed.kill();
    await expireJobs();
    const { scratch } = await launchWorker();
    await expect.poll(() => video().job.problem ?? isFetched(video()), RENDERING).toBe(true);

    await videos.share(video());
    const { bytes } = phone.otherApps.sharedFiles[0];
    await writeFile(join(scratch, "shared.mp4"), bytes);
    expect(ffprobe(join(scratch, "shared.mp4"))).toMatchObject({
      streams: [{ codec_name: "h264", pix_fmt: "yuv420p", width: 720, height: 1280, avg_frame_rate: "30/1" }],
      format: { format_name: expect.stringContaining("mp4"), duration: "20.000000" },
    });

    const { url } = video().job;
    const otherNode = supertest((await server.addNode()).url);
    expect(url).toMatch(/^\/videos\/[\w-]{32}\.mp4$/);
    expect((await otherNode.get(url).expect(200)).body.equals(bytes)).toBe(true);
    await otherNode.get(url).set("Range", `bytes=${bytes.length}-`).expect(416);
    await otherNode.get(`/videos/${video().id}.mp4`).expect(404);

    await videos.remove(track.id);
    await expect.poll(async () => (await otherNode.head(url)).status).toBe(404);
    expect(await phone.disk.files.list("videos")).toEqual([]);
  },
);

test("a worker without ffmpeg or the map says so, and so does a job that is given up", async () => {
  const { app, track } = await phoneWithTrack();
  const guest = await newGuest(server.url);
  const hopeless = await orderVideo(guest);
  await sql("UPDATE pgboss.job SET state = 'active', retry_count = retry_limit WHERE data->>'id' = $1", hopeless.id);
  await expireJobs();
  const atSea = await orderVideo(guest, {
    segments: [
      [
        { lat: -40, lon: 80 },
        { lat: -40, lon: 80.1 },
      ],
    ],
  });
  await app.videos.order(track, { hideEnds: false });

  await launchWorker({ PATH: "" });
  await expect.poll(() => app.videos.of(track.id).job?.problem?.code, RENDERING).toBe("video.noEncoder");
  expect(app.words.state.explain(app.videos.of(track.id).job.problem)).toContain("ffmpeg is not installed");
  await expect.poll(atSea.state).toMatchObject({ problem: { code: "video.noMap" } });
  await expect.poll(hopeless.state).toMatchObject({ problem: { code: "video.failed" } });
});

test.each([
  ["video.tooManyPoints", Array.from({ length: VIDEO_LIMITS.points + 1 }, (_, i) => travel(start, 0, i))],
  ["video.tooShort", [start, start]],
  ["video.tooLong", [start, { lat: 0, lon: 100 }]],
  [
    "video.noMap",
    [
      { lat: 10, lon: 179.9 },
      { lat: 10, lon: -179.9 },
    ],
  ],
  ["common.badRequest", [start, { lat: 91, lon: 0 }]],
])("%s is refused at once", async (code, line) => {
  expect((await orderVideo(await newGuest(server.url), { segments: [line] })).body.code).toBe(code);
  expect(await sql("SELECT id FROM videos")).toEqual([]);
});

test("requests at once can't pass the limit, and a repeated one is no second job", async () => {
  const guest = await newGuest(server.url);
  const orders = await Promise.all([1, 2, 3, 4].map(() => orderVideo(guest)));
  const answers = orders.map(({ body }) => body.status ?? body.code).sort();
  expect(answers).toEqual(["queued", "queued", "video.tooManyAtOnce", "video.tooManyAtOnce"]);

  const { id } = orders.find(({ status }) => status === 200);
  await guest.http.put(`/api/videos/${id}`).send(islandTrip()).expect(200);
  expect(await sql("SELECT id FROM pgboss.job WHERE data->>'id' = $1", id)).toHaveLength(1);
});

test("cancelling erases the track, but gives none of the day's videos back", async () => {
  const guest = await newGuest(server.url);
  for (let made = 0; made < VIDEO_LIMITS.perDay; made++)
    await guest.http.delete(`/api/videos/${(await orderVideo(guest)).id}`).expect(204);
  expect(await sql("SELECT id FROM videos WHERE trip IS NOT NULL")).toEqual([]);
  expect((await orderVideo(guest)).body).toEqual({ code: "video.tooManyToday", params: { limit: 10 } });
});

test("only its owner can cancel a video", async () => {
  const { id, state } = await orderVideo(await newGuest(server.url));
  await (await newGuest(server.url)).http.delete(`/api/videos/${id}`);
  expect((await state()).status).toBe("queued");
});

test("a video and its track are erased after 7 days", async () => {
  const guest = await newGuest(server.url);
  const [old, recent] = [await orderVideo(guest), await orderVideo(guest)];
  const age = "UPDATE videos SET status = 'done', file = 'x', created_at = now() - $2::interval WHERE id = $1";
  await sql(age, old.id, "169 hours");
  await sql(age, recent.id, "167 hours");
  onTestFinished((await server.addNode({ worker: true })).stop);
  await expect.poll(() => sql("SELECT id FROM videos")).toEqual([{ id: recent.id }]);
});
