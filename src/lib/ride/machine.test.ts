import { fixesAlong, replay } from '@tests/support/replay';
import { HOME, road, square, straight } from '@tests/support/tracks';
import { signedDeg, travel, type LatLon } from '../geo/sphere';
import { seededRandom } from '../math';
import { toFix, type Fix, type RawFix } from './fix';
import { averageSpeedMs, elapsedAt, IDLE, pause, record, type RideState } from './machine';

const EAST = straight(90, 700);
const after = (fixes: Fix[], state?: RideState) => replay(fixes, null, state).at(-1)!;
const riddenM = (fixes: Fix[]) => pause(after(fixes), fixes.at(-1)!.timeMs).tally.distanceM;

/** A receiver at rest, scattering within `withinM`. */
function standing(place: LatLon, startMs: number, seconds: number, withinM = 5): Fix[] {
  const random = seededRandom(3);
  return Array.from({ length: seconds }, (_, i) => ({
    ...travel(place, random() * 360, random() * withinM),
    ...{ timeMs: startMs + (i + 1) * 1000, accuracyM: withinM, speedMs: random() * 0.4, eleM: null },
  }));
}

/** How each platform delivers a fix, with and without a speed from the receiver. */
const PLATFORMS: [string, (fix: Fix) => Partial<RawFix['coords']>, number][] = [
  ['iOS', ({ speedMs }) => ({ speed: speedMs }), 0.37],
  ['iOS with no speed', () => ({ speed: -1 }), 0.37],
  ['Android with no speed', () => ({ speed: 0, altitude: 0 }), 0],
  ['a browser', () => ({ speed: null }), 0],
  ['a browser that says NaN', () => ({ speed: NaN }), 0],
];

describe.each(PLATFORMS)('with fixes from %s', (_, shape, fractionMs) => {
  const delivered = (fixes: Fix[]) =>
    fixes.map((fix) =>
      toFix({
        timestamp: fix.timeMs + fractionMs,
        coords: {
          latitude: fix.lat,
          longitude: fix.lon,
          altitude: null,
          accuracy: fix.accuracyM,
          speed: null,
          ...shape(fix),
        },
      }),
    );

  test('a ride east at 7 m/s has its speed, heading, time and distance', () => {
    const fixes = delivered(fixesAlong(EAST).slice(0, 101));
    for (const { motion } of replay(fixes).slice(10)) {
      expect(motion).toMatchObject({ speedMs: expect.closeTo(7), headingDeg: expect.closeTo(90, 1) });
    }
    expect(after(fixes).tally.elapsedMs).toBe(100_000);
    expect(riddenM(fixes)).toBeCloseTo(700, 0);
  });

  test.each([
    [7, 10],
    [4 / 3.6, 5],
  ])('at %d m/s with %d m of noise, distance is within 4%%', (speedMs, noiseM) => {
    expect(Math.abs(riddenM(delivered(fixesAlong(square(1000), { speedMs, noiseM }))) / 4000 - 1)).toBeLessThan(0.04);
  });

  test('climbing at 4 km/h in a poor signal counts as moving', () => {
    const { tally } = after(delivered(fixesAlong(straight(0, 2000), { speedMs: 4 / 3.6, noiseM: 10 })));
    expect(tally.movingMs / tally.elapsedMs).toBeGreaterThan(0.9);
  });

  test.each([5, 25])('standing for ten minutes in %d m of scatter adds nothing', (withinM) => {
    expect(riddenM(delivered(standing(HOME, 0, 600, withinM)))).toBe(0);
  });

  test('rider report 17: the heading holds at a stop, and the speed falls to nothing', () => {
    const states = replay(delivered([...fixesAlong(EAST), ...standing(EAST.at(-1)!, 102_000, 120)])).slice(100);
    for (const { motion } of states) expect(Math.abs(signedDeg(motion.headingDeg! - 90))).toBeLessThan(10);
    expect(Math.max(...states.slice(15).map(({ motion }) => motion.speedMs!))).toBeLessThan(0.5);
  });
});

