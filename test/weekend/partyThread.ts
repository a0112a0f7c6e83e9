import { workerData } from "piscina";
import { Party } from "./party";

const party = new Party(workerData);

export default function answer([method, ...args]: [keyof Party, ...unknown[]]): unknown {
  return Reflect.apply(party[method] as () => unknown, party, args);
}
