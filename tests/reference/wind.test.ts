import { outAndBack, square, straight } from '@tests/support/tracks';
import { outing, type Sky } from '@tests/support/weather';
import { metresBetween } from '@/lib/geo/sphere';
import { finish } from '@/lib/job';
import { HOUR_MS } from '@/lib/time';
import { DIRECTIONS } from '@/lib/track/route';
import { ANY_DAYLIGHT, planWeek, rateSlots } from '@/lib/wind/bestTime';
import { rate } from '@/lib/wind/rating';
import { verdictOf } from '@/lib/wind/verdict';
import { readReference } from './data';

const ROWS = readReference('wind', 'nyc-airports-hourly.csv')
  .toString()
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => line.split(','))
  .map(([, lat, lon, time, ...values]) => {
    const [windSpeedMs, windFromDeg, gustMs, tempC, rainMmH] = values.map((text) => (text ? Number(text) : null));
    return { lat: +lat, lon: +lon, timeMs: Date.parse(time), windSpeedMs, windFromDeg, gustMs, tempC, rainMmH };
  });
const zeroMs = ROWS[0].timeMs;
const NEWARK = { lat: ROWS[0].lat, lon: ROWS[0].lon };
const HOURS = Array.from({ length: 168 }, (_, hour) => hour);

/** What the nearest station observed. An hour with no direction has no wind data. */
const observed: Sky = (hour, place) => {
  const [{ lat }] = [...ROWS].sort((a, b) => metresBetween(a, place) - metresBetween(b, place));
  const row = ROWS.find((row) => row.lat === lat && row.timeMs === zeroMs + hour * HOUR_MS);
  if (!row || row.windSpeedMs === null || row.windFromDeg === null) return null;
  return { ...row, windSpeedMs: row.windSpeedMs, windFromDeg: row.windFromDeg, rainProbPct: null };
};

test('a short ride east from Newark meets the wind observed there, hour by hour', () => {
  const { at } = outing(straight(90, 5000, { from: NEWARK }), observed, { zeroMs });
  const expected = HOURS.map((hour) => {
    const wind = observed(hour, NEWARK);
    return wind ? expect.closeTo(wind.windSpeedMs! * Math.sin((wind.windFromDeg! * Math.PI) / 180), 1) : undefined;
  });
  expect(HOURS.map((hour) => at(hour).forward.figures?.avgHeadMs)).toEqual(expected);
});

describe.each([
  ['a loop', square(20_000, { from: NEWARK })],
  ['an out-and-back', outAndBack(straight(95, 33_000, { from: NEWARK }))],
  ['a one-way route', straight(70, 40_000, { from: NEWARK })],
])('%s through the week', (_, points) => {
  const { itinerary, forecast, at } = outing(points, observed, { zeroMs });

  test('has a verdict that agrees with its cards in every hour', () => {
    const kinds = HOURS.map((hour) => {
      const comparison = at(hour);
      const verdict = verdictOf(comparison, [rate(at(hour + 1))], zeroMs);
      const { better } = comparison;
      if (better === null) expect(verdict.kind).toBe('forecastEnds');
      else if (better === 'similar')
        expect(verdict).toMatchObject({ reason: expect.stringMatching(/tie|calm|outAndBack/) });
      else expect(verdict).toMatchObject({ direction: better, figures: comparison[better].figures });
      for (const direction of better ? DIRECTIONS : []) {
        const { headPct, crossPct, tailPct, windCostMin } = comparison[direction].figures!;
        expect(headPct + crossPct + tailPct).toBe(100);
        expect(Math.abs(windCostMin)).toBeLessThan(90);
      }
      return verdict.kind;
    });
    expect(kinds.filter((kind) => kind === 'answer').length).toBeGreaterThan(120);
  });

  test('has three best times, each safe and cheaper than most hours', () => {
    const slots = HOURS.map((hour) => ({ departureMs: zeroMs + hour * HOUR_MS, day: 0, weekday: 0, hour: hour % 24 }));
    const { windows, cells } = planWeek(itinerary, finish(rateSlots(itinerary, forecast, slots)), ANY_DAYLIGHT);
    const costs = cells.flatMap(({ rating }) => rating?.figures.windCostMin ?? []).sort((a, b) => a - b);
    expect(windows.map(({ danger }) => danger)).toEqual([null, null, null]);
    for (const { figures } of windows) expect(figures.windCostMin).toBeLessThan(costs[costs.length >> 2]);
  });
});
