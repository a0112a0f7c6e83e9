const withoutNativeWorklets = require("react-native-worklets/jest/resolver");

function packageFilter(manifest) {
  const main = [manifest["react-native"], manifest.browser, manifest.main].find((field) => typeof field === "string");
  return { ...manifest, main, exports: manifest.name === "react-native" ? undefined : manifest.exports };
}

/** Picks the files that Metro picks for a phone. */
module.exports = (request, options) => {
  const resolve = (syntax) =>
    withoutNativeWorklets(request, { ...options, packageFilter, conditions: [syntax, "react-native", "default"] });
  try {
    return resolve("require");
  } catch {
    return resolve("import");
  }
};
