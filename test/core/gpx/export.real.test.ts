import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { routeCourseSchema } from "@twotrack/core/contract/route";
import { documentOf, importedCourse, linesOf } from "@twotrack/core/gpx/courses";
import { expect, test } from "vitest";
import { exportedGpx } from "../../../dev/standins/exchange";
import { parseGpx } from "../../support/gpx";
import { lacks } from "../../support/programs";

const FOLDER = join(process.env.REAL_DATA_DIR, "gpx");
const withPoints = readdirSync(FOLDER).filter(
  (name) => name.endsWith(".gpx") && /l\0?a\0?t\0?=/.test(readFileSync(join(FOLDER, name), "latin1")),
);

async function exportedAndRead(document) {
  const input = exportedGpx(document);
  execFileSync("xmllint", ["--noout", "--nonet", "--schema", join(FOLDER, "gpx.xsd"), "-"], { input, stdio: "pipe" });
  return parseGpx(input);
}

test.skipIf(lacks("xmllint")).each(withPoints)(
  "%s exports to valid GPX 1.1, whole and as saved routes",
  async (name) => {
    const document = await parseGpx(readFileSync(join(FOLDER, name)), { convert: true });
    expect(await exportedAndRead(document)).toEqual(document);
    for (const { kind, geometry } of linesOf(document)) {
      const saved = routeCourseSchema.parse(importedCourse(geometry, document.waypoints));
      const read = await exportedAndRead(documentOf({ name, ...saved }));
      expect(linesOf(read)).toEqual([{ kind, name, geometry }]);
      expect(read.waypoints).toEqual(document.waypoints);
    }
  },
);
