import type { VoicePiece } from "../contract/convoySocket";
import { VOICE_PIECE_CHARACTERS } from "./limits";

export { fromBase64, toBase64 } from "@exodus/bytes/base64.js";

export function voicePiece(base64: string, index: number): VoicePiece {
  return {
    count: Math.ceil(base64.length / VOICE_PIECE_CHARACTERS),
    audio: base64.slice(index * VOICE_PIECE_CHARACTERS, (index + 1) * VOICE_PIECE_CHARACTERS),
  };
}
