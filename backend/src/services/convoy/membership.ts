import { randomUUID } from "node:crypto";
import type { Join, Seat } from "@twotrack/core/contract/convoy";
import { typedCode } from "@twotrack/core/convoy/invite";
import { MAX_MEMBERS } from "@twotrack/core/convoy/limits";
import type { Pool } from "pg";
import { transaction } from "../../config/database";
import { Refusal } from "../../middlewares/errors";
import { activeConvoyWithCode, lockConvoy } from "../../models/convoy/convoys";
import { membersOf, memberWithKey, seatMember, unseatMember } from "../../models/convoy/members";

export async function invitedConvoy(pool: Pool, text: string): ReturnType<typeof activeConvoyWithCode> {
  const code = typedCode(text);
  return code ? activeConvoyWithCode(pool, code) : undefined;
}

/** Joining twice gives the same seat. */
export async function joinConvoy(pool: Pool, userId: string, { code, ...driver }: Join): Promise<Seat> {
  const convoy = await invitedConvoy(pool, code);
  if (!convoy) throw new Refusal(404, "convoy.wrongCode");
  return transaction(pool, async (client) => {
    if (!(await lockConvoy(client, convoy.id))?.active) throw new Refusal(410, "convoy.ended");
    const members = await membersOf(client, convoy.id);
    const known = members.find((member) => member.userId === userId);
    if (known?.status === "removed") throw new Refusal(403, "convoy.removed");
    if (members.filter((member) => member.status === "present" && member !== known).length >= MAX_MEMBERS)
      throw new Refusal(409, "convoy.full", { limit: MAX_MEMBERS });
    return seatMember(client, { ...driver, id: known?.id ?? randomUUID(), convoyId: convoy.id, userId });
  });
}

/** Returns the convoy that was left, if the key was still good for one. */
export async function leaveConvoy(pool: Pool, key: string): Promise<string | undefined> {
  const convoyId = (await memberWithKey(pool, key))?.convoyId;
  if (!convoyId) return undefined;
  return transaction(pool, async (client) => {
    await lockConvoy(client, convoyId);
    const member = await memberWithKey(client, key);
    if (member?.status !== "present" || member.convoyEnded) return undefined;
    if (member.leads) throw new Refusal(409, "convoy.leaderStays");
    await unseatMember(client, member, "left");
    return convoyId;
  });
}
