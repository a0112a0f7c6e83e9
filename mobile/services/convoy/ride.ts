import type { Seat } from "@twotrack/core/contract/convoy";
import { routeOf } from "@twotrack/core/guidance/journey";
import type { AxiosRequestConfig } from "axios";
import type { Guide, GuidedCourse } from "../guide/guide";
import { Beacon, BEACON } from "./beacon";
import type { Given } from "./given";
import { Lookout } from "./lookout";
import { NOTES, Radio } from "./radio";
import { Roster, ROSTER } from "./roster";
import { SHARED_ROUTE, SharedRoute } from "./sharedRoute";
import { Trail, TRAIL } from "./trail";

/** All that this phone knows of the convoy that it is in. */
export interface Ride {
  seat: Seat;
  roster: Roster;
  trail: Trail;
  lookout: Lookout;
  beacon: Beacon;
  radio: Radio;
  route: SharedRoute;
  lead: LeaderActions;
}

/** Each needs a signal. What it changes comes back through the socket. */
interface LeaderActions {
  renewInvite(): Promise<unknown>;
  setEmergencyNumber(emergencyNumber: string | null): Promise<unknown>;
  remove(memberId: string): Promise<unknown>;
  handOver(memberId: string): Promise<unknown>;
}

export async function openRide(given: Given, seat: Seat): Promise<Ride> {
  const send = (method: AxiosRequestConfig["method"], path: string, data?: object): Promise<unknown> =>
    given.api.send({ method, url: `/api/convoys/${seat.convoy.id}/${path}`, data });
  const roster = await Roster.open(given, seat);
  const trail = await Trail.open(given, seat, isFollowing(given.guide.state));
  return {
    seat,
    roster,
    trail,
    lookout: new Lookout(given, roster, trail),
    beacon: await Beacon.open(given, roster),
    radio: new Radio(given, seat, roster),
    route: await SharedRoute.open(given, roster),
    lead: {
      renewInvite: () => send("post", "invite"),
      setEmergencyNumber: (emergencyNumber) => send("put", "emergency-number", { emergencyNumber }),
      remove: (memberId) => send("delete", `members/${memberId}`),
      handOver: (memberId) => send("post", "leader", { memberId }),
    },
  };
}

/** Whoever may come back keeps the note that they have the leader's route, so that they get no second copy. */
export async function eraseRide({ records, device }: Given, { seat }: Ride, mayComeBack: boolean): Promise<void> {
  for (const kind of [ROSTER, TRAIL, BEACON, NOTES]) await records.remove(kind, seat.convoy.id);
  if (!mayComeBack) await records.remove(SHARED_ROUTE, seat.convoy.id);
  await device.files.remove(`convoy/${seat.convoy.id}`);
}

/** The leader's trail as something to be guided along. */
export function trailCourse({ roster, trail }: Ride): GuidedCourse {
  return {
    name: roster.state.convoy.name,
    geometry: trail.state.points,
    waypoints: [],
    manoeuvres: [],
    straightSpans: [],
    growing: true,
  };
}

export function isFollowing({ guidance }: Guide["state"]): boolean {
  return guidance !== null && routeOf(guidance).course.growing === true;
}
