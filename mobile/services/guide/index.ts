import type { BaseServices } from "../base";
import type { MapServices } from "../maps";
import type { VehicleServices } from "../vehicles";
import { Guide } from "./guide";

export interface GuideServices {
  guide: Guide;
}

export async function createGuideServices(given: BaseServices & MapServices & VehicleServices): Promise<GuideServices> {
  return { guide: await Guide.open(given) };
}
