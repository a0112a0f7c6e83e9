import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";

/**
 * A new folder under `root` for this launch. What earlier ones left there goes later and file by file, because a phone
 * deletes on the thread that draws the screen.
 */
export function launchFolder({ device, schedule }: Pick<BaseServices, "device" | "schedule">, root: string): string {
  const { files, crypto, clock } = device;
  const folder = `${root}/${crypto.uuid()}`;
  const pace = paceOn(clock);

  async function empty(parent: string): Promise<void> {
    for (const name of await files.list(parent)) {
      const path = `${parent}/${name}`;
      if (path === folder) continue;
      await empty(path);
      await files.remove(path);
      await pace();
    }
  }
  schedule.afterLaunch(() => empty(root));
  return folder;
}
