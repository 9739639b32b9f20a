import { randomUUID } from 'node:crypto';
import type { IncomingFile } from '@/device/types';
import type { RidePoint, Session } from '@/lib/ride/session';
import { OPEN_PLAN, type Route } from '@/lib/track/route';
import { createBackup } from '@/services/backup';
import { createStorage, type Storage } from '@/storage/storage';
import type { Checkpoint } from '@/storage/types';
import { createPhoneStore, type PhoneStore } from './phoneStore';

export const NOON_MS = Date.UTC(2026, 5, 1, 12);

/** What a new launch of the app makes of the store. */
export const launch = (store: PhoneStore, nowMs = NOON_MS, namespace = 'wind') =>
  createStorage({ store, namespace, newId: randomUUID, now: () => nowMs });

/** All values are whole steps of the format, so that they come back exactly. */
const ridePointAt = (i: number): RidePoint => ({
  lat: (48_000_000 + 45 * i + (i % 7)) / 1e6,
  lon: (11_000_000 + 66 * i + (i % 11)) / 1e6,
  eleM: (5000 + (i % 300)) / 10,
  timeMs: NOON_MS + 1000 * i,
  speedMs: (650 + ((i * 37) % 100)) / 100,
  atM: 7 * i,
  part: Math.floor(i / 4000),
  headComponentMs: (((i * 13) % 80) - 40) / 100,
  windSpeedMs: 4.25,
  windFromDeg: 270,
  gustMs: 8.2,
  tempC: -1.5,
});

export const ridePoints = (count: number) => Array.from({ length: count }, (_, i) => ridePointAt(i));

export const aRoute = (id: string, count = 3, changes: Partial<Route> = {}): Route => ({
  id,
  name: `Route ${id}`,
  source: 'gpx',
  sourceRef: null,
  createdAt: '2026-06-01T12:00:00.000Z',
  distanceM: 7 * count,
  gainM: 30,
  lossM: 20,
  maxGradePct: 4,
  minGradePct: -3,
  hasElevation: true,
  outline: '0,0 10,10',
  starred: false,
  fueling: null,
  plan: OPEN_PLAN,
  points: ridePoints(count).map(({ lat, lon, eleM, timeMs }) => ({ lat, lon, eleM, timeMs })),
  ...changes,
});

export const aStart = (id: string) => ({
  id,
  routeId: null,
  routeName: null,
  direction: null,
  startedAt: '2026-06-01T12:00:00.000Z',
});

export const aRide = (id: string, count = 3): Session => ({
  ...aStart(id),
  endedAt: '2026-06-01T15:00:00.000Z',
  elapsedMs: 1000 * count,
  distanceM: 7 * count,
  avgSpeedMs: 7,
  wind: null,
  windAddedLater: false,
  points: ridePoints(count),
});

export const checkpointAt = (count: number): Checkpoint => ({
  tally: { elapsedMs: 1000 * count, movingMs: 1000 * count, distanceM: 7 * count, part: 0 },
  clockMs: NOON_MS + 1000 * count,
  routeAtM: null,
});

/** All that a rider could see. It throws if a listed record does not load. */
export async function contentsOf(storage: Storage) {
  const [routes, rides] = [await storage.routes.list(), await storage.rides.list()];
  const idsOf = (summaries: { id: string }[]) => summaries.map(({ id }) => id).sort();
  return {
    routes: await Promise.all(idsOf(routes.summaries).map(storage.routes.load)),
    rides: await Promise.all(idsOf(rides.summaries).map(storage.rides.load)),
    unreadable: [...routes.unreadable, ...rides.unreadable, ...(await storage.journal.unreadable())],
    open: await storage.journal.recover(),
    settings: await storage.settings.read(),
    stravaLink: await storage.stravaLink.read(),
  };
}

export function fileOf(content: string | Uint8Array): IncomingFile {
  const bytes = Buffer.from(content);
  return {
    name: null,
    size: bytes.length,
    read: () => Promise.reject(new Error('A backup is read in parts')),
    readPart: async (offset, length) => bytes.subarray(offset, offset + length),
    release() {},
  };
}

/** The backup service, and what became of the file that it writes. */
export function backupOf(storage: Storage) {
  const file = { text: '', fate: 'open' };
  const create = () => ({
    append: (text: string) => void (file.text += text),
    share: async () => void (file.fate = 'shared'),
    abandon: () => void (file.fate = 'abandoned'),
  });
  return { ...createBackup({ storage, files: { create }, clock: { now: () => NOON_MS } }), file };
}

/** The backup file of a phone that `fill` has set up. */
export async function backupText(fill: (storage: Storage) => Promise<unknown>, nowMs = NOON_MS) {
  const storage = launch(createPhoneStore(), nowMs);
  await fill(storage);
  const backup = backupOf(storage);
  await backup.export();
  return backup.file.text;
}
