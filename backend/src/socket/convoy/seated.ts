import type { Pool } from "pg";
import { Refusal } from "../../middlewares/errors";
import { type Member, memberWithKey } from "../../models/convoy/members";

/** The member whose key this is, if they are still in a convoy that is still going. */
export async function seated(pool: Pool, { key }: { key: string }): Promise<Member> {
  const member = await memberWithKey(pool, key);
  if (!member || member.convoyEnded) throw new Refusal(410, "convoy.ended");
  if (member.status !== "present") throw new Refusal(403, "convoy.notMember");
  return member;
}
