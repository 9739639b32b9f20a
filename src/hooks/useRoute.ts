import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { Failure, type FailureCode } from '@/lib/failure';
import { MINUTE_MS } from '@/lib/time';
import type { Route, RouteSummary } from '@/lib/track/route';
import type { Course } from '@/lib/wind/course';
import { outlookBasis } from '@/lib/wind/outlook';
import { itineraryOf, type Itinerary } from '@/lib/wind/pacing';
import type { RouteForecast } from '@/lib/wind/weather';
import { openRoute, refreshForecast, useOpenRoute } from '@/stores/openRoute';
import { LOADING, routeShelf, useRoutes, type Loadable } from '@/stores/shelves';
import { useNow, useOnline } from './usePhone';
import { useSetting } from './useSettings';

export function useRouteSummary(id: string): Loadable<RouteSummary> {
  const listing = useRoutes();
  if (listing.status !== 'done') return listing;
  const value = listing.value.summaries.find((route) => route.id === id);
  const why = listing.value.unreadable.find((route) => route.id === id)?.why;
  return value ? { status: 'done', value } : { status: 'failed', error: new Failure(why ?? 'missing') };
}

/** A route, ready to be analysed. */
export interface PlannedRoute {
  route: Route;
  course: Course;
  itinerary: Itinerary;
  /** Null while it loads. */
  forecast: RouteForecast | null;
  failure: FailureCode | null;
}

/** How often an open screen looks whether its forecast has expired, or a failed request can be tried again. */
const RECHECK_MS = 5 * MINUTE_MS;

/** Opens a route for as long as the screen has focus, and keeps its forecast current. */
export function useRoute(id: string): [Loadable<PlannedRoute>, retry: () => void] {
  const found = useRouteSummary(id);
  const isOpen = useOpenRoute((open) => open.id === id);
  const track = useOpenRoute((open) => (open.id === id ? open.track : LOADING));
  const forecast = useOpenRoute((open) => open.forecast);
  const failure = useOpenRoute((open) => open.failure);
  const speedKmh = useSetting('assumedSpeedKmh');
  const isFocused = useIsFocused();
  const online = useOnline();
  const checkedMs = useNow(RECHECK_MS);

  const summary = found.status === 'done' ? found.value : null;
  const loaded = track.status === 'done' ? track.value : null;
  // Storage hands back a new plan with every rename or star. Only a different one should redo the analysis.
  const basis = summary && outlookBasis(summary, speedKmh);
  const itinerary = useMemo(
    () => summary && loaded && itineraryOf(loaded.course, summary.plan, speedKmh),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `basis` stands for the plan and the speed
    [loaded, basis],
  );

  useEffect(() => {
    if (isFocused && !isOpen) void openRoute(id);
  }, [id, isFocused, isOpen]);

  useEffect(() => {
    if (isFocused) void refreshForecast();
  }, [loaded, isFocused, online, checkedMs]);

  const retry = (): void => void routeShelf.load().then(() => openRoute(id));
  if (found.status === 'failed') return [found, retry];
  if (track.status === 'failed') return [track, retry];
  if (!summary || !loaded || !itinerary) return [LOADING, retry];
  const route = { ...summary, points: loaded.points };
  return [{ status: 'done', value: { route, course: loaded.course, itinerary, forecast, failure } }, retry];
}
