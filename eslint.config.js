import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each part may import only the parts after it.
const SERVER_LAYERS = [
  'commands',
  'import',
  'seed',
  'app.js',
  'routes',
  'http',
  'schemas',
  'services/reports',
  'services/books',
  'services/engine',
  'services/accounts',
  'db',
].map((part) => `server/src/${part}`);

const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'api',
  'offline',
  'utils',
  'i18n',
  'theme',
  'constants',
].map((part) => `app/src/${part}`);

const forbidImportsUpwards = (layers) =>
  layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1) }));

const zones = [
  ...forbidImportsUpwards(SERVER_LAYERS),
  ...forbidImportsUpwards(APP_LAYERS),
  { target: 'common', from: ['server', 'app'] },
  { target: 'app/src', from: 'server' },
  { target: 'server', from: 'app' },
];

export default defineConfig([
  globalIgnores(['web', 'app/dist', 'app/.expo', '.data']),
  js.configs.recommended,
  // In the app, Expo's configuration brings the import plugin.
  { ignores: ['app/**'], plugins: { import: importPlugin }, languageOptions: { globals: globals.node } },
  // Browser tests and benchmarks pass functions to the page, where these globals exist.
  { files: ['e2e/**', 'bench/app.js', 'bench/app/**'], languageOptions: { globals: globals.browser } },
  { files: ['app/**/*.js'], extends: [expo], languageOptions: { globals: globals.node } },
  { files: ['app/**/__tests__/**', 'app/test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
]);
