import type { Product } from "@twotrack/core/contract/user";

export interface BillingStatus {
  /** Of the subscription that is running, if any. */
  receipt: string | null;
  /** As the store writes it, with its currency. */
  yearlyPrice: string;
}

/** An app store's billing. Only the server reads a receipt. */
export interface Billing {
  /** Asks nothing of the driver. */
  getStatus(): Promise<BillingStatus>;
  /** The receipt, or null when the driver backed out. */
  purchase(product: Product): Promise<string | null>;
  /** The receipt of an earlier purchase, or null when there is none. May ask for the store's password. */
  restore(): Promise<string | null>;
}
