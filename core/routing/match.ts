import type { MapReader } from "../cells/reader";
import type { Span } from "../contract/route";
import type { MeasuredLine } from "../geo/line";
import { sumOf } from "../work/collections";
import type { Pace } from "../work/pace";
import { type Hop, Hops } from "./hops";
import { LineNoise } from "./lineNoise";
import { NearbyTrails, type Trail, type TrailPlace } from "./nearbyTrails";
import { LONGEST_STEP_M, type Sample, sampleWindows, withBends } from "./samples";
import { spanLengthM } from "./spans";
import { type Stretch, stretchLengthM } from "./stretch";

export interface MatchedStretch extends Stretch {
  /** Where it lies on the line. */
  along: Span;
}

/** An unbroken drive along trails. Its metres are the line's. */
export interface MatchedRun extends Span {
  stretches: MatchedStretch[];
}

/** How far a recording and the map may disagree on where a trail is. */
const REACH_M = 30;
const GUESSES_PER_SAMPLE = 6;
/** Costs are in metres of disagreement. This one is for a jump between trails that don't meet. */
const BREAK_COST = 320;
/** A guess that costs this much more than the best is given up. */
const HOPELESS_COST = 150;
/** A turn into a side trail and straight back that is shorter than this is noise. */
const SPUR_M = 20;
/** A line that follows trails for less than this only crosses them. */
const SHORTEST_RUN_M = 120;

/** Where on the trails a sample might lie, and the likeliest way to have come there. */
interface Guess {
  place: TrailPlace;
  atM: number;
  cost: number;
  before: Guess | undefined;
  hop: Hop | undefined;
}

type Drive = Span & { trail: Trail; along: Span };

function nearestM(places: TrailPlace[]): number {
  let metres = REACH_M;
  for (const { offM } of places) if (offM < metres) metres = offM;
  return metres;
}

/** The likeliest first. */
function guessesAt(
  { atM, stepM, isDetailed }: Sample,
  places: TrailPlace[],
  earlier: Guess[],
  hops: Hops,
  noise: LineNoise,
): Guess[] {
  const misfitCost = isDetailed ? noise.misfitCost : 1;
  const afterBreak = (earlier[0]?.cost ?? 0) + BREAK_COST;
  const guesses = places.map((place): Guess => ({ place, atM, cost: afterBreak, before: earlier[0], hop: undefined }));
  for (const before of earlier) {
    if (before.cost > earlier[0].cost + HOPELESS_COST) break;
    const lineM = Math.min(atM - before.atM, 2 * LONGEST_STEP_M);
    hops.startFrom(before.place, 1.5 * lineM + 2 * REACH_M, before.hop?.rate ?? 1, misfitCost);
    for (const guess of guesses) {
      const hop = hops.to(guess.place);
      if (!hop) continue;
      const misfitM = Math.max(hop.totalM - lineM, stepM - hop.totalM, 0);
      const cost = before.cost + hop.weight + misfitCost * (misfitM - hop.totalM);
      if (cost >= guess.cost) continue;
      guess.cost = cost;
      guess.before = before;
      guess.hop = hop;
    }
  }
  for (const guess of guesses) guess.cost += noise.costOf(guess.place.offM);
  return guesses.length > 1 ? guesses.sort((a, b) => a.cost - b.cost).slice(0, GUESSES_PER_SAMPLE) : guesses;
}

/** The unbroken drives that lead to a guess, each hop with its share of the line. */
async function drivesTo(last: Guess, pace: Pace): Promise<Drive[][]> {
  const runs: Drive[][] = [[]];
  for (let guess = last, count = 1; guess.before; guess = guess.before, count++) {
    if (count % 500 === 0) await pace();
    const startM = guess.before.atM;
    const scale = (guess.atM - startM) / (guess.hop?.totalM || 1);
    if (!guess.hop) runs.push([]);
    for (let hop = guess.hop, endM = guess.atM; hop; hop = hop.before) {
      const along = { fromM: startM + scale * (hop.before?.totalM ?? 0), toM: endM };
      runs[runs.length - 1].push({ trail: hop, fromM: hop.fromM, toM: hop.toM, along });
      endM = along.fromM;
    }
  }
  return runs.reverse().map((drives) => drives.reverse());
}

function continues(last: Drive, next: Drive): boolean {
  if (last.trail.id !== next.trail.id || last.toM !== next.fromM) return false;
  const [lastM, nextM] = [last.toM - last.fromM, next.toM - next.fromM];
  return lastM * nextM >= 0 || Math.min(Math.abs(lastM), Math.abs(nextM)) < SPUR_M;
}

