import { flatOut } from "@twotrack/core/work/pace";
import { measureUsage } from "@twotrack/mobile/services/storage/usage";
import { expect, test, vi } from "vitest";
import { Disk } from "../../../dev/standins/disk";

test("files are summed at any depth, and only folders are listed", async () => {
  const { files } = new Disk();
  const sizes = { "maps/a": 5, "maps/b": 0, "cache/tiles/1/2": 7, "cache/c": 1 };
  for (const [path, size] of Object.entries(sizes)) await files.write(path, new Uint8Array(size));
  const list = vi.spyOn(files, "list");
  expect(await measureUsage(files, flatOut)).toMatchObject({ maps: 5, routes: 0, tracks: 0, cache: 8 });
  expect(list.mock.calls.flat().filter((path) => path in sizes)).toEqual([]);
});
