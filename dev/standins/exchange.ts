import type { GpxDocument } from "@twotrack/core/gpx/document";
import { gpxLines } from "@twotrack/core/gpx/write";
import type { Links, PickedFile, Picker, Sharing } from "@twotrack/mobile/device/types/exchange";
import type { Disk } from "./disk";

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** What a browser can really do of this. */
export interface Desktop {
  pick(): Promise<PickedFile | null>;
  download(file: SharedFile): void;
  copy(text: string): Promise<void>;
}

export function fileOf(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, read: async () => bytes };
}

export function exportedGpx(document: Partial<GpxDocument>): string {
  return [...gpxLines(document)].join("\n");
}

/** The phone's other apps: where picked files and links come from, and where shared things go. */
export class OtherApps {
  desktop?: Desktop;
  /** What the picker answers next. */
  readonly toPick: PickedFile[] = [];
  readonly sharedFiles: SharedFile[] = [];
  private firstLink: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();
  private readonly attachments = new Map<string, PickedFile>();

  constructor(private readonly phone: { disk: Disk; note(line: string): void }) {}

  /** While nothing listens yet, it is the link that starts the app. */
  openLink(url: string): void {
    if (this.listeners.size === 0) this.firstLink = url;
    for (const listener of [...this.listeners]) listener(url);
  }

  /** "Open with Twotrack" on an attachment. */
  openWith(file: PickedFile): void {
    const url = `content://attachments/${this.attachments.size + 1}`;
    this.attachments.set(url, file);
    this.openLink(url);
  }

  readonly abilities: { picker: Picker; sharing: Sharing; links: Links } = {
    picker: {
      pick: async () => this.toPick.shift() ?? this.desktop?.pick() ?? null,
      at: async (url) => this.attachments.get(url) ?? Promise.reject(new Error(`No such file: ${url}`)),
    },
    sharing: {
      file: async (path, mimeType) => {
        const name = path.slice(path.lastIndexOf("/") + 1);
        const file = { name, mimeType, bytes: await this.phone.disk.files.read(path) };
        this.sharedFiles.push(file);
        this.phone.note(`shared: ${name}`);
        this.desktop?.download(file);
      },
      text: async (message) => this.phone.note(`shared: ${message}`),
      copy: async (text) => {
        this.phone.note(`copied: ${text}`);
        await this.desktop?.copy(text);
      },
    },
    links: {
      first: async () => this.firstLink,
      watch: (listener) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
      },
      open: async (url) => this.phone.note(`opened: ${url}`),
    },
  };
}
