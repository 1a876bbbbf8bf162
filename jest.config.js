// Keeps React Native's fetch, so that axios and Socket.IO reach a real server from app tests.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// A zone that is neither UTC nor a test company's, so that a local-time mistake shows.
process.env.TZ = "America/Los_Angeles";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "react-redux",
  "react-error-boundary",
  "standard-navigation",
  "supercluster",
  "kdbush",
  "color",
];

const sharedOptions = {
  roots: ["apps", "packages", "test", "dev"],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      transform: {
        "\\.[jt]s$": [
          "babel-jest",
          {
            presets: ["@babel/preset-typescript"],
            plugins: ["@babel/plugin-transform-modules-commonjs"],
          },
        ],
      },
    },
    {
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      setupFilesAfterEnv: ["<rootDir>/test/support/app/setupJest.ts"],
    },
  ],
};
