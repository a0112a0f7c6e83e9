import { randomUUID } from "node:crypto";
import type { NewConvoy, Seat } from "@twotrack/core/contract/convoy";
import { INVITE_ALPHABET, INVITE_LENGTH } from "@twotrack/core/convoy/invite";
import { allowsAnother, hasPremium } from "@twotrack/core/premium/limits";
import type { Pool, PoolClient } from "pg";
import { transaction } from "../../config/database";
import { Refusal } from "../../middlewares/errors";
import { countConvoysLed, insertConvoy, lockConvoy, markEnded, setLeader } from "../../models/convoy/convoys";
import {
  type Member,
  membersCallingForHelp,
  membersOf,
  seatMember,
  seatsOf,
  unseatMember,
} from "../../models/convoy/members";
import { lockUser } from "../../models/users";
import { enforceLimit } from "../premium";
import { randomCode } from "../randomCode";

export function newInviteCode(): string {
  return randomCode(INVITE_ALPHABET, INVITE_LENGTH);
}

/** A repeat with the same id gives the same seat. */
export function foundConvoy(pool: Pool, userId: string, { id, name, ...driver }: NewConvoy): Promise<Seat> {
  return transaction(pool, async (client) => {
    const user = await lockUser(client, userId);
    const known = (await seatsOf(client, userId)).find(({ convoy }) => convoy.id === id);
    if (known) return known;
    if (await lockConvoy(client, id)) throw new Refusal(409, "common.badRequest");
    enforceLimit(user, "activeConvoys", await countConvoysLed(client, userId));
    const leaderId = randomUUID();
    await insertConvoy(client, { id, name, leaderId, inviteCode: newInviteCode() }, userId);
    return seatMember(client, { ...driver, id: leaderId, convoyId: id, userId });
  });
}

/** Makes a change that only the leader of a convoy under way may make. */
export function asLeader(
  pool: Pool,
  convoyId: string,
  userId: string,
  change: (client: PoolClient) => Promise<void>,
): Promise<void> {
  return transaction(pool, async (client) => {
    const convoy = await lockConvoy(client, convoyId);
    if (convoy?.leaderUserId !== userId) throw new Refusal(403, "convoy.notLeader");
    if (!convoy.active) throw new Refusal(410, "convoy.ended");
    await change(client);
  });
}

async function follower(client: PoolClient, convoyId: string, memberId: string): Promise<Member> {
  const member = (await membersOf(client, convoyId)).find(({ id, status }) => id === memberId && status === "present");
  if (!member) throw new Refusal(404, "convoy.memberGone");
  if (member.leads) throw new Refusal(409, "convoy.leaderStays");
  return member;
}

export async function removeMember(client: PoolClient, convoyId: string, memberId: string): Promise<void> {
  const member = await follower(client, convoyId, memberId);
  if ((await membersCallingForHelp(client, convoyId)).includes(memberId)) throw new Refusal(409, "convoy.sosActive");
  await unseatMember(client, member, "removed");
}

export async function handOver(client: PoolClient, convoyId: string, memberId: string): Promise<void> {
  const member = await follower(client, convoyId, memberId);
  const user = await lockUser(client, member.userId);
  const named = { name: member.nickname };
  if (user.isGuest) throw new Refusal(409, "convoy.heirIsGuest", named);
  if (!allowsAnother("activeConvoys", await countConvoysLed(client, user.id), hasPremium(user, Date.now())))
    throw new Refusal(409, "convoy.heirLeadsAnother", named);
  await setLeader(client, member);
}

export async function endConvoy(client: PoolClient, convoyId: string): Promise<void> {
  if ((await membersCallingForHelp(client, convoyId)).length > 0) throw new Refusal(409, "convoy.sosActive");
  await markEnded(client, convoyId);
}
