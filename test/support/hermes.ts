import { fileURLToPath } from "node:url";
import { createContext, runInContext } from "node:vm";
import { build, type Plugin } from "esbuild";

const TAKE_AWAY = `
  for (const name of ["WebAssembly", "SharedArrayBuffer", "Atomics", "FinalizationRegistry"]) delete globalThis[name];
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!["Collator", "NumberFormat", "DateTimeFormat", "getCanonicalLocales"].includes(name)) delete Intl[name];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.prototype.toSorted;
  globalThis.window = globalThis.self = globalThis.global = globalThis;`;

class Utf8Decoder extends TextDecoder {
  constructor(label = "utf-8", options?) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

/** Metro takes a package's "react-native" swaps of files before its "browser" ones. esbuild knows only the latter. */
const nativeTwins: Plugin = {
  name: "native-twins",
  setup: ({ onLoad }) =>
    onLoad({ filter: /@exodus.*\.browser\.js$/ }, ({ path }) => ({
      contents: `export * from ${JSON.stringify(path.replace(".browser.js", ".native.js"))}`,
    })),
};

/** A module, bundled with its libraries as for a phone, in a world with only what Hermes and React Native have. */
export async function importOnHermes(entry: URL) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entry)],
    bundle: true,
    write: false,
    globalName: "entry",
    plugins: [nativeTwins],
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
  });
  const given = {
    console,
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    queueMicrotask,
    AbortController,
    TextEncoder,
    URL,
    URLSearchParams,
    atob,
    btoa,
  };
  const world = createContext({
    ...given,
    TextDecoder: Utf8Decoder,
    navigator: { product: "ReactNative" },
    HermesInternal: {},
  });
  return runInContext(`${TAKE_AWAY}\n${outputFiles[0].text}\nentry`, world);
}
