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

/** Lays premultiplied RGBA pixels over a picture of their size. */
export function layOver(picture: Uint8Array, rgba: Uint8Array | Uint8ClampedArray, width: number): void {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const quarter = pixels.length >> 2;
  for (let row = 0, blue = pixels.length; row < pixels.length; row += 2 * width) {
    for (let corner = row; corner < row + width; corner += 2, blue++) {
      if ((pixels[corner] | pixels[corner + 1] | pixels[corner + width] | pixels[corner + width + 1]) === 0) continue;
      // The sums of the four pixels, two channels to a number.
      let redBlue = 0;
      let greenAlpha = 0;
      for (let part = 0; part < 4; part++) {
        const at = corner + (part & 1) + (part >> 1) * width;
        const pixel = pixels[at];
        const alpha = pixel >>> 24;
        const own = brightness(pixel & FULL, (pixel >> 8) & FULL, (pixel >> 16) & FULL, alpha);
        picture[at] = (own + picture[at] * (256 - alpha - (alpha >> 7)) + 128) >> 8;
        redBlue += pixel & 0xff00ff;
        greenAlpha += (pixel >>> 8) & 0xff00ff;
      }
      const r = redBlue & 0xffff;
      const g = greenAlpha & 0xffff;
      const b = redBlue >> 16;
      const clear = 4 * FULL - (greenAlpha >> 16);
      picture[blue] = 128 + ((blueness(r, g, b) + (picture[blue] - 128) * clear + 512) >> 10);
      picture[blue + quarter] = 128 + ((redness(r, g, b) + (picture[blue + quarter] - 128) * clear + 512) >> 10);
    }
  }
}
