import type { MapReader } from "../cells/reader";
import { CELL_ZOOM } from "../cells/sheets";
import { AppError } from "../contract/error";
import { densified } from "../geo/line";
import { distanceM, type LatLon } from "../geo/point";
import { distinctTiles, tileAt } from "../geo/tiles";
import type { Pace } from "../work/pace";
import { Costing, LOWEST_RATE, rateFor } from "./costs";
import { type Leg, legAlong, straightLeg } from "./leg";
import { AVOID_NOTHING, type Profile } from "./profile";
import { Search } from "./search";
import { SearchSpace } from "./searchSpace";
import { type EdgeTest, nearestTrail, type Snap } from "./snap";
import type { Stretch } from "./stretch";
import { wayClassOf } from "./ways";

const MAX_LEG_M = 300_000;
const SNAP_REACH_M = 1000;
/** A waypoint this near a track was meant to be on it, and is moved no further than `MEANT_SLACK_M` to another. */
const MEANT_M = 25;
const MEANT_SLACK_M = 75;

function usableUnder(costing: Costing): EdgeTest {
  return (graph, edge) =>
    [false, true].some((backward) => costing.rateShortOfEnd(graph, graph.arcAlong(edge, backward)) < Infinity);
}

const isVehicleWide: EdgeTest = (graph, edge) => wayClassOf(graph.wayOf(edge)) !== "path";

/** Routes legs for one profile, round any `blocked` stretches. A leg that can't be routed throws an error that says why. */
export class Router {
  private readonly wanted: Costing;
  private readonly lawful: Costing;
  private readonly anyWay: Costing;

  constructor(
    private readonly reader: MapReader,
    readonly profile: Profile,
    blocked: Stretch[] = [],
  ) {
    this.anyWay = new Costing(() => LOWEST_RATE, blocked);
    this.wanted = new Costing(rateFor(profile), blocked);
    this.lawful = new Costing(rateFor({ ...profile, ...AVOID_NOTHING, prefer: "shortest" }), blocked);
  }

  async leg(from: LatLon, to: LatLon, pace: Pace): Promise<Leg> {
    const start = await this.snap(from);
    const end = await this.snap(to);
    if (distanceM(from, to) > MAX_LEG_M) throw new AppError("route.tooFar");
    const stretches = await this.search(start, end, pace);
    if (!stretches) throw new AppError(await this.whyNoWay(start, end, pace));
    if (stretches.length > 0) return legAlong(this.reader, stretches, pace);
    return { ...(await straightLeg(this.reader, start.point, end.point, pace)), straight: false };
  }

  search(start: Snap, end: Snap, pace: Pace, costing: Costing = this.wanted): Promise<Stretch[] | null> {
    return new Search(new SearchSpace(this.reader, costing, costing === this.anyWay), start, end).run(pace);
  }

  async snap(place: LatLon): Promise<Snap> {
    const usable = await nearestTrail(this.reader, place, SNAP_REACH_M, usableUnder(this.wanted));
    if (usable && usable.offM <= MEANT_SLACK_M) return usable;
    if (await this.lacksMap([place])) throw new AppError("route.noMap");
    const meant = await nearestTrail(this.reader, place, usable ? MEANT_M : SNAP_REACH_M, isVehicleWide);
    if (meant) throw new AppError(usableUnder(this.lawful)(meant.graph, meant.edge) ? "route.avoided" : "route.closed");
    if (!usable) throw new AppError("route.noTrail");
    return usable;
  }

  private async whyNoWay(start: Snap, end: Snap, pace: Pace): Promise<string> {
    if (await this.search(start, end, pace, this.lawful)) return "route.avoided";
    if (await this.search(start, end, pace, this.anyWay)) return "route.closed";
    if (await this.lacksMap(densified([start.point, end.point], 5000))) return "route.noMap";
    const leavesMap = async (from: Snap, to: Snap): Promise<boolean> => {
      const space = new SearchSpace(this.reader, this.anyWay, true);
      await new Search(space, from, to).run(pace);
      return space.ranOffTheMap;
    };
    return (await leavesMap(end, start)) && (await leavesMap(start, end)) ? "route.beyondMap" : "route.noConnection";
  }

  private async lacksMap(places: LatLon[]): Promise<boolean> {
    for (const cell of distinctTiles(places.map((place) => tileAt(place, CELL_ZOOM)))) {
      if (!(await this.reader.dataVersion(cell))) return true;
    }
    return false;
  }
}
