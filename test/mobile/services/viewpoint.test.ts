import { offsetOf, placeAtOffset } from "@twotrack/core/geo/camera";
import { Viewpoint } from "@twotrack/mobile/services/maps/viewpoint";
import { expect, test } from "vitest";

const SIZE = { width: 600, height: 600 };
const BARE = { top: 0, right: 0, bottom: 0, left: 0 };
const CAMERA = { center: { lat: 42.5, lon: 1.5 }, zoom: 15, heading: 70 };

function tappedAt(x: number, y: number, vehicle?: { moving: boolean }) {
  const viewpoint = new Viewpoint(CAMERA, Boolean(vehicle));
  viewpoint.laidOut(SIZE, BARE);
  if (vehicle) viewpoint.track({ ...CAMERA.center, heading: 70, ...vehicle });
  const place = placeAtOffset(viewpoint.state.view, { x, y });
  viewpoint.keepInView(place);
  return {
    viewpoint,
    shownAt: () => Object.values(offsetOf(viewpoint.state.view, place)).map((at) => Math.round(at) + 0),
  };
}

test.each([
  ["below", [50, 200], { bottom: 300 }, [0, -150]],
  ["at the side", [-200, 50], { left: 340 }, [170, 0]],
  ["elsewhere", [50, -200], { bottom: 300 }, [50, -200]],
])("a tapped place stays in view when a panel opens %s", (_, [x, y], panel, expected) => {
  const { viewpoint, shownAt } = tappedAt(x, y);
  viewpoint.laidOut(SIZE, { ...BARE, ...panel });
  expect(shownAt()).toEqual(expected);
  expect(viewpoint.state.view).toMatchObject({ zoom: 15, heading: 70 });
});

test("a map that was dragged since does not return to the tapped place", () => {
  const { viewpoint, shownAt } = tappedAt(50, 200);
  viewpoint.dragged();
  viewpoint.laidOut(SIZE, { ...BARE, bottom: 300 });
  expect(shownAt()).toEqual([50, 200]);
});

test.each([true, false])("a tap leaves the map following only a vehicle that moves: %s", (moving) => {
  const { viewpoint } = tappedAt(50, 200, { moving });
  viewpoint.laidOut(SIZE, { ...BARE, bottom: 300 });
  expect(viewpoint.state.following).toBe(moving);
});

const TILT = { pitch: 58, height: SIZE.height };

test.each([
  ["clear of the panel stays", { ground: -100, finger: -100 }, 300, -100],
  ["under a tall panel comes to the middle of the rest", { ground: -120, finger: -120 }, 420, -210],
  ["in a valley under the panel comes out", { ground: -60, finger: 10 }, 300, -150],
])("in the tilted view, a place %s", (_, { ground, finger }, bottom, expected) => {
  const viewpoint = new Viewpoint(CAMERA, false);
  viewpoint.laidOut(SIZE, BARE);
  viewpoint.pitched(TILT.pitch);
  const place = placeAtOffset(CAMERA, { x: 0, y: ground }, TILT);
  viewpoint.keepInView(place, { x: 0, y: finger });
  viewpoint.laidOut(SIZE, { ...BARE, bottom });
  expect(offsetOf(viewpoint.state.view, place, TILT).y).toBeCloseTo(expected, 0);
});
