import { SHADE_PIXELS } from "../cells/sheets";
import type { Part } from "../cells/tileGeometry";
import type { TileLayer } from "../cells/vectorTile";
import { TILE_POINTS } from "../geo/camera";
import type { Tile } from "../geo/tiles";
import type { Canvas, Ink, Placement, Surface } from "./canvas";
import type { Look, Rule, Shown } from "./rules";

export type Box = Omit<Part, "points">;

export function boxesMeet(a: Box, b: Box): boolean {
  return a.left < b.right && a.right > b.left && a.top < b.bottom && a.bottom > b.top;
}

/** Places coordinates that count from 0 to `extent` across another tile, on a tile that is `pixels` wide. */
export function placementIn(tile: Tile, pixels: number, source: Pick<TileLayer, "tile" | "extent">): Placement {
  const span = 2 ** (tile.z - source.tile.z);
  return {
    x: (source.tile.x * span - tile.x) * pixels,
    y: (source.tile.y * span - tile.y) * pixels,
    scale: (span * pixels) / source.extent,
  };
}

/** A hillshade overhangs its own tile by half a pixel. */
export function shadePlacement(tile: Tile, pixels: number, shaded: Tile): Placement {
  const { x, y, scale: step } = placementIn(tile, pixels, { tile: shaded, extent: SHADE_PIXELS - 1 });
  return { x: x - step / 2, y: y - step / 2, scale: step * SHADE_PIXELS };
}

/** One tile while it is being painted. */
export class Frame {
  /** Pixels to a screen point. */
  readonly ratio: number;

  constructor(
    readonly tile: Tile,
    readonly pixels: number,
    readonly widthOf: Canvas["textWidth"],
    readonly surface: Surface,
  ) {
    this.ratio = pixels / TILE_POINTS;
  }

  placementOf(layer: Pick<TileLayer, "tile" | "extent">): Placement {
    return placementIn(this.tile, this.pixels, layer);
  }

  /** What a rule draws of a layer within `marginPoints` of the tile. */
  shown(layer: TileLayer, rule: Rule, marginPoints: number): Shown[] {
    const styled = rule.styled(layer, this.tile.z);
    // A layer that was cut for this very tile holds next to nothing else.
    if (layer.tile.z === this.tile.z && layer.features[0].type !== 1) return styled;
    const { x, y, scale } = this.placementOf(layer);
    const margin = marginPoints * this.ratio;
    const left = (-margin - x) / scale;
    const top = (-margin - y) / scale;
    const right = (this.pixels + margin - x) / scale;
    const bottom = (this.pixels + margin - y) / scale;
    const shown: Shown[] = [];
    // With no JIT, a call for each part would be a tenth of painting close up.
    for (let index = 0; index < styled.length; index++) {
      const { feature, look, parts } = styled[index];
      let inView: Part[] | undefined;
      for (let at = 0; at < parts.length; at++) {
        const part = parts[at];
        if (part.left <= right && part.right >= left && part.top <= bottom && part.bottom >= top)
          (inView ??= []).push(part);
      }
      if (inView) shown.push({ feature, look, parts: inView });
    }
    return shown;
  }

  inkOf(look: Look): Ink {
    const font = look["text-font"]?.[0] ?? "";
    return {
      size: (look["text-size"] ?? 16) * this.ratio,
      face: font.includes("Bold") ? "bold" : font.includes("Italic") ? "italic" : "regular",
      color: look["text-color"] ?? "black",
      haloColor: look["text-halo-color"] ?? "white",
      haloWidth: (look["text-halo-width"] ?? 0) * this.ratio,
    };
  }
}
