import {
  entrySchema,
  positionSchema,
  seatedSchema,
  trailQuerySchema,
  trailUploadSchema,
  type Welcome,
} from "@twotrack/core/contract/convoySocket";
import { Refusal } from "../../middlewares/errors";
import { changesSince } from "../../models/convoy/changes";
import { extendTrail, trailFrom } from "../../models/convoy/trail";
import { leaveConvoy } from "../../services/convoy/membership";
import type { LiveContext } from "../hub";
import { Positions } from "./positions";
import { announceChange, Rooms } from "./rooms";
import { seated } from "./seated";
import { serveSos } from "./sos";
import { serveVoice } from "./voice";

export function serveConvoys(context: LiveContext): void {
  const { hub, pool, logger, pushGateway } = context;
  const rooms = new Rooms(context);
  const positions = new Positions(context, rooms);

  hub.on("convoy_enter", { schema: entrySchema, perMinute: 60 }, async (client, entry): Promise<Welcome> => {
    const member = await seated(pool, entry);
    const { convoyId } = member;
    // The room comes first, so that nothing falls between what is read here and what is passed on later.
    rooms.enter(client, member);
    const changes = await changesSince(pool, convoyId, { roster: entry.rosterRevision, voice: entry.voiceRevision });
    if (!changes?.roster.slots.includes(member.slot)) {
      rooms.exit(client);
      throw new Refusal(403, "convoy.notMember");
    }
    if (entry.pushToken)
      pushGateway
        ?.register({ value: entry.pushToken, convoyId, memberId: member.id })
        .catch(({ message }: Error) => logger.warn(`A push token was not registered: ${message}`));
    return { ...changes, frame: await positions.overview(convoyId, changes.roster.slots) };
  });

  hub.on("convoy_leave", { schema: seatedSchema, perMinute: 20 }, async (_client, { key }) => {
    const convoyId = await leaveConvoy(pool, key);
    if (convoyId) announceChange(hub, convoyId);
  });

  // Far above one in 5 s, because a phone hands over the fixes of a while in one batch.
  hub.on("position", { schema: positionSchema, perMinute: 300 }, (client, position) => {
    const member = rooms.memberOn(client);
    if (!member) throw new Refusal(403, "convoy.notMember");
    positions.take(member, position);
  });

  hub.on("trail", { schema: trailUploadSchema, perMinute: 300 }, async (_client, piece) => {
    const { convoyId, leads } = await seated(pool, piece);
    if (!leads) throw new Refusal(403, "convoy.notLeader");
    const head = await extendTrail(pool, convoyId, piece);
    announceChange(hub, convoyId);
    return head;
  });

  hub.on("trail_piece", { schema: trailQuerySchema, perMinute: 600 }, async (_client, query) =>
    trailFrom(pool, (await seated(pool, query)).convoyId, query.from),
  );

  serveSos(context);
  serveVoice(context);
}
