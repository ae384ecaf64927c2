const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'dayjs/esm',
  'suncalc',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  // The preset's caller, with the React Compiler switched on as it is in the app.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform: 'ios', supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro resolves this package to its sources, where Babel compiles its worklets.
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
  },
};
