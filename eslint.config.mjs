import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const HERMES_MESSAGE = 'Hermes lacks this, and the type check does not know.';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

function restrictImports(files, ...patterns) {
  const paths = [{ name: 'arktype', importNames: ['type'], message: 'Import the configured one from domain/values.' }];
  const standIns = { group: ['**/dev/**', '**/testing/**'], message: 'Entry points pass stand-ins in.' };
  return {
    files,
    ignores: [...TEST_FILES, 'packages/domain/src/values/schemas.ts'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [standIns, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'apps/mobile/{android,ios}']),
  expoConfig,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise. Without await, the test cannot fail.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc' }, groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'] },
      ],
      // The type check and knip cover these, much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // A schema and its inferred type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'Temporal'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync', 'formatToParts', 'formatRange'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['apps/*/src/**', 'packages/**/*.ts']),
  restrictImports(['apps/server/src/infrastructure/**'], {
    group: ['**/modules/**'],
    message: 'Imports point downwards.',
  }),
  restrictImports(['apps/server/src/modules/!(sync)/**'], {
    group: ['../moderation/*', '../privacy/*', '../sync/*'],
    message: 'These areas sit on top, and no area imports them.',
  }),
  restrictImports(['apps/mobile/src/{data,device,i18n,ui}/**'], {
    group: ['**/features/**'],
    message: 'Imports point downwards.',
  }),
);
