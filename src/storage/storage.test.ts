import { createPhoneStore, type PhoneStore } from '@tests/support/phoneStore';
import { aRide, aRoute, aStart, checkpointAt, contentsOf, launch, NOON_MS, ridePoints } from '@tests/support/stored';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { HOUR_MS } from '@/lib/time';
import type { PlaceForecast } from '@/lib/wind/weather';
import type { Storage } from './storage';

let store: PhoneStore;
let storage: Storage;
beforeEach(() => {
  store = createPhoneStore();
  storage = launch(store);
});

const keyWith = (part: string) => [...store.data.keys()].filter((key) => key.includes(part))[0];
const failure = (code: string) => ({ name: 'Failure', code });
const storedLength = () => [...store.data.values()].reduce((total, value) => total + value.length, 0);

describe('a shelf', () => {
  test('lists without reading a track', async () => {
    const { points, ...summary } = aRoute('a', 4500);
    expect(await storage.routes.save({ ...summary, points })).toEqual(summary);
    store.keysRead = [];
    expect(await storage.routes.list()).toEqual({ summaries: [summary], unreadable: [] });
    expect(store.keysRead.filter((key) => key.includes('piece'))).toEqual([]);
    expect((await storage.routes.load('a')).points).toEqual(points);
  });

  test('keeps apart ids that contain each other, and names in any script', async () => {
    const routes = ['1', '1/1', 'a/1'].map((id) => aRoute(id, 3, { name: '007 "峠" 🚲\n' }));
    for (const route of routes) await storage.routes.save(route);
    await storage.routes.remove('1');
    await storage.sweep();
    expect((await contentsOf(storage)).routes).toEqual(routes.slice(1));
  });

  test('says when a record is missing', async () => {
    await expect(storage.routes.load('a')).rejects.toMatchObject(failure('missing'));
    await expect(storage.routes.update('a', (route) => route)).rejects.toMatchObject(failure('missing'));
  });

  test('refuses a record that it could not read back, and keeps the old one', async () => {
    await storage.routes.save(aRoute('a'));
    for (const bad of [{ distanceM: NaN }, { outline: 'x'.repeat(300_000) }]) {
      await expect(storage.routes.save(aRoute('a', 9, bad))).rejects.toMatchObject(failure('saveFailed'));
    }
    expect(await storage.routes.load('a')).toEqual(aRoute('a'));
    expect(store.data.size).toBe(2);
  });

  test('loses nothing to changes at the same moment', async () => {
    await Promise.all([
      storage.routes.save(aRoute('a', 2001)),
      storage.sweep(),
      storage.routes.save(aRoute('b')),
      storage.routes.update('a', (route) => ({ ...route, name: 'New' })),
      storage.routes.update('a', (route) => ({ ...route, starred: true })),
      storage.routes.remove('b'),
      storage.routes.save(aRoute('c')),
    ]);
    expect((await contentsOf(storage)).routes).toEqual([
      aRoute('a', 2001, { name: 'New', starred: true }),
      aRoute('c'),
    ]);
  });

  test('gives back the space of a save that did not fit', async () => {
    store = createPhoneStore({ capacityBytes: 50_000 });
    await expect(launch(store).rides.save(aRide('r', 6000))).rejects.toMatchObject(failure('saveFailed'));
    expect(store.data.size).toBe(0);
  });
});

describe.each([
  ['cut short', 'damaged', (text: string) => text.slice(0, -9)],
  ['empty', 'damaged', () => ''],
  ['of the wrong shape', 'damaged', (text: string) => text.replace('"name"', '"nome"')],
  ['from a newer format', 'newerFormat', () => '{"v":2,"tracks":[]}'],
])('a value that is %s', (_, why, spoil) => {
  test('is reported by itself, and stays until it is removed', async () => {
    await storage.routes.save(aRoute('bad'));
    await storage.routes.save(aRoute('good'));
    const key = keyWith('head/route/bad');
    store.data.set(key, spoil(store.data.get(key)!));
    const before = new Map(store.data);

    expect(await contentsOf(storage)).toMatchObject({ routes: [aRoute('good')], unreadable: [{ id: 'bad', why }] });
    await expect(storage.routes.load('bad')).rejects.toMatchObject(failure(why));
    await expect(storage.routes.save(aRoute('bad'))).rejects.toMatchObject(failure(why));
    await expect(storage.routes.update('bad', (route) => route)).rejects.toMatchObject(failure(why));
    await storage.sweep();
    expect(store.data).toEqual(before);

    await storage.routes.remove('bad');
    expect([...store.data.keys()].filter((left) => left.endsWith('/bad'))).toEqual([]);
  });

  test('is never written over as settings', async () => {
    store.data.set('wind/library/settings', spoil('{"v":1,"value":{"name":1}}'));
    await expect(storage.settings.read()).rejects.toMatchObject(failure(why));
    await expect(storage.settings.write(DEFAULT_SETTINGS)).rejects.toMatchObject(failure(why));
    await storage.settings.remove();
    await storage.settings.write(DEFAULT_SETTINGS);
    expect(await storage.settings.read()).toEqual(DEFAULT_SETTINGS);
  });

  test('is a miss as outlooks', async () => {
    store.data.set('wind/cache/outlooks', spoil('{"v":1,"value":{"name":1}}'));
    expect(await storage.outlooks.read()).toBeNull();
    const outlooks = {
      a: { fetchedAtMs: 1, basis: '', glances: [null, { direction: null, windCostMin: 3, danger: 'ice' as const }] },
    };
    await storage.outlooks.write(outlooks);
    expect(await storage.outlooks.read()).toEqual(outlooks);
  });
});

