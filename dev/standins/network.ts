import type { Watched } from "@twotrack/mobile/device/types/system";
import { type AxiosAdapter, AxiosError } from "axios";

/** Real HTTP that fails without a signal, also in the middle of a request. */
export function httpWhile(signal: Watched<boolean>, real: AxiosAdapter): AxiosAdapter {
  return (request) =>
    new Promise((resolve, reject) => {
      const fail = (): void => reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, request));
      if (!signal.current()) return fail();
      const stopWatching = signal.watch(fail);
      real(request).then(resolve, reject).finally(stopWatching);
    });
}
