const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [sourcePattern, [transformer, options]] = Object.entries(
    preset.transform,
  ).find(([, transform]) => transform[0] === "babel-jest");
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    testEnvironment: "<rootDir>/test/support/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/support/setUp.js"],
    // Named outright, so that it also covers rules/ and testing/, which lie outside the app.
    transform: {
      [sourcePattern]: [
        transformer,
        { ...options, configFile: require.resolve("./babel.config.js") },
      ],
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@noble))",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
};

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 60_000,
};
