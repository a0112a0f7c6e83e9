import type { Tags } from "@twotrack/core/cells/graphFormat";
import type { Properties } from "@twotrack/core/cells/vectorTile";
import { isObstacle } from "@twotrack/core/routing/access";
import { closuresOf } from "@twotrack/core/routing/closures";
import { difficultyOf } from "@twotrack/core/routing/difficulty";
import { metresOf } from "@twotrack/core/routing/measures";
import { isFord, isTunnel, surfaceOf, wayClassOf } from "@twotrack/core/routing/ways";
import { getOrMake } from "@twotrack/core/work/collections";

export type LayerName =
  "land" | "cover" | "water" | "building" | "protected" | "waterway" | "cliff" | "border" | "way" | "point";

export interface Classified {
  layer: LayerName;
  properties: Properties;
}

/** Finds a class by the first of its `key=value` pairs that the tags have. */
function classifier(pairsByClass: Record<string, string>): (tags: Tags) => string | undefined {
  const names = Object.keys(pairsByClass);
  const ranksByKey = new Map<string, Map<string | undefined, number>>();
  for (const [rank, name] of names.entries()) {
    for (const [key, value] of pairsByClass[name].split(" ").map((pair) => pair.split("=")))
      getOrMake(ranksByKey, key, () => new Map()).set(value, rank);
  }
  return (tags) => {
    let first = names.length;
    for (const key in tags) first = Math.min(first, ranksByKey.get(key)?.get(tags[key]) ?? first);
    return names.at(first);
  };
}

/** In drawing order. */
export const COVER_TAGS = {
  built: "landuse=residential landuse=industrial landuse=commercial landuse=retail landuse=farmyard",
  farmland: "landuse=farmland landuse=allotments",
  grass: "natural=grassland natural=fell landuse=meadow landuse=grass leisure=park leisure=golf_course",
  scrub: "natural=scrub natural=heath",
  orchard: "landuse=orchard landuse=vineyard",
  forest: "natural=wood landuse=forest",
  wetland: "natural=wetland natural=mud",
  scree: "natural=scree natural=shingle landuse=quarry",
  rock: "natural=bare_rock",
  sand: "natural=sand natural=beach natural=dune",
  glacier: "natural=glacier",
};

const coverClass = classifier(COVER_TAGS);
const waterClass = classifier({ water: "natural=water landuse=reservoir waterway=riverbank" });
const waterwayClass = classifier({ river: "waterway=river waterway=canal", stream: "waterway=stream" });
const protectedClass = classifier({
  national_park: "boundary=national_park",
  nature_reserve: "leisure=nature_reserve",
  protected_area: "boundary=protected_area",
});
const poiClass = classifier({
  camping: "tourism=camp_site tourism=caravan_site",
  fuel: "amenity=fuel",
  water: "amenity=drinking_water amenity=water_point man_made=water_tap natural=spring",
  viewpoint: "tourism=viewpoint",
});
const namedPointClass = classifier({
  city: "place=city",
  town: "place=town",
  village: "place=village",
  hamlet: "place=hamlet",
  peak: "natural=peak natural=volcano",
  pass: "natural=saddle mountain_pass=yes",
});

function classified(layer: LayerName, offered: Partial<Properties> = {}): Classified {
  const properties: Properties = {};
  for (const key in offered) if (offered[key]) properties[key] = offered[key];
  return { layer, properties };
}

/** Classes 21 to 29 protect culture, not nature. */
export function protectionOf(tags: Tags): string | undefined {
  return tags.protect_class?.match(/^2\d$/) ? undefined : protectedClass(tags);
}

export function classifyArea(tags: Tags): Classified[] {
  if (tags.building && tags.building !== "no") return [classified("building")];
  const found: Classified[] = [];
  const cover = coverClass(tags);
  const protection = protectionOf(tags);
  if (waterClass(tags)) found.push(classified("water"));
  else if (cover) found.push(classified("cover", { class: cover }));
  if (protection) {
    found.push(classified("protected", { class: protection, name: tags.name, protectClass: tags.protect_class }));
  }
  return found;
}

export function classifyLine(tags: Tags): Classified | undefined {
  const wayClass = wayClassOf(tags);
  if (wayClass) {
    if (tags.area === "yes" || tags.footway || tags.service === "parking_aisle") return undefined;
    // To a driver, an unpaved lane is a track whatever its legal class.
    const isTrack = wayClass === "track" || (["minor", "service"].includes(wayClass) && surfaceOf(tags) !== "paved");
    const name = wayClass === "path" ? undefined : (tags.name ?? tags.ref);
    const difficulty = isTrack && (difficultyOf(tags, false) ?? 0);
    return classified("way", {
      class: isTrack ? "track" : wayClass,
      name,
      tunnel: isTunnel(tags),
      difficulty,
      ...(isTrack && closuresOf(tags)),
    });
  }
  const waterway = waterwayClass(tags);
  if (waterway) return classified("waterway", { class: waterway, name: tags.name });
  if (tags.boundary === "administrative" && tags.admin_level === "2") return classified("border");
  return tags.natural === "cliff" ? classified("cliff") : undefined;
}

/** The label in the middle of an area. */
export function classifyMiddle(tags: Tags): Classified | undefined {
  const kind = poiClass(tags) ?? (tags.name && tags.water !== "river" && waterClass(tags) && "lake");
  return kind && !(kind === "water" && tags.drinking_water === "no")
    ? classified("point", { class: kind, name: tags.name })
    : undefined;
}

export function classifyNode(tags: Tags): Classified | undefined {
  const kind = tags.name && namedPointClass(tags);
  if (!kind) return classifyMiddle(tags);
  const ifOther = (name: string | undefined): string | undefined => (name === tags.name ? undefined : name);
  return classified("point", {
    class: kind,
    name: tags.name,
    "name:en": ifOther(tags["name:en"]),
    "name:de": ifOther(tags["name:de"]),
    ele: kind === "peak" && Math.round(metresOf(tags.ele?.replace(/^(\d)[,. ](\d{3})\b/, "$1$2"))),
    population: Number(tags.population),
  });
}

/** For a node of a way that vehicles use. */
export function classifyObstacle(tags: Tags): Classified | undefined {
  if (isFord(tags)) return classified("point", { class: "ford" });
  return isObstacle(tags) ? classified("point", { class: "gate" }) : undefined;
}

const FIRST_ZOOM_OF_LAYER: Partial<Record<LayerName, number>> = { building: 14, cliff: 14, protected: 8, cover: 4 };
const FIRST_ZOOM_OF_CLASS: Record<string, number> = {
  motorway: 4,
  primary: 6,
  secondary: 8,
  minor: 10,
  track: 10,
  service: 14,
  path: 12,
  river: 8,
  stream: 10,
  city: 4,
  town: 8,
  village: 10,
  hamlet: 12,
  peak: 10,
  camping: 12,
  fuel: 12,
  water: 12,
  viewpoint: 12,
};

/** The first stored zoom that carries a feature. */
export function firstZoomOf({ layer, properties }: Classified): number {
  return (
    FIRST_ZOOM_OF_LAYER[layer] ?? ("class" in properties ? (FIRST_ZOOM_OF_CLASS[String(properties.class)] ?? 14) : 0)
  );
}
