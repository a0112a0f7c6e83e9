import { setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { killApp } from "../../support/app";
import { cannedServer } from "../../support/cannedServer";
import { someRoute } from "../../support/cloudRoutes";
import { testPhone } from "../../support/phone";

const LEFTOVERS = ["cache/tiles/launch/style/16/1/2", "cache/tiles/style/16/1/2", "cache/markers/dot@2x.png"];

test("saved routes, the server and the last launch's pictures wait until the first screen has had its time", async () => {
  const server = await cannedServer();
  const used = await testPhone(server.url);
  await used.account.signIn("driver@example.org", "123456");
  await used.routes.put(someRoute());
  const disk = killApp(used.phone);
  for (const path of LEFTOVERS) await disk.files.write(path, new Uint8Array(1));
  const reading = vi.spyOn(disk.keyValues, "getMany");
  const { url, heard } = await cannedServer();
  const done = () => ({
    routes: reading.mock.calls.flat(2).some((key) => key.startsWith("route/")),
    called: heard.length > 0,
    left: LEFTOVERS.filter((path) => disk.bytesOf(path)),
  });

  const { phone, markerImages } = await testPhone(url, { disk });
  const picture = () => markerImages.uriOf({ kind: "ring", color: "#000000" }, 1);
  await sleep(100);
  expect(done()).toEqual({ routes: false, called: false, left: LEFTOVERS });

  await expect.poll(picture).not.toBeNull();
  phone.clock.move(2000);
  await expect.poll(done).toEqual({ routes: true, called: true, left: [] });
  expect(disk.bytesOf(picture())).toBeDefined();
});
