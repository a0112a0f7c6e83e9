import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.url({ error: "must be PostgreSQL's address" }),
  MAPS_DIR: z.string({ error: "must be the folder of built maps" }).min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws with a line for each setting that is missing or wrong. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"));
  return data;
}
