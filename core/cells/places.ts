import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import type { Places } from "../contract/places";
import { type ContainerFormat, type Deflate, packSections, unpackSections } from "./container";

const FORMAT: ContainerFormat = { magic: "TTPL", version: 1 };

export function encodePlaces(places: Places, deflate: Deflate = deflateSync): Uint8Array {
  return packSections(FORMAT, [deflate(strToU8(JSON.stringify(places)), { level: 9 })]);
}

export function decodePlaces(file: Uint8Array): Places {
  return JSON.parse(strFromU8(inflateSync(unpackSections(FORMAT, file)[0]))) as Places;
}
