import alarm from "../assets/sounds/alarm.wav";
import success from "../assets/sounds/success.wav";
import warning from "../assets/sounds/warning.wav";
import type { Sound } from "../device/types/audio";

export const SOUND_ASSETS: Record<Sound, number> = { warning, success, alarm };
