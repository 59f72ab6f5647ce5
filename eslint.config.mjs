import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

// A folder imports only from the rows below its own.
const APP_ORDER = [
  ['app'],
  ['pages'],
  ['features'],
  ['api'],
  ['store'],
  ['router'],
  ['device'],
  ['components'],
  ['hooks'],
  ['i18n', 'theme'],
  ['clock'],
];
const SERVICE_ORDER = [
  ['staff'],
  ['trips', 'receipts', 'account', 'operations'],
  ['safety'],
  ['commutes'],
  ['taxi', 'carpool', 'verification', 'profile'],
  ['tracking', 'money'],
  ['cases', 'notifications', 'user', 'places'],
  ['requests'],
];

const devAndTestCode = {
  regex: '^@humraah/(dev-|test|bench)|^(\\.\\./)+(dev|test|bench)/',
  message: 'Production code imports nothing from dev/ or test/. Let a dev entry hand it in.',
};
const wholePackages = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'Metro bundles the whole package. Import one piece, such as date-fns/format.',
};
const nativeModules = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sentry/*',
    'expo-audio',
    'expo-clipboard',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-linking',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'expo-task-manager',
    'react-native-maps',
  ],
  message: 'Native modules belong in frontend/src/device/. Use the Device that the app is given.',
};
const axios = { regex: '^axios$', message: 'Server calls belong in frontend/src/api/.' };
const pg = {
  regex: '^pg$',
  allowTypeImports: true,
  message: 'Only backend/src/dao/ talks to PostgreSQL.',
};
const daos = {
  regex: '/dao/',
  allowTypeImports: true,
  message: 'A route calls a service, and the service calls the dao.',
};
const tripDaos = {
  regex: '/dao/(taxi|ride|booking)-',
  message: 'Tracking and money know neither taxis nor carpools. Let the caller pass the facts in.',
};

const matchText = (pattern) =>
  `:matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`;

const sql = {
  selector: matchText(String.raw`/^\s*(SELECT\s|INSERT INTO|UPDATE \w+\s+SET|DELETE FROM)/`),
  message: 'SQL belongs in backend/src/dao/.',
};
const queries = { selector: 'CallExpression[callee.property.name="query"]', message: sql.message };
const colours = {
  selector: matchText(String.raw`/^(#[0-9a-f]{3,8}$|rgba?\(|hsla?\()/i`),
  message: 'Colours belong in frontend/src/theme/, which has a light and a dark value for each.',
};
const looseSpaces = {
  selector: 'JSXExpressionContainer > Literal[value=" "]',
  message: 'Outside a Text, even a space is an error on a phone.',
};
const environmentChecks = {
  selector: 'Identifier[name="__DEV__"], Literal[value="web"], Property[key.name="web"]',
  message: 'The app is the same everywhere. Let an entry point hand in what differs.',
};
// Jest's global `expect` has no types here, so no-floating-promises cannot see this mistake.
const unawaitedExpects = {
  selector:
    'ExpressionStatement > CallExpression:matches([callee.object.property.name=/^(rejects|resolves)$/], [callee.object.object.property.name=/^(rejects|resolves)$/])',
  message: 'Await this assertion, or the test ends before it is checked.',
};

/** ESLint replaces a rule's options rather than adding to them, so each area lists all its bans. */
function restrict(folder, { imports, syntax = [] }) {
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [devAndTestCode, ...imports] },
      ],
      'no-restricted-syntax': syntax.length > 0 ? ['error', ...syntax] : 'off',
    },
  };
}

/** Bans each folder under `root` from importing the folders in its own row or in a higher one. */
function keepOrder(root, rows) {
  return rows.flatMap((row, rowIdx) =>
    row.map((folder) => {
      const banned = rows
        .slice(0, rowIdx + 1)
        .flat()
        .filter((other) => other !== folder);
      const patterns = banned.map((other) => ({
        regex: `^(@/|(\\.\\./)+)${other}(/|$)`,
        message: `${folder}/ imports only from the folders below it. See eslint.config.mjs.`,
      }));
      return {
        files: [`${root}/${folder}/**/*.{ts,tsx}`],
        ignores: TESTS,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
      };
    }),
  );
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.maps/', 'screenshots/']),
  expo,
  {
    // TypeScript checks these, and ESLint would parse every dependency to check them again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          // Our workspaces are links to folders here, but they are imported like any package.
          pathGroups: [{ pattern: '@humraah/**', group: 'external' }],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    // These rules need type information, and between them they catch a missing `await`.
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: 'tsconfig.lint.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
    },
  },
  { files: TESTS, rules: { 'no-restricted-syntax': ['error', unawaitedExpects] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },

  {
    // Words come from the catalogues, so that they exist in Hindi too.
    files: ['frontend/src/**/*.tsx'],
    ignores: TESTS,
    rules: { 'react/jsx-no-literals': 'error' },
  },

  keepOrder('frontend/src', APP_ORDER),
  keepOrder('backend/src/service', SERVICE_ORDER),

  restrict('contract', { imports: [wholePackages, nativeModules, axios, pg] }),

  restrict('backend', { imports: [pg], syntax: [sql, queries] }),
  restrict('backend/src/{router,realtime}', { imports: [pg, daos], syntax: [sql, queries] }),
  restrict('backend/src/service/{tracking,money}', {
    imports: [pg, tripDaos],
    syntax: [sql, queries],
  }),
  restrict('backend/src/dao', { imports: [] }),

  restrict('frontend', { imports: [wholePackages, nativeModules], syntax: [environmentChecks] }),
  restrict('frontend/src', {
    imports: [wholePackages, nativeModules, axios],
    syntax: [environmentChecks, colours, looseSpaces],
  }),
  restrict('frontend/src/api', {
    imports: [wholePackages, nativeModules],
    syntax: [environmentChecks, colours],
  }),
  restrict('frontend/src/device', {
    imports: [wholePackages, axios],
    syntax: [environmentChecks, colours],
  }),
  restrict('frontend/src/theme', {
    imports: [wholePackages, nativeModules, axios],
    syntax: [environmentChecks],
  }),
);
