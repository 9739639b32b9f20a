import { MINUTE_MS } from '../time';
import type { DayPlan, Direction } from '../track/route';
import { compare } from './compare';
import type { HazardKind } from './hazards';
import type { Itinerary } from './pacing';
import { rate } from './rating';
import { coverageOf, FORECAST_FRESH_MS, isFresh, type RouteForecast } from './weather';

/** A route's answer in brief. */
export interface Glance {
  /** Null for either way. */
  direction: Direction | null;
  windCostMin: number;
  danger: HazardKind | null;
}

/** A route's answers for as long as its forecast is fresh, so that the list can show them without loading a track. */
export interface Outlook {
  fetchedAtMs: number;
  /** What the answers assume. They are void once it changes. */
  basis: string;
  /** One for every ten minutes from `fetchedAtMs`. */
  glances: (Glance | null)[];
}

const STEP_MS = 10 * MINUTE_MS;

export const outlookBasis = (route: { distanceM: number; plan: DayPlan }, assumedSpeedKmh: number): string =>
  JSON.stringify([route.distanceM, route.plan.speedKmh ?? assumedSpeedKmh, route.plan.stops, route.plan.onlyDirection]);

export function outlookOf(itinerary: Itinerary, forecast: RouteForecast, basis: string): Outlook | null {
  const fetchedAtMs = coverageOf(forecast)?.fetchedAtMs;
  if (fetchedAtMs === undefined) return null;
  const glances = Array.from({ length: FORECAST_FRESH_MS / STEP_MS }, (_, step) => {
    const rating = rate(compare(itinerary, forecast, fetchedAtMs + step * STEP_MS));
    if (!rating) return null;
    const { eitherWay, direction, figures, danger } = rating;
    return { direction: eitherWay ? null : direction, windCostMin: Math.round(figures.windCostMin), danger };
  });
  return { fetchedAtMs, basis, glances };
}

export function glanceAt(outlook: Outlook | undefined, basis: string, nowMs: number): Glance | null {
  if (outlook?.basis !== basis || !isFresh(outlook.fetchedAtMs, nowMs)) return null;
  return outlook.glances[Math.floor((nowMs - outlook.fetchedAtMs) / STEP_MS)];
}
