import { type GraphValues, KIND_BACKWARD, type Tags } from "@twotrack/core/cells/graphFormat";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Edge } from "./cut";
import type { Arc } from "./topology";

/** A graph's texts, each with its number. */
type Texts = Map<string, number>;
type Kinds = Record<Extract<keyof GraphValues, "arcKind" | `kind${string}`>, number[]>;

export function textOf(texts: Texts, text: string): number {
  return getOrMake(texts, text, () => texts.size);
}

function tagsOf(texts: Texts, tags: Tags | undefined): number {
  return tags ? textOf(texts, JSON.stringify(tags)) : 0;
}

function wayTagsOf(edges: Edge[], texts: Texts): number[] {
  const numbers: number[] = [];
  for (let i = 0; i < edges.length; i++) {
    const { trail } = edges[i];
    numbers.push(i > 0 && trail === edges[i - 1].trail ? numbers[i - 1] : tagsOf(texts, trail.tags));
  }
  return numbers;
}

/** Sorts arcs into kinds, and adds the kinds' tags to `texts`. */
export function kindsOf(arcs: Arc[], edges: Edge[], edgeFlags: number[], texts: Texts): Kinds {
  const wayTags = wayTagsOf(edges, texts);
  const kinds: Kinds = { arcKind: [], kindWayTags: [], kindNodeTags: [], kindTurnTags: [], kindFlags: [] };
  const numbers = new Map<number | string, number>();
  for (const { edge, backward, to, turn } of arcs) {
    const nodeTags = tagsOf(texts, to.vertex.tags);
    const turnTags = tagsOf(texts, turn);
    const flags = edgeFlags[edge] | (backward ? KIND_BACKWARD : 0);
    // Nearly every arc is told by its way and its byte of flags, which make a quicker key than a text.
    const plain = wayTags[edge] * 256 + flags;
    const key = nodeTags || turnTags ? `${plain},${nodeTags},${turnTags}` : plain;
    const kind = getOrMake(numbers, key, () => numbers.size);
    kinds.arcKind.push(kind);
    kinds.kindWayTags[kind] = wayTags[edge];
    kinds.kindNodeTags[kind] = nodeTags;
    kinds.kindTurnTags[kind] = turnTags;
    kinds.kindFlags[kind] = flags;
  }
  return kinds;
}
