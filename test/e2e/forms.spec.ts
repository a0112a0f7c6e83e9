import { signIn } from "./support/accounts";
import { answer, fill } from "./support/hands";
import { expect, test } from "./support/test";

test("forms lead from field to field, and ask before what was typed is lost", async ({ app }) => {
  const { page } = app;
  const field = (name: string | RegExp) => page.getByRole("textbox", { name, exact: true });
  await signIn(app);
  await app.tab("Events");
  await app.tap(/^Organise/);
  await answer(app, "Cancel");
  await app.tap(/^Organise/);
  await app.tap("Save");
  await expect(field("Name")).toBeFocused();
  await expect(app.text("Type a name.")).toBeInViewport();
  await fill(app, "Name", "Autumn run");
  await page.keyboard.press("Enter");
  await expect(page.locator(":focus")).toHaveAttribute("inputmode", "decimal");
  await app.tap("Cancel");
  await app.tap("Keep editing");
  await expect(field("Name")).toHaveValue("Autumn run");
  await page.keyboard.press("Escape");
  await answer(app, "Discard");

  await app.tab("Convoy");
  await app.tap(/^Type/);
  await page.getByRole("textbox").first().fill("ABCD");
  await app.tap("Back");
  await answer(app, "Cancel");
  await expect(page.getByRole("textbox").first()).toHaveValue("ABCD");
  await app.tap("Back");
  await answer(app, "Discard");
  await expect(page.getByRole("textbox")).toHaveCount(0);
});
