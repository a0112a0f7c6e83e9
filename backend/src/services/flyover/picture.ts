/*
 * Tiles and frames are YUV 4:2:0 from the start, as H.264 wants them: a plane of brightness, then two of colour at
 * half the size. That is half the values of RGB to draw, and leaves ffmpeg nothing to convert.
 */

export interface Plane {
  start: number;
  width: number;
  /** 1 where a value stands for two pixels across and two down, else 0. */
  shift: number;
}

export function planesOf(width: number, height: number): Plane[] {
  return [0, 1, 1.25].map((start, index) => {
    const shift = Math.sign(index);
    return { start: start * width * height, width: width >> shift, shift };
  });
}

export function pictureLength(width: number, height: number): number {
  return 1.5 * width * height;
}

const FULL = 255;

// BT.709 in video range, in 256ths, of a colour that is already multiplied by its opacity.
const brightness = (r: number, g: number, b: number, alpha: number): number => 47 * r + 157 * g + 16 * b + 16 * alpha;
const blueness = (r: number, g: number, b: number): number => 112 * b - 26 * r - 86 * g;
const redness = (r: number, g: number, b: number): number => 112 * r - 102 * g - 10 * b;

/** An opaque colour's value in each plane. */
export function yuvOf(r: number, g: number, b: number): number[] {
  return [brightness(r, g, b, FULL) / 256, 128 + blueness(r, g, b) / 256, 128 + redness(r, g, b) / 256];
}

/** RGBA pixels, as a canvas gives them. */
interface Patch {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
}

/** Lays a patch over a picture that is `across` pixels wide. Its place and size are even. */
export function layOver(
  picture: Uint8Array,
  across: number,
  { data, width }: Patch,
  left: number = 0,
  top: number = 0,
): void {
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  const quarter = (picture.length / 6) | 0;
  for (let row = 0, y = top; row < pixels.length; row += 2 * width, y += 2) {
    for (let x = 0; x < width; x += 2) {
      const corner = row + x;
      if ((pixels[corner] | pixels[corner + 1] | pixels[corner + width] | pixels[corner + width + 1]) === 0) continue;
      // The sums of the four pixels, two channels to a number.
      let redBlue = 0;
      let greenAlpha = 0;
      for (let part = 0; part < 4; part++) {
        const pixel = pixels[corner + (part & 1) + (part >> 1) * width];
        const at = (y + (part >> 1)) * across + left + x + (part & 1);
        const alpha = pixel >>> 24;
        const share = alpha + (alpha >> 7);
        const both = ((Math.imul(pixel & 0xff00ff, share) + 0x800080) >>> 8) & 0xff00ff;
        const green = (((pixel >> 8) & FULL) * share + 128) >> 8;
        picture[at] = (brightness(both & FULL, green, both >> 16, alpha) + picture[at] * (256 - share) + 128) >> 8;
        redBlue += both;
        greenAlpha += green | (alpha << 16);
      }
      const r = redBlue & 0xffff;
      const g = greenAlpha & 0xffff;
      const b = redBlue >> 16;
      const clear = 4 * FULL - (greenAlpha >> 16);
      const blue = 4 * quarter + (y >> 1) * (across >> 1) + ((left + x) >> 1);
      picture[blue] = 128 + ((blueness(r, g, b) + (picture[blue] - 128) * clear + 512) >> 10);
      picture[blue + quarter] = 128 + ((redness(r, g, b) + (picture[blue + quarter] - 128) * clear + 512) >> 10);
    }
  }
}
