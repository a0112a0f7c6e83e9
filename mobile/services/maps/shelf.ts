import { toHex } from "@exodus/bytes/hex.js";
import { filesOf } from "@twotrack/core/cells/sheets";
import type { MapFile, Sheets } from "@twotrack/core/contract/catalogue";
import { AppError } from "@twotrack/core/contract/error";
import { sumOf } from "@twotrack/core/work/collections";
import type { AxiosRequestConfig } from "axios";
import type { Device } from "../../device/device";
import type { Files } from "../../device/types/storage";
import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";
import type { MapServer } from "./mapServer";

const FOLDER = "maps";
/** All of a file that a lost signal or a kill can cost. */
const CHUNK_BYTES = 256 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;
/** A country is thousands of files. On a link that brings a chunk this fast, several wait out their round trips together. */
const QUICK_LINK = { chunkMs: 1000, files: 4 };
/** Maps never take the last of the disk, which recordings and routes need. */
const RESERVE_BYTES = 50e6;

interface Missing {
  file: MapFile;
  /** The bytes that an earlier try has left. */
  had: number;
}

export async function isWhole({ crypto }: Pick<Device, "crypto">, file: MapFile, bytes: Uint8Array): Promise<boolean> {
  const digest = new Uint8Array(await crypto.sha256(bytes));
  return toHex(digest) === file.hash;
}

export function shelfPath({ hash }: MapFile): string {
  return `${FOLDER}/${hash}`;
}

export function sizeOf(sheets: Sheets): number {
  return sumOf(filesOf(sheets), ({ bytes }) => bytes);
}

export async function ensureRoom(files: Files, bytes: number): Promise<void> {
  const short = bytes + RESERVE_BYTES - (await files.freeBytes());
  if (short > 0) throw new AppError("areas.noRoom", { short });
}

/** The downloaded map files, which areas share. A file gets its name only when it is whole and checked. */
export class Shelf {
  constructor(
    private readonly base: Pick<BaseServices, "device" | "records">,
    private readonly server: MapServer,
  ) {}

  names(): Promise<string[]> {
    return this.base.device.files.list(FOLDER);
  }

  /** Fetches what is missing, and reports how many of all the bytes are there. */
  async fetch(wanted: MapFile[], signal: AbortSignal, report: (bytes: number) => void): Promise<void> {
    const { files } = this.base.device;
    const present = new Set(await this.names());
    const missing: Missing[] = [];
    for (const file of wanted.filter(({ hash }) => !present.has(hash))) {
      missing.push({
        file,
        had: present.has(`${file.hash}.part`) ? ((await files.size(`${shelfPath(file)}.part`)) ?? 0) : 0,
      });
    }
    const needed = sumOf(missing, ({ file, had }) => file.bytes - had);
    if (needed > 0) await ensureRoom(files, needed);

    let done = sumOf(wanted, ({ bytes }) => bytes) - needed;
    report(done);
    await this.fetchAll(missing, signal, (more) => report((done += more)));
  }

  async remove(unwanted: MapFile[]): Promise<void> {
    const { files, clock } = this.base.device;
    const pace = paceOn(clock);
    const hashes = new Set(unwanted.map(({ hash }) => hash));
    for (const name of await this.names()) {
      if (hashes.has(name.replace(".part", ""))) await files.remove(`${FOLDER}/${name}`);
      await pace();
    }
  }

  private async fetchAll(missing: Missing[], signal: AbortSignal, count: (bytes: number) => void): Promise<void> {
    const { clock } = this.base.device;
    for (let atOnce = 1; missing.length > 0;) {
      const batch = missing.splice(0, atOnce);
      const request = { signal, timeout: batch.length * CHUNK_TIMEOUT_MS };
      const began = clock.now();
      const fetches = batch.map((one) => this.fetchFile(one, request, count));
      // After a failure, none may still be writing when the next download or deletion has its turn.
      await Promise.allSettled(fetches);
      await Promise.all(fetches);
      const chunks = Math.ceil(Math.max(...batch.map(({ file, had }) => file.bytes - had)) / CHUNK_BYTES);
      atOnce = clock.now() - began < chunks * QUICK_LINK.chunkMs ? QUICK_LINK.files : 1;
    }
  }

  private async fetchFile(
    { file, had }: Missing,
    request: AxiosRequestConfig,
    count: (bytes: number) => void,
  ): Promise<void> {
    const { files, crypto } = this.base.device;
    const part = `${shelfPath(file)}.part`;
    for (let offset = had; offset < file.bytes; offset += CHUNK_BYTES) {
      const chunk = await this.server.range(file, offset, Math.min(CHUNK_BYTES, file.bytes - offset), request);
      await this.base.records.writing(() => files.append(part, chunk));
      count(chunk.length);
    }
    if (await isWhole({ crypto }, file, await files.read(part))) return files.move(part, shelfPath(file));
    await files.remove(part);
    count(-file.bytes);
    // A kill in the middle of a write can spoil what was kept, so that much earns a second try.
    if (had === 0) throw new AppError("areas.damaged");
    return this.fetchFile({ file, had: 0 }, request, count);
  }
}
