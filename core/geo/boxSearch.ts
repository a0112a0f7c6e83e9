import Flatbush from "flatbush";
import type { Bbox } from "./bbox";

/** Gives the indexes of the boxes that meet one. */
export type BoxSearch = (box: Bbox) => number[];

export function boxSearch(boxes: readonly Bbox[], boxesPerNode?: number): BoxSearch {
  if (boxes.length === 0) return () => [];
  const index = new Flatbush(boxes.length, boxesPerNode);
  for (const box of boxes) index.add(box[3], box[1], box[2], box[0]);
  index.finish();
  return (box) => index.search(box[3], box[1], box[2], box[0]);
}
