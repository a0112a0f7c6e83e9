import { testPhone } from "./phone";

/** For what needs no server. The signal stays off, so the address is never called. */
export function phoneWithoutSignal() {
  return testPhone("http://server.invalid", {}, (phone) => phone.signal.set(false));
}
