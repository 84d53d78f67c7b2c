const nodeProject = {
  displayName: "node",
  testMatch: ["<rootDir>/{packages,scripts}/**/*.test.ts"],
  transform: { "\\.[jt]s$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  transformIgnorePatterns: ["/node_modules/(?!stemmer/)"],
};

const UNTRANSPILED_PACKAGES = "react-native|@react-native|expo|@expo|standard-navigation|stemmer";

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/apps/mobile/**/*.test.{ts,tsx}", "<rootDir>/dev/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/apps/mobile/test/setup.tsx"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

export default {
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
  passWithNoTests: false,
  // The first screen test of a run also pays for transforming React Native.
  testTimeout: 120_000,
};
