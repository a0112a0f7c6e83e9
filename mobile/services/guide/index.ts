import type { BaseServices } from "../base";
import type { MapServices } from "../maps";
import { Guide } from "./guide";

export interface GuideServices {
  guide: Guide;
}

export async function createGuideServices(given: BaseServices & MapServices): Promise<GuideServices> {
  return { guide: await Guide.open(given) };
}
