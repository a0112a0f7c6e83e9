import { linePointSchema } from "@twotrack/core/contract/basics";
import type { LinePoint } from "@twotrack/core/geo/point";
import { type Drive, type GuidedCourse, guidedCourseSchema, placedAt, startDrive } from "@twotrack/core/guidance/drive";
import { detourKindSchema, type Guidance, routeOf } from "@twotrack/core/guidance/journey";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";

const placeSchema = z.object({
  file: z.string(),
  alongM: z.number(),
  joinedAtM: z.number().nullable(),
  setOut: z.boolean(),
});
type Place = z.infer<typeof placeSchema>;

const COURSE = { name: "guide", schema: guidedCourseSchema };
const ENTRY = {
  name: "guide",
  schema: z.object({
    route: placeSchema,
    detour: placeSchema.extend({ kind: detourKindSchema, leftAtM: z.number().nullable() }).optional(),
    blocked: z.array(z.array(linePointSchema)),
    tripM: z.number(),
    muted: z.boolean(),
  }),
};

export interface LogbookEntry {
  guidance: Guidance;
  /** The stretches that the driver has called blocked. */
  blocked: LinePoint[][];
  tripM: number;
  muted: boolean;
}

/** What guidance needs to go on after a kill. A course is written once, and the place on it again and again. */
export class Logbook {
  private readonly inOrder = pLimit(1);
  /** By a course's waypoints, which stay the same list while its line grows. */
  private files = new WeakMap<GuidedCourse["waypoints"], string>();

  constructor(private readonly base: Pick<BaseServices, "records" | "device" | "reserve">) {}

  async read(): Promise<LogbookEntry | undefined> {
    const entry = await this.base.records.get(ENTRY);
    if (!entry) return undefined;
    const { route: place, detour, ...rest } = entry;
    const route = await this.driveAt(place);
    return {
      ...rest,
      guidance: detour
        ? { ...(await this.driveAt(detour)), detour: { kind: detour.kind, leftAtM: detour.leftAtM, route } }
        : route,
    };
  }

  write({ guidance, blocked, tripM, muted }: LogbookEntry): Promise<void> {
    return this.inOrder(() =>
      this.base.reserve.cover(async () => {
        const route = await this.placeOn(routeOf(guidance));
        const detour = guidance.detour && { ...(await this.placeOn(guidance)), ...guidance.detour };
        await this.base.records.put(ENTRY, { route, detour, blocked, tripM, muted });
      }),
    );
  }

  erase(): Promise<void> {
    return this.inOrder(async () => {
      this.files = new WeakMap();
      await this.base.records.remove(ENTRY);
      await this.base.device.files.remove(COURSE.name);
    });
  }

  private async placeOn({ course, setOut, state: { progress, joinedAtM } }: Drive): Promise<Place> {
    const file = this.files.get(course.waypoints) ?? (await this.base.records.putCourse(COURSE, course));
    this.files.set(course.waypoints, file);
    return { file, alongM: progress.alongM, joinedAtM, setOut };
  }

  private async driveAt({ file, alongM, joinedAtM, setOut }: Place): Promise<Drive> {
    const course = await this.base.records.getCourse(COURSE, file);
    this.files.set(course.waypoints, file);
    const line = await RouteLine.paced(course.geometry, paceOn(this.base.device.clock));
    const drive = { ...startDrive(course, line), setOut };
    return joinedAtM === null ? drive : placedAt(drive, alongM, joinedAtM);
  }
}
