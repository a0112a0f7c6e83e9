import { type Camera, MAX_ZOOM, MIN_ZOOM, metresPerPoint, type Size } from "@twotrack/core/geo/camera";
import { type LatLon, RADIANS } from "@twotrack/core/geo/point";
import { memo, type ReactNode, type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { PixelRatio, Platform } from "react-native";
import MapView, {
  type LatLng,
  Marker,
  type Camera as NativeCamera,
  Overlay,
  Polygon,
  Polyline,
  UrlTile,
} from "react-native-maps";
import type { FlatMapProps, MapGestures, MapLine, MapPolygon, PicturedPin } from "../types/flatMap";

/** Apple Maps takes an altitude in place of a zoom, and sees 30° from the top of the view to the bottom. */
const VIEW_PER_ALTITUDE = 2 * Math.tan(15 * RADIANS);
const MIDDLE = { x: 0.5, y: 0.5 };
const MOVE_MS = 300;
/** Android takes a line's width in points, but its dashes in pixels. */
const DASH_UNIT = Platform.OS === "android" ? PixelRatio.get() : 1;

function toNative({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

function fromNative({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

function altitudeOf(center: LatLon, zoom: number, size: Size): number {
  return (size.height * metresPerPoint({ center, zoom })) / VIEW_PER_ALTITUDE;
}

function nativeCamera({ center, zoom, heading }: Camera, size: Size): NativeCamera {
  return { center: toNative(center), zoom, heading, pitch: 0, altitude: altitudeOf(center, zoom, size) };
}

function ownCamera({ center, heading, zoom = MIN_ZOOM, altitude = 1 }: NativeCamera, size: Size): Camera {
  const place = fromNative(center);
  return {
    center: place,
    heading,
    zoom: Platform.OS === "ios" ? Math.log2(altitudeOf(place, 0, size) / altitude) : zoom,
  };
}

const Line = memo(function Line({ points, color, width, dash, order }: MapLine & { order: number }): ReactNode {
  // A line that only changes its place in the stack is not copied to the map again.
  const coordinates = useMemo(() => points.map(toNative), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dash?.map((widths) => widths * width * DASH_UNIT)}
      // With round caps, Android draws every dash as a dot.
      lineCap={dash ? "butt" : "round"}
      zIndex={order}
    />
  );
});

const Patch = memo(function Patch({ points, fill, outline }: MapPolygon): ReactNode {
  return <Polygon coordinates={points.map(toNative)} fillColor={fill} strokeColor={outline} strokeWidth={2} />;
});

type PinProps = Omit<PicturedPin, "position" | "size"> & LatLon & { gestures: RefObject<MapGestures> };

const Pin = memo(function Pin({ id, label, draggable, imageUri, order, gestures, ...position }: PinProps): ReactNode {
  return (
    <Marker
      coordinate={toNative(position)}
      image={{ uri: imageUri }}
      anchor={MIDDLE}
      zIndex={order}
      accessibilityLabel={label}
      draggable={draggable}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => gestures.current.onMarkerTap?.(id)}
      onDragEnd={({ nativeEvent }) => gestures.current.onMarkerDrop?.(id, fromNative(nativeEvent.coordinate))}
    />
  );
});

export function FlatMap({
  size,
  camera,
  tiles,
  background,
  images,
  lines,
  polygons,
  markers,
  ...on
}: FlatMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const [firstCamera] = useState(() => nativeCamera(camera, size));
  const [ready, setReady] = useState(false);
  // So that a new handler renders no marker again.
  const gestures = useRef(on);
  useEffect(() => void (gestures.current = on));

  const moveTo = useEffectEvent((target: Camera) =>
    map.current?.animateCamera(nativeCamera(target, size), { duration: MOVE_MS }),
  );
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [camera, ready]);

  function reportView(): void {
    if (!ready) return;
    map.current?.getCamera().then(
      (shown) => on.onView(ownCamera(shown, size)),
      // The map has left the screen meanwhile.
      () => undefined,
    );
  }

  return (
    <MapView
      ref={map}
      style={{ ...size, backgroundColor: background }}
      initialCamera={firstCamera}
      mapType={Platform.OS === "android" ? "none" : "standard"}
      {...(Platform.OS === "android" && { minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM })}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChange={reportView}
      onRegionChangeComplete={reportView}
      onPanDrag={on.onPan}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== "marker-press" && on.onTap?.(fromNative(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) => on.onLongPress?.(fromNative(nativeEvent.coordinate))}
    >
      {/* Offline, the template is never fetched. Changing it is what makes the layer read the folder again. */}
      <UrlTile
        urlTemplate={`https://tiles.invalid/${tiles.revision}/{z}/{x}/{y}`}
        tileCachePath={decodeURI(tiles.folderUri.replace("file://", ""))}
        tileSize={tiles.pixels}
        maximumNativeZ={tiles.maxZoom}
        offlineMode
        shouldReplaceMapContent
        zIndex={-1}
      />
      {/* Neither platform heeds an overlay's opacity. Keyed by place, one keeps its picture until the next has loaded. */}
      {images
        .filter(({ opacity }) => opacity > 0)
        .map(({ uri, bbox: [north, south, east, west] }) => (
          <Overlay
            key={[north, south, east, west].join()}
            image={{ uri }}
            bounds={[
              [north, east],
              [south, west],
            ]}
          />
        ))}
      {polygons.map((polygon) => (
        <Patch key={polygon.id} {...polygon} />
      ))}
      {lines.map((line, index) => (
        // Android never takes the dashes off a line again.
        <Line key={`${line.id} ${String(line.dash)}`} {...line} order={index + 1} />
      ))}
      {markers.map(({ position: { lat, lon }, size, ...pin }) => (
        <Pin key={pin.id} {...pin} lat={lat} lon={lon} gestures={gestures} />
      ))}
    </MapView>
  );
}
