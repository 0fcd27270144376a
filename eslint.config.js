import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { hermes } from './eslint.hermes.js';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    '.cache/',
    'test-results/',
    'apps/mobile/{ios,android,public}/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  hermes,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      // The type checker knows each platform's globals.
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|db|json)$'] }],
    },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}', '**/*.cjs', 'apps/mobile/*.js'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['apps/{mobile,console}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/ui/**', '**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Button', 'Alert'],
          message: 'Use the part in ui/: it follows the theme and the text size, on every platform.',
        },
      ],
    },
  },
);
