import type { SosAlert } from "@twotrack/core/contract/convoy";
import type { Device } from "@twotrack/mobile/device/device";

/** Takes the dev server's pushes off the socket and shows them, as the system would, without the app's doing. */
export function socketPush({ socket, notifications, crypto }: Device): Pick<Device, "socket" | "pushToken"> {
  const token = crypto.uuid().slice(0, 8);
  return {
    pushToken: () => token,
    socket: (serverUrl, bearer, handlers) =>
      socket(serverUrl, bearer, {
        ...handlers,
        onEvent(event, payload) {
          if (event !== "push") return handlers.onEvent(event, payload);
          const { tokens, sos } = payload as { tokens: string[]; sos: SosAlert };
          const body = [sos.lat, sos.lon].flatMap((degrees) => degrees?.toFixed(5) ?? []).join(", ");
          if (tokens.includes(token))
            void notifications.show({ id: sos.id, channel: "alarm", title: `SOS: ${sos.senderName}`, body });
        },
      }),
  };
}
