import { RADIANS, signedDeg } from '../geo/sphere';
import type { WindSample } from './weather';

export type WindClass = 'head' | 'cross' | 'tail';
export type Side = 'left' | 'right';

/** cos 60°, less a hair so that exactly 60° is head and exactly 120° is tail. */
export const CLASS_COSINE = 0.5 - 1e-9;

/** `cosine` is that of the angle between the heading and where the wind comes from. */
export const classOf = (cosine: number): WindClass =>
  cosine >= CLASS_COSINE ? 'head' : cosine <= -CLASS_COSINE ? 'tail' : 'cross';

/** The wind as a rider on some heading meets it. */
export interface RelativeWind {
  /** Positive against the rider. */
  headMs: number;
  /** Never negative. */
  sideMs: number;
  side: Side;
  class: WindClass;
  /** Where the air goes, in degrees clockwise from straight ahead: 180 in a pure headwind. */
  flowDeg: number;
}

export function relativeWind(wind: Pick<WindSample, 'windSpeedMs' | 'windFromDeg'>, headingDeg: number): RelativeWind {
  const fromDeg = signedDeg(wind.windFromDeg - headingDeg);
  const cosine = Math.cos(fromDeg * RADIANS);
  return {
    headMs: wind.windSpeedMs * cosine,
    sideMs: wind.windSpeedMs * Math.abs(Math.sin(fromDeg * RADIANS)),
    side: fromDeg > 0 ? 'right' : 'left',
    class: classOf(cosine),
    flowDeg: (fromDeg + 180) % 360,
  };
}

export interface Shares {
  headPct: number;
  crossPct: number;
  tailPct: number;
}

/** Whole percentages that sum to 100, the remainder of rounding going to the largest class. */
export function sharesOf(headM: number, crossM: number, tailM: number): Shares {
  const percent = 100 / (headM + crossM + tailM);
  const shares = {
    headPct: Math.round(headM * percent),
    crossPct: Math.round(crossM * percent),
    tailPct: Math.round(tailM * percent),
  };
  const largest = headM >= crossM && headM >= tailM ? 'headPct' : tailM >= crossM ? 'tailPct' : 'crossPct';
  shares[largest] += 100 - shares.headPct - shares.crossPct - shares.tailPct;
  return shares;
}
