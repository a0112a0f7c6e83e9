import { webInvite } from "@twotrack/core/convoy/invite";
import { type LinePoint, travel } from "@twotrack/core/geo/point";
import { getAdapter } from "axios";
import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { type Companion, Fleet } from "../../standins/fleet";
import { Allow, Section, Toggle, useSwitch } from "./controls";
import type { Simulator } from "./simulator";

/** The latest saved route, or else a long way north. */
async function routeToDrive({ services: { routes }, phone }: Simulator): Promise<LinePoint[]> {
  const [latest] = await routes.list();
  const here = phone.vehicle.position.current() ?? { lat: 0, lon: 0 };
  return latest ? (await routes.get(latest.id)).geometry : [here, travel(here, 0, 10_000)];
}

function Controls({ fleet, companion }: { fleet: Fleet; companion: Companion }): ReactNode {
  return (
    <fieldset>
      <legend>{companion.name}</legend>
      <Toggle label="Drives" setting={companion.phone.vehicle.driving} />
      <Toggle label="Has signal" setting={companion.phone.signal} />
      <button onClick={() => void fleet.talk(companion)}>Talk</button>
      <button onClick={() => void fleet.callForHelp(companion)}>Call for help</button>
    </fieldset>
  );
}

export function ConvoySection(simulator: Simulator): ReactNode {
  const { phone, pace, services } = simulator;
  const { convoys, faults } = services;
  const { serverUrl, canvas, FlatMap, VideoPlayer } = phone.device;
  const [fleet] = useState(
    () => new Fleet({ serverUrl, canvas, FlatMap, VideoPlayer, http: getAdapter("xhr"), languages: [] }),
  );
  const ride = useSyncExternalStore(convoys.store.subscribe, () => convoys.state.ride);
  useEffect(() => {
    const timer = setInterval(() => void fleet.pass(pace.current()), 1000);
    return () => clearInterval(timer);
  }, [fleet, pace]);

  async function add(count: number): Promise<void> {
    const route = await routeToDrive(simulator);
    if (ride)
      for (let added = 0; added < count; added++) await fleet.addMember(route, ride.roster.state.convoy.inviteCode);
  }
  async function invite(): Promise<void> {
    const route = await routeToDrive(simulator);
    const code = await fleet.addLeader(route);
    await fleet.addMember(route, code);
    phone.openLink(webInvite(serverUrl, code));
  }

  return (
    <Section title="Convoy">
      <Allow label="Microphone" phone={phone} permission={phone.microphone.allowed} />
      {ride ? (
        <>
          <button onClick={() => add(1).catch(faults.report)}>Add a convoy vehicle</button>
          <button onClick={() => add(10).catch(faults.report)}>Add 10</button>
        </>
      ) : (
        <button onClick={() => invite().catch(faults.report)}>Get invited to a sample convoy</button>
      )}
      {useSwitch(fleet.companions).map((companion) => (
        <Controls key={companion.name} fleet={fleet} companion={companion} />
      ))}
    </Section>
  );
}
