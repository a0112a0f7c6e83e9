import { MeasuredLine } from "@twotrack/core/geo/line";
import { Router } from "@twotrack/core/routing/router";
import { flatOut } from "@twotrack/core/work/pace";
import type { ReactNode } from "react";
import { fileOf, exportedGpx } from "../../standins/exchange";
import { desktop } from "../device/desktop";
import { Section } from "./controls";
import type { Simulator } from "./simulator";

const NAME = "Club weekend.gpx";

/** The sample route as a club would send it: in three stages, one of them backwards, and with a gap. */
async function sampleGpx({ samples, services: { reader, trip } }: Simulator): Promise<string> {
  const waypoints = samples?.route?.waypoints ?? [];
  const router = new Router(reader, trip.profileNow());
  const legs = await Promise.all(waypoints.slice(1).map((to, i) => router.leg(waypoints[i], to, flatOut)));
  const line = new MeasuredLine(legs.flatMap((leg) => leg.line.points));
  const stage = (from: number, to: number): ReturnType<typeof line.slice>[] => [
    line.slice(from * line.lengthM, to * line.lengthM),
  ];
  const tracks = [stage(0, 0.3), stage(0.65, 0.3), stage(0.68, 1)].map((segments, i) => ({
    name: `Stage ${i + 1}`,
    segments,
  }));
  return exportedGpx({
    name: "Club weekend",
    tracks,
    waypoints: [{ ...line.pointAt(line.lengthM / 2), name: "Lunch" }],
  });
}

export function GpxSection(simulator: Simulator): ReactNode {
  const withSample = (use: (text: string) => void) => (): void =>
    void sampleGpx(simulator).then(use, simulator.services.faults.report);
  const open = (text: string): void => simulator.phone.otherApps.openWith(fileOf(NAME, text));
  const save = (text: string): void =>
    desktop.download({ name: NAME, mimeType: "application/gpx+xml", bytes: new TextEncoder().encode(text) });
  if (!simulator.samples?.route) return null;
  return (
    <Section title="A GPX file of three tracks">
      <button onClick={withSample(open)}>Open with Twotrack</button>
      <button onClick={withSample((text) => open(text.slice(0, 2000)))}>Open it damaged</button>
      <button onClick={withSample(save)}>Save it, for Import GPX</button>
    </Section>
  );
}
