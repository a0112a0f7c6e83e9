import { readGpx } from "@twotrack/core/gpx/read";
import { flatOut } from "@twotrack/core/work/pace";

export function gpxText(body: string, version = "1.1") {
  return `<?xml version="1.0"?>\n<gpx version="${version}" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>`;
}

export function trackText(name: string, ...segments) {
  const pointsOf = (points) => points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join("\n");
  return `<trk><name>${name}</name>${segments.map((points) => `<trkseg>${pointsOf(points)}</trkseg>`).join("")}</trk>`;
}

export function parseGpx(content: string | Uint8Array, options?) {
  return readGpx(typeof content === "string" ? Buffer.from(content) : content, flatOut, options);
}
