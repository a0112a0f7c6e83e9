import type { RecordedPoint, TrackPoint } from "@twotrack/core/contract/track";
import { barePlace, type LatLon } from "@twotrack/core/geo/point";
import { movedOn } from "@twotrack/core/recording/shape";
import { getOrMake } from "@twotrack/core/work/collections";
import { Observable } from "../base/observable";
import type { TrackFile } from "./trackFile";

const PIECE_POINTS = 400;

interface LiveLineState {
  /** Bare places, which take a third of the memory. One line for each segment, which the map can thin out as a whole. */
  settled: LatLon[][];
  /** That of the last settled line. */
  segment: number | null;
  growing: RecordedPoint[];
  waypoints: TrackPoint[];
}

const EMPTY: LiveLineState = { settled: [], segment: null, growing: [], waypoints: [] };

function withGrowthSettled({ settled, segment, growing }: LiveLineState): Partial<LiveLineState> {
  if (growing.length < 2) return {};
  const places = growing.map(barePlace);
  const goesOn = segment === growing[0].segment;
  return {
    segment: growing[0].segment,
    settled: goesOn
      ? [...settled.slice(0, -1), settled[settled.length - 1].concat(places.slice(1))]
      : [...settled, places],
  };
}

/** The recording as the map draws it. Only a short piece changes with each point, however long the trip. */
export class LiveLine extends Observable<LiveLineState> {
  constructor() {
    super(EMPTY);
  }

  /** Takes the places from each piece as it is read, so that a day's points are never all in memory. */
  async show(file: TrackFile): Promise<void> {
    const bySegment = new Map<number, LatLon[]>();
    const waypoints: TrackPoint[] = [];
    let last: RecordedPoint | undefined;
    await file.readInPieces((piece) => {
      waypoints.push(...piece.waypoints);
      for (const point of piece.points) {
        if (movedOn(point, last)) getOrMake(bySegment, point.segment, () => []).push(barePlace(point));
        last = point;
      }
    });
    const driven = [...bySegment].filter(([, places]) => places.length > 1);
    const settled = driven.map(([, places]) => places);
    this.set({ settled, segment: driven.at(-1)?.[0] ?? null, growing: last ? [last] : [], waypoints });
  }

  clear(): void {
    this.set(EMPTY);
  }

  extend(point: RecordedPoint): void {
    const { growing } = this.state;
    const last = growing.at(-1);
    const joined = last?.segment === point.segment;
    if (joined && point.distanceM <= last.distanceM) return;
    if (joined && growing.length < PIECE_POINTS) return this.set({ growing: [...growing, point] });
    this.set({ ...withGrowthSettled(this.state), growing: joined ? [last, point] : [point] });
  }

  mark(waypoint: TrackPoint): void {
    this.set({ waypoints: [...this.state.waypoints, waypoint] });
  }
}
