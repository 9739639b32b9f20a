import { HOME, road, straight, type Stretch } from '@tests/support/tracks';
import { forecastOf, HOUR_ZERO_MS, outing, sampleOf, steady, type Sky } from '@tests/support/weather';
import { travel } from '../geo/sphere';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { Stop } from '../track/route';
import { lookAhead, nextChange, nextHeadsUp, paceKmh } from './ahead';
import { freshWind, staleWind } from './liveWind';
import { NO_TALLY } from './machine';

function ahead(stretches: Stretch[], sky: Sky, atM: number, speedKmh = 25, stops: Stop[] = []) {
  const { course, forecast } = outing(road(stretches), sky);
  const rest = lookAhead(course.forward, stops, forecast, { atM, nowMs: HOUR_ZERO_MS, speedKmh });
  return { change: nextChange(rest, atM), headsUp: nextHeadsUp(rest, atM) };
}

describe('the next change of wind', () => {
  test('rider report 6: at km 7 of a route that turns downwind at km 10, it is a tailwind in 3 km', () => {
    const route: Stretch[] = [
      [0, 10_000],
      [170, 10_000],
    ];
    expect(ahead(route, steady(5, 0), 7000).change).toEqual({ spell: 'tail', inM: 3000 });
    expect(ahead(route, steady(5, 0), 11_000).change).toEqual({ spell: 'tail', inM: null });
  });

  test('passes over short bends', () => {
    const route: Stretch[] = [
      [0, 5000],
      [90, 1000],
      [0, 3000],
      [150, 500],
      [0, 5000],
      [90, 500],
    ];
    for (const atM of [0, 5500, 9200])
      expect(ahead(route, steady(5, 0), atM).change).toEqual({ spell: 'head', inM: null });
  });

  test('is timed from where the rider is, at their pace, with the stops still to come', () => {
    const turnsInAnHour: Sky = (hour) => ({ windSpeedMs: 5, windFromDeg: hour < 1 ? 0 : 180 });
    const inM = (speedKmh: number, stops?: Stop[]) =>
      ahead([[0, 100_000]], turnsInAnHour, 40_000, speedKmh, stops).change.inM;
    expect([inM(20), inM(30)]).toEqual([10_000, 15_000]);
    expect(
      inM(20, [
        { atM: 10_000, minutes: 60 },
        { atM: 42_000, minutes: 15 },
      ]),
    ).toBe(5000);
  });

  test('says where the forecast ends, and calls no still air a headwind', () => {
    expect(ahead([[0, 30_000]], (hour) => (hour > 0 ? null : {}), 0).change).toEqual({ spell: 'unknown', inM: 12_500 });
    expect(ahead([[0, 30_000]], steady(0.4, 0), 0).change).toEqual({ spell: 'calm', inM: null });
  });
});

test('the next heads-up is the nearest one ahead, or the worst that applies', () => {
  const next = (sky: Sky) => ahead([[0, 100_000]], sky, 30_000).headsUp;
  expect(next((hour) => ({ gustMs: hour < 0 || hour > 2 ? 20 : 0, isDay: hour < 1 }))).toMatchObject({
    kind: 'dark',
    fromM: 42_500,
  });
  expect(next(() => ({ gustMs: 20, isDay: false }))).toMatchObject({ kind: 'gusts', fromM: 30_000 });
  expect(next(() => ({}))).toBeNull();
});

test("the pace starts as planned and becomes the rider's own", () => {
  expect(paceKmh(NO_TALLY, 25)).toBeCloseTo(25);
  expect(paceKmh({ ...NO_TALLY, distanceM: 54_000, movingMs: 3 * HOUR_MS, elapsedMs: 4 * HOUR_MS }, 25)).toBeCloseTo(
    18,
    0,
  );
});

describe('the live wind with no signal', () => {
  const places = straight(0, 40_000, { stepM: 20_000 });
  const cached = forecastOf(places, (hour, { lat }) => ({ windSpeedMs: hour, windFromDeg: lat > 48.4 ? 90 : 0 }));
  const last = { sample: sampleOf({ windSpeedMs: 9 }), fetchedAtMs: HOUR_ZERO_MS + MINUTE_MS, stale: false };
  const after = (minutes: number, position = places[2]) =>
    staleWind(last, cached, position, HOUR_ZERO_MS + minutes * MINUTE_MS);

  test('is the last value, marked stale, for an hour', () => {
    expect(after(60)).toEqual({ ...last, stale: true });
  });

  test("rider report 9: two hours on, it is the nearest cached place's wind for that hour", () => {
    expect(after(127)).toMatchObject({
      sample: { windSpeedMs: 2, windFromDeg: 90 },
      fetchedAtMs: HOUR_ZERO_MS,
      stale: true,
    });
  });

  test("is never another region's, or an hour that the forecast lacks", () => {
    expect(staleWind(null, cached, travel(HOME, 180, 100_000), HOUR_ZERO_MS)).toBeNull();
    expect(freshWind(cached[0], HOUR_ZERO_MS + 1000 * HOUR_MS)).toBeNull();
  });
});
