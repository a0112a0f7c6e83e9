import type { Canvas } from "@twotrack/core/cartography/canvas";
import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";
import type { Speaker } from "./types/audio";
import type { Billing } from "./types/billing";
import type { Links, Picker, Sharing } from "./types/exchange";
import type { PhoneCamera } from "./types/camera";
import type { FlatMapProps } from "./types/flatMap";
import type { Receiver } from "./types/location";
import type { Secrets } from "./types/secrets";
import type { OpenSocket } from "./types/socket";
import type { Notifications } from "./types/notifications";
import type { Files, KeyValueStore } from "./types/storage";
import type { Clock, Crypto, System, Watched } from "./types/system";
import type { Microphone, VoicePlayer } from "./types/voice";
import type { VideoPlayerProps } from "./types/video";
import type { CrashReporter } from "./types/crashReports";
import type { CarScreen } from "./types/car";
import type { Bluetooth } from "./types/bluetooth";
import type { Motion } from "./types/motion";

/** All that the app takes from the phone. The entry point builds one and hands it in. */
export interface Device {
  serverUrl: string;
  clock: Clock;
  crypto: Crypto;
  system: System;
  keyValues: KeyValueStore;
  files: Files;
  secrets: Secrets;
  /** Without it, the app says that purchases are not available. */
  billing?: Billing;
  picker: Picker;
  sharing: Sharing;
  links: Links;
  connected: Watched<boolean>;
  onWifi: Watched<boolean>;
  onScreen: Watched<boolean>;
  http: AxiosAdapter;
  socket: OpenSocket;
  receiver: Receiver;
  notifications: Notifications;
  camera: PhoneCamera;
  motion: Motion;
  bluetooth: Bluetooth;
  speaker: Speaker;
  microphone: Microphone;
  voicePlayer: VoicePlayer;
  /** This phone's address for the server's `PushGateway`, once it is known. */
  pushToken?: () => string | undefined;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  crashReporter?: CrashReporter;
  car?: CarScreen;
  canvas: Canvas;
  FlatMap: ComponentType<FlatMapProps>;
}
