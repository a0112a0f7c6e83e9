import { AppError } from "@twotrack/core/contract/error";
import { serialPair } from "@twotrack/core/obd/serialPair";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, type Device, ScanMode, State } from "react-native-ble-plx";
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
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // Android 12 ignores a request for the fine location alone.
  const needed = [
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
    ...(Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : []),
  ];
  if (ask) await PermissionsAndroid.requestMultiple(needed);
  return (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
}

/** The library refuses to end a connection that has already broken. */
async function disconnect(device: Device): Promise<void> {
  await device.cancelConnection().catch(() => undefined);
}

async function openSerial(device: Device, listener: SerialListener): Promise<SerialLink> {
  const services = await (await device.discoverAllServicesAndCharacteristics()).services();
  const pair = serialPair((await Promise.all(services.map((service) => service.characteristics()))).flat());
  if (!pair) throw new AppError("obd.notAnAdapter");
  const { notify, write } = pair;
  let open = true;
  // A break is reported by both subscriptions, and closing ends the monitor with an error too.
  function lose(): void {
    if (!open) return;
    open = false;
    listener.onLost();
  }
  const subscriptions = [
    device.onDisconnected(lose),
    notify.monitor((error, changed) => (error ? lose() : listener.onText(atob(changed?.value ?? "")))),
  ];
  return {
    async write(text) {
      await (write.isWritableWithResponse
        ? write.writeWithResponse(btoa(text))
        : write.writeWithoutResponse(btoa(text)));
    },
    async close() {
      open = false;
      for (const subscription of subscriptions) subscription.remove();
      await disconnect(device);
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
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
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
        await disconnect(device);
        throw error;
      }
    },
  };
}
