import fc from 'fast-check';
import { createPhoneStore } from '@tests/support/phoneStore';
import { aRide, aRoute, backupOf, backupText, contentsOf, fileOf, launch, NOON_MS } from '@tests/support/stored';
import { codeOf } from '@/lib/failure';
import { DEFAULT_SETTINGS } from '@/lib/settings';

const SETTINGS = { ...DEFAULT_SETTINGS, assumedSpeedKmh: 31 };
const ROUTES = [aRoute('a', 3, { name: 'Col d’Izoard 🚲' }), aRoute('b', 2001)];
let text: string;

beforeAll(async () => {
  text = await backupText(async (storage) => {
    for (const route of ROUTES) await storage.routes.save(route);
    await storage.rides.save(aRide('r'));
    await storage.settings.write(SETTINGS);
    await storage.stravaLink.write({
      athleteId: 'athlete-77',
      connected: true,
      tokenExpiresAt: '2026-06-01T18:00:00Z',
    });
  });
});

function newPhone(nowMs = NOON_MS) {
  const store = createPhoneStore();
  const storage = launch(store, nowMs);
  return { store, storage, ...backupOf(storage) };
}

describe('restore', () => {
  test.each([
    ['as written', () => fileOf(text)],
    ['with a BOM and CRLF', () => fileOf(`\uFEFF${text.replaceAll('\n', '\r\n')}`)],
    ['without its last line end', () => fileOf(text.trimEnd())],
    [
      'read three bytes at a time',
      (file = fileOf(text)) => ({ ...file, readPart: (at: number) => file.readPart(at, 3) }),
    ],
  ])('a file %s gives a new phone everything but Strava', async (_, make) => {
    const { storage, restore } = newPhone();
    expect(await restore(make())).toEqual({ routes: 2, rides: 1, kept: 0 });
    expect(await contentsOf(storage)).toMatchObject({
      routes: ROUTES,
      rides: [aRide('r')],
      settings: SETTINGS,
      stravaLink: null,
    });
    expect(text).not.toContain('athlete-77');
  });

  test('merges by id, and the later change wins', async () => {
    const { store, storage, restore } = newPhone(NOON_MS - 10);
    await storage.routes.save(aRoute('a', 9));
    await storage.routes.save(aRoute('own'));
    await launch(store, NOON_MS + 10).routes.save(aRoute('b', 9));
    expect(await restore(fileOf(text))).toEqual({ routes: 1, rides: 1, kept: 1 });
    expect((await contentsOf(storage)).routes).toEqual([ROUTES[0], aRoute('b', 9), aRoute('own')]);
  });

  test('a change made since stays, even on a phone whose clock is behind', async () => {
    const { storage, restore } = newPhone(NOON_MS - 10);
    await restore(fileOf(text));
    await storage.routes.update('a', (route) => ({ ...route, name: 'New' }));
    expect(await restore(fileOf(text))).toEqual({ routes: 0, rides: 0, kept: 3 });
    expect((await storage.routes.load('a')).name).toBe('New');
  });

  test('leaves unreadable records and settings as they are', async () => {
    const { store, restore } = newPhone();
    const unreadable = {
      'wind/library/head/route/a': '{',
      'wind/library/head/ride/r': '{"v":2}',
      'wind/library/settings': '{"v":2}',
    };
    for (const [key, value] of Object.entries(unreadable)) store.data.set(key, value);
    expect(await restore(fileOf(text))).toEqual({ routes: 1, rides: 0, kept: 2 });
    expect(Object.fromEntries(store.data)).toMatchObject(unreadable);
  });

  const withLines = (change: (lines: string[]) => unknown) => () => {
    const lines = text.trimEnd().split('\n');
    change(lines);
    return lines.join('\n');
  };

  test.each([
    ['an empty file', 'notBackup', () => ''],
    ['a GPX file', 'notBackup', () => '<?xml version="1.0"?>\n<gpx/>'],
    ['other JSON', 'notBackup', () => '{"v":2}'],
    ['a newer format', 'newerFormat', () => text.replace('"v":1', '"v":2')],
    ['a missing last line', 'brokenBackup', withLines((lines) => lines.pop())],
    ['a missing record', 'brokenBackup', withLines((lines) => lines.splice(1, 2))],
    ['pieces out of order', 'brokenBackup', withLines((lines) => lines.splice(4, 2, lines[5], lines[4]))],
    ['a changed figure', 'brokenBackup', () => text.replace('"gainM":30', '"gainM":80')],
    ['two backups in one file', 'brokenBackup', () => text + text],
  ])('refuses %s as %s, and writes nothing', async (_, code, make) => {
    const { store, restore } = newPhone();
    await expect(restore(fileOf(make()))).rejects.toMatchObject({ code });
    expect(store.writes).toBe(0);
  });

  test('refuses any cut or altered file, and writes nothing', async () => {
    const small = Buffer.from((await backupText((storage) => storage.routes.save(ROUTES[0]))).trimEnd());
    await fc.assert(
      fc.asyncProperty(fc.nat(small.length - 1), fc.nat(255), async (at, flip) => {
        const bytes =
          flip < 64 ? small.subarray(0, at) : small.map((byte, i) => (i === at ? byte ^ (flip - 63) : byte));
        const { store, restore } = newPhone();
        expect(['notBackup', 'brokenBackup', 'newerFormat']).toContain(await restore(fileOf(bytes)).catch(codeOf));
        expect(store.writes).toBe(0);
      }),
      { numRuns: 400 },
    );
  });

  test('gives up early on a huge file with no line end', async () => {
    const readPart = jest.fn(async (_: number, length: number) => new Uint8Array(length).fill(65));
    await expect(newPhone().restore({ ...fileOf(''), size: 4e9, readPart })).rejects.toMatchObject({
      code: 'notBackup',
    });
    expect(readPart.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(1e6);
  });

  test('says when the file cannot be read', async () => {
    for (const readPart of [() => Promise.reject(new Error()), async () => new Uint8Array()]) {
      await expect(newPhone().restore({ ...fileOf(text), readPart })).rejects.toMatchObject({
        code: 'fileUnavailable',
      });
    }
  });

  test('cancelled after it has begun to write, leaves nothing', async () => {
    const { store, restore } = newPhone();
    const file = fileOf(
      await backupText((storage) => Promise.all(['r', 's'].map((id) => storage.rides.save(aRide(id, 5000))))),
    );
    const controller = new AbortController();
    const onProgress = () => store.writes > 0 && controller.abort();
    await expect(restore(file, { signal: controller.signal, onProgress })).rejects.toMatchObject({ code: 'cancelled' });
    expect(store.data.size).toBe(0);
  });
});

describe('export', () => {
  async function filledPhone() {
    const phone = newPhone();
    await phone.restore(fileOf(text));
    return phone;
  }

  test('leaves out and counts what is unreadable, and the rest restores', async () => {
    const phone = await filledPhone();
    phone.store.data.set('wind/library/head/ride/r', '{');
    phone.store.data.delete([...phone.store.data.keys()].find((key) => key.endsWith('/1/b'))!);
    const shares: number[] = [];
    expect(await phone.export({ onProgress: (share) => shares.push(share) })).toEqual({
      routes: 1,
      rides: 0,
      skipped: 2,
    });
    expect([phone.file.fate, shares]).toEqual(['shared', [0.5]]);
    expect(await newPhone().restore(fileOf(phone.file.text))).toEqual({ routes: 1, rides: 0, kept: 0 });
  });

  test('shares no partial file when a read fails', async () => {
    const phone = await filledPhone();
    phone.store.failReads((key) => key.endsWith('/1/b'));
    await expect(phone.export()).rejects.toMatchObject({ code: 'readFailed' });
    expect(phone.file.fate).toBe('abandoned');
  });

  test('can be cancelled', async () => {
    const phone = await filledPhone();
    await expect(phone.export({ signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'cancelled' });
    expect(phone.file.fate).toBe('abandoned');
  });
});
