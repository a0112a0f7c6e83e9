import { openCheckpoints } from "@twotrack/core/scoring/next";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { switchAccount } from "../../standins/logins";
import { Section, useSwitch } from "./controls";
import { enterSampleRally, wayThrough } from "./sampleEvent";
import type { Simulator } from "./simulator";

export function EventSection(simulator: Simulator): ReactNode {
  const { phone, services, samples, shared } = simulator;
  const { run } = useStore(services.events.run.store);
  const rally = useSwitch(shared.rally);
  const { report } = services.faults;

  async function drive(): Promise<void> {
    const here = phone.vehicle.position.current();
    if (run && here)
      await phone.vehicle.drive(
        await wayThrough(services, [here, ...openCheckpoints(run.event, run.scoring.done, here)]),
      );
  }

  return (
    <Section title="Events">
      <button disabled={!run} title="Tap Start in an event first" onClick={() => drive().catch(report)}>
        Drive to the checkpoints
      </button>
      {samples?.route && (
        <button onClick={() => enterSampleRally(simulator, { fresh: true }).catch(report)}>New rally</button>
      )}
      {rally && (
        <>
          <button onClick={() => switchAccount(services, rally.organiser).catch(report)}>Be its organiser</button>
          <button
            title="For the organiser's “Scan time slips”"
            onClick={() => rally.slip.forEach((frame) => phone.camera.showCode(frame))}
          >
            Hold up a time slip
          </button>
        </>
      )}
    </Section>
  );
}
