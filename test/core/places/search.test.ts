import { USUAL_LAYERS } from "@twotrack/core/contract/mapLayers";
import { tileAt } from "@twotrack/core/geo/tiles";
import { inspect } from "@twotrack/core/places/inspect";
import { PlaceSearch } from "@twotrack/core/places/search";
import { closuresOf } from "@twotrack/core/routing/closures";
import { flatOut } from "@twotrack/core/work/pace";
import { expect, test } from "vitest";
import { at, Ground } from "../../support/ground";

const NAMES = [
  "Palau",
  "Sant Julià de Lòria",
  "Großglockner",
  "Tromsø",
  "Łódź",
  "İzmir",
  "l'Aldosa",
  "Αθήνα",
  "Opal",
  "Pal",
];
const ground = new Ground();
ground.way(
  [
    [1000, -1000],
    [3000, -1000],
  ],
  { name: "Camí", tracktype: "grade3" },
);
const reader = Object.assign(ground.reader(), {
  places: async () => ({
    settlements: NAMES.map((name, index) => ({ ...at(5000 + 500 * index, -5000), kind: "village", name })),
    peaks: [{ ...at(4000, -4000), name: "Pic de Comapedrosa", ele: 2943 }],
    pois: [{ ...at(2000, -1010), kind: "fuel", name: null }],
    protectedAreas: [{ name: "Vall", rings: [[at(2500, -500), at(3500, -500), at(3500, -2000), at(2500, -2000)]] }],
  }),
});

async function find(text: string) {
  const near = at(1000, -1000);
  const spots = await new PlaceSearch(reader).find(
    { text, near, kindNames: { fuel: "Tankstelle" } },
    [tileAt(near, 10)],
    flatOut,
  );
  return spots.map(({ name, kind }) => name ?? kind);
}

test.each([
  ["LORIA sant", ["Sant Julià de Lòria"]],
  ["grossgl", ["Großglockner"]],
  ["tromso", ["Tromsø"]],
  ["lodz", ["Łódź"]],
  ["izmir", ["İzmir"]],
  ["l’aldosa", ["l'Aldosa"]],
  ["ΑΘΗΝΑ", ["Αθήνα"]],
  ["cómapedrosa", ["Pic de Comapedrosa"]],
  ["tankst", ["fuel"]],
  ["pal", ["Pal", "Palau", "Opal"]],
  [" ", []],
  ["[*", []],
])("a search for %j finds %j", async (text, names) => expect(await find(text)).toEqual(names));

test("a tap finds only what the map shows, a POI before a track before a reserve", async () => {
  const tap = (east, north, layers = {}, zoom = 15) =>
    inspect(reader, at(east, north), zoom, { ...USUAL_LAYERS, ...layers });
  expect(await tap(2000, -1000)).toMatchObject({ spot: { kind: "fuel" } });
  expect(await tap(2000, -1000, { pois: ["water"] })).toMatchObject({
    way: { name: "Camí", tags: { tracktype: "grade3" } },
  });
  expect(await tap(2800, -1020)).toMatchObject({ way: { name: "Camí" }, reserve: { name: "Vall" } });
  expect(Object.keys(await tap(2800, -1500))).toEqual(["reserve"]);
  expect(await tap(2800, -1500, { protectedAreas: false })).toBeNull();
  expect(await tap(2000, -1000, {}, 9)).toBeNull();
});

test.each([
  [{}, "", ""],
  [{ maxwidth: "1.5" }, "", ""],
  [{ access: "private" }, "4x4,truck,atv,enduro", ""],
  [{ motor_vehicle: "no", motorcycle: "yes" }, "4x4,truck,atv", ""],
  [{ "motorcar:conditional": "no @ (Nov-Apr)", motorcycle: "no" }, "enduro", "4x4,truck"],
])("a track with %j is marked closed to %j, and at times to %j", (tags, closed, seasonal) => {
  expect(closuresOf({ highway: "track", ...tags })).toEqual({ closed, seasonal });
});
