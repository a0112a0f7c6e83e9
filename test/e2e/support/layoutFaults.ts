/** Runs in the page, so it imports nothing. Lists controls and words that are cut off, covered or broken. */
export function layoutFaults(longestWord: number): string[] {
  const CONTROLS = "input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]";
  const SLACK = 2;
  const root = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const faults: string[] = [];

  function nameOf(element: Element) {
    return `"${(element.getAttribute("aria-label") ?? element.textContent).slice(0, 40)}"`;
  }

  function shown(element: Element) {
    const hidden = element.closest("[aria-hidden=true], [inert], [data-testid=map], svg");
    return !hidden && element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  }

  /** What is left of the box inside its parents. It is cut if no scrolling brings the rest. */
  function clip(element: Element, { left, right, top, bottom }: DOMRect) {
    const x = { from: left, to: right, scrolls: false };
    const y = { from: top, to: bottom, scrolls: false };
    let cut = false;
    function narrow(span: typeof x, overflow: string, from: number, to: number) {
      if (overflow === "visible") return;
      span.scrolls ||= overflow === "auto" || overflow === "scroll";
      cut ||= !span.scrolls && (span.from < from - SLACK || span.to > to + SLACK);
      Object.assign(span, { from: Math.max(span.from, from), to: Math.min(span.to, to) });
    }
    for (let parent = element.parentElement; parent !== document.body; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      narrow(x, overflowX, frame.left, frame.right);
      narrow(y, overflowY, frame.top, frame.bottom);
    }
    narrow(x, "hidden", 0, innerWidth);
    narrow(y, "hidden", 0, innerHeight);
    return { x, y, cut };
  }

  /** Probes the middle of the box and of its sides, since most controls are round. */
  function inspect(element: Element, box: DOMRect) {
    const { x, y, cut } = clip(element, box);
    if (cut) return faults.push(`${nameOf(element)} is cut off`);
    if (x.to - x.from < 8 || y.to - y.from < 8) return;
    const [midX, midY] = [(x.from + x.to) / 2, (y.from + y.to) / 2];
    const probes = [midX, x.from + 3, x.to - 3].map((at) => [at, midY]);
    const seeThrough = getComputedStyle(element).pointerEvents === "none";
    for (const [atX, atY] of [...probes, [midX, y.from + 3], [midX, y.to - 3]]) {
      const hit = document.elementFromPoint(atX, atY);
      const cover = hit?.closest(CONTROLS) ?? (seeThrough ? null : hit);
      if (!cover || cover.contains(element) || element.contains(cover) || hit.closest("[data-testid^=toast]")) continue;
      if (cover.matches(CONTROLS) || element.matches(CONTROLS) || cover.textContent)
        return faults.push(`${nameOf(element)} overlaps ${nameOf(cover)}`);
    }
  }

  // To reach a control, Playwright also scrolls views that no finger can.
  for (const view of root.querySelectorAll("div"))
    if (view.scrollTop > 0 && getComputedStyle(view).overflowY === "hidden") view.scrollTop = 0;

  for (const control of root.querySelectorAll(CONTROLS))
    if (shown(control)) inspect(control, control.getBoundingClientRect());

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const label = text.parentElement;
    if (!/\p{L}|\d/u.test(text.textContent) || !shown(label)) continue;
    range.selectNode(text);
    // A label that may end in an ellipsis is cut on purpose.
    const clamped = getComputedStyle(label).overflowX !== "visible";
    inspect(label, (clamped ? label : range).getBoundingClientRect());
    if (clamped) continue;
    for (const { 0: word, index } of text.textContent.matchAll(/(?<![\p{L}\d])\p{L}{2,}(?![\p{L}\d])/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top));
      const hyphenated = text.textContent[index - 1] === "\u00AD";
      if (lines.size > 1 && !hyphenated && word.length <= longestWord && !/@|:\/\//.test(text.textContent))
        faults.push(`"${word}" is broken in two`);
    }
  }
  return [...new Set(faults)];
}
