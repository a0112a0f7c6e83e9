import { join } from "node:path";
import { COUNTRIES } from "@twotrack/core/cells/countries";
import { cornersOf, widened } from "@twotrack/core/geo/bbox";
import { type Tile, tileBbox } from "@twotrack/core/geo/tiles";
import { BuildError } from "../buildError";
import { squareName } from "../elevation/squareFiles";
import { download } from "./download";
import type { ExtractFile } from "./source";

type Report = (line: string) => void;

/** The template may hold `{extract}`, such as `austria`, and `{code}`, such as `AT`. */
export async function fetchCountries(
  codes: string,
  template: string,
  folder: string,
  report?: Report,
): Promise<ExtractFile[]> {
  const wanted = [...new Set(codes.toUpperCase().match(/[^\s,]+/g))].map((code) => {
    const country = COUNTRIES.find((known) => known.code === code);
    if (!country)
      throw new BuildError(
        `${code} is none of the countries: ${COUNTRIES.map((known) => known.code)
          .sort()
          .join(", ")}.`,
      );
    return country;
  });
  const extracts: ExtractFile[] = [];
  for (const { code, name, extract } of wanted) {
    const url = template.replaceAll("{extract}", extract).replaceAll("{code}", code);
    const file = join(folder, `${code}.osm.pbf`);
    report?.(`Downloading ${url}`);
    if (!(await download(url, file))) throw new BuildError(`There is no extract of ${name.en} at ${url}.`);
    extracts.push({ name: code, file, title: name });
  }
  return extracts;
}

/** The template may hold `{square}`, such as `N47E011`, and `{row}`, such as `N47`. Open sea has no file. */
export async function fetchElevation(cells: Tile[], template: string, folder: string, report?: Report): Promise<void> {
  const squares = [...new Set(cells.flatMap((cell) => cornersOf(widened(tileBbox(cell), 1000))).map(squareName))];
  const packing = /\.(zip|gz)(?=$|\?)/.exec(template)?.[0] ?? "";
  for (const [index, square] of squares.entries()) {
    report?.(`Downloading elevation ${index + 1} of ${squares.length} (${square})`);
    await download(
      template.replaceAll("{square}", square).replaceAll("{row}", square.slice(0, 3)),
      join(folder, `${square}.hgt${packing}`),
    );
  }
}
