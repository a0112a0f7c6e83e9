import { type Camera, clearOf, metresPerPoint, offsetOf, type Size, tilesInView } from "@twotrack/core/geo/camera";
import type { LatLon } from "@twotrack/core/geo/point";
import { placeInTile, type Tile, type Xy } from "@twotrack/core/geo/tiles";
import type { RouteLine } from "@twotrack/core/guidance/routeLine";
import type { CarMapScene } from "../../device/types/car";

/** How far down the screen the vehicle sits. */
const VEHICLE_DOWN = 0.7;

export interface CarDot extends LatLon {
  name: string;
  color: string;
}

/** One look at the map from the vehicle, at a whole zoom. */
export class CarView {
  readonly tiles: Tile[];
  private readonly vehicle: Xy;

  constructor(
    private readonly camera: Camera,
    private readonly size: Size,
  ) {
    this.vehicle = { x: size.width / 2, y: size.height * VEHICLE_DOWN };
    const ahead = clearOf(camera, { top: (2 * VEHICLE_DOWN - 1) * size.height, right: 0, bottom: 0, left: 0 });
    this.tiles = tilesInView(ahead, size, camera.zoom);
  }

  scene(
    uriOf: (tile: Tile) => string | undefined,
    route: RouteLine | undefined,
    dots: CarDot[],
  ): Omit<CarMapScene, "background" | "credit"> {
    const { size, vehicle, camera } = this;
    const onScreen = ({ x, y }: Xy): boolean => x > 0 && y > 0 && x < size.width && y < size.height;
    return {
      size,
      vehicle,
      heading: camera.heading,
      tiles: this.tiles.flatMap((tile) => {
        const uri = uriOf(tile);
        return uri ? [{ uri, ...this.northUp(placeInTile(tile, 0, 0)) }] : [];
      }),
      lines: route ? this.stretchesNear(route).map((points) => points.map((point) => this.northUp(point))) : [],
      dots: dots.map(({ name, color, ...place }) => ({ name, color, ...this.turned(place) })).filter(onScreen),
    };
  }

  /** A long route is never drawn whole. */
  private stretchesNear(route: RouteLine): LatLon[][] {
    const reachM = metresPerPoint(this.camera) * Math.hypot(this.vehicle.x, this.vehicle.y);
    const spans: number[][] = [];
    for (const { alongM } of route.passesNear(this.camera.center, reachM)) {
      const [fromM, toM] = [alongM - 3 * reachM, alongM + 3 * reachM];
      const last = spans.at(-1);
      if (last && last[1] >= fromM) last[1] = toM;
      else spans.push([fromM, toM]);
    }
    return spans.map(([fromM, toM]) => route.slice(fromM, toM));
  }

  private northUp(place: LatLon): Xy {
    const { x, y } = offsetOf({ ...this.camera, heading: 0 }, place);
    return { x: this.vehicle.x + Math.round(x * 2) / 2, y: this.vehicle.y + Math.round(y * 2) / 2 };
  }

  private turned(place: LatLon): Xy {
    const { x, y } = offsetOf(this.camera, place);
    return { x: this.vehicle.x + x, y: this.vehicle.y + y };
  }
}
