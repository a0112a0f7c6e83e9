import type { Services } from "@twotrack/mobile/services";
import { RECEIPT_KEY } from "./billing";

type Phone = Pick<Services, "account" | "device">;

export interface Letter {
  to: string;
  subject: string;
}

/** What the dev server would have mailed, the latest first. */
export async function readMailbox(serverUrl: string): Promise<Letter[]> {
  return (await (await fetch(`${serverUrl}/dev/mailbox`)).json()) as Letter[];
}

export async function mailedCode(serverUrl: string, email: string): Promise<string> {
  const letter = (await readMailbox(serverUrl)).find(({ to }) => to === email);
  return /\d+/.exec(letter?.subject ?? "")?.[0] ?? "";
}

/** Goes through the real sign-in, with the code from the mailbox. */
export async function signInAs({ account, device }: Phone, email: string): Promise<void> {
  await account.requestCode(email);
  await account.signIn(email, await mailedCode(device.serverUrl, email));
}

/** A guest keeps what they made, and another account signs out first. */
export async function switchAccount(phone: Phone, email: string): Promise<void> {
  if (phone.account.isSignedIn && phone.account.state.email === email) return;
  if (phone.account.accountId) await phone.account.signOut();
  await signInAs(phone, email);
}

/** As when a subscription runs out, in the store and on the server. */
export async function endPremium({ account, device }: Phone): Promise<void> {
  await device.secrets.remove(RECEIPT_KEY);
  await fetch(`${device.serverUrl}/dev/premium/${account.accountId}`, { method: "DELETE" });
  await account.refresh();
}
