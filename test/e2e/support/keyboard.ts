import { expect, type Page } from "@playwright/test";

/** With its row of suggestions. */
const KEYBOARD_HEIGHT = { upright: 300, sideways: 200 };

/** Leaves the app what a keyboard would. Each field and the form's last button must then still come into view. */
export async function underKeyboard(page: Page, name: string, whileOpen: () => Promise<void>) {
  const form = (await page.getByRole("dialog").count()) ? page.getByRole("dialog").last() : page;
  const fields = await form.getByRole("textbox").all();
  if (fields.length === 0) return;
  const { width, height } = page.viewportSize();
  const left = height - KEYBOARD_HEIGHT[width > height ? "sideways" : "upright"];
  // A smaller viewport would also change the window's size, which a phone's keyboard does not.
  const keyboard = await page.addStyleTag({
    content: `#root, [aria-modal] { flex: none; height: ${left}px !important; overflow: hidden }`,
  });
  await page.waitForTimeout(100);
  for (const control of [form.getByRole("button").last(), ...fields]) {
    await control.evaluate((element) => element.scrollIntoView({ block: "nearest" }));
    const box = await control.boundingBox();
    await expect
      .soft(control, `${name}: keyboard`)
      .toBeInViewport({ ratio: Math.min(44 / box.height, 1), timeout: 2000 });
  }
  await whileOpen();
  await keyboard.evaluate((style: Element) => style.remove());
}
