import type { Event } from "@twotrack/core/contract/event";
import type { Leaderboard } from "@twotrack/core/contract/score";
import { byId } from "@twotrack/core/scoring/courseIndex";
import { csvOf } from "@twotrack/core/scoring/csv";
import { lightFormat } from "date-fns/lightFormat";
import { strToU8 } from "fflate";
import type { BaseServices } from "../base";

const COLUMNS = ["category", "rank", "number", "driver", "vehicle", "checkpoints", "points", "lastScore"] as const;

/** Hands the results to the share sheet as CSV. A German spreadsheet expects semicolons. */
export async function shareResults(
  { device, records, words }: BaseServices,
  event: Event,
  { standings }: Leaderboard,
): Promise<void> {
  const { t, language } = words.state;
  const categories = byId(event.categories);
  const rows = standings.map((standing) => [
    categories.get(standing.categoryId)?.name ?? "",
    standing.rank,
    standing.number,
    standing.driverName,
    standing.vehicleLabel,
    standing.checkpoints,
    standing.points,
    { figure: standing.lastScoreAt === null ? "" : lightFormat(standing.lastScoreAt, "yyyy-MM-dd HH:mm:ss") },
  ]);
  const csv = csvOf([COLUMNS.map((column) => t(`events.columns.${column}`)), ...rows], language === "de" ? ";" : ",");
  const path = `cache/results/${t("events.board.file")}-${event.code}.csv`;
  await records.writing(() => device.files.write(path, strToU8(csv)));
  await device.sharing.file(path, "text/csv");
}
