import { openSocket } from "@twotrack/mobile/device/native/socket";
import type { OpenSocket } from "@twotrack/mobile/device/types/socket";
import type { Watched } from "@twotrack/mobile/device/types/system";

/** A real socket that can't connect without a signal, and breaks when the signal goes. */
export function socketWhile(signal: Watched<boolean>, open: OpenSocket = openSocket): OpenSocket {
  return (serverUrl, token, handlers) => {
    const line = signal.current() ? open(serverUrl, token, handlers) : null;
    let closed = false;
    const close = (): void => {
      closed = true;
      stopWatching();
      line?.close();
    };
    const cut = (): void => {
      if (closed) return;
      close();
      handlers.onClose();
    };
    const stopWatching = signal.watch(cut);
    if (!line) queueMicrotask(cut);
    return { send: (...message) => line?.send(...message), close };
  };
}
