import type { Event } from "@twotrack/core/contract/event";
import type { Route } from "@twotrack/core/contract/route";
import type { MeasuredLine } from "@twotrack/core/geo/line";
import { DAY_MS } from "@twotrack/core/geo/units";
import type { Samples } from "../../dev/samples";
import { signInAs } from "../../dev/standins/logins";
import type { App } from "../support/app";
import type { Driver } from "./driver";

const CHECKPOINT_EVERY_M = 500;

/** The first leads it. The others stay guests. */
export async function formConvoy([leader, ...members]: Driver[]): Promise<void> {
  await signInAs(leader.app, `leader${leader.number}@example.org`);
  await leader.app.purchases.buy("premium");
  await leader.app.convoys.create(`Behind ${leader.name}`, { nickname: leader.name, vehicleLabel: "Pickup" });
  const code = leader.ride.seat.convoy.inviteCode;
  for (const { app, name } of members) await app.convoys.join({ code, nickname: name, vehicleLabel: "4x4" });
}

export async function planRoute({ planner, routes }: App, { route }: Samples): Promise<Route> {
  planner.begin(route!.waypoints);
  await planner.route();
  return routes.save({ ...planner.state.course!, name: route!.name, source: "planned" });
}

/** A hunt for checkpoints that all lie on the first `drivenM` of the line. It is open even by a wrong clock. */
export async function publishHunt(organiser: App, name: string, line: MeasuredLine, drivenM: number): Promise<Event> {
  const { drafts, shelf } = organiser.events;
  const now = organiser.device.clock.now();
  const id = await drafts.create({
    name,
    mode: "hunt",
    startsAt: now - DAY_MS / 2,
    endsAt: now + DAY_MS,
    startIntervalS: 60,
  });
  const length = Math.floor(Math.min(drivenM, line.lengthM) / CHECKPOINT_EVERY_M);
  const places = Array.from({ length }, (_, index) => line.pointAt((index + 0.5) * CHECKPOINT_EVERY_M));
  await drafts.put(id, "checkpoints", drafts.newCheckpoints(id, await shelf.drafts.get(id), places));
  return drafts.publish(id);
}
