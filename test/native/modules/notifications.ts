import { permissionTo } from "./permissions";
import { expoModule, ON_IOS } from "./registry";

export const notificationPermission = permissionTo("notifications");
export const channels = new Map();
export const pending = new Map();
export const tray = new Map();

expoModule("ExpoNotificationPermissionsModule", {
  async getPermissionsAsync() {
    const answer = await notificationPermission.get();
    // Android goes by `areNotificationsEnabled`, which is false until the driver has said yes.
    return ON_IOS || answer.granted ? answer : { ...answer, status: "denied" };
  },
  requestPermissionsAsync: notificationPermission.request,
});

for (const unused of ["ExpoNotificationChannelGroupManager", "ExpoTopicSubscriptionModule"]) expoModule(unused, {});

expoModule("ExpoNotificationChannelManager", {
  setNotificationChannelAsync: async (id, channel) => void channels.set(id, channel),
});

expoModule("ExpoNotificationScheduler", {
  scheduleNotificationAsync: async (id, content, trigger) =>
    void (trigger?.type === "date" ? pending : tray).set(id, { ...content, ...trigger }),
  cancelScheduledNotificationAsync: async (id) => void pending.delete(id),
});

expoModule("ExpoNotificationPresenter", { dismissNotificationAsync: async (id) => void tray.delete(id) });
