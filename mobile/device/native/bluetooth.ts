import { AppError } from "@twotrack/core/contract/error";
import { serialPair } from "@twotrack/core/obd/serialPair";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, type Device, State } from "react-native-ble-plx";
import type { Bluetooth, Radio, SerialLink, SerialListener } from "../types/bluetooth";
import { onScreen } from "./system";

const CONNECT_MS = 10_000;
const RADIOS: Partial<Record<State, Radio>> = {
  [State.PoweredOn]: "on",
  [State.PoweredOff]: "off",
  [State.Unauthorized]: "refused",
  [State.Unsupported]: "missing",
};

async function isAllowed({ ask }: { ask: boolean }): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  const needed = [ACCESS_FINE_LOCATION, ...(Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [])];
  if (ask) await PermissionsAndroid.requestMultiple(needed);
  return (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
}

async function openSerial(device: Device, listener: SerialListener): Promise<SerialLink> {
  const services = await (await device.discoverAllServicesAndCharacteristics()).services();
  const pair = serialPair((await Promise.all(services.map((service) => service.characteristics()))).flat());
  if (!pair) throw new AppError("obd.notAnAdapter");
  const { notify, write } = pair;
  const subscriptions = [
    device.onDisconnected(() => listener.onLost()),
    notify.monitor((error, changed) => (error ? listener.onLost() : listener.onText(atob(changed?.value ?? "")))),
  ];
  return {
    async write(text) {
      await (write.isWritableWithResponse
        ? write.writeWithResponse(btoa(text))
        : write.writeWithoutResponse(btoa(text)));
    },
    async close() {
      for (const subscription of subscriptions) subscription.remove();
      await device.cancelConnection();
    },
  };
}

export function createBluetooth(): Bluetooth {
  let made: BleManager | undefined;
  // An iPhone asks for permission the moment that one is made.
  const manager = (): BleManager => (made ??= new BleManager());
  return {
    watchRadio(listener) {
      let watching = true;
      const asked = isAllowed({ ask: onScreen.current() });
      async function report(): Promise<void> {
        await asked;
        const radio = (await isAllowed({ ask: false })) ? RADIOS[await manager().state()] : "refused";
        if (watching && radio) listener(radio);
      }
      const subscription = manager().onStateChange(() => void report(), true);
      const stopWatchingScreen = onScreen.watch(() => void report());
      return () => {
        watching = false;
        subscription.remove();
        stopWatchingScreen();
      };
    },
    scan(onFound, onFailure) {
      manager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) onFailure(error);
          else if (device && name) onFound({ id: device.id, name });
        })
        .catch(onFailure);
      return () => void manager().stopDeviceScan().catch(onFailure);
    },
    async connect(id, listener) {
      const device = await manager().connectToDevice(id, { timeout: CONNECT_MS });
      try {
        return await openSerial(device, listener);
      } catch (error) {
        await device.cancelConnection();
        throw error;
      }
    },
  };
}
