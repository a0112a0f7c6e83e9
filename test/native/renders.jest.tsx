import { BaseNavigationContainer } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { rendersDuring } from "./support/renders";
import { act, cleanup, fireEvent, screen } from "@testing-library/react-native/pure";
import { packFrame } from "@twotrack/core/convoy/frame";
import { travel } from "@twotrack/core/geo/point";
import type { Services } from "@twotrack/mobile/services";
import { deliver } from "./modules/location";
import { setNetwork } from "./modules/system";
import { fixesOn, prepareOuting, setOff } from "./support/app";
import { open, settle, showApp } from "./support/screens";
import { nativeViews } from "./support/views";
import { eventually } from "./support/waiting";

const OTHERS = 20;
const MOVING = 3;
/** In the order in which they are opened, so that the earlier ones lie under the later. */
const SCREENS = [
  { name: "Map", tab: true, convoy: true, line: true, mostPerFix: 20 },
  { name: "Convoy", tab: true, convoy: true, mostPerFix: 20 },
  { name: "Recording", line: true, mostPerFix: 40 },
  { name: "Navigation", convoy: true, line: true, mostPerFix: 60 },
];
const MOST_PER_FRAME = 50;

let app: Services;
let fixes;

/** A position frame in which the first few of the others have moved. */
function moveOthers(count: number, awayM = 100) {
  const now = Date.now();
  const sightings = Array.from({ length: count }, (_, index) => ({
    ...travel(fixes[0], 18 * index, awayM),
    slot: 100 + index,
    heading: 0,
    seenAt: now,
  }));
  app.convoys.state.ride.roster.takeFrame(packFrame({ now, sightings }));
}

/** The calmest of a few, since a bend turns every arrow and a tile may be finished at any time. */
async function rendersPerSecond() {
  const [perFix, perFrame] = [[], []];
  while (perFix.length < 6) {
    perFix.push(await rendersDuring(() => act(() => deliver([fixes.shift()]))));
    perFrame.push(await rendersDuring(() => act(async () => moveOthers(MOVING))));
  }
  return [perFix, perFrame].map((all) => all.sort((a, b) => a.length - b.length)[0]);
}

beforeAll(async () => {
  app = await showApp();
  const outing = await prepareOuting(app);
  await setOff(app, outing);
  fixes = fixesOn(outing.route, 100);
  await deliver(fixes.splice(0, 5));
  const { roster } = app.convoys.state.ride;
  await eventually(() => expect(roster.state.members).toHaveLength(1));
  setNetwork("none");

  const { convoy, revision, members } = roster.state;
  const all = members.concat(
    Array.from({ length: OTHERS }, (_, index) => ({
      ...members[0],
      memberId: app.device.crypto.uuid(),
      slot: 100 + index,
      nickname: `Driver ${index}`,
      role: "member",
    })),
  );
  roster.change({ convoy, revision: revision + 1000, members: all, slots: all.map(({ slot }) => slot) });
  moveOthers(OTHERS);
});

afterAll(cleanup);

test.each(SCREENS)(
  "on $name, a fix and a frame render only what they change",
  async ({ name, tab, convoy, line, mostPerFix }) => {
    await open(tab ? { name: "Tabs", params: { screen: name } } : { name }, { onTop: true });
    await eventually(() => expect(nativeViews(/Marker/).length).toBeGreaterThan(2 * OTHERS), settle);
    const [fix, frame] = await rendersPerSecond();
    const count = (renders, names: RegExp) => renders.filter((render) => names.test(render.name)).length;

    for (const renders of [fix, frame]) {
      expect(renders.filter((render) => render.screen !== name)).toEqual([]);
      expect(count(renders, /Screen$|^MapStage$/)).toBe(0);
    }
    expect(count(fix, /^MapMarker$/)).toBe(1);
    expect(count(fix, /^MapPolyline$/)).toBe(line ? 1 : 0);
    // Each has a marker for its name and one for its heading.
    expect(count(frame, /^MapMarker$/)).toBe(convoy ? 2 * MOVING : 0);
    expect(count(frame, /^MapPolyline$/)).toBe(0);
    expect(fix.length).toBeLessThanOrEqual(mostPerFix);
    expect(frame.length).toBeLessThanOrEqual(MOST_PER_FRAME);
  },
);

test("on Navigation, neither a taller card nor the same weather renders the panel", async () => {
  const reviewWeather = () => app.weatherAlerts.store.setState({ outlook: { alerts: [] } });
  await act(async () => reviewWeather());
  const renders = await rendersDuring(async () => {
    await act(async () => reviewWeather());
    fireEvent(screen.getByTestId("next-step"), "layout", { nativeEvent: { layout: { width: 390, height: 124 } } });
  });
  const names = renders.map(({ name }) => name);
  expect(names).toContain("MapOverlay");
  expect(names.filter((name) => /Screen$|Sheet$|Details$/.test(name))).toEqual([]);
});

test("a screen opens a frame after the navigator, and its list is given its first rows two at a time", async () => {
  const due = [];
  const frames = jest.spyOn(globalThis, "requestAnimationFrame").mockImplementation((task) => due.push(task));
  const rows = [];
  await act(async () => screen.UNSAFE_getByType(BaseNavigationContainer).props.ref.current.navigate("ConvoyMembers"));
  while (rows.push(screen.UNSAFE_queryByType(FlashList.type)?.props.data.length) < 8)
    await act(async () => due.splice(0).forEach((task) => task(0)));
  frames.mockRestore();
  expect(rows).toEqual([undefined, 0, 2, 4, 6, 8, 10, OTHERS + 1]);
});

test("a frame renders only the rows of members who have moved", async () => {
  await open({ name: "ConvoyMembers" }, { onTop: true });
  await act(async () => moveOthers(OTHERS));
  const renders = await rendersDuring(() => act(async () => moveOthers(MOVING, 900)));
  expect(renders.filter(({ name }) => name === "MemberRow")).toHaveLength(MOVING);
});

test("time passing renders a screen in front, and none that lies under another", async () => {
  async function eventsRendersAfter(ms: number) {
    const now = jest.spyOn(app.device.clock, "now").mockReturnValue(Date.now() + ms);
    const renders = await rendersDuring(() => act(async () => app.schedule.runDue()));
    now.mockRestore();
    return renders.filter((render) => render.screen === "Events");
  }
  await open({ name: "Tabs", params: { screen: "Events" } });
  expect(await eventsRendersAfter(6000)).toContainEqual({ name: "EventsScreen", screen: "Events" });
  await open({ name: "About" }, { onTop: true });
  expect(await eventsRendersAfter(12_000)).toEqual([]);
});
