import { fixesAlong, replay } from '@tests/support/replay';
import { HOME, outAndBack, road, square, straight } from '@tests/support/tracks';
import { measureLine, placeAt } from '../geo/line';
import { travel, type LatLon } from '../geo/sphere';
import type { Fix } from './fix';
import { IDLE } from './machine';

const NORTH = straight(0, 4000, { stepM: 2000 });
const progressOf = (fixes: Fix[], route: LatLon[]) => replay(fixes, measureLine(route)).map(({ progress }) => progress);
const fixAt = (place: LatLon, second: number, accuracyM = 5): Fix => ({
  ...place,
  timeMs: second * 1000,
  accuracyM,
  speedMs: 0,
  eleM: null,
});

test('rider report 12: 5 m from the end of a loop and 15 m from its start, all of it remains', () => {
  const loop = square(12_500)
    .slice(0, -1)
    .concat({ ...travel(HOME, 90, 10), eleM: null, timeMs: null });
  const waiting = Array.from({ length: 60 }, (_, second) => fixAt(travel(HOME, 90, 15), second));
  for (const { atM } of progressOf(waiting, loop)) expect(atM).toBeLessThan(20);
});

test('rolling to the start of a loop along its last stretch does not finish it', () => {
  const loop = square(2000);
  const approach = [travel(HOME, 90, 600), ...loop.slice(0, 6)];
  expect(progressOf(fixesAlong(approach), loop).at(-1)!.atM).toBeCloseTo(500, -1);
});

const EIGHT = road(
  [
    [0, 2000],
    [90, 1000],
    [180, 1000],
    [270, 2000],
    [180, 1000],
    [90, 1000],
  ],
  { stepM: 40 },
);
const LAP = square(400, { stepM: 40 });

test.each([
  ['an out-and-back', outAndBack(straight(30, 3000, { stepM: 40 }))],
  ['a figure of eight', EIGHT],
  ['three laps', [...LAP, ...LAP, ...LAP]],
  [
    'hairpins',
    road(
      Array.from({ length: 24 }, (_, i) => (i % 2 ? [0, 15] : [i % 4 ? 270 : 90, 200])),
      { stepM: 20 },
    ),
  ],
  ['a route over the 180th meridian', straight(80, 3000, { from: { lat: 65, lon: 179.97 } })],
])('rider report 13: progress follows %s through 10 m of noise', (_, route) => {
  for (const seed of [1, 2, 3]) {
    const fixes = fixesAlong(route, { noiseM: 10, seed });
    const progress = progressOf(fixes, route);
    expect(Math.max(...progress.map(({ atM }, i) => Math.abs(atM! - fixes[i].trueM)))).toBeLessThan(50);
    expect(progress.some(({ offRoute }) => offRoute)).toBe(false);
  }
});

test('rider report 14: leaving a 100 km loop at km 20 and rejoining at km 25 leaves 75 km', () => {
  const loop = square(25_000);
  const line = measureLine(loop);
  const [left, rejoined] = [20_000, 25_000].map((atM) => placeAt(line, atM));
  const ridden = [placeAt(line, 19_000), left, travel(left, 270, 1500), rejoined];
  const progress = progressOf(fixesAlong(ridden), loop);
  expect(progress[500]).toMatchObject({ offRoute: true, atM: expect.closeTo(20_000, -2) });
  expect(progress.at(-1)).toMatchObject({ offRoute: false, atM: expect.closeTo(25_000, -2) });
});

test('turning early on an out-and-back puts the rider on the way home', () => {
  const progress = progressOf(fixesAlong(outAndBack(straight(0, 1500)), { noiseM: 10 }), outAndBack(NORTH));
  expect(progress[300].atM).toBeCloseTo(8000 - 900, -2);
  expect(progress.at(-1)!.atM).toBeCloseTo(8000, -2);
});

test('a rider who lost the signal around the turn of an out-and-back is found on the way home', () => {
  const route = outAndBack(NORTH);
  const fixes = fixesAlong(route).filter(({ trueM }) => trueM < 3000 || (trueM > 5500 && trueM < 5800));
  expect(progressOf(fixes, route).at(-1)!.atM).toBeCloseTo(5800, -2);
});

test('before Start, a rider is found wherever on the route they stand', () => {
  const [{ progress }] = replay([fixAt(travel(HOME, 0, 3100), 1)], measureLine(NORTH), IDLE);
  expect(progress.atM).toBeCloseTo(3100, 0);
});

describe('off route', () => {
  /** The alarm after standing for some seconds at each distance from the line, midway between two of its points. */
  function alarms(...stays: [asideM: number, seconds: number, accuracyM?: number][]) {
    const fixes: Fix[] = [];
    const ends = stays.map(([asideM, seconds, accuracyM]) => {
      const place = travel(travel(HOME, 0, 1000), 90, asideM);
      for (let i = 0; i < seconds; i++) fixes.push(fixAt(place, fixes.length, accuracyM));
      return fixes.length - 1;
    });
    const progress = progressOf(fixes, NORTH);
    return ends.map((i) => progress[i].offRoute);
  }

  test('takes over 50 m for 10 s, and clears within 30 m', () => {
    expect(alarms([49, 30], [51, 10], [51, 1], [31, 30], [29, 1])).toEqual([false, false, true, true, false]);
  });

  test('rider report 16: a sudden 80 m for 12 s raises it, and the return clears it', () => {
    expect(alarms([0, 5], [80, 12], [0, 2])).toEqual([false, true, false]);
  });

  test('starts counting again after each return', () => {
    expect(alarms([55, 8], [45, 1], [55, 8])).toEqual([false, false, false]);
  });

  test('rider report 15: poor fixes and far-apart route points raise none', () => {
    expect(alarms([0, 30], [80, 15, 100], [0, 30])).toEqual([false, false, false]);
  });
});
