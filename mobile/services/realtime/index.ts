import type { AccountServices } from "../account";
import type { BaseServices } from "../base";
import { Realtime } from "./realtime";

export interface RealtimeServices {
  realtime: Realtime;
}

export async function createRealtimeServices(given: BaseServices & AccountServices): Promise<RealtimeServices> {
  const realtime = new Realtime(given);
  realtime.store.subscribe(({ connected }) => connected && given.outbox.flush());
  return { realtime };
}
