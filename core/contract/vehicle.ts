import { z } from "zod";
import { nameSchema } from "./basics";

/** The least and the most of each, wide enough for any real vehicle and narrow enough to catch a wrong unit. */
export const VEHICLE_RANGES = { widthM: [0.3, 4], heightM: [0.5, 5], weightT: [0.02, 60] } as const;

const within = ([least, most]: readonly [number, number]): z.ZodNumber => z.number().min(least).max(most);

/** What the router needs to know of a vehicle. */
const vehicleBuildSchema = z.object({
  kind: z.enum(["4x4", "truck", "atv", "enduro"]),
  widthM: within(VEHICLE_RANGES.widthM),
  heightM: within(VEHICLE_RANGES.heightM),
  weightT: within(VEHICLE_RANGES.weightT),
});
export type VehicleBuild = z.infer<typeof vehicleBuildSchema>;
export type VehicleKind = VehicleBuild["kind"];

export const VEHICLE_PRESETS: Record<VehicleKind, VehicleBuild> = {
  "4x4": { kind: "4x4", widthM: 1.9, heightM: 2.1, weightT: 3 },
  truck: { kind: "truck", widthM: 2.5, heightM: 3.5, weightT: 7.5 },
  atv: { kind: "atv", widthM: 1.3, heightM: 1.4, weightT: 0.5 },
  enduro: { kind: "enduro", widthM: 0.9, heightM: 1.3, weightT: 0.2 },
};

export const vehicleSchema = vehicleBuildSchema.extend({
  id: z.uuid(),
  ownerId: z.string().nullable(),
  name: nameSchema,
  obdDeviceId: z.string().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
