import type { NativeModule } from "expo";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

export const ON_IOS = Platform.OS === "ios";

const core = jest.requireMock("expo-modules-core");
const expoModules = new Map<string, unknown>([["ExpoGo", null]]);
for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name: string) => (expoModules.has(name) ? expoModules.get(name) : fromPreset(name));
}

/** Takes the place of jest-expo's mock of that name, which does nothing. */
export function expoModule<Members>(name: string, members: Members) {
  const module = Object.assign(new core.NativeModule(), members);
  expoModules.set(name, module);
  return module as Members & NativeModule;
}

export function turboModule<Members>(name: string, members: Members) {
  const value = { addListener() {}, removeListeners() {}, ...members };
  Object.defineProperty(NativeModules, name, { value, configurable: true });
  return value;
}

export function emit(event: string, payload: unknown) {
  DeviceEventEmitter.emit(event, payload);
}
