import type { RecordedPoint, TrackPoint } from "@twotrack/core/contract/track";
import type { TrackLog } from "@twotrack/core/recording/log";
import { drivenSegments } from "@twotrack/core/recording/shape";
import type { Clock } from "../../device/types/system";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";

const PIECE_POINTS = 400;

interface LiveLineState {
  settled: RecordedPoint[][];
  growing: RecordedPoint[];
  waypoints: TrackPoint[];
}

const EMPTY: LiveLineState = { settled: [], growing: [], waypoints: [] };

/** One line for each segment, which the map can then thin out as a whole. */
function withPiece(lines: RecordedPoint[][], piece: RecordedPoint[]): RecordedPoint[][] {
  const last = lines.at(-1);
  return last?.[0].segment === piece[0].segment
    ? [...lines.slice(0, -1), last.concat(piece.slice(1))]
    : [...lines, piece];
}

/** The recording as the map draws it. Only a short piece changes with each point, however long the trip. */
export class LiveLine extends Observable<LiveLineState> {
  constructor() {
    super(EMPTY);
  }

  async show({ points, waypoints }: TrackLog, clock: Clock): Promise<void> {
    this.set({ settled: await drivenSegments(points, paceOn(clock)), growing: points.slice(-1), waypoints });
  }

  clear(): void {
    this.set(EMPTY);
  }

  extend(point: RecordedPoint): void {
    const { settled, growing } = this.state;
    const last = growing.at(-1);
    const joined = last?.segment === point.segment;
    if (joined && point.distanceM <= last.distanceM) return;
    if (joined && growing.length < PIECE_POINTS) return this.set({ growing: [...growing, point] });
    this.set({
      settled: growing.length > 1 ? withPiece(settled, growing) : settled,
      growing: joined ? [last, point] : [point],
    });
  }

  mark(waypoint: TrackPoint): void {
    this.set({ waypoints: [...this.state.waypoints, waypoint] });
  }
}
