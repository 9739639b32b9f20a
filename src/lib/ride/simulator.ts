import { placeAt, type Line } from '../geo/line';
import { bearingDeg, travel } from '../geo/sphere';
import { seededRandom } from '../math';
import { SECOND_MS } from '../time';
import type { Fix } from './fix';

/** A stretch of the route that is ridden `asideM` to the right of it. */
export interface Detour {
  fromM: number;
  toM: number;
  asideM: number;
}

export interface SimulatedRide {
  line: Line;
  speedMs: number;
  startMs: number;
  fromM?: number;
  /** Each fix lies anywhere within this distance of the true position. */
  noiseM?: number;
  detours?: readonly Detour[];
  seed?: number;
}

export interface SimulatedFix extends Fix {
  /** How far along the route the rider really is. */
  trueM: number;
}

/** One fix a second, to the end of the route. The same seed gives the same ride. */
export function* simulateRide(ride: SimulatedRide): Generator<SimulatedFix> {
  const { line, speedMs, startMs, fromM = 0, noiseM = 0, detours = [], seed = 1 } = ride;
  const random = seededRandom(seed);
  for (let second = 0, trueM = -1; trueM < line.lengthM; second++) {
    const atM = (trueM = Math.min(fromM + second * speedMs, line.lengthM));
    let place = placeAt(line, atM);
    const detour = detours.find((stretch) => atM >= stretch.fromM && atM < stretch.toM);
    if (detour)
      place = travel(place, bearingDeg(placeAt(line, detour.fromM), placeAt(line, detour.toM)) + 90, detour.asideM);
    if (noiseM > 0) place = travel(place, random() * 360, noiseM * Math.sqrt(random()));
    yield {
      ...place,
      timeMs: startMs + second * SECOND_MS,
      accuracyM: Math.max(4, noiseM),
      speedMs,
      eleM: null,
      trueM,
    };
  }
}
