import type { Files } from "@twotrack/mobile/device/types/storage";
import type { VoicePlayer } from "@twotrack/mobile/device/types/voice";
import type { RealRecorder } from "../../standins/voice";

export const browserRecorder: RealRecorder = async () => {
  const stream = await navigator.mediaDevices?.getUserMedia({ audio: { channelCount: 1 } }).catch(() => null);
  if (!stream) return null;
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 24_000 });
  const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  const began = Date.now();
  recorder.start();
  return async () => {
    const durationS = (Date.now() - began) / 1000;
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
    return { bytes: new Uint8Array(await (await recorded).arrayBuffer()), durationS };
  };
};

export function browserVoicePlayer(files: Files): VoicePlayer {
  return {
    format: "opus",
    play(path, onEnded) {
      const audio = Object.assign(new Audio(), { onended: onEnded });
      const started = files
        .read(path)
        .then((bytes) => {
          audio.src = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
          return audio.play();
        })
        .catch(onEnded);
      return () =>
        void started.then(() => {
          audio.pause();
          URL.revokeObjectURL(audio.src);
        });
    },
  };
}
