const ESM_ONLY_PACKAGES = ['kysely', 'lucide-react-native', '@shopify/flash-list', 'uuid'];

module.exports = {
  // The first test of a run transforms every route.
  testTimeout: 240_000,
  maxWorkers: 2,
  // A worker ends with a heap of about 1.5 GB, which a loaded machine can take longer than the default 500 ms to free.
  workerGracefulExitTimeout: 3000,
  projects: ['ios', 'android'].map(defineProject),
};

function defineProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/environment.js',
    setupFiles: ['<rootDir>/test/setup.js'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`), ...otherPatterns],
  };
}
