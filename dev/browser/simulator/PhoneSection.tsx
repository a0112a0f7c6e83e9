import { DAY_MS } from "@twotrack/core/geo/units";
import type { ReactNode } from "react";
import { Section, Toggle, useSwitch } from "./controls";
import type { Simulator } from "./simulator";

const CLOCK_STEPS = { "−1 h": -3_600_000, "+2 min": 120_000, "+1 h": 3_600_000, "+1 day": DAY_MS };

export function PhoneSection({ phone, number }: Simulator): ReactNode {
  const { clock } = phone;
  useSwitch(clock.offsetMs);
  const another = new URL(location.href);
  another.searchParams.set("phone", String(number + 1));
  return (
    <Section title={`Phone ${number}`}>
      <Toggle label="Signal" setting={phone.signal} />
      <Toggle label="Wi-Fi" setting={phone.wifi} />
      <Toggle label="Screen on" setting={phone.onScreen} />
      <button onClick={() => location.reload()}>Kill and relaunch</button>
      {window.frameElement && (
        <button onClick={() => window.frameElement?.classList.toggle("landscape")}>Rotate</button>
      )}
      <button onClick={() => window.open(another, "_blank", "noopener")}>Open another phone</button>
      <p>Clock: {new Date(clock.now()).toLocaleString()}</p>
      {Object.entries(CLOCK_STEPS).map(([label, ms]) => (
        <button key={label} onClick={() => clock.move(ms)}>
          {label}
        </button>
      ))}
    </Section>
  );
}
