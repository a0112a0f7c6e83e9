import { onTestFinished } from "vitest";
import type { Host, SimulatedPhone } from "../../dev/standins/phone";
import { killApp, launchApp } from "./app";

/** `launchApp`, until the test ends. */
export async function testPhone(
  serverUrl: string,
  host: Partial<Host> = {},
  prepare?: (phone: SimulatedPhone) => void,
) {
  const app = await launchApp({ serverUrl, ...host }, prepare);
  const { phone } = app;
  onTestFinished(() => void killApp(phone));
  return {
    ...app,
    /** Kills the app this instant, and starts it again on what had reached the disk. */
    relaunch(prepareNext?: (phone: SimulatedPhone) => void) {
      const signal = phone.signal.current();
      return testPhone(serverUrl, { ...host, disk: killApp(phone) }, (next) => {
        next.signal.set(signal);
        next.clock.move(phone.clock.offsetMs.current() + 1000);
        prepareNext?.(next);
      });
    },
  };
}
