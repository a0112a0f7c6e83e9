import { AppError } from "@twotrack/core/contract/error";
import { type Survey, surveySchema } from "@twotrack/core/contract/survey";
import { type Boundary, refuseFlawed } from "@twotrack/core/survey/area";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { GpxServices } from "../gpx";

const POLYGON = { name: "survey", schema: surveySchema.shape.polygon };
const LISTED = {
  name: "survey",
  schema: surveySchema
    .omit({ polygon: true })
    .extend({ perimeterM: z.number(), savedAt: z.number(), file: z.string() }),
};
export type ListedSurvey = z.infer<typeof LISTED.schema>;

/** The saved surveys. `revision` rises with every change. */
export class SurveyLibrary extends Observable<{ revision: number }> {
  constructor(private readonly given: BaseServices & GpxServices) {
    super({ revision: 0 });
  }

  async list(): Promise<ListedSurvey[]> {
    return (await this.given.records.all(LISTED)).sort((a, b) => b.savedAt - a.savedAt);
  }

  async get(id: string): Promise<ListedSurvey & Survey> {
    const listed = await this.listed(id);
    return { ...listed, polygon: await this.given.records.getFile(POLYGON, listed.file) };
  }

  async save(name: string, boundary: Boundary): Promise<string> {
    const { device, records } = this.given;
    const { polygon, areaM2, perimeterM } = refuseFlawed(boundary);
    const id = device.crypto.uuid();
    const file = await records.putFile(POLYGON, polygon);
    await this.keep({ id, ownerId: null, name, areaM2, perimeterM, savedAt: device.clock.now(), file });
    return id;
  }

  async rename(id: string, name: string): Promise<void> {
    await this.keep({ ...(await this.listed(id)), name });
  }

  async remove(id: string): Promise<void> {
    const { file } = await this.listed(id);
    await this.given.records.remove(LISTED, id);
    await this.given.device.files.remove(file);
    this.set({ revision: this.state.revision + 1 });
  }

  /** As a closed GPX track. */
  async share(id: string): Promise<void> {
    const { name, polygon } = await this.get(id);
    await this.given.gpx.share(name, { tracks: [{ name, segments: [[...polygon, polygon[0]]] }] });
  }

  private async listed(id: string): Promise<ListedSurvey> {
    const listed = await this.given.records.get(LISTED, id);
    if (!listed) throw new AppError("survey.gone");
    return listed;
  }

  private async keep(listed: ListedSurvey): Promise<void> {
    await this.given.records.put(LISTED, listed, listed.id);
    this.set({ revision: this.state.revision + 1 });
  }
}
