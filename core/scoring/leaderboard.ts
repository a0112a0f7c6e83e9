import type { Entry, Event } from "../contract/event";
import type { Leaderboard, Scorecard, Standing } from "../contract/score";
import { sumOf } from "../work/collections";
import { secondsFor } from "./points";
import { ScoreSheets, totalOf } from "./sheet";
import { statusAt } from "./timetable";

/** All that ranking needs of an entry's scores. The server keeps it, so that it ranks without reading any score. */
export interface Tally {
  points: number;
  lastScoreAt: number | null;
  /** The checkpoints passed, in order, as indexes into the event's targets. */
  visited: number[];
  /** What each completed stage cost. A voided one cost nothing, driven or not. */
  stageCosts: Record<string, number>;
}

export const EMPTY_TALLY: Tally = { points: 0, lastScoreAt: null, visited: [], stageCosts: {} };

export function tallying(event: Event): (card: Scorecard) => Tally {
  const sheets = new ScoreSheets(event);
  const indexes = new Map(event.targets.map((id, index) => [id, index]));
  const everyStage = Object.fromEntries(event.stages.map(({ id }) => [id, 0]));
  return (card) => {
    // A skipped stage matters here only when it was voided, and the id that would tell takes a hash to make.
    const lines = sheets.linesOf(card, card.rulings.some(({ kind }) => kind === "void") ? everyStage : {});
    const tally: Tally = { points: totalOf(lines), lastScoreAt: null, visited: [], stageCosts: {} };
    for (const { type, targetId = "", at, points, counts, remarks, voidReason } of lines) {
      if (type === "tsd" && voidReason !== undefined) tally.stageCosts[targetId] = 0;
      if (!counts || remarks.includes("skipped")) continue;
      tally.lastScoreAt = at;
      if (type === "tsd") tally.stageCosts[targetId] = 0 - points;
      if (type === "checkpoint") tally.visited.push(indexes.get(targetId) ?? -1);
    }
    return tally;
  };
}

/** Skipping must not pay, so it never costs less than any finisher paid. */
export function skipCostsOf({ stages }: Event, tallies: Tally[]): Leaderboard["skipCosts"] {
  return Object.fromEntries(
    stages.map((stage) => {
      const ideal = Math.round(secondsFor(stage, stage.distanceM) * stage.penaltyPerSecond);
      return [stage.id, Math.max(ideal, ...tallies.map(({ stageCosts }) => stageCosts[stage.id] ?? 0))];
    }),
  );
}

function byResult(a: Standing, b: Standing): number {
  return b.points - a.points || (a.lastScoreAt ?? Number.MAX_VALUE) - (b.lastScoreAt ?? Number.MAX_VALUE);
}

/** Category by category, the best first. Entries level on points and on the time of their last score share a rank. */
export function rank(event: Event, field: readonly { entry: Entry; tally: Tally }[], now: number): Leaderboard {
  const finished = statusAt(event, now) === "finished";
  const skipCosts = finished
    ? skipCostsOf(
        event,
        field.map(({ tally }) => tally),
      )
    : {};
  const unranked = field.map(({ entry: { id, number, driverName, vehicleLabel, categoryId, syncedAt }, tally }) => ({
    id,
    number,
    driverName,
    vehicleLabel,
    categoryId,
    syncedAt,
    rank: 0,
    points:
      tally.points - sumOf(Object.entries(skipCosts), ([stageId, cost]) => (stageId in tally.stageCosts ? 0 : cost)),
    lastScoreAt: tally.lastScoreAt,
    checkpoints: tally.visited.length,
    visited: event.mode === "club" ? tally.visited : [],
  }));
  const standings = event.categories.flatMap(({ id }) => {
    const rivals = unranked.filter(({ categoryId }) => categoryId === id);
    rivals.sort((a, b) => byResult(a, b) || a.number - b.number);
    rivals.forEach((standing, place) => {
      standing.rank = place > 0 && byResult(rivals[place - 1], standing) === 0 ? rivals[place - 1].rank : place + 1;
    });
    return rivals;
  });
  return { eventId: event.id, version: event.version, finishedAt: event.finishedAt, standings, skipCosts };
}

export function leaderboardOf(event: Event, cards: readonly Scorecard[], now: number): Leaderboard {
  const tallyOf = tallying(event);
  return rank(
    event,
    cards.map((card) => ({ entry: card.entry, tally: tallyOf(card) })),
    now,
  );
}
