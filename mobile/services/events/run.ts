import { AppError } from "@twotrack/core/contract/error";
import type { Event } from "@twotrack/core/contract/event";
import type { Passage, TracePoint } from "@twotrack/core/contract/score";
import type { Fix } from "@twotrack/core/fixes/fix";
import { DAY_MS } from "@twotrack/core/geo/units";
import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { doneIn, FRESH_SCORING, type ScoringState, scoringStateSchema, scoringStep } from "@twotrack/core/scoring/step";
import { closingTime, statusAt } from "@twotrack/core/scoring/timetable";
import { goesOnFrom, tracePointOf } from "@twotrack/core/scoring/trace";
import pLimit from "p-limit";
import { z } from "zod";
import type { EventBase } from ".";
import type { Stop } from "../../device/types/system";
import { Observable } from "../base/observable";
import { ownCard, type OwnEntries } from "./entries";
import { type Piece, pieceSchema, TraceFiles } from "./traceFiles";

const PIECE_POINTS = 300;

/** The state after `scored` points of the piece. What the piece holds beyond that is scored again after a kill. */
const BOOKMARK = {
  name: "eventRun",
  schema: z.object({
    running: z.boolean(),
    piece: pieceSchema,
    scored: z.int(),
    scoring: scoringStateSchema.omit({ done: true }),
  }),
};

type Bookmark = Omit<z.infer<typeof BOOKMARK.schema>, "running">;

export interface Run {
  event: Event;
  course: CourseIndex;
  scoring: ScoringState;
  piece: Piece;
  scored: number;
}

export interface RunState {
  run: Run | null;
  /** The latest fix that was scored, and what it earned. */
  latest: { fix: Fix; passages: Passage[] } | null;
}

/** Scores and traces from Start until Finish or the event's end, with no screen and no signal, and across a kill. */
export class EventRun extends Observable<RunState> {
  private readonly inOrder = pLimit(1);
  private readonly traces: TraceFiles;
  private release?: Stop;
  private stopEndWatch?: Stop;
  private justResumed = false;

  constructor(
    private readonly given: EventBase,
    private readonly entries: OwnEntries,
  ) {
    super({ run: null, latest: null });
    this.traces = new TraceFiles(given);
    given.locator.onFix((fix) => (this.state.run && fix.good ? this.inOrder(() => this.take(fix)) : undefined));
    for (const documents of [given.shelf.published, given.shelf.entries]) documents.store.subscribe(this.keepUp);
  }

  resume(): Promise<void> {
    return this.inOrder(async () => {
      const bookmark = await this.given.records.get(BOOKMARK);
      if (!bookmark?.running) return;
      let run = await this.takeUp(bookmark);
      for (const point of (await this.traces.read(run.piece)).slice(run.scored))
        run = (await this.score(run, point)).run;
      await this.nextPiece(run);
      await this.followEvent();
    });
  }

  start(eventId: string): Promise<void> {
    return this.inOrder(async () => {
      const { shelf, records, device } = this.given;
      const { run } = this.state;
      if (run?.event.id === eventId) return;
      if (run) throw new AppError("events.otherRun", { name: run.event.name });
      const status = statusAt(await shelf.published.get(eventId), device.clock.now());
      if (status !== "running") throw new AppError(status === "finished" ? "events.over" : "events.notStarted");
      const { entry } = (await shelf.entries.get(eventId)).card;
      const earlier = await records.get(BOOKMARK);
      const scoring = earlier?.piece.entryId === entry.id ? earlier.scoring : FRESH_SCORING;
      const bookmark = { piece: this.traces.newPiece(eventId, entry.id), scored: 0, scoring };
      await this.entries.noteFinish(eventId, null);
      await this.bookmark(bookmark);
      await this.takeUp(bookmark);
      await this.followEvent();
    });
  }

  finish(): Promise<void> {
    return this.inOrder(() => this.end());
  }

  private readonly keepUp = (): void => {
    if (this.state.run) this.inOrder(() => this.followEvent()).catch(this.given.faults.report);
  };

