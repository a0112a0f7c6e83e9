import { act } from "@testing-library/react-native";
import { createCarScreen, watchPhoneScene } from "@twotrack/mobile/device/native/car/headUnit";
import type { CarDisplay } from "@twotrack/mobile/device/types/car";
import { carEvents, hybrids } from "../modules/car";
import { ON_IOS } from "../modules/registry";
import { CAR_SIZE, connectCar } from "../support/car";
import { contract } from "../support/contract";
import { nativeViews } from "../support/views";

const { AutoPlay, MapTemplate, ListTemplate, Voice } = hybrids;
const pressed = jest.fn();
const button = (icon) => ({ icon, label: icon, press: () => pressed(icon) });
const TILE = { x: 0, y: 0, uri: "file:///tiles/15/1/2" };
const IDLE: CarDisplay = {
  map: {
    size: CAR_SIZE,
    background: "#fff",
    heading: 0,
    vehicle: TILE,
    tiles: [TILE],
    lines: [],
    dots: [],
    credit: "",
  },
  mapButtons: [button("zoomIn"), button("zoomOut")],
  barButtons: [button("routes")],
  trip: null,
  alert: null,
  list: null,
};
const TURN = { manoeuvre: { kind: "turn", side: "left", atM: 900 }, text: "Turn left", inS: 30 };
const TRIP = {
  name: "Coll",
  from: { lat: 42.5, lon: 1.5 },
  to: { lat: 42.6, lon: 1.6 },
  remaining: { amount: 12, unit: "km" },
  remainingS: 1800,
  step: { ...TURN, distance: { amount: 250, unit: "m" } },
  stop: () => pressed("stop"),
};

afterEach(() => {
  carEvents.removeAllListeners();
  jest.clearAllMocks();
});

function connected() {
  const car = createCarScreen();
  connectCar();
  return (change = {}) => act(() => car.show({ ...IDLE, ...change }));
}

contract(
  "CarScreen",
  {
    standIn: ({ car }) => ({
      car,
      connect() {
        car.plugIn(true);
        return () => car.plugIn(false);
      },
    }),
    adapter: () => ({ car: createCarScreen(), connect: connectCar }),
  },
  (fresh) => {
    test("has a size while a car is connected, the second time too", () => {
      const { car, connect } = fresh();
      const sizes = [car.size.current()];
      car.size.watch((size) => sizes.push(size));
      connect()();
      connect();
      expect(sizes).toEqual([null, CAR_SIZE, null, CAR_SIZE]);
    });

    test("listens until it is told to stop", async () => {
      const { car } = fresh();
      const heard = car.listen(30, "Listening");
      car.stopListening();
      expect(await heard).toHaveLength(64_000);
    });
  },
);

test("the map is drawn, and buttons are sent once and work", () => {
  const show = connected();
  show();
  show();
  expect(JSON.stringify(nativeViews(/Image/)[0].props)).toContain(TILE.uri);
  expect(MapTemplate.setTemplateMapButtons).toHaveBeenCalledTimes(1);
  MapTemplate.setTemplateMapButtons.mock.lastCall[1][1].onPress();
  AutoPlay.setTemplateHeaderActions.mock.lastCall[1][0].onPress();
  expect(pressed.mock.calls).toEqual([["zoomOut"], ["routes"]]);
});

test("a trip starts once, shows its turn or its warning, and is ended from either side", () => {
  const show = connected();
  show({ trip: TRIP });
  expect(MapTemplate.updateManeuvers.mock.lastCall[1]).toMatchObject([
    {
      symbolImage: { glyph: expect.any(Number) },
      travelEstimates: { distanceRemaining: { value: 250, unit: "meters" } },
    },
  ]);
  show({ trip: { ...TRIP, step: { title: "Off track", text: "80 m", urgent: true } } });
  expect(MapTemplate.updateManeuvers.mock.lastCall[1]).toMatchObject({ title: "Off track" });
  MapTemplate.createMapTemplate.mock.lastCall[0].onStopNavigation();
  expect(pressed).toHaveBeenCalledWith("stop");
  show();
  for (const call of [MapTemplate.startNavigation, MapTemplate.stopNavigation]) expect(call).toHaveBeenCalledTimes(1);
});

test("an alert and a list are each shown once and taken away again", () => {
  const show = connected();
  const alert = { id: "a", title: "SOS", text: "2 km", action: "Seen", act: () => pressed("seen") };
  const list = { title: "Routes", rows: [{ title: "Coll", text: "12 km", choose: () => pressed("Coll") }], close() {} };
  for (const change of [{ alert, list }, { alert, list }, {}]) show(change);
  const [[, shown], ...again] = MapTemplate.showNavigationAlert.mock.calls;
  shown.primaryAction.onPress();
  ListTemplate.createListTemplate.mock.lastCall[0].sections[0].items[0].onPress();
  expect([pressed.mock.calls, again]).toEqual([[["seen"], ["Coll"]], []]);
  expect(MapTemplate.dismissNavigationAlert).toHaveBeenCalledWith("AutoPlayRoot", shown.id);
  for (const call of [AutoPlay.pushTemplate, AutoPlay.popToRootTemplate]) expect(call).toHaveBeenCalledTimes(1);
});

test("a message that is cancelled in the car is empty, and a refused microphone is named", async () => {
  const car = createCarScreen();
  Voice.startVoiceInput.mockRejectedValueOnce(new Error("voiceInputCancelled"));
  expect(await car.listen(30, "Listening")).toHaveLength(0);
  Voice.hasVoiceInputPermission.mockReturnValueOnce(false);
  await expect(car.listen(30, "Listening")).rejects.toThrow("convoy.microphoneRefused");
});

test("an iPhone is known to be locked by its own scene", () => {
  const scene = watchPhoneScene();
  const seen = ["didAppear", "didDisappear"].map((state) => {
    carEvents.emit("main", state);
    return scene?.current();
  });
  expect(seen).toEqual(ON_IOS ? [true, false] : [undefined, undefined]);
});
