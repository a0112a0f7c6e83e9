import type { TrailHead, TrailPiece } from "@twotrack/core/contract/convoySocket";
import { headAfter } from "@twotrack/core/convoy/trail";
import { getOrMake } from "@twotrack/core/work/collections";
import pLimit, { type LimitFunction } from "p-limit";
import { changesSince, latestRevisions } from "../../models/convoy/changes";
import type { Member } from "../../models/convoy/members";
import { trailFrom } from "../../models/convoy/trail";
import type { Client, Hub, LiveContext } from "../hub";

interface Room {
  /** All up to here has been passed on. */
  revision: number;
  trail?: TrailHead;
  clients: Set<Client>;
  inOrder: LimitFunction;
  readIsDue?: boolean;
}

interface TrailNews {
  convoyId: string;
  revision: number;
  piece: TrailPiece;
}

const TRAIL_GREW = "convoy_trail_grew";
const CHANGED = "convoy_changed";
const POLL_MS = 2000;

/** Has every node pass on what was just stored. */
export function announceChange(hub: Hub, convoyId: string): void {
  hub.tellNodes(CHANGED, convoyId);
}

/** The commonest change comes with its announcement, so that a node that is up to date need not read it. */
export function announceTrail(hub: Hub, news: TrailNews): void {
  hub.tellNodes(TRAIL_GREW, JSON.stringify(news));
}

/** The members connected to this node. What they hear is read from the database, so a lost broadcast only delays it. */
export class Rooms {
  private readonly rooms = new Map<string, Room>();
  private readonly members = new Map<Client, Member>();

  constructor(private readonly context: LiveContext) {
    const { hub } = context;
    hub.io.on("connection", (client) => client.on("disconnect", () => this.exit(client)));
    hub.hearNodes(CHANGED, (convoyId: string) => this.refresh(convoyId));
    hub.hearNodes(TRAIL_GREW, (news) => this.passOnTrail(JSON.parse(news) as TrailNews));
    hub.every(POLL_MS, () => this.poll());
  }

  get convoyIds(): string[] {
    return [...this.rooms.keys()];
  }

  memberOn(client: Client): Member | undefined {
    return this.members.get(client);
  }

  enter(client: Client, member: Member): void {
    if (this.members.get(client)?.convoyId !== member.convoyId) this.exit(client);
    if (client.disconnected) return;
    const open = (): Room => ({ revision: member.convoyRevision, clients: new Set(), inOrder: pLimit(1) });
    getOrMake(this.rooms, member.convoyId, open).clients.add(client);
    this.members.set(client, member);
    void client.join(`convoy:${member.convoyId}`);
  }

  exit(client: Client): void {
    const convoyId = this.members.get(client)?.convoyId;
    if (!convoyId) return;
    const clients = this.rooms.get(convoyId)?.clients;
    clients?.delete(client);
    if (clients?.size === 0) this.rooms.delete(convoyId);
    this.members.delete(client);
    void client.leave(`convoy:${convoyId}`);
  }

  send(convoyId: string, event: string, payload: unknown): void {
    this.context.hub.io.local.to(`convoy:${convoyId}`).emit(event, payload);
  }

  private async poll(): Promise<void> {
    const rooms = [...this.rooms];
    if (rooms.length === 0) return;
    const latest = await latestRevisions(this.context.pool, this.convoyIds);
    for (const [convoyId, { revision }] of rooms)
      if ((latest.get(convoyId) ?? Infinity) > revision) this.refresh(convoyId);
  }

  private refresh(convoyId: string): void {
    const room = this.rooms.get(convoyId);
    // One that has yet to start will find this change too.
    if (!room || room.readIsDue) return;
    room.readIsDue = true;
    room
      .inOrder(() => {
        room.readIsDue = false;
        return this.passOn(convoyId, room);
      })
      .catch(({ message }: Error) => this.context.logger.warn(`A convoy's news could not be read: ${message}`));
  }

  private passOnTrail({ convoyId, revision, piece }: TrailNews): void {
    const room = this.rooms.get(convoyId);
    void room?.inOrder(() => {
      if (revision <= room.revision) return;
      if (revision > room.revision + 1) return this.refresh(convoyId);
      room.revision = revision;
      room.trail = headAfter(piece);
      this.send(convoyId, "trail", piece);
    });
  }

  private async passOn(convoyId: string, room: Room): Promise<void> {
    const since = room.revision;
    const changes = await changesSince(this.context.pool, convoyId, { roster: since, voice: since, alerts: since });
    if (!changes?.roster.convoy.active) return this.turnOut(room, [], "convoy.ended");
    const { revision, roster, alerts, voice, trail } = changes;
    room.revision = revision;
    if (roster.revision > since) {
      this.turnOut(room, roster.slots, "convoy.notMember");
      this.send(convoyId, "roster", roster);
    }
    for (const alert of alerts) this.send(convoyId, alert.status === "active" ? "sos" : "sos_resolved", alert);
    for (const note of voice) this.send(convoyId, "voice", note);

    // Phones fetch whatever they lack before a piece, so the last point will do where nothing is known.
    const from = room.trail?.trailId === trail.trailId ? room.trail.length : trail.length - 1;
    room.trail = trail;
    if (trail.trailId && from < trail.length)
      this.send(convoyId, "trail", await trailFrom(this.context.pool, convoyId, from));
  }

  private turnOut(room: Room, stayingSlots: number[], code: string): void {
    const staying = new Set(stayingSlots);
    for (const client of room.clients) {
      const member = this.members.get(client);
      if (!member || staying.has(member.slot)) continue;
      this.exit(client);
      client.emit("convoy_closed", { code, params: { convoyId: member.convoyId } });
    }
  }
}
