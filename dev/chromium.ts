import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function chromiumPath(): string {
  const path = process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return path;
}
