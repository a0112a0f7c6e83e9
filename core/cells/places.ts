import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import type { Places } from "../contract/places";
import { type ContainerFormat, packSections, unpackSections } from "./container";

const FORMAT: ContainerFormat = { magic: "TTPL", version: 1 };

export function encodePlaces(places: Places): Uint8Array {
  return packSections(FORMAT, [deflateSync(strToU8(JSON.stringify(places)), { level: 9 })]);
}

export function decodePlaces(file: Uint8Array): Places {
  return JSON.parse(strFromU8(inflateSync(unpackSections(FORMAT, file)[0]))) as Places;
}
