import { RADAR_TILE_PIXELS, type RadarIndex } from "@twotrack/core/contract/weather";
import { bboxesMeet } from "@twotrack/core/geo/bbox";
import { type Tile, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import pLimit from "p-limit";
import sharp from "sharp";
import type { RadarSource } from "../../config/weather";
import type { Context } from "../../context";
import { Refusal } from "../../middlewares/errors";
import { offLoop } from "../../work/offLoop";
import { download, Source } from "./source";
import { mapParameters, type WmsLayer, wmsRequest } from "./wms";

const CACHED_TILES = 1000;
const MOST_WAITING = 200;

/** Tiles of one WMS layer, each fetched once however many drivers ask. */
export class RadarTiles {
  private readonly capabilities: Source<WmsLayer>;
  private readonly tiles = loadOnce<Buffer>(CACHED_TILES);
  private readonly downloads = pLimit(6);

  constructor(
    context: Context,
    private readonly source: RadarSource,
  ) {
    const url = wmsRequest(source.url, { REQUEST: "GetCapabilities", VERSION: "1.3.0" });
    this.capabilities = new Source(context, `${url}#${source.layer}`, async () => {
      const xml = await download(url);
      return offLoop(xml.length, "readWmsLayer", xml, source.layer, Date.now());
    });
  }

  async index(): Promise<RadarIndex & WmsLayer> {
    const { content, ...freshness } = await this.capabilities.latest();
    if (!content) throw new Refusal(502, "weather.sourceDown");
    return { ...content, ...freshness };
  }

  tile(frame: number, tile: Tile): Promise<Buffer> {
    return this.tiles(`${frame}/${tileKey(tile)}`, async () => {
      const { frames, bbox, version } = await this.index();
      if (!frames.includes(frame) || !bboxesMeet(tileBbox(tile), bbox)) throw new Refusal(404, "common.notFound");
      if (this.downloads.pendingCount >= MOST_WAITING) throw new Refusal(503, "weather.sourceDown");
      const url = wmsRequest(this.source.url, mapParameters(this.source.layer, version, frame, tile));
      try {
        // WMS reports its errors with status 200, so only what decodes as a picture is believed.
        const picture = sharp(await this.downloads(download, url), { limitInputPixels: RADAR_TILE_PIXELS ** 2 });
        if ((await picture.metadata()).format !== "png") throw new Error("It is not a PNG");
        return await picture.png().toBuffer();
      } catch {
        throw new Refusal(502, "weather.sourceDown");
      }
    });
  }
}
