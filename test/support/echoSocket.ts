import type { OpenSocket, SocketHandlers } from "@twotrack/mobile/device/types/socket";

/** A socket in memory. It sends every event back, and acknowledges it with its own payload. */
export class EchoSocket {
  readonly sent: { event: string; payload: unknown }[] = [];
  attempts = 0;
  /** `down` refuses to connect. `silent` is a line that looks open and carries nothing. */
  server: "up" | "down" | "silent" = "up";
  private handlers?: SocketHandlers;

  readonly open: OpenSocket = (_serverUrl, _token, handlers) => {
    const later = (act: () => void) => queueMicrotask(() => this.handlers === handlers && act());
    this.attempts++;
    this.handlers = handlers;
    later(() => (this.server === "down" ? handlers.onClose() : handlers.onOpen()));
    return {
      send: (event, payload, onAcknowledged) => {
        this.sent.push({ event, payload });
        if (this.server === "silent") return;
        later(() => handlers.onEvent(event, payload));
        later(() => onAcknowledged?.({ reply: payload }));
      },
      close: () => void (this.handlers = undefined),
    };
  };

  cut() {
    this.handlers?.onClose();
  }
}
