import { latLonSchema } from "@twotrack/core/contract/basics";
import type { Language } from "@twotrack/core/contract/settings";
import { severitySchema, type Shape, type WeatherAlert } from "@twotrack/core/contract/weather";
import { distinctCorners } from "@twotrack/core/geo/crossing";
import { type LatLon, travel } from "@twotrack/core/geo/point";
import { decodeHTML } from "entities";
import { childrenOf, type Element, textOf } from "./xml";

const LONGEST_TEXT = 4000;
const CIRCLE_CORNERS = 36;
/** A circle of no radius marks a spot. */
const LEAST_RADIUS_KM = 1;

export interface CapArea {
  name: string;
  shapes: Shape[];
  geocodes: { scheme: string; value: string }[];
}

export type CapInfo = Omit<WeatherAlert, "id" | "shapes" | "wholeCountry" | "areaName"> & { areas: CapArea[] };

export interface CapMessage {
  id: string;
  /** The messages that this one updates or cancels. */
  replaces: string[];
  /** What it warns of, as each of the app's languages is best served. A cancellation warns of nothing. */
  infos: Record<Language, CapInfo[]>;
}

/** Some senders add a height to each pair. */
function pointsIn(text: string): LatLon[] {
  const points = text.split(/\s+/).map((pair) => {
    const [, lat, lon] = /^([^,]+),([^,]+)(?:,[^,]+)?$/.exec(pair)?.map(Number) ?? [];
    return { lat, lon };
  });
  return points.every((point) => latLonSchema.safeParse(point).success) ? distinctCorners(points) : [];
}

function circleIn(text: string): LatLon[] {
  const [place, radiusKm] = text.split(/\s+/);
  const radiusM = Math.max(Number(radiusKm) || 0, LEAST_RADIUS_KM) * 1000;
  return pointsIn(place)
    .flatMap((center) =>
      Array.from({ length: CIRCLE_CORNERS }, (_, corner) => travel(center, (corner * 360) / CIRCLE_CORNERS, radiusM)),
    )
    .filter((point) => latLonSchema.safeParse(point).success);
}

function readArea(area: Element): CapArea {
  const codes = childrenOf(area, "geocode").map((code) => ({
    scheme: textOf(code, "valueName"),
    value: textOf(code, "value"),
  }));
  // CAP has no holes, so Germany's weather service writes them as a geocode.
  const cutOuts = codes.filter(({ scheme }) => scheme === "EXCLUDE_POLYGON");
  const holes = cutOuts.map(({ value }) => pointsIn(value));
  const outlines = [
    ...childrenOf(area, "polygon").map((polygon) => pointsIn(textOf(polygon))),
    ...childrenOf(area, "circle").map((circle) => circleIn(textOf(circle))),
  ];
  return {
    name: textOf(area, "areaDesc"),
    shapes: outlines.filter((outline) => outline.length >= 3).map((outline) => ({ outline, holes })),
    geocodes: codes.filter((code) => !cutOuts.includes(code)),
  };
}

/** Some senders put HTML into CAP's plain text. */
function prose(info: Element, name: string): string {
  const text = textOf(info, name)
    .replace(/<br\s*\/?>|<\/p>/gi, "\n")
    .replace(/<\/?[a-z][^<>]*>/gi, "");
  return decodeHTML(text).trim().slice(0, LONGEST_TEXT);
}

function readInfo(info: Element, areas: Element[]): CapInfo {
  return {
    severity: severitySchema.catch("unknown").parse(textOf(info, "severity").toLowerCase()),
    headline: prose(info, "headline") || prose(info, "event"),
    description: prose(info, "description"),
    instruction: prose(info, "instruction"),
    sender: prose(info, "senderName"),
    onset: Math.max(Date.parse(textOf(info, "onset") || textOf(info, "effective")), 0) || null,
    expires: Math.max(Date.parse(textOf(info, "expires")), 0) || null,
    areas: areas.map(readArea),
  };
}

function tagOf(info: Element): string {
  return textOf(info, "language").toLowerCase() || "en-us";
}

/** The same for a warning and its translations. */
function gistOf({ severity, areas }: CapInfo): string {
  return JSON.stringify([severity, areas.map(({ shapes, geocodes }) => (shapes.length > 0 ? shapes : geocodes))]);
}

/** The wanted language, else English, else the sender's first. A warning that was not translated stays as it is. */
function infosIn(language: Language, all: { tag: string; info: CapInfo }[]): CapInfo[] {
  const tags = all.map(({ tag }) => tag);
  const [best] = [language, "en"].flatMap((wanted) => tags.filter((tag) => tag.split("-")[0] === wanted)).concat(tags);
  const chosen = all.filter(({ tag }) => tag === best).map(({ info }) => info);
  const told = new Set(chosen.map(gistOf));
  const untold = all.filter(({ info }) => !told.has(gistOf(info)));
  return untold.length > 0 ? [...chosen, ...infosIn(language, untold)] : chosen;
}

/** `head` holds the identifier, status and type. Null for tests, exercises and what is not meant for the public. */
function messageOf(head: Element, infos: { tag: string; info: CapInfo }[]): CapMessage | null {
  const id = textOf(head, "identifier") || textOf(head, "id");
  const type = textOf(head, "msgType") || textOf(head, "message_type");
  if (!id) throw new Error("A CAP message has no identifier");
  if (textOf(head, "status") !== "Actual" || ["Restricted", "Private"].includes(textOf(head, "scope"))) return null;
  if (type === "Ack" || type === "Error") return null;
  const references = type === "Alert" ? [] : textOf(head, "references").split(/\s+/);
  const warnings = type === "Cancel" ? [] : infos;
  return {
    id,
    replaces: references.flatMap((reference) => reference.split(",")[1] ?? []).filter((other) => other !== id),
    infos: { en: infosIn("en", warnings), de: infosIn("de", warnings) },
  };
}

export function readCapMessage(alert: Element): CapMessage | null {
  const infos = childrenOf(alert, "info").filter(
    (info) => !childrenOf(info, "responseType").some((response) => textOf(response) === "AllClear"),
  );
  const firstAreas = childrenOf(
    infos.find((info) => info.area),
    "area",
  );
  return messageOf(
    alert,
    infos.map((info) => ({
      tag: tagOf(info),
      info: readInfo(info, info.area ? childrenOf(info, "area") : firstAreas),
    })),
  );
}

/** What an Atom feed's entries say of one message, with one entry for each of its areas. */
export function readCapSummary(entries: Element[]): CapMessage | null {
  const warnings = new Map<string, CapInfo>();
  for (const entry of entries) {
    const { areas, ...told } = readInfo(entry, [entry]);
    const key = JSON.stringify(told);
    const sender = textOf(childrenOf(entry, "author")[0], "name");
    warnings.set(key, { ...told, sender, areas: [...(warnings.get(key)?.areas ?? []), ...areas] });
  }
  return messageOf(
    entries[0],
    [...warnings.values()].map((info) => ({ tag: "en", info })),
  );
}
