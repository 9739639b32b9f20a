import type { Job } from '../job';
import { clamp, lerp, type Range } from '../math';
import type { Heights } from './heights';

/** Elevation at even steps along a route, each the mean of the 100 m around it. */
export interface Profile {
  stepM: number;
  eleM: Float64Array;
  /** Stretches, in metres along the route, with too long a hole in the heights to bridge. */
  holes: Range[];
}

export const GRADE_WINDOW_M = 100;
const STEP_M = GRADE_WINDOW_M / 4;
/** Bounds the work on a track of over 5,000 km, which then gets longer steps. */
const MAX_STEPS = 200_000;
const LONGEST_BRIDGE_M = 2000;
const STEPS_PER_PAUSE = 4000;

/** `missing` tells a hole in the heights from a long straight between two points that both have one. */
export function* smoothProfile(heights: Heights, lengthM: number, missing: (gap: Range) => boolean): Job<Profile> {
  const alongM = [0, ...heights.alongM, lengthM];
  const eleM = [heights.eleM[0], ...heights.eleM, heights.eleM[heights.eleM.length - 1]];
  const steps = clamp(Math.round(lengthM / STEP_M), 1, MAX_STEPS);
  const stepM = lengthM / steps;
  const holes: Range[] = [];

  // The area under the heights up to each step: a mean is then one subtraction, and weighs every point.
  const area = new Float64Array(steps + 1);
  let areaSoFar = 0;
  for (let i = 1, step = 1; i < alongM.length; i++) {
    const fromM = alongM[i - 1];
    const runM = alongM[i] - fromM;
    if (i % STEPS_PER_PAUSE === 0) yield i / alongM.length;
    if (runM === 0) continue;
    const baseM = eleM[i - 1];
    const riseM = eleM[i] - baseM;
    for (let intoM = step * stepM - fromM; intoM < runM && step < steps; intoM = ++step * stepM - fromM) {
      area[step] = areaSoFar + intoM * (baseM + (riseM * intoM) / runM / 2);
    }
    areaSoFar += runM * (baseM + riseM / 2);
    if (runM > LONGEST_BRIDGE_M && missing({ min: fromM, max: alongM[i] })) holes.push({ min: fromM, max: alongM[i] });
  }
  area[steps] = areaSoFar;

  const smooth = new Float64Array(steps + 1);
  smooth[0] = eleM[0];
  smooth[steps] = eleM[eleM.length - 1];
  for (let step = 1; step < steps; step++) {
    const reach = step === 1 || step === steps - 1 ? 1 : 2;
    smooth[step] = (area[step + reach] - area[step - reach]) / (2 * reach * stepM);
    if (step % (4 * STEPS_PER_PAUSE) === 0) yield 1;
  }
  return { stepM, eleM: smooth, holes };
}

const lengthOf = ({ stepM, eleM }: Profile): number => stepM * (eleM.length - 1);

export function reverseProfile(profile: Profile): Profile {
  const lengthM = lengthOf(profile);
  return {
    stepM: profile.stepM,
    eleM: profile.eleM.slice().reverse(),
    holes: profile.holes.map(({ min, max }) => ({ min: lengthM - max, max: lengthM - min })),
  };
}

/** The height `atM` along the route, or null inside a long hole. */
export function heightAt({ stepM, eleM, holes }: Profile, atM: number): number | null {
  for (const hole of holes) if (atM > hole.min && atM < hole.max) return null;
  const at = stepM > 0 ? clamp(atM / stepM, 0, eleM.length - 1) : 0;
  const step = Math.min(Math.floor(at), eleM.length - 2);
  return lerp(eleM[step], eleM[step + 1], at - step);
}

/** The mean gradient between two distances, in percent. */
export function gradeBetween(profile: Profile, fromM: number, toM: number): number | null {
  const from = heightAt(profile, fromM);
  const to = heightAt(profile, toM);
  if (from === null || to === null) return null;
  return toM > fromM ? ((to - from) / (toM - fromM)) * 100 : 0;
}

/** The gradient of the 100 m around `atM`, in percent. */
export function gradeAt(profile: Profile, atM: number): number | null {
  const lengthM = lengthOf(profile);
  const fromM = clamp(atM - GRADE_WINDOW_M / 2, 0, Math.max(0, lengthM - GRADE_WINDOW_M));
  return gradeBetween(profile, fromM, Math.min(lengthM, fromM + GRADE_WINDOW_M));
}

/** The steepest descent and climb over any 100 m, in percent. */
export function gradeRange({ stepM, eleM }: Profile): Range {
  const window = Math.min(eleM.length - 1, Math.max(1, Math.round(GRADE_WINDOW_M / stepM)));
  let [dropM, riseM] = [0, 0];
  for (let step = window; step < eleM.length; step++) {
    const changeM = eleM[step] - eleM[step - window];
    if (changeM > riseM) riseM = changeM;
    else if (changeM < dropM) dropM = changeM;
  }
  const runM = Math.max(window * stepM, GRADE_WINDOW_M / 2);
  return { min: (dropM / runM) * 100, max: (riseM / runM) * 100 };
}
