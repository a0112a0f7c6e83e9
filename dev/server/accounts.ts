import type { Context } from "@twotrack/backend/context";
import type { Mail } from "@twotrack/backend/services/mailer";
import type { Purchase } from "@twotrack/backend/services/premium";
import { productSchema } from "@twotrack/core/contract/user";
import type { Express } from "express";
import type { Pool } from "pg";
import { z } from "zod";

const MOST_MAILS = 500;
const purchaseSchema = z.object({
  id: z.string(),
  product: productSchema,
  startedAt: z.number(),
  expiresAt: z.number(),
});

async function verify(receipt: string): Promise<Purchase | null> {
  try {
    return purchaseSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}

/** A mailbox and a store, with the simulator's routes to them. */
export function accountStandIns(
  host: Express,
  pool: Pool,
): Pick<Context, "tokenSecret" | "mailer" | "receiptVerifier"> {
  let mails: Mail[] = [];
  host.get("/dev/mailbox", (_request, response) => void response.json(mails));
  host.delete("/dev/premium/:userId", async ({ params }, response) => {
    await pool.query(
      `WITH ended AS (UPDATE purchases SET expires_at = now() - interval '1 hour' WHERE user_id = $1)
       UPDATE users SET premium_until = now() - interval '1 hour' WHERE id = $1`,
      [params.userId],
    );
    response.sendStatus(204);
  });
  return {
    tokenSecret: "known to everyone, so good only for development",
    mailer: { send: async (mail) => void (mails = [mail, ...mails].slice(0, MOST_MAILS)) },
    receiptVerifier: { verify },
  };
}
