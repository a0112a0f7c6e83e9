import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import { AVOID_NOTHING } from "@twotrack/core/routing/profile";
import { Router } from "@twotrack/core/routing/router";
import { flatOut } from "@twotrack/core/work/pace";
import { describe, expect, test } from "vitest";
import { at, Ground } from "../../support/ground";
import { groundOf } from "../../support/sketch";

/** A direct way of 1 km that bears the tags, and a way round of 1.8 km. Both cross a cell border. */
async function wayTaken(way, node, choices) {
  const ground = new Ground();
  ground.node([0, 0], node);
  ground.way([
    [-700, 0],
    [-500, 0],
  ]);
  ground.way(
    [
      [-500, 0],
      [0, 0],
      [500, 0],
    ],
    way,
  );
  ground.way([
    [-500, 0],
    [-500, 400],
    [500, 400],
    [500, 0],
  ]);
  ground.way([
    [500, 0],
    [700, 0],
  ]);
  const { distanceM } = await ground.route(
    [
      [-700, 0],
      [700, 0],
    ],
    choices,
  );
  return { 14: "through", 22: "round" }[Math.round(distanceM / 100)];
}

describe("on Wednesday 14 July 2027", () => {
  test.each([
    [{}, {}, "through"],
    [{ access: "no", motorcar: "permissive" }, {}, "through"],
    [{ vehicle: "agricultural; forestry" }, {}, "round"],
    [{ motorcar: "no" }, { vehicle: "atv" }, "through"],
    [{ motorcar: "no" }, { vehicle: "truck" }, "round"],
    [{ motorcar: "no", hgv: "yes" }, { vehicle: "truck" }, "through"],
    [{ access: "destination" }, {}, "round"],
    [{ highway: "cycleway", access: "yes" }, { vehicle: "enduro" }, "round"],
    [{ highway: "path", motor_vehicle: "yes" }, {}, "through"],
    [{ maxheight: "6'6\"" }, {}, "round"],
    [{ maxwidth: "1,8 m" }, {}, "round"],
    [{ maxweight: "2800 kg" }, {}, "round"],
    [{ maxweight: "3,500 kg" }, {}, "through"],
    [{ maxweight: "3" }, {}, "through"],
    [{ maxheight: "6 ft 6 in" }, {}, "round"],
    [{ "maxweightrating:hgv": "2.8" }, {}, "through"],
    [{ "maxweightrating:hgv": "2.8" }, { vehicle: "truck" }, "round"],
    [{ "maxweight:conditional": "2 @ (Jun-Aug)" }, {}, "round"],
    [{ "maxweight:conditional": "2 @ (Mar-Apr)" }, {}, "through"],
    [{ "motor_vehicle:forward": "no" }, {}, "round"],
    [{ "motor_vehicle:backward": "no" }, {}, "through"],
    [{ "oneway:conditional": "-1 @ (Jul-Aug)" }, {}, "round"],
    [{ highway: "bridleway", "atv:conditional": "yes @ (Jun-Sep)" }, { vehicle: "atv" }, "through"],
    [{ maxheight: "default" }, { vehicle: "truck" }, "through"],
    [{ oneway: "-1", "oneway:motorcycle": "no" }, { vehicle: "enduro" }, "through"],
    [{ "access:conditional": "no @ (Jun 15-Jul 14)" }, {}, "round"],
    [{ "access:conditional": "no @ (Jul 15 - Jul 13)" }, {}, "through"],
    [{ "access:conditional": "no @ (Sa,Su); no @ (Tu-Th)" }, {}, "round"],
    [{ "access:conditional": "no @ (2026 Jan 01-2026 Dec 31)" }, {}, "through"],
    [{ access: "no", "motor_vehicle:conditional": "yes @ May-Oct" }, {}, "through"],
    [{ "hgv:conditional": "no @ (weight>3.5 AND Jul)" }, { vehicle: "truck" }, "round"],
    [{ smoothness: "horrible" }, { maxDifficulty: 3 }, "round"],
    [{ highway: "secondary" }, { prefer: "offroad" }, "round"],
  ])("a way with %j, for %j: %s", async (way, choices, expected) => {
    expect(await wayTaken(way, undefined, choices)).toBe(expected);
  });

  test.each([
    [{ barrier: "gate" }, {}, "through"],
    [{ barrier: "gate", locked: "yes", access: "yes" }, {}, "round"],
    [{ barrier: "gate", "locked:conditional": "yes @ (Jul 1-Jul 20)" }, {}, "round"],
    [{ barrier: "bollard" }, { vehicle: "enduro" }, "through"],
    [{ barrier: "block", access: "yes" }, {}, "round"],
    [{ barrier: "height_restrictor", maxheight: "2" }, {}, "round"],
    [{ ford: "yes" }, { avoidFords: true }, "round"],
  ])("a node with %j, for %j: %s", async (node, choices, expected) => {
    expect(await wayTaken({}, node, choices)).toBe(expected);
  });
});