  private async takeUp({ piece, scored, scoring }: Bookmark): Promise<Run> {
    const { shelf, locator } = this.given;
    const event = await shelf.published.get(piece.eventId);
    const done = doneIn(ownCard(await shelf.entries.get(event.id)).scores);
    this.release = locator.hold("background");
    this.justResumed = true;
    return this.show({ event, course: new CourseIndex(event), scoring: { ...scoring, done }, piece, scored });
  }

  /** Takes over a changed course and the scores on record, and ends with the event. */
  private async followEvent(): Promise<void> {
    const { shelf, device, schedule } = this.given;
    const { run } = this.state;
    if (!run) return;
    const [event, own] = [await shelf.published.find(run.event.id), await shelf.entries.find(run.event.id)];
    const now = device.clock.now();
    if (!event || own?.card.entry.id !== run.piece.entryId || statusAt(event, now) === "finished") return this.end();
    const course = event.version === run.event.version ? run.course : new CourseIndex(event);
    this.show({ ...run, event, course, scoring: { ...run.scoring, done: doneIn(ownCard(own).scores) } });
    this.stopEndWatch?.();
    this.stopEndWatch = schedule.after(Math.min(event.endsAt - now, DAY_MS), this.keepUp);
  }

  private async take(fix: Fix): Promise<void> {
    const before = this.state.run;
    if (!before) return;
    if (fix.t > closingTime(before.event)) return this.end();
    const { last } = before.scoring;
    // The first fix after a launch always says that it follows a break, since the filter has forgotten the one before.
    const point = tracePointOf({ ...fix, afterBreak: this.justResumed ? !goesOnFrom(last, fix) : fix.afterBreak });
    this.justResumed = false;
    const overlap = before.scored === 0 && last ? [last] : [];
    await this.traces.append(before.piece, before.scored, [...overlap, point]).catch(this.given.faults.report);
    const { run, passages } = await this.score({ ...before, scored: before.scored + overlap.length }, point);
    this.set({ latest: { fix, passages } });
    if (run.scored >= PIECE_POINTS) await this.nextPiece(run);
  }

  private async score(before: Run, point: TracePoint): Promise<{ run: Run; passages: Passage[] }> {
    const { state, passages } = scoringStep(before.course, before.scoring, point);
    const run = this.show({ ...before, scoring: state, scored: before.scored + 1 });
    if (passages.length > 0)
      await this.entries
        .score(run.event.id, passages)
        .then(() => this.bookmark(run))
        .catch(this.given.faults.report);
    return { run, passages };
  }

  private async nextPiece(run: Run, running: boolean = true): Promise<void> {
    await this.bookmark(run);
    if (run.scored > 0) await this.traces.close(run.piece);
    await this.bookmark(
      this.show({ ...run, piece: this.traces.newPiece(run.event.id, run.piece.entryId), scored: 0 }),
      running,
    );
  }

  private async end(): Promise<void> {
    const { run } = this.state;
    if (!run) return;
    try {
      await this.entries.noteFinish(
        run.event.id,
        Math.max(Math.round(this.given.device.clock.now()), run.scoring.last?.t ?? 0),
      );
      await this.nextPiece(run, false);
    } catch (error) {
      this.given.arrears.owing(run.piece.path, () => this.inOrder(() => this.endOnDisk(run)))(error);
    } finally {
      this.release?.();
      this.stopEndWatch?.();
      this.set({ run: null, latest: null });
    }
  }

  private async endOnDisk(run: Run): Promise<void> {
    await this.traces.close(run.piece);
    if (!this.state.run) await this.bookmark(run, false);
  }

  private bookmark({ piece, scored, scoring }: Bookmark, running: boolean = true): Promise<void> {
    const { reserve, records } = this.given;
    return reserve.cover(() => records.put(BOOKMARK, { running, piece, scored, scoring }));
  }

  private show(run: Run): Run {
    this.set({ run });
    return run;
  }
}
