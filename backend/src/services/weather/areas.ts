import { readFileSync } from "node:fs";
import { aggregateFeature } from "@rapideditor/country-coder";
import { latSchema, lonSchema } from "@twotrack/core/contract/basics";
import type { Shape } from "@twotrack/core/contract/weather";
import { getOrMake } from "@twotrack/core/work/collections";
import { z } from "zod";

const ringsSchema = z.array(z.array(z.tuple([lonSchema, latSchema], z.number()))).min(1);
const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(ringsSchema) }),
]);
const areaFileSchema = z.object({
  features: z.array(z.object({ properties: z.record(z.string(), z.unknown()), geometry: geometrySchema })),
});

export type AreaLookup = (geocode: { scheme: string; value: string }) => Shape[];

function shapesOf({ type, coordinates }: z.infer<typeof geometrySchema>): Shape[] {
  return (type === "Polygon" ? [coordinates] : coordinates).map((rings) => {
    const [outline, ...holes] = rings.map((ring) => ring.map(([lon, lat]) => ({ lat, lon })));
    return { outline, holes };
  });
}

/** By ISO 3166-1 code. Null for one that is not known. */
export function countryShapes(code: string): Shape[] | null {
  const geometry = geometrySchema.safeParse(aggregateFeature(code)?.geometry).data;
  return geometry ? shapesOf(geometry) : null;
}

/** GeoJSON in which each feature carries its geocodes as properties, such as `"NUTS3": "FR821"`. */
export function readAreaFile(path?: string): AreaLookup {
  const file = areaFileSchema.safeParse(path ? JSON.parse(readFileSync(path, "utf8")) : { features: [] }).data;
  if (!file) throw new Error(`${path} must be a GeoJSON collection of polygons in longitude and latitude.`);
  const byCode = new Map<string, Shape[]>();
  for (const { properties, geometry } of file.features) {
    const shapes = shapesOf(geometry);
    for (const [scheme, value] of Object.entries(properties))
      getOrMake(byCode, `${scheme}=${String(value)}`, () => []).push(...shapes);
  }
  return ({ scheme, value }) => byCode.get(`${scheme}=${value}`) ?? [];
}
