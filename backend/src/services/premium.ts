import type { Product, User } from "@twotrack/core/contract/user";
import { allowsAnother, hasPremium, type Limit, limitCode } from "@twotrack/core/premium/limits";
import { transaction } from "../config/database";
import type { Context } from "../context";
import { Refusal } from "../middlewares/errors";
import { claimPurchase, recordPremium } from "../models/purchases";
import { lockUser } from "../models/users";

export interface Purchase {
  /** The store's own id, the same for every renewal. */
  id: string;
  product: Product;
  startedAt: number;
  expiresAt: number;
}

export interface ReceiptVerifier {
  /** The purchase as the store has it now, or null for a receipt that it does not accept. */
  verify(receipt: string): Promise<Purchase | null>;
}

/** Refuses one more to a user who has `used` of them. Count in a transaction, after `lockUser`. */
export function enforceLimit(user: User, limit: Limit, used: number = 0): void {
  if (!allowsAnother(limit, used, hasPremium(user, Date.now()))) throw new Refusal(402, limitCode(limit));
}

export async function redeemReceipt(
  { pool, receiptVerifier }: Context,
  userId: string,
  receipt: string,
): Promise<User> {
  if (!receiptVerifier) throw new Refusal(409, "premium.unavailable");
  const purchase = await receiptVerifier.verify(receipt);
  if (!purchase) throw new Refusal(422, "premium.receiptRefused");
  return transaction(pool, async (client) => {
    const { trialStartedAt } = await lockUser(client, userId);
    const claim = await claimPurchase(client, userId, purchase);
    const isTrial = purchase.product === "trial";
    if (claim === "taken") throw new Refusal(409, "premium.receiptTaken");
    if (isTrial && claim === "new" && trialStartedAt !== null) throw new Refusal(409, "premium.trialUsed");
    return recordPremium(client, userId, isTrial ? new Date(purchase.startedAt) : null);
  });
}
