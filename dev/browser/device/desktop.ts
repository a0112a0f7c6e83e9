import type { Desktop } from "../../standins/exchange";

export const desktop: Desktop = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        if (!file) return resolve(null);
        resolve({ name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) });
      };
      document.body.appendChild(input).click();
    }),
  download({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
  // A page without the focus may not copy. The simulator's log shows the text all the same.
  copy: async (text) => navigator.clipboard?.writeText(text).catch(() => undefined),
};
