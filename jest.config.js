// Packages that publish only ES modules or untranspiled source, as name prefixes.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'color',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    // Babel loads these two itself, so transforming them would recurse.
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, roots) {
  return {
    ...sharedConfig,
    displayName,
    testEnvironment: 'node',
    // A global lookup in Jest's sandbox makes color math several times slower.
    sandboxInjectedGlobals: ['Math'],
    testMatch: roots.map(root => `<rootDir>/${root}/**/*.test.{js,jsx}`),
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,acceptance}/**/*.test.{js,jsx}'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  };
}

module.exports = {
  // The first render of a file transforms most of React Native on a cold cache.
  testTimeout: 60_000,
  projects: [
    createNodeProject('core', ['packages/core', 'web']),
    createNodeProject('dev', ['dev', 'scripts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
