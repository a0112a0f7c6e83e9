import { setTimeout } from "node:timers";
import { permissionTo } from "./permissions";
import { expoModule, ON_IOS } from "./registry";

const { SharedObject } = globalThis.expo;

export const session = { mode: {} as Record<string, unknown>, musicDucked: false };
export const players = new Set<AudioPlayer>();
/** The name of each file that played aloud, and each sentence that was begun. */
export const heard: string[] = [];
export const recorders: AudioRecorder[] = [];
export const recordingPermission = permissionTo("microphone");

class AudioPlayer extends SharedObject {
  currentTime = 0;
  playing = false;
  muted = false;
  loop = false;

  constructor(readonly source: { uri: string }) {
    super();
    players.add(this);
  }

  play() {
    // A player that stands at its end stays silent.
    if (this.currentTime > 0) return;
    this.playing = session.musicDucked = true;
    if (!this.muted) heard.push(this.source.uri.split("/").at(-1)!);
    if (!this.loop) setTimeout(() => this.playing && this.finish());
  }

  pause() {
    this.playing = false;
    session.musicDucked = [...players].some(({ playing }) => playing);
  }

  async seekTo(seconds: number) {
    this.currentTime = seconds;
  }

  remove() {
    players.delete(this);
  }

  private finish() {
    this.currentTime = 1;
    this.pause();
    this.emit("playbackStatusUpdate", { didJustFinish: true });
  }
}

class AudioRecorder extends SharedObject {
  readonly uri = "file:///mock/cache/recording.m4a";
  private durationMillis = 0;

  constructor(readonly options: unknown) {
    super();
    recorders.push(this);
  }

  async prepareToRecordAsync() {
    session.musicDucked ||= ON_IOS;
  }

  record() {
    if (recordingPermission.status !== "granted") throw new Error("Recording permission has not been granted");
    if (ON_IOS && !session.mode.allowsRecording) throw new Error("Recording not allowed on iOS");
  }

  hear(ms: number) {
    this.durationMillis += ms;
  }

  getStatus() {
    return { durationMillis: this.durationMillis };
  }

  async stop() {
    const { File } = jest.requireActual("expo-file-system");
    new File(this.uri).write(new Uint8Array(3 * this.durationMillis));
    this.durationMillis = 0;
  }
}

expoModule("ExpoAudio", {
  AudioPlayer,
  AudioRecorder,
  setAudioModeAsync: async (mode) => void (session.mode = mode),
  getRecordingPermissionsAsync: recordingPermission.get,
  requestRecordingPermissionsAsync: recordingPermission.request,
});

const sentences: { id: string; text: string }[] = [];

function speakNext() {
  const [sentence] = sentences;
  if (!sentence) return;
  // iOS activates the app's audio session for speech, and leaves it active.
  session.musicDucked ||= ON_IOS;
  speech.emit("Exponent.speakingStarted", sentence);
  heard.push(sentence.text);
  setTimeout(() => {
    if (sentences[0] !== sentence) return;
    speech.emit("Exponent.speakingDone", sentences.shift());
    speakNext();
  });
}

export const speech = expoModule("ExpoSpeech", {
  speak: jest.fn(async (id, text, _options) => void (sentences.push({ id, text }) === 1 && speakNext())),
  async stop() {
    const [current] = sentences.splice(0);
    if (current) speech.emit("Exponent.speakingStopped", current);
  },
});
