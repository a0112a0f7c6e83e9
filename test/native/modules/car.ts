import { EventEmitter } from "node:events";

export const carEvents = new EventEmitter();

function listen(event: string, listener: (payload: unknown) => void) {
  carEvents.on(event, listener);
  return () => void carEvents.off(event, listener);
}

function calls(...names: string[]) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => undefined)]));
}

export const hybrids = {
  AutoPlay: {
    ...calls("setRootTemplate", "pushTemplate", "popToRootTemplate", "setTemplateHeaderActions"),
    isConnected: () => false,
    addListener: listen,
    addListenerRenderState: listen,
    addSafeAreaInsetsListener: (_scene, listener) => listen("insets", listener),
  },
  AndroidWindowInformation: { addWindowInformationListener: (_scene, listener) => listen("window", listener) },
  MapTemplate: {
    ...calls("createMapTemplate", "setTemplateMapButtons", "showNavigationAlert", "dismissNavigationAlert"),
    ...calls("startNavigation", "stopNavigation", "updateTravelEstimates", "updateManeuvers"),
  },
  ListTemplate: calls("createListTemplate"),
  Voice: {
    hasVoiceInputPermission: jest.fn(() => true),
    requestVoiceInputPermission: async () => false,
    startVoiceInput: jest.fn(() => new Promise((resolve) => carEvents.once("voice", resolve))),
    stopVoiceInput: () => carEvents.emit("voice", { audio: new ArrayBuffer(64_000) }),
  },
};

/** The instrument cluster and the dashboard, which the library listens to and the app leaves alone. */
const unused = new Proxy({}, { get: () => () => undefined });

export const createHybridObject = jest.fn((name: string) => hybrids[name] ?? unused);

// Nitro is the bridge by which the car library gets its native objects.
jest.doMock("react-native-nitro-modules", () => ({ NitroModules: { createHybridObject } }));
