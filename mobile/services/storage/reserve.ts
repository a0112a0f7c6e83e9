import { hasCode } from "@twotrack/core/contract/error";
import pLimit from "p-limit";
import type { Device } from "../../device/device";
import type { Stop } from "../../device/types/system";
import { Observable } from "../base/observable";
import type { Schedule } from "../base/schedule";

export const RESERVE_FOLDER = "reserve";
/** In all about a day and a night of recording and competing. In pieces, since other apps may take what is freed. */
export const RESERVE_PIECES = 32;
const PIECE_BYTES = 256 * 1024;
/** The reserve never takes the last of the room. */
const LEFT_FREE_BYTES = 4e6;
const AFTER_LAUNCH_MS = 5000;
const REFILL_EVERY_MS = 30_000;

/** Room that is set aside while there is some, for what must not be lost. `inUse` lasts until it is whole again. */
export class Reserve extends Observable<{ inUse: boolean }> {
  private readonly inOrder = pLimit(1);
  private givenUp = 0;
  private stopWaiting?: Stop;

  constructor(
    private readonly device: Pick<Device, "files" | "clock">,
    private readonly schedule: Schedule,
  ) {
    super({ inUse: false });
    this.fillAfter(AFTER_LAUNCH_MS);
  }

  /** On a full disk it frees piece after piece until `write` works, so that must be safe to repeat. */
  async cover<Written>(write: () => Promise<Written>): Promise<Written> {
    for (;;) {
      const { givenUp } = this;
      try {
        return await write();
      } catch (error) {
        // Writes that failed together share one piece.
        const makeRoom = async (): Promise<boolean> => this.givenUp > givenUp || this.giveUpPiece();
        if (!hasCode(error, "common.diskFull") || !(await this.inOrder(makeRoom).catch(() => false))) throw error;
      }
    }
  }

  private async giveUpPiece(): Promise<boolean> {
    const { files } = this.device;
    const piece = (await files.list(RESERVE_FOLDER)).pop();
    if (piece === undefined) return false;
    await files.remove(`${RESERVE_FOLDER}/${piece}`);
    this.givenUp++;
    this.fillAfter(REFILL_EVERY_MS);
    this.set({ inUse: true });
    return true;
  }

  private fillAfter(ms: number): void {
    this.stopWaiting?.();
    this.stopWaiting = this.schedule.after(ms, async () => {
      if (await this.fill().catch(() => false)) this.set({ inUse: false });
      else this.fillAfter(REFILL_EVERY_MS);
    });
  }

  /** Resolves to whether it is whole. */
  private async fill(): Promise<boolean> {
    const { files, clock } = this.device;
    const { givenUp } = this;
    const held = await files.list(RESERVE_FOLDER);
    for (let piece = 0; piece < RESERVE_PIECES; piece++) {
      if (held.includes(`${piece}`)) continue;
      if ((await files.freeBytes()) < LEFT_FREE_BYTES + PIECE_BYTES) return false;
      await files.write(`${RESERVE_FOLDER}/${piece}`, new Uint8Array(PIECE_BYTES));
      await clock.breathe();
    }
    return this.givenUp === givenUp;
  }
}
