const ES_MODULES = [
  '(@[^/]+/)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'lucide-react-native',
  '@mapbox',
  'cheap-ruler',
  'polylabel',
  'tinyqueue',
  'p-limit',
  'yocto-queue',
  'd3-',
  'internmap',
];

const shared = {
  rootDir: __dirname,
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
  // Globals are slow to reach in Jest's sandbox, and the import uses these for every vertex.
  sandboxInjectedGlobals: ['Math', 'Number'],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{lib,adapters,services}/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/uiLibraries.js',
      ],
      testMatch: ['<rootDir>/test/{phone,screens}/*.test.{ts,tsx}'],
    },
  ],
};
