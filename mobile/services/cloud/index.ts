import { CloudRoutes } from "./cloudRoutes";
import type { CloudNeeds } from "./exchange";

export interface CloudServices {
  cloudRoutes: CloudRoutes;
}

export async function createCloudServices(given: CloudNeeds): Promise<CloudServices> {
  return { cloudRoutes: new CloudRoutes(given) };
}
