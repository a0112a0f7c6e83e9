import { decoderFor } from "@twotrack/core/gpx/text";
import { decodeXML } from "entities";
import { XMLParser } from "fast-xml-parser";

/** Children by name, without their prefixes. Attributes begin with "@". */
export type Element = { [name: string]: Element[] | string | undefined };

// Entities are left to `decodeXML`, which knows only XML's own and so expands nothing.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Throws on a document that is cut short or otherwise not well-formed. */
export function parseXml(bytes: Uint8Array): Element {
  if (bytes.length === 0) throw new Error("It is empty");
  return parser.parse(decoderFor(bytes).decode(bytes).trim(), true) as Element;
}

export function childrenOf(parent: Element | undefined, ...[name, ...deeper]: string[]): Element[] {
  const found = parent?.[name];
  const children = Array.isArray(found) ? found : [];
  return deeper.length > 0 ? children.flatMap((child) => childrenOf(child, ...deeper)) : children;
}

function decoded(value: Element[string]): string {
  return typeof value === "string" ? decodeXML(value).trim() : "";
}

/** An element's own text, or that of its first child of this name. */
export function textOf(element: Element | undefined, child?: string): string {
  return decoded((child ? childrenOf(element, child)[0] : element)?.["#text"]);
}

export function attributeOf(element: Element | undefined, name: string): string {
  return decoded(element?.[`@${name}`]);
}
