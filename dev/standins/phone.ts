import type { Device } from "@twotrack/mobile/device/device";
import type { Speaker } from "@twotrack/mobile/device/types/audio";
import { SimulatedCamera } from "./camera";
import { simulatedBilling } from "./billing";
import { MovableClock } from "./clock";
import type { Disk } from "./disk";
import { OtherApps } from "./exchange";
import { httpWhile } from "./network";
import { SimulatedNotifications } from "./notifications";
import { SimulatedReceiver } from "./receiver";
import { socketWhile } from "./socket";
import { Switch } from "./switch";
import { SimulatedVehicle } from "./vehicle";
import { notingPlayer, type RealRecorder, SimulatedMicrophone } from "./voice";
import { SimulatedCar } from "./car";
import { SimulatedBluetooth } from "./bluetooth";
import { SimulatedMotion } from "./motion";

/** What differs between a phone simulated in a browser and one in a test's process. */
export interface Host extends Pick<Device, "serverUrl" | "http" | "canvas" | "FlatMap" | "VideoPlayer"> {
  disk: Disk;
  languages: string[];
  speaker?: Speaker;
  socket?: Device["socket"];
  voiceRecorder?: RealRecorder;
  voicePlayer?: Device["voicePlayer"];
}

/** A device whose signal, screen, clock, permissions and position can be set from outside. */
export class SimulatedPhone {
  readonly signal = new Switch(true);
  readonly wifi = new Switch(true);
  readonly onScreen = new Switch(true);
  /** Sounds, speech and whatever else the phone did for its driver to notice, the latest last. */
  readonly log = new Switch<string[]>([]);
  readonly clock = new MovableClock(this.onScreen);
  readonly receiver = new SimulatedReceiver(this.onScreen);
  readonly notifications = new SimulatedNotifications(this.clock, (line) => this.note(line));
  readonly camera = new SimulatedCamera();
  readonly vehicle = new SimulatedVehicle(this.clock, this.receiver);
  readonly motion = new SimulatedMotion();
  readonly bluetooth = new SimulatedBluetooth(this.vehicle.driving);
  readonly otherApps: OtherApps = new OtherApps(this);
  readonly microphone: SimulatedMicrophone;
  readonly car = new SimulatedCar();
  readonly disk: Disk;
  readonly device: Device;

  constructor({ disk, languages, speaker, http, ...host }: Host) {
    this.disk = disk;
    this.microphone = new SimulatedMicrophone(this.clock, host.voiceRecorder);
    this.device = {
      ...host,
      ...this.otherApps.abilities,
      clock: this.clock,
      keyValues: disk.keyValues,
      files: disk.files,
      secrets: disk.secrets,
      billing: simulatedBilling(disk.secrets, () => crypto.randomUUID()),
      connected: this.signal,
      onWifi: this.wifi,
      onScreen: this.onScreen,
      http: httpWhile(this.signal, http),
      socket: socketWhile(this.signal, host.socket),
      microphone: this.microphone,
      voicePlayer: notingPlayer((line) => this.note(line), host.voicePlayer),
      receiver: this.receiver,
      notifications: this.notifications,
      camera: this.camera,
      motion: this.motion,
      bluetooth: this.bluetooth,
      crypto: {
        uuid: () => crypto.randomUUID(),
        sha256: (bytes) => crypto.subtle.digest("SHA-256", new Uint8Array(bytes)),
      },
      system: {
        languages: () => languages,
        openSettings: async () => this.note("opened: Settings"),
        keepAwake: () => () => undefined,
        haptic: () => undefined,
      },
      car: this.car,
      crashReporter: {
        start: async () => undefined,
        setEnabled: async () => undefined,
        record: async ({ stack }) => this.note(`crash report: ${stack}`),
      },
      speaker: {
        play: async (sound) => {
          this.note(`sound: ${sound}`);
          await speaker?.play(sound);
        },
        say: (text, language) => {
          this.note(`said: ${text}`);
          speaker?.say(text, language);
        },
        hush: () => speaker?.hush(),
      },
    };
  }

  openLink(url: string): void {
    this.otherApps.openLink(url);
  }

  note(line: string): void {
    this.log.set([...this.log.current().slice(-199), line]);
  }

  /** Permissions change in the phone's Settings, so the app leaves the screen and comes back. */
  inSettings(change: () => void): void {
    const wasOnScreen = this.onScreen.current();
    this.onScreen.set(false);
    change();
    this.onScreen.set(wasOnScreen);
  }
}
