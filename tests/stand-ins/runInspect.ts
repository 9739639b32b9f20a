import { execFile } from 'node:child_process';
import type { StandIn } from './server';

/** Runs the inspect command against a forecast stand-in, as npm would when called from `folder`. */
export const runInspect = (forecast: StandIn, folder: string, ...args: string[]) =>
  new Promise<{ status: unknown; lines: unknown[]; stderr: string }>((resolve) => {
    const env = { ...process.env, INIT_CWD: folder, EXPO_PUBLIC_OPEN_METEO_URL: forecast.url, TZ: 'Asia/Kolkata' };
    execFile(process.execPath, ['--import', 'tsx', 'scripts/inspect.ts', ...args], { env }, (error, stdout, stderr) => {
      const lines = stdout.split('\n').filter(Boolean);
      resolve({ status: error?.code ?? 0, lines: lines.map((line) => JSON.parse(line)), stderr });
    });
  });
