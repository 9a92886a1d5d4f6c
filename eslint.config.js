import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// Each folder of the app may import only from those after it.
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

const layerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  files: [`mobile/src/${layer}/**`],
  ignores: ["**/*.test.js"],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${APP_LAYERS.slice(0, index + 1).join("|")})/`,
            message: "Imports point down the layers; see docs/architecture.md.",
          },
        ],
      },
    ],
  },
}));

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
  layerRules,
]);
