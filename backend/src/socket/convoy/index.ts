import { entrySchema, positionSchema, seatedSchema, type Welcome } from "@twotrack/core/contract/convoySocket";
import { Refusal } from "../../middlewares/errors";
import { changesSince } from "../../models/convoy/changes";
import { leaveConvoy } from "../../services/convoy/membership";
import type { LiveContext } from "../hub";
import { Positions } from "./positions";
import { announceChange, Rooms } from "./rooms";
import { seated } from "./seated";
import { serveSos } from "./sos";
import { serveTrail } from "./trail";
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

  serveTrail(context);
  serveSos(context);
  serveVoice(context);
}
