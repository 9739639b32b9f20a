import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

/** Runs Expo's command line with no account, telemetry or version look-ups, and exits if it fails. */
export function expo(args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function buildWeb(folder: string, env?: Record<string, string>): void {
  expo(['export', '--platform', 'web', '--output-dir', folder], env);
  // Many static servers answer an unknown path with this page, which lets a link to any screen load the app.
  copyFileSync(join(folder, 'index.html'), join(folder, '404.html'));
}
