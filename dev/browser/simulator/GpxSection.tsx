import { MeasuredLine } from "@twotrack/core/geo/line";
import { writeGpx } from "@twotrack/core/gpx/write";
import { Router } from "@twotrack/core/routing/router";
import { flatOut } from "@twotrack/core/work/pace";
import type { ReactNode } from "react";
import { fileOf } from "../../standins/exchange";
import { Section } from "./controls";
import type { Simulator } from "./simulator";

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
  return writeGpx(
    { name: "Club weekend", tracks, waypoints: [{ ...line.pointAt(line.lengthM / 2), name: "Lunch" }] },
    flatOut,
  );
}

export function GpxSection(simulator: Simulator): ReactNode {
  const open = (length?: number) => (): void =>
    void sampleGpx(simulator).then(
      (text) => simulator.phone.otherApps.openWith(fileOf("Club weekend.gpx", text.slice(0, length))),
      simulator.services.faults.report,
    );
  if (!simulator.samples?.route) return null;
  return (
    <Section title="Open with Twotrack">
      <button onClick={open()}>A GPX file of three tracks</button>
      <button onClick={open(2000)}>A damaged GPX file</button>
    </Section>
  );
}