test('a track with a piece altered or missing is damaged, not shorter', async () => {
  await storage.routes.save(aRoute('a', 2001));
  const key = keyWith('/1/a');
  store.data.set(key, store.data.get(key)!.replace('??', '?A'));
  await expect(storage.routes.load('a')).rejects.toMatchObject(failure('damaged'));
  store.data.delete(key);
  await expect(storage.routes.load('a')).rejects.toMatchObject(failure('damaged'));
});

test('a sweep leaves the keys of a newer format', async () => {
  store.data.set('wind/library/piece2/route/x/0/a', '…').set('wind/journal/page2/0/a', '…');
  await storage.sweep();
  expect(store.data.size).toBe(2);
});

test.each([
  ['every read', () => true],
  ['the read of one head', (key: string) => key.endsWith('head/route/a')],
])('a failure of %s is no empty library, and sweeps nothing', async (_, matches) => {
  await storage.routes.save(aRoute('a'));
  const before = new Map(store.data);
  store.failReads(matches);
  const { routes, sweep } = storage;
  for (const work of [routes.list, sweep, () => routes.load('a'), () => routes.save(aRoute('a', 9))]) {
    await expect(work()).rejects.toMatchObject(failure('readFailed'));
  }
  expect(store.data).toEqual(before);
});

describe('the forecast cache', () => {
  const hour = {
    windSpeedMs: 5.25,
    windFromDeg: 359,
    gustMs: 8.2,
    tempC: -14.5,
    feelsLikeC: null,
    rainProbPct: 10,
    rainMmH: 0.3,
    weatherCode: 61,
    isDay: false,
  };
  const place: PlaceForecast = {
    lat: 48.14,
    lon: -11.5,
    elevationM: null,
    firstHourMs: NOON_MS,
    fetchedAtMs: NOON_MS + 123,
    hours: [hour, null, { ...hour, windSpeedMs: 0, isDay: true }, { ...hour, isDay: null }],
  };
  const KEY = '48.14,-11.50';
  beforeEach(() => storage.forecasts.put([place]));

  test('gives back a forecast with its missing hours still missing', async () => {
    expect(await storage.forecasts.keys()).toEqual([KEY]);
    expect(await storage.forecasts.get(['1.00,1.00', KEY])).toEqual([null, place]);
  });

  test('keeps a forecast until its last hour is past', async () => {
    await storage.forecasts.prune(NOON_MS + 3 * HOUR_MS);
    expect(await storage.forecasts.keys()).toEqual([KEY]);
    await storage.forecasts.prune(NOON_MS + 4 * HOUR_MS);
    expect(await storage.forecasts.keys()).toEqual([]);
  });

  test('misses when an entry cannot be read', async () => {
    store.failReads();
    expect(await storage.forecasts.get([KEY])).toEqual([null]);
    store.heal();
    store.data.set(keyWith(KEY), '[1,{}]');
    expect(await storage.forecasts.get([KEY])).toEqual([null]);
  });
});

test('namespaces are apart, and Delete all empties only its own', async () => {
  const demo = launch(store, NOON_MS, 'demo');
  await demo.routes.save(aRoute('a', 9));
  const demoOnly = new Map(store.data);
  expect((await storage.routes.list()).summaries).toEqual([]);

  await storage.routes.save(aRoute('a'));
  await storage.rides.save(aRide('r'));
  await storage.journal.open({ start: aStart('open'), route: aRoute('a') });
  await storage.journal.write('open', ridePoints(5), checkpointAt(5));
  await storage.stravaLink.write({ athleteId: '1', connected: true, tokenExpiresAt: '2026-06-01T18:00:00.000Z' });
  await storage.outlooks.write({});
  expect((await storage.usedBytes()) + (await demo.usedBytes())).toBe(storedLength());

  store.data.set('wind/library/head/route/newer', '{"v":2}');
  await storage.sweep();
  await storage.wipe();
  await expect(storage.journal.write('open', ridePoints(9), checkpointAt(9))).rejects.toMatchObject(failure('missing'));
  expect(store.data).toEqual(demoOnly);
});

test('500 long routes and 1,000 three-hour rides fit, in values of under 256 KB', async () => {
  await storage.routes.save(aRoute('route#', 20_000));
  await storage.rides.save(aRide('ride#', 3 * 3600));
  // Copies of the stored values take the same room as saves, in a fraction of the time.
  const full = createPhoneStore();
  for (const [key, value] of store.data) {
    expect(Buffer.byteLength(value)).toBeLessThan(256_000);
    for (let copy = 0; copy < (key.endsWith('route#') ? 500 : 1000); copy++) {
      await full.setItem(key.replace('#', `${copy}`), key.includes('head/') ? value.replace('#', `${copy}`) : value);
    }
  }
  const { routes, rides } = launch(full);
  await rides.save(aRide('another'));
  expect([(await routes.list()).summaries.length, (await rides.list()).summaries.length]).toEqual([500, 1001]);
  expect((await rides.load('ride999')).points).toHaveLength(10_800);
});
