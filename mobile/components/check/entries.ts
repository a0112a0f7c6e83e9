import type { Span } from "@twotrack/core/contract/route";
import type { LatLon } from "@twotrack/core/geo/point";
import type { RouteCheck } from "@twotrack/core/routing/check";
import type { Finding } from "@twotrack/core/routing/findings";
import { spanLengthM } from "@twotrack/core/routing/spans";
import type { Supply } from "@twotrack/core/routing/wayside";
import type { Tone } from "../../constants/theme";
import type { Wording } from "../../services/base/words";
import { SIZES, sizeText } from "../../services/vehicles/sizes";
import type { IconName } from "../ui";

/** One thing that a check found, in words, and where on the line it lies. */
export interface Entry extends Span {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  /** Where it is, if that is beside the line. */
  place?: LatLon;
}

export const GROUPS = ["blocks", "unchecked", "cautions", "extremes", "fuel", "water", "camping"] as const;
export type Group = (typeof GROUPS)[number];

const ICONS: Record<Finding["kind"] | Supply["kind"], IconName> = {
  closed: "remove-circle",
  destination: "home",
  wrongWay: "arrow-down-circle",
  noTurn: "return-up-forward",
  gate: "lock-closed",
  ford: "water",
  limit: "resize",
  protected: "leaf",
  fuel: "poi-fuel",
  water: "poi-water",
  camping: "poi-camping",
};

function titleOf({ kind, blocks, name, limits }: Finding, { t, format }: Wording): string {
  if (kind === "gate" && blocks) return t("check.closedGate");
  const sizes = SIZES.flatMap((size) =>
    limits && limits[size] < Infinity ? `${t(`vehicles.sizes.${size}`)} ${sizeText(size, limits[size], format)}` : [],
  );
  return [t(`check.findings.${kind}`), name ?? sizes.join(", ")].filter(Boolean).join(": ");
}

export function entriesOf(check: RouteCheck, wording: Wording): Record<Group, Entry[]> {
  const { t, format } = wording;
  const { findings, unchecked, supplies, steepest, longestWithoutFuel } = check;
  function entry({ fromM, toM }: Span, icon: IconName, tone: Tone, title: string, note?: string): Entry {
    const where = toM > fromM ? t("check.from", { fromM, lengthM: toM - fromM }) : t("check.at", { fromM });
    return { fromM, toM, icon, tone, title, description: note ? `${where} · ${note}` : where };
  }
  const found = (blocks: boolean): Entry[] =>
    findings
      .filter((finding) => finding.blocks === blocks)
      .map((finding) => entry(finding, ICONS[finding.kind], blocks ? "danger" : "warning", titleOf(finding, wording)));
  const supplied = (wanted: Supply["kind"]): Entry[] =>
    supplies
      .filter(({ kind }) => kind === wanted)
      .map(({ kind, name, atM, offM, lat, lon }) => {
        const off = t("check.off", { distance: format.distance(offM, 10) });
        const title = name ?? t(`check.groups.${kind}`);
        return { ...entry({ fromM: atM, toM: atM }, ICONS[kind], "success", title, off), place: { lat, lon } };
      });

  const dry = t("check.withoutFuel", { metres: spanLengthM(longestWithoutFuel) });
  const lacksMap = unchecked.some(({ cause }) => cause === "noMap");
  const extremes = [
    entry(longestWithoutFuel, ICONS.fuel, "primary", dry, lacksMap ? t("check.fuelUnsure") : undefined),
  ];
  if (steepest) {
    const way = steepest.gradient > 0 ? "up" : "down";
    const percent = format.withUnit(100 * Math.abs(steepest.gradient), 0, "%");
    extremes.unshift(entry(steepest, `trending-${way}`, "secondary", t(`check.steepest.${way}`, { percent })));
  }
  return {
    blocks: found(true),
    unchecked: unchecked.map((span) => entry(span, "help", "muted", t(`check.causes.${span.cause}`))),
    cautions: found(false),
    extremes,
    fuel: supplied("fuel"),
    water: supplied("water"),
    camping: supplied("camping"),
  };
}
