import { webInvite } from "@twotrack/core/convoy/invite";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { Companion, Fleet } from "../../standins/fleet";
import { Section, Toggle, useSwitch } from "./controls";
import { foundSampleConvoy, routeToDrive } from "./sampleConvoy";
import type { Simulator } from "./simulator";

function Controls({ fleet, companion }: { fleet: Fleet; companion: Companion }): ReactNode {
  return (
    <fieldset>
      <legend>{companion.nickname}</legend>
      <Toggle label="Drives" setting={companion.phone.vehicle.driving} />
      <Toggle label="Has signal" setting={companion.phone.signal} />
      <button onClick={() => void fleet.talk(companion)}>Talk</button>
      <button onClick={() => void fleet.callForHelp(companion)}>Call for help</button>
    </fieldset>
  );
}

export function ConvoySection(simulator: Simulator): ReactNode {
  const { phone, fleet, services } = simulator;
  const { convoys, faults } = services;
  const { ride } = useStore(convoys.store);

  async function add(count: number): Promise<void> {
    const route = await routeToDrive(simulator);
    if (ride)
      for (let added = 0; added < count; added++) await fleet.addMember(route, ride.roster.state.convoy.inviteCode);
    fleet.setOff();
  }
  async function invite(): Promise<void> {
    phone.openLink(webInvite(phone.device.serverUrl, await foundSampleConvoy(simulator)));
  }

  return (
    <Section title="Convoy">
      {ride ? (
        <>
          <button onClick={() => add(1).catch(faults.report)}>Add a convoy vehicle</button>
          <button onClick={() => add(10).catch(faults.report)}>Add 10</button>
        </>
      ) : (
        <button onClick={() => invite().catch(faults.report)}>Get invited to a new convoy</button>
      )}
      {useSwitch(fleet.companions).map((companion) => (
        <Controls key={companion.nickname} fleet={fleet} companion={companion} />
      ))}
    </Section>
  );
}
