const { existsSync } = require("node:fs");
const { resolve } = require("node:path");

function required(name, meaning) {
  if (!process.env[name]) throw new Error(`Set ${name} to ${meaning}.`);
  return process.env[name];
}

function serverUrl() {
  const address = required("TWOTRACK_SERVER_URL", "the address of your Twotrack server").trim();
  if (!/^https?:\/\/./.test(address)) throw new Error("TWOTRACK_SERVER_URL must begin with https:// or http://.");
  return address.replace(/\/+$/, "");
}

function firebaseFiles() {
  const folder = process.env.TWOTRACK_FIREBASE_DIR;
  if (!folder) return undefined;
  const files = { android: resolve(folder, "google-services.json"), ios: resolve(folder, "GoogleService-Info.plist") };
  const missing = Object.values(files).find((file) => !existsSync(file));
  if (missing) throw new Error(`TWOTRACK_FIREBASE_DIR is set, but there is no ${missing}.`);
  return files;
}

/** What the environment says about this build. */
module.exports = {
  serverUrl,
  firebaseFiles,
  androidMapsKey: () => required("TWOTRACK_ANDROID_MAPS_KEY", "a Google Maps key for Android"),
  withCarScreen: () => process.env.TWOTRACK_CAR === "1",
};
