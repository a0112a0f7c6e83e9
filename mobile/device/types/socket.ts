export interface SocketHandlers {
  onOpen(): void;
  onEvent(event: string, payload: unknown): void;
  /** The connection failed or ended. `refusal` is what the server said, if it turned the phone away. */
  onClose(refusal?: unknown): void;
}

export interface SocketLine {
  send(event: string, payload: unknown, onAcknowledged?: (acknowledgement: unknown) => void): void;
  /** No handler is called after this. */
  close(): void;
}

/** Makes one attempt to connect, and never reconnects. */
export type OpenSocket = (serverUrl: string, token: string, handlers: SocketHandlers) => SocketLine;
