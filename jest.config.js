// Tests expect literal local times, in a zone that differs from UTC.
process.env.TZ = 'Europe/Andorra';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
  // The first render of a test file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|@gorhom|d3-|internmap|supercluster|kdbush))',
  ],
  // Metro bundles the library's source; its compiled build requires a native module at import.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest/setup.js'],
};
