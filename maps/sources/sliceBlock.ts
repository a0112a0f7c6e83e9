import { readFile } from "node:fs/promises";
import { cellNumber } from "@twotrack/core/cells/sheets";
import { bboxesMeet, widened } from "@twotrack/core/geo/bbox";
import { ancestorOf, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import { BuildError } from "../buildError";
import { slicePath } from "../files";
import { partsOf } from "../osm/extract";
import { protectedAreasLeftOut } from "../osm/features";
import { joined } from "../sharedArrays";
import type { Workers } from "../workers";
import type { Block } from "./blocks";
import { type Digest, joinedDigests } from "./digest";
import { Slicer } from "./slicer";
import type { Source } from "./source";

type Sliced = Pick<Source, "dated" | "cells" | "sliced"> & { leftOut: string[] };

async function readDigest({ file, tile }: Block, workers: Workers): Promise<Digest> {
  const parts = partsOf({ file, bytes: joined(Uint8Array, [await readFile(file)]) });
  const digests: Digest[] = [];
  await workers.keepBusy([...parts.keys()], async (i) => void (digests[i] = await workers.run("digestOf", parts[i])));
  if (!tile && digests.every(({ ways }) => ways.ids.length === 0))
    throw new BuildError(`${file} holds no ways: it is empty or cut short.`);
  return joinedDigests(digests, workers);
}

/** Reads a block, and writes its slices into a folder. */
export async function sliceBlock(block: Block, folder: string, workers: Workers): Promise<Sliced> {
  const { tile } = block;
  const digest = await readDigest(block, workers);
  const { bbox = null, dated = 0 } = block.header ?? digest.header ?? {};
  // An extract that ends on a cell's border does not cover the cell beyond.
  const covered = bbox && widened(bbox, -50);
  const slicer = new Slicer(digest);
  const shares = slicer.shareOut().filter(({ cell }) => !tile || tileKey(ancestorOf(cell, tile.z)) === tileKey(tile));
  await workers.keepBusy(shares, async (share) =>
    workers.run("writeSlice", { path: slicePath(folder, cellNumber(share.cell)), ...slicer.orderFor(share) }),
  );
  const own = shares.filter(({ cell, inhabited }) => inhabited && (!covered || bboxesMeet(covered, tileBbox(cell))));
  const [cells, sliced] = [own, shares].map((list) => list.map(({ cell }) => cellNumber(cell)));
  return { dated, cells, sliced, leftOut: protectedAreasLeftOut(slicer.protectedPart()) };
}
