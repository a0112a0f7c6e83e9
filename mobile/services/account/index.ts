import type { BaseServices } from "../base";
import { Account } from "./account";
import { Errand } from "./errand";
import { Outbox } from "./outbox";
import { Purchases } from "./purchases";

export interface AccountServices {
  account: Account;
  purchases: Purchases;
  outbox: Outbox;
}

export async function createAccountServices(given: BaseServices): Promise<AccountServices> {
  const account = await Account.open(given);
  const upkeep = new Errand(given, async () => {
    await account.revokeOldTokens();
    await account.refresh();
    await purchases.reconcile();
  });
  const purchases: Purchases = new Purchases(account, given.device.billing, upkeep.run);
  account.store.subscribe(({ token }, before) => token !== before.token && upkeep.run());
  given.words.store.subscribe(upkeep.run);
  given.schedule.afterLaunch(upkeep.run);
  return { account, purchases, outbox: new Outbox(given, account) };
}
