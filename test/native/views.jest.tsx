import { render, screen } from "@testing-library/react-native";
import { FlatMap } from "@twotrack/mobile/device/native/FlatMap";
import { VideoPlayer } from "@twotrack/mobile/device/native/VideoPlayer";
import type { FlatMapProps } from "@twotrack/mobile/device/types/flatMap";
import { PixelRatio } from "react-native";
import { ON_IOS } from "./modules/registry";
import { commands, maps, videosPlaying } from "./modules/views";
import { nativeViews, sendFrom } from "./support/views";

const HERE = { lat: 42.5, lon: 1.5 };
const coordinate = { latitude: 42.5, longitude: 1.5 };
const EMPTY: FlatMapProps = {
  size: { width: 390, height: 800 },
  camera: { center: HERE, zoom: 14, heading: 30 },
  tiles: { folderUri: "file:///App%20Data/tiles", revision: 1, pixels: 768, maxZoom: 17 },
  background: "#fff",
  images: [],
  lines: [],
  polygons: [],
  markers: [],
  onView() {},
};

async function shown(props: Partial<FlatMapProps> = {}) {
  render(<FlatMap {...EMPTY} {...props} />);
  const [map] = nativeViews(/MapView/);
  await sendFrom(map, "onMapReady");
  return map;
}

test("tiles are read from a plain path at their own size, and again when the revision rises", async () => {
  await shown();
  const layer = () => nativeViews(/UrlTile/)[0].props;
  const before = layer();
  expect(before).toMatchObject({
    tileCachePath: "/App Data/tiles",
    tileSize: 768,
    maximumNativeZ: 17,
    offlineMode: true,
  });
  screen.rerender(<FlatMap {...EMPTY} tiles={{ ...EMPTY.tiles, revision: 2 }} />);
  expect(layer()).toEqual({ ...before, urlTemplate: expect.not.stringContaining(before.urlTemplate) });
});

test("the camera that is sent comes back the same, by altitude on iOS and by zoom on Android", async () => {
  const onView = jest.fn();
  const map = await shown({ onView });
  const [, name, [json]] = commands.mock.lastCall;
  const { zoom, altitude, ...camera } = JSON.parse(json);
  maps.getCamera.mockResolvedValueOnce({ ...camera, ...(ON_IOS ? { altitude } : { zoom }) });
  await sendFrom(map, "onRegionChangeComplete");
  maps.getCamera.mockRejectedValueOnce(new Error("Cannot get camera position because map view is null"));
  await sendFrom(map, "onRegionChange");
  expect([name, onView.mock.calls]).toEqual(["animateCamera", [[{ ...EMPTY.camera, zoom: expect.closeTo(14) }]]]);
});

test("of the radar's frames only the visible one is on the map, always in the same overlay", async () => {
  const film = (now: string): FlatMapProps["images"] =>
    ["a", "b"].map((id) => ({ id, uri: `file:///${id}.png`, bbox: [43, 42, 2, 1], opacity: id === now ? 0.7 : 0 }));
  await shown({ images: film("a") });
  const [first] = nativeViews(/Overlay/);
  screen.rerender(<FlatMap {...EMPTY} images={film("b")} />);
  expect(nativeViews(/Overlay/).map((overlay) => overlay === first)).toEqual([true]);
  expect(JSON.stringify(first.props.image)).toContain("b.png");
  expect(JSON.stringify(first.props.bounds).match(/\d+/g)).toEqual(["43", "2", "42", "1"]);
});

test("dashes have one length on both platforms, and a line that loses them is made anew", async () => {
  const line = { id: "leg", points: [HERE, HERE], color: "#00f", width: 4 };
  await shown({ lines: [{ ...line, dash: [1, 2] }] });
  const [dashed] = nativeViews(/Polyline/);
  expect(dashed.props.lineDashPattern).toEqual([4, 8].map((points) => points * (ON_IOS ? 1 : PixelRatio.get())));
  screen.rerender(<FlatMap {...EMPTY} lines={[line]} />);
  expect(nativeViews(/Polyline/)[0] === dashed).toBe(false);
});

test("a tap on a marker is no tap on the map", async () => {
  const told: unknown[] = [];
  const gestures = ["onTap", "onLongPress", "onMarkerTap", "onMarkerDrop"].map((name) => [
    name,
    (...what) => told.push([name, ...what]),
  ]);
  const pin = { id: "camp", position: HERE, label: "Camp", imageUri: "file:///pin@3x.png", size: EMPTY.size };
  const map = await shown({ ...Object.fromEntries(gestures), markers: [pin] });
  const [marker] = nativeViews(/Marker/);
  await sendFrom(marker, "onPress");
  await sendFrom(map, "onPress", { action: "marker-press", coordinate });
  await sendFrom(marker, "onDragEnd", { coordinate });
  await sendFrom(map, "onPress", { coordinate });
  await sendFrom(map, "onLongPress", { coordinate });
  expect(told).toEqual([
    ["onMarkerTap", "camp"],
    ["onMarkerDrop", "camp", HERE],
    ["onTap", HERE],
    ["onLongPress", HERE],
  ]);
});

test("a video loops without stopping the music", () => {
  render(<VideoPlayer uri="file:///videos/1.mp4" label="Fly-over" />);
  expect(videosPlaying).toMatchObject([
    { source: { uri: "file:///videos/1.mp4" }, loop: true, audioMixingMode: "mixWithOthers" },
  ]);
});
