import type { MapReader } from "@twotrack/core/cells/reader";
import { clamp, RADIANS, turnAngle } from "@twotrack/core/geo/point";
import { leastBy } from "@twotrack/core/work/collections";
import { ease, FOCAL_LENGTH, FPS, HEIGHT, mix, type Pose, project, type Shot, type Spot, WIDTH } from "./lens";
import { groundUnder, spotAt, spotsAlong, type Trail } from "./trail";

/** A camera, told by what it looks at. */
interface Aim extends Spot {
  heading: number;
  behindM: number;
  /** The camera's height above the spot, for each metre behind it. */
  slope: number;
  /** The row in which the spot shows. */
  row: number;
}

const CHASE = { slope: 0.44, steepest: 0.8, row: 790 };
const OVERVIEW = { slope: 0.9, row: 530, top: 190, bottom: 880, side: 70 };
const MOST_TURN_A_SECOND = 32;
const PULL_OUT_S = 3;
const HOLD_S = 2.5;
const SPEED_UP_SHARE = 0.08;
/** As a share of the chase distance. */
const CLEARANCE = 0.2;
const SIGHT_SHARES = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1];
/** Bounds on the ground's height anywhere on earth. */
const [LOWEST_M, HIGHEST_M] = [-450, 8850];

function overWindow(values: number[], reach: number, combine: (window: number[]) => number): number[] {
  const at = (index: number): number => values[clamp(index, 0, values.length - 1)];
  return values.map((_, middle) => combine(Array.from({ length: 2 * reach + 1 }, (_, i) => at(middle - reach + i))));
}

function smoothed(values: number[], reach: number): number[] {
  const mean = (window: number[]): number => window.reduce((sum, value) => sum + value) / window.length;
  return overWindow(overWindow(overWindow(values, reach, mean), reach, mean), reach, mean);
}

/** A smooth curve that is nowhere below the values. */
function smoothedAbove(values: number[], reach: number): number[] {
  return smoothed(
    overWindow(values, 3 * reach, (window) => Math.max(...window)),
    reach,
  );
}

function poseOf({ x, y, z, heading, behindM, slope, row }: Aim): Pose {
  const ahead = { x: Math.sin(heading * RADIANS), y: -Math.cos(heading * RADIANS) };
  const horizon = row - FOCAL_LENGTH * slope;
  return { x: x - ahead.x * behindM, y: y - ahead.y * behindM, z: z + behindM * slope, ahead, horizon };
}

/** An even pace, with a gentle start and stop. */
function paced(share: number): number {
  const ramp = (part: number): number =>
    part < SPEED_UP_SHARE ? (part * part) / (2 * SPEED_UP_SHARE) : part - SPEED_UP_SHARE / 2;
  return share < 0.5 ? ramp(share) / (1 - SPEED_UP_SHARE) : 1 - ramp(1 - share) / (1 - SPEED_UP_SHARE);
}

/** Follows where the trip is going, not its hairpins. */
function chase(trail: Trail, vehicle: Spot[]): Aim[] {
  const [x, y, z] = (["x", "y", "z"] as const).map((axis) =>
    smoothed(
      vehicle.map((spot) => spot[axis]),
      13,
    ),
  );
  let heading: number | undefined;
  const headings = vehicle.map((_, frame) => {
    const [from, to] = [Math.max(frame - FPS, 0), Math.min(frame + 3 * FPS, vehicle.length - 1)];
    const wanted = Math.atan2(x[to] - x[from], y[from] - y[to]) / RADIANS;
    const mostTurn =
      (MOST_TURN_A_SECOND / FPS) * ease(0, trail.chaseM / 3, Math.hypot(x[to] - x[from], y[to] - y[from]));
    heading ??= wanted;
    return (heading += clamp(turnAngle(heading, wanted), -mostTurn, mostTurn));
  });
  return smoothed(headings, 20).map((heading, frame) => {
    return {
      x: x[frame],
      y: y[frame],
      z: z[frame],
      heading,
      behindM: trail.chaseM,
      slope: CHASE.slope,
      row: CHASE.row,
    };
  });
}

/** Climbs early enough to keep the vehicle in sight behind a ridge. */
async function overRidges(reader: MapReader, trail: Trail, aims: Aim[]): Promise<Aim[]> {
  const slopes: number[] = [];
  for (const aim of aims) {
    const pose = poseOf(aim);
    const sightLine = SIGHT_SHARES.map((share) => ({ x: mix(aim.x, pose.x, share), y: mix(aim.y, pose.y, share) }));
    const ground = await groundUnder(reader, trail, sightLine);
    const needed = Math.max(...ground.map((z, index) => (z - aim.z) / (aim.behindM * SIGHT_SHARES[index])));
    slopes.push(clamp(needed + 0.08, CHASE.slope, CHASE.steepest));
  }
  return smoothedAbove(slopes, 12).map((slope, frame) => ({ ...aims[frame], slope }));
}

