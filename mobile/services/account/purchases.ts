import { AppError } from "@twotrack/core/contract/error";
import type { Product } from "@twotrack/core/contract/user";
import type { Billing } from "../../device/types/billing";
import { isPassing } from "../base/api";
import type { Account } from "./account";

/** Carries the store's receipts to the server, which alone grants Premium. */
export class Purchases {
  /** The account and receipt that the server last answered for. */
  private settled = "";

  constructor(
    private readonly account: Account,
    private readonly billing: Billing | undefined,
    private readonly retryLater: () => void,
  ) {}

  async yearlyPrice(): Promise<string> {
    return (await this.store().getStatus()).yearlyPrice;
  }

  async buy(product: Product): Promise<void> {
    // Nobody should pay while the server can't record it, or for a trial that was used on another phone.
    await this.account.refresh();
    if (!this.account.isSignedIn) throw new AppError("account.signInNeeded");
    if (product === "trial" && this.account.state.user?.trialStartedAt) throw new AppError("premium.trialUsed");
    const receipt = await this.store().purchase(product);
    if (!receipt) return;
    await this.redeem(receipt).catch((cause: unknown) => {
      if (!isPassing(cause)) throw cause;
      this.retryLater();
      throw new AppError("premium.pending", {}, { cause });
    });
  }

  async restore(): Promise<void> {
    const receipt = await this.store().restore();
    if (receipt) await this.redeem(receipt);
    if (!this.account.isPremium) throw new AppError("premium.nothingToRestore");
  }

  /** Passes on a renewal, or a purchase that the server never heard of. */
  async reconcile(): Promise<void> {
    if (!this.billing || !this.account.isSignedIn) return;
    const { receipt } = await this.billing.getStatus();
    if (!receipt || this.settled === this.keyOf(receipt)) return;
    await this.redeem(receipt).catch((error: unknown) => {
      if (isPassing(error)) throw error;
      this.settled = this.keyOf(receipt);
    });
  }

  private async redeem(receipt: string): Promise<void> {
    const key = this.keyOf(receipt);
    await this.account.redeem(receipt);
    this.settled = key;
  }

  private keyOf(receipt: string): string {
    return `${this.account.accountId} ${receipt}`;
  }

  private store(): Billing {
    if (!this.billing) throw new AppError("premium.unavailable");
    return this.billing;
  }
}
