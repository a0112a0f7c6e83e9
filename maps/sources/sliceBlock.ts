import { cellNumber } from "@twotrack/core/cells/sheets";
import { bboxesMeet, widened } from "@twotrack/core/geo/bbox";
import { ancestorOf, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import { BuildError } from "../buildError";
import { slicePath, writeWhole } from "../files";
import { readExtract } from "../osm/extract";
import { protectedAreasLeftOut } from "../osm/features";
import type { Block } from "./blocks";
import { encodeSlice } from "./slice";
import { slicesOf } from "./slicer";
import type { Source } from "./source";

type Sliced = Pick<Source, "dated" | "cells" | "sliced"> & { leftOut: string[] };

/** Reads a block, and writes its slices into a folder. */
export async function sliceBlock({ file, tile, header, folder }: Block & { folder: string }): Promise<Sliced> {
  const extract = await readExtract(file);
  if (!tile && extract.ways.size === 0) throw new BuildError(`${file} holds no ways: it is empty or cut short.`);
  const { bbox, dated } = header ?? extract;
  // An extract that ends on a cell's border does not cover the cell beyond.
  const covered = bbox && widened(bbox, -50);
  const done: Sliced = { dated, cells: [], sliced: [], leftOut: protectedAreasLeftOut(extract) };
  for (const { cell, inhabited, make } of slicesOf(extract)) {
    if (tile && tileKey(ancestorOf(cell, tile.z)) !== tileKey(tile)) continue;
    await writeWhole(slicePath(folder, cellNumber(cell)), encodeSlice(make()));
    done.sliced.push(cellNumber(cell));
    if (inhabited && (!covered || bboxesMeet(covered, tileBbox(cell)))) done.cells.push(cellNumber(cell));
  }
  return done;
}
