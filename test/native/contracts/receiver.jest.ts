import type { RawFix } from "@twotrack/core/fixes/fix";
import { geoidHeight } from "@twotrack/mobile/device/native/geoid";
import { receiver } from "@twotrack/mobile/device/native/receiver";
import { background, deliver, foreground, runTasks, tasks } from "../modules/location";
import { setAppState } from "../modules/system";
import { contract } from "../support/contract";
import { pause } from "../support/waiting";

const NOTICE = { title: "Twotrack", body: "Following your position" };
const FIX = { lat: 42.5, lon: 1.5, ele: 1200, t: 1_800_000_000_000, accuracy: 5, speed: 8, heading: 90 };

const taken: RawFix[] = [];
async function take(fixes: RawFix[]) {
  await pause(1);
  taken.push(...fixes);
}

beforeEach(() => {
  taken.length = 0;
  setAppState("active");
  foreground.status = "granted";
  background.status = "undetermined";
});

contract(
  "Receiver",
  {
    standIn: ({ receiver, onScreen }) => ({
      receiver,
      deliver: (fixes: RawFix[]) => receiver.deliver(fixes),
      lock: () => onScreen.set(false),
    }),
    adapter: () => ({ receiver, deliver, lock: () => setAppState("background") }),
  },
  (fresh) => {
    async function running(...modes: ("foreground" | "background" | "off")[]) {
      const subject = fresh();
      subject.receiver.listen(take);
      for (const mode of modes) await subject.receiver.run(mode, NOTICE);
      return subject;
    }

    test("each reach has its own permission", async () => {
      const { receiver } = fresh();
      expect(await receiver.permission("foreground")).toBe("granted");
      expect(await receiver.permission("background")).toBe("unasked");
      expect(await receiver.ask("background")).toBe("granted");
    });

    test.each([
      ["background", "foreground"],
      ["foreground", "background"],
    ] as const)("going from %s to %s, a fix comes once, with its height above the sea or none", async (...modes) => {
      await (await running(...modes)).deliver([FIX, { ...FIX, ele: null }]);
      await pause(20);
      expect(taken).toEqual([
        { ...FIX, ele: expect.closeTo(1200) },
        { ...FIX, ele: null },
      ]);
    });

    test("in the background it keeps the phone awake until the fixes are taken", async () => {
      const { deliver, lock } = await running("background");
      lock();
      await deliver([FIX, FIX]);
      expect(taken).toHaveLength(2);
    });

    test("nothing comes once it is off, or to the foreground of a locked phone", async () => {
      await (await running("off", "background", "off")).deliver([FIX]);
      const { deliver, lock } = await running("foreground");
      lock();
      await deliver([FIX]);
      await pause(20);
      expect(taken).toEqual([]);
    });
  },
);

test("the task never pauses by itself, shows its notice, and outlives an error", async () => {
  receiver.listen(take);
  await receiver.run("background", NOTICE);
  await runTasks(null, { code: 0, message: "kCLErrorLocationUnknown" });
  expect([...tasks.values()]).toMatchObject([
    { pausesUpdatesAutomatically: false, timeInterval: 1000, foregroundService: { notificationBody: NOTICE.body } },
  ]);
});

test("the sea lies above the ellipsoid in the Pyrenees, and below it off Sri Lanka", () => {
  expect(geoidHeight(FIX)).toBeCloseTo(51, -1);
  expect(geoidHeight({ lat: 5, lon: 79 })).toBeCloseTo(-105, -1);
});
