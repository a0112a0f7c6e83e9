import { AppError } from "@twotrack/core/contract/error";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { RecordKind } from "../storage/records";

/** One large value for each event, kept in a file and read when first wanted. `open` holds null where there is none. */
export class Documents<Value> extends Observable<{ open: Record<string, Value | null | undefined> }> {
  private readonly inOrder = pLimit(1);
  private readonly pointer: RecordKind<string>;

  constructor(
    private readonly base: Pick<BaseServices, "device" | "records" | "reserve" | "arrears">,
    private readonly kind: RecordKind<Value>,
  ) {
    super({ open: {} });
    this.pointer = { name: kind.name, schema: z.string() };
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

  /** In memory only, for what the server soon gives again. */
  hold(id: string, value: Value): Promise<void> {
    return this.inOrder(() => this.show(id, value));
  }

  /** Stores what is in memory. */
  flush(id: string): Promise<void> {
    return this.inOrder(() => this.save(id));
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
    await reserve.cover(() => this.save(id)).catch(arrears.owing(`${this.kind.name}/${id}`, () => this.flush(id)));
  }

  private async save(id: string): Promise<void> {
    const { records, device } = this.base;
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
