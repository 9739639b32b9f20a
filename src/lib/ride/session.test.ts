import { fixesAlong } from '@tests/support/replay';
import { HOME, straight } from '@tests/support/tracks';
import { forecastOf, HOUR_ZERO_MS, sampleOf, steady } from '@tests/support/weather';
import { MINUTE_MS } from '../time';
import type { WindSample } from '../wind/weather';
import { advance, IDLE, record } from './machine';
import { addPastWind, lacksWind, ridePoint, toSession, type RidePoint } from './session';
import { extendTrace, NO_TRACE } from './trace';

const OUT = straight(0, 10_000);
const START = {
  id: 'a',
  routeId: null,
  routeName: null,
  direction: null,
  startedAt: new Date(HOUR_ZERO_MS).toISOString(),
};
const NORTHERLY = sampleOf({ windSpeedMs: 5, gustMs: 9 });

/** 10 km north in 40 minutes, and back in 20. */
function ride(windAt: (atM: number) => WindSample | null) {
  const fixes = [
    ...fixesAlong(OUT, { speedMs: 10_000 / 2400, startMs: HOUR_ZERO_MS }),
    ...fixesAlong([...OUT].reverse(), { speedMs: 10_000 / 1200, startMs: HOUR_ZERO_MS + 40 * MINUTE_MS }),
  ];
  let state = record(IDLE, HOUR_ZERO_MS);
  const points: RidePoint[] = [];
  for (const fix of fixes) {
    const [next, step] = advance(state, fix, null);
    state = next;
    if (step) points.push(ridePoint(step, state.tally, windAt(state.tally.distanceM)));
  }
  return toSession(START, state.tally, state.clockMs, points);
}

test('rider report 7: shares are by distance, so 40 minutes into the wind and 20 with it is half each', () => {
  const session = ride(() => NORTHERLY);
  expect(session).toMatchObject({
    avgSpeedMs: expect.closeTo(20_000 / 3600, 1),
    wind: {
      headPct: 50,
      tailPct: 50,
      avgHeadMs: expect.closeTo(0, 1),
      knownPct: 100,
      maxGustMs: 9,
      tempC: { min: 15, max: 15 },
    },
  });
  expect(lacksWind(session)).toBe(false);
});

test('unknown wind is not zero', () => {
  const [none, half] = [ride(() => null), ride((atM) => (atM < 10_000 ? NORTHERLY : null))];
  expect(none.wind).toBeNull();
  expect(half.wind).toMatchObject({ headPct: 100, avgHeadMs: expect.closeTo(5, 1), knownPct: 50 });
  expect([none, half].map(lacksWind)).toEqual([true, true]);
});

test('past wind fills only what is missing, and is labelled', () => {
  const half = ride((atM) => (atM < 10_000 ? NORTHERLY : null));
  expect(addPastWind(half, forecastOf([HOME], steady(3, 0)))).toMatchObject({
    windAddedLater: true,
    wind: { headPct: 50, tailPct: 50, avgHeadMs: expect.closeTo((5 - 3) / 2, 1), knownPct: 100 },
  });
  expect(
    addPastWind(
      half,
      forecastOf([HOME], () => null),
    ),
  ).toEqual(half);
});

test('the trace never changes a finished piece, joins its pieces, and breaks at a pause', () => {
  const { points } = ride(() => null);
  const early = points.slice(0, 2000).reduce(extendTrace, NO_TRACE);
  const late = points.slice(2000).reduce(extendTrace, early);
  expect(late.finished[0]).toBe(early.finished[0]);
  expect(late.finished[1][0]).toBe(late.finished[0].at(-1));
  expect(late.tail.length).toBeLessThanOrEqual(200);
  expect(extendTrace(late, { ...HOME, part: 1 }).tail).toHaveLength(1);
});
