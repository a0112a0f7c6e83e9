import { AppError } from "@twotrack/core/contract/error";
import fc from "fast-check";
import { expectWorded } from "../support/worded";

/** `MORE_CASES=100` runs a hundred times as many. */
export function cases(count: number) {
  return { seed: 11, numRuns: count * Number(process.env.MORE_CASES ?? 1) };
}

/** The text with a few stretches replaced by scraps, by parts of itself or by nothing, and perhaps cut short. */
export function damagedText(sound: string, scraps: string[]) {
  const place = fc.noBias(fc.nat(sound.length));
  const ownPart = fc.tuple(place, fc.nat(80)).map(([at, length]) => sound.slice(at, at + length));
  const scrap = fc.oneof(fc.constantFrom("", ...scraps), ownPart, fc.string({ unit: "binary", maxLength: 2 }));
  const edits = fc.array(fc.tuple(place, fc.nat(12), scrap), { minLength: 1, maxLength: 3 });
  const edited = edits.map((all) =>
    all.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), sound),
  );
  return fc.oneof(
    { arbitrary: edited, weight: 9 },
    place.map((at) => sound.slice(0, at)),
  );
}

const ODD_VALUES = [
  "",
  " ",
  "-0",
  "1e999",
  "-1e-999",
  "NaN",
  "0x10",
  "91",
  "-181",
  "1,5",
  "1.2.3",
  "9".repeat(400),
  "constructor",
  "__proto__",
  "&#0;",
  "&#x110000;",
  "0000-00-00T00:00:00Z",
  "+275760-09-13T00:00:00Z",
  "1900-01-01T00:00:00Z",
];
const XML_SCRAPS = ["<", ">", '"', "&", "/", "<!--", "-->", "<![CDATA[", "]]>", "<?x", "<!DOCTYPE a [", "<__proto__/>"];

/** Half are no longer well-formed. The others are, with odd values in some texts and attributes. */
export function damagedXml(sound: string, values: string[] = []) {
  const value = /(?<=>)[^<>\s][^<>]*(?=<)|(?<==")[^"]*/g;
  const swaps = fc.array(
    fc.tuple(fc.noBias(fc.nat(sound.match(value).length - 1)), fc.constantFrom(...ODD_VALUES, ...values)),
    { minLength: 1, maxLength: 3 },
  );
  const odd = swaps.map((chosen) => {
    let index = 0;
    return sound.replace(value, (old) => new Map(chosen).get(index++) ?? old);
  });
  return fc.oneof(damagedText(sound, XML_SCRAPS), odd);
}

/** The bytes with a few runs overwritten, most often near the start where headers are. */
export function overwritten(sound: Uint8Array) {
  const place = fc.noBias(fc.oneof(fc.nat(Math.min(300, sound.length - 1)), fc.nat(sound.length - 1)));
  const runs = fc.array(fc.tuple(place, fc.constantFrom(1, 1, 4, 512), fc.nat(255)), { minLength: 1, maxLength: 3 });
  return runs.map((all) =>
    all.reduce((bytes, [at, length, byte]) => bytes.fill(byte, at, at + length), Uint8Array.from(sound)),
  );
}

/** Null for a worded refusal. Any other error is thrown. */
export async function valueOrRefusal(read) {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    expectWorded(error);
    return null;
  }
}
