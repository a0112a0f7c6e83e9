import type { Event } from "@twotrack/core/contract/event";
import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { rescored, reviewOf } from "@twotrack/core/scoring/review";
import { spanOf, stretchesOf, unpackTrace } from "@twotrack/core/scoring/trace";
import type { Card } from "../../models/eventScores";

export function reviewJson(event: Event, card: Card, pieces: Uint8Array[]): string {
  return JSON.stringify(reviewOf(new CourseIndex(event), card, stretchesOf(pieces.map(unpackTrace))));
}

export function rescoredFrom(event: Event, card: Card, pieces: Uint8Array[]): Pick<Card, "scores" | "rescored"> {
  const stretches = stretchesOf(pieces.map(unpackTrace));
  return { scores: rescored(new CourseIndex(event), card, stretches), rescored: stretches.map(spanOf) };
}
