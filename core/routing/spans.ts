import type { Span } from "../contract/route";

export function spanLengthM({ fromM, toM }: Span): number {
  return toM - fromM;
}

/** What spans in order leave uncovered of a line. */
export function gapsBetween(spans: readonly Span[], lengthM: number): Span[] {
  return [...spans, { fromM: lengthM }]
    .map(({ fromM }, i) => ({ fromM: spans[i - 1]?.toM ?? 0, toM: fromM }))
    .filter((gap) => spanLengthM(gap) > 0);
}

/** Joins each span to the one before it, where they touch and are alike. */
export function merged<Item extends Span>(spans: readonly Item[], alike: (a: Item, b: Item) => boolean): Item[] {
  const result: Item[] = [];
  for (const span of spans) {
    const last = result.at(-1);
    if (last && span.fromM <= last.toM && alike(last, span)) last.toM = Math.max(last.toM, span.toM);
    else result.push({ ...span });
  }
  return result;
}
