import { measureLine, placeAt } from '../geo/line';
import { metresBetween, travel, type LatLon } from '../geo/sphere';

export type GeneratedShape = 'loop' | 'outAndBack';

export const TARGET_KM = { min: 5, max: 300 };
const TOLERANCE = 0.2;
/** A router snaps a start to the nearest road, however far that is. */
const FURTHEST_START_M = 1000;

/** Where the route should lead, from the start back to it. `scale` shrinks or grows it for a second try. */
export function waypointsFor(
  start: LatLon,
  shape: GeneratedShape,
  targetM: number,
  headingDeg: number,
  scale = 1,
): LatLon[] {
  // The legs out and back add two radii, so half the circle gives about the right length on real roads.
  const turns =
    shape === 'loop'
      ? [-90, 0, 90].map((turnDeg) => travel(start, headingDeg + turnDeg, (scale * targetM) / (2 * Math.PI)))
      : [travel(start, headingDeg, (scale * targetM) / 2)];
  return [start, ...turns, start];
}

export const isNearTarget = (distanceM: number, targetM: number): boolean =>
  Math.abs(distanceM - targetM) <= TOLERANCE * targetM;

export const startsNear = (track: readonly LatLon[], start: LatLon): boolean =>
  metresBetween(track[0], start) <= FURTHEST_START_M;

const PROBES = 40;
const SAME_SHARE = 0.85;

function probes(track: readonly LatLon[], count: number): { places: LatLon[]; spacingM: number } {
  const line = measureLine(track);
  const spacingM = line.lengthM / count;
  return { places: Array.from({ length: count }, (_, i) => placeAt(line, i * spacingM)), spacingM };
}

/** Whether nearly all of one track runs along the other, in either direction. */
export function isSameRoad(track: readonly LatLon[], other: readonly LatLon[]): boolean {
  const road = probes(other, 5 * PROBES);
  const shared = probes(track, PROBES).places.filter((place) =>
    road.places.some((spot) => metresBetween(place, spot) <= road.spacingM),
  );
  return shared.length >= SAME_SHARE * PROBES;
}
