import { strToU8 } from "fflate";

export const BYTES_PER_SECOND = 32_000;
const HEADER_BYTES = 44;

/** Puts a WAV header before 16 kHz, 16-bit, mono sound. A library would repack every sample, with no JIT. */
export function asWave(sound: Uint8Array): Uint8Array {
  const file = new Uint8Array(HEADER_BYTES + sound.length);
  const fields = {
    4: file.length - 8,
    16: 16,
    20: 0x0001_0001,
    24: BYTES_PER_SECOND / 2,
    28: BYTES_PER_SECOND,
    32: 0x0010_0002,
    40: sound.length,
  };
  file.set(strToU8(`RIFF    WAVEfmt ${" ".repeat(20)}data`));
  for (const [offset, value] of Object.entries(fields))
    new DataView(file.buffer).setUint32(Number(offset), value, true);
  file.set(sound, HEADER_BYTES);
  return file;
}
