import type { SosAlert } from "@twotrack/core/contract/convoy";

/** The address at which a push service reaches one member's phone. */
export interface PushToken {
  value: string;
  convoyId: string;
  memberId: string;
}

export interface PushPayload {
  /** Who is in the convoy now. Nobody else may be told, whatever tokens are registered. */
  memberIds: string[];
  /** Its id is to be the notification's, so that the app's own notification takes the same place. */
  sos: Pick<SosAlert, "id" | "senderName" | "lat" | "lon">;
}

/** Wakes phones on which the app is not running. A server without one still alerts all who are connected. */
export interface PushGateway {
  register(token: PushToken): Promise<void>;
  send(convoyId: string, payload: PushPayload): Promise<void>;
}
