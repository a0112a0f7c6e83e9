import type { RecordedPoint, Track, TrackSummary } from "@twotrack/core/contract/track";
import { bboxOf } from "@twotrack/core/geo/bbox";
import { drivenSegments, graphSamples } from "@twotrack/core/recording/shape";
import { flattened } from "@twotrack/core/work/collections";
import type { Pace } from "@twotrack/core/work/pace";
import { useCallback, useEffect, useMemo, useState } from "react";
import type { Scene } from "../components/map/scene";
import { casedTrackLines, waypointMarkers } from "../components/recording/trackScene";
import { SOLID } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import type { MapLine } from "../device/types/flatMap";
import { paceOn } from "../services/base/pacing";
import type { Viewpoint } from "../services/maps/viewpoint";
import { type Loaded, useLoaded } from "./useLoaded";
import { useViewpoint } from "./useViewpoint";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

const GRAPH_SAMPLES = 120;
const PROGRESS_STEPS = 8;

interface TrackDetail extends Omit<Loaded<unknown>, "value"> {
  /** Known well before a long track's points are. */
  summary?: TrackSummary;
  /** How much of the track has been read. */
  share: number;
  track?: Track;
  scene?: Scene;
  viewpoint: Viewpoint;
  graph?: { samples: RecordedPoint[]; cursor: number; onCursor: (cursor: number) => void };
}

async function drawn(track: Track, pace: Pace): Promise<{ track: Track; lines: MapLine[]; samples: RecordedPoint[] }> {
  const segments = await drivenSegments(track.points, pace);
  const points = segments.length > 0 ? flattened(segments) : track.points.slice(-1);
  return {
    track,
    lines: casedTrackLines(segments),
    samples: points.length > 0 ? await graphSamples(points, GRAPH_SAMPLES, pace) : [],
  };
}

export function useTrackDetail(id: string): TrackDetail {
  const { tracks, device } = useServices();
  const { t } = useWords();
  const viewpoint = useViewpoint();
  const [cursor, onCursor] = useState(0);
  const [share, setShare] = useState(0);
  const summary = useWatch(tracks, (state) => state.tracks?.find((track) => track.id === id));
  const { value, ...loading } = useLoaded(
    useCallback(
      async (signal) => {
        const onProgress = (read: number): void => setShare(Math.floor(read * PROGRESS_STEPS) / PROGRESS_STEPS);
        const track = await tracks.list().then(() => tracks.get(id, { signal, onProgress }));
        return drawn(track, paceOn(device.clock, signal));
      },
      [tracks, device, id],
    ),
  );
  useEffect(() => {
    if (value?.samples.length) viewpoint.fit(bboxOf(value.samples));
  }, [value, viewpoint]);

  const scene = useMemo((): Scene | undefined => {
    const position = value?.samples[cursor];
    if (!position) return undefined;
    const dot = {
      id: "cursor",
      position,
      label: t("tracks.cursor"),
      look: { kind: "dot", color: SOLID.slate },
    } as const;
    return { lines: value.lines, markers: [...waypointMarkers(value.track.waypoints, t), dot] };
  }, [value, cursor, t]);

  return {
    ...loading,
    viewpoint,
    scene,
    summary,
    share,
    track: value && { ...value.track, ...summary },
    graph: value?.lines.length ? { samples: value.samples, cursor, onCursor } : undefined,
  };
}
