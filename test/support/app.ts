import { nodeCanvas } from "@twotrack/backend/services/nodeCanvas";
import { createServices, type Services } from "@twotrack/mobile/services";
import { getAdapter } from "axios";
import { Disk } from "../../dev/standins/disk";
import { type Host, SimulatedPhone } from "../../dev/standins/phone";

export type App = Services & { phone: SimulatedPhone };

/** The app's real services on a simulated phone. `prepare` sets the phone up before they start. */
export async function launchApp(
  host: Partial<Host> & Pick<Host, "serverUrl">,
  prepare?: (phone: SimulatedPhone) => void,
): Promise<App> {
  const phone = new SimulatedPhone({
    disk: new Disk(),
    languages: ["en"],
    http: getAdapter("http"),
    VideoPlayer: () => null,
    canvas: nodeCanvas,
    FlatMap: () => null,
    ...host,
  });
  prepare?.(phone);
  return { ...(await createServices(phone.device)), phone };
}

/** Kills the app this instant. Gives what had reached the disk, out of the dead app's reach. */
export function killApp({ clock, signal, disk }: SimulatedPhone): Disk {
  const left = new Disk(new Map([...disk.entries].map(([key, entry]) => [key, entry.slice()])));
  clock.stop();
  signal.set(false);
  return left;
}
