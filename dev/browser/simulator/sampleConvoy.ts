import { type LinePoint, travel } from "@twotrack/core/geo/point";
import type { Simulator } from "./simulator";

/** The oldest saved route, so that planning another does not move the convoy. Or else a long way north. */
export async function routeToDrive({ services: { routes }, phone }: Simulator): Promise<LinePoint[]> {
  const oldest = (await routes.list()).at(-1);
  const here = phone.vehicle.position.current() ?? { lat: 0, lon: 0 };
  return oldest ? (await routes.get(oldest.id)).geometry : [here, travel(here, 0, 10_000)];
}

/** A leader and a member, who wait for this phone. Resolves to the invite's code. */
export async function foundSampleConvoy(simulator: Simulator): Promise<string> {
  const { fleet, shared } = simulator;
  const route = await routeToDrive(simulator);
  const code = await fleet.addLeader(route);
  await fleet.addMember(route, code);
  shared.convoyCode.set(code);
  return code;
}

/** The convoy is then one tap away under "Your convoys", and the map stays clear until that tap. */
export async function reserveSampleSeat(simulator: Simulator): Promise<void> {
  const { account, api } = simulator.services;
  const code = simulator.shared.convoyCode.current() ?? (await foundSampleConvoy(simulator));
  await account.identity();
  const data = { code, nickname: `Phone ${simulator.number}`, vehicleLabel: simulator.services.vehicles.active.name };
  await api.send({ method: "post", url: "/api/convoys/join", data });
}

/** The others live in this page, so a reload has to wake them. They drive once this phone rides with them. */
export async function runFleet(simulator: Simulator): Promise<void> {
  const { fleet, pace, services } = simulator;
  setInterval(() => void fleet.pass(pace.current()), 1000);
  services.convoys.store.subscribe(({ ride }, before) => ride && !before.ride && fleet.setOff());
  await fleet.wake(await routeToDrive(simulator));
  if (services.convoys.state.ride) fleet.setOff();
}
