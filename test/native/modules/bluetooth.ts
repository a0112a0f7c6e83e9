import { ADAPTER } from "../../../dev/standins/bluetooth";
import { Elm327 } from "../../../dev/standins/elm327";
import { questions } from "./permissions";
import { emit, ON_IOS, turboModule } from "./registry";

const CANCELLED = 2;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;

const uuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const NOTIFY = { id: 2, uuid: uuid("fff1"), serviceUUID: uuid("fff0"), isNotifiable: true };
const WRITE = { id: 3, uuid: uuid("fff2"), serviceUUID: uuid("fff0"), isWritableWithoutResponse: true };
const failure = (errorCode: number) => new Error(JSON.stringify({ errorCode }));

const chip = new Elm327(() => 0);
const radio = { state: "PoweredOn", pluggedIn: true, connected: false };
let monitor: { transaction: string; end(error: Error): void } | undefined;

function disconnect() {
  radio.connected = false;
  emit("DisconnectionEvent", [null, ADAPTER]);
  monitor?.end(failure(DISCONNECTED));
}

export function setRadio(state: string) {
  emit("StateChangeEvent", (radio.state = state));
}

export function plugIn(pluggedIn: boolean) {
  radio.pluggedIn = pluggedIn;
  if (!pluggedIn && radio.connected) disconnect();
}

export const ble = turboModule("BlePlx", {
  ...Object.fromEntries(["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent"].map((e) => [e, e])),
  createClient: () => ON_IOS && questions.push("bluetooth"),
  state: async () => radio.state,
  async startDeviceScan() {
    for (const device of [{ id: "nameless", name: null, localName: null }, ADAPTER]) emit("ScanEvent", [null, device]);
  },
  async stopDeviceScan() {},
  isDeviceConnected: async () => radio.connected,
  async connectToDevice(id) {
    if (id !== ADAPTER.id || !radio.pluggedIn) throw failure(CANCELLED);
    radio.connected = true;
    return ADAPTER;
  },
  async cancelDeviceConnection() {
    if (!radio.connected) throw failure(NOT_CONNECTED);
    disconnect();
    return ADAPTER;
  },
  discoverAllServicesAndCharacteristicsForDevice: async () => ADAPTER,
  servicesForDevice: async () => [{ id: 1, uuid: uuid("fff0") }],
  characteristicsForService: jest.fn(async () => [NOTIFY, WRITE]),
  monitorCharacteristic: (_id, transaction) => new Promise((_resolve, end) => (monitor = { transaction, end })),
  cancelTransaction: async (transaction) => transaction === monitor?.transaction && monitor.end(failure(CANCELLED)),
  async writeCharacteristic(id, value, withResponse) {
    if (id !== WRITE.id || withResponse || !radio.connected) throw failure(NOT_CONNECTED);
    for (const packet of chip.answer(atob(value).trim()).match(/[^]{1,20}/g)!)
      emit("ReadEvent", [null, { ...NOTIFY, value: btoa(packet) }, monitor?.transaction]);
    return WRITE;
  },
});

export const androidPermissions = turboModule("PermissionsAndroid", {
  granted: new Set<string>(),
  checkPermission: async (name) => androidPermissions.granted.has(name),
  async requestMultiplePermissions(names: string[]) {
    questions.push("bluetooth");
    const withCoarse = names.some((name) => name.endsWith("COARSE_LOCATION"));
    for (const name of names) if (withCoarse || !name.endsWith("FINE_LOCATION")) androidPermissions.granted.add(name);
  },
});
