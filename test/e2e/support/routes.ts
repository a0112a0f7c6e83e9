import type { App } from "./app";

export function gpxText(body: string, version = "1.1") {
  return `<?xml version="1.0"?><gpx version="${version}" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

/** Part of a line north over the island, with a point every 55 m. */
export function gpxTrack(name: string, from: number, to: number) {
  const steps = Array.from({ length: Math.abs(to - from) + 1 }, (_, i) => from + i * Math.sign(to - from));
  const points = steps.map((step) => `<trkpt lat="${44.55 + step / 2000}" lon="-24.68"><ele>${3 * step}</ele></trkpt>`);
  return `<trk><name>${name}</name><trkseg>${points.join("\n")}</trkseg></trk>`;
}

/** As another app would hand it over. */
export function openWithTwotrack({ page }: App, text: string) {
  return page.evaluate((text) => {
    const file = { name: "Trail.gpx", size: text.length, read: async () => new TextEncoder().encode(text) };
    window.simulator.phone.otherApps.openWith(file);
  }, text);
}

/** Saves the sample tour, and the same line as an import that goes on across country. */
export function saveSamples({ page }: App) {
  return page.evaluate(async () => {
    const { services, samples } = window.simulator;
    const { planner, routes } = services;
    planner.begin(samples.route.waypoints);
    await planner.route();
    const { course } = planner.state;
    planner.begin([]);
    await routes.save({ ...course, name: "Fell tour", source: "planned" });
    const geometry = [...course.geometry, { lat: 44.66, lon: -24.7 }];
    await routes.save({ ...course, geometry, waypoints: [], name: "Côte track", source: "gpx" });
  });
}
