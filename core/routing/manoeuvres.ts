import type { Tags } from "../cells/graphFormat";
import type { Manoeuvre } from "../contract/route";
import { MeasuredLine } from "../geo/line";
import { bearing, turnAngle } from "../geo/point";
import { leastBy } from "../work/collections";
import type { Pace } from "../work/pace";
import { isWrongWay, wayAccess } from "./access";
import type { Trip } from "./profile";
import { type Stretch, stretchLengthM, stretchPoints, wholeArc } from "./stretch";
import { isRoundabout, type WayClass, wayClassOf } from "./ways";

/** Directions are taken this far from the junction, as a driver sees them. */
const SIGHT_M = 20;
const TURN_DEGREES = 40;
const SHARP_DEGREES = 125;
const FORK_DEGREES = 55;
const RANK: Record<WayClass, number> = {
  motorway: 4,
  primary: 3,
  secondary: 3,
  minor: 2,
  service: 1,
  track: 1,
  path: 1,
};

type Choice = Pick<Manoeuvre, "kind" | "side">;

interface Branch {
  angle: number;
  rank: number;
}

function wayOf({ graph, arc }: Stretch): Tags {
  return graph.facts(arc).way;
}

function edgeOf({ graph, arc }: Stretch): number {
  return graph.columns.arcEdge[arc];
}

function rankOf(stretch: Stretch): number {
  return RANK[wayClassOf(wayOf(stretch)) ?? "path"];
}

function nameOf(stretch: Stretch): string | undefined {
  return stretch.graph.name(edgeOf(stretch));
}

/** The other ways that a driver could take by mistake. A closed track is one; a footpath is not. */
function otherWays(before: Stretch, after: Stretch, trip: Trip): Stretch[] {
  const { graph } = after;
  if (before.graph.cell !== graph.cell || after.fromM > 0) return [];
  return graph
    .arcsFrom(graph.startOf(edgeOf(after), graph.facts(after.arc).backward))
    .map((arc) => wholeArc(graph, arc))
    .filter((other) => {
      if (edgeOf(other) === edgeOf(before) || edgeOf(other) === edgeOf(after)) return false;
      const { way, backward } = graph.facts(other.arc);
      return !isWrongWay(way, backward, trip) && (wayClassOf(way) !== "path" || wayAccess(way, trip) !== "closed");
    });
}

export function turnOf(angle: number): Choice {
  return { kind: Math.abs(angle) < SHARP_DEGREES ? "turn" : "sharp", side: angle < 0 ? "left" : "right" };
}

function choose(taken: Branch, others: Branch[], staysOnRoad: boolean): Choice | undefined {
  const bend = Math.abs(taken.angle);
  if (bend >= TURN_DEGREES) {
    const onlyBends = staysOnRoad && others.every((other) => other.rank < taken.rank);
    return onlyBends ? undefined : turnOf(taken.angle);
  }
  const rivals = others.filter((other) => other.rank >= taken.rank);
  const rival = leastBy(rivals, (other) => Math.abs(other.angle - taken.angle));
  if (rival && Math.abs(rival.angle) < FORK_DEGREES)
    return { kind: "keep", side: taken.angle < rival.angle ? "left" : "right" };
  return undefined;
}

function choiceAt(
  line: MeasuredLine,
  atM: number,
  before: Stretch,
  after: Stretch,
  others: Stretch[],
): Choice | undefined {
  const junction = line.pointAt(atM);
  const heading = bearing(line.pointAt(atM - SIGHT_M), junction);
  const taken = { angle: turnAngle(heading, bearing(junction, line.pointAt(atM + SIGHT_M))), rank: rankOf(after) };
  const branches = others.map((other) => ({
    angle: turnAngle(heading, bearing(junction, new MeasuredLine(stretchPoints(other)).pointAt(SIGHT_M))),
    rank: rankOf(other),
  }));
  const isMainRoad = taken.rank >= RANK.secondary || nameOf(after) !== undefined;
  const staysOnRoad = isMainRoad && rankOf(before) === taken.rank && nameOf(before) === nameOf(after);
  const leavesRoad = taken.rank < rankOf(before) && branches.some(({ rank }) => rank > taken.rank);
  return choose(taken, branches, staysOnRoad) ?? (leavesRoad ? { kind: "straight" } : undefined);
}

function turnsBack(before: Stretch, after: Stretch): boolean {
  const sameEdge = before.graph.cell === after.graph.cell && edgeOf(before) === edgeOf(after);
  return sameEdge && before.graph.facts(before.arc).backward !== after.graph.facts(after.arc).backward;
}

/** The choices along an unbroken run of stretches that begins `startM` along the line. */
export async function manoeuvresAlong(
  line: MeasuredLine,
  startM: number,
  stretches: Stretch[],
  trip: Trip,
  pace: Pace,
): Promise<Manoeuvre[]> {
  const manoeuvres: Manoeuvre[] = [];
  let roundabout: (Manoeuvre & { exit: number }) | undefined;
  let atM = startM;
  for (let i = 1; i < stretches.length; i++) {
    const [before, after] = [stretches[i - 1], stretches[i]];
    atM += stretchLengthM(before);
    const others = otherWays(before, after, trip);
    if (isRoundabout(wayOf(after))) {
      if (!roundabout) manoeuvres.push((roundabout = { atM, kind: "roundabout", exit: 1 }));
      else if (others.length > 0) roundabout.exit++;
    } else if (roundabout) {
      roundabout.onto = nameOf(after);
      roundabout = undefined;
    } else if (turnsBack(before, after)) {
      manoeuvres.push({ atM, kind: "uturn" });
    } else if (others.length > 0) {
      const choice = choiceAt(line, atM, before, after, others);
      const last = manoeuvres.at(-1);
      // Junctions within sight of each other see the same bend in the line.
      const seenAlready = last && atM - last.atM < SIGHT_M && last.side === choice?.side;
      if (choice && !seenAlready) manoeuvres.push({ atM, ...choice, onto: nameOf(after) });
    }
    await pace();
  }
  return manoeuvres;
}
