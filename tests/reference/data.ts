import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** What independent readers make of a real file. */
interface Expected {
  file: string;
  outcome: string;
  points: number;
  first: number[];
  last: number[];
  distanceM: number;
  hasElevation: boolean;
  name: string | null;
  deviceAscentM: number;
  barometric: boolean;
}

export const readReference = (...path: string[]): Buffer => readFileSync(join(process.env.REFERENCE_DATA!, ...path));
export const bytesOf = (file: string) => new Uint8Array(readReference('routes', file));

export const FILES: Expected[] = JSON.parse(readReference('routes', 'expected.json').toString());
export const ROUTES = FILES.filter(({ outcome }) => outcome === 'route');
