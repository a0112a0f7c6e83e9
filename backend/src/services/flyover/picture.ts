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

/** A pixel's opacity, out of 256. */
const shareOf = (pixel: number): number => ((pixel >> 24) & FULL) - (pixel >> 31);

function premultiplied(pixel: number): number {
  const share = shareOf(pixel);
  const redBlue = ((Math.imul(pixel & 0xff00ff, share) + 0x800080) >> 8) & 0xff00ff;
  return redBlue | ((((pixel >> 8) & FULL) * share + 128) & 0xff00) | (pixel & ~0xffffff);
}

/** What a premultiplied pixel adds to the brightness under it, in 256ths and rounded. */
const lightOf = (pixel: number): number =>
  brightness(pixel & FULL, (pixel >> 8) & FULL, (pixel >> 16) & FULL, (pixel >> 24) & FULL) + 128;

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
    let at = y * across + left;
    let blue = 4 * quarter + (y >> 1) * (across >> 1) + (left >> 1);
    for (let corner = row; corner < row + width; corner += 2, at += 2, blue++) {
      const a = pixels[corner];
      const b = pixels[corner + 1];
      const c = pixels[corner + width];
      const d = pixels[corner + width + 1];
      if ((a | b | c | d) === 0) continue;
      // The sums of the four pixels, two channels to a number.
      let redBlue = 0;
      let greenAlpha = 0;
      // Most lie on a plain plate.
      if (((a ^ b) | (a ^ c) | (a ^ d)) === 0) {
        const pixel = premultiplied(a);
        const own = lightOf(pixel);
        const kept = 256 - shareOf(pixel);
        picture[at] = (own + picture[at] * kept) >> 8;
        picture[at + 1] = (own + picture[at + 1] * kept) >> 8;
        picture[at + across] = (own + picture[at + across] * kept) >> 8;
        picture[at + across + 1] = (own + picture[at + across + 1] * kept) >> 8;
        redBlue = 4 * (pixel & 0xff00ff);
        greenAlpha = 4 * ((pixel >> 8) & 0xff00ff);
      } else
        for (let part = 0; part < 4; part++) {
          const pixel = premultiplied(pixels[corner + (part & 1) + (part >> 1) * width]);
          const to = at + (part & 1) + (part >> 1) * across;
          picture[to] = (lightOf(pixel) + picture[to] * (256 - shareOf(pixel))) >> 8;
          redBlue += pixel & 0xff00ff;
          greenAlpha += (pixel >> 8) & 0xff00ff;
        }
      const reds = redBlue & 0xffff;
      const greens = greenAlpha & 0xffff;
      const blues = redBlue >> 16;
      const clear = 4 * FULL - (greenAlpha >> 16);
      const red = blue + quarter;
      picture[blue] = 128 + ((blueness(reds, greens, blues) + (picture[blue] - 128) * clear + 512) >> 10);
      picture[red] = 128 + ((redness(reds, greens, blues) + (picture[red] - 128) * clear + 512) >> 10);
    }
  }
}
