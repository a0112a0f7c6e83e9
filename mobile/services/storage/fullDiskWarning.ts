import type { BaseServices } from "../base";
import { announce } from "../base/announce";

const NOTICE = "storage-full";

/** Tells the driver once when the reserve is broken into, so that they can make room before it runs out. */
export function warnOfFullDisk(base: BaseServices): void {
  const { reserve, device, words, faults } = base;
  reserve.store.subscribe(({ inUse }, before) => {
    if (inUse === before.inUse) return;
    if (!inUse) return void device.notifications.cancel(NOTICE).catch(faults.report);
    const { t } = words.state;
    const [title, body] = [t("common.storageFull.title"), t("common.storageFull.body")];
    announce(base, `${title}. ${body}`, "warning");
    device.notifications.show({ id: NOTICE, channel: "notice", title, body }).catch(faults.report);
  });
}
