import { expoModule, ON_IOS, turboModule } from "./registry";

jest.unmock("react-native/Libraries/Linking/Linking");

/** What reached other apps, in the words of the simulator's log. */
export const handedOver: string[] = [];
const note = async (line: string) => handedOver.push(line) > 0;

export const documentPicker = expoModule("ExpoDocumentPicker", {
  getDocumentAsync: jest.fn(async (_options) => ({ canceled: true, assets: null as unknown })),
});

export const shareSheet = expoModule("ExpoSharing", {
  shareAsync: jest.fn((uri: string, _options) => note(`shared: ${decodeURIComponent(uri.split("/").at(-1)!)}`)),
});

expoModule("ExpoClipboard", { setStringAsync: (text) => note(`copied: ${text}`) });

turboModule("ShareModule", { share: ({ message }) => note(`shared: ${message}`) });
turboModule("ActionSheetManager", {
  showShareActionSheetWithOptions: ({ message }, _fail, succeed) => note(`shared: ${message}`).then(succeed),
});

export const linking = turboModule(ON_IOS ? "LinkingManager" : "IntentAndroid", {
  getInitialURL: jest.fn(async (): Promise<string | null> => null),
  openURL: (url) => note(`opened: ${url}`),
  openSettings: () => note("opened: Settings"),
});
