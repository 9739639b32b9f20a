import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { outAndBack, square, straight } from '@tests/support/tracks';
import { HOUR_ZERO_MS, outing, steady } from '@tests/support/weather';
import { HOUR_MS } from '../time';
import { rate } from './rating';
import { verdictOf } from './verdict';

const NORTH = straight(0, 50_000, { stepM: 1000 });
const SQUARE = square(12_500, { stepM: 500 });

function verdict({ at }: ReturnType<typeof outing>, hour = 0) {
  const strip = Array.from({ length: 12 }, (_, i) => rate(at(hour + i)));
  return verdictOf(at(hour), strip, HOUR_ZERO_MS + hour * HOUR_MS);
}

const rainInTheNorthLater = outing(NORTH, (hour, { lat }) => ({ rainProbPct: hour >= 2 && lat > 48.4 ? 80 : 0 }));
const waitUntil = (hour: number, gains: string) => ({
  wait: { gains, rating: { departureMs: HOUR_ZERO_MS + hour * HOUR_MS } },
});

test.each<[string, ReturnType<typeof outing>, object]>([
  [
    'a clear winner',
    outing(NORTH, steady(5, 0)),
    { direction: 'reverse', reason: 'wind', character: 'tail', oneWay: true, wait: null },
  ],
  [
    'one way only',
    outing(NORTH, steady(5, 0), { onlyDirection: 'forward' }),
    { direction: 'forward', reason: 'onlyWay', character: 'head' },
  ],
  ['a win owed to rain', rainInTheNorthLater, { direction: 'reverse', reason: 'rain' }],
  [
    'rider report 5: a tailwind home',
    outing(SQUARE, steady(5, 90)),
    { direction: 'forward', reason: 'tieByTailwindHome' },
  ],
  [
    'rider report 5: a tailwind home, reversed',
    outing(SQUARE, steady(5, 0)),
    { direction: 'reverse', reason: 'tieByTailwindHome' },
  ],
  ['a true tie', outing(SQUARE, steady(5, 225)), { reason: 'tie' }],
  ['calm', outing(SQUARE, steady(0.5, 0)), { reason: 'calm' }],
  ['an out-and-back', outing(outAndBack(NORTH), steady(5, 0)), { reason: 'outAndBack', character: 'mixed' }],
  ['wind that drops', outing(square(3000), (hour) => ({ windSpeedMs: hour < 4 ? 12 : 1 })), waitUntil(4, 'time')],
  ['rain that passes', outing(SQUARE, (hour) => ({ rainProbPct: hour < 3 ? 90 : 0 })), waitUntil(3, 'rain')],
  [
    'thunder that passes',
    outing(SQUARE, (hour) => ({ weatherCode: hour < 2 ? 95 : 0 })),
    { danger: 'thunder', ...waitUntil(2, 'safety') },
  ],
  [
    'calm only after dark',
    outing(SQUARE, (hour) => (hour < 5 ? { windSpeedMs: 9 } : { isDay: false })),
    { wait: null },
  ],
  ['no forecast', outing(NORTH, () => null), { kind: 'noForecast' }],
  ['a forecast that ends', outing(NORTH, (hour) => (hour > 0 ? null : {})), { kind: 'forecastEnds', atM: 12_500 }],
])('%s', (_, day, facts) => expect(verdict(day)).toMatchObject(facts));

test('a forecast is called old past 12 hours', () => {
  const day = outing(NORTH, steady(5, 0));
  expect([verdict(day, 12), verdict(day, 13)]).toMatchObject([{ ageMs: null }, { ageMs: 13 * HOUR_MS }]);
});

test('rider report 10: results are the same in every time zone, across a clock change', () => {
  const script = join(__dirname, '../../../tests/support/zoneProbe.ts');
  const [berlin, ...others] = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata'].map((TZ) =>
    JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', script], { env: { ...process.env, TZ } }).toString()),
  );
  expect([berlin, ...others].map(({ offsetsMin }) => offsetsMin)).toEqual([
    [120, 60],
    [-420, -420],
    [330, 330],
  ]);
  expect(berlin.results.zonelessMs).toBe(Date.UTC(2025, 5, 1, 9));
  expect(berlin.results.firstWindsMs).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  for (const { results } of others) expect(results).toEqual(berlin.results);
});
