import { expect, test } from "vitest";
import { ADAPTER } from "../../../dev/standins/bluetooth";
import { phoneWithoutSignal } from "../../support/offlinePhone";

async function paired() {
  const app = await phoneWithoutSignal();
  await app.vehicles.change(app.vehicles.active.id, { obdDeviceId: ADAPTER.id });
  const shows = (state: object) => expect.poll(() => app.obd.state, { timeout: 10_000 }).toMatchObject(state);
  const release = app.obd.hold(app.vehicles.active.id);
  await shows({ link: "connected", speed: 0, rpm: 820, coolant: 88, battery: 14.1, faultCodes: [] });
  return { ...app, ...app.phone.bluetooth, shows, release };
}

test("silence blanks the gauges, and the late reply is not shown", async () => {
  const { obd, stalled, adapter, shows } = await paired();
  stalled.set(true);
  await shows({ speed: null, rpm: null, coolant: null, battery: null });
  const shown = new Set();
  obd.store.subscribe(({ speed, rpm, coolant, battery }) =>
    [speed, rpm, coolant, battery].forEach((value) => shown.add(value)),
  );
  adapter.ignition.set(false);
  stalled.set(false);
  obd.readFaults();
  await shows({ battery: 12.4, faultCodes: null, readingFaults: false });
  expect(shown).toEqual(new Set([null, 12.4]));
});

test("the link comes back by itself, and reads the fault codes again", async () => {
  const { pluggedIn, radio, adapter, shows, release } = await paired();
  const faultCodes = ["P0101", "P0299", "P2463", "C0035", "B1000", "U0100", "P0087"];
  pluggedIn.set(false);
  await shows({ link: "lost", rpm: null, faultCodes: null });
  adapter.faultCodes.set(faultCodes);
  pluggedIn.set(true);
  await shows({ link: "connected", faultCodes });
  radio.set("off");
  await shows({ radio: "off", rpm: null });
  radio.set("on");
  await shows({ rpm: 820 });
  release();
  await shows({ rpm: null });
});

test("the alarm sounds once while the temperature wavers, and again a minute on", async () => {
  const { phone, adapter, shows } = await paired();
  const alarms = () => phone.log.current().filter((line) => line === "sound: alarm").length;
  for (const coolant of [110, 109, 111]) {
    adapter.coolantC.set(coolant);
    await shows({ coolant, overheating: true });
  }
  expect(alarms()).toBe(1);
  phone.clock.move(61_000);
  await expect.poll(alarms, { timeout: 10_000 }).toBe(2);
  adapter.coolantC.set(100);
  await shows({ overheating: false });
});
