import type { NoGoZone, TsdStage } from "@twotrack/core/contract/event";
import type { Passage } from "@twotrack/core/contract/score";
import type { Fix } from "@twotrack/core/fixes/fix";
import { distanceM } from "@twotrack/core/geo/point";
import { type Drive, driveStep, placedAt, startDrive } from "@twotrack/core/guidance/drive";
import { secondsLate } from "@twotrack/core/scoring/points";
import type { EventBase } from ".";
import type { Sound } from "../../device/types/audio";
import { announce } from "../base/announce";
import { Observable } from "../base/observable";
import { announcementsOf } from "../guide/announcements";
import { spokenDistance } from "../guide/phrases";
import { timing } from "./phrases";
import type { EventRun, Run } from "./run";

const WARN_M = 80;
const WARN_AHEAD_S = 10;
/** A zone is warned of again only after the vehicle has been this much further from it. */
const REARM_M = 50;

export interface StagePace {
  stage: TsdStage;
  guidance: Drive;
  /** Null until the stage has begun. */
  lateS: number | null;
}

interface CoDriverState {
  pace: StagePace | null;
  danger: { zone: NoGoZone; metres: number } | null;
  /** The checkpoint that the driver tapped, to be led there next. */
  chosenId: string | undefined;
  muted: boolean;
}

const IDLE: CoDriverState = { pace: null, danger: null, chosenId: undefined, muted: false };

/** What a competitor is told on the way: checkpoints, zones ahead, and on a stage the turns and the time. */
export class CoDriver extends Observable<CoDriverState> {
  private warnedWithinM = 0;

  constructor(
    private readonly given: EventBase,
    eventRun: EventRun,
  ) {
    super(IDLE);
    eventRun.store.subscribe(({ run, latest }, before) => {
      if (!run) return this.set(IDLE);
      if (before.run && before.run.course !== run.course) this.call(given.words.state.t("events.changed"), "warning");
      if (!latest || latest === before.latest) return;
      for (const passage of latest.passages) this.callPassage(run, passage);
      const [pace, danger] = [this.paceAt(run, latest.fix), this.dangerAt(run, latest.fix)];
      if (pace !== this.state.pace || danger !== this.state.danger) this.set({ pace, danger });
    });
    given.locator.store.subscribe(({ gpsLost }, before) => {
      const guideSaysIt = given.guide.state.guidance?.state.arrived === false;
      if (gpsLost && !before.gpsLost && eventRun.state.run && !guideSaysIt)
        this.call(given.words.state.t("map.gpsLost"), "warning");
    });
  }

  choose(chosenId: string): void {
    this.set({ chosenId });
  }

  mute(muted: boolean): void {
    this.set({ muted });
  }

  private callPassage({ course }: Run, passage: Passage): void {
    const { t } = this.given.words.state;
    const name = course.nameOf(passage.targetId);
    const stage = course.stages.get(passage.targetId);
    if (stage) this.call(t("events.spoken.stageDone", { timing: timing(t, secondsLate(stage, passage)) }));
    else if (passage.type === "checkpoint") this.call(t("events.spoken.passed", { name }), "success");
    else if (passage.leftAt === undefined) this.call(t("events.drive.inZone"), "warning");
  }

  private dangerAt({ course }: Run, fix: Fix): CoDriverState["danger"] {
    const wording = this.given.words.state;
    const known = this.state.danger;
    const reachM = Math.max(WARN_M, fix.speed * WARN_AHEAD_S);
    const danger = course.nearestZone(fix, known ? Math.max(reachM, this.warnedWithinM + REARM_M) : reachM) ?? null;
    if (danger && danger.zone.id !== known?.zone.id) {
      this.warnedWithinM = reachM;
      if (danger.metres > 0)
        this.call(wording.t("events.drive.zoneNear", { distance: spokenDistance(wording, danger.metres) }), "warning");
    }
    return danger;
  }

  /** In the start circle the vehicle's place on the line is known. After a kill it has to be found again. */
  private driveOn(stage: TsdStage, begun: boolean): Drive {
    const { pace } = this.state;
    const { name, line: geometry, manoeuvres } = stage;
    const drive =
      pace?.stage === stage
        ? pace.guidance
        : startDrive({ name, geometry, manoeuvres, waypoints: [], straightSpans: [] });
    return begun ? drive : placedAt(drive, 0);
  }

  private paceAt({ course, scoring }: Run, fix: Fix): StagePace | null {
    const clock = scoring.clocks.filter(({ stageId }) => course.stages.has(stageId) && !scoring.done[stageId]).pop();
    const stage = clock && course.stages.get(clock.stageId);
    if (!clock || !stage) return null;
    const step = driveStep(this.driveOn(stage, clock.begun), fix);
    const { drive: guidance } = step;
    if (!clock.begun) return { stage, guidance, lateS: null };
    const events = step.events.filter((event) => event !== "arrived");
    for (const { text, sound } of announcementsOf(this.given.words.state, { ...step, events }, fix))
      this.call(text, sound);
    const { line, state } = guidance;
    const alongM = state.arrived ? line.lengthM - distanceM(fix, line.pointAt(line.lengthM)) : state.progress.alongM;
    return { stage, guidance, lateS: secondsLate(stage, { ...clock, at: fix.t }, alongM / line.lengthM) };
  }

  private call(text: string, sound?: Sound): void {
    if (!this.state.muted) announce(this.given, text, sound);
  }
}
