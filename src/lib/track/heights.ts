import type { Job } from '../job';
import type { Line } from '../geo/line';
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
const POINTS_PER_STEP = 8000;

const median = (values: number[]): number => Float64Array.from(values).sort()[values.length >> 1] ?? 0;

/** The height at point `i` that its two neighbours suggest. */
function suggested({ alongM, eleM }: Heights, i: number): number {
  const spanM = alongM[i + 1] - alongM[i - 1];
  const share = spanM > 0 ? (alongM[i] - alongM[i - 1]) / spanM : 0.5;
  return eleM[i - 1] + (eleM[i + 1] - eleM[i - 1]) * share;
}

const probeStride = ({ eleM }: Heights): number => Math.ceil(eleM.length / NOISE_PROBES);

function roughness(heights: Heights): number {
  const { alongM, eleM } = heights;
  const offsets: number[] = [];
  for (let i = 1, stride = probeStride(heights); i < eleM.length - 1; i += stride) {
    if (alongM[i + 1] - alongM[i - 1] <= NOISE_SPAN_M) offsets.push(Math.abs(eleM[i] - suggested(heights, i)));
  }
  return offsets.length < 20 ? 0 : median(offsets);
}

/** Flattens lone spikes, and closes the jumps that a sensor makes when it settles or is recalibrated. */
function* removeGlitches(heights: Heights): Job<void> {
  const { alongM, eleM } = heights;
  const slackM = STEP_SLACK_M + 6 * heights.roughnessM;
  const shiftsM: number[] = [];
  const stride = probeStride(heights);
  const mended = [eleM[0]];
  let shiftM = 0;
  for (let i = 1; i < eleM.length; i++) {
    let riseM = eleM[i] - eleM[i - 1];
    if (riseM > slackM || riseM < -slackM) {
      const runM = alongM[i] - alongM[i - 1];
      const backM = (eleM[i] - eleM[i + 1]) * Math.sign(riseM);
      if (
        Math.abs(riseM) > slackM + STEEPEST_SPIKE * runM &&
        backM > slackM + STEEPEST_SPIKE * (alongM[i + 1] - alongM[i])
      ) {
        eleM[i] = suggested(heights, i);
        riseM = eleM[i] - eleM[i - 1];
      }
      if (Math.abs(riseM) > slackM + STEEPEST_ROAD * runM) shiftM += riseM;
    }
    mended.push(eleM[i] - shiftM);
    if (i % stride === 0) shiftsM.push(shiftM);
    if (i % POINTS_PER_STEP === 0) yield i / eleM.length;
  }
  // Closing a jump moves all that follows it. Put the greater part of the track back at its recorded height.
  const datumM = median(shiftsM);
  heights.eleM = datumM === 0 ? mended : mended.map((m) => m + datumM);
}

/** Null for a track without elevation. Elevation that is 0 throughout is a placeholder, and counts as none. */
export function* cleanHeights(line: Line<TrackPoint>): Job<Heights | null> {
  const heights: Heights = { alongM: [], eleM: [], roughnessM: 0 };
  const { points } = line;
  for (let i = 0; i < points.length; i++) {
    const { eleM } = points[i];
    if (i % POINTS_PER_STEP === 0) yield 0;
    if (eleM === null) continue;
    heights.alongM.push(line.alongM[i]);
    heights.eleM.push(eleM);
  }
  if (heights.eleM.every((m) => m === 0)) return null;
  heights.roughnessM = roughness(heights);
  yield* removeGlitches(heights);
  return heights;
}
