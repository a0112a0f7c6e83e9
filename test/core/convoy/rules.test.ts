import { packFrame, unpackFrame } from "@twotrack/core/convoy/frame";
import { appInvite, codeInLink, INVITE_ALPHABET, typedCode, webInvite } from "@twotrack/core/convoy/invite";
import { isGrey, isPositionDue, worryAbout } from "@twotrack/core/convoy/presence";
import { metresAlong, packTrail, unpackTrail } from "@twotrack/core/convoy/trail";
import { distanceM, travel, turnAngle } from "@twotrack/core/geo/point";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import fc from "fast-check";
import { expect, test } from "vitest";

const START = { lat: 42.5, lon: 1.5 };

test("a code has no look-alikes, and matches whatever its case or spacing", () => {
  expect(INVITE_ALPHABET).not.toMatch(/[0O1IL5S2Z8B]/);
  for (const typed of ["acde3467", " ACDE 3467\n", "ac-de\u00A034 67"]) expect(typedCode(typed)).toBe("ACDE3467");
  for (const typed of ["", "ACDE346", "ACDE34670", "ACDE346O"]) expect(typedCode(typed)).toBeNull();
});

test("only an invite link gives a code", () => {
  for (const link of [
    appInvite("ACDE3467"),
    `${appInvite("ACDE3467")}).`,
    `${webInvite("https://example.org/trail/", "acde3467")}?from=chat`,
  ])
    expect(codeInLink(link)).toBe("ACDE3467");
  for (const link of ["twotrack://event/ACDE34", "file:///join/ACDE3467", "https://example.org/join/ACDE34679"])
    expect(codeInLink(link)).toBeNull();
});

test("a frame keeps any place on Earth to a metre, and its time exactly", () => {
  const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const instant = fc.integer({ min: 0, max: 4e12 });
  const sighting = fc.record({
    slot: fc.nat(),
    lat: degrees(-90, 90),
    lon: degrees(-180, 180),
    heading: fc.option(degrees(0, 360)),
    seenAt: instant,
  });
  fc.assert(
    fc.property(instant, fc.array(sighting), (now, sightings) => {
      const frame = unpackFrame(packFrame({ now, sightings }));
      expect(frame).toMatchObject({ now, sightings: sightings.map(({ slot, seenAt }) => ({ slot, seenAt })) });
      frame.sightings.forEach(({ heading, ...place }, i) => {
        expect(distanceM(place, sightings[i])).toBeLessThan(1);
        expect(heading === null).toBe(sightings[i].heading === null);
        expect(Math.abs(turnAngle(heading, sightings[i].heading))).toBeLessThan(2);
      });
    }),
    { seed: 7 },
  );
});

test.each([
  [4, true, false],
  [5, true, true],
  [29, false, false],
  [30, false, true],
  [-3600, false, true],
])("after %i s with moving %s, a position is due: %s", (seconds, moving, due) => {
  expect(isPositionDue({ t: 1e9 }, { t: 1e9 + seconds * 1000, moving })).toBe(due);
});

test("grey begins after two minutes, and falling behind is not told twice at the limit", () => {
  expect([120_000, 120_001].map((now) => isGrey({ lastSeen: 0 }, now))).toEqual([false, true]);
  expect(worryAbout(false, -2000, undefined)).toBeUndefined();
  expect(worryAbout(false, -2001, undefined)).toBe("behind");
  expect(worryAbout(false, -1900, "behind")).toBe("behind");
  expect(worryAbout(false, -1400, "behind")).toBeUndefined();
});

test("distance along the trail follows the heading where it runs out and back, and goes on past both ends", () => {
  const line = new RouteLine([START, travel(START, 0, 3000), travel(travel(START, 0, 500), 90, 5)]);
  const along = (northM: number, heading: number) => metresAlong(line, travel(START, 0, northM), heading);
  expect(along(1000, 0)).toBeCloseTo(1000, -1.5);
  expect(along(1000, 180)).toBeCloseTo(5000, -1.5);
  expect(along(-700, 0)).toBeCloseTo(-700, -1.5);
  expect(metresAlong(new RouteLine([START, travel(START, 0, 500)]), travel(START, 0, 800), 0)).toBeCloseTo(800, -1);
});

test("a trail's file that was cut short loses only its last point", () => {
  const points = [
    { lat: 42.50001, lon: -1.5 },
    { lat: -33.1, lon: 151.20002 },
  ];
  expect(unpackTrail(packTrail(points))).toEqual(points);
  expect(unpackTrail(packTrail(points).subarray(0, 13))).toEqual([points[0]]);
});
