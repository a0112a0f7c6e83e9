import { bboxAround } from "@twotrack/core/geo/bbox";
import { tileAt, tilesIn } from "@twotrack/core/geo/tiles";
import { getAdapter } from "axios";
import { expect, inject, onTestFinished, test } from "vitest";
import { MIDDLE } from "../../../dev/island/grid";
import { Disk } from "../../../dev/standins/disk";
import { SimulatedPhone } from "../../../dev/standins/phone";
import { importOnHermes } from "../../support/hermes";
import { nodeCanvas } from "@twotrack/backend/services/nodeCanvas";
import { testServer } from "../../support/server";

const { url } = await testServer();

test("downloading, painting, routing and guidance use nothing that a phone lacks", async () => {
  const { createServices } = await importOnHermes(new URL("../../../mobile/services/index.ts", import.meta.url));
  const phone = new SimulatedPhone({
    serverUrl: url,
    disk: new Disk(),
    languages: ["en"],
    http: getAdapter("http"),
    canvas: nodeCanvas,
  });
  onTestFinished(() => phone.clock.stop());
  const { areas, mapServer, tiles, planner, routes, guide, faults } = await createServices(phone.device);
  const { start, route } = inject("island").samples;

  const bbox = bboxAround(MIDDLE, 5000);
  await areas.add({ name: "Island", kind: "custom", bbox }, await mapServer.sheetsFor([...tilesIn(bbox, 10)]));
  await expect.poll(() => areas.state.areas[0].status).toBe("ready");
  phone.signal.set(false);

  tiles.restyle({ night: false, language: "en", units: "imperial" });
  await tiles.want(
    "test",
    [7, 11, 15].map((zoom) => tileAt(start, zoom)),
  );
  expect(await phone.device.files.list(tiles.state.folder)).toEqual(["7", "11", "15"]);

  planner.begin(route.waypoints);
  await planner.route();
  const { id } = await routes.save({ ...planner.state.course, name: "Tour", source: "planned" });
  await guide.start(await routes.get(id));
  await phone.vehicle.drive(planner.state.course.geometry, 20);
  await phone.vehicle.pass(1200);
  expect(faults.state.latest).toBeNull();
  expect(phone.log.current().at(-1)).toBe("said: You have arrived");
});
