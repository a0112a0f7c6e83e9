import { z } from "zod";
import { getOrMake } from "./collections";
import type { Pace } from "./pace";
import { isBulky, runsOf } from "./runs";

const runSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** The schema of one run of a list or table. Compiled, it checks eight times as fast where there is no JIT. */
function runSchemaOf(schema: z.ZodArray | z.ZodRecord): z.ZodType {
  return getOrMake(runSchemas, schema, () =>
    z.compile(schema instanceof z.ZodArray ? z.array(schema.element) : z.record(schema.keyType, schema.valueType)),
  );
}

async function checkItems(schema: z.ZodArray, items: unknown[], pace: Pace): Promise<unknown[]> {
  const checked: unknown[] = [];
  for (const run of runsOf(items)) {
    if (isBulky(run[0])) checked.push(await checkPaced(schema.element as z.ZodType, run[0], pace));
    else checked.push(...(runSchemaOf(schema).parse(run) as unknown[]));
    await pace();
  }
  return checked;
}

async function checkTable(schema: z.ZodRecord, table: object, pace: Pace): Promise<object> {
  const checked = {};
  for (const run of runsOf(Object.entries(table))) {
    Object.assign(checked, runSchemaOf(schema).parse(Object.fromEntries(run)));
    await pace();
  }
  return checked;
}

async function checkFields({ shape }: z.ZodObject, fields: object, pace: Pace): Promise<object> {
  const checked: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries<z.ZodType>(shape)) {
    const field = await checkPaced(schema, Reflect.get(fields, name), pace);
    if (field !== undefined) checked[name] = field;
    await pace();
  }
  return checked;
}

/** Undefined for a schema that can only judge the value as a whole. */
function checkMembers(schema: z.ZodType, value: object, pace: Pace): Promise<unknown> | undefined {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault)
    return checkPaced(schema.unwrap() as z.ZodType, value, pace);
  if (Array.isArray(value)) return schema instanceof z.ZodArray ? checkItems(schema, value, pace) : undefined;
  if (schema instanceof z.ZodRecord && schema.keyType instanceof z.ZodString) return checkTable(schema, value, pace);
  return schema instanceof z.ZodObject && !schema.def.catchall ? checkFields(schema, value, pace) : undefined;
}

/** As `schema.parse`, but a bulky value is checked a run at a time. */
export async function checkPaced<Value>(schema: z.ZodType<Value>, value: unknown, pace: Pace): Promise<Value> {
  const members = isBulky(value) && checkMembers(schema, value, pace);
  if (!members) return schema.parse(value);
  const rulesOfTheWhole = (schema.def.checks ?? []) as z.core.$ZodCheck<unknown>[];
  return z
    .unknown()
    .check(...rulesOfTheWhole)
    .parse(await members) as Value;
}
