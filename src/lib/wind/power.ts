import { kmhToMs } from '../time';

/** The steady-state power model of Martin et al. (1998), with side wind added as a vector. */
export interface Rider {
  massKg: number;
  cdaM2: number;
  crr: number;
  airKgM3: number;
}

const TYPICAL_RIDER: Rider = { massKg: 85, cdaM2: 0.36, crr: 0.005, airKgM3: 1.225 };
/** Forecasts are for 10 m above ground. This much of that wind reaches a rider. */
export const RIDER_HEIGHT_FACTOR = 0.6;

const GRAVITY = 9.81;
const CHAIN_EFFICIENCY = 0.976;
const SPOKE_DRAG_M2 = 0.0044;
const BEARING_N = 0.091;
const BEARING_N_PER_MS = 0.0087;
/** Riders push harder rather than fall over, and brake rather than fly. */
const SLOWEST_KMH = 5;
const FASTEST_KMH = 50;
const HEADROOM_KMH = 15;
/** Newton's method squares its error, so a step this small leaves about a millimetre a second. */
const SETTLED_MS = 0.15;

const dragFactor = ({ airKgM3, cdaM2 }: Rider): number => 0.5 * airKgM3 * (cdaM2 + SPOKE_DRAG_M2);

/** The force of tyres, slope and bearings that does not depend on speed, in newtons. */
export function roadForceN(gradePct: number, { massKg, crr }: Rider = TYPICAL_RIDER): number {
  const grade = gradePct / 100;
  return (massKg * GRAVITY * (crr + grade)) / Math.sqrt(1 + grade * grade) + BEARING_N;
}

export interface Conditions {
  speedMs: number;
  gradePct?: number;
  headMs?: number;
  sideMs?: number;
}

export function pedalWatts(
  { speedMs, gradePct = 0, headMs = 0, sideMs = 0 }: Conditions,
  rider = TYPICAL_RIDER,
): number {
  const airMs = speedMs + headMs;
  const dragN = dragFactor(rider) * airMs * Math.hypot(airMs, sideMs);
  return ((dragN + roadForceN(gradePct, rider) + BEARING_N_PER_MS * speedMs) * speedMs) / CHAIN_EFFICIENCY;
}

/**
 * The speed on a road of force `roadN`, in a wind at rider height with head component `headMs` and squared side
 * component `sideMs2`. A close `guessMs` only makes the answer come sooner.
 */
export type SpeedSolver = (roadN: number, headMs: number, sideMs2: number, guessMs: number) => number;

/** A solver for the typical rider who holds the power that gives `flatKmh` on the flat in still air. */
export function speedSolver(flatKmh: number): SpeedSolver {
  const wheelW = pedalWatts({ speedMs: kmhToMs(flatKmh) }) * CHAIN_EFFICIENCY;
  const drag = dragFactor(TYPICAL_RIDER);
  const slowest = kmhToMs(SLOWEST_KMH);
  const fastest = kmhToMs(Math.max(FASTEST_KMH, flatKmh + HEADROOM_KMH));
  const { sqrt } = Math;

  // Resistance less thrust rises with speed, so there is one root. Newton's steps are kept inside a bracket around it.
  return (roadN, headMs, sideMs2, guessMs) => {
    let low = 0;
    let high = Infinity;
    let speed = guessMs < slowest ? slowest : guessMs > fastest ? fastest : guessMs;
    for (;;) {
      const air = speed + headMs;
      const air2 = air * air;
      const apparent = sqrt(air2 + sideMs2) || 1e-9;
      const thrust = wheelW / speed;
      const excessN = drag * air * apparent + roadN + BEARING_N_PER_MS * speed - thrust;
      const step = excessN / (drag * (apparent + air2 / apparent) + thrust / speed);
      const next = speed - step;
      if (step < SETTLED_MS && step > -SETTLED_MS) return next < slowest ? slowest : next > fastest ? fastest : next;
      if (step > 0) high = speed;
      else low = speed;
      if (high === slowest || low === fastest) return speed;
      speed = next > low && next < high ? next : (low + high) / 2;
      speed = speed < slowest ? slowest : speed > fastest ? fastest : speed;
    }
  };
}
