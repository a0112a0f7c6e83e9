import alea from "alea";
import sharp from "sharp";
import { createNoise3D } from "simplex-noise";

const SAMPLES = 128;
const SHOWER_M = 45_000;
const WIND_M_PER_MS = 0.009;
/** From drizzle to a cloudburst. */
const COLOURS = [0x7dd3fcc0, 0x22c55eff, 0xfacc15ff, 0xf97316ff, 0xdc2626ff];
const noise = createNoise3D(alea("rain"));

/** Showers that drift east, over a box in Web Mercator metres. */
export function paintRain([west, south, east, north]: number[], instant: number, pixels: number): Promise<Buffer> {
  const raw = Buffer.alloc(SAMPLES * SAMPLES * 4);
  for (let sample = 0; sample < SAMPLES * SAMPLES; sample++) {
    const x = (west + ((east - west) * (sample % SAMPLES)) / SAMPLES - instant * WIND_M_PER_MS) / SHOWER_M;
    const y = (north - ((north - south) * Math.floor(sample / SAMPLES)) / SAMPLES) / SHOWER_M;
    const strength = noise(x, y, instant / 3e7) + 0.25 * noise(x * 4, y * 4, instant / 1e7) - 0.2;
    if (strength > 0) raw.writeUInt32BE(COLOURS[Math.min(Math.floor(strength * 6), COLOURS.length - 1)], sample * 4);
  }
  return sharp(raw, { raw: { width: SAMPLES, height: SAMPLES, channels: 4 } })
    .resize(pixels)
    .png()
    .toBuffer();
}
