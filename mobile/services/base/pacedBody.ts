import type { Pace } from "@twotrack/core/work/pace";
import { jsonLines } from "@twotrack/core/work/pacedJson";
import type { AxiosRequestConfig } from "axios";

/** For a request of megabytes, which axios would turn into JSON in one task, and parse again if it came as text. */
export async function pacedBody(value: object, pace: Pace): Promise<AxiosRequestConfig> {
  const lines: string[] = [];
  for (const line of jsonLines(value)) {
    lines.push(line);
    await pace();
  }
  return { data: lines.join(""), headers: { "Content-Type": "application/json" }, transformRequest: [] };
}
