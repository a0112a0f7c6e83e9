import type { Tags } from "@twotrack/core/cells/graphFormat";
import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import type { Bbox } from "@twotrack/core/geo/bbox";
import { metresPerPoint, TILE_POINTS } from "@twotrack/core/geo/camera";
import { wayClassOf } from "@twotrack/core/routing/ways";
import {
  type Classified,
  classifyArea,
  classifyLine,
  classifyMiddle,
  classifyNode,
  firstZoomOf,
} from "../osm/classify";

/** How far off a cell needs an element. For a label it is the zoom of the widest tile that carries it. */
export type Reach = number;

const NOWHERE: Reach = 0;
export const MARGIN: Reach = 1;
export const MARGIN_M = 500;

function reachOfLabel(label: Classified | undefined): Reach {
  return label ? Math.max(firstZoomOf(label), CELL_ZOOM) : NOWHERE;
}

function reachOfArea(tags: Tags): Reach {
  return reachOfLabel(classifyMiddle(tags)) || (classifyArea(tags).length > 0 ? MARGIN : NOWHERE);
}

export function reachOfNode(tags: Tags = {}): Reach {
  return reachOfLabel(classifyNode(tags));
}

export function reachOfWay(tags: Tags = {}): Reach {
  return reachOfArea(tags) || (wayClassOf(tags) || classifyLine(tags) ? MARGIN : NOWHERE);
}

export function reachOfRelation(tags: Tags = {}): Reach {
  return reachOfArea(tags) || (tags.type?.startsWith("restriction") ? MARGIN : NOWHERE);
}

export function metresOf(reach: Reach, [lat, , lon]: Bbox): number {
  return reach === MARGIN ? MARGIN_M : TILE_POINTS * metresPerPoint({ center: { lat, lon }, zoom: reach });
}
