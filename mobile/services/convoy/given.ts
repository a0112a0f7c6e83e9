import type { Clock } from "../../device/types/system";
import type { AccountServices } from "../account";
import type { BaseServices } from "../base";
import type { GuideServices } from "../guide";
import type { RealtimeServices } from "../realtime";
import type { RouteServices } from "../routes";

export type Given = BaseServices &
  AccountServices &
  RealtimeServices &
  Pick<RouteServices & GuideServices, "routes" | "guide">;

/** Tells the driver of something by sound, by speech, and with the screen off by a notification too. */
export function tellDriver({ device, settings, words, faults }: Given, id: string, text: string): void {
  const { t, language } = words.state;
  device.speaker.play("warning").catch(faults.report);
  if (settings.state.voice) device.speaker.say(text, language);
  if (!device.onScreen.current())
    device.notifications.show({ id, channel: "notice", title: t("convoy.title"), body: text }).catch(faults.report);
}

/** Whole seconds, and none when the clock has been set back. */
export function secondsSince(clock: Clock, instant: number): number {
  return Math.min(Math.max(Math.round((clock.now() - instant) / 1000), 0), 2 ** 31 - 1);
}
