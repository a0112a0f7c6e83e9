import { z } from "zod";
import { latLonSchema, nameSchema } from "./basics";

export const surveySchema = z.object({
  id: z.uuid(),
  ownerId: z.string().nullable(),
  name: nameSchema,
  polygon: z.array(latLonSchema).min(3),
  areaM2: z.number().nonnegative(),
});
export type Survey = z.infer<typeof surveySchema>;
