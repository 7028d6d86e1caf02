import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const MOBILE = './apps/mobile/src';
const SERVER = './apps/server/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'e2e/**', 'soak/**'];

/** Forbids the directories `targets` of `root` from importing its directories `sources`. */
function forbidImports(root, targets, sources) {
  return { target: targets.map((name) => `${root}/${name}`), from: sources.map((name) => `${root}/${name}`) };
}

const importZones = [
  { target: ['./apps', './packages'], from: ['./dev', './e2e', './bench', './soak'] },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: './apps/mobile' },
  forbidImports(MOBILE, ['app', 'features'], ['adapters']),
  forbidImports(MOBILE, ['sync'], ['adapters', 'features']),
  forbidImports(MOBILE, ['database', 'ui', 'services'], ['adapters', 'features', 'sync']),
  forbidImports(SERVER, ['features'], ['adapters']),
  forbidImports(
    SERVER,
    ['database', 'http', 'pages', 'pdf', 'services', 'sync', 'tasks', 'worker'],
    ['adapters', 'features'],
  ),
];

export default defineConfig(
  globalIgnores(['.cache', '**/.expo', 'apps/mobile/{android,ios}', 'screenshots', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/mobile/tsconfig.json', 'dev/phone/tsconfig.json', 'dev/preview/tsconfig.json'],
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // Kysely's expression builder and our service objects are made to be destructured.
      '@typescript-eslint/unbound-method': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'never',
          groups: ['builtin', 'external', 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/{preview,fakes}/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import from lucide-react-native/icons/<name>: the index adds 2 MB.',
        },
      ],
    },
  },
  {
    // What the types declare, and Node and the preview have, but Hermes lacks. tsconfig.hermes.json covers the rest.
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: [...TEST_FILES, 'packages/domain/src/testing/**'],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'FinalizationRegistry', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='uuid'] > ImportSpecifier[imported.name=/^v[1467]$/]",
          message: 'Hermes has no `crypto`, which a random UUID needs. Use the injected `createId`.',
        },
      ],
    },
  },
  {
    files: ['packages/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo', 'expo-*', 'kysely'] }] },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',

      'import-x/no-restricted-paths': 'off',
    },
  },
);
