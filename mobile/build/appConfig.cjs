const { join } = require("node:path");
const { appId: APP_ID, paths: LINK_PATHS } = require("@twotrack/core/contract/appLinks.json");
const options = require("./options.cjs");
const reasonsIn = require("./reasons.cjs");

const BRAND = "#4F4FEC";
const GPX_TYPE = "com.topografix.gpx";
/** Mail and messengers seldom know a GPX file's own type. */
const GPX_MIME_TYPES = [
  "application/gpx+xml",
  "application/gpx",
  "application/xml",
  "text/xml",
  "application/octet-stream",
];
/** Libraries and the project template ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  ...["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW", "ACTIVITY_RECOGNITION"].map(
    (name) => `android.permission.${name}`,
  ),
  ...["CAR_FUEL", "CAR_MILEAGE", "CAR_SPEED"].map((name) => `com.google.android.gms.permission.${name}`),
];

const asset = (name) => join(__dirname, "../assets", name);

function iosConfig(host, reasons, firebase) {
  return {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebase?.ios,
    associatedDomains: [`applinks:${host}`],
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      ...reasons,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "GPX",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [GPX_TYPE],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE,
          UTTypeConformsTo: ["public.xml"],
          UTTypeTagSpecification: { "public.filename-extension": ["gpx"], "public.mime-type": GPX_MIME_TYPES[0] },
        },
      ],
    },
  };
}

function androidConfig(host, firebase) {
  const viewing = { action: "VIEW", category: ["DEFAULT", "BROWSABLE"] };
  return {
    package: APP_ID,
    googleServicesFile: firebase?.android,
    adaptiveIcon: { foregroundImage: asset("mark.png"), backgroundColor: BRAND },
    permissions: ["RECEIVE_BOOT_COMPLETED", "HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: UNUSED_PERMISSIONS,
    intentFilters: [
      { ...viewing, autoVerify: true, data: LINK_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })) },
      { ...viewing, data: GPX_MIME_TYPES.map((mimeType) => ({ scheme: "content", mimeType })) },
    ],
  };
}

/** The Expo config of the app, and of its development build. */
module.exports = function appConfig() {
  const serverUrl = options.serverUrl();
  const { hostname } = new URL(serverUrl);
  const firebase = options.firebaseFiles();
  const car = options.withCarScreen();
  const buildProperties = {
    ios: { enableSceneSupport: !car, ...(firebase && { useFrameworks: "static" }) },
    android: car
      ? { extraProguardRules: "-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }" }
      : {},
  };
  return {
    name: "Twotrack",
    slug: "twotrack",
    version: "1.4.0",
    scheme: "twotrack",
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: asset("icon.png"),
    locales: { en: { ios: reasonsIn("en", car) }, de: { ios: reasonsIn("de", car) } },
    ios: iosConfig(hostname, reasonsIn("en", car), firebase),
    android: androidConfig(hostname, firebase),
    plugins: [
      ["expo-build-properties", buildProperties],
      ["expo-splash-screen", { image: asset("mark.png"), imageWidth: 220, backgroundColor: BRAND }],
      ["expo-notifications", { sounds: [asset("sounds/alarm.wav")], icon: asset("mark.png"), color: BRAND }],
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-camera",
      "expo-sensors",
      ["react-native-ble-plx", { modes: ["central"] }],
      ["expo-localization", { supportedLocales: ["en", "de"] }],
      ["expo-audio", { enableBackgroundPlayback: true }],
      [
        "expo-location",
        {
          locationAlwaysPermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey: options.androidMapsKey() }],
      ...(firebase
        ? [["@react-native-firebase/app", { ios: { disableSPM: true } }], "@react-native-firebase/crashlytics"]
        : []),
      ...(car ? [require.resolve("./withCarScreen.cjs")] : []),
    ],
    extra: { serverUrl, crashReports: Boolean(firebase), carScreen: car },
  };
};
