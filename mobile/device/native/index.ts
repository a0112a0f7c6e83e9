import { getAdapter } from "axios";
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
    speaker: createSpeaker(),
    microphone,
    voicePlayer,
    VideoPlayer,
    canvas: createCanvas(),
    FlatMap,
  };
}
