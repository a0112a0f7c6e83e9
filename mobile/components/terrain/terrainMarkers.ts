import { markerSize } from "@twotrack/core/cartography/markers";
import { getOrMake } from "@twotrack/core/work/collections";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import { type Map as LibreMap, Marker } from "maplibre-gl";
import type { MapMarker } from "../map/scene";
import type { TerrainBridge } from "./bridge";

/** The scene's markers, standing on the terrain. */
export class TerrainMarkers {
  private readonly shown = new Map<string, Marker>();
  private readonly pictures = loadOnce<string>(300);
  private dragged?: string;

  constructor(
    private readonly map: LibreMap,
    private readonly bridge: () => TerrainBridge,
  ) {}

  show(markers: MapMarker[]): void {
    const gone = new Map(this.shown);
    markers.forEach(({ id, position, label, look, draggable }, zIndex) => {
      gone.delete(id);
      const marker = getOrMake(this.shown, id, () => this.create(id).setLngLat(position).addTo(this.map));
      if (id !== this.dragged) marker.setLngLat(position).setDraggable(draggable);
      const image = Object.assign(marker.getElement(), { alt: label, ariaLabel: label, ...markerSize(look) });
      Object.assign(image.style, { zIndex, pointerEvents: id === "vehicle" ? "none" : "auto" });
      const key = JSON.stringify(look);
      if (image.dataset.look === key) return;
      image.dataset.look = key;
      void this.pictures(key, () => this.bridge().markerPicture(look)).then((picture) => {
        if (image.dataset.look === key) image.setAttribute("src", `data:image/png;base64,${picture}`);
      });
    });
    for (const [id, marker] of gone) {
      marker.remove();
      this.shown.delete(id);
    }
  }

  private create(id: string): Marker {
    const element = new Image();
    element.addEventListener("click", (event) => {
      event.stopPropagation();
      this.bridge().onMarkerTap(id);
    });
    // A friend behind a ridge is still worth seeing.
    const marker = new Marker({ element, opacityWhenCovered: "0.65" });
    marker.on("dragstart", () => (this.dragged = id));
    marker.on("dragend", () => {
      const { lat, lng: lon } = marker.getLngLat();
      this.dragged = undefined;
      this.bridge().onMarkerDrop(id, { lat, lon });
    });
    return marker;
  }
}
