import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Imports run down this list and never up it. */
const LAYERS = ['components', 'hooks', 'context', 'lib', 'constants'];
const ADAPTERS = ['src/lib/adapters/**'];

const folders = (names) => ({
  regex: `^\\..*/(${names.join('|')})(/|$)`,
  message: `Imports run one way: ${LAYERS.join(' → ')}. The server uses lib and constants only.`,
});
const above = (layer) => folders([...LAYERS.slice(0, LAYERS.indexOf(layer)), 'server']);
const react = { regex: '^react(-dom|-redux)?$', message: 'lib and constants hold no React.' };
const native = {
  regex: '^(react-native|expo|@react-native|@react-navigation|@expo)|/adapters/',
  message: 'Only src/lib/adapters touches native modules, and only providers and hooks use adapters.',
};
const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['dist', 'data', '.toolchain', '.import-cache', '.expo', 'ios', 'android']),
  js.configs.recommended,
  ts.configs.strict,
  { languageOptions: { globals: globals.node } },
  { files: ['*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['App.tsx', 'src/**'], ...reactHooks.configs.flat.recommended },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  ...['components', 'hooks', 'context'].map((layer) => forbid([`src/${layer}/**`], [above(layer)])),
  ...['lib', 'constants'].map((layer) => forbid([`src/${layer}/**`], [above(layer), react, native])),
  forbid(ADAPTERS, [above('lib'), react]),
  forbid(['server/**'], [folders(LAYERS.slice(0, 3)), native]),
);
