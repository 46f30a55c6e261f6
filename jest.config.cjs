const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that ship ES modules, JSX, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  'phosphor-react-native',
];

function createProject(platform) {
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['apps/mobile/src', 'tests/acceptance'],
    testMatch: ['<rootDir>/apps/mobile/src/**/*.test.tsx', '<rootDir>/tests/acceptance/*.test.ts'],
    testEnvironment: './tests/jest/NetworkEnvironment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '/node_modules/@?firebase/': './tests/jest/esbuildTransformer.cjs',
      [SOURCE_PATTERN]: babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: [
      'expo-router/testing-library',
      '@shopify/flash-list/jestSetup',
      './tests/jest/setup.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The acceptance tests set the backend's only clock, so they cannot run in parallel.
  maxWorkers: 1,
  testTimeout: 180_000,
  // The last test's connections to the emulators can take more than the default 1 s to close.
  openHandlesTimeout: 10_000,
};
