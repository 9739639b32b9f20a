import { square, straight } from '@tests/support/tracks';
import { HOUR_ZERO_MS, outing, steady, type Sky } from '@tests/support/weather';
import { finish } from '../job';
import { HOUR_MS, MINUTE_MS } from '../time';
import { OPEN_PLAN } from '../track/route';
import { ANY_DAYLIGHT, planWeek, rateSlots, type Availability } from './bestTime';
import { glanceAt, outlookBasis, outlookOf } from './outlook';

/** Two hours' riding. */
const LOOP = square(12_500, { stepM: 2500 });
/** Within one forecast hour. */
const SHORT_LOOP = square(3000, { stepM: 1000 });
const NORTH = straight(0, 50_000, { stepM: 5000 });

/** Hour 0 is midnight on a Sunday. */
const SLOTS = Array.from({ length: 168 }, (_, i) => {
  const day = Math.floor(i / 24);
  return { departureMs: HOUR_ZERO_MS + i * HOUR_MS, day, weekday: day, hour: i % 24 };
});

function week({ itinerary, forecast }: ReturnType<typeof outing>, free: Partial<Availability> = {}) {
  const planned = planWeek(itinerary, finish(rateSlots(itinerary, forecast, SLOTS)), { ...ANY_DAYLIGHT, ...free });
  return { ...planned, hours: planned.windows.map(({ departureMs }) => (departureMs - HOUR_ZERO_MS) / HOUR_MS) };
}

test('on a loop, calm hours beat a gale, and the three windows are different rides', () => {
  const sky: Sky = (hour) => ({ windSpeedMs: { 80: 0, 81: 0, 30: 5, 130: 8 }[hour] ?? 12 });
  const { hours, cells } = week(outing(SHORT_LOOP, sky));
  expect(hours).toEqual([80, 30, 130]);
  expect(cells[80].merit).toBe(1);
  expect(cells[0].merit).toBeLessThan(0.5);
});

test('on a loop, calm also beats a gale that would turn just in time to push the rider all the way round', () => {
  const sky: Sky = (hour) => (hour >= 80 && hour <= 82 ? {} : { windSpeedMs: 12, windFromDeg: hour === 10 ? 180 : 0 });
  expect(outing(LOOP, sky).at(10).forward.figures.windCostMin).toBeLessThan(0);
  expect(week(outing(LOOP, sky)).hours[0]).toBe(80);
});

test('one calm day is one window, unless it is the only day that the rider has', () => {
  const calmTuesday = outing(SHORT_LOOP, (hour) => ({ windSpeedMs: Math.floor(hour / 24) === 2 ? 0 : 6 }));
  expect(week(calmTuesday).hours).toEqual([48, 0, 24]);
  expect(week(calmTuesday, { weekdays: [2] }).hours).toEqual([48, 52, 56]);
});

test('a dry hour beats a wet one, and drizzle beats a downpour', () => {
  const sky: Sky = (hour) => (hour === 100 ? {} : { rainProbPct: 90, rainMmH: hour === 50 ? 0.2 : 6 });
  expect(week(outing(SHORT_LOOP, sky)).hours.slice(0, 2)).toEqual([100, 50]);
});

test('the direction comes from the score, unless the route is ridden one way only', () => {
  expect(week(outing(NORTH, steady(5, 0))).windows[0].direction).toBe('reverse');
  expect(week(outing(NORTH, steady(5, 0), { onlyDirection: 'forward' })).windows[0].direction).toBe('forward');
});

test("it keeps to the rider's days, and has them home by their hour", () => {
  const { cells } = week(outing(LOOP, steady(0, 0)), { weekdays: [2], fromHour: 17, toHour: 20 });
  expect(cells.filter(({ obstacle }) => !obstacle)).toMatchObject([
    { day: 2, hour: 17 },
    { day: 2, hour: 18 },
  ]);
});

test('it keeps to daylight unless the rider has lights', () => {
  const calmNights = outing(SHORT_LOOP, (hour) =>
    hour % 24 >= 6 && hour % 24 <= 18 ? { windSpeedMs: 6 } : { isDay: false },
  );
  expect(week(calmNights).hours[0]).toBe(6);
  expect(week(calmNights, { hasLights: true }).hours[0]).toBe(0);
});

test('rider report 11: an hour with 18 m/s gusts is not recommended, even with a tailwind', () => {
  const sky: Sky = (hour) => (hour >= 40 && hour < 50 ? { windSpeedMs: 10, windFromDeg: 180, gustMs: 18 } : {});
  const { cells, hours } = week(outing(NORTH, sky));
  expect(cells[42]).toMatchObject({ obstacle: 'danger', merit: 0, rating: { danger: 'gusts' } });
  expect(hours).toEqual([0, 24, 50]);
});

test.each<[string, Sky, Partial<Availability>]>([
  ['danger', () => ({ weatherCode: 95 }), {}],
  ['danger', () => ({ tempC: 0, rainMmH: 1 }), {}],
  ['dark', () => ({ isDay: false }), {}],
  ['busy', () => ({}), { fromHour: 9, toHour: 10 }],
  ['unknown', () => null, {}],
])('with no hour that qualifies it says why: %s', (obstacle, sky, free) => {
  expect(week(outing(LOOP, sky), free)).toMatchObject({ windows: [], obstacle });
});

describe("a route's outlook", () => {
  const route = { distanceM: 50_000, plan: OPEN_PLAN };
  const basis = outlookBasis(route, 25);
  const { itinerary, forecast } = outing(straight(0, 1000), (hour) => ({ windSpeedMs: 5, windFromDeg: hour * 180 }));
  const outlook = outlookOf(itinerary, forecast, basis)!;
  const after = (minutes: number, now = basis) => glanceAt(outlook, now, HOUR_ZERO_MS + minutes * MINUTE_MS);

  test('answers for the moment, while its forecast is fresh', () => {
    expect([-1, 0, 59, 60].map((minutes) => after(minutes)?.direction)).toEqual([
      undefined,
      'reverse',
      'forward',
      undefined,
    ]);
  });

  test('is void once the speed or the plan changes, and absent without a forecast', () => {
    expect(after(0, outlookBasis(route, 30))).toBeNull();
    expect(after(0, outlookBasis({ ...route, plan: { ...OPEN_PLAN, onlyDirection: 'forward' } }, 25))).toBeNull();
    expect(outlookOf(itinerary, [null], basis)).toBeNull();
  });
});
