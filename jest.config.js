const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@dr.pogodin',
  '@gorhom',
  '@maplibre',
  '@reduxjs',
  '@sayem314',
  'clipper2-ts',
  'flatbush',
  'flatqueue',
  'immer',
  'kdbush',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
  'yocto-queue',
];

/** Runs the app's code against the real react-native package. Vitest runs everything else. */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/mobile'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./mobile/babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  moduleNameMapper: {
    // Metro uses this library's source, and its CommonJS build breaks its worklets.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // axios's React Native build needs XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.ts'],
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
};
