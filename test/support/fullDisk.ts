import { RESERVE_FOLDER, RESERVE_PIECES } from "@twotrack/mobile/services/storage/reserve";
import { vi } from "vitest";
import type { Disk } from "../../dev/standins/disk";
import type { SimulatedPhone } from "../../dev/standins/phone";

export async function piecesInReserve({ files }: Disk) {
  return (await files.list(RESERVE_FOLDER)).length;
}

/** Lets the first seconds after a launch pass. */
export async function reserveIsMade({ clock, disk }: SimulatedPhone) {
  clock.move(5000);
  await vi.waitUntil(async () => (await piecesInReserve(disk)) === RESERVE_PIECES, { timeout: 20_000 });
}

/** With the app's reserve used up too. */
export async function fillDisk(disk: Disk) {
  await disk.files.remove(RESERVE_FOLDER);
  disk.freeBytes = 0;
}
