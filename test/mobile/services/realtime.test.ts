import { setImmediate } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { z } from "zod";
import { EchoSocket } from "../../support/echoSocket";
import { testPhone } from "../../support/phone";
import { CAMP } from "../../support/riders";
import { testServer } from "../../support/server";

const { url } = await testServer();

async function lockedPhone() {
  const echo = new EchoSocket();
  const app = await testPhone(url, { socket: echo.open });
  await app.account.identity();
  app.locator.hold("background");
  await app.locator.ask("background");
  await app.phone.vehicle.place(CAMP);
  app.phone.onScreen.set(false);
  return { ...app, echo };
}

test("the socket is open only while it is held, and passes on only what fits the schema", async () => {
  const { realtime, echo } = await lockedPhone();
  const listener = vi.fn();
  realtime.on("score", z.number(), listener);
  expect(echo.attempts).toBe(0);
  const releases = [realtime.hold(), realtime.hold()];
  expect(await realtime.request("score", 7, z.number())).toBe(7);
  realtime.emit("score", "seven");
  await setImmediate();
  expect(listener.mock.calls).toEqual([[7]]);
  expect(releases.map((release) => (release(), realtime.state.connected))).toEqual([true, false]);
  expect(echo.attempts).toBe(1);
});

test("with its timers frozen it backs off, reconnects and catches up", async () => {
  const { realtime, echo, phone } = await lockedPhone();
  const catchUp = vi.fn(async () => undefined);
  realtime.hold(catchUp);
  await setImmediate();
  echo.server = "down";
  echo.cut();
  await phone.vehicle.pass(60);
  expect(echo.attempts).toBeGreaterThan(5);
  expect(echo.attempts).toBeLessThan(12);
  echo.server = "up";
  await phone.vehicle.pass(17);
  expect(realtime.state.connected).toBe(true);
  expect(catchUp).toHaveBeenCalledTimes(2);
});

test("a line that answers nothing is given up and replaced", async () => {
  const { realtime, echo, phone } = await lockedPhone();
  echo.server = "silent";
  realtime.hold();
  const failed = expect(realtime.request("sos", {}, z.unknown())).rejects.toThrow("common.unreachable");
  await phone.vehicle.pass(20);
  await failed;
  expect(echo.attempts).toBe(2);
});
