import type { MapSource } from "@twotrack/core/cells/reader";
import type { MapFile, Sheet } from "@twotrack/core/contract/catalogue";
import { AppError, hasCode } from "@twotrack/core/contract/error";
import { type Tile, tileKey } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { Device } from "../../device/device";
import type { Areas } from "./areas";
import type { MapServer } from "./mapServer";
import { isWhole, shelfPath } from "./shelf";

const BLOCK_BYTES = 64 * 1024;

/** The downloaded file where there is one, and else the server's, through a cache of at most 24 MB. */
export class PhoneMapSource implements MapSource {
  private readonly blocks = loadOnce<Uint8Array>(192);

  constructor(
    private readonly device: Pick<Device, "files" | "crypto">,
    private readonly areas: Areas,
    private readonly server: MapServer,
  ) {}

  async sheet(tile: Tile): Promise<Sheet | null> {
    const downloaded = await this.areas.sheet(tile);
    if (downloaded || !this.server.state.reachable) return downloaded ?? null;
    try {
      return (await this.server.catalogue(tile))?.sheets[tileKey(tile)] ?? null;
    } catch (error) {
      if (hasCode(error, "common.unreachable")) return null;
      throw error;
    }
  }

  /** A wrong byte in a graph would be a wrong route, so what is read whole is checked again. */
  async read(file: MapFile, offset: number, length: number): Promise<Uint8Array> {
    const bytes = await this.range(file, offset, length);
    if (length === file.bytes && !(await isWhole(this.device, file, bytes))) throw new AppError("map.damaged");
    return bytes;
  }

  private async range(file: MapFile, offset: number, length: number): Promise<Uint8Array> {
    if ((await this.device.files.size(shelfPath(file))) === file.bytes)
      return this.device.files.read(shelfPath(file), { offset, length });
    const bytes = new Uint8Array(length);
    for (let start = offset - (offset % BLOCK_BYTES); start < offset + length; start += BLOCK_BYTES) {
      const block = await this.blocks(`${file.hash}@${start}`, () =>
        this.server.range(file, start, Math.min(BLOCK_BYTES, file.bytes - start)),
      );
      bytes.set(block.subarray(Math.max(offset - start, 0), offset + length - start), Math.max(start - offset, 0));
    }
    return bytes;
  }
}
