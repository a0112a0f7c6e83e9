import type { MapReader } from "../cells/reader";
import { sheetOf } from "../cells/sheets";
import type { TileLayer } from "../cells/vectorTile";
import type { Tile, Xy } from "../geo/tiles";
import { getOrMake } from "../work/collections";
import { loadOnce } from "../work/loadOnce";
import type { Pace } from "../work/pace";
import type { Canvas, Font, Picture, Surface } from "./canvas";
import { contourLayer, FIRST_CONTOUR_ZOOM } from "./contours";
import { Frame, shadePlacement } from "./frame";
import { drawLineLabels } from "./lineLabels";
import { drawPointLabels, type PointLabel, pointLabelsOf, type Typeset } from "./pointLabels";
import { type Look, type Rule, rulesOf } from "./rules";
import { type MapOptions, mapStyle } from "./style";

/** Half the widest line, which shows on a tile though its middle lies outside. */
const LINE_REACH_POINTS = 14;
const MAX_REMEMBERED = 5000;

function drawShapes(frame: Frame, layer: TileLayer, rule: Rule): void {
  const paths = new Map<Look, Xy[][]>();
  for (const { look, parts } of frame.shown(layer, rule, rule.type === "line" ? LINE_REACH_POINTS : 0)) {
    const path = getOrMake(paths, look, () => []);
    for (const part of parts) path.push(part.points);
  }
  const placement = frame.placementOf(layer);
  for (const [look, path] of [...paths].sort(([a], [b]) => (a["line-sort-key"] ?? 0) - (b["line-sort-key"] ?? 0))) {
    if (look["fill-color"]) frame.surface.fill(path, placement, look["fill-color"]);
    const width = (look["line-width"] ?? 1) * frame.ratio;
    if (!look["line-color"] || width <= 0) continue;
    const dash = look["line-dasharray"]?.map((widths) => widths * width);
    frame.surface.stroke(path, placement, { color: look["line-color"], width, dash, cap: look["line-cap"] ?? "butt" });
  }
}

/** A satellite picture of a tile, as it was encoded. */
export interface Photo {
  tile: Tile;
  image: Uint8Array;
}

/** Draws raster tiles from the cells, in one style. */
export class Painter {
  private readonly rules: Rule[];
  private readonly labels = new Map<string, Typeset>();
  private readonly widths = new Map<string, number>();
  private readonly pictures = loadOnce<Picture>(4);

  constructor(
    private readonly reader: MapReader,
    private readonly canvas: Canvas,
    private readonly options: MapOptions,
  ) {
    this.rules = rulesOf(mapStyle(options));
  }

  /** Neighbouring tiles measure the same names, and every name along a line the same letters. */
  private readonly widthOf = (text: string, { face, size }: Font): number => {
    return size * getOrMake(this.widths, face + text, () => this.canvas.textWidth(text, { face, size: 64 }) / 64);
  };

  /** Null where there is no map. `photos` are for the satellite style, and later ones lie on top. */
  async paint(tile: Tile, pixels: number, pace: Pace, photos: Photo[] = []): Promise<Surface | null> {
    for (const known of [this.widths, this.labels]) if (known.size > MAX_REMEMBERED) known.clear();
    const rules = this.rules.filter((rule) => rule.showsAt(tile.z));
    const wantsContours = tile.z >= FIRST_CONTOUR_ZOOM && rules.some((rule) => rule.sourceLayer === "contour");
    const [vectors, shade, heights] = await Promise.all([
      this.reader.vectorTile(tile),
      rules.some((rule) => rule.id === "shade") ? this.reader.shade(tile) : null,
      wantsContours ? this.reader.heights(sheetOf(tile)) : null,
    ]);
    if (!vectors) return null;
    const picture = shade && (await this.pictures(shade.key, () => this.canvas.picture(shade.image)));
    await pace();
    await heights?.unpackUnder(tile, pace);
    const contours = heights && contourLayer(heights, tile, this.options.units);

    const frame = new Frame(tile, pixels, this.widthOf, await this.canvas.surface(pixels, pixels));
    let pointLabels: PointLabel[] = [];
    const lineLabels: [TileLayer, Rule][] = [];
    for (const [order, rule] of rules.entries()) {
      if (rule.type !== "symbol") await pace();
      const layer = rule.sourceLayer === "contour" ? contours : vectors.layer(rule.sourceLayer);
      if (rule.type === "background") {
        frame.surface.flood(rule.lookOf(tile.z)?.["background-color"] ?? "white");
      } else if (rule.id === "shade" && shade && picture) {
        const strength = rule.lookOf(tile.z)?.["raster-opacity"] ?? 0.5;
        frame.surface.shade(picture, shadePlacement(tile, pixels, shade.tile), strength);
      } else if (rule.id === "satellite") {
        for (const photo of photos)
          frame.surface.image(
            await this.canvas.picture(photo.image),
            frame.placementOf({ tile: photo.tile, extent: 1 }),
          );
      } else if (layer?.features.length) {
        if (rule.type !== "symbol") drawShapes(frame, layer, rule);
        else if (layer.features[0].type === 1)
          pointLabels = pointLabels.concat(pointLabelsOf(frame, layer, rule, order, this.labels));
        else lineLabels.unshift([layer, rule]);
      }
    }
    const taken = await drawPointLabels(frame, pointLabels, pace);
    for (const [layer, rule] of lineLabels) {
      await pace();
      await drawLineLabels(frame, layer, rule, taken, pace);
    }
    return frame.surface;
  }
}
