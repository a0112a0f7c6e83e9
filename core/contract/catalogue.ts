import { z } from "zod";
import { bboxSchema } from "./basics";

const mapFileSchema = z.object({
  /** SHA-256 of the content, and the file's name. */
  hash: z.string().regex(/^[0-9a-f]{64}$/),
  bytes: z.int().positive(),
});
export type MapFile = z.infer<typeof mapFileSchema>;

/** The files of one cell or one overview. An overview has only tiles and shade. */
export const sheetSchema = z.object({
  tiles: mapFileSchema,
  shade: mapFileSchema.optional(),
  heights: mapFileSchema.optional(),
  graph: mapFileSchema.optional(),
  places: mapFileSchema.optional(),
});
export type Sheet = z.infer<typeof sheetSchema>;
export type SheetPart = keyof Sheet;

/** By `z/x/y`. */
export const sheetsSchema = z.record(z.string().regex(/^\d+\/\d+\/\d+$/), sheetSchema);
export type Sheets = z.infer<typeof sheetsSchema>;

const countryPackSchema = z.object({
  name: z.object({ en: z.string(), de: z.string() }),
  /** Of its cells and their overviews. */
  bytes: z.int().nonnegative(),
  bbox: bboxSchema,
  /** As `cellNumber` gives them. */
  cells: z.array(z.int()),
});
export type CountryPack = z.infer<typeof countryPackSchema>;

export const CATALOGUE_FORMAT = { format: "twotrack-catalogue", version: 1 } as const;

export const catalogueSchema = z.object({
  format: z.literal(CATALOGUE_FORMAT.format),
  version: z.literal(CATALOGUE_FORMAT.version),
  /** Round all the cells below this catalogue's tile. */
  bbox: bboxSchema,
  sheets: sheetsSchema,
  /** By code: those that are built. Only the world's catalogue lists any. */
  countries: z.record(z.string(), countryPackSchema).default({}),
});
export type Catalogue = z.infer<typeof catalogueSchema>;
