import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { SetupError } from "./database";
import { ROOT } from "./devMaps";

export function runExpo(
  project: string,
  args: string[],
  env: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [cli, ...args], {
    cwd: join(ROOT, project),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none", ...env },
    stdio,
  });
}

/** Has the bundler make the web bundle now, so that the address works at once when it is printed. */
export async function warmBundle(bundler: ChildProcess, address: string): Promise<void> {
  let page: Response | undefined;
  while (!page?.ok) {
    if (bundler.exitCode !== null) throw new SetupError("The bundler stopped. Its message is above.");
    await sleep(300);
    page = await fetch(address).catch(() => undefined);
  }
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? "";
  const bundle = await fetch(new URL(script.replaceAll("&amp;", "&"), address));
  const text = await bundle.text();
  if (!bundle.ok) throw new SetupError(`The app could not be bundled: ${text.slice(0, 600)}`);
}
