import { travel } from "@twotrack/core/geo/point";
import { DAY_MS } from "@twotrack/core/geo/units";
import { boundaryOf } from "@twotrack/core/survey/area";
import { ADAPTER } from "../../standins/bluetooth";
import { Landscape } from "../device/Landscape";
import { remember, type Simulator } from "./simulator";

export function steerWeather({ phone }: Pick<Simulator, "phone">, path: string): Promise<unknown> {
  return fetch(`${phone.device.serverUrl}/dev/weather/${path}`, { method: "PUT" });
}

/** The parts of the phone that the tools use, and that outlive the app. */
export function equipForTools(name: string, { notifications, camera, motion }: Simulator["phone"]): void {
  remember(name, { scheduled: notifications.pending, notifications: notifications.allowed, camera: camera.allowed });
  setInterval(() => notifications.fireDue(), 1000);
  camera.picture.set(<Landscape motion={motion} />);
}

export async function addToolSamples({ phone, services, samples }: Simulator): Promise<void> {
  if (!samples) return;
  const { odometers, reminders, surveys, vehicles } = services;
  const vehicleId = vehicles.active.id;
  const dueDate = new Date(phone.clock.now() + 9 * DAY_MS).toISOString().slice(0, 10);
  await vehicles.change(vehicleId, { obdDeviceId: ADAPTER.id });
  await odometers.type(vehicleId, 84_200);
  await reminders.save({ vehicleId, type: "service", dueDate, dueKm: 85_000, notifyDaysBefore: 7 });
  await surveys.save(
    "Sample meadow",
    boundaryOf([10, 80, 170, 230, 300].map((heading) => travel(samples.start, heading, 140))),
  );
  await steerWeather({ phone }, "alerts/storm");
}
