import type { MapImage } from "@twotrack/mobile/device/types/flatMap";
import LayerGroup from "ol/layer/Group";
import ImageLayer from "ol/layer/Image";
import { transformExtent } from "ol/proj";
import ImageSource from "ol/source/Image";
import type { Disk } from "../../standins/disk";

/** A scene's pictures. One that stays in the scene keeps its layer, so changing its opacity loads nothing. */
export class ImageLayers {
  readonly group = new LayerGroup();
  private layers = new Map<string, ImageLayer<ImageSource>>();

  constructor(private readonly disk: Disk) {}

  show(images: MapImage[]): void {
    const before = this.layers;
    this.layers = new Map();
    for (const image of images) {
      const key = [image.id, image.uri, ...image.bbox].join();
      const layer = before.get(key) ?? this.layerOf(image);
      layer.setOpacity(image.opacity);
      this.layers.set(key, layer);
    }
    this.group.getLayers().clear();
    this.group.getLayers().extend([...this.layers.values()]);
  }

  private layerOf({ uri, bbox: [north, south, east, west] }: MapImage): ImageLayer<ImageSource> {
    const extent = transformExtent([west, south, east, north], "EPSG:4326", "EPSG:3857");
    const file = new Blob([new Uint8Array(this.disk.bytesOf(uri) ?? [])]);
    const source = new ImageSource({
      projection: "EPSG:3857",
      async loader() {
        const image = await createImageBitmap(file);
        const resolution = [(extent[2] - extent[0]) / image.width, (extent[3] - extent[1]) / image.height];
        return { image, extent, resolution, pixelRatio: 1 };
      },
    });
    return new ImageLayer({ className: "images", source });
  }
}
