import { secrets } from "@twotrack/mobile/device/native/secrets";
import { files, keyValues } from "@twotrack/mobile/device/native/storage";
import { keychain } from "../modules/storage";
import { contract } from "../support/contract";

const bytes = (...values: number[]) => new Uint8Array(values);

contract("KeyValueStore", { standIn: ({ disk }) => disk.keyValues, adapter: () => keyValues }, (fresh) => {
  test("answers in the order asked, with null for what is missing", async () => {
    const store = fresh();
    await store.set("b", "old");
    await store.set("b", "Größe");
    await store.set("a", "");
    await store.set("gone", "soon");
    await store.remove("gone");
    expect(await store.getMany(["b", "gone", "a"])).toEqual(["Größe", null, ""]);
    expect(await store.getMany([])).toEqual([]);
    expect((await store.keys()).toSorted()).toEqual(["a", "b"]);
  });
});

contract("Secrets", { standIn: ({ disk }) => disk.secrets, adapter: () => secrets }, (fresh) => {
  test("are read on a locked phone, until they are removed", async () => {
    const store = fresh();
    await store.set("account.token", "secret");
    keychain.locked = true;
    expect(await store.get("account.token")).toBe("secret");
    await store.remove("account.token");
    expect(await store.get("account.token")).toBeNull();
  });
});

contract("Files", { standIn: ({ disk }) => disk.files, adapter: () => files }, (fresh) => {
  test("writes and appends into folders that don't exist yet, and reads ranges", async () => {
    const disk = fresh();
    await disk.append("tracks/1/log", bytes(0, 1, 2, 0).subarray(1, 3));
    await disk.append("tracks/1/log", bytes(3, 4));
    expect(await disk.read("tracks/1/log")).toEqual(bytes(1, 2, 3, 4));
    expect(await disk.read("tracks/1/log", { offset: 1, length: 2 })).toEqual(bytes(2, 3));
    expect(await disk.read("tracks/1/log", { offset: 3, length: 9 })).toEqual(bytes(4));
    await disk.write("tracks/1/log", bytes());
    expect(await disk.size("tracks/1/log")).toBe(0);
    expect(await disk.size("tracks/1")).toBeNull();
    expect(await disk.freeBytes()).toBeGreaterThan(0);
  });

  test("what is missing has no size and no names, and can be removed but not read or moved", async () => {
    const disk = fresh();
    await disk.remove("nothing");
    expect([await disk.size("nothing"), await disk.list("nothing")]).toEqual([null, []]);
    await expect(disk.read("nothing")).rejects.toThrow();
    await expect(disk.read("nothing", { offset: 0, length: 1 })).rejects.toThrow();
    await expect(disk.move("nothing", "nowhere")).rejects.toThrow();
  });

  test("a move replaces what was there", async () => {
    const disk = fresh();
    await disk.write("cache/part", bytes(1));
    await disk.write("maps/sheet", bytes(2));
    await disk.move("cache/part", "maps/sheet");
    expect([await disk.size("cache/part"), await disk.read("maps/sheet")]).toEqual([null, bytes(1)]);
  });

  test("lists names as they were given, and removes a folder with all in it", async () => {
    const disk = fresh();
    const name = "100% Größe #1 [a]?.gpx";
    for (const path of [`out/${name}`, "out/deep/file", "outside"]) await disk.write(path, bytes(1));
    expect((await disk.list("out")).sort()).toEqual([name, "deep"]);
    await disk.remove("out");
    expect([await disk.list("out"), await disk.size("outside")]).toEqual([[], 1]);
  });
});

test("only cache/ lies where the system may empty it", () => {
  expect(files.uri("cache/tiles")).toBe("file:///mock/cache/cache/tiles");
  expect(files.uri("cached/a")).toBe("file:///mock/document/cached/a");
});
