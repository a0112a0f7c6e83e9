const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

let canvasKit;

/** Adds CanvasKit, and ends the timers of an app that, as on a phone, never stops by itself. */
module.exports = class extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
    for (const start of [setTimeout, setInterval]) {
      this.global[start.name] = (...given) => {
        this.timers.push(start(...given));
        return this.timers.at(-1);
      };
    }
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
