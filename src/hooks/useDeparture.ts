import { useEffect, useMemo, useState } from 'react';
import { clamp } from '@/lib/math';
import { DAY_MS } from '@/lib/time';
import type { Direction } from '@/lib/track/route';
import type { Analysis } from '@/lib/wind/analyse';
import { compare, type Comparison } from '@/lib/wind/compare';
import type { Itinerary } from '@/lib/wind/pacing';
import { advisedDirection, rate, type Rating } from '@/lib/wind/rating';
import { verdictOf, type Verdict } from '@/lib/wind/verdict';
import { coverageOf, type Coverage, type RouteForecast } from '@/lib/wind/weather';
import { useOpenRoute } from '@/stores/openRoute';
import { stripHours, stripStart } from '@/utils/dates';
import { useNow } from './usePhone';
import type { PlannedRoute } from './useRoute';
import { changeSettings, useSetting } from './useSettings';

export interface StripHour {
  departureMs: number;
  rating: Rating | null;
}

export interface Departure {
  nowMs: number;
  /** Null is now. */
  chosenMs: number | null;
  /** The latest that can be picked. */
  horizonMs: number;
  /** The departure of an earlier visit, while it is still ahead. */
  lastMs: number | null;
  coverage: Coverage | null;
  comparison: Comparison;
  verdict: Verdict;
  direction: Direction;
  analysis: Analysis;
  strip: StripHour[];
  choose: (departureMs: number | null) => void;
  chooseDirection: (direction: Direction) => void;
}

const NO_FORECAST: RouteForecast = [];
/** Until a forecast says where it ends, the provider's reach. */
const USUAL_HORIZON_MS = 15 * DAY_MS;

const rateHours = (itinerary: Itinerary, forecast: RouteForecast, startMs: number): StripHour[] =>
  stripHours(startMs).map((departureMs) => ({ departureMs, rating: rate(compare(itinerary, forecast, departureMs)) }));

export function chooseDeparture(departureMs: number | null, direction: Direction | null): void {
  useOpenRoute.setState({ departureMs, direction });
  if (departureMs !== null) changeSettings({ lastDeparture: new Date(departureMs).toISOString() });
}

/** The strip holds still while the rider taps along it, and moves when the departure leaves it. */
function useStripStart(departureMs: number, nowMs: number): number {
  const [heldMs, setHeldMs] = useState(nowMs);
  const wantedMs = stripStart(departureMs, nowMs);
  const hours = stripHours(heldMs);
  const holds = wantedMs !== nowMs && heldMs > nowMs && departureMs >= heldMs && departureMs <= hours[hours.length - 1];
  if (!holds && heldMs !== wantedMs) setHeldMs(wantedMs);
  return holds ? heldMs : wantedMs;
}

/** All that follows from the departure and the direction. None of it asks the network. */
export function useDeparture({ itinerary, forecast: loaded }: PlannedRoute): Departure {
  const forecast = loaded ?? NO_FORECAST;
  const nowMs = useNow();
  const pickedMs = useOpenRoute((open) => open.departureMs);
  const pickedDirection = useOpenRoute((open) => open.direction);
  const lastMs = Date.parse(useSetting('lastDeparture') ?? '');

  // The next visit opens at now again.
  useEffect(() => () => chooseDeparture(null, null), []);

  const coverage = useMemo(() => coverageOf(forecast), [forecast]);
  const horizonMs = Math.max(nowMs, coverage?.horizonMs ?? nowMs + USUAL_HORIZON_MS);
  const chosenMs = pickedMs !== null && pickedMs > nowMs ? pickedMs : null;
  const departureMs = chosenMs ?? nowMs;
  const stripStartMs = useStripStart(departureMs, nowMs);

  const comparison = useMemo(() => compare(itinerary, forecast, departureMs), [itinerary, forecast, departureMs]);
  const advised = useMemo(() => rateHours(itinerary, forecast, stripStartMs), [itinerary, forecast, stripStartMs]);
  const strip = useMemo(
    () =>
      pickedDirection ? rateHours({ ...itinerary, onlyDirection: pickedDirection }, forecast, stripStartMs) : advised,
    [pickedDirection, itinerary, forecast, stripStartMs, advised],
  );
  const verdict = useMemo(
    () =>
      verdictOf(
        comparison,
        advised.map(({ rating }) => rating),
        nowMs,
      ),
    [comparison, advised, nowMs],
  );
  const direction =
    pickedDirection ?? (verdict.kind === 'answer' ? verdict.direction : (advisedDirection(comparison) ?? 'forward'));

  return {
    ...{ nowMs, chosenMs, horizonMs, coverage, comparison, verdict, direction, strip },
    lastMs: chosenMs === null && lastMs > nowMs && lastMs <= horizonMs ? lastMs : null,
    analysis: comparison[direction],
    choose: (atMs) =>
      chooseDeparture(atMs === null || atMs <= nowMs ? null : clamp(atMs, nowMs, horizonMs), pickedDirection),
    chooseDirection: (chosen) => useOpenRoute.setState({ direction: chosen }),
  };
}
