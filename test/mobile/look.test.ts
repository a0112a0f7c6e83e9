import { COLORS, GRADIENTS, SOLID, tinted, TONES, WHITE } from "@twotrack/mobile/constants/theme";
import * as de from "@twotrack/mobile/locales/de";
import * as en from "@twotrack/mobile/locales/en";
import { Format } from "@twotrack/mobile/services/base/format";
import { expect, test } from "vitest";

const channels = (hex: string) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function contrast(text: string, ground: string, tint = "#00000000") {
  const [alpha] = channels(tint).slice(3);
  const luminance = (rgb) =>
    rgb.reduce(
      (sum, value, i) =>
        sum + [0.2126, 0.7152, 0.0722][i] * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4),
      0.05,
    );
  const ratio =
    luminance(channels(text)) /
    luminance(channels(ground).map((value, i) => value * (1 - alpha) + channels(tint)[i] * alpha));
  return Math.max(ratio, 1 / ratio);
}

test("every text colour meets WCAG AA on every ground", () => {
  for (const colors of Object.values(COLORS)) {
    for (const tone of TONES) {
      for (const ground of [colors.background, colors.card])
        expect(contrast(colors[tone], ground, tinted(colors[tone])), tone).toBeGreaterThanOrEqual(4.5);
      expect(contrast(colors[tone], colors.inset), tone).toBeGreaterThanOrEqual(4.5);
    }
  }
  for (const ground of [...Object.values(SOLID), ...Object.values(GRADIENTS).flat()])
    expect(contrast(WHITE, ground)).toBeGreaterThanOrEqual(4.5);
});

test("German fills in the same values as English", () => {
  const blanks = (words) =>
    Object.entries(words)
      .flatMap(([key, value]) =>
        key.endsWith("_one")
          ? []
          : [[key, typeof value === "string" ? value.match(/{{.*?}}/g)?.sort() : blanks(value)]],
      )
      .sort();
  expect(blanks(de)).toEqual(blanks(en));
});

test.each([
  ["en", "metric", 996, 10, "1.0 km"],
  ["de", "metric", 12_345, 1, "12,3 km"],
  ["en", "metric", 99_990, 1, "100 km"],
  ["en", "imperial", 100, 10, "330 ft"],
  ["de", "imperial", 8047, 1, "5,0 mi"],
])("in %s and %s units, %i m is written rightly", (language, units, metres, step, text) => {
  expect(new Format(language, units).distance(metres, step).replace(/\s/, " ")).toBe(text);
});
