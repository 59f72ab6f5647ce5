const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** Every test runs as Android. These also run as iOS, so list here what branches on the platform. */
const ALSO_ON_IOS = [
  '<rootDir>/test/phone/acceptance/*.test.tsx',
  '<rootDir>/test/phone/driver/background-permission.test.tsx',
  '<rootDir>/test/phone/money/paying.test.tsx',
  '<rootDir>/frontend/src/{components,device}/**/*.test.ts?(x)',
];

/**
 * Our own code, React Native and Expo go through Babel, as they do for a phone. These libraries
 * need nothing from it, and SWC compiles their thousand files in a tenth of the time.
 */
const PLAIN_LIBRARIES =
  '/node_modules/(@react-navigation|lucide-react-native|react-native-(gesture-handler|reanimated|screens|svg|zoom-toolkit))/.*\\.(m?js|tsx?)$';
const SWC_OPTIONS = { jsc: { transform: { react: { runtime: 'automatic' } } } };

function projectFor(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/frontend', '<rootDir>/test/phone'],
    testMatch,
    transform: { [PLAIN_LIBRARIES]: ['@swc/jest', SWC_OPTIONS], ...preset.transform },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|@gorhom|lucide-react-native))',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-paper/lib/commonjs/.*\\.js$',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/frontend/src/$1',
      // The phone build needs a real XMLHttpRequest. Without one, requests resolve with no status.
      '^axios$': require.resolve('axios'),
    },
    // A global is slow to look up in Jest's sandbox. Passing these in makes drawing a third quicker.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect'],
    testEnvironment: '<rootDir>/test/phone/environment.cjs',
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/test/phone/harness/native-libraries.ts',
      '<rootDir>/test/phone/harness/stores.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phone/harness/strict-console.ts'],
  };
}

module.exports = {
  rootDir,
  projects: [projectFor('android', ['**/*.test.ts?(x)']), projectFor('ios', ALSO_ON_IOS)],
  maxWorkers: '100%',
  // Jest keeps some memory from every file, so a worker is replaced before it runs out.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 60_000,
};
