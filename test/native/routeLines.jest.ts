import { act, cleanup, renderHook } from "@testing-library/react-native/pure";
import { distanceM, travel } from "@twotrack/core/geo/point";
import { placedAt, startDrive } from "@twotrack/core/guidance/drive";
import { SOLID, WHITE } from "@twotrack/mobile/constants/theme";
import { useRouteLines } from "@twotrack/mobile/hooks/useRouteLines";
import { Observable } from "@twotrack/mobile/services/base/observable";

const START = { lat: 42.5, lon: 1.5 };
const geometry = Array.from({ length: 501 }, (_, index) => travel(START, 0, 10 * index));
const drive = startDrive({ name: "North", geometry, waypoints: [], straightSpans: [{ fromM: 1500, toM: 3000 }] });

function showRoute() {
  const guide = new (class extends Observable {})({ guidance: drive });
  const { result } = renderHook(() => useRouteLines(guide));
  return { result, driveTo: (metres) => act(() => guide.store.setState({ guidance: placedAt(drive, metres) })) };
}

/** Of the topmost line at that place. */
function lookAt(lines, metres) {
  const { color, dash } = lines.findLast(({ points, color }) => {
    const ends = [points[0], points.at(-1)].map((end) => distanceM(START, end));
    return color !== WHITE && Math.min(...ends) < metres && metres < Math.max(...ends);
  });
  return `${color === SOLID.violet ? "ahead" : "grey"}${dash ? " dashes" : ""}`;
}

afterEach(cleanup);

test.each([
  [0, ["ahead", "ahead", "ahead dashes", "ahead dashes", "ahead"]],
  [500, ["grey", "ahead", "ahead dashes", "ahead dashes", "ahead"]],
  [2000, ["grey", "grey", "grey dashes", "ahead dashes", "ahead"]],
  [2990, ["grey", "grey", "grey dashes", "ahead dashes", "ahead"]],
  [4999, ["grey", "grey", "grey dashes", "grey dashes", "grey"]],
])("after %i m the route is grey behind the vehicle, and keeps its dashes", (metres, looks) => {
  const { result, driveTo } = showRoute();
  driveTo(metres);
  expect([495, 505, 1505, 2995, 3005].map((place) => lookAt(result.current, place))).toEqual(looks);
});

test("a fix changes one short line", () => {
  const { result, driveTo } = showRoute();
  driveTo(3500);
  const before = result.current;
  driveTo(3510);
  const changed = result.current.filter((line) => !before.includes(line));
  expect(changed).toHaveLength(1);
  expect(changed[0].points.length).toBeLessThan(55);
});
