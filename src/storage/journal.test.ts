import { createPhoneStore, type PhoneStore } from '@tests/support/phoneStore';
import { aRide, aRoute, aStart, checkpointAt, launch, ridePoints } from '@tests/support/stored';
import type { Storage } from './storage';

const POINTS = ridePoints(6 * 3600);
const OPEN = { start: aStart('r'), route: aRoute('a') };
let store: PhoneStore;
let storage: Storage;

beforeEach(async () => {
  store = createPhoneStore();
  storage = launch(store);
  await storage.journal.open(OPEN);
});

const writeUpTo = (count: number) => storage.journal.write('r', POINTS.slice(0, count), checkpointAt(count));
const recover = () => (storage = launch(store)).journal.recover();
const spoil = (part: string) =>
  store.data.set(
    [...store.data.keys()].find((key) => key.includes(part))!,
    'x',
  );

async function ride(from: number, to: number) {
  const [bytes, writes, reads] = [store.bytesWritten, store.writes, store.keysRead.length];
  for (let count = from + 5; count <= to; count += 5) await writeUpTo(count);
  return { bytes: store.bytesWritten - bytes, writes: store.writes - writes, reads: store.keysRead.length - reads };
}

test('a ride comes back before its first write, and goes on after each recovery', async () => {
  expect(await recover()).toEqual({ ...OPEN, points: [], checkpoint: null });
  await ride(0, 95);
  await recover();
  await ride(95, 200);
  expect(await recover()).toEqual({ ...OPEN, points: POINTS.slice(0, 200), checkpoint: checkpointAt(200) });
});

test('rider report 22: a minute costs the same in hour six as at the start', async () => {
  const first = await ride(0, 60);
  await writeUpTo(21_540);
  const last = await ride(21_540, 21_600);
  expect([first.writes, last.writes, last.reads]).toEqual([12, 12, first.reads]);
  expect(last.bytes / first.bytes).toBeCloseTo(1, 1);
});

test('no save is short enough to make iOS rewrite the file of all small values', async () => {
  await writeUpTo(1);
  expect(store.data.get('wind/journal/page1/0/r')!.length).toBeGreaterThan(1024);
});

test('the write after failed ones catches up, however many there were', async () => {
  await ride(0, 30);
  store.dieAtWrite(2);
  await expect(writeUpTo(5000)).rejects.toMatchObject({ code: 'saveFailed' });
  store.heal();
  await writeUpTo(5005);
  expect(await recover()).toEqual({ ...OPEN, points: POINTS.slice(0, 5005), checkpoint: checkpointAt(5005) });
});

test('points that arrive during a write are left to the next one', async () => {
  const points = POINTS.slice(0, 10);
  const writing = storage.journal.write('r', points, checkpointAt(10));
  points.push(POINTS[10]);
  await writing;
  expect((await recover())?.points).toHaveLength(10);
});

test('a damaged page loses only itself, and is not written over', async () => {
  await ride(0, 200);
  spoil('page1/1/');
  spoil('page1/3/');
  const kept = [...POINTS.slice(0, 60), ...POINTS.slice(120, 180)];
  expect(await recover()).toMatchObject({ points: kept, checkpoint: checkpointAt(180) });

  await storage.journal.write('r', [...kept, POINTS[300]], checkpointAt(301));
  await storage.sweep();
  expect((await recover())?.points).toEqual([...kept, POINTS[300]]);
  expect(store.data.get('wind/journal/page1/3/r')).toBe('x');
});

test('a damaged copy of the route leaves the ride', async () => {
  await writeUpTo(10);
  spoil('piece1/');
  expect(await recover()).toMatchObject({ route: null, points: POINTS.slice(0, 10) });
});

test('a ride with a damaged head is reported, and kept until it is closed', async () => {
  await writeUpTo(10);
  spoil('head/');
  await storage.sweep();
  expect([await recover(), store.data.size]).toEqual([null, 3]);
  expect(await storage.journal.unreadable()).toEqual([{ id: 'r', why: 'damaged' }]);
  await storage.journal.close('r');
  expect(store.data.size).toBe(0);
});

test('a failed read is not taken for no ride', async () => {
  await writeUpTo(10);
  store.failReads((key) => key.includes('page1/'));
  await expect(recover()).rejects.toMatchObject({ code: 'readFailed' });
});

test('a ride that has been saved is closed, not recovered', async () => {
  await writeUpTo(10);
  await storage.rides.save(aRide('r'));
  expect(await recover()).toBeNull();
  expect([...store.data.keys()].filter((key) => key.includes('journal'))).toEqual([]);
});

test('a write does not wait for a restore', async () => {
  await storage.archive.merge(async () => {
    await writeUpTo(10);
    return null;
  });
  expect((await recover())?.points).toHaveLength(10);
});
