import { AppError } from "@twotrack/core/contract/error";
import type { Services } from "@twotrack/mobile/services";
import { PRIORITY } from "@twotrack/mobile/services/account/outbox";
import { ApiError } from "@twotrack/mobile/services/base/api";
import { AxiosError } from "axios";
import { expect, test } from "vitest";
import { z } from "zod";
import { signIn } from "../../support/accounts";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();

function answered(status: number) {
  return new ApiError(new AxiosError("", "", undefined, undefined, { status, data: { code: "test.no", params: {} } }));
}

/** Registers `test.sos`, `test.voice` and so on, and returns the list of what arrived. */
function carry({ outbox }: Services, before: (payload: string) => unknown = () => undefined) {
  const arrived: string[] = [];
  for (const [name, priority] of Object.entries(PRIORITY))
    outbox.register(`test.${name}`, {
      priority,
      schema: z.string(),
      async send(payload) {
        await before(payload);
        arrived.push(payload);
      },
    });
  return arrived;
}

test("what was queued offline outlives a kill, and goes by urgency and then in order", async () => {
  const first = await testPhone(url);
  first.phone.signal.set(false);
  for (const payload of ["routes", "voice 1", "scores", "voice 2", "sos"]) {
    await first.outbox.add(`test.${payload.split(" ")[0]}`, payload);
    first.phone.clock.move(-60_000);
  }
  const app = await first.relaunch();
  const arrived = carry(app);
  app.phone.signal.set(true);
  await expect.poll(() => arrived).toEqual(["sos", "scores", "voice 1", "voice 2", "routes"]);
  const { outbox } = await app.relaunch();
  await outbox.loaded;
  expect(outbox.state.items).toEqual([]);
});

test("an SOS passes a voice message that is being sent", async () => {
  const app = await testPhone(url);
  let finishVoice: () => void;
  const arrived = carry(app, (payload) => payload === "voice" && new Promise((done) => (finishVoice = done)));
  await app.outbox.add("test.voice", "voice");
  await expect.poll(() => finishVoice).toBeDefined();
  await app.outbox.add("test.routes", "route");
  await app.outbox.add("test.sos", "sos");
  await expect.poll(() => arrived).toEqual(["sos"]);
  finishVoice();
  await expect.poll(() => arrived).toEqual(["sos", "voice", "route"]);
});

test("on a full disk an SOS is still sent, and anything else is refused at once", async () => {
  const app = await testPhone(url);
  const arrived = carry(app);
  app.phone.disk.freeBytes = 0;
  await expect(app.outbox.add("test.voice", "voice")).rejects.toThrow("common.diskFull");
  await app.outbox.add("test.sos", "sos");
  await expect.poll(() => arrived).toEqual(["sos"]);
});

test("a refused or unreadable item is kept and shown, and blocks no other", async () => {
  const app = await testPhone(url);
  const arrived = carry(app, (payload) => payload === "bad" && Promise.reject(answered(409)));
  for (const payload of ["bad", 7, "good"]) await app.outbox.add("test.scores", payload, `id ${payload}`);
  await expect.poll(() => arrived).toEqual(["good"]);
  const again = await app.relaunch();
  const arrivedLater = carry(again);
  await again.outbox.loaded;
  expect(again.outbox.state.items.map(({ refused }) => refused.code)).toEqual(["test.no", "common.unreadable"]);
  await again.outbox.retry("id bad");
  await expect.poll(() => arrivedLater).toEqual(["bad"]);
});

test.each([answered(429), answered(503), new AppError("common.unreachable")])(
  "$code ($status) is retried in order, also with the screen off",
  async (error) => {
    const app = await testPhone(url);
    const failures = [error];
    const arrived = carry(app, () => failures.length > 0 && Promise.reject(failures.pop()));
    app.phone.onScreen.set(false);
    for (const payload of ["first", "second"]) await app.outbox.add("test.scores", payload);
    await expect.poll(() => failures).toEqual([]);
    app.phone.clock.move(2000);
    expect(arrived).toEqual([]);
    app.schedule.runDue();
    await expect.poll(() => arrived).toEqual(["first", "second"]);
  },
);

test("an item that the server chokes on stays queued and lets the next pass", async () => {
  const app = await testPhone(url);
  const arrived = carry(app, (payload) => payload === "odd" && Promise.reject(answered(500)));
  for (const payload of ["odd", "plain"]) await app.outbox.add("test.scores", payload);
  await expect.poll(() => app.outbox.state.items).toMatchObject([{ payload: "odd", refused: null }]);
  expect(arrived).toEqual(["plain"]);
});

test("an item that is replaced while it is being sent is sent again", async () => {
  const app = await testPhone(url);
  const arrived = carry(app, (payload) => payload === "old" && app.outbox.add("test.routes", "new", "same"));
  await app.outbox.add("test.routes", "old", "same");
  await expect.poll(() => arrived).toEqual(["old", "new"]);
});

test("one account's queue is never sent as another's, and a guest's goes with them", async () => {
  const app = await testPhone(url);
  await app.outbox.add("test.scores", "made as a guest");
  const email = await signIn(app);
  await app.outbox.add("test.scores", "made signed in");
  await app.account.signOut();
  const arrived = carry(app);
  await signIn(app);
  await app.outbox.add("test.routes", "the other's");
  await expect.poll(() => arrived).toEqual(["the other's"]);
  await app.account.signOut();
  await signIn(app, { email });
  await expect.poll(() => arrived).toEqual(["the other's", "made as a guest", "made signed in"]);
});

test("what needs no account still goes after a kill and a sign-out", async () => {
  const arrived: string[] = [];
  const carrier = { priority: PRIORITY.sos, needsNoAccount: true, send: async (payload) => arrived.push(payload) };
  const first = await testPhone(url);
  await signIn(first);
  first.phone.signal.set(false);
  first.outbox.register("test.sos", carrier);
  await first.outbox.add("test.sos", "sos");
  const app = await first.relaunch();
  app.outbox.register("test.sos", carrier);
  await app.outbox.loaded;
  await app.account.signOut();
  app.phone.signal.set(true);
  await expect.poll(() => arrived).toEqual(["sos"]);
});
