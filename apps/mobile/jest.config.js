const iosPreset = require("jest-expo/ios/jest-preset");

const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "color",
  "standard-navigation",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: "<rootDir>/testing/environment.js",
    setupFilesAfterEnv: ["<rootDir>/testing/native-mocks.js", "<rootDir>/testing/reset-state.ts"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
      ...iosPreset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  // Only tests that render components can differ between the platforms.
  projects: [createProject("ios", ["**/*.test.ts?(x)"]), createProject("android", ["**/*.test.tsx"])],
  // The first render of a cold run transforms every route's modules.
  testTimeout: 120_000,
};
