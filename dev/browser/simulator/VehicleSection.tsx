import type { ReactNode } from "react";
import { Section, Tick, useSwitch } from "./controls";
import { routeToDrive } from "./sampleConvoy";
import type { Simulator } from "./simulator";

const STRAY_M = 80;

export function VehicleSection(simulator: Simulator): ReactNode {
  const { phone, pace } = simulator;
  const { guide, routes, convoys, lastView } = simulator.services;
  const { vehicle } = phone;
  const speed = useSwitch(pace);

  async function drive(): Promise<void> {
    const { guidance } = guide.state;
    if (guidance) return vehicle.drive(guidance.course.geometry, undefined, guidance.state.progress.alongM);
    if (convoys.state.ride) return vehicle.drive(await routeToDrive(simulator));
    const [latest] = await routes.list();
    if (latest) await vehicle.drive((await routes.get(latest.id)).geometry);
    else phone.note("simulator: plan a route first");
  }

  return (
    <Section title="Vehicle">
      {useSwitch(vehicle.driving) ? (
        <button onClick={() => vehicle.driving.set(false)}>Stop driving</button>
      ) : (
        <button onClick={() => void drive()}>Drive the route</button>
      )}
      <button onClick={() => lastView.state.camera && void vehicle.place(lastView.state.camera.center)}>
        Place at map centre
      </button>
      <Tick
        label={`Stray ${STRAY_M} m`}
        checked={useSwitch(vehicle.strayM) > 0}
        onChange={(on) => vehicle.stray(on ? STRAY_M : 0, guide.state.guidance?.line)}
      />
      <label>
        Speed{" "}
        <input type="range" min={1} max={20} value={speed} onChange={({ target }) => pace.set(target.valueAsNumber)} />{" "}
        {speed}×
      </label>
    </Section>
  );
}
