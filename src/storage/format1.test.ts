import { readFileSync } from 'node:fs';
import { createPhoneStore } from '@tests/support/phoneStore';
import { backupOf, contentsOf, fileOf, launch } from '@tests/support/stored';

// The fixtures are what phones hold. Every later version must open them as they are, so never write them anew.
const fixture = (extension: string) => readFileSync(require.resolve(`@tests/fixtures/format-1.${extension}`), 'utf8');

const ROUTE = {
  id: 'route-1',
  name: 'Großglockner "loop"',
  source: 'strava',
  sourceRef: 'strava:route:3141592653589793238',
  createdAt: '2026-05-30T08:00:00.000Z',
  distanceM: 48210.5,
  gainM: 1900,
  lossM: 1890,
  maxGradePct: 12,
  minGradePct: -11.5,
  hasElevation: true,
  outline: '0,0 50,100 100,20',
  starred: true,
  fueling: { carbsGPerH: 80, fluidMlPerH: 750, intervalMin: 15 },
  plan: { speedKmh: 18, stops: [{ atM: 20000, minutes: 30 }], onlyDirection: 'reverse' },
  points: [
    { lat: 47.074531, lon: 12.842503, eleM: 2504.3, timeMs: 1780128000000 },
    { lat: 47.08, lon: 12.85, eleM: null, timeMs: null },
    { lat: -33.9, lon: -70.000001, eleM: -2.5, timeMs: 0 },
  ],
};

const PLAIN_ROUTE = {
  ...ROUTE,
  id: 'route-2',
  source: 'generated',
  sourceRef: null,
  starred: false,
  fueling: null,
  plan: { speedKmh: null, stops: [], onlyDirection: null },
};

const NO_WIND = { headComponentMs: null, windSpeedMs: null, windFromDeg: null, gustMs: null, tempC: null };
const WIND = { headComponentMs: -3.25, windSpeedMs: 4, windFromDeg: 271, gustMs: 8.2, tempC: 14.5 };
const POINTS = [
  { lat: 48.14, lon: 11.58, eleM: null, timeMs: 1780315200000, speedMs: 0, atM: 0, part: 0, ...NO_WIND },
  { lat: 48.140063, lon: 11.5801, eleM: 520.4, timeMs: 1780315201000, speedMs: 7.05, atM: 10.2, part: 1, ...WIND },
];

const START = {
  routeId: 'route-1',
  routeName: 'Old name',
  direction: 'reverse',
  startedAt: '2026-06-01T12:00:00.000Z',
};

const RIDE = {
  ...START,
  id: 'ride-1',
  endedAt: '2026-06-01T13:00:00.000Z',
  elapsedMs: 3600000,
  distanceM: 25200,
  avgSpeedMs: 7,
  wind: {
    headPct: 20,
    crossPct: 30,
    tailPct: 50,
    avgHeadMs: -1.2,
    knownPct: 98,
    windSpeedMs: { min: 3, max: 5 },
    maxGustMs: 8.2,
    tempC: { min: 12, max: 14.5 },
  },
  windAddedLater: true,
  points: POINTS,
};

const OPEN_RIDE = {
  start: { ...START, id: 'ride-2' },
  route: ROUTE,
  points: POINTS,
  checkpoint: {
    tally: { elapsedMs: 2000, movingMs: 1000, distanceM: 10.2, part: 1 },
    clockMs: 1780315202000,
    routeAtM: 150,
  },
};

const SETTINGS = {
  units: 'imperial',
  windUnit: 'kn',
  assumedSpeedKmh: 28,
  lastDeparture: '2026-06-02T07:00:00.000Z',
  availability: { weekdays: [0, 6], fromHour: 7, toHour: 24, hasLights: true },
};

const STRAVA_LINK = { athleteId: '12345', connected: true, tokenExpiresAt: '2026-06-01T18:00:00.000Z' };

const LIBRARY = { routes: [ROUTE, PLAIN_ROUTE], rides: [RIDE], unreadable: [], settings: SETTINGS };

test('a store of format 1 opens, also after a sweep', async () => {
  const storage = launch(createPhoneStore({ data: Object.entries<string>(JSON.parse(fixture('json'))) }));
  await storage.sweep();
  expect(await contentsOf(storage)).toEqual({ ...LIBRARY, open: OPEN_RIDE, stravaLink: STRAVA_LINK });
});

test('a backup of format 1 restores', async () => {
  const storage = launch(createPhoneStore());
  await backupOf(storage).restore(fileOf(fixture('jsonl')));
  expect(await contentsOf(storage)).toEqual({ ...LIBRARY, open: null, stravaLink: null });
});
