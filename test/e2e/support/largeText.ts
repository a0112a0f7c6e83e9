import type { Page } from "@playwright/test";

/** Runs in the page. Enlarges each text as a phone does: as far as its `Text` or `TextInput` allows. */
function enlarge(scale: number) {
  function growthOf(element: Element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
    while ((fiber = fiber?.return) && typeof fiber.type !== "string") {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>("[dir=auto]")) {
      if (text.matches("input")) {
        text.dataset.size ??= getComputedStyle(text).fontSize;
        text.style.fontSize = `calc(${text.dataset.size} * ${growthOf(text)})`;
      } else text.style.zoom = String(growthOf(text));
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** A browser has no setting for the size of text, and react-native-web always reports the usual one. */
export async function setTextScale(page: Page, scale: number) {
  await page.addInitScript(enlarge, scale);
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: "text/javascript; charset=utf-8",
      body: script.replaceAll("fontScale: 1,", `fontScale: ${scale},`),
    });
  });
}
