import { hasCode, type Problem, problemOf } from "@twotrack/core/contract/error";
import type { Route, RoutePoint, Waypoint } from "@twotrack/core/contract/route";
import { type GpxLine, importedCourse, linesOf } from "@twotrack/core/gpx/courses";
import { isConvertible } from "@twotrack/core/gpx/read";
import { joinedCourse, reversedGeometry, waypointsByLine } from "@twotrack/core/gpx/reshape";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import type { Pace } from "@twotrack/core/work/pace";
import type { PickedFile } from "../../device/types/exchange";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { RouteServices } from "../routes";
import { type GpxFiles, type NamedGpx, notOpened } from "./files";
import { saveAll } from "./saveAll";

export interface OfferedLine extends GpxLine {
  name: string;
  line: RouteLine;
}

export interface GpxContents {
  name: string;
  lines: OfferedLine[];
  waypoints: Waypoint[];
}

/** One of the file's lines, as a part of a joined route. */
export interface JoinedPart {
  index: number;
  reversed: boolean;
}

interface ImportState {
  file: PickedFile | null;
  /** How much of it has been read, in steps of a hundredth. */
  share: number;
  refusal: { problem: Problem; convertible: boolean } | null;
  contents: GpxContents | null;
}

const IDLE: ImportState = { file: null, share: 0, refusal: null, contents: null };

/** The file that is on its way to becoming routes, from the picker or from "Open with". Only `save…` stores anything. */
export class GpxImporter extends Observable<ImportState> {
  private reading?: AbortController;

  constructor(private readonly given: BaseServices & Pick<RouteServices, "routes"> & { gpx: GpxFiles }) {
    super(IDLE);
    const { links, picker } = given.device;
    const follow = (url: string | null): void => {
      if (url && /^(file|content):/i.test(url))
        picker
          .at(url)
          .then((file) => this.open(file), notOpened)
          .catch(given.faults.report);
    };
    links.first().then(follow, given.faults.report);
    links.watch(follow);
  }

  async pick(): Promise<void> {
    const file = await this.given.device.picker.pick().catch(notOpened);
    if (file) await this.open(file);
  }

  async open(file: PickedFile, convert: boolean = false): Promise<void> {
    this.reading?.abort();
    const { signal } = (this.reading = new AbortController());
    const show = (change: Partial<ImportState>): unknown => signal.aborted || this.set(change);
    const onProgress = (share: number): unknown => share - this.state.share >= 0.01 && show({ share });
    show({ ...IDLE, file });
    try {
      const document = await this.given.gpx.read(file, { convert, onProgress }, signal);
      show({ share: 1, contents: await this.contentsOf(document, paceOn(this.given.device.clock, signal)) });
    } catch (error) {
      if (!hasCode(error, "common.cancelled"))
        show({ refusal: { problem: problemOf(error), convertible: isConvertible(error) } });
    }
  }

  close(): void {
    this.reading?.abort();
    this.set(IDLE);
  }

  async saveEach(contents: GpxContents, indexes: number[]): Promise<Route[]> {
    const waypoints = await this.waypointsOf(contents);
    const drafts = indexes.map((index) => {
      const { name, geometry } = contents.lines[index];
      return { ...importedCourse(geometry, waypoints[index]), name, source: "gpx" as const };
    });
    return saveAll(this.given.routes, drafts);
  }

  async saveJoined(contents: GpxContents, parts: JoinedPart[], name: string): Promise<Route[]> {
    const waypoints = await this.waypointsOf(contents);
    const pace = paceOn(this.given.device.clock);
    const lines: RoutePoint[][] = [];
    for (const { index, reversed } of parts) {
      const { geometry } = contents.lines[index];
      lines.push(reversed ? await reversedGeometry(geometry, pace) : geometry);
    }
    const course = await joinedCourse(lines, [...new Set(parts.flatMap(({ index }) => waypoints[index]))], pace);
    return saveAll(this.given.routes, [{ ...course, name, source: "gpx" }]);
  }

  private waypointsOf({ lines, waypoints }: GpxContents): Promise<Waypoint[][]> {
    return waypointsByLine(
      lines.map(({ line }) => line),
      waypoints,
      paceOn(this.given.device.clock, this.reading?.signal),
    );
  }

  private async contentsOf(document: NamedGpx, pace: Pace): Promise<GpxContents> {
    const found = linesOf(document);
    const lines: OfferedLine[] = [];
    for (const { name, ...line } of found) {
      await pace();
      const fallback = found.length > 1 ? `${document.name} ${lines.length + 1}` : document.name;
      lines.push({ ...line, name: name ?? fallback, line: await RouteLine.paced(line.geometry, pace) });
    }
    return { name: document.name, lines, waypoints: document.waypoints };
  }
}
