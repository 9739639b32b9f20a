import { MINUTE_MS } from '../time';
import { opposite, type Direction } from '../track/route';
import { wholeFigures, type Figures } from './analyse';
import type { Comparison } from './compare';
import type { RouteShape } from './course';
import { risksOf, type Risks } from './headsUps';
import { durationMs } from './pacing';

/** One departure, ridden the way that the app would advise. */
export interface Rating extends Risks {
  departureMs: number;
  direction: Direction;
  /** Nothing of note speaks for one direction over the other. */
  eitherWay: boolean;
  figures: Figures;
  /** Wind and rain in one figure, in minutes. Lower is better. */
  burdenMin: number;
}

/** A smaller gap in wind cost is within the model's error. */
const NOTABLE_COST_MIN = 2;
/** A mean component from here up is felt as a head or tailwind. */
export const FELT_HEAD_MS = 1;
/** Certain rain weighs as much as losing a third of the ride's time, and each mm/h adds to that. */
const RAIN_SHARE = 1 / 3;
const RAIN_SHARE_PER_MM_H = 0.05;
const SHORTEST_WEIGHED_MIN = 60;

export const hasTailwindHome = ({ lastQuarterHeadMs }: Figures): boolean => (lastQuarterHeadMs ?? 0) <= -FELT_HEAD_MS;

/** What separates two directions whose scores tie: first the time that the wind costs, then a tailwind home. */
export function tieBreak(
  forward: Figures,
  reverse: Figures,
): { direction: Direction; by: 'cost' | 'tailwindHome' } | null {
  const reverseSavesMin = Math.round(forward.windCostMin) - Math.round(reverse.windCostMin);
  if (Math.abs(reverseSavesMin) >= NOTABLE_COST_MIN)
    return { direction: reverseSavesMin > 0 ? 'reverse' : 'forward', by: 'cost' };
  if (hasTailwindHome(forward) === hasTailwindHome(reverse)) return null;
  return { direction: hasTailwindHome(forward) ? 'forward' : 'reverse', by: 'tailwindHome' };
}

/** The direction to advise, or null where nothing speaks for either. */
export function advisedDirection({ itinerary, better, forward, reverse }: Comparison): Direction | null {
  if (itinerary.onlyDirection) return itinerary.onlyDirection;
  if (better !== 'similar') return better;
  if (itinerary.shape === 'outAndBack' || !forward.figures || !reverse.figures) return null;
  return tieBreak(forward.figures, reverse.figures)?.direction ?? null;
}

function burdenOf({ windCostMin, maxRainProbPct, maxRainMmH }: Figures, rideMin: number, shape: RouteShape): number {
  // A round trip gains time only if the wind turns at just the right hour, which is no reason to prefer it to calm.
  const windMin = Math.round(shape === 'oneWay' ? windCostMin : Math.max(0, windCostMin));
  const rainMmH = maxRainMmH ?? 0;
  const chance = (maxRainProbPct ?? (rainMmH > 0 ? 100 : 0)) / 100;
  return windMin + Math.max(rideMin, SHORTEST_WEIGHED_MIN) * (chance * RAIN_SHARE + rainMmH * RAIN_SHARE_PER_MM_H);
}

/** Null where the forecast does not cover the ride. */
export function rate(comparison: Comparison): Rating | null {
  const { itinerary, better, departureMs } = comparison;
  if (better === null && !itinerary.onlyDirection) return null;
  const advised = advisedDirection(comparison);
  let direction = advised ?? 'forward';
  let risks = risksOf(comparison[direction]);
  let eitherWay = advised === null;

  // On a tie, a direction that dodges the danger is the one to ride.
  if (better === 'similar' && !itinerary.onlyDirection && (risks.danger || eitherWay)) {
    const others = risksOf(comparison[opposite(direction)]);
    eitherWay &&= !risks.danger === !others.danger;
    if (risks.danger && !others.danger) [direction, risks] = [opposite(direction), others];
  }

  const figures = wholeFigures(comparison[direction]);
  if (!figures) return null;
  const burdenMin = burdenOf(figures, durationMs(itinerary[direction]) / MINUTE_MS, itinerary.shape);
  return { departureMs, direction, eitherWay, figures, burdenMin, ...risks };
}
