import type { RawFix } from "@twotrack/core/fixes/fix";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { Services } from "@twotrack/mobile/services";
import { ownCard } from "@twotrack/mobile/services/events/entries";
import type { ComponentType } from "react";
import { receiptFor } from "../../../dev/standins/billing";
import { addSampleRoute } from "../../../dev/browser/simulator/sampleRoute";
import { signInAs } from "../../../dev/standins/logins";
import { fixesAlong } from "../../support/drives";
import { checkpointAt, planWith, registrationFor } from "../../support/events";
import { loadBytesWithoutBuffer } from "../modules/engine";
import { server } from "../modules/system";

/** Runs the production entry, as a phone does when it starts the app. Nothing is mounted. */
export async function startApp(): Promise<{ app: Services; Root: ComponentType }> {
  loadBytesWithoutBuffer();
  Reflect.deleteProperty(globalThis, "crypto");
  const launch = jest.spyOn(jest.requireActual("@twotrack/mobile/app/launch"), "launch");
  const register = jest.spyOn(jest.requireActual("react-native").AppRegistry, "registerComponent");
  jest.requireActual("@twotrack/mobile");
  const [name, root] = register.mock.lastCall!;
  expect(name).toBe("main");
  return { app: await launch.mock.results[0].value.services, Root: root() };
}

/** Signs in with Premium, plans the island's route, leads a convoy, and enters a rally of its own along the route. */
export async function prepareOuting(app: Services) {
  const { device, api, account, routes, convoys, events } = app;
  await signInAs(app, `${device.crypto.uuid()}@example.org`);
  await api.send({
    method: "put",
    url: "/api/me/receipt",
    data: { receipt: receiptFor("premium", device.crypto.uuid()) },
  });
  await account.refresh();
  await addSampleRoute({ samples: server.samples, services: app });
  const route = await routes.get((await routes.list())[0].id);
  await convoys.create("Sunday run", { nickname: "Lead", vehicleLabel: "Pickup" });

  const line = new MeasuredLine(route.geometry);
  const checkpoints = [200, 500].map((alongM) => {
    const { lat, lon } = line.pointAt(alongM);
    return checkpointAt(alongM, { lat, lon });
  });
  const id = await events.drafts.create(planWith());
  await events.drafts.put(id, "checkpoints", checkpoints);
  const event = await events.drafts.publish(id);
  await events.sync.register(event.code, registrationFor(event));
  await events.sync.refresh(id);
  return { route, event, entry: ownCard(await events.shelf.entries.get(id)).entry };
}

export async function setOff({ locator, recorder, guide, events }: Services, { route, event }) {
  await locator.ask("background");
  await recorder.start();
  await guide.start(route);
  await events.run.start(event.id);
}

/** One a second from now on, at 10 m/s. */
export function fixesOn({ geometry }, seconds: number): RawFix[] {
  const now = Date.now();
  return fixesAlong(geometry)
    .slice(0, seconds + 1)
    .map((fix, second) => ({ ...fix, t: now + 1000 * second }));
}
