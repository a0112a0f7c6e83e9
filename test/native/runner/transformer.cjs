const { readFileSync } = require("node:fs");
const { createTransformer } = require("babel-jest").default;
const { transformSync } = require("esbuild");

const ASSET = /\.(ttf|wav)$/;
/** Our own code, and libraries with Flow or worklets throughout. */
const FOR_THE_PRESET = /^(?!.*node_modules)|node_modules\/(@?react-native|react-native-ble-plx|@gorhom)\//;
const NEEDS_THE_PRESET = /@flow|codegenNative|jest\.mock\(|from ['"]react-native-reanimated/;
const ES_MODULE = /(^|[;}])\s*(import|export)[\s{*]/m;
const BY_PLATFORM = /EXPO_OS|use dom/;
const THIS_FILE = readFileSync(module.filename, "utf8");

/** Metro resolves `import()` itself, so the preset leaves it in. */
function importAsRequire({ template }) {
  const required = template.expression("Promise.resolve().then(() => require(SOURCE))");
  return {
    visitor: { Import: ({ parentPath: call }) => void call.replaceWith(required({ SOURCE: call.node.arguments[0] })) },
  };
}

function babelFor(platform) {
  return createTransformer({
    presets: ["babel-preset-expo"],
    plugins: [importAsRequire],
    babelrc: false,
    configFile: false,
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });
}

function withEsbuild(source, path, platform) {
  return transformSync(source, {
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? "jsx",
    format: "cjs",
    jsx: "automatic",
    supported: { "dynamic-import": false },
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
}

/**
 * The app goes through Expo's Babel preset, as it does for a phone. To keep a cold run short, libraries that don't
 * need the preset go through esbuild, and the platforms share whatever they compile alike.
 */
exports.createTransformer = ({ platform }) => {
  const [own, shared] = [platform, "ios"].map(babelFor);
  const babel = (source) => (BY_PLATFORM.test(source) ? own : shared);
  return {
    getCacheKey: (source, path, options) =>
      babel(source).getCacheKey(source, path, { ...options, configString: THIS_FILE }),
    process(source, path, options) {
      if (ASSET.test(path)) return { code: `module.exports = ${JSON.stringify({ uri: path })};` };
      if (FOR_THE_PRESET.test(path) || NEEDS_THE_PRESET.test(source))
        return babel(source).process(source, path, options);
      return /\.tsx?$/.test(path) || ES_MODULE.test(source) ? withEsbuild(source, path, platform) : { code: source };
    },
  };
};
