import { fork } from "node:child_process";
import { once } from "node:events";
import type { Samples } from "../../../dev/samples";

/** With no sources it serves the demo island. */
export async function launchServer(
  ...sources: string[]
): Promise<{ url: string; samples: Samples; stop(): Promise<void> }> {
  const child = fork(new URL("serve.ts", import.meta.url), sources, { execArgv: ["--import", "tsx"] });
  const ended = once(child, "exit");
  const [started] = await Promise.race([once(child, "message"), ended]);
  if (!started?.url) throw new Error("The server did not start");
  return {
    ...started,
    async stop() {
      if (child.connected) child.disconnect();
      await ended;
    },
  };
}
