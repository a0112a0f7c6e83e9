import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import { readFile } from "node:fs/promises";
import { permissionTo } from "./permissions";
import { expoModule, turboModule } from "./registry";

// Its set-up supplies the measurements, but also swaps the list for an export that is gone.
jest.dontMock("@shopify/flash-list");

export const maps = turboModule("RNMapsAirModule", { getCamera: jest.fn() });

/** What was asked of native views: the view, the command and its arguments. */
export const commands = jest.fn();
jest.requireMock("react-native/Libraries/ReactNative/RendererProxy").dispatchCommand = commands;

export const cameraPermission = permissionTo("camera");
expoModule("ExpoCamera", {
  getCameraPermissionsAsync: cameraPermission.get,
  requestCameraPermissionsAsync: cameraPermission.request,
});

// A view gets its methods straight from the modules that Expo has installed.
globalThis.expo.modules.ExpoDomWebViewModule = {
  ViewPrototypes: { ExpoDomWebViewModule: { async injectJavaScript() {} } },
};

export const videosPlaying: unknown[] = [];
expoModule("ExpoVideo", {
  VideoPlayer: class extends globalThis.expo.SharedObject {
    constructor(readonly source: unknown) {
      super();
    }

    play() {
      videosPlaying.push(this);
    }
  },
});

// Skia makes a thread for videos as it loads, which the worklets library can only do natively.
jest.mock("@shopify/react-native-skia/src/external/reanimated/useVideoLoading", () => ({}));

// The same Skia, compiled to WebAssembly.
turboModule("RNSkiaModule", {
  install() {
    const api = jest.requireActual("@shopify/react-native-skia/src/skia/web").JsiSkApi(globalThis.CanvasKit);
    const fromBytes = api.Data.fromBytes.bind(api.Data);
    api.Data.fromURI = async (path) => fromBytes(await readFile(path));
    // The C++ binding takes no notice of a view's offset and length.
    api.Data.fromBytes = ({ buffer }) => fromBytes(new Uint8Array(buffer));
    globalThis.SkiaApi = api;
    return true;
  },
});
