import { z } from "zod";
import { databaseAddressSchema } from "./databaseAddress";

const environmentSchema = z.object({
  DATABASE_URL: databaseAddressSchema,
  MAPS_DIR: z.string({ error: "must be the folder of built maps" }).min(1),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATES: z
    .string()
    .default("")
    .transform((list) => list.toUpperCase().match(/[^\s,]+/g) ?? []),
  TOKEN_SECRET: z.string({ error: "must be at least 32 random characters" }).min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be the mail server's address, as smtps://USER:PASSWORD@HOST" }),
  MAIL_FROM: z.string({ error: "must be the address that sign-in codes come from" }).includes("@"),
  PROXY_HOPS: z.coerce.number({ error: "must be the number of reverse proxies in front" }).int().min(0).default(0),
  PORT: z.coerce.number({ error: "must be a number up to 65535" }).int().min(0).max(65_535).default(4000),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws with a line for each setting that is missing or wrong. One that is left blank counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, variables: NodeJS.ProcessEnv): Settings {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim())),
  );
  if (error) throw new Error(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join("\n"));
  return data;
}

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return readSettings(environmentSchema, variables);
}

export function readWorkerEnvironment(variables: NodeJS.ProcessEnv): Pick<Environment, "DATABASE_URL" | "MAPS_DIR"> {
  return readSettings(environmentSchema.pick({ DATABASE_URL: true, MAPS_DIR: true }), variables);
}
