import { aboutAlertSchema, type SosCall, sosCallSchema } from "@twotrack/core/contract/convoySocket";
import { MAX_ACTIVE_ALERTS_EACH } from "@twotrack/core/convoy/limits";
import { Refusal } from "../../middlewares/errors";
import * as alerts from "../../models/convoy/alerts";
import { type Member, membersOf } from "../../models/convoy/members";
import type { LiveContext } from "../hub";
import { announceChange } from "./rooms";
import { seated } from "./seated";

export function serveSos({ hub, pool, logger, pushGateway }: LiveContext): void {
  async function push(sender: Member, { id, lat, lon }: SosCall): Promise<void> {
    if (!pushGateway) return;
    const members = await membersOf(pool, sender.convoyId);
    const memberIds = members.flatMap((member) =>
      member.status === "present" && member.id !== sender.id ? member.id : [],
    );
    await pushGateway.send(sender.convoyId, { memberIds, sos: { id, lat, lon, senderName: sender.nickname } });
  }

  // This allowance is the SOS's own, so no amount of other traffic can use it up.
  hub.on("sos", { schema: sosCallSchema, perMinute: 60 }, async (_client, call) => {
    const sender = await seated(pool, call);
    if ((await alerts.countOtherActiveAlerts(pool, sender, call.id)) >= MAX_ACTIVE_ALERTS_EACH)
      throw new Refusal(409, "convoy.sosActive");
    if (!(await alerts.storeAlert(pool, sender, call))) return;
    announceChange(hub, sender.convoyId);
    push(sender, call).catch(({ message }: Error) => logger.warn(`An SOS was not pushed: ${message}`));
  });

  hub.on("sos_seen", { schema: aboutAlertSchema, perMinute: 120 }, async (_client, about) => {
    const member = await seated(pool, about);
    await alerts.markAlertSeen(pool, member, about.id);
    announceChange(hub, member.convoyId);
  });

  hub.on("sos_resolved", { schema: aboutAlertSchema, perMinute: 60 }, async (_client, about) => {
    const member = await seated(pool, about);
    const senderId = await alerts.alertSender(pool, member.convoyId, about.id);
    // The sender called it off before it ever arrived.
    if (!senderId) return;
    if (senderId !== member.id && !member.leads) throw new Refusal(403, "convoy.notYourSos");
    await alerts.markAlertResolved(pool, member.convoyId, about.id);
    announceChange(hub, member.convoyId);
  });
}
