import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { addEventListener, getInitialURL, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Links, PickedFile, Picker, Sharing } from "../types/exchange";
import { files } from "./storage";

function pickedAt(uri: string, name?: string): PickedFile {
  const file = new File(uri);
  if (!file.exists) throw new Error("The file is gone, or the app may not read it");
  return { name: name ?? file.name, size: file.size, read: () => file.bytes() };
}

export const picker: Picker = {
  async pick() {
    const { assets } = await getDocumentAsync({ type: "*/*" });
    return assets && pickedAt(assets[0].uri, assets[0].name);
  },
  at: async (url) => pickedAt(url),
};

export const sharing: Sharing = {
  file: (path, mimeType) => shareAsync(files.uri(path), { mimeType }),
  text: async (message) => void (await Share.share({ message })),
  copy: async (text) => void (await setStringAsync(text)),
};

export const links: Links = {
  first: getInitialURL,
  watch(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  open: async (url) => void (await openURL(url)),
};
