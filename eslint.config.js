import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Imports point one way: dev and tests, then apps and gateway, then core. */
const IMPORT_ZONES = [
  { target: './packages', from: ['./apps', './gateway', './dev', './tests', './benchmarks'] },
  { target: ['./apps', './gateway'], from: ['./dev', './tests', './benchmarks'] },
  { target: './apps/mobile', from: ['./apps/functions', './gateway'] },
  { target: './apps/functions', from: ['./apps/mobile', './gateway'] },
  { target: './gateway', from: './apps' },
  { target: './dev', from: ['./tests', './benchmarks'] },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/.data', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    // Metro does not remove unused exports from the phone's bundle.
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'phosphor-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single function or icon by its subpath.',
          })),
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/mobile/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
);
