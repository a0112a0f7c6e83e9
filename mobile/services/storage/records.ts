import { packSections, unpackSections, viewAs } from "@twotrack/core/cells/container";
import { AppError } from "@twotrack/core/contract/error";
import type { RouteCourse } from "@twotrack/core/contract/route";
import { packLine, unpackLine } from "@twotrack/core/geo/packedLine";
import type { Pace } from "@twotrack/core/work/pace";
import { checkPaced } from "@twotrack/core/work/pacedCheck";
import { jsonLines, readJson } from "@twotrack/core/work/pacedJson";
import { encodeLines, joined, piecesOf } from "@twotrack/core/work/pieces";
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
const READ_AT_ONCE = 200;
/** Its sections are the figures of a packed line, and all else as JSON. */
const COURSE_FILE = { magic: "TTCO", version: 1 };

function sealed<Value>({ upgrades = [] }: RecordKind<Value>, data: Value): object {
  return { version: upgrades.length + 1, data };
}

/** In the form of today's version, and not yet checked. */
function unsealed<Value>({ upgrades = [] }: RecordKind<Value>, envelope: unknown): unknown {
  const { version, data } = envelopeSchema.parse(envelope);
  if (version > upgrades.length + 1) throw new AppError("common.unreadable");
  return upgrades.slice(version - 1).reduce((stored, upgrade) => upgrade(stored), data);
}

async function valueIn<Value>(kind: RecordKind<Value>, json: Uint8Array, pace: Pace): Promise<Value> {
  return checkPaced(kind.schema, unsealed(kind, await readJson(json, pace)), pace);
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

  /** For what is too large for a record. Returns the file's path. */
  putFile<Value>(kind: RecordKind<Value>, value: Value): Promise<string> {
    return this.create(kind.name, "json", (path) => this.writeLines(path, jsonLines(sealed(kind, value))));
  }

  getFile<Value>(kind: RecordKind<Value>, path: string): Promise<Value> {
    return this.decode(path, (bytes, pace) => valueIn(kind, bytes, pace));
  }

  /** As `putFile`, but with the line packed. Refuses a course that could not be read back. */
  async putCourse<Course extends RouteCourse>(kind: RecordKind<Course>, course: Course): Promise<string> {
    const pace = paceOn(this.device.clock);
    const { figures, others } = await packLine(course.geometry, pace);
    const rest = await checkPaced(kind.schema, { ...course, geometry: others }, pace);
    const json: Uint8Array[] = [];
    await encodeLines(jsonLines(sealed(kind, rest)), (piece) => json.push(piece), pace);
    const bytes = packSections(COURSE_FILE, [figures, joined(json)]);
    return this.create(kind.name, "course", async (path) => {
      const add = this.writerTo(path, pace);
      for (const piece of piecesOf(bytes)) await add(piece);
    });
  }

  getCourse<Course extends RouteCourse>(kind: RecordKind<Course>, path: string): Promise<Course> {
    // Up to version 1.1, a course was stored like any other file.
    if (path.endsWith(".json")) return this.getFile(kind, path);
    return this.decode(path, async (bytes, pace) => {
      const [figures, json] = unpackSections(COURSE_FILE, bytes);
      const rest = await valueIn(kind, json, pace);
      const line = { figures: viewAs(Float64Array, figures), others: rest.geometry };
      return { ...rest, geometry: await unpackLine(line, pace) };
    });
  }

  writeLines(path: string, lines: Iterable<string>): Promise<void> {
    const pace = paceOn(this.device.clock);
    return encodeLines(lines, this.writerTo(path, pace), pace);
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

  /** The name is new each time, so a kill never spoils the file that is in use. */
  private async create(folder: string, ending: string, write: (path: string) => Promise<void>): Promise<string> {
    const { files, crypto } = this.device;
    const path = `${folder}/${crypto.uuid()}.${ending}`;
    try {
      await write(path);
    } catch (error) {
      await files.remove(path);
      throw error;
    }
    return path;
  }

  /** A piece at a time, because a phone writes on the thread that draws the screen. */
  private writerTo(path: string, pace: Pace): (piece: Uint8Array) => Promise<void> {
    let how: "write" | "append" = "write";
    return async (piece) => {
      await this.writing(() => this.device.files[how](path, piece));
      how = "append";
      await pace();
    };
  }

  private async decode<Value>(
    path: string,
    decoder: (bytes: Uint8Array, pace: Pace) => Promise<Value>,
  ): Promise<Value> {
    try {
      return await decoder(await this.device.files.read(path), paceOn(this.device.clock));
    } catch (cause) {
      throw new AppError("common.unreadable", {}, { cause });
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
