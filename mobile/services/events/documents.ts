import { AppError } from "@twotrack/core/contract/error";
import { getOrMake } from "@twotrack/core/work/collections";
import pLimit from "p-limit";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { RecordKind } from "../storage/records";

const HOLD_MS = 10 * 60_000;

/** One large value for each event, kept in a file and read when first wanted. `open` holds null where there is none. */
export class Documents<Value> extends Observable<{ open: Record<string, Value | null | undefined> }> {
  private readonly inOrder = pLimit(1);
  private readonly pointer: RecordKind<string>;
  /** For each value that is only in memory, what stops the wait to store it. */
  private readonly held = new Map<string, Stop>();

  constructor(
    private readonly base: Pick<BaseServices, "device" | "records" | "reserve" | "arrears" | "schedule" | "faults">,
    private readonly kind: RecordKind<Value>,
  ) {
    super({ open: {} });
    this.pointer = { name: kind.name, schema: z.string() };
    // Off screen, the app may be ended at any time.
    base.device.onScreen.watch((shown) => {
      for (const id of shown ? [] : this.held.keys()) this.flush(id).catch(base.faults.report);
    });
  }

  async find(id: string): Promise<Value | null> {
    return this.state.open[id] ?? this.inOrder(() => this.read(id));
  }

  async get(id: string): Promise<Value> {
    const value = await this.find(id);
    if (value === null) throw new AppError("events.gone");
    return value;
  }

  /** Null removes it. */
  put(id: string, value: Value | null): Promise<void> {
    return this.inOrder(() => this.write(id, value));
  }

  /** For what changes often and the server can give again. It is stored some minutes later, or on leaving the screen. */
  hold(id: string, value: Value): Promise<void> {
    return this.inOrder(() => {
      this.show(id, value);
      getOrMake(this.held, id, () => this.base.schedule.after(HOLD_MS, () => this.flush(id)));
    });
  }

  /** Stores a value that is only held. */
  flush(id: string): Promise<void> {
    return this.inOrder(() => (this.held.has(id) ? this.save(id) : undefined));
  }

  /** Does nothing where there is no value. */
  change(id: string, change: (value: Value) => Value): Promise<void> {
    return this.inOrder(async () => {
      const value = await this.read(id);
      if (value !== null) await this.write(id, change(value));
    });
  }

  private async read(id: string): Promise<Value | null> {
    const known = this.state.open[id];
    if (known !== undefined) return known;
    const path = await this.base.records.get(this.pointer, id);
    const value = path ? await this.base.records.getFile(this.kind, path) : null;
    this.show(id, value);
    return value;
  }

  /** In memory first, so that a full disk stops no scoring and loses no edit. */
  private async write(id: string, value: Value | null): Promise<void> {
    if (value === this.state.open[id]) return;
    this.show(id, value);
    const { reserve, arrears } = this.base;
    await reserve
      .cover(() => this.save(id))
      .catch(arrears.owing(`${this.kind.name}/${id}`, () => this.inOrder(() => this.save(id))));
  }

  private async save(id: string): Promise<void> {
    const { records, device } = this.base;
    this.held.get(id)?.();
    this.held.delete(id);
    const value = this.state.open[id] ?? null;
    const replaced = await records.get(this.pointer, id);
    if (value === null) await records.remove(this.pointer, id);
    else await this.pointTo(await records.putFile(this.kind, value), id);
    if (replaced) await device.files.remove(replaced);
  }

  /** A file that no record names would only take up the room that the next try needs. */
  private async pointTo(path: string, id: string): Promise<void> {
    try {
      await this.base.records.put(this.pointer, path, id);
    } catch (error) {
      await this.base.device.files.remove(path);
      throw error;
    }
  }

  private show(id: string, value: Value | null): void {
    this.set({ open: { ...this.state.open, [id]: value } });
  }
}
