import { AppError } from "@twotrack/core/contract/error";
import { strFromU8, strToU8 } from "fflate";
import pLimit from "p-limit";
import { z } from "zod";
import type { Device } from "../../device/device";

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

function seal<Value>({ upgrades = [] }: RecordKind<Value>, data: Value): string {
  return JSON.stringify({ version: upgrades.length + 1, data });
}

function unseal<Value>({ schema, upgrades = [] }: RecordKind<Value>, text: string): Value {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > upgrades.length + 1) throw new AppError("common.unreadable");
  return schema.parse(upgrades.slice(version - 1).reduce((stored, upgrade) => upgrade(stored), data));
}

/** Versioned records, one key each. One that can't be read is set aside under `unreadable/`, and the rest still open. */
export class Records {
  private readonly inOrder = pLimit(1);

  constructor(private readonly device: Pick<Device, "keyValues" | "files" | "crypto">) {}

  async get<Value>(kind: RecordKind<Value>, id: string = "only"): Promise<Value | undefined> {
    return (await this.read(kind, [`${kind.name}/${id}`]))[0];
  }

  async all<Value>(kind: RecordKind<Value>): Promise<Value[]> {
    const keys = await this.inOrder(() => this.device.keyValues.keys());
    return this.read(
      kind,
      keys.filter((key) => key.startsWith(`${kind.name}/`)),
    );
  }

  /** Refuses a value that could not be read back. */
  async put<Value>(kind: RecordKind<Value>, value: Value, id: string = "only"): Promise<void> {
    const text = seal(kind, kind.schema.parse(value));
    await this.writing(() => this.inOrder(() => this.device.keyValues.set(`${kind.name}/${id}`, text)));
  }

  remove(kind: Pick<RecordKind<unknown>, "name">, id: string = "only"): Promise<void> {
    return this.inOrder(() => this.device.keyValues.remove(`${kind.name}/${id}`));
  }

  /** For what is too large for a record. The name is new each time, so a kill never spoils the file that is in use. */
  async putFile<Value>(kind: RecordKind<Value>, value: Value): Promise<string> {
    const { files, crypto } = this.device;
    const path = `${kind.name}/${crypto.uuid()}.json`;
    try {
      await this.writing(() => files.write(path, strToU8(seal(kind, value))));
    } catch (error) {
      await files.remove(path);
      throw error;
    }
    return path;
  }

  async getFile<Value>(kind: RecordKind<Value>, path: string): Promise<Value> {
    try {
      return unseal(kind, strFromU8(await this.device.files.read(path)));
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
          values.push(unseal(kind, text));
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
