import { runsOf, type Run } from '../math';
import { kmhToMs, MINUTE_MS, travelMs } from '../time';
import type { DayPlan, Direction, Stop } from '../track/route';
import type { Course, Leg, RouteShape } from './course';
import { roadForceN, speedSolver, type SpeedSolver } from './power';

/** One segment as the power model sees it in still air. */
export interface Effort {
  roadN: number;
  calmMs: number;
  /** Speed lost for each m/s of headwind: the solver's first guess. */
  lossPerMs: number;
  /** Time spent at stops inside the segment. */
  stoppedMs: number;
}

/** A leg at one speed with its stops. It depends on no departure or forecast. */
export interface Pacing {
  leg: Leg;
  speedKmh: number;
  /** In the order met, measured along this leg. */
  stops: Stop[];
  /** From the departure to the start of each segment, and last to the finish. */
  clockMs: Float64Array;
  efforts: Effort[];
  solve: SpeedSolver;
  /** Runs of segments that share their nearest sample point. */
  placeRuns: Run<number>[];
}

/** From the departure to reaching `atM`. A stop delays what lies beyond it. */
export function offsetAt({ speedKmh, stops }: Pick<Pacing, 'speedKmh' | 'stops'>, atM: number): number {
  let offsetMs = travelMs(atM, speedKmh);
  for (const stop of stops) if (stop.atM < atM) offsetMs += stop.minutes * MINUTE_MS;
  return Math.round(offsetMs);
}

export const durationMs = ({ clockMs }: Pacing): number => clockMs[clockMs.length - 1];

export function paceLeg(leg: Leg, speedKmh: number, savedStops: readonly Stop[]): Pacing {
  const { lengthM } = leg.line;
  const stops = savedStops
    .filter(({ atM }) => atM > 0 && atM < lengthM)
    .map(({ atM, minutes }) => ({ atM: leg.direction === 'forward' ? atM : lengthM - atM, minutes }))
    .sort((a, b) => a.atM - b.atM);
  const pace = { speedKmh, stops };
  const clockMs = Float64Array.from([...leg.segments.map(({ startM }) => startM), lengthM], (atM) =>
    offsetAt(pace, atM),
  );

  const solve = speedSolver(speedKmh);
  const efforts = leg.segments.map((segment, i): Effort => {
    const roadN = roadForceN(segment.gradePct);
    const calmMs = solve(roadN, 0, 0, solve(roadN, 0, 0, kmhToMs(speedKmh)));
    return {
      roadN,
      calmMs,
      lossPerMs: (solve(roadN, -2, 0, calmMs) - solve(roadN, 2, 0, calmMs)) / 4,
      stoppedMs: clockMs[i + 1] - clockMs[i] - travelMs(segment.lengthM, speedKmh),
    };
  });
  return { leg, ...pace, clockMs, efforts, solve, placeRuns: runsOf(leg.segments, ({ place }) => place) };
}

/** A course as one rider means to ride it. */
export interface Itinerary extends Record<Direction, Pacing> {
  shape: RouteShape;
  onlyDirection: Direction | null;
}

export function itineraryOf(course: Course, plan: DayPlan, assumedSpeedKmh: number): Itinerary {
  const speedKmh = plan.speedKmh ?? assumedSpeedKmh;
  return {
    shape: course.shape,
    onlyDirection: plan.onlyDirection,
    forward: paceLeg(course.forward, speedKmh, plan.stops),
    reverse: paceLeg(course.reverse, speedKmh, plan.stops),
  };
}
