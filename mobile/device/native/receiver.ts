import type { RawFix } from "@twotrack/core/fixes/fix";
import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { Platform } from "react-native";
import type { Receiver } from "../types/location";
import { geoidHeight } from "./geoid";
import { permissionOf } from "./system";

type Handler = Parameters<Receiver["listen"]>[0];

const TASK = "twotrack-fixes";
const EVERY_SECOND = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };

function fixOf({ coords, timestamp }: Location.LocationObject, ellipsoidal: boolean): RawFix {
  const { latitude: lat, longitude: lon, altitude, altitudeAccuracy, accuracy, speed, heading } = coords;
  // An unknown height is 0 on Android, and has a negative accuracy on iOS.
  const ele =
    !altitude || (altitudeAccuracy ?? 0) < 0 ? null : altitude - (ellipsoidal ? geoidHeight({ lat, lon }) : 0);
  // Android reports an unknown heading as 0.
  return { lat, lon, ele, t: Math.round(timestamp), accuracy: accuracy ?? NaN, speed, heading: heading || null };
}

let listen: Receiver["listen"] = () => undefined;
const handler = new Promise<Handler>((resolve) => (listen = resolve));

// A launch in the background runs this module and mounts no view. Its fixes wait here until the services stand.
defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  await (
    await handler
  )(data?.locations?.map((location) => fixOf(location, true)) ?? []);
});

let watch: Location.LocationSubscription | undefined;

export const receiver: Receiver = {
  listen,
  permission: async (reach) =>
    permissionOf(
      await (reach === "foreground"
        ? Location.getForegroundPermissionsAsync()
        : Location.getBackgroundPermissionsAsync()),
    ),
  ask: async (reach) =>
    permissionOf(
      await (reach === "foreground"
        ? Location.requestForegroundPermissionsAsync()
        : Location.requestBackgroundPermissionsAsync()),
    ),
  async run(mode, notice) {
    watch?.remove();
    watch = undefined;
    if (mode === "background") {
      return Location.startLocationUpdatesAsync(TASK, {
        ...EVERY_SECOND,
        activityType: Location.ActivityType.OtherNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
      });
    }
    if (await isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    if (mode === "off") return;
    const deliver = await handler;
    watch = await Location.watchPositionAsync(EVERY_SECOND, (location) =>
      deliver([fixOf(location, Platform.OS === "android")]),
    );
  },
};
