import type { Product } from "@twotrack/core/contract/user";
import { DAY_MS } from "@twotrack/core/geo/units";
import { TRIAL_DAYS } from "@twotrack/core/premium/limits";
import type { Billing } from "@twotrack/mobile/device/types/billing";
import type { Secrets } from "@twotrack/mobile/device/types/secrets";

export const RECEIPT_KEY = "standin.receipt";
const DAYS: Record<Product, number> = { trial: TRIAL_DAYS, premium: 365 };

/** The dev server believes whatever such a receipt says. */
export function receiptFor(product: Product, id: string, startedAt: number = Date.now()): string {
  return JSON.stringify({ id, product, startedAt, expiresAt: startedAt + DAYS[product] * DAY_MS });
}

/** A store that charges nothing, and remembers the phone's last purchase. */
export function simulatedBilling(secrets: Secrets, uuid: () => string): Billing {
  return {
    getStatus: async () => ({ receipt: await secrets.get(RECEIPT_KEY), yearlyPrice: "€39.99" }),
    async purchase(product) {
      const receipt = receiptFor(product, uuid());
      await secrets.set(RECEIPT_KEY, receipt);
      return receipt;
    },
    restore: () => secrets.get(RECEIPT_KEY),
  };
}
