import { Observable } from "../base/observable";
import type { RecordKind, Records } from "./records";

/** One record of choices. Its schema gives a default for every field. */
export class StoredValue<Value extends object> extends Observable<Value> {
  private constructor(
    private readonly records: Records,
    private readonly kind: RecordKind<Value>,
    first: Value,
  ) {
    super(first);
  }

  static async open<Value extends object>(records: Records, kind: RecordKind<Value>): Promise<StoredValue<Value>> {
    return new StoredValue(records, kind, (await records.get(kind)) ?? kind.schema.parse({}));
  }

  change(change: Partial<Value>): Promise<void> {
    this.set(change);
    return this.records.put(this.kind, this.state);
  }
}
