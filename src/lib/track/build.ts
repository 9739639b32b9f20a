import { boundsOf, fitBounds } from '../geo/frame';
import { measureInSteps, placeAt, type Line } from '../geo/line';
import { metresBetween } from '../geo/sphere';
import { stage, type Job } from '../job';
import { climbingOf, elevationOf } from './elevation';
import { gradeRange } from './profile';
import type { RouteStats, TrackPoint } from './route';
import { thin } from './thin';

const THIN_ABOVE = 20_000;
const THIN_TO = 5000;
/** Parts of a file that lie further apart than this may be separate rides. */
const SEPARATE_PARTS_M = 1000;
export const OUTLINE_SIZE = 100;
const OUTLINE_POINTS = 56;

/** A measured track that has no name or id yet. */
export interface RouteDraft extends RouteStats {
  points: TrackPoint[];
  outline: string;
}

function outlineOf(line: Line): string {
  const places = Array.from({ length: OUTLINE_POINTS }, (_, i) =>
    placeAt(line, (line.lengthM * i) / (OUTLINE_POINTS - 1)),
  );
  const project = fitBounds(boundsOf(places), OUTLINE_SIZE, OUTLINE_SIZE, 4);
  return places.map((place) => project(place).map(Math.round).join(',')).join(' ');
}

/** Measures two or more points, and only then thins them. */
export function* buildRoute(points: TrackPoint[]): Job<RouteDraft> {
  const line = yield* stage(measureInSteps(points), 0, 0.1);
  const elevation = yield* stage(elevationOf(line), 0.1, 0.3);
  yield 0.3;
  const climbing = elevation ? climbingOf(elevation) : { gainM: 0, lossM: 0 };
  yield 0.3;
  const grades = elevation ? gradeRange(elevation.profile) : { min: 0, max: 0 };
  return {
    distanceM: line.lengthM,
    ...climbing,
    maxGradePct: grades.max,
    minGradePct: grades.min,
    hasElevation: elevation !== null,
    outline: outlineOf(line),
    points: points.length > THIN_ABOVE ? yield* stage(thin(points, THIN_TO), 0.3, 1) : points,
  };
}

/** Joins a file's parts in order, except across gaps of over 1 km. A stray point, or standing on one, is no ride. */
export function separateRides(parts: readonly TrackPoint[][]): TrackPoint[][] {
  const rides: TrackPoint[][][] = [];
  parts.forEach((part, i) => {
    const previous = parts[i - 1]?.at(-1);
    if (previous && metresBetween(previous, part[0]) <= SEPARATE_PARTS_M) rides[rides.length - 1].push(part);
    else rides.push([part]);
  });
  return rides.map(joinParts).filter((ride) => ride.some((point) => metresBetween(ride[0], point) > 0));
}

export const joinParts = (parts: readonly TrackPoint[][]): TrackPoint[] =>
  parts.length === 1 ? parts[0] : parts.flat();
