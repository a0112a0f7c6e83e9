import type { LatLon } from "@twotrack/core/geo/point";
import { boundaryOf, type Measures, refuseFlawed } from "@twotrack/core/survey/area";

export function area({ polygon }: { polygon: LatLon[] }): Measures {
  const { areaM2, perimeterM } = refuseFlawed(boundaryOf(polygon));
  return { areaM2, perimeterM };
}
