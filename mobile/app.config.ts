import type { ExpoConfig } from "expo/config";
import openWith from "./config/openWith.json";

function required(name: string, meaning: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Set ${name} to ${meaning}.`);
  return value;
}

const LOCATION_REASON = "Twotrack shows where you are and guides you along your route, also with the screen off.";

export default function appConfig(): ExpoConfig {
  return {
    name: "Twotrack",
    slug: "twotrack",
    version: "1.0.0",
    scheme: "twotrack",
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: `${__dirname}/assets/icon.png`,
    ios: {
      bundleIdentifier: "app.twotrack",
      supportsTablet: true,
      infoPlist: openWith.infoPlist,
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    },
    android: {
      package: "app.twotrack",
      intentFilters: openWith.intentFilters,
      adaptiveIcon: { foregroundImage: `${__dirname}/assets/mark.png`, backgroundColor: "#4F4FEC" },
      permissions: ["RECEIVE_BOOT_COMPLETED", "HIGH_SAMPLING_RATE_SENSORS"],
    },
    plugins: [
      ["expo-splash-screen", { image: `${__dirname}/assets/mark.png`, imageWidth: 220, backgroundColor: "#4F4FEC" }],
      ["expo-notifications", { sounds: [`${__dirname}/assets/sounds/alarm.wav`] }],
      ["expo-camera", { cameraPermission: "Twotrack scans invites and names the peaks that you see." }],
      ["expo-sensors", { motionPermission: "Twotrack names the peaks that you point the phone at." }],
      ["react-native-ble-plx", { modes: ["central"], bluetoothAlwaysPermission: "Twotrack reads your OBD adapter." }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-localization", { supportedLocales: ["en", "de"] }],
      ["expo-audio", { enableBackgroundPlayback: true }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_REASON,
          locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      [
        "react-native-maps",
        { androidGoogleMapsApiKey: required("TWOTRACK_ANDROID_MAPS_KEY", "a Google Maps key for Android") },
      ],
    ],
    extra: { serverUrl: required("TWOTRACK_SERVER_URL", "the address of your Twotrack server") },
  };
}
