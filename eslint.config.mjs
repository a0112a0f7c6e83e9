import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const STAND_INS = {
  regex: "(^@twotrack|\\.\\.)/(dev|test|bench)\\b",
  message: "The source never imports from dev/, test/ or bench/.",
};
const PLATFORM = {
  regex: "^(node:|react|@react-|@shopify/|expo|@expo|@twotrack/(backend|maps))",
  allowTypeImports: true,
  message: "This layer runs everywhere, so it takes nothing from a platform.",
};
const SCREENS = { regex: "\\./(app|components|contexts|hooks)/", message: "Services know nothing of screens." };
const ADAPTERS = { regex: "/device/native", message: "Only an entry point picks the adapters." };

function forbidding(files, ...patterns) {
  return {
    files,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [STAND_INS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(["**/.cache", "**/.expo", "**/dist", "**/android", "**/ios", "**/test-results"]),
  expo,
  {
    // The compiler checks imports, and much faster.
    rules: Object.fromEntries(
      [
        "namespace",
        "named",
        "default",
        "export",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    // These two are about Expo's inlining of variables, which code that runs on Node never meets.
    files: ["{backend,maps,bench,test}/**", "dev/server/**", "mobile/build/**"],
    languageOptions: { globals: { __dirname: "readonly" } },
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  forbidding(["{mobile,backend,maps}/**/*.{ts,tsx}"]),
  forbidding(["core/**/*.ts"], PLATFORM, { regex: "^@twotrack/", message: "Everything else builds on core." }),
  forbidding(["mobile/services/**/*.ts"], PLATFORM, SCREENS, ADAPTERS),
  forbidding(["mobile/{app,components,contexts,hooks}/**/*.{ts,tsx}"], ADAPTERS),
  forbidding(["backend/src/{models,services}/**/*.ts"], {
    regex: "\\./(routes|controllers)/",
    message: "Imports go from route to controller to model.",
  }),
  {
    files: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "no-empty-pattern": "off",
    },
  },
);
