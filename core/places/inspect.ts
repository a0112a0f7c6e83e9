import { FIRST_POINT_ZOOM } from "../cartography/labelLayers";
import type { Tags } from "../cells/graphFormat";
import type { MapReader } from "../cells/reader";
import { CELL_ZOOM } from "../cells/sheets";
import { type MapLayers, POI_KINDS } from "../contract/mapLayers";
import type { ProtectedArea } from "../contract/places";
import { bboxAround } from "../geo/bbox";
import { metresPerPoint } from "../geo/camera";
import { distanceM, type LatLon } from "../geo/point";
import { ringsHold } from "../geo/polygon";
import { tilesIn } from "../geo/tiles";
import { nearestTrail } from "../routing/snap";
import { leastBy } from "../work/collections";
import { type Spot, spotsOf } from "./spot";

const FINGER_POINTS = 18;
const FIRST_WAY_ZOOM = 11;
const FIRST_RESERVE_ZOOM = 8;

export interface TappedWay {
  name?: string;
  tags: Tags;
  steep: boolean;
  /** From junction to junction. */
  points: readonly LatLon[];
}

/** A spot or a way, and the protected area that it lies in; or such an area alone. */
export interface Finding {
  spot?: Spot;
  way?: TappedWay;
  reserve?: ProtectedArea;
}

/** What the map shows under a finger. Null where that is nothing with a story. */
export async function inspect(
  reader: MapReader,
  place: LatLon,
  zoom: number,
  layers: MapLayers,
): Promise<Finding | null> {
  const tileZoom = Math.round(zoom);
  if (tileZoom < FIRST_RESERVE_ZOOM) return null;
  const reachM = FINGER_POINTS * metresPerPoint({ center: place, zoom });
  const cells = [...tilesIn(bboxAround(place, reachM), CELL_ZOOM)];
  const places = (await Promise.all(cells.map((cell) => reader.places(cell)))).filter((list) => list !== null);
  const reserves = layers.protectedAreas ? places.flatMap(({ protectedAreas }) => protectedAreas) : [];
  const reserve = reserves.find(({ rings }) => ringsHold(rings, place));

  const hidden: string[] = POI_KINDS.filter((kind) => !layers.pois.includes(kind));
  const shown = places
    .flatMap(spotsOf)
    .filter(({ kind }) => kind !== "coordinates" && FIRST_POINT_ZOOM[kind] <= tileZoom && !hidden.includes(kind));
  const spot = leastBy(shown, (other) => distanceM(place, other));
  if (spot && distanceM(place, spot) <= reachM) return { spot, reserve };

  const snap = tileZoom >= FIRST_WAY_ZOOM && (await nearestTrail(reader, place, reachM, () => true));
  if (!snap) return reserve ? { reserve } : null;
  const { graph, edge } = snap;
  const { way: tags, steep } = graph.facts(graph.arcAlong(edge, false));
  return { way: { name: graph.name(edge), tags, steep, points: graph.line(edge).points }, reserve };
}
