import { encodeHeights } from "@twotrack/core/cells/heights";
import { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import { travel } from "@twotrack/core/geo/point";
import { distinctTiles, placeInTile, tileKey, tilesIn } from "@twotrack/core/geo/tiles";
import { courseOf } from "@twotrack/core/routing/course";
import { AVOID_NOTHING } from "@twotrack/core/routing/profile";
import { Router } from "@twotrack/core/routing/router";
import { flatOut } from "@twotrack/core/work/pace";
import { buildGraph } from "@twotrack/maps/graph/build";
import { NodeStore } from "@twotrack/maps/osm/nodeStore";
import { trailsOf } from "@twotrack/maps/osm/trails";

/** Just south-east of where four cells meet, so that anything left of or above it crosses a border. */
const ORIGIN = placeInTile({ z: CELL_ZOOM, x: 544, y: 362 }, 0.002, 0.002);

/** The place that many metres east and north of the origin. */
export function at(east: number, north: number) {
  return travel(travel(ORIGIN, 90, east), 0, north);
}

/** A small trail network in memory, drawn in metres. Ways that name the same point meet there. */
export class Ground {
  extract = { bbox: null, nodes: new NodeStore(), ways: new Map(), relations: [] };
  ids = new Map<string, number>();

  constructor(readonly heightAt = (_place) => 500) {}

  node(point: number[], tags?) {
    if (!this.ids.has(String(point))) {
      this.ids.set(String(point), this.ids.size + 1);
      const { lat, lon } = at(point[0], point[1]);
      this.extract.nodes.add(this.ids.size, lat, lon, tags);
    }
    return this.ids.get(String(point));
  }

  way(points: number[][], tags = {}) {
    const id = this.extract.ways.size + 1;
    this.extract.ways.set(id, {
      id,
      refs: points.map((point) => this.node(point)),
      tags: { highway: "track", ...tags },
    });
    return id;
  }

  restrict(from: number, via: number[], to: number, tags) {
    const members = [
      { type: "way", ref: from, role: "from" },
      { type: "node", ref: this.node(via), role: "via" },
      { type: "way", ref: to, role: "to" },
    ];
    this.extract.relations.push({ id: from, members, tags: { type: "restriction", ...tags } });
  }

  reader() {
    const trails = [...trailsOf(this.extract)];
    const cells = new Set(distinctTiles(trails.flatMap(({ bbox }) => [...tilesIn(bbox, CELL_ZOOM)])).map(tileKey));
    return new MapReader({
      sheet: async (cell) => {
        const graph = { hash: "graph", make: () => buildGraph(cell, trails, () => 0) };
        return cells.has(tileKey(cell))
          ? { tiles: graph, graph, heights: { hash: "heights", make: () => this.heightsOf() } }
          : null;
      },
      read: async (file) => file.make(),
    });
  }

  async route(points: number[][], { vehicle = "4x4", ...choices } = {}) {
    const router = new Router(this.reader(), {
      ...AVOID_NOTHING,
      prefer: "shortest",
      date: "2027-07-14",
      ...choices,
      vehicle: VEHICLE_PRESETS[vehicle],
    });
    const waypoints = points.map(([east, north]) => at(east, north));
    const legs = await Promise.all(waypoints.slice(1).map((to, i) => router.leg(waypoints[i], to, flatOut)));
    return courseOf(waypoints, legs, router.profile, flatOut);
  }

  /** Heights reach about 5 km from the origin. */
  heightsOf() {
    const size = 160;
    const lattice = {
      perDegree: 1200,
      west: Math.round(ORIGIN.lon * 1200) - size / 2,
      north: Math.round(ORIGIN.lat * 1200) + size / 2,
      width: size,
      height: size,
    };
    const placeOf = (i) => ({
      lat: (lattice.north - Math.floor(i / size)) / 1200,
      lon: (lattice.west + (i % size)) / 1200,
    });
    return encodeHeights(
      lattice,
      Int16Array.from({ length: size * size }, (_, i) => this.heightAt(placeOf(i))),
    );
  }
}
