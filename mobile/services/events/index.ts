import type { Stop } from "../../device/types/system";
import type { AccountServices } from "../account";
import type { BaseServices } from "../base";
import type { GuideServices } from "../guide";
import type { MapServices } from "../maps";
import type { RealtimeServices } from "../realtime";
import type { VehicleServices } from "../vehicles";
import { watchLeaderboard } from "./boards";
import { CoDriver } from "./coDriver";
import { EventDesk } from "./desk";
import { EventDrafts } from "./drafts";
import { OwnEntries } from "./entries";
import { EventRun } from "./run";
import { EventShelf } from "./shelf";
import { StageLines } from "./stageLines";
import { EventSync } from "./sync";

type Given = BaseServices & MapServices & AccountServices & VehicleServices & GuideServices & RealtimeServices;
export type EventBase = Given & { shelf: EventShelf };

export interface EventServices {
  events: {
    shelf: EventShelf;
    drafts: EventDrafts;
    stageLines: StageLines;
    desk: EventDesk;
    sync: EventSync;
    run: EventRun;
    coDriver: CoDriver;
    watchLeaderboard(eventId: string): Stop;
  };
}

export async function createEventServices(given: Given): Promise<EventServices> {
  const base = { ...given, shelf: new EventShelf(given) };
  const entries = new OwnEntries(base);
  const desk = new EventDesk(base);
  const run = new EventRun(base, entries);
  await run.resume().catch(given.faults.report);
  return {
    events: {
      shelf: base.shelf,
      drafts: new EventDrafts(base),
      stageLines: new StageLines(base),
      desk,
      sync: new EventSync(base, entries, desk),
      run,
      coDriver: new CoDriver(base, run),
      watchLeaderboard: (eventId) => watchLeaderboard(base, eventId),
    },
  };
}
