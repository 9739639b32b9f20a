const js = require('@eslint/js');
const i18next = require('eslint-plugin-i18next');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Top to bottom. A folder imports only from the rows below its own. */
const LAYERS = [
  ['components'],
  ['hooks'],
  ['stores'],
  ['startup'],
  ['services'],
  ['api', 'storage', 'device'],
  ['utils'],
  ['lib'],
  ['constants', 'locales'],
];
const BEHIND_HOOKS = ['startup', 'services', 'api', 'storage', 'device'];
const PHONE = ['react', 'react-*', '@react-native*/*', 'expo', 'expo-*', '@expo/*'];

const folders = (names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'This import runs against the layers; see docs/architecture.md.',
});
const packages = (names, message) => ({ group: [...names, '!./*', '!../*'], message });

function forbiddenIn(folder, row) {
  const above = LAYERS.slice(0, row + 1)
    .flat()
    .filter((name) => name !== folder);
  const patterns = folder === 'components' ? [folders(BEHIND_HOOKS)] : [folders(above)];
  if (folder === 'lib')
    patterns.push(packages([...PHONE, 'axios', 'zustand', 'i18next'], 'The rules are pure.'), folders(['locales']));
  if (['services', 'api', 'utils'].includes(folder)) patterns.push(packages(PHONE, 'This folder runs in plain Node.'));
  return patterns;
}

const WHOLE_LIBRARIES = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import one part, or all of it is bundled.',
}));

const importRules = [
  { files: ['app/**'], patterns: [folders(BEHIND_HOOKS)] },
  ...LAYERS.flatMap((row, i) =>
    row.map((folder) => ({ files: [`src/${folder}/**`], patterns: forbiddenIn(folder, i) })),
  ),
].map(({ files, patterns }) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns, paths: WHOLE_LIBRARIES }] },
}));

const HERMES_LACKS = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|withResolvers|isWellFormed|toWellFormed)$/]',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat|Segmenter)$/]',
  },
  {
    selector:
      'MemberExpression[object.name="AbortSignal"], CallExpression > MemberExpression[property.name="throwIfAborted"]',
  },
].map((rule) => ({ ...rule, message: 'Hermes or React Native lacks this.' }));

const RAW_STYLE = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]' },
  { selector: 'Property[key.name=/^(fontSize|fontWeight|fontFamily|letterSpacing|lineHeight)$/] > Literal' },
  { selector: 'Property[key.name=/^(margin|padding|gap|rowGap|columnGap)|Radius$/] > Literal[raw=/^[1-9]/]' },
].map((rule) => ({ ...rule, message: 'Use a token from constants/theme.' }));

const IMPURE = [
  {
    selector:
      'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  },
  { selector: 'MemberExpression[object.name="Math"][property.name="random"], Identifier[name=/^(setTimeout|fetch)$/]' },
].map((rule) => ({ ...rule, message: 'The rules take time and data as arguments.' }));

const syntax = (files, ...rules) => ({
  files,
  ignores: [...TESTS, 'src/constants/theme.ts'],
  rules: { 'no-restricted-syntax': ['error', ...rules.flat()] },
});

module.exports = tseslint.config(
  { ignores: ['dist/', '.cache/', '.expo/', 'ios/', 'android/', 'test-results/', 'expo-env.d.ts'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    files: ['{app,src,scripts,bench,plugins}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { i18next },
    rules: { 'no-console': 'error', 'i18next/no-literal-string': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  ...importRules,
  syntax(['{app,src}/**'], HERMES_LACKS, RAW_STYLE),
  syntax(['src/lib/**'], HERMES_LACKS, RAW_STYLE, IMPURE),
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
