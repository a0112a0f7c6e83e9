import { SOUND_ASSETS } from "@twotrack/mobile/constants/sounds";
import type { Speaker } from "@twotrack/mobile/device/types/audio";
import { Asset } from "expo-asset";

export const browserSpeaker: Speaker = {
  // A page that nobody has touched yet may not make a sound.
  play: (sound) => new Audio(Asset.fromModule(SOUND_ASSETS[sound]).uri).play().catch(() => undefined),
  say: (text, lang) => speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang })),
  hush: () => speechSynthesis.cancel(),
};
