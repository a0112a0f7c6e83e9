import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { travel } from "@twotrack/core/geo/point";
import { tilesIn } from "@twotrack/core/geo/tiles";
import { leastBy } from "@twotrack/core/work/collections";
import type { ReactNode } from "react";
import type { Switch } from "../../standins/switch";
import { Section, Tick, Toggle, useSwitch } from "./controls";
import type { Simulator } from "./simulator";
import { steerWeather } from "./tools";

const WEATHER = {
  "Issue alerts": "alerts/storm",
  "Lift them": "alerts/calm",
  Working: "health/well",
  Slow: "health/slow",
  Down: "health/down",
  "Error page": "health/errorPage",
};
const JOGGING_SPEED = 4;

function Range({
  label,
  setting,
  min,
  max,
}: {
  label: string;
  setting: Switch<number>;
  min: number;
  max: number;
}): ReactNode {
  const value = useSwitch(setting);
  return (
    <label>
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={({ target }) => setting.set(target.valueAsNumber)}
      />
      {label} {value}°
    </label>
  );
}

function ObdSection({ phone: { bluetooth } }: Simulator): ReactNode {
  const { radio, adapter } = bluetooth;
  return (
    <Section title="OBD adapter">
      <Tick label="Bluetooth on" checked={useSwitch(radio) === "on"} onChange={(on) => radio.set(on ? "on" : "off")} />
      <Toggle label="Plugged in" setting={bluetooth.pluggedIn} />
      <Toggle label="Ignition" setting={adapter.ignition} />
      <Toggle label="Stalled replies" setting={bluetooth.stalled} />
      <Tick
        label="Faults"
        checked={useSwitch(adapter.faultCodes).length > 0}
        onChange={(on) => adapter.faultCodes.set(on ? ["P0171", "P0302", "P0401", "C1234"] : [])}
      />
      <Range label="Engine" setting={adapter.coolantC} min={-20} max={130} />
    </Section>
  );
}

function OnFootSection({ phone: { motion, vehicle }, services: { reader } }: Simulator): ReactNode {
  const here = useSwitch(vehicle.position);
  if (!here) return null;
  const climb = async (): Promise<void> => {
    const places = await Promise.all(
      [...tilesIn(bboxAround(here, 15_000), CELL_ZOOM)].map((cell) => reader.places(cell)),
    );
    await vehicle.place(
      leastBy(
        places.flatMap((found) => found?.peaks ?? []),
        ({ ele }) => -ele,
      ) ?? here,
    );
  };
  const square = [here, travel(here, 0, 100), travel(here, 45, 100 * Math.SQRT2), travel(here, 90, 100), here];
  return (
    <Section title="Peak finder and survey">
      <button onClick={() => void climb()}>Stand on the summit</button>
      <button onClick={() => void vehicle.drive(square, JOGGING_SPEED)}>Walk a 100 m square</button>
      <Range label="Heading" setting={motion.heading} min={0} max={360} />
      <Range label="Pitch" setting={motion.pitch} min={-45} max={45} />
      <Range label="Roll" setting={motion.roll} min={-40} max={40} />
      <Range label="Compass error" setting={motion.deviation} min={-20} max={20} />
    </Section>
  );
}

export function ToolsSection(simulator: Simulator): ReactNode {
  return (
    <>
      <ObdSection {...simulator} />
      <OnFootSection {...simulator} />
      <Section title="Weather service">
        {Object.entries(WEATHER).map(([label, path]) => (
          <button key={path} onClick={() => void steerWeather(simulator, path)}>
            {label}
          </button>
        ))}
        <p>Then tap “Check again” under Weather, Alerts.</p>
      </Section>
    </>
  );
}
