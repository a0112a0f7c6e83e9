import { expect, inject, test } from "vitest";
import { testPhone } from "../../support/phone";
import { lacks } from "../../support/programs";
import { CAMP, eventually, leaderOn, memberOf, northOfCamp, rideOf } from "../../support/riders";
import { testServer } from "../../support/server";

const { url } = await testServer();
const shown = ({ phone }) => phone.car.display.current();
const press = (app, label) =>
  [...shown(app).barButtons, ...shown(app).mapButtons].find((button) => button.label === label).press();

test("with the phone locked, the car starts a saved route, draws it, guides and warns", async () => {
  const app = await testPhone(url);
  const { car, vehicle, onScreen, receiver } = app.phone;
  app.planner.begin(inject("island").samples.route.waypoints);
  await app.planner.route();
  const route = await app.routes.save({ ...app.planner.state.course, name: "Tour", source: "planned" });
  car.plugIn(true);
  await expect.poll(() => receiver.mode).toBe("background");
  onScreen.set(false);

  press(app, "Routes");
  await expect.poll(() => shown(app).list?.rows).toMatchObject([{ title: "Tour" }]);
  shown(app).list.rows[0].choose();
  await expect.poll(() => shown(app).trip?.name).toBe("Tour");
  await vehicle.drive(route.geometry, 10);
  await vehicle.pass(100);
  expect(shown(app).trip.remaining).toMatchObject({
    amount: expect.closeTo(route.distanceM / 1000 - 1, 0.8),
    unit: "km",
  });
  expect(shown(app).trip.step.manoeuvre).toEqual(route.manoeuvres.find(({ atM }) => atM > 1000));
  expect(shown(app).map.lines[0].length).toBeGreaterThan(10);
  await expect.poll(() => shown(app).map.tiles.length).toBeGreaterThanOrEqual(8);
  press(app, "Zoom out");
  await expect.poll(() => shown(app).map.tiles[0]?.uri).toMatch(/\/14\/\d+\/\d+$/);

  vehicle.stray(200);
  await vehicle.pass(20);
  expect(shown(app).trip.step).toMatchObject({ title: "Off track", urgent: true });
  press(app, "End");
  await expect.poll(() => shown(app).trip).toBeNull();
});

test.skipIf(lacks("ffmpeg"))("the car shows the convoy and its SOS, and talks with two taps", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  leader.phone.car.plugIn(true);
  await leader.phone.vehicle.place(CAMP);
  await member.phone.vehicle.place(northOfCamp(300));
  await eventually(() => expect(shown(leader).map.dots).toMatchObject([{ name: "Sweep", x: 400 }]));

  press(leader, "Talk");
  await eventually(() => press(leader, "Send"));
  await eventually(() =>
    expect(rideOf(member).radio.state.notes).toMatchObject([{ senderName: "Lead", durationS: expect.closeTo(2, 0) }]),
  );

  await member.sos.raise(rideOf(member));
  await eventually(() =>
    expect(shown(leader).alert).toMatchObject({
      title: "SOS from Sweep",
      text: expect.stringMatching(/^300\sm · 42\.50270/),
    }),
  );
  shown(leader).alert.act();
  await eventually(() => expect(shown(leader).alert).toBeNull());
});
