import { createBluetooth } from "@twotrack/mobile/device/native/bluetooth";
import { ADAPTER } from "../../../dev/standins/bluetooth";
import { ble, plugIn, setRadio } from "../modules/bluetooth";
import { contract } from "../support/contract";
import { eventually, pause } from "../support/waiting";

const listener = () => ({ onText: jest.fn(), onLost: jest.fn() });

beforeEach(() => {
  setRadio("PoweredOn");
  plugIn(true);
});

contract(
  "Bluetooth",
  {
    standIn: ({ bluetooth }) => ({
      bluetooth,
      switchOff: () => bluetooth.radio.set("off"),
      unplug: () => bluetooth.pluggedIn.set(false),
    }),
    adapter: () => ({
      bluetooth: createBluetooth(),
      switchOff: () => setRadio("PoweredOff"),
      unplug: () => plugIn(false),
    }),
  },
  (fresh) => {
    test("reports the radio now, and when it changes", async () => {
      const { bluetooth, switchOff } = fresh();
      const told = jest.fn();
      const stop = bluetooth.watchRadio(told);
      await eventually(() => expect(told).toHaveBeenCalled());
      switchOff();
      await eventually(() => expect(told).toHaveBeenCalledTimes(2));
      stop();
      expect(told.mock.calls).toEqual([["on"], ["off"]]);
    });

    test("finds the devices that have a name", async () => {
      const [found, failed] = [jest.fn(), jest.fn()];
      const stop = fresh().bluetooth.scan(found, failed);
      await pause(0);
      stop();
      expect([found.mock.calls, failed.mock.calls]).toEqual([[[ADAPTER]], []]);
    });

    test("carries text both ways, and a link that is closed is not lost", async () => {
      const told = listener();
      const link = await fresh().bluetooth.connect(ADAPTER.id, told);
      await link.write("ATZ\r");
      await eventually(() => expect(told.onText.mock.calls.join("")).toMatch(/ELM327[^]*>$/));
      await link.close();
      await pause(0);
      expect(told.onLost).not.toHaveBeenCalled();
    });

    test("an unplugged adapter is lost once, can still be closed, and can't be reached", async () => {
      const { bluetooth, unplug } = fresh();
      const told = listener();
      const link = await bluetooth.connect(ADAPTER.id, told);
      unplug();
      await pause(0);
      await link.close();
      expect(told.onLost).toHaveBeenCalledTimes(1);
      await expect(bluetooth.connect(ADAPTER.id, told)).rejects.toThrow();
    });
  },
);

test("a device with no serial port is refused and let go", async () => {
  ble.characteristicsForService.mockResolvedValueOnce([]);
  await expect(createBluetooth().connect(ADAPTER.id, listener())).rejects.toThrow("obd.notAnAdapter");
  expect(await ble.isDeviceConnected()).toBe(false);
});
