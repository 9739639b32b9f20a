import type { Job } from '../job';
import type { Line } from '../geo/line';
import { sampleEvenly } from '../math';
import type { TrackPoint } from './route';

/** The known heights of a track, freed of glitches. */
export interface Heights {
  alongM: number[];
  eleM: number[];
  /** How far a typical height lies off the line between its neighbours. A barometer gives a few centimetres. */
  roughnessM: number;
}

/** No road is steeper, so a larger step between two points is a fault of the sensor or the map. */
const STEEPEST_ROAD = 0.35;
/** A spike needs less: no road climbs this steeply and drops as steeply at the very next point. */
const STEEPEST_SPIKE = 0.12;
const STEP_SLACK_M = 4;
/** Points further apart differ by real terrain, which says nothing of noise. */
const NOISE_SPAN_M = 250;
const NOISE_PROBES = 2000;
/** Heights closer together are those of a rider standing. Leaving them out turns a drifting sensor into one jump. */
const SAME_SPOT_M = 1;
const POINTS_PER_STEP = 8000;

const median = (values: readonly number[]): number => Float64Array.from(values).sort()[values.length >> 1] ?? 0;

/** The height at point `i` that its two neighbours suggest. */
function suggested({ alongM, eleM }: Heights, i: number): number {
  const spanM = alongM[i + 1] - alongM[i - 1];
  const share = spanM > 0 ? (alongM[i] - alongM[i - 1]) / spanM : 0.5;
  return eleM[i - 1] + (eleM[i + 1] - eleM[i - 1]) * share;
}

function roughness(heights: Heights): number {
  const { alongM, eleM } = heights;
  const offsets: number[] = [];
  for (let i = 1, stride = Math.ceil(eleM.length / NOISE_PROBES); i < eleM.length - 1; i += stride) {
    if (alongM[i + 1] - alongM[i - 1] <= NOISE_SPAN_M) offsets.push(Math.abs(eleM[i] - suggested(heights, i)));
  }
  return offsets.length < 20 ? 0 : median(offsets);
}

/** The indices of the heights that differ from the one before by more than `slackM`. Only there can a glitch be. */
function* findSteps(eleM: number[], slackM: number): Job<number[]> {
  const steps: number[] = [];
  for (let i = 1; i < eleM.length; i++) {
    const riseM = eleM[i] - eleM[i - 1];
    if (riseM > slackM || riseM < -slackM) steps.push(i);
    if (i % POINTS_PER_STEP === 0) yield i / eleM.length;
  }
  return steps;
}

/** Flattens lone spikes, and closes the jumps that a sensor makes when it settles or is recalibrated. */
function* removeGlitches(heights: Heights): Job<void> {
  const { alongM, eleM } = heights;
  const slackM = STEP_SLACK_M + 6 * heights.roughnessM;
  const steps = yield* findSteps(eleM, slackM);
  const runM = (a: number, b: number): number => Math.abs(alongM[a] - alongM[b]);
  const isSteeper = (a: number, b: number, grade: number): boolean =>
    Math.abs(eleM[a] - eleM[b]) > slackM + grade * runM(a, b);

  for (const i of steps) {
    const turns = (eleM[i] - eleM[i - 1]) * (eleM[i] - eleM[i + 1]) > 0;
    if (turns && isSteeper(i, i - 1, STEEPEST_SPIKE) && isSteeper(i, i + 1, STEEPEST_SPIKE))
      eleM[i] = suggested(heights, i);
  }
  // An end has one neighbour, so it is held against the slope that leads up to it.
  for (const [end, inward] of [
    [0, 1],
    [eleM.length - 1, -1],
  ]) {
    const [next, beyond] = [end + inward, end + 2 * inward];
    const grade = Math.abs(eleM[next] - eleM[beyond]) / runM(next, beyond);
    if (isSteeper(end, next, grade + STEEPEST_SPIKE)) eleM[end] = eleM[next];
  }
  const jumps = steps.filter((i) => isSteeper(i, i - 1, STEEPEST_ROAD));
  if (jumps.length > 0) closeJumps(heights, jumps);
}

function closeJumps(heights: Heights, jumps: number[]): void {
  const { eleM } = heights;
  const shiftsM = new Array<number>(eleM.length).fill(0);
  let shiftM = 0;
  jumps.forEach((i, nth) => shiftsM.fill((shiftM += eleM[i] - eleM[i - 1]), i, jumps[nth + 1]));
  // Closing a jump moves all that follows it. Put the greater part of the track back at its recorded height.
  const datumM = median(sampleEvenly(shiftsM, NOISE_PROBES));
  heights.eleM = eleM.map((m, i) => m - shiftsM[i] + datumM);
}

/** Null for a track without elevation. Elevation that is 0 throughout is a placeholder, and counts as none. */
export function* cleanHeights(line: Line<TrackPoint>): Job<Heights | null> {
  const heights: Heights = { alongM: [], eleM: [], roughnessM: 0 };
  const { points, alongM } = line;
  for (let i = 0, fromM = 0; i < points.length; i++) {
    const { eleM } = points[i];
    if (i % POINTS_PER_STEP === 0) yield 0;
    if (eleM === null || alongM[i] < fromM) continue;
    fromM = alongM[i] + SAME_SPOT_M;
    heights.alongM.push(alongM[i]);
    heights.eleM.push(eleM);
  }
  if (heights.eleM.length < 2 || heights.eleM.every((m) => m === 0)) return null;
  heights.roughnessM = roughness(heights);
  yield* removeGlitches(heights);
  return heights;
}
