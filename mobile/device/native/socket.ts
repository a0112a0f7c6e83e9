import { io } from "socket.io-client";
import type { OpenSocket } from "../types/socket";

export const openSocket: OpenSocket = (serverUrl, token, { onOpen, onEvent, onClose }) => {
  // Socket.IO's own backoff runs on timers, which stop with the screen off.
  const socket = io(serverUrl, { auth: { token }, transports: ["websocket"], reconnection: false, forceNew: true })
    .on("connect", onOpen)
    .on("connect_error", (error: Error & { data?: unknown }) => onClose(error.data))
    .on("disconnect", () => onClose())
    .onAny(onEvent);
  return {
    send: (event, payload, onAcknowledged) =>
      void (onAcknowledged ? socket.emit(event, payload, onAcknowledged) : socket.emit(event, payload)),
    close: () => void socket.off().offAny().disconnect(),
  };
};
