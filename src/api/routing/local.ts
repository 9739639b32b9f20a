import { measureLine } from '@/lib/geo/line';
import { bearingDeg, RADIANS, travel, type LatLon } from '@/lib/geo/sphere';
import { seededRandom } from '@/lib/math';
import type { TrackPoint } from '@/lib/track/route';
import type { RouteBuilder, RouteWish } from './types';

const POINT_EVERY_M = 60;
/** Waves around the loop, from its broad shape down to single bends: how many, and how deep as a share of the radius. */
const BENDS = [
  [2, 0.2],
  [3, 0.14],
  [5, 0.07],
  [11, 0.035],
  [23, 0.016],
  [47, 0.006],
];
/** Hills as their spacing and height in metres. Together they stay under a grade of 10%. */
const HILLS = [
  [26_000, 110],
  [7000, 42],
  [2300, 11],
];
const MIDDLE_HEIGHT_M = 320;

/** An invented road of about the wished length that leads off toward `headingDeg`. The same wish gives the same road. */
export function cannedRoute({ start, targetM, shape }: RouteWish, headingDeg: number): TrackPoint[] {
  const random = seededRandom(Math.round(headingDeg) + targetM);
  const phases = BENDS.map(() => random() * 2 * Math.PI);
  const lengthM = targetM * (0.96 + 0.08 * random());
  const steps = 2 * Math.ceil(lengthM / POINT_EVERY_M / 2);

  const ringAt = (angle: number): [number, number] => {
    const radius = BENDS.reduce((sum, [count, depth], i) => sum + depth * Math.sin(count * angle + phases[i]), 1);
    return [-radius * Math.cos(angle), radius * Math.sin(angle)];
  };
  const heightAt = (aheadM: number, asideM: number): number =>
    HILLS.reduce((sum, [spacingM, heightM], i) => {
      const acrossM = aheadM * Math.cos(phases[i]) + asideM * Math.sin(phases[i]);
      return sum + heightM * Math.sin((2 * Math.PI * acrossM) / spacingM + phases[i]);
    }, MIDDLE_HEIGHT_M);

  const draw = (radiusM: number): TrackPoint[] =>
    Array.from({ length: steps + 1 }, (_, i) => {
      const step = shape === 'loop' ? i % steps : Math.min(i, steps - i);
      const [ahead, aside] = ringAt((2 * Math.PI * step) / steps);
      const [aheadM, asideM] = [(ahead - ringAt(0)[0]) * radiusM, aside * radiusM];
      const place = travel(start, headingDeg + Math.atan2(asideM, aheadM) / RADIANS, Math.hypot(aheadM, asideM));
      return { ...place, eleM: Math.round(heightAt(aheadM, asideM) * 10) / 10, timeMs: null };
    });

  const trialRadiusM = lengthM / (2 * Math.PI);
  return draw((trialRadiusM * lengthM) / measureLine(draw(trialRadiusM)).lengthM);
}

const furthestOut = (waypoints: readonly LatLon[]): LatLon => waypoints[Math.floor(waypoints.length / 2)];

export const createLocalRouteBuilder = (): RouteBuilder => ({
  build: async ({ waypoints, ...wish }) => cannedRoute(wish, bearingDeg(wish.start, furthestOut(waypoints))),
});
