"use dom";

import "maplibre-gl/dist/maplibre-gl.css";
import type { Font } from "@twotrack/core/cartography/canvas";
import { FONT_FAMILIES } from "@twotrack/core/cartography/canvas2d";
import { paletteOf } from "@twotrack/core/cartography/style";
import type { DOMProps } from "expo/dom";
import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { MAP_FONT_ASSETS } from "../../constants/mapFonts";
import type { TerrainBridge } from "./bridge";
import { TerrainMap } from "./terrainMap";

const FONTS = Object.fromEntries(
  Object.entries(MAP_FONT_ASSETS).map(([face, asset]) => [FONT_FAMILIES[face as Font["face"]], asset]),
);

/** On a phone, Expo runs this component in a web view of its own. */
export default function TerrainPage(bridge: TerrainBridge & { dom?: DOMProps }): ReactNode {
  const host = useRef<HTMLDivElement>(null);
  const map = useRef<TerrainMap>(null);
  // Labels in the system's font are better than no map.
  const fontsSettled = useFonts(FONTS).some(Boolean);
  const create = useEffectEvent((container: HTMLElement) => {
    try {
      map.current = new TerrainMap(container, bridge);
    } catch {
      bridge.onFail();
    }
  });
  useEffect(() => {
    if (fontsSettled && host.current) create(host.current);
    return () => map.current?.dispose();
  }, [fontsSettled]);
  useEffect(() => map.current?.update(bridge));
  const background = paletteOf(bridge.options).blank;
  return (
    <div
      ref={host}
      data-testid="terrain"
      style={{ ...bridge.size, position: "absolute", top: 0, left: 0, zIndex: 0, background }}
    />
  );
}
