const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules. */
const TRANSFORMED_PACKAGES = ['supercluster', 'kdbush'];
const [untransformedPackages, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    untransformedPackages.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
