import type { ConvoyMember } from "@twotrack/core/contract/convoy";
import { FAR_BEHIND_M, isGrey, placeOf, type Worry, worryAbout } from "@twotrack/core/convoy/presence";
import { metresAlong } from "@twotrack/core/convoy/trail";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import pLimit from "p-limit";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { Wording } from "../base/words";
import { type Given, tellDriver } from "./given";
import type { Roster, RosterState } from "./roster";
import type { Trail } from "./trail";

/** After this long without a frame the server itself may have been away, so the others get time to come back too. */
const OUTAGE_MS = 90_000;
const COMING_BACK_MS = 30_000;

interface LookoutState {
  /** By member id. Empty until there is a trail, and on a member's phone while its screen is off. */
  alongM: Map<string, number>;
  /** By member id. Only the leader has any. */
  worries: Map<string, Worry>;
}

export function worryText({ t }: Wording, worry: Worry, members: ConvoyMember[]): string {
  return t(`convoy.worry.${worry}`, { count: members.length, name: members[0].nickname, metres: FAR_BEHIND_M });
}

/** Places everyone along the trail, and tells the leader of those who drop back or fall silent. */
export class Lookout extends Observable<LookoutState> {
  private readonly inTurn = pLimit(1);
  private line?: RouteLine;
  private placed = new WeakMap<ConvoyMember, number>();
  private lookedAt = 0;
  private patientUntil = 0;

  constructor(
    private readonly given: Given,
    private readonly roster: Roster,
    private readonly trail: Trail,
  ) {
    super({ alongM: new Map(), worries: new Map() });
  }

  /** For when no frame is to be waited for: with no signal, and when the screen comes on. */
  place(): Promise<void> {
    return this.inTurn(async () => this.set({ alongM: await this.placeAll(this.roster.state) }));
  }

  /** Runs on the server's frames alone, so a phone with no signal never takes its own silence for the others'. */
  look(): Promise<void> {
    const { state } = this.roster;
    return this.inTurn(() => this.lookAt(state));
  }

  private async lookAt(seen: RosterState): Promise<void> {
    const { members, now } = seen;
    if (this.lookedAt > 0 && now - this.lookedAt > OUTAGE_MS) this.patientUntil = now + COMING_BACK_MS;
    this.lookedAt = now;
    const before = this.state.worries;
    const alongM = await this.placeAll(seen);
    const worries = now < this.patientUntil ? before : this.worriesGiven(seen, alongM);
    this.set({ alongM, worries });
    for (const worry of ["grey", "behind"] as const) {
      const news = members.filter(({ memberId }) => worries.get(memberId) === worry && before.get(memberId) !== worry);
      if (news.length > 0) tellDriver(this.given, `convoy-${worry}`, worryText(this.given.words.state, worry, news));
    }
  }

  private worriesGiven(state: RosterState, alongM: Map<string, number>): Map<string, Worry> {
    const { leads, memberId: ownId } = this.roster;
    const worries = new Map<string, Worry>();
    for (const member of leads ? state.members : []) {
      const { memberId, lastSeen } = member;
      if (memberId === ownId || lastSeen === null) continue;
      const worry = worryAbout(
        isGrey(member, state.now),
        metresAhead(alongM, memberId, ownId),
        this.state.worries.get(memberId),
      );
      if (worry) worries.set(memberId, worry);
    }
    return worries;
  }

  private async placeAll({ members }: RosterState): Promise<Map<string, number>> {
    const pace = paceOn(this.given.device.clock);
    const { points } = this.trail.state;
    const alongM = new Map<string, number>();
    if (points.length < 2 || !(this.roster.leads || this.given.device.onScreen.current())) return alongM;
    // On a trail that has only grown, those who have not moved are where they were.
    if (!this.line?.grewInto(points)) this.placed = new WeakMap();
    if (this.line?.points !== points) this.line = new RouteLine(points, this.line);
    for (const member of members) {
      const place = placeOf(member.lastLat, member.lastLon);
      if (!place) continue;
      const beforeM = member.role === "leader" ? undefined : this.state.alongM.get(member.memberId);
      const known = this.placed.get(member);
      const metres = known ?? metresAlong(this.line, place, member.lastHeading, beforeM);
      this.placed.set(member, metres);
      alongM.set(member.memberId, metres);
      if (known === undefined) await pace();
    }
    return alongM;
  }
}

/** Negative when behind. */
export function metresAhead(alongM: Map<string, number>, memberId: string, ofId: string): number | undefined {
  const [theirs, ours] = [alongM.get(memberId), alongM.get(ofId)];
  return theirs === undefined || ours === undefined ? undefined : theirs - ours;
}
