import type { Position } from "@twotrack/core/contract/convoySocket";
import { keepNewest, packFrame, type Sighting, unpackFrame } from "@twotrack/core/convoy/frame";
import { DAY_MS } from "@twotrack/core/geo/units";
import { getOrMake } from "@twotrack/core/work/collections";
import QuickLRU from "quick-lru";
import type { Member } from "../../models/convoy/members";
import { storedPositions, storePositions } from "../../models/convoy/positions";
import type { LiveContext } from "../hub";
import type { Rooms } from "./rooms";

type ByConvoy = Map<string, Map<number, Sighting>>;

const PASSED_ON = "convoy_positions";
const PASS_ON_MS = 250;
const FRAME_MS = 1000;
const STORE_MS = 5000;
/** Even an empty frame tells the phones the server's time, by which they turn members grey. */
const EMPTY_FRAME_EVERY = 10;
const REMEMBERED_CONVOYS = 2000;
const REMEMBERED_MS = DAY_MS;

function slotsOf(convoys: ByConvoy, convoyId: string): Map<number, Sighting> {
  return getOrMake(convoys, convoyId, () => new Map());
}

function frameOf(sightings: Iterable<Sighting> = []): string {
  return packFrame({ now: Date.now(), sightings: [...sightings] });
}

/** Gathers the positions from all nodes into one frame a second for each convoy. */
export class Positions {
  private readonly newest: ByConvoy = new QuickLRU({ maxSize: REMEMBERED_CONVOYS, maxAge: REMEMBERED_MS });
  private readonly forMembers: ByConvoy = new Map();
  private readonly forNodes: ByConvoy = new Map();
  private forDatabase = new Map<string, Sighting>();
  private frames = 0;

  constructor(
    private readonly context: LiveContext,
    private readonly rooms: Rooms,
  ) {
    const { hub } = context;
    hub.io.on(PASSED_ON, (frames: [convoyId: string, frame: string][]) => {
      for (const [convoyId, frame] of frames)
        for (const sighting of unpackFrame(frame).sightings) this.note(convoyId, sighting);
    });
    hub.every(PASS_ON_MS, () => this.passOn());
    hub.every(FRAME_MS, () => this.sendFrames());
    hub.every(STORE_MS, () => this.store());
  }

  take({ id, convoyId, slot }: Member, [lat, lon, heading, takenAt]: Position): void {
    const sighting = { slot, lat, lon, heading, seenAt: Math.min(takenAt, Date.now()) };
    if (!this.note(convoyId, sighting)) return;
    slotsOf(this.forNodes, convoyId).set(slot, sighting);
    this.forDatabase.set(id, sighting);
  }

  /** A frame with the last that is known of each of those members. */
  async overview(convoyId: string, slots: number[]): Promise<string> {
    const known = slotsOf(this.newest, convoyId);
    for (const sighting of await storedPositions(this.context.pool, convoyId)) keepNewest(known, sighting);
    return frameOf(slots.flatMap((slot) => known.get(slot) ?? []));
  }

  private note(convoyId: string, sighting: Sighting): boolean {
    return (
      keepNewest(slotsOf(this.newest, convoyId), sighting) && keepNewest(slotsOf(this.forMembers, convoyId), sighting)
    );
  }

  private passOn(): void {
    const frames = [...this.forNodes].map(([convoyId, slots]) => [convoyId, frameOf(slots.values())]);
    this.forNodes.clear();
    if (frames.length > 0) this.context.hub.io.serverSideEmit(PASSED_ON, frames);
  }

  private sendFrames(): void {
    const toAll = ++this.frames % EMPTY_FRAME_EVERY === 0;
    for (const convoyId of this.rooms.convoyIds) {
      const slots = this.forMembers.get(convoyId);
      if (slots || toAll) this.rooms.send(convoyId, "position", frameOf(slots?.values()));
    }
    this.forMembers.clear();
  }

  private async store(): Promise<void> {
    const batch = this.forDatabase;
    this.forDatabase = new Map();
    if (batch.size > 0) await storePositions(this.context.pool, batch);
  }
}
