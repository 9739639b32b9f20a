import { measureLine, type Line } from '@/lib/geo/line';
import type { LatLon } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/ride/fix';
import { advance, IDLE, record, type RideState } from '@/lib/ride/machine';
import { simulateRide, type SimulatedRide } from '@/lib/ride/simulator';

/** The fixes of a ride along `points`, by default at 7 m/s from time 0. */
export const fixesAlong = (points: readonly LatLon[], ride: Partial<SimulatedRide> = {}) => [
  ...simulateRide({ line: measureLine(points), speedMs: 7, startMs: 0, ...ride }),
];

/** The state after each fix, by default of a recording that starts at time 0. */
export function replay(fixes: readonly Fix[], route: Line | null = null, state = record(IDLE, 0)): RideState[] {
  return fixes.map((fix) => (state = advance(state, fix, route)[0]));
}
