/** Packages with native code, and the file in testing/phone/ that stands in for each. */
const DOUBLES = {
  '@react-native-async-storage/async-storage': 'asyncStorage',
  '@react-native-community/datetimepicker': 'datePicker',
  'expo-constants': 'constants',
  'expo-crypto': 'crypto',
  'expo-network': 'network',
  'expo-secure-store': 'secureStore',
  'expo-sqlite': 'sqlite',
  'expo-web-browser': 'webBrowser',
};

/** Packages that ship as source or as ES modules only, by the start of their name. */
const NEED_BABEL = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'redux',
  'standard-navigation',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  testMatch: ['**/*.phone.test.js'],
  testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.'] : [],
  resolver: '<rootDir>/testing/phone/resolver.cjs',
  transformIgnorePatterns: [
    `/node_modules/(?!${NEED_BABEL.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    ...Object.fromEntries(
      Object.entries(DOUBLES).map(([name, file]) => [`^${name}$`, `<rootDir>/testing/phone/${file}.js`]),
    ),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.js'],
});

// The first test of a file also compiles every screen that it opens.
module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
