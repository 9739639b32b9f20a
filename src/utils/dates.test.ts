import { execFileSync } from 'node:child_process';
import { duration, stopwatch, updatedLabel } from './dates';

/** A process keeps the zone that it started in, so each zone needs its own. */
function inZone(zone: string, expression: string) {
  const script = `const d = require('./src/utils/dates'); console.log(JSON.stringify(${expression}))`;
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', '-e', script], { env: { ...process.env, TZ: zone } }).toString(),
  );
}

test('rider report 10: across the end of Berlin’s summer time the strip has 12 instants, an hour apart', () => {
  const { instants, labels, sundayHours } = inZone(
    'Europe/Berlin',
    `((now) => ({
      instants: d.stripHours(now),
      labels: d.stripHours(now).map(d.clockTime),
      sundayHours: d.weekSlots(now - 864e5).filter((slot) => slot.weekday === 0).length,
    }))(Date.UTC(2026, 9, 24, 22, 0))`,
  );
  expect(instants).toEqual(Array.from({ length: 12 }, (_, i) => Date.UTC(2026, 9, 24, 22 + i)));
  expect(labels.slice(0, 5)).toEqual(['00:00', '01:00', '02:00', '02:00', '03:00']);
  expect(sundayHours).toBe(25);
});

test('in Kolkata the strip keeps to the clock’s full hours, and names the zone for a route in Bavaria', () => {
  const now = 'Date.UTC(2026, 5, 1, 9, 10)';
  expect(
    inZone(
      'Asia/Kolkata',
      `[d.stripHours(${now}).slice(0, 3).map(d.clockTime), d.foreignZone(11, ${now}), d.foreignZone(77, ${now})]`,
    ),
  ).toEqual([['14:40', '15:00', '16:00'], '+05:30', null]);
});

test('"Updated" gains the day when that is not today', () => {
  const fetched = new Date(2027, 0, 5, 8, 42).getTime();
  expect(updatedLabel(fetched, new Date(2027, 0, 5, 23).getTime())).toBe('Updated 08:42');
  expect(updatedLabel(fetched, new Date(2027, 0, 6, 1).getTime())).toBe('Updated Yesterday 08:42');
  expect(updatedLabel(fetched, new Date(2027, 0, 9).getTime())).toBe('Updated Tue 5 Jan 08:42');
});

test('durations round to the minute, and the stopwatch never rounds up', () => {
  expect([duration(59.6 * 60_000), duration(45 * 60_000), duration(149 * 60_000)]).toEqual([
    '1 h 00',
    '45 min',
    '2 h 29',
  ]);
  expect(stopwatch(3_451_999)).toBe('0:57:31');
});
