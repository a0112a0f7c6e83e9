import {
  type Convoy,
  type ConvoyMember,
  convoyMemberSchema,
  convoySchema,
  type Seat,
} from "@twotrack/core/contract/convoy";
import type { RosterChange } from "@twotrack/core/contract/convoySocket";
import { unpackFrame } from "@twotrack/core/convoy/frame";
import { z } from "zod";
import { Observable } from "../base/observable";
import type { Given } from "./given";
import { ServerClock } from "./serverClock";

export const ROSTER = {
  name: "convoyRoster",
  schema: z.object({
    convoy: convoySchema,
    members: z.lazy(() => z.compile(z.array(convoyMemberSchema))),
    revision: z.int(),
    offsetMs: z.number(),
  }),
};

export interface RosterState {
  convoy: Convoy;
  members: ConvoyMember[];
  revision: number;
  /** By the server's clock. Ages are counted to this. */
  now: number;
}

/** Who is in the convoy, and where each was last seen. */
export class Roster extends Observable<RosterState> {
  private constructor(
    private readonly given: Given,
    readonly memberId: string,
    readonly serverClock: ServerClock,
    first: Omit<RosterState, "now">,
  ) {
    super({ ...first, now: serverClock.now() });
  }

  static async open(given: Given, { convoy, memberId }: Seat): Promise<Roster> {
    const { offsetMs, ...first } = (await given.records.get(ROSTER, convoy.id)) ?? {
      convoy,
      members: [],
      revision: 0,
      offsetMs: 0,
    };
    return new Roster(given, memberId, new ServerClock(given.device.clock, offsetMs), first);
  }

  get leads(): boolean {
    return this.state.convoy.leaderId === this.memberId;
  }

  member(id: string): ConvoyMember | undefined {
    return this.state.members.find(({ memberId }) => memberId === id);
  }

  change({ revision, convoy, members, slots }: RosterChange): void {
    if (revision <= this.state.revision) return;
    const bySlot = new Map(this.state.members.map((member) => [member.slot, member]));
    for (const member of members) {
      const known = bySlot.get(member.slot);
      const { nickname, vehicleLabel, role } = member;
      bySlot.set(member.slot, known ? { ...known, nickname, vehicleLabel, role } : member);
    }
    this.set({ revision, convoy, members: [...slots].sort((a, b) => a - b).flatMap((slot) => bySlot.get(slot) ?? []) });
  }

  takeFrame(packed: string): void {
    const { now, sightings } = unpackFrame(packed);
    const bySlot = new Map(sightings.map((sighting) => [sighting.slot, sighting]));
    const moved = (member: ConvoyMember): ConvoyMember => {
      const seen = bySlot.get(member.slot);
      if (!seen || seen.seenAt < (member.lastSeen ?? 0)) return member;
      return { ...member, lastLat: seen.lat, lastLon: seen.lon, lastHeading: seen.heading, lastSeen: seen.seenAt };
    };
    this.serverClock.setTo(now);
    this.set({ now, members: this.state.members.map(moved) });
  }

  /** Only for when no frames come: otherwise the phone's clock has no say. */
  letTimePass(): void {
    this.set({ now: this.serverClock.now() });
  }

  keep(): Promise<void> {
    return this.given.records.put(ROSTER, { ...this.state, offsetMs: this.serverClock.offsetMs }, this.state.convoy.id);
  }
}
