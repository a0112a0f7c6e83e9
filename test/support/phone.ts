import { createServices } from "@twotrack/mobile/services";
import { getAdapter } from "axios";
import { onTestFinished } from "vitest";
import { Disk } from "../../dev/standins/disk";
import { type Host, SimulatedPhone } from "../../dev/standins/phone";
import { nodeCanvas } from "@twotrack/backend/services/nodeCanvas";

/** The app's real services on a simulated phone, until the test ends. `prepare` sets the phone up before they start. */
export async function testPhone(
  serverUrl: string,
  host: Partial<Host> = {},
  prepare?: (phone: SimulatedPhone) => void,
) {
  const phone = new SimulatedPhone({
    serverUrl,
    disk: new Disk(),
    languages: ["en"],
    http: getAdapter("http"),
    VideoPlayer: () => null,
    canvas: nodeCanvas,
    FlatMap: () => null,
    ...host,
  });
  prepare?.(phone);
  function kill() {
    phone.clock.stop();
    phone.signal.set(false);
  }
  onTestFinished(kill);
  return {
    ...(await createServices(phone.device)),
    phone,
    /** Kills the app this instant, and starts it again on what had reached the disk. */
    relaunch(prepareNext?: (phone: SimulatedPhone) => void) {
      const signal = phone.signal.current();
      const disk = new Disk(structuredClone(phone.disk.entries));
      kill();
      return testPhone(serverUrl, { ...host, disk }, (next) => {
        next.signal.set(signal);
        next.clock.move(phone.clock.offsetMs.current() + 1000);
        prepareNext?.(next);
      });
    },
  };
}
