import { routeCourseSchema } from "@twotrack/core/contract/route";
import type { Fix } from "@twotrack/core/fixes/fix";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { bearing, type LinePoint } from "@twotrack/core/geo/point";
import { distinctTiles, tilesIn } from "@twotrack/core/geo/tiles";
import { progressAt } from "@twotrack/core/guidance/progress";
import { duePrompt, type Said } from "@twotrack/core/guidance/prompts";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import { type GuideEvent, type GuideState, guideStep, isOffTrack, startGuide } from "@twotrack/core/guidance/step";
import { z } from "zod";
import type { Sound } from "../../device/types/audio";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { MapServices } from "../maps";
import { compassPoint, spokenDistance, spokenPrompt } from "./phrases";

export const GUIDE_ZOOM = 16;
const NOTE_PLACE_EVERY_M = 100;
const PAINT_AHEAD_M = [300, 600, 900, 1200];

const COURSE = {
  name: "guide",
  schema: routeCourseSchema.extend({ name: z.string(), growing: z.boolean().optional() }),
};
const PLACE = {
  name: "guide",
  schema: z.object({ file: z.string(), alongM: z.number(), joinedAtM: z.number().nullable() }),
};

/** Any line to be guided along. It need not be a saved route. */
export type GuidedCourse = z.infer<typeof COURSE.schema>;

export interface Guidance {
  course: GuidedCourse;
  line: RouteLine;
  state: GuideState;
}

/** Guides along one course, with or without a screen, and takes it up again after a kill. */
export class Guide extends Observable<{ guidance: Guidance | null; muted: boolean }> {
  private said: Said | null = null;
  private file = "";
  private notedM = -Infinity;
  private release?: Stop;

  private constructor(private readonly given: BaseServices & Pick<MapServices, "tiles">) {
    super({ guidance: null, muted: false });
    given.locator.onFix((fix) => this.step(fix));
    given.locator.store.subscribe(({ gpsLost }, before) => {
      if (gpsLost && !before.gpsLost && this.release) this.announce(given.words.state.t("map.gpsLost"), "warning");
    });
  }

  static async open(given: Guide["given"]): Promise<Guide> {
    const guide = new Guide(given);
    const place = await given.records.get(PLACE);
    const course = place && (await given.records.getFile(COURSE, place.file).catch(given.faults.report));
    if (place && course) guide.takeUp(course, place);
    return guide;
  }

  /** Guidance starts even when it can't be stored: it then only would not survive a kill. */
  async start(course: GuidedCourse): Promise<void> {
    const { records, faults } = this.given;
    await this.stop();
    const file = (await records.putFile(COURSE, course).catch(faults.report)) ?? "";
    const guidance = this.takeUp(course, { file, alongM: 0, joinedAtM: null });
    await this.notePlace(guidance).catch(faults.report);
  }

  async stop(): Promise<void> {
    this.given.device.speaker.hush();
    this.set({ guidance: null });
    await this.finish();
  }

  /** For a course started as `growing`. `geometry` is the whole line: what it was, and more at its end. */
  lengthen(geometry: LinePoint[]): void {
    const { guidance } = this.state;
    if (!guidance?.course.growing) return;
    const line = new RouteLine(geometry);
    const state = { ...guidance.state, remainingM: line.lengthM - guidance.state.progress.alongM };
    this.set({ guidance: { course: { ...guidance.course, geometry }, line, state } });
  }

  mute(muted: boolean): void {
    if (muted) this.given.device.speaker.hush();
    this.set({ muted });
  }

  private takeUp(course: GuidedCourse, { file, alongM, joinedAtM }: z.infer<typeof PLACE.schema>): Guidance {
    const line = new RouteLine(course.geometry);
    const resumed = joinedAtM !== null && {
      joinedAtM,
      progress: progressAt(alongM, line.pointAt(alongM)),
      remainingM: line.lengthM - alongM,
    };
    const guidance = { course, line, state: { ...startGuide(line), ...resumed } };
    this.file = file;
    this.said = null;
    this.release?.();
    this.release = this.given.locator.hold("background");
    this.set({ guidance, muted: false });
    return guidance;
  }

  private async finish(): Promise<void> {
    const { records, device, tiles } = this.given;
    this.release?.();
    this.release = undefined;
    void tiles.want("guide", []);
    await records.remove(PLACE);
    await device.files.remove(COURSE.name);
  }

  private async step(fix: Fix): Promise<void> {
    const before = this.state.guidance;
    if (!before || before.state.arrived) return;
    const { state, events } = guideStep(before.line, before.state, fix, before.course.growing);
    const guidance = { ...before, state };
    this.set({ guidance });
    for (const event of events) this.announceEvent(event, guidance, fix);
    if (state.arrived) return this.finish();
    if (state.joinedAtM === null || state.offSince !== null || isOffTrack(state)) return;

    const prompt = duePrompt(guidance.course.manoeuvres, state.progress.alongM, fix.speed, this.said);
    if (prompt) this.announce(spokenPrompt(this.given.words.state, prompt));
    this.said = prompt ?? this.said;
    if (Math.abs(state.progress.alongM - this.notedM) >= NOTE_PLACE_EVERY_M) await this.notePlace(guidance);
  }

  private async notePlace({ line, state: { progress, joinedAtM } }: Guidance): Promise<void> {
    const { records, tiles, device } = this.given;
    const alongM = (this.notedM = progress.alongM);
    const ahead = PAINT_AHEAD_M.flatMap((metres) => [
      ...tilesIn(bboxAround(line.pointAt(alongM + metres), 400), GUIDE_ZOOM),
    ]);
    void tiles.want("guide", device.onScreen.current() ? distinctTiles(ahead) : [], false);
    if (this.file) await records.put(PLACE, { file: this.file, alongM, joinedAtM });
  }

  private announceEvent(event: GuideEvent, { line, state: { nearest } }: Guidance, fix: Fix): void {
    const wording = this.given.words.state;
    this.said = null;
    if (event !== "offTrack") return this.announce(wording.t(`guide.${event}`), "success");
    const direction = compassPoint(wording, bearing(fix, line.pointAt(nearest?.alongM ?? 0)));
    this.announce(
      wording.t("guide.spoken.offTrack", { distance: spokenDistance(wording, nearest?.offM ?? 0), direction }),
      "warning",
    );
  }

  private announce(text: string, sound?: Sound): void {
    const { device, settings, words, faults } = this.given;
    if (this.state.muted) return;
    if (sound) device.speaker.play(sound).catch(faults.report);
    if (sound === "warning") device.system.haptic("alarm");
    if (settings.state.voice) device.speaker.say(text, words.state.language);
  }
}