/** The closest view of the whole trail that takes no more than a quarter turn. */
function overviewOf(trail: Trail, last: Aim): Aim {
  const spots = spotsAlong(trail, 300);
  const [x, y, z] = [trail.x, trail.y, trail.z].map((values) => (Math.min(...values) + Math.max(...values)) / 2);
  const showsAll = (pose: Pose): boolean =>
    spots.every((spot) => {
      const at = project(pose, spot);
      const inside = at.x > OVERVIEW.side && at.x < WIDTH - OVERVIEW.side;
      return at.depthM > 0 && inside && at.y > OVERVIEW.top && at.y < OVERVIEW.bottom;
    });
  const views = [0, -22, 22, -45, 45, -68, 68, -90, 90].map((turn) => {
    const { slope, row } = OVERVIEW;
    const aim = { x, y, z, slope, row, heading: last.heading + turn, behindM: trail.chaseM };
    while (!showsAll(poseOf(aim))) aim.behindM *= 1.03;
    return aim;
  });
  return leastBy(views, ({ behindM, heading }) => behindM * (1 + Math.abs(heading - last.heading) / 400)) ?? last;
}

function blend(from: Aim, to: Aim, share: number): Aim {
  const behindM = from.behindM * (to.behindM / from.behindM) ** share;
  // Moving over only as fast as the view widens keeps the trail's end in the picture.
  const moved = (share * behindM) / to.behindM;
  const [x, y, z] = (["x", "y", "z"] as const).map((key) => mix(from[key], to[key], moved));
  const [heading, slope, row] = (["heading", "slope", "row"] as const).map((key) => mix(from[key], to[key], share));
  return { x, y, z, heading, slope, row, behindM };
}

async function clearOfGround(reader: MapReader, trail: Trail, aims: Aim[]): Promise<Aim[]> {
  const poses = aims.map(poseOf);
  const ground = await groundUnder(reader, trail, poses);
  const shortfalls = poses.map(({ z }, frame) => Math.max(ground[frame] + CLEARANCE * trail.chaseM - z, 0));
  const lifts = smoothedAbove(shortfalls, 10);
  return aims.map((aim, frame) => ({ ...aim, slope: aim.slope + lifts[frame] / aim.behindM }));
}

function depthsOf({ z, horizon }: Pose, behindM: number, relief: number): Pick<Shot, "nearM" | "farM" | "hazeM"> {
  const hazeM = 14_000 + 6 * behindM;
  return {
    hazeM,
    nearM: Math.max(0.12 * behindM, ((z - HIGHEST_M * relief) * FOCAL_LENGTH) / (HEIGHT - horizon)),
    farM: horizon < 0 ? Math.min(hazeM, ((z - LOWEST_M * relief) * FOCAL_LENGTH) / -horizon) : hazeM,
  };
}

/** Every frame's camera: 20 s for a short trip, and up to 28 s for a long one. */
export async function planFlight(reader: MapReader, trail: Trail): Promise<Shot[]> {
  const lengthS = Math.round(clamp(20 + 4 * Math.log10(trail.lengthM / 5000), 20, 28));
  const pullOutAtS = lengthS - HOLD_S - PULL_OUT_S;
  const moments = Array.from({ length: lengthS * FPS }, (_, frame) => {
    const seconds = frame / FPS;
    const progress = paced(Math.min(seconds / (pullOutAtS + 0.5), 1));
    return { seconds, progress, closing: ease(pullOutAtS, pullOutAtS + PULL_OUT_S, seconds) };
  });
  const vehicle = moments.map(({ progress }) => spotAt(trail, progress));
  const chasing = await overRidges(reader, trail, chase(trail, vehicle));
  const overview = overviewOf(trail, chasing[chasing.length - 1]);
  const aims = moments.map(({ closing, seconds }, frame) => {
    const drifting = { ...overview, heading: overview.heading + 1.2 * (seconds - lengthS) };
    return blend(chasing[frame], drifting, closing);
  });
  return (await clearOfGround(reader, trail, aims)).map((aim, frame) => {
    const pose = poseOf(aim);
    return { ...moments[frame], ...depthsOf(pose, aim.behindM, trail.relief), pose };
  });
}