test('the heading is the bearing over the last 30 m, and there is none before', () => {
  const headings = replay(
    fixesAlong(
      road([
        [0, 100],
        [90, 100],
      ]),
      { speedMs: 5 },
    ),
  ).map(({ motion }) => motion.headingDeg);
  expect(headings.slice(0, 6)).toEqual(new Array(6).fill(null));
  expect([headings[9], headings[20], headings[29]].map((deg) => Math.round(deg!) % 360)).toEqual([0, 0, 90]);
});

test.each([31, null, -1])('a fix with an accuracy of %s hides the speed and moves nothing', (accuracy) => {
  const before = after(fixesAlong(EAST));
  const { lat, lon } = travel(EAST.at(-1)!, 90, 60);
  const fix = toFix({ timestamp: 105_000, coords: { latitude: lat, longitude: lon, altitude: 0, accuracy, speed: 7 } });
  expect(after([fix], before)).toMatchObject({
    motion: { speedMs: null },
    tally: { distanceM: before.tally.distanceM },
  });
});

test('repeated and late fixes change nothing', () => {
  const fixes = fixesAlong(EAST);
  expect(after([...fixes, ...fixes.slice(-20).reverse()])).toEqual(after(fixes));
});

test('a fix from before Start is not part of the ride', () => {
  const fixes = fixesAlong(EAST).slice(0, 101);
  expect(pause(after(fixes, record(IDLE, 50_000)), 100_000).tally).toMatchObject({
    elapsedMs: 50_000,
    distanceM: expect.closeTo(350, -1.3),
  });
});

test('a tunnel counts as ridden, in a straight line', () => {
  expect(riddenM(fixesAlong(EAST).filter(({ trueM }) => trueM < 100 || trueM > 600))).toBeCloseTo(700, 0);
});

test('an hour indoors with poor fixes is riding time, but not moving time', () => {
  const indoors = standing(EAST.at(-1)!, 102_000, 3600, 60);
  const { tally } = after([
    ...fixesAlong(EAST),
    ...indoors,
    ...fixesAlong(straight(0, 700, { from: EAST.at(-1) }), { startMs: 3_703_000 }),
  ]);
  expect(tally.elapsedMs).toBeGreaterThan(3_800_000);
  expect(Math.abs(tally.movingMs - 200_000)).toBeLessThan(30_000);
});

test('pauses are left out of time, distance and average speed', () => {
  const fixes = fixesAlong(straight(90, 2100));
  const paused = after(fixes.slice(101, 200), pause(after(fixes.slice(0, 101)), 100_000));
  expect([paused.phase, elapsedAt(paused, 199_000)]).toEqual(['paused', 100_000]);
  const resumed = after(fixes.slice(200, 301), record(paused, 200_000));
  expect(elapsedAt(resumed, 300_500)).toBe(200_500);
  const { tally } = pause(resumed, 300_000);
  expect(averageSpeedMs(tally.distanceM, tally.elapsedMs)).toBeCloseTo(7);
  expect(tally.part).toBe(1);
});

describe('rider report 19', () => {
  test.each([1, 4, 10, 60])('a 1 km jump that lasts %d s adds no distance', (seconds) => {
    const fixes = fixesAlong(straight(90, 2100)).map((fix, i) =>
      i >= 100 && i < 100 + seconds ? { ...fix, ...travel(fix, 0, 1000) } : fix,
    );
    expect(riddenM(fixes)).toBeLessThan(2120);
    expect(riddenM(fixes)).toBeGreaterThan(1950);
  });

  test('a jump, five minutes of standing and travel while paused add under 20 m together', () => {
    const end = EAST.at(-1)!;
    const still = standing(end, 102_000, 300);
    still[150] = { ...still[150], ...travel(end, 0, 1000) };
    const paused = pause(after([...fixesAlong(EAST), ...still]), 402_000);
    const driven = straight(0, 5000, { from: end });
    const arrived = after(fixesAlong(driven, { speedMs: 20, startMs: 403_000 }), paused);
    const { tally } = after(standing(driven.at(-1)!, 700_000, 10), record(arrived, 700_000));
    expect(Math.abs(tally.distanceM - 700)).toBeLessThan(20);
  });
});
