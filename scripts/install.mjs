// Installs the dependencies if they are missing or out of date. It is plain JavaScript, since it runs before any are there.
import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

/** @type {(path: string) => number} */
const changedAt = (path) => (existsSync(path) ? statSync(path).mtimeMs : 0);

const installedAt = changedAt('node_modules/.package-lock.json');
// A packed tarball has no lock file.
const hasLock = existsSync('package-lock.json');

if (installedAt === 0 || installedAt + 5000 < changedAt('package-lock.json')) {
  const command = `npm ${hasLock ? 'ci' : 'install'} --include=dev --no-audit --no-fund`;
  // Its chatter goes to stderr, so that `inspect` and `bench` print nothing but their results.
  process.exit(spawnSync(command, { shell: true, stdio: ['ignore', 2, 2] }).status ?? 1);
}
