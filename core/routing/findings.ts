import { type ArcFacts, NO_TAGS } from "../cells/graph";
import type { Tags } from "../cells/graphFormat";
import type { Span } from "../contract/route";
import { getOrMake } from "../work/collections";
import type { Pace } from "../work/pace";
import {
  type Access,
  isObstacle,
  isTurnForbidden,
  isWrongWay,
  nodeAccess,
  type SizeLimits,
  sizeLimitsOf,
  tooLarge,
  wayAccess,
} from "./access";
import { type Difficulty, difficultyOf } from "./difficulty";
import type { MatchedStretch } from "./match";
import type { Trip } from "./profile";
import { merged } from "./spans";
import { wholeArc } from "./stretch";
import { isFord, leavesTheGround, type Surface, surfaceOf } from "./ways";

/** Something that a driver should know of before setting out. One at a single place has `fromM` equal to `toM`. */
export interface Finding extends Span {
  kind: "closed" | "destination" | "wrongWay" | "noTurn" | "gate" | "ford" | "limit" | "protected";
  /** This vehicle may not or can't pass on this date. */
  blocks: boolean;
  name?: string;
  limits?: SizeLimits;
}

/** A part of the line along which the trail stays alike. */
export interface Section extends Span {
  surface: Surface;
  difficulty: Difficulty | null;
  access: Access;
  /** A bridge or a tunnel. */
  offGround: boolean;
}

type Fact = Omit<Finding, keyof Span>;

interface Verdict {
  section: Omit<Section, keyof Span>;
  atStart: Fact[];
  onWay: Fact[];
  atEnd: Fact[];
}

function factsOf(tags: Tags, access: Access, trip: Trip): Fact[] {
  const facts: Fact[] = [];
  const limits = sizeLimitsOf(tags, trip);
  const oversize = tooLarge(tags, trip);
  if (Object.values(limits).some(Number.isFinite)) facts.push({ kind: "limit", blocks: oversize, limits });
  if (isFord(tags)) facts.push({ kind: "ford", blocks: false });
  if (isObstacle(tags)) facts.push({ kind: "gate", blocks: access === "closed" });
  else if (access === "closed" && !oversize) facts.push({ kind: "closed", blocks: true });
  if (access === "destination") facts.push({ kind: "destination", blocks: false });
  return facts;
}

function verdictOn({ way, endNode, turn, backward, steep }: ArcFacts, trip: Trip): Verdict {
  const access = wayAccess(way, trip);
  const onWay = factsOf(way, access, trip);
  if (access !== "closed" && isWrongWay(way, backward, trip)) onWay.push({ kind: "wrongWay", blocks: true });
  return {
    section: { access, surface: surfaceOf(way), difficulty: difficultyOf(way, steep), offGround: leavesTheGround(way) },
    atStart: isTurnForbidden(turn, trip) ? [{ kind: "noTurn", blocks: true }] : [],
    onWay,
    atEnd: endNode === NO_TAGS ? [] : factsOf(endNode, nodeAccess(endNode, trip), trip),
  };
}

/** What the map says of the trails that a line follows. */
export async function readTrails(
  stretches: MatchedStretch[],
  trip: Trip,
  pace: Pace,
): Promise<{ sections: Section[]; findings: Finding[] }> {
  const verdicts = new Map<string, Verdict>();
  const sections: Section[] = [];
  const alike = new Map<string, Finding[]>();
  function note(facts: Fact[], fromM: number, toM: number): void {
    for (const fact of facts) getOrMake(alike, JSON.stringify(fact), () => []).push({ ...fact, fromM, toM });
  }
  for (const { graph, arc, toM, along } of stretches) {
    const kind = `${graph.cell}/${graph.columns.arcKind[arc]}`;
    const { section, atStart, onWay, atEnd } = getOrMake(verdicts, kind, () => verdictOn(graph.facts(arc), trip));
    note(atStart, along.fromM, along.fromM);
    note(onWay, along.fromM, along.toM);
    if (toM === wholeArc(graph, arc).toM) note(atEnd, along.toM, along.toM);
    if (sections.push({ ...section, ...along }) % 50 === 0) await pace();
  }
  return {
    sections: merged(
      sections,
      (a, b) =>
        a.surface === b.surface &&
        a.difficulty === b.difficulty &&
        a.access === b.access &&
        a.offGround === b.offGround,
    ),
    findings: [...alike.values()].flatMap((findings) => merged(findings, () => true)),
  };
}
