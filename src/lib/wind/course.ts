import { measureLine, placeAt, reverseLine, stretchLine, type Line } from '../geo/line';
import { bearingDeg, metresBetween, RADIANS, signedDeg, type LatLon } from '../geo/sphere';
import { finish } from '../job';
import { clamp } from '../math';
import { elevationOf } from '../track/elevation';
import { gradeBetween, heightAt, reverseProfile, type Profile } from '../track/profile';
import type { Direction, Route } from '../track/route';
import { distinctRounded } from './weather';

const SEGMENT_M = 500;
export const SAMPLE_POINTS = 8;

export interface Segment {
  startM: number;
  lengthM: number;
  /** The straight line from start to end, which is shorter on a winding road. */
  chordM: number;
  bearingDeg: number;
  /** The bearing as a unit vector. */
  north: number;
  east: number;
  /** The index of the sample point nearest to the start. */
  place: number;
  eleM: number | null;
  gradePct: number;
}

/** A route in one direction. */
export interface Leg {
  direction: Direction;
  line: Line;
  profile: Profile | null;
  segments: Segment[];
}

export type RouteShape = 'loop' | 'outAndBack' | 'oneWay';

/** All that the wind analysis needs of a route. It depends on no speed, time or forecast. */
export interface Course extends Record<Direction, Leg> {
  shape: RouteShape;
  /** Where the forecast is taken: the middles of eight equal parts, rounded, without repeats. */
  places: LatLon[];
}

function samplePlaces(line: Line): LatLon[] {
  const middles = Array.from({ length: SAMPLE_POINTS }, (_, i) =>
    placeAt(line, (line.lengthM * (i + 0.5)) / SAMPLE_POINTS),
  );
  return distinctRounded(middles);
}

/** The index of the nearest of some places. Flat-earth distance ranks them well enough. */
export function nearestPlace(places: readonly LatLon[], to: LatLon): number {
  const squeeze = Math.cos(to.lat * RADIANS);
  let nearest = 0;
  let least = Infinity;
  for (let i = 0; i < places.length; i++) {
    const north = places[i].lat - to.lat;
    const east = signedDeg(places[i].lon - to.lon) * squeeze;
    const distance = north * north + east * east;
    if (distance < least) {
      least = distance;
      nearest = i;
    }
  }
  return nearest;
}

function legOf(direction: Direction, line: Line, profile: Profile | null, places: LatLon[]): Leg {
  // A remainder of under a metre is rounding, and has no bearing of its own.
  const count = Math.max(1, Math.ceil((line.lengthM - 1) / SEGMENT_M));
  const segments: Segment[] = [];
  for (let i = 0, start = placeAt(line, 0); i < count; i++) {
    const startM = i * SEGMENT_M;
    const endM = i === count - 1 ? line.lengthM : startM + SEGMENT_M;
    const end = placeAt(line, endM);
    const bearing = bearingDeg(start, end);
    segments.push({
      startM,
      lengthM: endM - startM,
      chordM: Math.min(metresBetween(start, end), endM - startM),
      bearingDeg: bearing,
      north: Math.cos(bearing * RADIANS),
      east: Math.sin(bearing * RADIANS),
      place: nearestPlace(places, start),
      eleM: profile && heightAt(profile, startM),
      gradePct: (profile && gradeBetween(profile, startM, endM)) ?? 0,
    });
    start = end;
  }
  return { direction, line, profile, segments };
}

const SHAPE_PROBES = 20;

function shapeOf(line: Line): RouteShape {
  const { lengthM } = line;
  const apartM = (atM: number): number => metresBetween(placeAt(line, atM), placeAt(line, lengthM - atM));
  if (apartM(0) > Math.min(lengthM / 4, clamp(lengthM * 0.05, 200, 2000))) return 'oneWay';
  // The two halves of a recorded out-and-back drift apart by about a percent of its length.
  const sameRoadM = Math.max(30, lengthM * 0.015);
  let strays = 0;
  for (let i = 0; i < SHAPE_PROBES; i++) if (apartM((lengthM * i) / SHAPE_PROBES / 2) > sameRoadM) strays++;
  return strays <= SHAPE_PROBES / 10 ? 'outAndBack' : 'loop';
}

export function courseOf({ points, distanceM }: Pick<Route, 'points' | 'distanceM'>): Course {
  const line = stretchLine(measureLine(points), distanceM);
  const profile = finish(elevationOf(line))?.profile ?? null;
  const places = samplePlaces(line);
  return {
    shape: shapeOf(line),
    places,
    forward: legOf('forward', line, profile, places),
    reverse: legOf('reverse', reverseLine(line), profile && reverseProfile(profile), places),
  };
}

/** The index of the segment that holds `atM`. */
export const segmentAt = ({ segments }: Leg, atM: number): number =>
  clamp(Math.floor(atM / SEGMENT_M), 0, segments.length - 1);
