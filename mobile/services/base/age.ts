import type { Wording } from "./words";

/** Short enough for a glance, and in the finer unit up to twice the next: "90 min ago". */
export function ageText({ t }: Wording, ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.round(minutes / 60);
  if (seconds < 10) return t("common.age.now");
  if (seconds < 60) return t("common.age.seconds", { count: seconds });
  if (minutes < 120) return t("common.age.minutes", { count: minutes });
  return hours < 48 ? t("common.age.hours", { count: hours }) : t("common.age.days", { count: Math.round(hours / 24) });
}