test("an untagged track and an unreadable condition count as unknown access", async () => {
  const ground = new Ground();
  ground.way([
    [0, 0],
    [300, 0],
  ]);
  ground.way(
    [
      [300, 0],
      [500, 0],
    ],
    { access: "yes", "access:conditional": "no @ snow" },
  );
  ground.way(
    [
      [500, 0],
      [900, 0],
    ],
    { access: "yes" },
  );
  expect(
    (
      await ground.route([
        [0, 0],
        [900, 0],
      ])
    ).unknownAccessM,
  ).toBeCloseTo(500, -1);
});

test("destination ways are used to reach a waypoint among them, across a border", async () => {
  const ground = new Ground();
  ground.way([
    [900, 0],
    [300, 0],
  ]);
  ground.way(
    [
      [300, 0],
      [-300, 0],
    ],
    { access: "destination" },
  );
  ground.way(
    [
      [-300, 0],
      [-600, 0],
    ],
    { access: "customers" },
  );
  expect(
    (
      await ground.route([
        [800, 0],
        [-500, 0],
      ])
    ).distanceM,
  ).toBeCloseTo(1300, -1);
});

test("a leg that can't be routed says why", async () => {
  const ground = new Ground();
  ground.way([
    [0, 0],
    [400, 0],
  ]);
  ground.way(
    [
      [400, 0],
      [900, 0],
    ],
    { access: "private" },
  );
  ground.way([
    [900, 0],
    [1400, 0],
  ]);
  ground.way([
    [0, 900],
    [400, 900],
  ]);
  await expect(
    ground.route([
      [0, 0],
      [1400, 0],
    ]),
  ).rejects.toThrow("route.closed");
  await expect(
    ground.route([
      [0, 0],
      [650, 0],
    ]),
  ).rejects.toThrow("route.closed");
  await expect(
    ground.route([
      [0, 0],
      [200, 900],
    ]),
  ).rejects.toThrow("route.noConnection");
  await expect(
    ground.route([
      [0, 0],
      [5000, -5000],
    ]),
  ).rejects.toThrow("route.noTrail");
  await expect(
    ground.route([
      [0, 0],
      [90_000, 0],
    ]),
  ).rejects.toThrow("route.noMap");
});

test("a turn restriction binds all but the vehicles that it excepts", async () => {
  const ground = new Ground();
  const from = ground.way([
    [0, 0],
    [400, 0],
  ]);
  const to = ground.way([
    [400, 0],
    [400, 300],
  ]);
  ground.way(
    [
      [400, 0],
      [700, 0],
      [700, 300],
      [400, 300],
    ],
    { oneway: "yes" },
  );
  ground.restrict(from, [400, 0], to, { restriction: "no_left_turn", except: "motorcycle" });
  expect(
    (
      await ground.route([
        [0, 0],
        [400, 300],
      ])
    ).distanceM,
  ).toBeCloseTo(1300, -1);
  expect(
    (
      await ground.route(
        [
          [0, 0],
          [400, 300],
        ],
        { vehicle: "enduro" },
      )
    ).distanceM,
  ).toBeCloseTo(700, -1);
});

test("forks and turns are manoeuvres, and bends and footpaths are not", async () => {
  const ground = new Ground();
  ground.way([
    [100, 100],
    [400, 100],
    [400, 400],
    [370, 600],
    [370, 900],
  ]);
  ground.way(
    [
      [400, 100],
      [700, 100],
    ],
    { highway: "path" },
  );
  ground.way([
    [400, 400],
    [460, 600],
  ]);
  ground.way([
    [370, 600],
    [900, 650],
  ]);
  const { manoeuvres } = await ground.route([
    [100, 100],
    [900, 650],
  ]);
  expect(manoeuvres.map(({ kind, side, atM }) => [kind, side, Math.round(atM / 100)])).toEqual([
    ["keep", "left", 6],
    ["turn", "right", 8],
    ["arrive", undefined, 13],
  ]);
});

test.each([
  [{ tunnel: "yes" }, 0],
  [{}, 2],
])("a way with %j climbs %i hundred metres over a hill", async (tags, hundreds) => {
  const ground = new Ground(({ lon }) => (Math.abs(lon - at(0, 0).lon) < 0.003 ? 700 : 500));
  ground.way(
    [
      [-900, 0],
      [900, 0],
    ],
    tags,
  );
  expect(
    (
      await ground.route([
        [-900, 0],
        [900, 0],
      ])
    ).ascentM / 100,
  ).toBeCloseTo(hundreds, 1);
});

test("a blocked stretch is driven round, also from and to the trail that it is on", async () => {
  const reader = groundOf({ "0,0 1000,0": {}, "0,0 0,-300 1000,-300 1000,0": {} }).reader();
  const profile = { ...AVOID_NOTHING, vehicle: VEHICLE_PRESETS.atv, prefer: "shortest", date: "2027-07-14" };
  const blocked = await new Router(reader, profile).leg(at(600, 0), at(400, 0), flatOut);
  const { line } = await new Router(reader, profile, blocked.stretches).leg(at(300, 0), at(800, 0), flatOut);
  expect(line.lengthM).toBeCloseTo(2100, -1);
});
