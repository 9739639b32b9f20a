import { isDeepStrictEqual } from 'node:util';
import { createPhoneStore, type PhoneStore } from '@tests/support/phoneStore';
import {
  aRide,
  aRoute,
  aStart,
  backupOf,
  backupText,
  checkpointAt,
  contentsOf,
  fileOf,
  launch,
  NOON_MS,
  ridePoints,
} from '@tests/support/stored';
import { codeOf } from '@/lib/failure';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { Storage } from './storage';

const TWO_PIECES = 2001;
const IMPERIAL = { ...DEFAULT_SETTINGS, units: 'imperial' as const };
let phone: PhoneStore;
let backup: string;

beforeAll(async () => {
  phone = createPhoneStore();
  const storage = launch(phone);
  await storage.routes.save(aRoute('a', TWO_PIECES));
  await storage.routes.save(aRoute('long', 3, { outline: '1,1 '.repeat(300) }));
  await storage.rides.save(aRide('r'));
  await storage.settings.write(DEFAULT_SETTINGS);
  await storage.journal.open({ start: aStart('open'), route: aRoute('a') });
  await storage.journal.write('open', ridePoints(61), checkpointAt(61));
  await storage.journal.write('open', ridePoints(70), checkpointAt(70));
  backup = await backupText(async (other) => {
    await other.routes.save(aRoute('a', 5));
    await other.routes.save(aRoute('long', 4));
    await other.rides.save(aRide('s'));
    await other.settings.write(IMPERIAL);
  }, NOON_MS + 1);
});

const restore = (storage: Storage) => backupOf(storage).restore(fileOf(backup));
const laterStart = { ...aStart('next'), startedAt: '2026-06-02T12:00:00.000Z' };

const CHANGES: Record<string, (storage: Storage) => Promise<unknown>> = {
  save: ({ routes }) => routes.save(aRoute('b', TWO_PIECES)),
  'saving a ride': ({ rides }) => rides.save(aRide('s')),
  replace: ({ routes }) => routes.save(aRoute('a', TWO_PIECES + 1)),
  rename: ({ routes }) => routes.update('a', (route) => ({ ...route, name: 'New' })),
  'a change that shortens a long head': ({ routes }) => routes.update('long', (route) => ({ ...route, outline: '' })),
  delete: ({ routes }) => routes.remove('a'),
  'a change of settings': ({ settings }) => settings.write(IMPERIAL),
  restore,
  'opening a ride': ({ journal }) => journal.open({ start: laterStart, route: aRoute('a') }),
  'writing a ride': ({ journal }) => journal.write('open', ridePoints(200), checkpointAt(200)),
  'closing a ride': ({ journal }) => journal.close('open'),
};

async function outcomeOf(change: (storage: Storage) => Promise<unknown>) {
  const store = createPhoneStore({ data: phone.data });
  await change(launch(store));
  return { writes: store.writes, keys: store.data.size, contents: await contentsOf(launch(store)) };
}

describe.each(['refuseWrite', 'dieAtWrite'] as const)('%s at each step in turn', (fail) => {
  test.each(Object.keys(CHANGES))('%s gives the new state, or fails and leaves the old one', async (name) => {
    const [before, after] = [await outcomeOf(async () => {}), await outcomeOf(CHANGES[name])];
    expect(isDeepStrictEqual(before.contents, after.contents)).toBe(false);

    for (let nth = 1; nth <= after.writes; nth++) {
      const store = createPhoneStore({ data: phone.data });
      const storage = launch(store);
      store[fail](nth);
      const code = await CHANGES[name](storage).then(() => 'done', codeOf);
      expect(['done', 'saveFailed']).toContain(code);
      const expected = code === 'done' ? after : before;
      const holds = async (view: Storage) => isDeepStrictEqual(await contentsOf(view), expected.contents);
      const whileFailing = await holds(storage);

      store.heal();
      await launch(store).sweep();
      const [afterLaunch, keys] = [await holds(launch(store)), store.data.size];
      expect({ nth, whileFailing, afterLaunch, keys }).toEqual({
        nth,
        whileFailing: true,
        afterLaunch: true,
        keys: expected.keys,
      });
    }
  });

  test('Delete all says that it failed, leaves whole records only, and can be repeated', async () => {
    for (let nth = 1; nth <= phone.data.size; nth++) {
      const store = createPhoneStore({ data: phone.data });
      store[fail](nth);
      await expect(launch(store).wipe()).rejects.toMatchObject({ code: 'saveFailed' });
      store.heal();
      const { unreadable, open } = await contentsOf(launch(store));
      expect(unreadable).toEqual([]);
      expect(open?.points.length ?? 70).toBe(70);
      await launch(store).wipe();
      expect(store.data.size).toBe(0);
    }
  });
});

describe('a restore that is committed but cannot be moved into place', () => {
  async function stuck() {
    const store = createPhoneStore({ data: phone.data });
    const { setItem } = store;
    store.setItem = (key, value) => (key.includes('library/head/') ? Promise.reject(new Error()) : setItem(key, value));
    await restore(launch(store));
    return { store, free: () => void (store.setItem = setItem) };
  }

  test('can be changed and deleted from, and the changes last', async () => {
    const { store, free } = await stuck();
    await launch(store).routes.remove('a');
    await launch(store).routes.update('long', (route) => ({ ...route, starred: true }));
    free();
    expect((await contentsOf(launch(store))).routes).toEqual([aRoute('long', 4, { starred: true })]);
  });

  test('goes with Delete all', async () => {
    const { store } = await stuck();
    await launch(store).wipe();
    expect(store.data.size).toBe(0);
  });
});

test('a write that lands but reports failure leaves a whole record', async () => {
  const store = createPhoneStore({ data: phone.data });
  const { setItem } = store;
  store.setItem = async (key, value) => {
    await setItem(key, value);
    if (key.includes('head/')) throw new Error();
  };
  await expect(launch(store).routes.save(aRoute('a', 5))).rejects.toMatchObject({ code: 'saveFailed' });
  expect(await launch(store).routes.load('a')).toEqual(aRoute('a', 5));
});
