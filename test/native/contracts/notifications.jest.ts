import { createNotifications } from "@twotrack/mobile/device/native/notifications";
import { channels, notificationPermission, pending, tray } from "../modules/notifications";
import { ON_IOS } from "../modules/registry";
import { contract, permittedContract } from "../support/contract";

const SOS = { id: "sos", channel: "alarm", title: "SOS", body: "2 km away" } as const;
const OIL = { id: "oil", channel: "notice", title: "Oil", body: "Due today" } as const;
const TOMORROW = Date.now() + 86_400_000;

beforeEach(() => {
  notificationPermission.status = "undetermined";
  pending.clear();
  tray.clear();
});

permittedContract("notifications", createNotifications, notificationPermission);

contract(
  "Notifications",
  {
    standIn: ({ notifications }) => ({
      notifications,
      shown: () => notifications.shown.current().map(({ body }) => body),
      due: () => notifications.pending.current().map(({ at }) => at),
    }),
    adapter: () => ({
      notifications: createNotifications(),
      shown: () => [...tray.values()].map(({ body }) => body),
      due: () => [...pending.values()].map(({ timestamp }) => timestamp),
    }),
  },
  (fresh) => {
    test("without permission nothing appears, and nothing fails", async () => {
      const { notifications, shown, due } = fresh();
      await notifications.show(SOS);
      await notifications.schedule(OIL, TOMORROW);
      expect([shown(), due(), await notifications.permission()]).toEqual([[], [], "unasked"]);
    });

    test("one with the same id is replaced, and is cancelled whether shown or still to come", async () => {
      const { notifications, shown, due } = fresh();
      await notifications.ask();
      for (const body of ["2 km away", "1 km away"]) await notifications.show({ ...SOS, body });
      for (const at of [TOMORROW + 1000, TOMORROW]) await notifications.schedule(OIL, at);
      expect([shown(), due()]).toEqual([["1 km away"], [TOMORROW]]);
      for (const { id } of [SOS, OIL]) await notifications.cancel(id);
      expect([shown(), due()]).toEqual([[], []]);
    });
  },
);

test("an alarm has its own sound, and breaks through a focus", async () => {
  const notifications = createNotifications();
  await notifications.ask();
  await notifications.show(SOS);
  const shown = tray.get(SOS.id);
  expect(ON_IOS ? shown : channels.get(shown.channelId)).toMatchObject({
    sound: "alarm.wav",
    ...(ON_IOS ? { interruptionLevel: "timeSensitive" } : { bypassDnd: true }),
  });
});
