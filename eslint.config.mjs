import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Imports run down this list and never up it. */
const LAYERS = ['components', 'hooks', 'context', 'lib', 'constants'];
const ADAPTERS = ['src/lib/adapters/**'];

/** The same holds for these folders of lib. */
const MUSIC_LAYERS = ['playback', 'practice', 'timeline'];

const folders = (names) => ({
  regex: `^\\..*/(${names.join('|')})(/|$)`,
  message: `Imports run one way: ${LAYERS.join(' → ')}. The server uses lib and constants only.`,
});
const above = (layer) => folders([...LAYERS.slice(0, LAYERS.indexOf(layer)), 'server']);
const aboveInMusic = (layer) => ({
  regex: `^\\.\\./(.*/)?(${MUSIC_LAYERS.slice(0, MUSIC_LAYERS.indexOf(layer)).join('|')})/`,
  message: `Imports run one way: ${MUSIC_LAYERS.join(' → ')}.`,
});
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

/** Every other folder of server/ is a subject, so a new one is held to the rules without being listed. */
const PLUMBING = ['storage', 'http'];
const COMMANDS = ['importer', 'cli'];
const SUBJECTS = readdirSync(`${import.meta.dirname}/server`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && ![...PLUMBING, ...COMMANDS, 'scores'].includes(entry.name))
  .map(({ name }) => name);

const serverParts = (names, message, start = '(\\.\\./)+(server/)?') => ({
  regex: `^${start}(${names.join('|')})(/|$)`,
  message,
});
const ABOVE_SUBJECTS = ['main', 'app', ...COMMANDS];
const NO_SUBJECT = 'Only main.ts and app.ts join the subjects. Take what you need as an interface from contracts.ts.';
const noSubject = (start) => serverParts([...SUBJECTS, ...ABOVE_SUBJECTS], NO_SUBJECT, start);
const noHttpOrDatabase = {
  regex: `^(@?fastify|kysely|pg$|better-sqlite3|node:http)|^(\\.\\./)+(${PLUMBING.join('|')}|contracts)(/|$)`,
  message: 'scores/ takes a file in and gives pages and music out, with no HTTP and no database.',
};
const inServer = (files, ...patterns) =>
  forbid([`server/${files}`], [folders(LAYERS.slice(0, 3)), native, ...patterns]);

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
  ...MUSIC_LAYERS.slice(1).map((layer) =>
    forbid([`src/lib/${layer}/**`], [above('lib'), react, native, aboveInMusic(layer)]),
  ),
  forbid(ADAPTERS, [above('lib'), react]),
  inServer('*.ts', noSubject('\\./')),
  inServer('{main,app}.ts'),
  inServer('cli/**'),
  inServer('importer/**', serverParts(['main', 'app', 'cli'], 'The commands use the importer, not the reverse.')),
  inServer('scores/**', noSubject(), noHttpOrDatabase),
  ...PLUMBING.map((folder) => inServer(`${folder}/**`, noSubject())),
  ...SUBJECTS.map((subject) =>
    inServer(
      `${subject}/**`,
      serverParts([...SUBJECTS.filter((other) => other !== subject), ...ABOVE_SUBJECTS], NO_SUBJECT),
    ),
  ),
);
