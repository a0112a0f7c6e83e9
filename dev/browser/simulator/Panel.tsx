import { type ReactNode, useEffect } from "react";
import { AccountSection } from "./AccountSection";
import { CameraSection } from "./CameraSection";
import { Section, useSwitch } from "./controls";
import { ConvoySection } from "./ConvoySection";
import { EventSection } from "./EventSection";
import { GpxSection } from "./GpxSection";
import { PermissionsSection } from "./PermissionsSection";
import { PhoneSection } from "./PhoneSection";
import type { Simulator } from "./simulator";
import { StartSection } from "./StartSection";
import { VehicleSection } from "./VehicleSection";
import { CarSection } from "./CarSection";
import { ToolsSection } from "./ToolsSection";

const SECTIONS = [
  StartSection,
  VehicleSection,
  EventSection,
  GpxSection,
  AccountSection,
  ConvoySection,
  PhoneSection,
  PermissionsSection,
  CameraSection,
  ToolsSection,
  CarSection,
];

export function Panel(simulator: Simulator): ReactNode {
  const onScreen = useSwitch(simulator.phone.onScreen);
  const log = useSwitch(simulator.phone.log);
  useEffect(() => void document.body.classList.toggle("screen-off", !onScreen), [onScreen]);
  return (
    <details open={window.parent !== window}>
      <summary>Simulator</summary>
      <div>
        {SECTIONS.map((Part, index) => (
          <Part key={index} {...simulator} />
        ))}
        <Section title="Heard on the phone">
          <pre>{log.slice(-8).join("\n") || "Nothing yet"}</pre>
        </Section>
      </div>
    </details>
  );
}
