import { AppError } from "@twotrack/core/contract/error";
import type { Checkpoint, TsdStage } from "@twotrack/core/contract/event";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LatLon } from "@twotrack/core/geo/point";
import { checkRoute } from "@twotrack/core/routing/check";
import type { Profile } from "@twotrack/core/routing/profile";
import { Router } from "@twotrack/core/routing/router";
import { centreToCentre } from "@twotrack/core/scoring/stageLine";
import type { EventBase } from ".";
import { dayOf } from "../base/day";
import { paceOn } from "../base/pacing";

export type StageLine = Pick<TsdStage, "line" | "manoeuvres" | "distanceM">;

export interface StageEnds {
  start: Checkpoint;
  end: Checkpoint;
  /** The event's start: which trails are open depends on the day. */
  startsAt: number;
}

/** Gives a stage its line, with the turns on it and its length. */
export class StageLines {
  constructor(private readonly given: EventBase) {}

  async routed(ends: StageEnds): Promise<StageLine> {
    const { reader, device } = this.given;
    if (ends.start.id === ends.end.id) throw new AppError("events.lapNeedsLine");
    const leg = await new Router(reader, this.profileFor(ends)).leg(ends.start, ends.end, paceOn(device.clock));
    return this.cutFrom(leg.line.points, ends);
  }

  async cutFrom(points: readonly LatLon[], ends: StageEnds): Promise<StageLine> {
    const { reader, device } = this.given;
    if (points.length < 2) throw new AppError("events.noLine");
    const line = centreToCentre(points, ends.start, ends.end);
    const { manoeuvres } = await checkRoute(reader, line, this.profileFor(ends), paceOn(device.clock));
    return {
      line,
      manoeuvres: manoeuvres.filter(({ kind }) => kind !== "arrive"),
      distanceM: Math.round(new MeasuredLine(line).lengthM),
    };
  }

  private profileFor({ startsAt }: StageEnds): Profile {
    return { ...this.given.trip.profile(), date: dayOf(startsAt) };
  }
}
