import { hasCode } from "@twotrack/core/contract/error";
import type { Schedule } from "../base/schedule";
import type { Reserve } from "./reserve";

const RETRY_MS = 5000;

/** Stores what holds when it runs, and not what held when it was first tried. */
type Write = () => Promise<unknown>;

/** What the app went on with in memory when the disk would not take it. It is written as soon as there is room. */
export class Arrears {
  private readonly owed = new Set<string>();

  constructor(
    private readonly schedule: Schedule,
    private readonly reserve: Reserve,
  ) {}

  /** Settles as the first try does, which may draw on the reserve. */
  async insist(name: string, write: Write): Promise<void> {
    await this.reserve.cover(write).catch(this.owing(name, write));
  }

  /** A handler for a failed write, which throws the error on. Each name waits only once. */
  owing(name: string, write: Write): (error: unknown) => never {
    return (error) => {
      if (hasCode(error, "common.diskFull", "common.notSaved") && !this.owed.has(name)) {
        this.owed.add(name);
        this.schedule.after(RETRY_MS, () => {
          this.owed.delete(name);
          // The driver was told the first time.
          return this.insist(name, write).catch(() => undefined);
        });
      }
      throw error;
    };
  }
}
