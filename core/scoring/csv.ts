const BYTE_ORDER_MARK = "\uFEFF";
/** A spreadsheet runs what begins like a formula, and turns "007" or "1-2" into a number or a date. */
const NOT_READ_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]|^\d[\d\s.,:/e%-]*$/i;

/** A time goes in as a figure, so that the spreadsheet can sort by it. */
export type CsvCell = string | number | { figure: string };

function cellText(cell: CsvCell): string {
  if (typeof cell === "number") return String(cell);
  if (typeof cell === "object") return cell.figure;
  return `"${NOT_READ_AS_TEXT.test(cell) ? "'" : ""}${cell.replace(/"/g, '""')}"`;
}

/** RFC 4180, with the mark by which Excel knows UTF-8. */
export function csvOf(rows: readonly CsvCell[][], separator: "," | ";"): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(cellText).join(separator)}\r\n`).join("");
}
