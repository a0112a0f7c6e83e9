import { deflateSync } from "node:zlib";
import type { Tags } from "@twotrack/core/cells/graphFormat";
import type { Bbox } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { getOrMake } from "@twotrack/core/work/collections";
import type { OsmRelation, OsmWay } from "@twotrack/maps/osm/extract";
import type { OsmNode } from "@twotrack/maps/osm/nodeStore";
import { PbfWriter } from "pbf";

const ITEMS_PER_BLOCK = 8000;
const MEMBER_TYPES = ["node", "way", "relation"];

type Write<Item> = (item: Item, pbf: PbfWriter, textIndex: (text: string) => number) => void;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function steps(values: number[]): number[] {
  return values.map((value, i) => value - (values[i - 1] ?? 0));
}

function framed(type: string, content: Uint8Array): Uint8Array[] {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return [Uint8Array.of(0, 0, 0, header.length), header, blob];
}

function* blocksOf<Item extends { tags?: Tags }>(
  items: Item[],
  field: number,
  write: Write<Item>,
): Generator<Uint8Array> {
  for (let first = 0; first < items.length; first += ITEMS_PER_BLOCK) {
    const texts = new Map([["", 0]]);
    const textIndex = (text: string = ""): number => getOrMake(texts, text, () => texts.size);
    const writeItem = (item: Item, pbf: PbfWriter): void => {
      const tags = Object.entries(item.tags ?? {}).filter(([, value]) => value !== undefined);
      pbf.writePackedVarint(
        2,
        tags.map(([key]) => textIndex(key)),
      );
      pbf.writePackedVarint(
        3,
        tags.map(([, value]) => textIndex(value)),
      );
      write(item, pbf, textIndex);
    };
    const group = message((pbf) =>
      items.slice(first, first + ITEMS_PER_BLOCK).forEach((item) => pbf.writeMessage(field, writeItem, item)),
    );
    const table = message((pbf) => texts.forEach((_, text) => pbf.writeStringField(1, text)));
    yield* framed(
      "OSMData",
      message((pbf) => [table, group].forEach((bytes, i) => pbf.writeBytesField(i + 1, bytes))),
    );
  }
}

/** Invented map data, written as an `.osm.pbf` file. Each method returns the new element's id. */
export class OsmFile {
  readonly nodes: OsmNode[] = [];
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  node({ lat, lon }: LatLon, tags?: Tags): number {
    return this.nodes.push({ id: this.nodes.length + 1, lat, lon, tags });
  }

  /** Through places, and through nodes given by their ids. */
  way(points: (LatLon | number)[], tags?: Tags): number {
    const refs = points.map((point) => (typeof point === "number" ? point : this.node(point)));
    return this.ways.push({ id: this.ways.length + 1, refs, tags });
  }

  ring([first, ...rest]: LatLon[], tags?: Tags): number {
    const start = this.node(first);
    return this.way([start, ...rest, start], tags);
  }

  /** An outline, then its holes. */
  area(rings: LatLon[][], tags: Tags): number {
    const members = rings.map((ring, i) => ({
      type: "way" as const,
      ref: this.ring(ring),
      role: i === 0 ? "outer" : "inner",
    }));
    return this.relation(members, { type: "multipolygon", ...tags });
  }

  relation(members: OsmRelation["members"], tags: Tags): number {
    return this.relations.push({ id: this.relations.length + 1, members, tags });
  }

  encode(bbox?: Bbox): Buffer {
    const header = message((pbf) => {
      if (bbox)
        pbf.writeBytesField(
          1,
          message((box) =>
            [3, 2, 0, 1].forEach((side, i) => box.writeSVarintField(i + 1, Math.round(bbox[side] * 1e9))),
          ),
        );
      pbf.writeStringField(4, "OsmSchema-V0.6");
    });
    const nodes = blocksOf(this.nodes, 1, ({ id, lat, lon }, pbf) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lon * 1e7));
    });
    const ways = blocksOf(this.ways, 3, ({ id, refs }, pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, steps([...refs]));
    });
    const relations = blocksOf(this.relations, 4, ({ id, members }, pbf, textIndex) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => textIndex(role)),
      );
      pbf.writePackedSVarint(9, steps(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    });
    return Buffer.concat([...framed("OSMHeader", header), ...nodes, ...ways, ...relations]);
  }
}
