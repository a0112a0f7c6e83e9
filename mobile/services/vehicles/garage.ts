import { AppError } from "@twotrack/core/contract/error";
import { type Vehicle, VEHICLE_PRESETS, type VehicleBuild, vehicleSchema } from "@twotrack/core/contract/vehicle";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";

export const MAX_VEHICLES = 30;

const GARAGE = { name: "garage", schema: z.object({ vehicles: z.array(vehicleSchema).min(1), activeId: z.string() }) };

type GarageState = z.infer<typeof GARAGE.schema>;
export type VehicleDraft = VehicleBuild & Pick<Vehicle, "name">;

function vehicleFrom(draft: VehicleDraft, { device }: BaseServices): Vehicle {
  return { ...draft, id: device.crypto.uuid(), ownerId: null, obdDeviceId: null };
}

/** The driver's vehicles. There is always at least one, since every route is for a vehicle. */
export class Garage extends Observable<GarageState> {
  private readonly inOrder = pLimit(1);

  private constructor(
    private readonly base: BaseServices,
    first: GarageState,
  ) {
    super(first);
  }

  static async open(base: BaseServices): Promise<Garage> {
    const stored = await base.records.get(GARAGE);
    if (stored) return new Garage(base, stored);
    const first = vehicleFrom({ ...VEHICLE_PRESETS["4x4"], name: base.words.state.t("vehicles.firstName") }, base);
    const garage = new Garage(base, { vehicles: [first], activeId: first.id });
    await base.records.put(GARAGE, garage.state).catch(base.faults.report);
    return garage;
  }

  get active(): Vehicle {
    const { vehicles, activeId } = this.state;
    return vehicles.find(({ id }) => id === activeId) ?? vehicles[0];
  }

  async add(draft: VehicleDraft): Promise<Vehicle> {
    const vehicle = vehicleFrom(draft, this.base);
    await this.keep(({ vehicles }) => {
      if (vehicles.length >= MAX_VEHICLES) throw new AppError("vehicles.tooMany", { limit: MAX_VEHICLES });
      return { vehicles: [...vehicles, vehicle] };
    });
    return vehicle;
  }

  change(id: string, fields: Partial<Omit<Vehicle, "id">>): Promise<void> {
    return this.keep(({ vehicles }) => ({
      vehicles: vehicles.map((vehicle) => (vehicle.id === id ? { ...vehicle, ...fields } : vehicle)),
    }));
  }

  activate(id: string): Promise<void> {
    return this.keep(() => ({ activeId: id }));
  }

  remove(id: string): Promise<void> {
    return this.keep(({ vehicles, activeId }) => {
      const rest = vehicles.filter((vehicle) => vehicle.id !== id);
      if (rest.length === 0) throw new AppError("vehicles.lastOne");
      return { vehicles: rest, activeId: activeId === id ? rest[0].id : activeId };
    });
  }

  private keep(change: (state: GarageState) => Partial<GarageState>): Promise<void> {
    return this.inOrder(async () => {
      const next = { ...this.state, ...change(this.state) };
      await this.base.records.put(GARAGE, next);
      this.set(next);
    });
  }
}
