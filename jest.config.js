import preset from 'jest-expo/jest-preset.js';

const SOURCES = '\\.[jt]sx?$';
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@noble/hashes',
  'p-limit',
  'yocto-queue',
  'd3-',
  'internmap',
];

export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/phone'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/lib/module',
  },
  transform: {
    // Jest cannot run `import()`, which Metro handles in the app.
    [SOURCES]: [
      'babel-jest',
      { ...preset.transform[SOURCES][1], plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
    // d3 ships only .mjs files, which the preset does not transform.
    '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-[a-z]+/plugin/',
  ],
  // Looking a global up in Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
  testTimeout: 60_000,
};
