const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/__tests__/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/nativeModules.js'],
  // common/ takes its libraries from this app, as it does in a bundle.
  modulePaths: ['<rootDir>/node_modules'],
  // Under a phone preset axios picks a build whose requests never leave the process.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|paths-js))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

const nativeProjects = {
  displayName: 'native projects',
  testMatch: ['<rootDir>/plugins/__tests__/*.test.js'],
  transform: {},
};

module.exports = {
  projects: [project('ios'), project('android'), nativeProjects],
  globalSetup: '<rootDir>/test/startServer.js',
  globalTeardown: '<rootDir>/test/stopServer.js',
  testTimeout: 120000,
  maxWorkers: 2,
};
