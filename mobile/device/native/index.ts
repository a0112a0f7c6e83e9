import { getAdapter } from "axios";
import { BUILT_WITH } from "../../config/build";
import { SERVER_URL } from "../../config/server";
import type { Device } from "../device";
import { camera } from "./camera";
import { createCanvas } from "./canvas";
import { links, picker, sharing } from "./exchange";
import { FlatMap } from "./FlatMap";
import { createNotifications } from "./notifications";
import { receiver } from "./receiver";
import { secrets } from "./secrets";
import { openSocket } from "./socket";
import { createSpeaker } from "./speaker";
import { files, keyValues } from "./storage";
import { clock, crypto, onScreen, system, watchConnection } from "./system";
import { microphone, voicePlayer } from "./voice";
import { VideoPlayer } from "./VideoPlayer";
import { watchWifi } from "./wifi";
import { createCrashReporter } from "./crashReporter";
import type * as HeadUnit from "./car/headUnit";
import { createBluetooth } from "./bluetooth";
import { motion } from "./motion";

export function createPhone(): Device {
  return {
    serverUrl: SERVER_URL,
    clock,
    crypto,
    system,
    keyValues,
    files,
    secrets,
    picker,
    sharing,
    links,
    connected: watchConnection(),
    onWifi: watchWifi(),
    onScreen,
    http: getAdapter("xhr"),
    socket: openSocket,
    receiver,
    notifications: createNotifications(),
    camera,
    motion,
    bluetooth: createBluetooth(),
    speaker: createSpeaker(),
    microphone,
    voicePlayer,
    VideoPlayer,
    crashReporter: BUILT_WITH.crashReports ? createCrashReporter() : undefined,
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- only a car build may load it
    car: BUILT_WITH.carScreen ? (require("./car/headUnit") as typeof HeadUnit).createCarScreen() : undefined,
    canvas: createCanvas(),
    FlatMap,
  };
}
