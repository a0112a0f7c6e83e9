import type { Language } from "@twotrack/core/contract/settings";

export type Sound = "warning" | "success" | "alarm";

export interface Speaker {
  /** Over ducked music, with the screen off and the ringer silenced too. */
  play(sound: Sound): Promise<void>;
  /** After whatever is being said. */
  say(text: string, language: Language): void;
  hush(): void;
}
