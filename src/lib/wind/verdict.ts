import { HOUR_MS } from '../time';
import { opposite, type Direction } from '../track/route';
import type { Figures } from './analyse';
import type { Comparison } from './compare';
import type { HazardKind } from './hazards';
import { hasTailwindHome, rate, tieBreak, type Rating } from './rating';
import type { Shares, WindClass } from './relative';
import { CALM_MS, coverageOf } from './weather';

/** What the ride is mostly like. */
export type Character = WindClass | 'mixed' | 'calm';

/** Why the verdict names its direction, or none. */
export type Reason =
  | 'wind'
  | 'rain'
  /** It has the better score, although the wind costs more time. */
  | 'scoreOnly'
  | 'onlyWay'
  | 'calm'
  | 'outAndBack'
  | 'tie'
  | 'tieByCost'
  | 'tieByTailwindHome'
  | 'tieByDanger';

/** A later departure that is worth the wait. */
export interface Wait {
  rating: Rating;
  gains: 'safety' | 'rain' | 'time';
}

/** The answer for one departure, as facts. `utils/verdictText` puts it into words. */
export type Verdict =
  | { kind: 'noForecast' }
  | { kind: 'forecastEnds'; direction: Direction; atM: number }
  | {
      kind: 'answer';
      /** The direction that the figures are for. */
      direction: Direction;
      reason: Reason;
      character: Character;
      figures: Figures;
      /** The opposite direction's. */
      other: Figures;
      oneWay: boolean;
      tailwindHome: boolean;
      danger: HazardKind | null;
      wait: Wait | null;
      /** Set once the forecast is over 12 hours old. */
      ageMs: number | null;
    };

const OLD_MS = 12 * HOUR_MS;
const WORTH_WAITING_MIN = 5;
const WORTH_WAITING_RAIN_PCT = 30;

export function characterOf({ avgWindMs, headPct, tailPct, crossPct }: Shares & Pick<Figures, 'avgWindMs'>): Character {
  if (avgWindMs < CALM_MS) return 'calm';
  // Half head and half tail, as on an out-and-back, is mostly neither.
  const isMost = (pct: number, rival: number): boolean => pct >= 45 && pct >= crossPct && pct - rival >= 10;
  if (isMost(headPct, tailPct)) return 'head';
  if (isMost(tailPct, headPct)) return 'tail';
  return crossPct > 50 ? 'cross' : 'mixed';
}

function reasonFor({ itinerary, better }: Comparison, rating: Rating, other: Figures): Reason {
  const { figures, direction } = rating;
  if (itinerary.onlyDirection) return 'onlyWay';
  if (better !== 'similar') {
    const windPoints = (other.avgHeadMs - figures.avgHeadMs) * 10;
    if (windPoints < figures.score - other.score - windPoints) return 'rain';
    return Math.round(figures.windCostMin) > Math.round(other.windCostMin) ? 'scoreOnly' : 'wind';
  }
  if (rating.eitherWay)
    return characterOf(figures) === 'calm' ? 'calm' : itinerary.shape === 'outAndBack' ? 'outAndBack' : 'tie';
  const broken = direction === 'forward' ? tieBreak(figures, other) : tieBreak(other, figures);
  if (broken?.direction !== direction || itinerary.shape === 'outAndBack') return 'tieByDanger';
  return broken.by === 'cost' ? 'tieByCost' : 'tieByTailwindHome';
}

function waitFor(now: Rating, others: readonly (Rating | null)[]): Wait | null {
  const later = others.filter(
    (rating): rating is Rating =>
      !!rating && rating.departureMs > now.departureMs && !rating.danger && (now.dark || !rating.dark),
  );
  if (now.danger) return later[0] ? { rating: later[0], gains: 'safety' } : null;

  let best: Wait | null = null;
  for (const rating of later) {
    // A later hour has to beat an earlier one clearly, or the advice would chase single minutes into the evening.
    if (rating.burdenMin > (best?.rating ?? now).burdenMin - (best ? WORTH_WAITING_MIN : 1)) continue;
    const drierPct = (now.figures.maxRainProbPct ?? 0) - (rating.figures.maxRainProbPct ?? Infinity);
    const savedMin = Math.round(now.figures.windCostMin) - Math.round(rating.figures.windCostMin);
    if (drierPct >= WORTH_WAITING_RAIN_PCT) best = { rating, gains: 'rain' };
    else if (savedMin >= WORTH_WAITING_MIN) best = { rating, gains: 'time' };
  }
  return best;
}

/** `others` are the departures of the hourly strip, in order. */
export function verdictOf(comparison: Comparison, others: readonly (Rating | null)[], nowMs: number): Verdict {
  const { itinerary, forward, reverse } = comparison;
  const coverage = coverageOf(forward.forecast);
  if (!coverage) return { kind: 'noForecast' };

  const rating = rate(comparison);
  if (!rating) {
    const direction =
      itinerary.onlyDirection ?? (forward.unknownFromM === null ? reverse : forward).pacing.leg.direction;
    return { kind: 'forecastEnds', direction, atM: comparison[direction].unknownFromM ?? 0 };
  }

  const { direction, figures, danger } = rating;
  const other = comparison[opposite(direction)].figures ?? figures;
  const ageMs = nowMs - coverage.fetchedAtMs;
  return {
    kind: 'answer',
    direction,
    reason: reasonFor(comparison, rating, other),
    character: characterOf(figures),
    figures,
    other,
    oneWay: itinerary.shape === 'oneWay',
    tailwindHome: hasTailwindHome(figures),
    danger,
    wait: waitFor(rating, others),
    ageMs: ageMs > OLD_MS ? ageMs : null,
  };
}
