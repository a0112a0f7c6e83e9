import { travel } from "@twotrack/core/geo/point";
import { expect, test, vi } from "vitest";
import { phoneWithoutSignal } from "../../support/offlinePhone";

const START = { lat: 46, lon: 11 };
const SQUARE = [START, travel(START, 0, 100), travel(START, 45, 100 * Math.SQRT2), travel(START, 90, 100)];

test("a walk goes on with the screen off, and after a kill", async () => {
  const first = await phoneWithoutSignal();
  await first.surveyor.walk();
  await expect.poll(() => first.phone.receiver.mode).toBe("background");
  first.phone.onScreen.set(false);
  await first.phone.vehicle.drive(SQUARE.slice(0, 3), 1.4);
  await first.phone.vehicle.pass(150);

  const { phone, surveyor } = await first.relaunch();
  await phone.vehicle.drive([...SQUARE.slice(2), START, SQUARE[1]], 1.4);
  await phone.vehicle.pass(165);
  expect(surveyor.state.boundary).toMatchObject({ flaw: null, areaM2: expect.closeTo(10_000, -2.3) });
  await surveyor.pause();
  await expect.poll(() => phone.receiver.mode).toBe("off");
});

test("undo takes back a drag and a tap, and a crossed boundary can't be saved", async () => {
  const { surveyor, surveys } = await phoneWithoutSignal();
  for (const corner of SQUARE) await surveyor.add(corner);
  await surveyor.move(3, travel(START, 315, 70));
  await expect(surveys.save("Knot", surveyor.state.boundary)).rejects.toThrow("survey.crossing");
  await surveyor.undo();
  expect(surveyor.state.boundary.polygon).toEqual(SQUARE);
  await surveyor.undo();
  expect(surveyor.state.boundary.polygon).toEqual(SQUARE.slice(0, 3));
});

test("a survey is kept, renamed, exported as a closed track and deleted", async () => {
  const first = await phoneWithoutSignal();
  for (const corner of SQUARE) await first.surveyor.add(corner);
  const id = await first.surveys.save("Field", first.surveyor.state.boundary);
  await first.surveys.rename(id, "Orchard");

  const { surveys, gpx, device } = await first.relaunch();
  expect(await surveys.list()).toMatchObject([{ name: "Orchard", areaM2: expect.closeTo(10_000, -1) }]);
  const share = vi.spyOn(gpx, "share");
  await surveys.share(id);
  expect(share).toHaveBeenCalledWith("Orchard", { tracks: [{ name: "Orchard", segments: [[...SQUARE, START]] }] });
  await surveys.remove(id);
  expect([await surveys.list(), await device.files.list("survey")]).toEqual([[], []]);
});
