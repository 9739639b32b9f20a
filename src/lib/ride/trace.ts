import { metresBetween, type LatLon } from '../geo/sphere';

/** The track so far, for drawing. A finished piece never changes, so the map redraws only the tail. */
export interface Trace {
  finished: readonly (readonly LatLon[])[];
  tail: readonly LatLon[];
  part: number;
}

export const NO_TRACE: Trace = { finished: [], tail: [], part: 0 };

const SPACING_M = 20;
const PIECE_POINTS = 200;

/** The same trace where the point adds nothing to see. A new `part` is not joined to the last. */
export function extendTrace(trace: Trace, point: LatLon & { part: number }): Trace {
  const { finished, tail } = trace;
  const last = tail.at(-1);
  const { part } = point;
  if (!last) return { finished, tail: [point], part };
  if (part !== trace.part) return { finished: [...finished, tail], tail: [point], part };
  if (metresBetween(last, point) < SPACING_M) return trace;
  return tail.length < PIECE_POINTS
    ? { finished, tail: [...tail, point], part }
    : { finished: [...finished, tail], tail: [last, point], part };
}
