import { watchNetwork } from "@twotrack/mobile/device/native/network";
import { openSocket } from "@twotrack/mobile/device/native/socket";
import { createClock, crypto, onScreen, system } from "@twotrack/mobile/device/native/system";
import { create, getAdapter } from "axios";
import { handedOver } from "../modules/exchange";
import { strangers } from "../modules/networking";
import { haptics, server, setAppState, setNetwork, wakeLocks } from "../modules/system";
import { contract } from "../support/contract";
import { eventually, pause } from "../support/waiting";

beforeEach(() => {
  setAppState("active");
  setNetwork("wifi");
});

contract(
  "The screen and the clock",
  {
    standIn: (phone) => ({ ...phone.device, light: (on: boolean) => phone.onScreen.set(on) }),
    adapter: () => ({
      onScreen,
      clock: createClock(onScreen),
      light(on: boolean) {
        setAppState("inactive");
        setAppState(on ? "active" : "background");
      },
    }),
  },
  (fresh) => {
    afterEach(() => jest.useRealTimers());

    test("a listener hears each change once, until it stops", () => {
      const { onScreen, light } = fresh();
      const listener = jest.fn();
      const stop = onScreen.watch(listener);
      [false, true].forEach(light);
      stop();
      light(false);
      expect([listener.mock.calls, onScreen.current()]).toEqual([[[false], [true]], false]);
    });

    test("a breath needs no timer once the screen is off", async () => {
      jest.useFakeTimers();
      const { clock, light } = fresh();
      light(false);
      await expect(clock.breathe()).resolves.toBeUndefined();
    });

    test("a task runs when it is due, unless it is stopped", () => {
      jest.useFakeTimers();
      const { clock } = fresh();
      const ran: number[] = [];
      const began = clock.now();
      const [stopFirst] = [100, 200].map((ms) => clock.after(ms, () => ran.push(clock.now() - began)));
      stopFirst();
      jest.advanceTimersByTime(300);
      expect(ran).toEqual([200]);
    });
  },
);

contract(
  "The connection",
  {
    standIn: ({ device, signal, wifi }) => ({
      ...device,
      change(type: Parameters<typeof setNetwork>[0]) {
        signal.set(type !== "none");
        wifi.set(type === "wifi");
      },
    }),
    adapter: () => ({ ...watchNetwork(), change: setNetwork }),
  },
  (fresh) => {
    test("listeners hear of changes alone", async () => {
      const { connected, onWifi, change } = fresh();
      await pause(0);
      const told: string[] = [];
      connected.watch((value) => told.push(`connected ${value}`));
      onWifi.watch((value) => told.push(`wifi ${value}`));
      for (const type of ["wifi", "cellular", "cellular", "none"] as const) change(type);
      expect(told).toEqual(["wifi false", "connected false"]);
    });
  },
);

test("a hotspot is no Wi-Fi, and no stranger is asked whether the phone is online", async () => {
  const { onWifi } = watchNetwork();
  await pause(0);
  setNetwork("wifi", true);
  await pause(20);
  expect([onWifi.current(), strangers]).toEqual([false, []]);
});

contract(
  "The server",
  { standIn: ({ device }) => device, adapter: () => ({ http: getAdapter("xhr"), socket: openSocket }) },
  (fresh) => {
    const handlers = () => ({ onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() });

    test("gives a token that opens a socket, which says nothing once it is closed", async () => {
      const { http, socket } = fresh();
      const guest = { deviceId: crypto.uuid(), secret: crypto.uuid(), language: "en" };
      const { data } = await create({ adapter: http }).post(`${server.url}/api/guests`, guest);
      const told = handlers();
      const line = socket(server.url, data.token, told);
      await eventually(() => expect(told.onOpen).toHaveBeenCalled());
      line.close();
      await pause(20);
      expect(told.onClose).not.toHaveBeenCalled();
    });

    test("says why it turns a socket away", async () => {
      const told = handlers();
      const line = fresh().socket(server.url, "expired", told);
      await eventually(() => expect(told.onClose.mock.calls).toMatchObject([[{ code: expect.any(String) }]]));
      line.close();
    });
  },
);

contract(
  "System and Crypto",
  {
    standIn: ({ device, log }) => ({ ...device, log: log.current }),
    adapter: () => ({ system, crypto, log: () => handedOver }),
  },
  (fresh) => {
    test("hashes just the bytes of a view, and makes new ids", async () => {
      const { crypto } = fresh();
      const hash = await crypto.sha256(new TextEncoder().encode("-abc-").subarray(1, 4));
      expect(Buffer.from(hash).toString("hex")).toMatch(/^ba7816bf.{48}f20015ad$/);
      expect(crypto.uuid()).toMatch(/^[\da-f-]{36}$/);
      expect(crypto.uuid()).not.toBe(crypto.uuid());
    });

    test("names the languages and opens Settings", async () => {
      const { system, log } = fresh();
      await system.openSettings();
      expect([system.languages(), log()]).toEqual([["en"], ["opened: Settings"]]);
    });
  },
);

test("the screen stays awake until the last who asked lets go", async () => {
  const held: number[] = [];
  for (const release of [system.keepAwake(), system.keepAwake()]) {
    release();
    await pause(0);
    held.push(wakeLocks.size);
  }
  expect(held).toEqual([1, 0]);
});

test("a tap and an alarm feel different", () => {
  system.haptic("tap");
  system.haptic("alarm");
  expect([haptics.impactAsync.mock.calls, haptics.notificationAsync.mock.calls]).toEqual([[["light"]], [["error"]]]);
});
