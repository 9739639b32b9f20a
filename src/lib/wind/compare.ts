import type { Direction } from '../track/route';
import { analyse, wholeFigures, type Analysis } from './analyse';
import type { Itinerary } from './pacing';
import type { RouteForecast } from './weather';

const TIE_POINTS = 1;

/** Both directions at one departure. */
export interface Comparison extends Record<Direction, Analysis> {
  itinerary: Itinerary;
  departureMs: number;
  /** By score alone. Null unless the forecast covers both rides to the end. */
  better: Direction | 'similar' | null;
}

export function compare(itinerary: Itinerary, forecast: RouteForecast, departureMs: number): Comparison {
  const forward = analyse(itinerary.forward, forecast, departureMs);
  const reverse = analyse(itinerary.reverse, forecast, departureMs);
  const [ahead, back] = [wholeFigures(forward), wholeFigures(reverse)];
  const lead = ahead && back && ahead.score - back.score;
  const better = lead === null ? null : Math.abs(lead) < TIE_POINTS ? 'similar' : lead > 0 ? 'forward' : 'reverse';
  return { itinerary, departureMs, forward, reverse, better };
}
