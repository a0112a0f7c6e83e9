import { setImmediate as nextTurn } from "node:timers/promises";
import { RESERVE_PIECES } from "@twotrack/mobile/services/storage/reserve";
import { expect, test } from "vitest";
import { piecesInReserve, reserveIsMade } from "../../support/fullDisk";
import { phoneWithoutSignal } from "../../support/offlinePhone";

async function fullPhone() {
  const app = await phoneWithoutSignal();
  const { disk } = app.phone;
  await reserveIsMade(app.phone);
  disk.freeBytes = 0;
  const write = (path: string, bytes: number) =>
    app.reserve.cover(() => app.records.writing(() => disk.files.write(path, new Uint8Array(bytes))));
  return { ...app, disk, write };
}

test("writes that fail together share one piece, and a large one takes as many as it needs", async () => {
  const { disk, write } = await fullPhone();
  await Promise.all([write("a", 100), write("b", 100), write("c", 100)]);
  expect(await piecesInReserve(disk)).toBe(RESERVE_PIECES - 1);
  await write("d", 1_000_000);
  expect(await piecesInReserve(disk)).toBe(RESERVE_PIECES - 4);
});

test("a write that the whole reserve can't hold fails as a full disk", async () => {
  const { write } = await fullPhone();
  await expect(write("a", 9_000_000)).rejects.toThrow("common.diskFull");
});

test("a write that fails for another reason costs no piece", async () => {
  const { disk, reserve } = await fullPhone();
  await expect(reserve.cover(() => Promise.reject(new Error("Broken")))).rejects.toThrow("Broken");
  expect(await piecesInReserve(disk)).toBe(RESERVE_PIECES);
});

test("it is made whole again once there is room to spare, and not from the last of it", async () => {
  const { disk, phone, reserve, write } = await fullPhone();
  await write("a", 100);
  disk.freeBytes = 1e6;
  phone.clock.move(30_000);
  await nextTurn();
  expect([disk.freeBytes, reserve.state.inUse]).toEqual([1e6, true]);
  disk.freeBytes = 1e9;
  phone.clock.move(30_000);
  await expect.poll(() => reserve.state.inUse).toBe(false);
  expect(await piecesInReserve(disk)).toBe(RESERVE_PIECES);
});

test("the driver is told once, aloud and by a notification that goes when there is room again", async () => {
  const { disk, phone, write } = await fullPhone();
  await phone.notifications.ask();
  await write("a", 1_000_000);
  expect(phone.log.current().filter((line) => line.includes("storage is full"))).toEqual([
    expect.stringMatching(/^said/),
    expect.stringMatching(/^notified/),
  ]);
  disk.freeBytes = 1e9;
  phone.clock.move(30_000);
  await expect.poll(phone.notifications.shown.current).toEqual([]);
});
