import { spawnSync } from 'node:child_process';

function rulesBrokenBy(path: string, code: string) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', path, '--format', 'json'],
    { input: code },
  );
  return JSON.parse(stdout.toString())[0].messages.map(({ ruleId, line }) => `${line} ${ruleId}`);
}

test('lint keeps the rules pure, and away from what Hermes lacks', () => {
  const code = [
    "import 'react';",
    "import '@/storage/storage';",
    'export const now = Date.now();',
    'export const sorted = [2, 1].toSorted();',
  ];
  expect(rulesBrokenBy('src/lib/example.ts', code.join('\n'))).toEqual([
    '1 no-restricted-imports',
    '2 no-restricted-imports',
    '3 no-restricted-syntax',
    '4 no-restricted-syntax',
  ]);
});

test('lint keeps screens to hooks, theme tokens and translated strings', () => {
  const code = [
    "import '@/device/files';",
    "export const ink = '#fff';",
    'export const box = { padding: 7 };',
    'export const Hello = <p>Hello there</p>;',
  ];
  expect(rulesBrokenBy('src/components/Example.tsx', code.join('\n'))).toEqual([
    '1 no-restricted-imports',
    '2 no-restricted-syntax',
    '3 no-restricted-syntax',
    '4 i18next/no-literal-string',
  ]);
});
