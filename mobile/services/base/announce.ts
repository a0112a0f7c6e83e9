import type { BaseServices } from ".";
import type { Sound } from "../../device/types/audio";

/** Tells a driver who is not looking: a sound, a buzz with a warning, and the words if the voice is on. */
export function announce({ device, settings, words, faults }: BaseServices, text: string, sound?: Sound): void {
  if (sound) device.speaker.play(sound).catch(faults.report);
  if (sound === "warning") device.system.haptic("alarm");
  if (settings.state.voice) device.speaker.say(text, words.state.language);
}
