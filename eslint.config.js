const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UNIT_TESTS = ['**/*.test.ts', '**/*.test.tsx'];
const APP = ['./index.ts', './App.tsx', './src'];

const forbidImports = (target, from) => ({ target, from });

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'dev/functions/lib/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: UNIT_TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports(
              [...APP, './core', './backend', './scripts', './plugins'],
              ['./dev', './test'],
            ),
            forbidImports('./core', ['./src', './backend']),
            forbidImports(APP, './backend'),
            // No figure that a seller sees is ever converted, so only the leaderboard has rates.
            forbidImports(
              [...APP, './backend', './core/*.ts', './core/!(leaderboard)/**'],
              './core/leaderboard/roughRates.ts',
            ),
            forbidImports('./backend', './src'),
            forbidImports('./dev/simulator', ['./core', './backend', './src']),
            forbidImports('./src/components', [
              './src/screens',
              './src/hooks',
              './src/stores',
              './src/services',
            ]),
            forbidImports('./src/hooks', './src/screens'),
            forbidImports(['./src/stores', './src/services'], ['./src/screens', './src/hooks']),
            forbidImports('./backend/src/routes', ['./backend/src/amazon', './backend/src/db']),
            forbidImports('./backend/src/services', './backend/src/routes'),
            forbidImports(
              ['./backend/src/amazon', './backend/src/db'],
              ['./backend/src/routes', './backend/src/services'],
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*'] }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**', 'core/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A string outside a Text component crashes on a phone.',
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'location',
        'navigator',
      ],
    },
  },
]);
