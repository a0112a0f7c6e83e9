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
import { createClock, crypto, onScreen, system } from "./system";
import { microphone, voicePlayer } from "./voice";
import { VideoPlayer } from "./VideoPlayer";
import { watchNetwork } from "./network";
import { createCrashReporter } from "./crashReporter";
import type * as HeadUnit from "./car/headUnit";
import { createBluetooth } from "./bluetooth";
import { motion } from "./motion";

export function createPhone(): Device {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only a car build may load it
  const headUnit = BUILT_WITH.carScreen ? (require("./car/headUnit") as typeof HeadUnit) : undefined;
  return {
    serverUrl: SERVER_URL,
    clock: createClock(headUnit?.watchPhoneScene() ?? onScreen),
    crypto,
    system,
    keyValues,
    files,
    secrets,
    picker,
    sharing,
    links,
    ...watchNetwork(),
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
    car: headUnit?.createCarScreen(),
    canvas: createCanvas(),
    FlatMap,
  };
}
