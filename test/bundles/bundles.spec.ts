import { readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, test } from "@playwright/test";
import { transformSync } from "esbuild";

const DIST = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
const LACKING =
  /(?<![\w.$"'`])(Buffer(?=\.\w)|WebAssembly|(?:De)?[cC]ompressionStream|SharedArrayBuffer|DOMParser|localStorage|indexedDB|Intl\.(?:RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|Locale))\b|\.(toSorted|formatToParts)\(/g;

/** Mentions that never run on a phone. */
const HARMLESS = [
  // Read from globalThis, and used only when there.
  /^@exodus\/bytes\/.*: (Buffer|SharedArrayBuffer)$/,
  // The words of an error message.
  /^flatbush\/index\.js: SharedArrayBuffer$/,
  // Formats and a text direction that the locales never ask for.
  /^i18next\/.*: Intl\./,
];

function sourcesOf(platform: string): [string, string][] {
  const folder = `${DIST}/_expo/static/js/${platform}`;
  const { sources, sourcesContent } = JSON.parse(
    readFileSync(`${folder}/${readdirSync(folder).find((name) => name.endsWith(".map"))}`, "utf8"),
  );
  return sources.map((path, index) => [path, sourcesContent[index] ?? ""]);
}

/** A file that asks `typeof` of a name is prepared to do without it. */
function unguardedIn(path: string, source: string) {
  if (!source.match(LACKING) || /node_modules\/react-native\/|\.json$/.test(path)) return [];
  const { code } = transformSync(source, {
    loader: /\.tsx?$/.exec(path)?.[0].slice(1) ?? "jsx",
    minifyWhitespace: true,
    legalComments: "none",
  });
  const names = new Set([...code.matchAll(LACKING)].map(([, global, method]) => global ?? method));
  return [...names]
    .filter((name) => !code.includes(`typeof ${name}`))
    .map((name) => `${path.replace(/.*node_modules\//, "")}: ${name}`);
}

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle holds the real adapters, and nothing of dev/ or test/`, () => {
    const own = sourcesOf(platform)
      .map(([path]) => path)
      .filter((path) => !path.includes("node_modules"));
    expect(own).toContainEqual(expect.stringMatching(/device\/native\/receiver\.ts$/));
    expect(own.filter((path) => /(^|\/)(dev|test|bench|backend)\//.test(path))).toEqual([]);
  });

  test(`the ${platform} bundle relies on nothing that Hermes and React Native lack`, () => {
    const mentions = sourcesOf(platform).flatMap(([path, source]) => unguardedIn(path, source));
    expect(mentions.filter((mention) => !HARMLESS.some((known) => known.test(mention)))).toEqual([]);
  });
}
