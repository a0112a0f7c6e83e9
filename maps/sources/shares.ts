import { CELL_ZOOM, cellNumber } from "@twotrack/core/cells/sheets";
import { type Bbox, bboxEncloses, widened } from "@twotrack/core/geo/bbox";
import { type Tile, tileAt, tileBbox, tilesIn } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import { MARGIN, MARGIN_M, metresOf, type Reach } from "./reach";

/** The elements that a cell needs, by their rows in the digest. */
export interface Share {
  cell: Tile;
  /** The part of the cell that lies in no other's margin. */
  heart: Bbox;
  /** Something lies in the cell itself, and not only in its margin. */
  inhabited: boolean;
  points: number[];
  /** A member of a relation may be there more than once. */
  ways: number[];
  relations: number[];
}

function emptyShare(cell: Tile): Share {
  const heart = widened(tileBbox(cell), -1.1 * MARGIN_M);
  return { cell, heart, inhabited: false, points: [], ways: [], relations: [] };
}

export class Shares {
  private readonly byCell = new Map<number, Share>();

  get all(): Share[] {
    return [...this.byCell.values()];
  }

  reachedFrom(bbox: Bbox | undefined, reach: Reach): Share[] {
    if (!bbox) return [];
    const home = this.of(tileAt({ lat: bbox[0], lon: bbox[2] }, CELL_ZOOM));
    const staysHome = reach === MARGIN && bboxEncloses(home.heart, bbox);
    const reached = staysHome ? [home] : this.within(widened(bbox, metresOf(reach, bbox)));
    for (const share of reached.length === 1 ? reached : this.within(bbox)) share.inhabited = true;
    return reached;
  }

  private of(cell: Tile): Share {
    return getOrMake(this.byCell, cellNumber(cell), () => emptyShare(cell));
  }

  private within(bbox: Bbox): Share[] {
    return Array.from(tilesIn(bbox, CELL_ZOOM), (cell) => this.of(cell));
  }
}
