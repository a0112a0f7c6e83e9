import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import plist from "@expo/plist";
import { XMLParser } from "fast-xml-parser";
import { expect, onTestFinished, test } from "vitest";
import { CACHE, ROOT } from "../../dev/server/devMaps";

const SETTINGS = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  TWOTRACK_SERVER_URL: "https://trails.example",
  TWOTRACK_ANDROID_MAPS_KEY: "maps-key",
};
const parsePlist = (plist.default ?? plist).parse;

/** A copy of the app's config, since prebuild writes into its project. */
async function project(settings = {}) {
  await mkdir(CACHE, { recursive: true });
  const cwd = await mkdtemp(join(CACHE, "prebuild-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const name of ["package.json", "app.config.js", "react-native.config.js", "build", "assets"])
    await cp(join(ROOT, "mobile", name), join(cwd, name), { recursive: true });
  const run = (tool: string, ...args: string[]) =>
    promisify(execFile)(join(ROOT, "node_modules/.bin", tool), args, {
      cwd,
      env: { ...process.env, ...SETTINGS, ...settings },
    });
  const read = (path: string) => readFile(join(cwd, path), "utf8");
  async function prebuild() {
    await run("expo", "prebuild", "--no-install");
    const { manifest } = new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: "",
      removeNSPrefix: true,
    }).parse(await read("android/app/src/main/AndroidManifest.xml"));
    const linked = Object.keys(
      JSON.parse((await run("expo-modules-autolinking", "react-native-config", "--json", "--platform", "ios")).stdout)
        .dependencies,
    );
    return {
      manifest,
      linked,
      info: parsePlist(await read("ios/Twotrack/Info.plist")),
      entitlements: parsePlist(await read("ios/Twotrack/Twotrack.entitlements")),
    };
  }
  return { cwd, run, read, prebuild };
}

test.each(["TWOTRACK_SERVER_URL", "TWOTRACK_ANDROID_MAPS_KEY"])(
  "a build without %s stops and says so",
  async (name) => {
    await expect((await project({ [name]: "" })).run("expo", "config")).rejects.toThrow(`Set ${name} to`);
  },
);

test("a plain build has its permissions and links, and no trace of Firebase or the car", async () => {
  const { prebuild, read } = await project();
  const { manifest, info, entitlements, linked } = await prebuild();

  const permissions = manifest["uses-permission"]
    .filter(({ node }) => node !== "remove")
    .map(({ name }) => name.split(".").pop());
  expect(permissions.sort().join(" ")).toMatchInlineSnapshot(
    `"ACCESS_BACKGROUND_LOCATION ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION BLUETOOTH BLUETOOTH_ADMIN BLUETOOTH_CONNECT BLUETOOTH_SCAN CAMERA FOREGROUND_SERVICE FOREGROUND_SERVICE_LOCATION FOREGROUND_SERVICE_MEDIA_PLAYBACK HIGH_SAMPLING_RATE_SENSORS INTERNET MODIFY_AUDIO_SETTINGS RECEIVE_BOOT_COMPLETED RECORD_AUDIO VIBRATE"`,
  );
  const reasons = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  expect(reasons.map((key) => key.slice(2, -16)).sort()).toEqual([
    "BluetoothAlways",
    "Camera",
    "LocationAlwaysAndWhenInUse",
    "LocationWhenInUse",
    "Microphone",
    "Motion",
  ]);
  const german = await read("ios/Twotrack/Supporting/de.lproj/InfoPlist.strings");
  for (const key of reasons) {
    expect(info[key]).toMatch(/^Twotrack /);
    expect(german).toContain(key);
  }
  expect(info.UIBackgroundModes).toEqual(expect.arrayContaining(["audio", "location"]));

  const openedBy = manifest.application.activity["intent-filter"].flatMap(({ data = [], autoVerify }) =>
    [data].flat().map((one) => ({ ...one, autoVerify })),
  );
  expect(openedBy).toEqual(
    expect.arrayContaining([
      { scheme: "twotrack" },
      { scheme: "https", host: "trails.example", pathPrefix: "/join/", autoVerify: "true" },
      { scheme: "content", mimeType: "application/gpx+xml" },
    ]),
  );
  expect(manifest.application["meta-data"]).toContainEqual({
    name: "com.google.android.geo.API_KEY",
    value: "maps-key",
  });
  expect(entitlements["com.apple.developer.associated-domains"]).toEqual(["applinks:trails.example"]);
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(["com.topografix.gpx"]);

  expect(linked).toContain("react-native-maps");
  expect(
    JSON.stringify([
      linked,
      info,
      entitlements,
      await read("android/app/build.gradle"),
      await read("ios/Twotrack/AppDelegate.swift"),
    ]),
  ).not.toMatch(/firebase|carplay|auto-?play/i);
});

test("a build with the Firebase files and the car screen has both", async () => {
  const { cwd, prebuild, read } = await project({ TWOTRACK_FIREBASE_DIR: ".", TWOTRACK_CAR: "1" });
  await writeFile(join(cwd, "google-services.json"), "{}");
  await writeFile(join(cwd, "GoogleService-Info.plist"), '<?xml version="1.0"?><plist version="1.0"><dict/></plist>');
  const { info, entitlements, linked } = await prebuild();

  expect(linked).toEqual(
    expect.arrayContaining(["@react-native-firebase/crashlytics", "@iternio/react-native-auto-play"]),
  );
  expect(await read("android/app/build.gradle")).toContain("com.google.firebase.crashlytics");
  expect(await read("ios/Twotrack/AppDelegate.swift")).toMatch(/getRootViewForAutoplay[^]*FirebaseApp\.configure/);
  expect(entitlements["com.apple.developer.carplay-maps"]).toBe(true);
  expect(JSON.stringify(info.UIApplicationSceneManifest)).toMatch(
    /HeadUnitSceneDelegate.*WindowApplicationSceneDelegate/,
  );
  expect(info.NSSpeechRecognitionUsageDescription).toBeDefined();
  expect(await read("android/app/proguard-rules.pro")).toContain("reactnativeautoplay");
  expect(await read("ios/Twotrack.xcodeproj/project.pbxproj")).toContain("car_icons.ttf in Resources");
  expect((await read("android/app/src/main/res/font/car_icons.ttf")).length).toBeGreaterThan(10_000);
});
