const { createTransformer } = require("babel-jest").default;

const ASSET = /\.(ttf|wav)$/;
const NOT_PLAIN_COMMONJS = /(^|[;}])\s*(import|export)[\s{*]|@flow|jest\.mock\(/m;
const COMPILED_BY_PLATFORM = /EXPO_OS|use dom/;

/** Metro resolves `import()` itself, so the preset leaves it in. */
function importAsRequire({ template }) {
  const required = template.expression("Promise.resolve().then(() => require(SOURCE))");
  return {
    visitor: { Import: ({ parentPath: call }) => void call.replaceWith(required({ SOURCE: call.node.arguments[0] })) },
  };
}

function babelFor(platform) {
  const caller = { name: "metro", bundler: "jest", engine: "hermes", platform };
  return createTransformer({
    presets: ["babel-preset-expo"],
    plugins: [importAsRequire],
    babelrc: false,
    configFile: false,
    caller,
  });
}

/** Expo's Babel preset, run once for both platforms wherever they get the same code. That halves a cold run. */
exports.createTransformer = ({ platform }) => {
  const [own, shared] = [platform, "ios"].map(babelFor);
  const babel = (source) => (COMPILED_BY_PLATFORM.test(source) ? own : shared);
  const compiles = (source, path) => /\.(tsx?|jsx)$/.test(path) || NOT_PLAIN_COMMONJS.test(source);
  return {
    getCacheKey: (source, path, options) => babel(source).getCacheKey(source, path, { ...options, configString: "" }),
    process(source, path, options) {
      if (ASSET.test(path)) return { code: `module.exports = ${JSON.stringify({ uri: path })};` };
      return compiles(source, path) ? babel(source).process(source, path, options) : { code: source };
    },
  };
};
