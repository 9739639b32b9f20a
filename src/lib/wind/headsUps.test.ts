import { road, straight } from '@tests/support/tracks';
import { HOUR_ZERO_MS, outing, steady, type Sky } from '@tests/support/weather';
import { HOUR_MS, MINUTE_MS } from '../time';
import { headsUpsOf, isSerious, risksOf, slowerClock } from './headsUps';
import type { WindSample } from './weather';

const NORTH = straight(0, 50_000);
const headsUps = (sky: Sky, points = NORTH) => headsUpsOf(outing(points, sky, { elevationM: 500 }).at().forward);
const kinds = (sky: Sky, points = NORTH) => headsUps(sky, points).map(({ kind }) => kind);
const only =
  (when: number, weather: Partial<WindSample>): Sky =>
  (hour) =>
    hour === when ? weather : {};

test.each<[Partial<WindSample>, string[]]>([
  [{}, []],
  [{ windFromDeg: 90, gustMs: 9.9 }, []],
  [{ windFromDeg: 90, gustMs: 10 }, ['sideGusts']],
  [{ windFromDeg: 0, gustMs: 14.9 }, []],
  [{ windFromDeg: 180, gustMs: 15 }, ['gusts']],
  [{ windFromDeg: 180, windSpeedMs: 16 }, ['gusts']],
  [{ rainProbPct: 40 }, []],
  [{ rainProbPct: 80 }, ['rain']],
  [{ rainMmH: 1, weatherCode: 73 }, ['snow']],
  [{ rainMmH: 8, weatherCode: 95 }, ['thunder', 'rain']],
  [{ weatherCode: 45 }, []],
  [{ tempC: -5 }, []],
  [{ tempC: 3, rainMmH: 1 }, ['ice', 'rain']],
  [{ tempC: 3.1, rainMmH: 1 }, ['rain']],
  [{ tempC: 4, weatherCode: 66 }, ['ice', 'rain']],
  [{ tempC: 30, feelsLikeC: 35 }, ['heat']],
  [{ isDay: false, gustMs: 20, rainMmH: 0.3 }, ['gusts', 'rain', 'dark']],
])('%j gives %j, worst first', (weather, expected) => expect(kinds(() => weather)).toEqual(expected));

test('side gusts come with their place, time and side', () => {
  const points = road([
    [90, 10_000],
    [0, 5000],
    [90, 10_000],
  ]);
  expect(headsUps(steady(2, 90, { gustMs: 12 }), points)).toMatchObject([
    { fromM: 10_000, toM: 15_000, atMs: HOUR_ZERO_MS + 24 * MINUTE_MS, peak: expect.closeTo(12), side: 'right' },
  ]);
});

test('gusts and rain describe the hour before their timestamp', () => {
  expect(headsUps(only(2, { gustMs: 18 }))).toMatchObject([{ fromM: 25_000, atMs: HOUR_ZERO_MS + HOUR_MS }]);
});

test('a downpour is serious and drizzle is not', () => {
  expect([0.3, 6].map((rainMmH) => isSerious(headsUps(() => ({ rainMmH }))[0]))).toEqual([false, true]);
});

test('a cold road is icy for six hours after rain', () => {
  const rainedAt = (when: number) => kinds((hour) => ({ tempC: 1, rainMmH: hour === when ? 1 : 0 }));
  expect([-5, -7].map(rainedAt)).toEqual([['ice'], []]);
});

test('a high summit is cold, and icy when wet, while the valley is mild', () => {
  const pass = straight(0, 40_000, { eleM: (atM) => 2500 - Math.abs(atM - 20_000) / 10 });
  expect(headsUps(() => ({}), pass)).toMatchObject([{ kind: 'coldSummit', fromM: 20_000, peak: expect.closeTo(2, 0) }]);
  expect(kinds(() => ({ rainMmH: 1 }), pass)).toContain('ice');
  expect(kinds(() => ({ tempC: 25 }), pass)).toEqual([]);
});

describe('a ride that the wind makes longer', () => {
  const duskAtThree = (windSpeedMs: number) => outing(NORTH, (hour) => ({ windSpeedMs, isDay: hour < 3 })).at().forward;

  test('is told from 15 minutes on', () => {
    expect(slowerClock(duskAtThree(2))).toBeNull();
    // 15.8 km/h into 5 m/s at the rider.
    expect(slowerClock(duskAtThree(5 / 0.6))!.lateMs / MINUTE_MS).toBeCloseTo((50 / 15.8) * 60 - 120, -0.3);
  });

  test('has its heads-ups checked on the slower clock too', () => {
    expect(headsUpsOf(duskAtThree(2))).toEqual([]);
    expect(headsUpsOf(duskAtThree(8))).toMatchObject([{ kind: 'dark', onlyIfSlower: true }]);
    expect(risksOf(duskAtThree(8))).toEqual({ danger: null, dark: true });
  });
});

test('the danger named for a departure is its worst, not its first', () => {
  const { forward } = outing(NORTH, (hour) => (hour < 2 ? { gustMs: 16 } : { weatherCode: 95 })).at();
  expect(risksOf(forward).danger).toBe('thunder');
});
