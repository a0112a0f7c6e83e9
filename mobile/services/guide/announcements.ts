import type { Fix } from "@twotrack/core/fixes/fix";
import { bearing } from "@twotrack/core/geo/point";
import type { DriveStep } from "@twotrack/core/guidance/drive";
import type { Guidance } from "@twotrack/core/guidance/journey";
import type { Sound } from "../../device/types/audio";
import type { Wording } from "../base/words";
import { compassPoint, spokenDistance, spokenPrompt, spokenWarning } from "./phrases";

export interface Announcement {
  text: string;
  sound?: Sound;
}

function offTrack(wording: Wording, { line, state: { nearest } }: Guidance, fix: Fix): Announcement {
  const direction = compassPoint(wording, bearing(fix, line.pointAt(nearest?.alongM ?? 0)));
  const distance = spokenDistance(wording, nearest?.offM ?? 0);
  return { text: wording.t("guide.spoken.offTrack", { distance, direction }), sound: "warning" };
}

export function announcementsOf(
  wording: Wording,
  { drive, events, prompt, warnings }: DriveStep<Guidance>,
  fix: Fix,
): Announcement[] {
  return [
    ...events.map((event): Announcement =>
      event === "offTrack" ? offTrack(wording, drive, fix) : { text: wording.t(`guide.${event}`), sound: "success" },
    ),
    ...(prompt ? [{ text: spokenPrompt(wording, prompt, drive.detour !== undefined) }] : []),
    ...warnings.map((warning) => ({ text: spokenWarning(wording, warning) })),
  ];
}
