import TinyQueue from 'tinyqueue';
import { DEGREE_M, RADIANS, signedDeg } from '../geo/sphere';
import type { Job } from '../job';
import type { TrackPoint } from './route';

/** A metre of height counts as this many on the map, so that summits survive on a straight road. */
const HEIGHT_WEIGHT = 5;
/** The track is first cut into this many spans, which bounds the cost of each step whatever its shape. */
const FIRST_SPANS = 250;

/** Points that a straight line would replace, and the one among them that lies furthest from it. */
interface Span {
  from: number;
  to: number;
  furthest: number;
  errorM2: number;
}

function measureSpan(points: readonly TrackPoint[], from: number, to: number): Span {
  const { lat, lon, eleM } = points[from];
  const end = points[to];
  const eastM = DEGREE_M * Math.cos(lat * RADIANS);
  const upM = eleM === null || end.eleM === null ? 0 : HEIGHT_WEIGHT;
  const baseM = eleM ?? 0;
  const endX = signedDeg(end.lon - lon) * eastM;
  const endY = (end.lat - lat) * DEGREE_M;
  const endZ = ((end.eleM ?? 0) - baseM) * upM;
  const lengthM2 = endX * endX + endY * endY + endZ * endZ || 1;

  const span = { from, to, furthest: (from + to) >> 1, errorM2: 0 };
  for (let i = from + 1; i < to; i++) {
    const point = points[i];
    let x = signedDeg(point.lon - lon) * eastM;
    let y = (point.lat - lat) * DEGREE_M;
    let z = ((point.eleM ?? baseM) - baseM) * upM;
    const along = (x * endX + y * endY + z * endZ) / lengthM2;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    x -= share * endX;
    y -= share * endY;
    z = point.eleM === null ? 0 : z - share * endZ;
    const errorM2 = x * x + y * y + z * z;
    if (errorM2 > span.errorM2) {
      span.errorM2 = errorM2;
      span.furthest = i;
    }
  }
  return span;
}

/**
 * Keeps the `count` points that matter most to the shape and the elevation profile, both ends among them.
 * This is Douglas–Peucker in three dimensions, worst error first, stopped at a count instead of a tolerance.
 */
export function* thin(points: readonly TrackPoint[], count: number): Job<TrackPoint[]> {
  if (points.length <= count) return [...points];
  const last = points.length - 1;
  const kept = [0];
  const spans = new TinyQueue<Span>([], (a, b) => b.errorM2 - a.errorM2);
  const enqueue = (from: number, to: number): void => {
    if (to - from > 1) spans.push(measureSpan(points, from, to));
  };

  const stride = Math.ceil(last / Math.min(FIRST_SPANS, Math.ceil(count / 10)));
  for (let from = 0; from < last; from += stride) {
    const to = Math.min(from + stride, last);
    kept.push(to);
    enqueue(from, to);
    yield kept.length / count;
  }
  for (let span = spans.pop(); span && kept.length < count; span = spans.pop()) {
    kept.push(span.furthest);
    enqueue(span.from, span.furthest);
    enqueue(span.furthest, span.to);
    if (kept.length % 8 === 0) yield kept.length / count;
  }
  return Array.from(Uint32Array.from(kept).sort(), (i) => points[i]);
}
