import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { RecordingServices } from "../recording";
import type { VehicleServices } from "../vehicles";

const ODOMETERS = {
  name: "odometers",
  schema: z.object({
    byVehicle: z.record(
      z.string(),
      z.object({
        km: z.number().nonnegative(),
        typedAt: z.number(),
        /** What the trip under way had covered by then, and the typed figure therefore holds. */
        tripM: z.number(),
      }),
    ),
  }),
};
type Readings = z.infer<typeof ODOMETERS.schema>;

/** Typed by the driver, then advanced by each track that is recorded while the vehicle is the active one. */
export class Odometers extends Observable<Readings> {
  private readonly inOrder = pLimit(1);

  private constructor(
    private readonly given: BaseServices & VehicleServices & Pick<RecordingServices, "recorder">,
    first: Readings,
  ) {
    super(first);
    given.recorder.onSaved((track) => this.advance(track).catch(given.faults.report));
  }

  static async open(given: Odometers["given"]): Promise<Odometers> {
    return new Odometers(given, (await given.records.get(ODOMETERS)) ?? { byVehicle: {} });
  }

  kmOf(vehicleId: string): number | null {
    return this.state.byVehicle[vehicleId]?.km ?? null;
  }

  type(vehicleId: string, km: number): Promise<void> {
    const { status, totals } = this.given.recorder.state;
    const tripM = status === "idle" ? 0 : totals.distanceM;
    return this.keep(vehicleId, { km, typedAt: this.given.device.clock.now(), tripM });
  }

  private async advance({ distanceM, startedAt }: { distanceM: number; startedAt: number }): Promise<void> {
    const { id } = this.given.vehicles.active;
    const reading = this.state.byVehicle[id];
    if (!reading) return;
    const newM = Math.max(distanceM - (reading.typedAt >= startedAt ? reading.tripM : 0), 0);
    await this.keep(id, { ...reading, km: reading.km + newM / 1000, tripM: 0 });
  }

  private keep(vehicleId: string, reading: Readings["byVehicle"][string]): Promise<void> {
    const { records, vehicles } = this.given;
    return this.inOrder(async () => {
      const owned = Object.entries(this.state.byVehicle).filter(([id]) =>
        vehicles.state.vehicles.some((vehicle) => vehicle.id === id),
      );
      const next = { byVehicle: { ...Object.fromEntries(owned), [vehicleId]: reading } };
      await records.put(ODOMETERS, next);
      this.set(next);
    });
  }
}
