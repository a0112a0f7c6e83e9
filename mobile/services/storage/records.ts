import { AppError } from "@twotrack/core/contract/error";
import { checkPaced } from "@twotrack/core/work/pacedCheck";
import { readJson, writeJson } from "@twotrack/core/work/pacedJson";
import { strToU8 } from "fflate";
import pLimit from "p-limit";
import { z } from "zod";
import type { Device } from "../../device/device";
import { paceOn } from "../base/pacing";

/** One kind of stored record or JSON file. */
export interface RecordKind<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Each turns what one version stored into what the next does. With none, the version is 1. */
  upgrades?: ((stored: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });
/** With less than this free, a failed write is put down to the disk. */
const NEARLY_FULL_BYTES = 20e6;
/** Android can't read a row of over 2 MB back, and a character takes up to three bytes. */
const MOST_CHARACTERS = 650_000;
const WRITE_CHARACTERS_AT_ONCE = 250_000;
const READ_AT_ONCE = 200;

function sealed<Value>({ upgrades = [] }: RecordKind<Value>, data: Value): object {
  return { version: upgrades.length + 1, data };
}

/** In the form of today's version, and not yet checked. */
function unsealed<Value>({ upgrades = [] }: RecordKind<Value>, envelope: unknown): unknown {
  const { version, data } = envelopeSchema.parse(envelope);
  if (version > upgrades.length + 1) throw new AppError("common.unreadable");
  return upgrades.slice(version - 1).reduce((stored, upgrade) => upgrade(stored), data);
}

/** Versioned records, one key each. One that can't be read is set aside under `unreadable/`, and the rest still open. */
export class Records {
  private readonly inOrder = pLimit(1);
  /** Asked for once, since the store can only list every key of every kind. */
  private keys?: Set<string>;

  constructor(private readonly device: Pick<Device, "keyValues" | "files" | "crypto" | "clock">) {}

  async get<Value>(kind: RecordKind<Value>, id: string = "only"): Promise<Value | undefined> {
    return (await this.read(kind, [`${kind.name}/${id}`]))[0];
  }

  async all<Value>(kind: RecordKind<Value>): Promise<Value[]> {
    const { keyValues, clock } = this.device;
    const prefix = `${kind.name}/`;
    const stored = await this.inOrder(async () => [...(this.keys ??= new Set(await keyValues.keys()))]);
    const keys = stored.filter((key) => key.startsWith(prefix));
    const pace = paceOn(clock);
    const values: Value[] = [];
    for (let first = 0; first < keys.length; first += READ_AT_ONCE) {
      await pace();
      values.push(...(await this.read(kind, keys.slice(first, first + READ_AT_ONCE))));
    }
    return values;
  }

  /** Refuses a value that could not be read back. */
  async put<Value>(kind: RecordKind<Value>, value: Value, id: string = "only"): Promise<void> {
    const key = `${kind.name}/${id}`;
    const text = JSON.stringify(sealed(kind, kind.schema.parse(value)));
    if (text.length > MOST_CHARACTERS) throw new AppError("common.notSaved");
    await this.writing(() =>
      this.inOrder(async () => {
        await this.device.keyValues.set(key, text);
        this.keys?.add(key);
      }),
    );
  }

  remove(kind: Pick<RecordKind<unknown>, "name">, id: string = "only"): Promise<void> {
    const key = `${kind.name}/${id}`;
    return this.inOrder(async () => {
      await this.device.keyValues.remove(key);
      this.keys?.delete(key);
    });
  }

  /** For what is too large for a record. The name is new each time, so a kill never spoils the file that is in use. */
  async putFile<Value>(kind: RecordKind<Value>, value: Value): Promise<string> {
    const { files, crypto, clock } = this.device;
    const path = `${kind.name}/${crypto.uuid()}.json`;
    const text = await writeJson(sealed(kind, value), paceOn(clock));
    try {
      await this.writeText(path, text);
    } catch (error) {
      await files.remove(path);
      throw error;
    }
    return path;
  }

  /** Some lines at a time, because a phone writes on the thread that draws the screen. */
  writeText(path: string, text: string): Promise<void> {
    const { files, clock } = this.device;
    const pace = paceOn(clock);
    return this.writing(async () => {
      for (let start = 0, end = 0; start < text.length; start = end) {
        end = text.indexOf("\n", start + WRITE_CHARACTERS_AT_ONCE) + 1 || text.length;
        await files[start === 0 ? "write" : "append"](path, strToU8(text.slice(start, end)));
        if (end < text.length) await pace();
      }
    });
  }

  async getFile<Value>(kind: RecordKind<Value>, path: string): Promise<Value> {
    try {
      const bytes = await this.device.files.read(path);
      const pace = paceOn(this.device.clock);
      return await checkPaced(kind.schema, unsealed(kind, await readJson(bytes, pace)), pace);
    } catch (cause) {
      throw new AppError("common.unreadable", {}, { cause });
    }
  }

  /** Gives any failed write the error that the driver should see. */
  async writing(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (cause) {
      const full = (await this.device.files.freeBytes()) < NEARLY_FULL_BYTES;
      throw new AppError(full ? "common.diskFull" : "common.notSaved", {}, { cause });
    }
  }

  private read<Value>(kind: RecordKind<Value>, keys: string[]): Promise<Value[]> {
    return this.inOrder(async () => {
      const values: Value[] = [];
      for (const [index, text] of (await this.device.keyValues.getMany(keys)).entries()) {
        if (text === null) continue;
        try {
          values.push(kind.schema.parse(unsealed(kind, JSON.parse(text))));
        } catch {
          await this.setAside(keys[index], text);
        }
      }
      return values;
    });
  }

  private async setAside(key: string, text: string): Promise<void> {
    const { keyValues, crypto } = this.device;
    try {
      await keyValues.set(`unreadable/${key}/${crypto.uuid()}`, text);
      await keyValues.remove(key);
    } catch {
      // On a full disk it stays where it is.
    }
  }
}
