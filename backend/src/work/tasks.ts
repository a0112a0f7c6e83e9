import { Refusal } from "../middlewares/errors";
import { readPlan } from "../services/events/plans";
import { rescoredFrom, reviewJson } from "../services/events/replays";
import { readCloudRoute, readConvoyRoute } from "../services/routeBodies";
import { readWmsLayer } from "../services/weather/wms";
import { parseXml } from "../services/weather/xml";

/** Pure work that grows with its input. Bytes go in and text comes out where it can, since those cross threads fast. */
const TASKS = { readCloudRoute, readConvoyRoute, readPlan, rescoredFrom, reviewJson, parseXml, readWmsLayer };
export type Tasks = typeof TASKS;

export interface Order {
  name: keyof Tasks;
  given: unknown[];
}

/** An error loses its fields between threads, so a refusal travels as a value. */
export type Outcome = { result: unknown } | { refusal: ConstructorParameters<typeof Refusal> };

export function perform({ name, given }: Order): Outcome {
  try {
    return { result: Reflect.apply(TASKS[name], null, given) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: [error.status, error.code, error.params] };
    throw error;
  }
}
