import { RADIANS } from '../geo/sphere';
import type { Range } from '../math';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { Pacing } from './pacing';
import { passagesOf, type Passage } from './passages';
import { RIDER_HEIGHT_FACTOR } from './power';
import { CLASS_COSINE, sharesOf, type Shares } from './relative';
import { warmingC, type RouteForecast } from './weather';

/** What a direction card shows. Where the forecast ends early, the figures are for the part that it covers. */
export interface Figures extends Shares {
  avgHeadMs: number;
  /** Null where the forecast ends before the last quarter. */
  lastQuarterHeadMs: number | null;
  avgWindMs: number;
  tempC: Range | null;
  maxRainProbPct: number | null;
  maxRainMmH: number | null;
  /** Minutes lost, or gained when negative, against the same ride in still air. */
  windCostMin: number;
  score: number;
}

/** One direction at one departure. */
export interface Analysis {
  pacing: Pacing;
  forecast: RouteForecast;
  departureMs: number;
  passages: Passage[];
  /** Null where no part of the ride has a forecast. */
  figures: Figures | null;
  /** Where the forecast first runs out, or null when it covers the whole ride. */
  unknownFromM: number | null;
  /** The time that each segment takes by the power model, in seconds. 0 without a forecast. */
  modelS: Float64Array;
}

const scoreOf = (avgHeadMs: number, maxRainProbPct: number | null): number =>
  avgHeadMs * -10 - (maxRainProbPct ?? 0) * 0.1;

const higher = (a: number | null, b: number | null): number | null => (a === null || (b !== null && b > a) ? b : a);

function firstGapM({ leg }: Pacing, passages: Passage[]): number | null {
  let next = 0;
  for (const { from, to } of passages) if (from === next) next = to;
  return leg.segments[next]?.startM ?? null;
}

/** Best time runs the inner loop a hundred thousand times, so it sums in plain variables and allocates nothing. */
export function analyse(pacing: Pacing, forecast: RouteForecast, departureMs: number): Analysis {
  const { leg, efforts, solve } = pacing;
  const { segments } = leg;
  const passages = passagesOf(pacing.placeRuns, pacing.clockMs, forecast, departureMs);
  const modelS = new Float64Array(segments.length);
  const lastQuarterFrom = Math.floor(segments.length * 0.75);

  let [knownM, headM, tailM, lastQuarterM] = [0, 0, 0, 0];
  let [headSum, lastQuarterSum, windSum, costS] = [0, 0, 0, 0];
  let [minTempC, maxTempC] = [Infinity, -Infinity];
  let maxRainProbPct: number | null = null;
  let maxRainMmH: number | null = null;

  for (const { from, to, place, sample } of passages) {
    const { windSpeedMs, tempC } = sample;
    const north = Math.cos(sample.windFromDeg * RADIANS);
    const east = Math.sin(sample.windFromDeg * RADIANS);
    const riderWindMs = windSpeedMs * RIDER_HEIGHT_FACTOR;
    const riderWindMs2 = riderWindMs * riderWindMs + 1e-9; // Rounding must not make the side wind's square negative.
    let lowM = segments[from].eleM;
    let highM = lowM;

    for (let i = from; i < to; i++) {
      const { lengthM, chordM, eleM, north: towardNorth, east: towardEast } = segments[i];
      const cosine = north * towardNorth + east * towardEast;
      if (cosine >= CLASS_COSINE) headM += lengthM;
      else if (cosine <= -CLASS_COSINE) tailM += lengthM;

      // Weighting by the chord keeps a winding road from inventing wind: around a loop these sum to nothing.
      const exposureM = cosine * chordM;
      headSum += windSpeedMs * exposureM;
      if (i >= lastQuarterFrom) {
        lastQuarterSum += windSpeedMs * exposureM;
        lastQuarterM += lengthM;
      }

      const { roadN, calmMs, lossPerMs } = efforts[i];
      const headMs = (riderWindMs * exposureM) / lengthM;
      const speedMs =
        windSpeedMs > 0 ? solve(roadN, headMs, riderWindMs2 - headMs * headMs, calmMs - lossPerMs * headMs) : calmMs;
      costS += (modelS[i] = lengthM / speedMs) - lengthM / calmMs;

      if (eleM === null) continue;
      if (lowM === null || eleM < lowM) lowM = eleM;
      if (highM === null || eleM > highM) highM = eleM;
    }

    const passageM = segments[to - 1].startM + segments[to - 1].lengthM - segments[from].startM;
    knownM += passageM;
    windSum += windSpeedMs * passageM;
    maxRainProbPct = higher(maxRainProbPct, sample.rainProbPct);
    maxRainMmH = higher(maxRainMmH, sample.rainMmH);
    if (tempC !== null) {
      minTempC = Math.min(minTempC, tempC + warmingC(place, highM));
      maxTempC = Math.max(maxTempC, tempC + warmingC(place, lowM));
    }
  }

  const avgHeadMs = headSum / knownM;
  const figures: Figures | null =
    knownM > 0
      ? {
          ...sharesOf(headM, Math.max(0, knownM - headM - tailM), tailM),
          avgHeadMs,
          lastQuarterHeadMs: lastQuarterM > 0 ? lastQuarterSum / lastQuarterM : null,
          avgWindMs: windSum / knownM,
          tempC: minTempC <= maxTempC ? { min: minTempC, max: maxTempC } : null,
          maxRainProbPct,
          maxRainMmH,
          windCostMin: (costS * SECOND_MS) / MINUTE_MS,
          score: scoreOf(avgHeadMs, maxRainProbPct),
        }
      : null;
  return { pacing, forecast, departureMs, passages, figures, unknownFromM: firstGapM(pacing, passages), modelS };
}

/** The figures, provided that they are for the whole ride. */
export const wholeFigures = ({ figures, unknownFromM }: Analysis): Figures | null =>
  unknownFromM === null ? figures : null;
