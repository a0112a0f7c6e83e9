export const MAX_MEMBERS = 150;
export const MAX_LABEL_LENGTH = 30;
export const MAX_ACTIVE_ALERTS_EACH = 5;

export const MAX_VOICE_S = 20;
/** Small enough that an SOS waits two seconds behind one, on a line of 32 kbit/s. */
export const VOICE_PIECE_CHARACTERS = 8000;
/** Room for 20 s of uncompressed speech, as a car's microphone gives it. */
export const MAX_VOICE_PIECES = 120;
export const VOICE_MESSAGES_PER_MINUTE = 20;
export const LISTED_VOICE_MESSAGES = 200;

export const TRAIL_PIECE_POINTS = 500;
export const MAX_TRAIL_POINTS = 200_000;
