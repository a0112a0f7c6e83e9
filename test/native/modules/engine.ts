/** @exodus/bytes takes a `Buffer` to mean Node and its full TextDecoder. On a phone it finds neither. */
export function loadBytesWithoutBuffer() {
  const { Buffer } = globalThis;
  Reflect.deleteProperty(globalThis, "Buffer");
  jest.requireActual("@exodus/bytes/base64.js");
  globalThis.Buffer = Buffer;
}

loadBytesWithoutBuffer();
