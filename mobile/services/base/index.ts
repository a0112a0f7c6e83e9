import { type Settings, settingsSchema } from "@twotrack/core/contract/settings";
import type { Device } from "../../device/device";
import { Locator } from "../location/locator";
import { Arrears } from "../storage/arrears";
import { warnOfFullDisk } from "../storage/fullDiskWarning";
import { Records } from "../storage/records";
import { Reserve } from "../storage/reserve";
import { StoredValue } from "../storage/storedValue";
import { Api } from "./api";
import { Connection } from "./connection";
import { Faults } from "./faults";
import { Schedule } from "./schedule";
import { Words } from "./words";

/** What every feature builds on. */
export interface BaseServices {
  device: Device;
  faults: Faults;
  schedule: Schedule;
  records: Records;
  reserve: Reserve;
  arrears: Arrears;
  settings: StoredValue<Settings>;
  words: Words;
  connection: Connection;
  api: Api;
  locator: Locator;
}

export async function createBaseServices(device: Device): Promise<BaseServices> {
  const faults = new Faults();
  const schedule = new Schedule(device.clock, faults);
  const records = new Records(device);
  const reserve = new Reserve(device, schedule);
  const arrears = new Arrears(schedule, reserve);
  const settings = await StoredValue.open(records, { name: "settings", schema: settingsSchema });
  const words = new Words(settings, device.system);
  const connection = new Connection(device.connected, schedule);
  const locator = new Locator({ device, schedule, faults, words });
  const api = new Api(device);
  const base = { device, faults, schedule, records, reserve, arrears, settings, words, connection, api, locator };
  warnOfFullDisk(base);
  return base;
}
