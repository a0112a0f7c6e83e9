const SIGNATURES = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47], webp: [0x52, 0x49, 0x46, 0x46] };

/** By its first bytes. Undefined for what is no picture, such as an error page that came with status 200. */
export function imageTypeOf(bytes: Uint8Array): string | undefined {
  return Object.entries(SIGNATURES).find(([, signature]) => signature.every((byte, at) => bytes[at] === byte))?.[0];
}
