import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts", "test/**"];
const MOBILE_SOURCE = "./apps/mobile/src";

/** Each layer imports only from the layers after it. */
const MOBILE_LAYERS = ["app", "features", "connected", "sync", "store", "platform", "shared"];
const FEATURES = ["auth", "technician", "coordinator", "admin", "settings"];

const importZones = [
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: `${MOBILE_SOURCE}/${layer}`,
    from: MOBILE_LAYERS.slice(0, index + 1).map((name) => `${MOBILE_SOURCE}/${name}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `${MOBILE_SOURCE}/features/${feature}`,
    from: `${MOBILE_SOURCE}/features`,
    except: [`./${feature}`],
  })),
  { target: ["./apps", "./packages"], from: ["./dev", "./test", "./bench"] },
  { target: "./packages", from: "./apps" },
  { target: "./apps/mobile", from: "./apps/server" },
  { target: "./apps/server", from: "./apps/mobile" },
];

export default defineConfig(
  { ignores: ["**/.output", "**/.expo", "apps/mobile/{android,ios}", "**/expo-env.d.ts"] },
  js.configs.recommended,
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommended],
    plugins: { "react-hooks": reactHooks },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["{apps,packages,dev,bench}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { "import/resolver": { node: { extensions: [".ts", ".tsx"] } } },
    rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
  },
  {
    // Code that runs on Hermes. Tests run on Node.js and would not reveal these gaps.
    files: ["apps/mobile/**/*.{ts,tsx}", "packages/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", { name: "crypto", message: "Use device.createId." }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it. Copy the array, then sort." },
        { property: "groupBy", message: "Hermes lacks it." },
        ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes lacks it.",
        })),
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "@react-native-async-storage/async-storage",
          importNames: ["default"],
          message: "The default store has no transactions. Use createAsyncStorage.",
        },
        { name: "react", importNames: ["useDeferredValue"], message: "It crashes FlashList." },
      ],
    },
  },
);
