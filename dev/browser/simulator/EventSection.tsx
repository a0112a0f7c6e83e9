import { openCheckpoints } from "@twotrack/core/scoring/next";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { Section } from "./controls";
import { addSampleEvent, wayThrough } from "./sampleEvent";
import type { Simulator } from "./simulator";

export function EventSection({ phone, services, samples }: Simulator): ReactNode {
  const { run } = useStore(services.events.run.store);
  const [slip, setSlip] = useState<string[]>([]);
  const { report } = services.faults;

  async function addSample(): Promise<void> {
    setSlip(await addSampleEvent(services, samples?.route?.waypoints ?? []));
    phone.note("simulator: the sample rally is on the Events tab");
  }

  async function drive(): Promise<void> {
    const here = phone.vehicle.position.current();
    if (run && here)
      await phone.vehicle.drive(
        await wayThrough(services, [here, ...openCheckpoints(run.event, run.scoring.done, here)]),
      );
  }

  return (
    <Section title="Events">
      <button disabled={!samples?.route} onClick={() => addSample().catch(report)}>
        Add a sample rally
      </button>
      <button disabled={!run} title="Tap Start in an event first" onClick={() => drive().catch(report)}>
        Drive to the checkpoints
      </button>
      <button disabled={slip.length === 0} onClick={() => slip.forEach((frame) => phone.camera.showCode(frame))}>
        Hold up a time slip
      </button>
    </Section>
  );
}
