import { createCanvas } from "@napi-rs/canvas";
import type { Canvas, Surface } from "@twotrack/core/cartography/canvas";
import { Painter } from "@twotrack/core/cartography/painter";
import { TOPO_DAY } from "@twotrack/core/cartography/palettes";
import type { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM, sheetOf } from "@twotrack/core/cells/sheets";
import { USUAL_LAYERS } from "@twotrack/core/contract/mapLayers";
import { descendantsOf, type Tile } from "@twotrack/core/geo/tiles";
import { flatOut } from "@twotrack/core/work/pace";
import { nodeCanvas, surfaceOf } from "../nodeCanvas";
import { HEIGHT_STEPS, HEIGHTS_ACROSS, type Landscape, PIXELS_ACROSS, TILE_LENGTH, TILE_PIXELS } from "./landscape";
import { mix } from "./lens";
import { layOver } from "./picture";
import type { Trail } from "./trail";

/** A tile's heights and one more all round, for the slopes at its edge. */
const PADDED = HEIGHTS_ACROSS + 2;
const PIXELS_A_STEP = TILE_PIXELS / HEIGHT_STEPS;
/** From the north-west, as on the flat map. */
const SUN = { x: -0.5, y: -0.5, z: Math.SQRT1_2 };
/** Shade takes more red than blue, so that it looks cool. */
const SHADING = { red: 0.9, green: 0.78, blue: 0.58 };
const DEEPEST_SHADE = 0.56;

export type Scale = Pick<Trail, "worldM" | "relief" | "floorZ">;

async function heightsOf(reader: MapReader, tile: Tile, { relief, floorZ }: Scale): Promise<Float32Array> {
  const heights = new Float32Array(PADDED * PADDED).fill(NaN);
  const parts = descendantsOf(tile, Math.max(tile.z, CELL_ZOOM));
  const across = Math.sqrt(parts.length);
  const steps = HEIGHT_STEPS / across;
  for (const [index, part] of parts.entries()) {
    const corner = (Math.floor(index / across) * PADDED + (index % across)) * steps;
    const metres = (await reader.heights(sheetOf(part)))?.resample(part, steps, 1);
    // A cell's own margin is only a guess at its neighbour, so it must not cover what that has written.
    metres?.forEach((height, at) => {
      const to = corner + Math.floor(at / (steps + 3)) * PADDED + (at % (steps + 3));
      const inMargin = at < steps + 3 || at % (steps + 3) === 0;
      if (!inMargin || Number.isNaN(heights[to])) heights[to] = height * relief;
    });
  }
  return heights.map((z) => (Number.isNaN(z) ? floorZ : z));
}

/** For each height sample: 0 on the flat, less where the ground faces away from the sun. */
function sunlightOn(heights: Float32Array, stepM: number): Float32Array {
  return new Float32Array(HEIGHTS_ACROSS * HEIGHTS_ACROSS).map((_, index) => {
    const at = (Math.floor(index / HEIGHTS_ACROSS) + 1) * PADDED + (index % HEIGHTS_ACROSS) + 1;
    const east = (heights[at - 1] - heights[at + 1]) / (2 * stepM);
    const south = (heights[at - PADDED] - heights[at + PADDED]) / (2 * stepM);
    const light = (east * SUN.x + south * SUN.y + SUN.z) / Math.sqrt(east * east + south * south + 1) - SUN.z;
    return light > 0 ? light / 2 : DEEPEST_SHADE * Math.tanh(light / DEEPEST_SHADE);
  });
}

function lightUp(lit: Uint8ClampedArray, map: Uint8Array, sunlight: Float32Array): void {
  for (let y = 0, at = 0; y < TILE_PIXELS; y++) {
    const down = ((y % PIXELS_A_STEP) + 0.5) / PIXELS_A_STEP;
    let to = 4 * y * PIXELS_ACROSS;
    for (let step = 0; step < HEIGHT_STEPS; step++) {
      const above = Math.floor(y / PIXELS_A_STEP) * HEIGHTS_ACROSS + step;
      const left = mix(sunlight[above], sunlight[above + HEIGHTS_ACROSS], down);
      const change = (mix(sunlight[above + 1], sunlight[above + HEIGHTS_ACROSS + 1], down) - left) / PIXELS_A_STEP;
      for (let x = 0, light = left + change / 2; x < PIXELS_A_STEP; x++, light += change, at += 4, to += 4) {
        lit[to] = map[at] * (0.94 + light * SHADING.red);
        lit[to + 1] = map[at + 1] * (0.94 + light * SHADING.green);
        lit[to + 2] = map[at + 2] * (0.88 + light * SHADING.blue);
      }
    }
    lit.copyWithin(to, to - 4, to).copyWithin(to + 4, to - 4, to);
  }
  const [row, end] = [4 * PIXELS_ACROSS, 4 * PIXELS_ACROSS * TILE_PIXELS];
  lit.copyWithin(end, end - row, end).copyWithin(end + row, end - row, end);
}

/** Lettering would be upside down half of the time, and bold lines would compete with the trail. */
function subdued(surface: Surface): Surface {
  return {
    ...surface,
    text: () => undefined,
    shape: () => undefined,
    stroke: (lines, placement, pen) =>
      surface.stroke(lines, placement, {
        ...pen,
        width: pen.width ** 0.55,
        dash: pen.dash?.map((length) => length / 2),
      }),
  };
}

/** Fills the landscape's slots with the app's own topo map, in sunlight. One tile at a time. */
export class GroundPainter {
  private readonly bitmap = createCanvas(TILE_PIXELS, TILE_PIXELS);
  private readonly lit = new Uint8ClampedArray(4 * PIXELS_ACROSS * PIXELS_ACROSS).fill(255);
  private readonly painter: Painter;

  constructor(private readonly reader: MapReader) {
    const canvas: Canvas = { ...nodeCanvas, surface: async () => subdued(surfaceOf(this.bitmap)) };
    const layers = { ...USUAL_LAYERS, hillshade: false, protectedAreas: false, pois: [] };
    this.painter = new Painter(reader, canvas, { night: false, language: "en", units: "metric", layers });
  }

  async fill({ colors, heights }: Landscape, slot: number, tile: Tile, scale: Scale): Promise<void> {
    const ground = await heightsOf(this.reader, tile, scale);
    for (let row = 0; row < HEIGHTS_ACROSS; row++) {
      const from = (row + 1) * PADDED + 1;
      heights.set(ground.subarray(from, from + HEIGHTS_ACROSS), (slot * HEIGHTS_ACROSS + row) * HEIGHTS_ACROSS);
    }
    this.bitmap.getContext("2d").reset();
    if (!(await this.painter.paint(tile, TILE_PIXELS, flatOut))) surfaceOf(this.bitmap).flood(TOPO_DAY.blank);
    lightUp(this.lit, this.bitmap.data(), sunlightOn(ground, scale.worldM / 2 ** tile.z / HEIGHT_STEPS));
    const picture = colors.subarray(slot * TILE_LENGTH, (slot + 1) * TILE_LENGTH);
    layOver(picture, PIXELS_ACROSS, { data: this.lit, width: PIXELS_ACROSS });
  }
}
