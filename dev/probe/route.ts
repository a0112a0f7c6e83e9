import { MapReader } from "@twotrack/core/cells/reader";
import { VEHICLE_PRESETS, type VehicleKind } from "@twotrack/core/contract/vehicle";
import type { LatLon } from "@twotrack/core/geo/point";
import { courseOf } from "@twotrack/core/routing/course";
import type { Leg } from "@twotrack/core/routing/leg";
import { AVOID_NOTHING, type Profile } from "@twotrack/core/routing/profile";
import { Router } from "@twotrack/core/routing/router";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import { flatOut } from "@twotrack/core/work/pace";
import { MapStore } from "@twotrack/maps/store";

interface RouteQuestion extends Partial<Omit<Profile, "vehicle">> {
  maps: string;
  waypoints: LatLon[];
  vehicle: VehicleKind;
  date: string;
}

const readers = loadOnce<MapReader>(4);

export async function route({ maps, waypoints, vehicle, ...choices }: RouteQuestion): Promise<object> {
  const reader = await readers(maps, async () => new MapReader(await MapStore.open(maps)));
  const router = new Router(reader, {
    ...AVOID_NOTHING,
    prefer: "offroad",
    ...choices,
    vehicle: VEHICLE_PRESETS[vehicle],
  });
  const legs: Leg[] = [];
  for (let i = 1; i < waypoints.length; i++) legs.push(await router.leg(waypoints[i - 1], waypoints[i], flatOut));
  const course = await courseOf(waypoints, legs, router.profile, flatOut);
  return { ...course, turns: course.manoeuvres.flatMap(({ side }) => side ?? []) };
}
