import { readRoute } from '@/lib/formats/readRoute';
import { metresBetween } from '@/lib/geo/sphere';
import { finish } from '@/lib/job';
import { advance, IDLE, record } from '@/lib/ride/machine';
import { simulateRide } from '@/lib/ride/simulator';
import { DIRECTIONS } from '@/lib/track/route';
import { courseOf } from '@/lib/wind/course';
import { bytesOf, ROUTES } from './data';

const ROUND_TRIPS = ROUTES.filter(
  ({ first, last, distanceM }) =>
    distanceM > 5000 && metresBetween({ lat: first[0], lon: first[1] }, { lat: last[0], lon: last[1] }) < 1000,
);

describe.each(ROUND_TRIPS)('$file with 10 m of noise', ({ file }) => {
  test.each(DIRECTIONS)('ridden %s raises no alarm and never jumps', (direction) => {
    const { line } = courseOf(finish(readRoute(bytesOf(file))).draft)[direction];
    let state = record(IDLE, 0);
    let [alarms, longestJumpM] = [0, 0];
    for (const fix of simulateRide({ line, speedMs: 7, startMs: 1000, noiseM: 10 })) {
      const beforeM = state.progress.atM ?? 0;
      [state] = advance(state, fix, line);
      longestJumpM = Math.max(longestJumpM, Math.abs(state.progress.atM! - beforeM));
      if (state.progress.offRoute) alarms++;
    }
    expect(alarms).toBe(0);
    expect(longestJumpM).toBeLessThanOrEqual(100);
    expect(line.lengthM - state.progress.atM!).toBeLessThan(100);
  });
});
