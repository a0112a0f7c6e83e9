import { launch } from "@twotrack/mobile/app/launch";
import { registerRootComponent } from "expo";
import { createRoot } from "react-dom/client";
import { enableScreens } from "react-native-screens";
import type { Samples } from "../samples";
import { Fleet } from "../standins/fleet";
import { SimulatedPhone } from "../standins/phone";
import { socketPush } from "../standins/push";
import { Switch } from "../standins/switch";
import { createBrowserCanvas } from "./device/canvas";
import { desktop } from "./device/desktop";
import { openDisk } from "./device/disk";
import { browserHttp } from "./device/http";
import { flatMapOn } from "./device/map/FlatMap";
import { browserSpeaker } from "./device/speaker";
import { videoPlayerOn } from "./device/VideoPlayer";
import { browserRecorder, browserVoicePlayer } from "./device/voice";
import { Panel } from "./simulator/Panel";
import { reserveSampleSeat, runFleet } from "./simulator/sampleConvoy";
import { enterSampleRally } from "./simulator/sampleEvent";
import { addSampleRoute } from "./simulator/sampleRoute";
import { addSampleTrack } from "./simulator/sampleTrack";
import { keepTime, remember, type SampleRally, type Simulator } from "./simulator/simulator";
import { addToolSamples, equipForTools } from "./simulator/tools";

const query = new URLSearchParams(location.search);
const serverUrl = query.get("server") ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

async function fetchSamples(): Promise<Samples | null> {
  const samples = new Switch<Samples | null>(null);
  remember("server", { samples });
  await fetch(`${serverUrl}/dev/samples`).then(
    async (reply) => samples.set((await reply.json()) as Samples),
    () => undefined,
  );
  return samples.current();
}

function showPanel(simulator: Simulator): void {
  const { document: outer } = window.parent;
  outer.getElementById("simulator")?.remove();
  const aside = outer.body.appendChild(Object.assign(outer.createElement("aside"), { id: "simulator" }));
  createRoot(aside).render(<Panel {...simulator} />);
  if (simulator.samples?.label) document.body.dataset.mapLabel = simulator.samples.label;
}

async function startDemo(simulator: Simulator, isNew: Switch<boolean>): Promise<void> {
  const firstTime = isNew.current();
  // A reload in the middle must not add the samples twice.
  isNew.set(false);
  showPanel(simulator);
  await runFleet(simulator);
  if (firstTime) for (const add of [addSampleRoute, addSampleTrack, addToolSamples]) await add(simulator);
  if (!simulator.samples?.route || !simulator.phone.signal.current()) return;
  const { convoyCode, rally } = simulator.shared;
  if (firstTime || !convoyCode.current()) await reserveSampleSeat(simulator);
  if (firstTime || (rally.current()?.endsAt ?? 0) < Date.now()) await enterSampleRally(simulator);
}

export async function startPhone(): Promise<void> {
  const samples = await fetchSamples();
  const number = Number(query.get("phone") ?? 1);
  // Each map has its own phones: one left on the island would be lost on another.
  const map = `${samples?.start.lat.toFixed(2)},${samples?.start.lon.toFixed(2)}`;
  const name = `phone ${number} at ${map}`;
  const disk = await openDisk(name);
  const host = {
    disk,
    serverUrl,
    http: browserHttp,
    VideoPlayer: videoPlayerOn(disk),
    canvas: createBrowserCanvas(),
    FlatMap: flatMapOn(disk),
    speaker: browserSpeaker,
    voiceRecorder: browserRecorder,
    voicePlayer: browserVoicePlayer(disk.files),
  };
  const phone = new SimulatedPhone({ ...host, languages: navigator.languages.map((tag) => tag.split("-")[0]) });
  const { signal, clock, vehicle, receiver } = phone;
  phone.otherApps.desktop = desktop;
  Object.assign(phone.device, socketPush(phone.device));
  const link = query.get("link");
  if (link) phone.openLink(link);
  const isNew = new Switch(true);
  remember(name, { isNew, signal, clock: clock.offsetMs, position: vehicle.position, ...receiver.permissions });
  equipForTools(name, phone);

  // As on a phone, where the screens that are not in front are detached.
  enableScreens();
  // Up to here the browser has played the phone. The app starts in a task of its own.
  await clock.breathe();
  performance.mark("launch");
  const { App, services, navigation } = launch(phone.device);
  registerRootComponent(App);
  const { http, canvas, FlatMap, VideoPlayer } = host;
  const fleet = new Fleet({ serverUrl, http, canvas, FlatMap, VideoPlayer, languages: [] }, (companion) =>
    openDisk(`companion ${companion} of ${name}`),
  );
  const shared: Simulator["shared"] = {
    convoyCode: new Switch<string | null>(null),
    rally: new Switch<SampleRally | null>(null),
  };
  remember(name, { companions: fleet.size });
  remember(map, shared);
  const simulator: Simulator = {
    phone,
    number,
    samples,
    fleet,
    shared,
    services: await services,
    navigation,
    pace: new Switch(1),
  };
  const position = vehicle.position.current() ?? samples?.start;
  // With no time passing, or the work that the app puts off until after its launch would fall due at once.
  if (position) await vehicle.place(position, 0);
  keepTime(simulator);
  if (!query.has("bare")) await startDemo(simulator, isNew).catch(simulator.services.faults.report);
  window.simulator = window.parent.simulator = simulator;
}
