const { copyFile, mkdir } = require("node:fs/promises");
const { join } = require("node:path");
const {
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require("expo/config-plugins");

const FONT = "car_icons.ttf";
const ROOT_VIEW_METHOD = `
  @objc func getRootViewForAutoplay(moduleName: String, initialProperties: [String: Any]?) -> UIView? {
    guard let reactNativeFactory, let factory = reactNativeFactory.rootViewFactory as? ExpoReactRootViewFactory else {
      return nil
    }
    return factory.superView(
      withModuleName: moduleName,
      initialProperties: initialProperties,
      launchOptions: nil,
      bundleConfiguration: reactNativeFactory.bundleConfiguration,
      devMenuConfiguration: nil
    )
  }
`;

function scene(UISceneClassName, UISceneConfigurationName, UISceneDelegateClassName) {
  return [{ UISceneClassName, UISceneConfigurationName, UISceneDelegateClassName }];
}

function changing(withMod, change) {
  return (config) =>
    withMod(config, async (mod) => {
      await change(mod.modResults, mod.modRequest);
      return mod;
    });
}

async function copyFontTo(folder) {
  await mkdir(folder, { recursive: true });
  await copyFile(
    require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf"),
    join(folder, FONT),
  );
}

/** What @iternio/react-native-auto-play needs of the native projects. It brings no config plugin. */
module.exports = function withCarScreen(config) {
  return withPlugins(config, [
    changing(withEntitlementsPlist, (entitlements) => (entitlements["com.apple.developer.carplay-maps"] = true)),
    changing(withInfoPlist, (info) => {
      info.UIApplicationSceneManifest = {
        UIApplicationSupportsMultipleScenes: true,
        UISceneConfigurations: {
          CPTemplateApplicationSceneSessionRoleApplication: scene(
            "CPTemplateApplicationScene",
            "CarPlayHeadUnit",
            "HeadUnitSceneDelegate",
          ),
          UIWindowSceneSessionRoleApplication: scene(
            "UIWindowScene",
            "WindowApplication",
            "WindowApplicationSceneDelegate",
          ),
        },
      };
    }),
    changing(withAppDelegate, (source) => {
      if (source.contents.includes(ROOT_VIEW_METHOD)) return;
      const anchor = /^ *var reactNativeFactory: .*\n/m;
      if (!anchor.test(source.contents))
        throw new Error("AppDelegate.swift has no reactNativeFactory for the car screen to use.");
      source.contents = source.contents.replace(anchor, (line) => line + ROOT_VIEW_METHOD);
    }),
    changing(withXcodeProject, async (project, { platformProjectRoot, projectName }) => {
      await copyFontTo(join(platformProjectRoot, projectName));
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        filepath: join(projectName, FONT),
        groupName: projectName,
        isBuildFile: true,
      });
    }),
    changing(
      (android, action) => withDangerousMod(android, ["android", action]),
      (_, { platformProjectRoot }) => copyFontTo(join(platformProjectRoot, "app/src/main/res/font")),
    ),
  ]);
};
