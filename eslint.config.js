import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// Each folder may import only from those after it.
const APP_LAYERS = [
  "navigation",
  "screens",
  "components",
  "store",
  "api",
  "device",
  "utils",
  "constants",
];
const SERVER_LAYERS = [
  "admin",
  "http",
  "signIn",
  "people",
  "complaints",
  "approvals",
  "attendance",
  "corrections",
  "photos",
  "postings",
  "sites",
  "submissions",
  "auth",
  "changeLog",
  "db",
];

const layerRules = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    files: [`${root}/${layer}/**`],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^(\\.\\./)+(${layers.slice(0, index + 1).join("|")})/`,
              message: "Imports point down the layers; see docs/architecture.md.",
            },
          ],
        },
      ],
    },
  }));

const MISSING_IN_HERMES = [
  ...["PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { property: "toSorted" },
].map((name) => ({ ...name, message: "Hermes, the phones' engine, does not have it." }));

export default defineConfig([
  globalIgnores(["mobile/dist", "mobile/android", "mobile/ios", "**/.expo"]),
  js.configs.recommended,
  { ignores: ["mobile/**", "rules/**"], languageOptions: { globals: globals.node } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  { files: ["mobile/**"], extends: [expo] },
  { files: ["mobile/*.js", "mobile/plugins/**"], languageOptions: { globals: globals.node } },
  {
    files: ["mobile/**/*.test.js", "mobile/test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { rules: { eqeqeq: ["error", "always", { null: "ignore" }], "prefer-const": "error" } },
  {
    files: ["mobile/App.js", "mobile/src/**", "rules/**"],
    ignores: ["**/*.test.js"],
    rules: { "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  layerRules("mobile/src", APP_LAYERS),
  layerRules("server", SERVER_LAYERS),
]);
