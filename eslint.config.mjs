import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**', 'mobile/test/**'];
const WORKSPACES = ['core', 'reader', 'backend', 'mobile', 'dev'];

/** Imports point down the list of workspaces only, and by package name. */
function mayImport(files, allowed, { ignores = [], patterns = [] } = {}) {
  const barred = WORKSPACES.filter((name) => !allowed.includes(name));
  const layers = [
    {
      regex: `^@billetwise/(${barred.join('|')})(/|$)`,
      message: `Only these may be imported here: ${allowed.join(', ') || 'none'}.`,
    },
    {
      regex: '^(\\.\\./)+((dev|test|bench)/|(core|reader|backend|mobile)/src)',
      message: 'Source does not reach into another folder of the repository.',
    },
  ];
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [...layers, ...patterns] }] },
  };
}

const notOnHermes = [
  ...['toSorted', 'toSpliced', 'isWellFormed', 'isSubsetOf', 'symmetricDifference'].map((property) => ({ property })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
].map((rule) => ({ ...rule, message: 'Phones may lack this built-in.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'mobile/*-env.d.ts']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js', 'mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['mobile/src/**'],
    plugins: { 'react-hooks': hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['core/src/**', 'mobile/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...notOnHermes],
      'no-restricted-globals': ['error', 'Buffer', 'crypto'],
    },
  },
  mayImport(['core/src/**'], [], { patterns: [{ regex: '^(node:|react)', message: 'core is pure TypeScript.' }] }),
  mayImport(['reader/src/**'], ['core']),
  mayImport(['backend/src/**'], ['core']),
  mayImport(['backend/src/main.ts', 'backend/src/worker/**'], ['core', 'reader']),
  mayImport(['mobile/src/**'], ['core'], {
    patterns: [
      {
        regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
        allowTypeImports: true,
        message: 'The package root bundles everything in it: import one file.',
      },
    ],
  }),
);
