import { distanceM } from "@twotrack/core/geo/point";
import { DeviceEventEmitter } from "react-native";
import { heard } from "./modules/audio";
import { linkFirebase } from "./modules/crashlytics";
import { deliver, taskManager, tasks } from "./modules/location";
import { build, setAppState, setNetwork } from "./modules/system";
import { fixesOn, prepareOuting, setOff, startApp } from "./support/app";
import { eventually } from "./support/waiting";

/** These hold the mocked native side, which outlives the app. */
const OF_THE_PHONE = [
  "react-native",
  "react-native/Libraries/EventEmitter/RCTDeviceEventEmitter",
  "expo",
  "expo-modules-core",
  "expo-file-system",
  "@shopify/react-native-skia",
];

function killApp() {
  setNetwork("none");
  DeviceEventEmitter.removeAllListeners();
  taskManager.removeAllListeners(taskManager.EVENT_NAME);
  for (const name of OF_THE_PHONE) {
    const loaded = name === "expo-modules-core" ? jest.requireMock(name) : jest.requireActual(name);
    jest.doMock(name, () => loaded);
  }
  jest.resetModules();
}

afterAll(() => setNetwork("none"));

test("launched in the background with no screen and no timers, the app records, guides, scores and sends", async () => {
  build.carScreen = true;
  linkFirebase();
  const { app: before } = await startApp();
  const outing = await prepareOuting(before);
  await setOff(before, outing);
  await eventually(() => expect(tasks.size).toBe(1));

  killApp();
  setAppState("background");
  setNetwork("cellular");
  jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "queueMicrotask", "setImmediate"] });
  const [first, ...later] = fixesOn(outing.route, 100);
  // The fix that woke the app is there before its services are.
  const [{ app }] = await Promise.all([startApp(), deliver([first])]);
  expect(app.locator.state.fix?.t).toBe(first.t);
  await eventually(() => expect(app.realtime.state.connected).toBe(true));
  for (const fix of later) await deliver([fix]);

  expect(app.guide.state.guidance?.state.progress.alongM).toBeCloseTo(1000, -2);
  await eventually(() => expect(heard.join()).toMatch(/left|right/i));
  await eventually(async () => {
    const { data } = await app.api.send({ url: `/api/events/${outing.event.id}/leaderboard` });
    expect(data.standings).toMatchObject([{ points: 20 }]);
  });
  await eventually(() => {
    const [{ lastLat: lat, lastLon: lon }] = app.convoys.state.ride!.roster.state.members;
    expect(Math.min(...later.map((fix) => distanceM(fix, { lat, lon })))).toBeLessThan(2);
  });
  expect((await app.recorder.stop())?.distanceM).toBeCloseTo(1000, -2);
  expect(app.faults.state.latest).toBeNull();
});
