import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  globalIgnores(['web', 'app/dist', 'app/.expo', '.data']),
  js.configs.recommended,
  { ignores: ['app/**'], languageOptions: { globals: globals.node } },
  // Browser tests and benchmarks pass functions to the page, where these globals exist.
  { files: ['e2e/**', 'bench/app.js'], languageOptions: { globals: globals.browser } },
  { files: ['app/**/*.js'], extends: [expo], languageOptions: { globals: globals.node } },
  { files: ['app/**/__tests__/**', 'app/test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
]);
