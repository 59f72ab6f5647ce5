const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/frontend', '<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|@gorhom|lucide-react-native))',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/frontend/src/$1',
      // The phone build needs a real XMLHttpRequest. Without one, requests resolve with no status.
      '^axios$': require.resolve('axios'),
    },
    testEnvironment: '<rootDir>/test/phone/environment.cjs',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/phone/harness/native-libraries.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/harness/strict-console.ts'],
  };
}

module.exports = {
  rootDir,
  projects: [projectFor('ios'), projectFor('android')],
  maxWorkers: 2,
  testTimeout: 60_000,
};
