import type { App } from "./app";
import { expect } from "./test";

export const LONG_NAME = "Herbstausfahrt der Geländewagenfreunde über den alten Grenzkamm";
export const LONG_NICKNAME = "Besenwagen mit der Seilwinde";

export function fill({ page }: App, field: string | RegExp, text: string) {
  return page.getByRole("textbox", { name: field, exact: true }).fill(text);
}

export function choose({ page }: App, option: string | RegExp) {
  return page.getByRole("radio", { name: option, exact: true }).click();
}

export async function hold(app: App, button: string, until: () => Promise<unknown>) {
  await app.button(button).hover();
  await app.page.mouse.down();
  await until();
  await app.page.mouse.up();
}

/** Taps a button of the open dialog, and waits for that to close. */
export async function answer({ page }: App, button: string) {
  await page.getByRole("dialog").getByRole("button", { name: button, exact: true }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** Goes back, is asked about what that would lose, and stays. */
export async function nearlyLeave(app: App) {
  await app.tap("Back");
  await expect(app.page.getByRole("dialog")).toContainText("Discard what you entered?");
  await answer(app, "Cancel");
}

type Ability = "foreground" | "background" | "camera" | "microphone" | "notifications";

export function permit({ page }: App, state: "granted" | "refused", ...abilities: Ability[]) {
  return page.evaluate(
    ([state, abilities]) => {
      const { phone } = window.simulator;
      phone.inSettings(() => {
        for (const ability of abilities) (phone.receiver.permissions[ability] ?? phone[ability].allowed).set(state);
      });
    },
    [state, abilities],
  );
}
