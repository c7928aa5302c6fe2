const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules. */
const TRANSFORMED_PACKAGES = ['@neaps', 'd3-', 'internmap', 'kdbush', 'supercluster'];
const [untransformedPackages, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  // The package exports only an `import` condition, which Jest does not resolve.
  moduleNameMapper: {
    '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor/dist/index.js',
  },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    untransformedPackages.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
