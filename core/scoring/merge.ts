import { parse, v5 } from "uuid";
import type { DrivenScore, Passage, TimeSpan } from "../contract/score";
import { byId } from "./courseIndex";

/** Makes the version 5 UUID of a name. */
export type NameUuid = (name: string, namespace: Uint8Array) => string;

/** Gives an entry's passages their ids, which are the same whoever makes them: the phone, a slip or a rescore. */
export function withIds(entryId: string, passages: readonly Passage[], uuidOf: NameUuid = v5): DrivenScore[] {
  const namespace = parse(entryId);
  return passages.map((passage) => {
    const { type, targetId, at } = passage;
    return { ...passage, id: uuidOf(type === "nogo" ? `${type}/${targetId}/${at}` : `${type}/${targetId}`, namespace) };
  });
}

/** The earliest driven wins. The later terms only make the choice the same in whatever order the two arrive. */
function precedence(a: Passage, b: Passage): number {
  return (
    a.at - b.at ||
    (b.leftAt ?? 0) - (a.leftAt ?? 0) ||
    (a.startedAt ?? 0) - (b.startedAt ?? 0) ||
    b.courseVersion - a.courseVersion ||
    (a.creditM ?? 0) - (b.creditM ?? 0) ||
    Number(b.broken ?? false) - Number(a.broken ?? false)
  );
}

export interface Merged {
  scores: DrivenScore[];
  /** Those that are new, or have replaced one. */
  changed: DrivenScore[];
}

/** One score for each id. */
export function mergeScores(held: readonly DrivenScore[], arriving: readonly DrivenScore[]): Merged {
  const scores = byId(held);
  const changed = new Map<string, DrivenScore>();
  for (const score of arriving) {
    const rival = scores.get(score.id);
    if (rival && precedence(rival, score) <= 0) continue;
    scores.set(score.id, score);
    changed.set(score.id, score);
  }
  return { scores: [...scores.values()], changed: [...changed.values()] };
}

export function isCovered(spans: readonly TimeSpan[], { at, startedAt = at, leftAt = at }: Passage): boolean {
  return spans.some(([from, to]) => from <= startedAt && leftAt <= to);
}

/** Takes an upload or a slip. Where a rescore has spoken, a late copy can't bring back what it replaced. */
export function takeScores(
  card: { entry: { id: string }; scores: DrivenScore[]; rescored: TimeSpan[] },
  passages: readonly Passage[],
  uuidOf?: NameUuid,
): Merged {
  const open = passages.filter((passage) => !isCovered(card.rescored, passage));
  return mergeScores(card.scores, withIds(card.entry.id, open, uuidOf));
}
