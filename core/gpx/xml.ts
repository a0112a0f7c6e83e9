import { XMLParser, XMLValidator } from "fast-xml-parser";
import { AppError } from "../contract/error";

export type Attributes = Record<string, string | undefined>;

/** As fast-xml-parser gives it: the first key is the tag, and holds the children. */
export type XmlNode = Record<string, XmlNode[]> & { ":@"?: Attributes; "#text"?: string };

const MAX_DEPTH = 40;
const INDENTATION = />\r?\n\s*</g;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  cdataPropName: "#cdata",
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // So a file's own entities are never expanded.
  processEntities: false,
  jPath: false,
  maxNestedTags: MAX_DEPTH,
});

export function tagOf(node: XmlNode): string {
  for (const tag in node) return tag;
  return "";
}

export function parsed(xml: string): XmlNode[] | null {
  try {
    // Indentation would be half of all the nodes.
    return parser.parse(xml.includes("<![CDATA[") ? xml : xml.replace(INDENTATION, "><")) as XmlNode[];
  } catch (error) {
    if (!/nested tags/.test((error as Error).message)) return null;
    // A web page's unclosed tags nest too.
    throw /<([\w.-]+:)?gpx\b/.test(xml)
      ? new AppError("gpx.tooDeep", { limit: MAX_DEPTH })
      : new AppError("gpx.notGpx");
  }
}

/** Null when it is well-formed. */
export function damagedLine(xml: string): number | null {
  const verdict = XMLValidator.validate(xml);
  return verdict === true ? null : verdict.err.line;
}
