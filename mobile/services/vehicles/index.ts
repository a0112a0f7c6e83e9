import type { BaseServices } from "../base";
import { Garage } from "./garage";
import { TripChoices } from "./trip";

export interface VehicleServices {
  vehicles: Garage;
  trip: TripChoices;
}

export async function createVehicleServices(base: BaseServices): Promise<VehicleServices> {
  const vehicles = await Garage.open(base);
  return { vehicles, trip: await TripChoices.open(base, vehicles) };
}
