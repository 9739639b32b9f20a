import { travel, type LatLon } from '@/lib/geo/sphere';
import { finish } from '@/lib/job';
import { seededRandom } from '@/lib/math';
import { buildRoute } from '@/lib/track/build';
import { OPEN_PLAN, type Route, type TrackPoint } from '@/lib/track/route';

export const HOME: LatLon = { lat: 48.1, lon: 11.5 };

/** A straight stretch of road. */
export type Stretch = [headingDeg: number, lengthM: number];

export interface TrackOptions {
  from?: LatLon;
  stepM?: number;
  /** The height at each distance from the start. Without it the track has no elevation. */
  eleM?: (atM: number) => number | null;
}

/** A track along straight stretches, with a point at every corner. */
export function road(stretches: Stretch[], { from = HOME, stepM = 100, eleM }: TrackOptions = {}): TrackPoint[] {
  const pointAt = ({ lat, lon }: LatLon, atM: number) => ({ lat, lon, eleM: eleM?.(atM) ?? null, timeMs: null });
  const points: TrackPoint[] = [pointAt(from, 0)];
  let atM = 0;
  for (const [headingDeg, lengthM] of stretches) {
    const steps = Math.ceil(lengthM / stepM);
    for (let i = 0; i < steps; i++) {
      atM += lengthM / steps;
      points.push(pointAt(travel(points[points.length - 1], headingDeg, lengthM / steps), atM));
    }
  }
  return points;
}

export const straight = (headingDeg: number, lengthM: number, options?: TrackOptions): TrackPoint[] =>
  road([[headingDeg, lengthM]], options);

export const outAndBack = (out: TrackPoint[]): TrackPoint[] => [...out, ...out.slice(0, -1).reverse()];

/** A closed loop ridden north, east, south and west. */
export function square(sideM: number, options?: TrackOptions): TrackPoint[] {
  const points = road(
    [0, 90, 180, 270].map((headingDeg) => [headingDeg, sideM]),
    options,
  );
  // Meridians converge, so the last side is drawn onto the start.
  const last = points.length - 1;
  const missedDeg = points[0].lon - points[last].lon;
  return points.map((point, i) => ({ ...point, lon: point.lon + missedDeg * Math.max(0, (4 * i) / last - 3) }));
}

/** A recorded ride on a winding, hilly road at 25 km/h. The same seed gives the same road. */
export function winding(lengthM: number, count: number, { from = HOME, seed = 1 } = {}): TrackPoint[] {
  const random = seededRandom(seed);
  const phase = random() * 2 * Math.PI;
  const stepM = lengthM / (count - 1);
  let place = from;
  return Array.from({ length: count }, (_, i) => {
    const atM = i * stepM;
    const headingDeg = 90 + 80 * Math.sin(atM / 9000 + phase) + 50 * Math.sin(atM / 700) + 30 * Math.sin(atM / 130);
    if (i > 0) place = travel(place, headingDeg + 6 * (random() - 0.5), stepM);
    const eleM = 600 + 300 * Math.sin(atM / 8000 + phase) + 30 * Math.sin(atM / 900) + 0.2 * random();
    return { lat: place.lat, lon: place.lon, eleM, timeMs: Date.UTC(2026, 5, 1) + Math.round(atM / 7) * 1000 };
  });
}

/** A saved route through `points`. */
export const routeOf = (points: TrackPoint[], rest: Partial<Route> = {}): Route => ({
  ...finish(buildRoute(points)),
  id: '00000000-0000-4000-9000-000000000001',
  name: 'Lakes',
  source: 'gpx',
  sourceRef: null,
  createdAt: '2027-06-01T08:00:00.000Z',
  starred: false,
  fueling: null,
  plan: OPEN_PLAN,
  ...rest,
});
