import AxeBuilder from "@axe-core/playwright";
import * as de from "../../../mobile/locales/de/index";
import * as en from "../../../mobile/locales/en/index";
import type { App } from "./app";
import { underKeyboard } from "./keyboard";
import { setTextScale } from "./largeText";
import { layoutFaults } from "./layoutFaults";
import type { launchServer } from "./server";
import { expect, test } from "./test";

const LOOKS = {
  light: { words: en, colorScheme: "light", locale: "en-GB", viewport: { width: 390, height: 844 } },
  small: { words: de, colorScheme: "dark", locale: "de-DE", viewport: { width: 360, height: 640 } },
  wide: { words: de, colorScheme: "light", locale: "de-DE", viewport: { width: 740, height: 360 } },
  night: { words: en, colorScheme: "dark", locale: "en-GB", viewport: { width: 740, height: 360 } },
  large: { words: de, colorScheme: "light", locale: "de-DE", viewport: { width: 360, height: 740 } },
  narrow: { words: en, colorScheme: "light", locale: "en-GB", viewport: { width: 360, height: 640 } },
  largeWide: { words: de, colorScheme: "dark", locale: "de-DE", viewport: { width: 740, height: 360 } },
} as const;

/** The largest that Android offers. */
const LARGE_TEXT = 2;

/** What the status bar and the system's own buttons take. */
const SYSTEM_BARS = { light: { top: 47, bottom: 34 }, night: { top: 24, right: 48 } };

const RAW = new RegExp(
  `\\b(${Object.keys(en).join("|")})\\.[a-z]\\w+|[%{]\\{\\w+|\\b(undefined|NaN)\\b|\\[object`,
  "g",
);

/** Saves the screenshot, and fails softly on what axe finds serious, on raw keys and on layout faults, also under a keyboard. */
export async function inspect(app: App, name: string, largeText = false) {
  const { page } = app;
  // Cards fade and slide in, so a fault counts only if it stays.
  await page.waitForTimeout(500);
  await expect(page.locator('[aria-busy="true"]:not([role]):visible')).toHaveCount(0);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(layoutFaults, largeText ? 16 : 30), { message: `${name}: layout`, timeout: 3000 })
    .toEqual([]);
  await app.shot(name);
  expect.soft((await page.locator("body").ariaSnapshot()).match(RAW), `${name}: raw words`).toBeNull();
  async function serious() {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ["violations"] })
      .analyze();
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id} ${nodes[0].html.replace(/ class="[^"]*"/g, "").slice(0, 200)}`);
  }
  if ((await serious()).length) expect.soft(await serious(), `${name}: axe`).toEqual([]);
  await underKeyboard(page, name, () => app.shot(`${name}-keyboard`));
}

/** Matches a name that starts with these words, up to their first placeholder. */
export function starting(words: string) {
  return new RegExp(`^${words.replace(/[%{]\{.*/, "").replace(/[.*+?^$()|[\]\\]/g, "\\$&")}`);
}

interface Tour {
  app: App;
  server: Awaited<ReturnType<typeof launchServer>>;
  anotherPhone: () => Promise<App>;
  words: typeof en;
  largeText: boolean;
  look: (screen: string) => Promise<void>;
}

/** A walk through screens. With `SHOTS_DIR` set it runs in every look, otherwise only in the `usual` ones. */
export function tour(title: string, walk: (tour: Tour) => Promise<void>, usual: (keyof typeof LOOKS)[] = ["small"]) {
  for (const name of process.env.SHOTS_DIR ? Object.keys(LOOKS) : usual) {
    const { words, ...use } = LOOKS[name];
    const largeText = name.startsWith("large");
    test.describe(() => {
      test.use(use);
      test.beforeEach(async ({ page }) => {
        if (largeText) await setTextScale(page, LARGE_TEXT);
        const session = await page.context().newCDPSession(page);
        if (name in SYSTEM_BARS)
          await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SYSTEM_BARS[name] });
      });
      test(`${title} @${name}`, ({ app, server, anotherPhone }) =>
        walk({
          app,
          server,
          anotherPhone,
          words,
          largeText,
          look: (screen) => inspect(app, `${name}-${screen}`, largeText),
        }));
    });
  }
}
