import { bearingDeg, metresBetween, type LatLon } from '../geo/sphere';
import { rangeOf, type Range } from '../math';
import type { Direction, TrackPoint } from '../track/route';
import type { WindMet } from '../wind/along';
import { nearestPlace } from '../wind/course';
import { classOf, relativeWind, sharesOf, type Shares } from '../wind/relative';
import { sampleAt, type HourlySeries, type WindSample } from '../wind/weather';
import { averageSpeedMs, type Tally } from './machine';
import { HEADING_M, type Step } from './motion';

/** The wind fields are null where the wind was not known. */
export interface RidePoint extends TrackPoint {
  timeMs: number;
  speedMs: number;
  /** The ride's distance so far. */
  atM: number;
  part: number;
  headComponentMs: number | null;
  windSpeedMs: number | null;
  windFromDeg: number | null;
  gustMs: number | null;
  tempC: number | null;
}

/** What is fixed when a ride starts. The route's name is copied, so that it outlives the route. */
export interface RideStart {
  id: string;
  routeId: string | null;
  routeName: string | null;
  direction: Direction | null;
  startedAt: string;
}

/** All by distance, over the part of the ride whose wind is known. */
export interface WindSummary extends Shares {
  avgHeadMs: number;
  knownPct: number;
  windSpeedMs: Range;
  maxGustMs: number | null;
  tempC: Range | null;
}

export interface SessionSummary extends RideStart {
  endedAt: string;
  elapsedMs: number;
  distanceM: number;
  avgSpeedMs: number;
  wind: WindSummary | null;
  /** Some or all of the wind was fetched after the ride. */
  windAddedLater: boolean;
}

export interface Session extends SessionSummary {
  points: RidePoint[];
}

type WindFields = Pick<RidePoint, 'headComponentMs' | 'windSpeedMs' | 'windFromDeg' | 'gustMs' | 'tempC'>;

const windFields = (wind: WindSample | null, headingDeg: number | null): WindFields => ({
  headComponentMs: wind && headingDeg !== null ? relativeWind(wind, headingDeg).headMs : null,
  windSpeedMs: wind?.windSpeedMs ?? null,
  windFromDeg: wind?.windFromDeg ?? null,
  gustMs: wind?.gustMs ?? null,
  tempC: wind?.tempC ?? null,
});

export function ridePoint(
  { fix, speedMs, headingDeg }: Step,
  { distanceM, part }: Tally,
  wind: WindSample | null,
): RidePoint {
  const { lat, lon, eleM, timeMs } = fix;
  return { lat, lon, eleM, timeMs, speedMs, atM: distanceM, part, ...windFields(wind, headingDeg) };
}

export function windMetAt({ headComponentMs, windSpeedMs }: RidePoint): WindMet | null {
  if (headComponentMs === null || windSpeedMs === null) return null;
  return { headMs: headComponentMs, windSpeedMs, class: classOf(windSpeedMs > 0 ? headComponentMs / windSpeedMs : 0) };
}

function summariseWind(points: readonly RidePoint[]): WindSummary | null {
  const metres = { head: 0, cross: 0, tail: 0 };
  let headSum = 0;
  for (let i = 1; i < points.length; i++) {
    const wind = windMetAt(points[i]);
    if (!wind) continue;
    const lengthM = points[i].atM - points[i - 1].atM;
    metres[wind.class] += lengthM;
    headSum += wind.headMs * lengthM;
  }
  const knownM = metres.head + metres.cross + metres.tail;
  const windSpeedMs = rangeOf(points.map((point) => point.windSpeedMs));
  if (knownM === 0 || !windSpeedMs) return null;
  return {
    ...sharesOf(metres.head, metres.cross, metres.tail),
    avgHeadMs: headSum / knownM,
    knownPct: Math.round((100 * knownM) / points[points.length - 1].atM),
    windSpeedMs,
    maxGustMs: rangeOf(points.map((point) => point.gustMs))?.max ?? null,
    tempC: rangeOf(points.map((point) => point.tempC)),
  };
}

export function toSession(
  start: RideStart,
  { elapsedMs, distanceM }: Tally,
  endedAtMs: number,
  points: RidePoint[],
): Session {
  return {
    ...start,
    endedAt: new Date(endedAtMs).toISOString(),
    elapsedMs,
    distanceM,
    avgSpeedMs: averageSpeedMs(distanceM, elapsedMs),
    wind: summariseWind(points),
    windAddedLater: false,
    points,
  };
}

/** The first 30 m never have a heading, so a ride counts as covered a little short of 100%. */
export function lacksWind({ wind, distanceM }: SessionSummary): boolean {
  const unknownM = distanceM * (1 - (wind?.knownPct ?? 0) / 100);
  return wind ? unknownM > Math.max(200, distanceM * 0.05) : distanceM > 0;
}

/** Fills the points that have no wind from the weather of those hours at the nearest of `places`. */
export function addPastWind(session: Session, places: readonly (LatLon & HourlySeries)[]): Session {
  let behind = 0;
  let headingDeg: number | null = null;
  const points = session.points.map((point, i, all) => {
    if (all[behind].part !== point.part) behind = i;
    while (behind < i && point.atM - all[behind + 1].atM >= HEADING_M) behind++;
    const hasMoved = point.atM > (all[i - 1]?.atM ?? 0) && point.atM - all[behind].atM >= HEADING_M;
    if (hasMoved && metresBetween(all[behind], point) > 0) headingDeg = bearingDeg(all[behind], point);
    if (point.headComponentMs !== null) return point;
    const wind = sampleAt(places[nearestPlace(places, point)], point.timeMs);
    return wind ? { ...point, ...windFields(wind, headingDeg) } : point;
  });
  const wind = summariseWind(points);
  return (wind?.knownPct ?? 0) > (session.wind?.knownPct ?? 0)
    ? { ...session, points, wind, windAddedLater: true }
    : session;
}
