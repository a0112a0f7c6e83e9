import type { Stop } from "./system";

/** A file from outside the app. Its size is known before it is read. */
export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Picker {
  /** Of any type, since phones know none for many extensions. Null when the driver cancels. */
  pick(): Promise<PickedFile | null>;
  /** The file behind a `file:` or `content:` link, as "Open with" sends. */
  at(url: string): Promise<PickedFile>;
}

export interface Sharing {
  /** `path` is one of the app's `Files`, and its last part is the name that the receiver sees. */
  file(path: string, mimeType: string): Promise<void>;
  text(message: string): Promise<void>;
  copy(text: string): Promise<void>;
}

export interface Links {
  /** The URL that started the app. */
  first(): Promise<string | null>;
  /** URLs that arrive while it runs. */
  watch(listener: (url: string) => void): Stop;
  /** Hands a URL to the app that the phone has for it: `tel:`, `sms:`, `https:`. */
  open(url: string): Promise<void>;
}
