import { useIsFocused } from "@react-navigation/native";
import { tileBbox, tileFromKey } from "@twotrack/core/geo/tiles";
import { useEffect, useMemo, useState } from "react";
import type { Scene } from "../components/map/scene";
import { useServices } from "../contexts/ServicesContext";
import type { Viewpoint } from "../services/maps/viewpoint";
import { radarTilePath, radarTilesFor } from "../services/weather/radar";
import { useNow } from "./useNow";
import { useWatch } from "./useWatch";

const SETTLE_MS = 400;
const FRAME_MS = 500;
const LAST_FRAME_MS = 1600;
const OPACITY = 0.7;

export interface RadarPlayer extends Pick<Scene, "images"> {
  /** Into the film's frames. */
  index: number;
  playing: boolean;
  setPlaying: (playing: boolean) => void;
  seek: (index: number) => void;
}

/** Keeps the radar's film on what the map shows, and plays it. */
export function useRadar(viewpoint: Viewpoint): RadarPlayer {
  const { radar, connection, schedule, device } = useServices();
  const film = useWatch(radar, (state) => state.film);
  const tiles = useWatch(viewpoint, ({ view, frame }) => frame && radarTilesFor(view, frame.size).join());
  const { online } = useWatch(connection);
  const minute = useNow(60_000);
  useEffect(() => {
    if (!tiles) return;
    const abort = new AbortController();
    const cancel = schedule.after(radar.state.film ? SETTLE_MS : 0, () => radar.show(tiles.split(","), abort.signal));
    return () => {
      cancel();
      abort.abort();
    };
  }, [radar, schedule, tiles, online, minute]);

  const [playing, setPlaying] = useState(true);
  const [chosen, seek] = useState(Infinity);
  const last = (film?.frames.length ?? 1) - 1;
  const index = Math.min(chosen, last);
  const running = useIsFocused() && playing;
  useEffect(() => {
    if (running && last > 0)
      return device.clock.after(index === last ? LAST_FRAME_MS : FRAME_MS, () => seek((index + 1) % (last + 1)));
  }, [device, running, index, last]);

  // Every frame stays on the map, so that none has to load when its turn comes.
  const pictures = useMemo(
    () =>
      film?.frames.flatMap((frame, shownAt) =>
        film.tiles.map((tile) => {
          const id = radarTilePath(frame, tile);
          return { id, uri: device.files.uri(id), bbox: tileBbox(tileFromKey(tile)), shownAt };
        }),
      ),
    [device, film],
  );
  const images = useMemo(
    () => pictures?.map(({ shownAt, ...picture }) => ({ ...picture, opacity: shownAt === index ? OPACITY : 0 })),
    [pictures, index],
  );
  return { images, index, playing, setPlaying, seek };
}
