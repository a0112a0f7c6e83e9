import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createCanvas, loadImage, Path2D } from "@napi-rs/canvas";
import type { SatelliteSettings } from "@twotrack/backend/config/satellite";
import type { Picture } from "@twotrack/core/cartography/canvas";
import { surfaceOn } from "@twotrack/core/cartography/canvas2d";
import { placementIn, shadePlacement } from "@twotrack/core/cartography/frame";
import { MapReader } from "@twotrack/core/cells/reader";
import { type Tile, tileFromKey } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import { MapStore } from "@twotrack/maps/store";
import alea from "alea";
import express from "express";

const PIXELS = 256;
const GRAIN = 18;
/** By a feature's class, or else by its layer. */
const COLORS: Record<string, string> = {
  land: "#6E7350",
  cover: "#6A7644",
  forest: "#2C4528",
  scrub: "#565E39",
  farmland: "#8F8A58",
  rock: "#86817A",
  scree: "#948D80",
  sand: "#CDBE96",
  glacier: "#E8EEF2",
  built: "#837C72",
  water: "#14314A",
  building: "#A58070",
};

/** Stands in for an XYZ source: pictures made up from the land cover and relief of the cells in a folder. */
export async function startSatelliteSource(mapsDir: string): Promise<{ settings: SatelliteSettings; stop(): void }> {
  const readers = loadOnce<MapReader>(1);
  const shades = loadOnce<Picture>(8);

  async function photograph(tile: Tile): Promise<Buffer> {
    const reader = await readers(mapsDir, async () => new MapReader(await MapStore.open(mapsDir)));
    const [vectors, shade] = await Promise.all([reader.vectorTile(tile), reader.shade(tile)]);
    const canvas = createCanvas(PIXELS, PIXELS);
    const context = canvas.getContext("2d");
    const encode = (): Promise<Buffer> => canvas.encode("jpeg", 80);
    const surface = surfaceOn(context, (data) => new Path2D(data), encode);
    surface.flood(COLORS.water);
    for (const name of ["land", "cover", "water", "building"]) {
      const layer = vectors?.layer(name);
      layer?.features.forEach(({ parts, properties }) => {
        const rings = parts.map(({ points }) => points);
        surface.fill(rings, placementIn(tile, PIXELS, layer), COLORS[String(properties.class)] ?? COLORS[name]);
      });
    }
    if (shade) {
      const picture = await shades(shade.key, () => loadImage(Buffer.from(shade.image)));
      surface.shade(picture, shadePlacement(tile, PIXELS, shade.tile), 0.7);
    }
    const image = context.getImageData(0, 0, PIXELS, PIXELS);
    const random = alea(tile.z, tile.x, tile.y);
    for (let at = 0; at < image.data.length; at += 4) {
      const grain = GRAIN * (random() - 0.5);
      for (let channel = 0; channel < 3; channel++) image.data[at + channel] += grain;
    }
    context.putImageData(image, 0, 0);
    return encode();
  }

  const server = express()
    .get("/:z/:x/:y", async ({ path }, response) =>
      response.type("jpeg").send(await photograph(tileFromKey(path.slice(1)))),
    )
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}`;
  return {
    settings: { url, attribution: "Simulated imagery", maxZoom: 16, offline: true, cacheTiles: 4000 },
    stop: () => void server.close(),
  };
}
