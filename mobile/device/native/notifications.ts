import * as Native from "expo-notifications";
import { Platform } from "react-native";
import { phone as de } from "../../locales/de/phone";
import { phone as en } from "../../locales/en/phone";
import type { LocalNotification, Notifications } from "../types/notifications";
import { permissionOf, system } from "./system";

const ALARM_SOUND = "alarm.wav";

async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  // Android's Settings show these names, so they follow the phone's language and not the app's.
  const { channels } = system.languages()[0] === "de" ? de : en;
  await Native.setNotificationChannelAsync("notice", {
    name: channels.notice,
    importance: Native.AndroidImportance.DEFAULT,
  });
  await Native.setNotificationChannelAsync("alarm", {
    name: channels.alarm,
    importance: Native.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    audioAttributes: { usage: Native.AndroidAudioUsage.ALARM },
    bypassDnd: true,
    lockscreenVisibility: Native.AndroidNotificationVisibility.PUBLIC,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
}

export function createNotifications(): Notifications {
  const channelsMade = createChannels();
  Native.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function request({ id, channel, title, body }: LocalNotification, date?: number): Promise<void> {
    await channelsMade;
    if (!(await Native.getPermissionsAsync()).granted) return;
    const isAlarm = channel === "alarm";
    await Native.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: isAlarm ? ALARM_SOUND : true,
        interruptionLevel: isAlarm ? "timeSensitive" : "active",
      },
      trigger: date
        ? { type: Native.SchedulableTriggerInputTypes.DATE, date, channelId: channel }
        : { channelId: channel },
    });
  }

  let asked = false;
  return {
    async permission() {
      const answer = await Native.getPermissionsAsync();
      // Android 13 and later say "denied" before they have ever asked.
      return !answer.granted && answer.canAskAgain && !asked ? "unasked" : permissionOf(answer);
    },
    async ask() {
      // Android asks only once a channel exists.
      await channelsMade;
      asked = true;
      return permissionOf(await Native.requestPermissionsAsync());
    },
    show: (notification) => request(notification),
    schedule: request,
    async cancel(id) {
      await Native.cancelScheduledNotificationAsync(id);
      await Native.dismissNotificationAsync(id);
    },
  };
}
