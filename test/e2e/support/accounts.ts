import { mailedCode } from "../../../dev/standins/logins";
import { newEmail } from "../../support/accounts";
import type { App } from "./app";

/** Signs in behind the screens, and returns the address. */
export async function signIn({ page }: App, email = newEmail()) {
  await page.evaluate((email) => window.simulator.services.account.requestCode(email), email);
  const code = await mailedCode(await page.evaluate(() => window.simulator.phone.device.serverUrl), email);
  await page.evaluate(([email, code]) => window.simulator.services.account.signIn(email, code), [email, code]);
  return email;
}

/** Signs in first if need be. */
export async function givePremium(app: App) {
  if (!(await app.page.evaluate(() => window.simulator.services.account.isSignedIn))) await signIn(app);
  await app.page.evaluate(() => window.simulator.services.purchases.buy("premium"));
}

/** Fills in the sign-in sheet that is open, and returns the address. */
export async function answerSignIn(app: App, email = newEmail()) {
  const { page } = app;
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await app.tap("Send code");
  const field = page.getByRole("textbox", { name: "Code", exact: true });
  await field.waitFor();
  await field.fill(await mailedCode(await page.evaluate(() => window.simulator.phone.device.serverUrl), email));
  await field.waitFor({ state: "detached" });
  return email;
}