function isStub({ trail, fromM, toM }: Drive, shortestM: number): boolean {
  return Math.abs(toM - fromM) < Math.min(shortestM, trail.graph.columns.edgeLengthM[trail.edge]);
}

/** One drive for each visit to an edge, without the spurs. */
async function joined(hops: Drive[], pace: Pace): Promise<Drive[]> {
  const drives: Drive[] = [];
  for (const hop of hops) {
    const last = drives.at(-1);
    if (last && continues(last, hop)) {
      last.toM = hop.toM;
      last.along.toM = hop.along.toM;
    } else {
      if (last) last.along.toM = hop.along.fromM;
      if (drives.push(hop) % 200 === 0) await pace();
    }
    if (isStub(drives[drives.length - 1], Number.EPSILON)) drives.pop();
  }
  // A line that ends on a junction does not enter the trail beyond it.
  if (drives.length > 1 && isStub(drives[0], SPUR_M / 4)) drives.shift();
  if (drives.length > 1 && isStub(drives[drives.length - 1], SPUR_M / 4)) drives.pop();
  return drives;
}

function stretchOf({ trail: { graph, edge }, fromM, toM, along }: Drive, before?: Stretch): MatchedStretch {
  const { edgeLengthM, arcTo, arcEdge } = graph.columns;
  const backward = toM < fromM;
  const onArc = (metres: number): number => (backward ? edgeLengthM[edge] - metres : metres);
  // Leaving from the node that the last arc led to is what finds a turn restriction.
  const cameThrough = before?.graph === graph && onArc(fromM) === 0 && before.toM === edgeLengthM[arcEdge[before.arc]];
  const arc = graph.arcAlong(edge, backward, cameThrough ? arcTo[before.arc] : undefined);
  return {
    graph,
    arc: arcEdge[arc] === edge ? arc : graph.arcAlong(edge, backward),
    fromM: onArc(fromM),
    toM: onArc(toM),
    along,
  };
}

async function runOf(hops: Drive[], pace: Pace): Promise<MatchedRun> {
  const run: MatchedRun = { fromM: hops[0].along.fromM, toM: hops[hops.length - 1].along.toM, stretches: [] };
  const drives = await joined(hops, pace);
  for (const [i, drive] of drives.entries()) {
    if (i === 0) drive.along.fromM = run.fromM;
    if (i === drives.length - 1) drive.along.toM = run.toM;
    if (run.stretches.push(stretchOf(drive, run.stretches.at(-1))) % 200 === 1) await pace();
  }
  return run;
}

/** The trails that a line follows, by the likeliest connected drive (Viterbi). Between the runs it follows none. */
export async function matchLine(
  reader: MapReader,
  line: MeasuredLine,
  pace: Pace,
  onProgress?: (share: number) => void,
): Promise<MatchedRun[]> {
  const nearby = new NearbyTrails(reader, REACH_M);
  const hops = new Hops(nearby);
  const noise = new LineNoise();
  const ends: Guess[] = [];
  let guesses: Guess[] = [];
  let last: Sample | undefined;
  function take(sample: Sample): void {
    const places = nearby.around(sample.place);
    noise.note(nearestM(places), sample.isOwn);
    const next = guessesAt(sample, places, guesses, hops, noise);
    if (next.length === 0 && guesses.length > 0) ends.push(guesses[0]);
    guesses = next;
    last = sample;
  }
  for (const samples of sampleWindows(line)) {
    await nearby.moveTo(samples.concat(last ?? []).map(({ place }) => place));
    for (const sample of samples) {
      // Its bends tell which way a drawn line goes round a roundabout.
      if (last && noise.isDrawn && nearby.hasOneWayNear(last.place)) withBends(line, last, sample).forEach(take);
      else take(sample);
      await pace();
    }
    onProgress?.(samples[0].atM / (line.lengthM || 1));
  }

  const runs: MatchedRun[] = [];
  for (const end of ends.concat(guesses.slice(0, 1)))
    for (const drives of await drivesTo(end, pace)) if (drives.length > 0) runs.push(await runOf(drives, pace));
  const shortestM = Math.min(SHORTEST_RUN_M, line.lengthM / 2);
  return runs.filter((run) => Math.min(spanLengthM(run), sumOf(run.stretches, stretchLengthM)) > shortestM);
}
