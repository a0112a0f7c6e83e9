import { randomUUID } from "node:crypto";
import type { RawFix } from "@twotrack/core/fixes/fix";
import { geoidHeight } from "@twotrack/mobile/device/native/geoid";
import { AppState } from "react-native";
import { permissionTo } from "./permissions";
import { expoModule, ON_IOS } from "./registry";

export const foreground = permissionTo("location");
export const background = permissionTo("background location");
/** With their options. The system keeps them when the app is killed. */
export const tasks = new Map<string, unknown>();
const watches = new Set<number>();
const unfinished = new Map<string, () => void>();

const location = expoModule("ExpoLocation", {
  getForegroundPermissionsAsync: foreground.get,
  requestForegroundPermissionsAsync: foreground.request,
  getBackgroundPermissionsAsync: background.get,
  requestBackgroundPermissionsAsync: background.request,
  watchPositionImplAsync: async (id) => watches.add(id),
  removeWatchAsync: async (id) => watches.delete(id),
  async startLocationUpdatesAsync(name, options) {
    if (foreground.status !== "granted") throw new Error("Not authorized to use location services");
    if (!ON_IOS && AppState.currentState === "background") throw new Error("Couldn't start the foreground service");
    tasks.set(name, options);
  },
  async stopLocationUpdatesAsync(name) {
    if (!tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  },
});

export const taskManager = expoModule("ExpoTaskManager", {
  __expo_module_name__: "ExpoTaskManager",
  EVENT_NAME: "TaskManager.executeTask",
  isTaskRegisteredAsync: async (name) => tasks.has(name),
  unregisterTaskAsync: async (name) => tasks.delete(name),
  notifyTaskFinishedAsync: async (_name, { eventId }) => unfinished.get(eventId)!(),
});

/** Resolves when the app lets the phone sleep again. */
export async function runTasks(data: unknown, error: unknown = null) {
  for (const taskName of tasks.keys()) {
    await new Promise<void>((resolve) => {
      const eventId = randomUUID();
      unfinished.set(eventId, resolve);
      taskManager.emit(taskManager.EVENT_NAME, { data, error, executionInfo: { eventId, taskName } });
    });
  }
}

function reported({ lat, lon, ele, t, accuracy, speed, heading }: RawFix, ellipsoidal: boolean) {
  const unknown = ON_IOS ? -1 : 0;
  const height =
    typeof ele === "number"
      ? { altitude: ele + (ellipsoidal ? geoidHeight({ lat, lon }) : 0), altitudeAccuracy: 8 }
      : { altitude: 0, altitudeAccuracy: unknown };
  const motion = { speed: speed ?? unknown, heading: heading ?? unknown };
  return {
    timestamp: t + (ON_IOS ? 0.25 : 0),
    coords: { latitude: lat, longitude: lon, accuracy, ...height, ...motion },
  };
}

export async function deliver(fixes: RawFix[]) {
  for (const watchId of AppState.currentState === "background" ? [] : watches)
    for (const fix of fixes) location.emit("Expo.locationChanged", { watchId, location: reported(fix, !ON_IOS) });
  await runTasks({ locations: fixes.map((fix) => reported(fix, true)) });
}
