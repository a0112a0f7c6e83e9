import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { spot } from "../../support/events";
import { phoneWithoutSignal } from "../../support/offlinePhone";

test("GPS counts as lost 15 s after the last good fix, again and again, though a fix sets no timer", async () => {
  const { locator, phone } = await phoneWithoutSignal();
  const isLostAfter = async (ms: number) => {
    phone.clock.move(ms);
    await nextTurn();
    return locator.state.gpsLost;
  };
  locator.hold("foreground");
  await nextTurn();
  await phone.vehicle.drive([spot(0), spot(3000)]);
  const timers = vi.spyOn(phone.clock, "after");
  for (const seconds of [40, 23]) {
    await phone.vehicle.pass(seconds);
    expect([await isLostAfter(0), await isLostAfter(12_000), await isLostAfter(3000)]).toEqual([false, false, true]);
  }
  expect(timers.mock.calls.length).toBeLessThan(15);
});
