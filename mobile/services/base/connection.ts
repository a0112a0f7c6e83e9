import type { Watched } from "../../device/types/system";
import { Observable } from "./observable";
import type { Schedule } from "./schedule";

export class Connection extends Observable<{ online: boolean }> {
  constructor(connected: Watched<boolean>, schedule: Schedule) {
    super({ online: connected.current() });
    connected.watch((online) => {
      if (online !== this.state.online) this.set({ online });
      schedule.runDue();
    });
  }
}
