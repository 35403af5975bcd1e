const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  '@rnmapbox',
  'react-redux',
  'immer',
  'flatbush',
  'flatqueue',
  'polylabel',
  'tinyqueue',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/datasets/'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: ['<rootDir>/**/*.test.tsx'],
    },
    { ...sharedOptions, displayName: 'datasets', testMatch: ['<rootDir>/test/datasets/**/*.test.ts'] },
  ],
};
