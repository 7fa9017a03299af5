const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "fast-check",
  "p-queue",
  "p-timeout",
  "pretty-bytes",
  "pure-rand",
];

module.exports = {
  preset: "jest-expo/ios",
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  testMatch: ["**/__tests__/*.test.ts?(x)"],
  resolver: "react-native-reanimated/jest/resolver",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
  setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts"],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  // The first render in a file also transforms React Native's modules.
  testTimeout: 120_000,
  watchman: false,
};
