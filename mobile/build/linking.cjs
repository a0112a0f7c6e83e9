const options = require("./options.cjs");

const LEFT_OUT = [
  ...(options.firebaseFiles() ? [] : ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]),
  ...(options.withCarScreen() ? [] : ["@iternio/react-native-auto-play", "react-native-nitro-modules"]),
];

/** Native libraries that this build is made without must not be linked: Firebase's pod alone would stop it. */
module.exports = {
  dependencies: Object.fromEntries(LEFT_OUT.map((name) => [name, { platforms: { ios: null, android: null } }])),
};
