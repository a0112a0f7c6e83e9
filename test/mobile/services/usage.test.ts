import { bytesOf } from "@twotrack/mobile/services/storage/usage";
import { expect, test, vi } from "vitest";
import { testPhone } from "../../support/phone";

test("files are summed at any depth, and only folders are listed", async () => {
  const app = await testPhone("", {}, ({ signal }) => signal.set(false));
  const { files } = app.device;
  const sizes = { "tracks/a": 5, "tracks/b": 0, "cache/pictures/1/2": 7, "cache/c": 1 };
  for (const [path, size] of Object.entries(sizes)) await files.write(path, new Uint8Array(size));
  const list = vi.spyOn(files, "list");
  const parts = ["maps", "routes", "tracks", "cache"] as const;
  expect(await Promise.all(parts.map((part) => bytesOf(part, app)))).toEqual([0, 0, 5, 8]);
  expect(list.mock.calls.flat().filter((path) => path in sizes)).toEqual([]);
});
