import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Failure } from '@/lib/failure';
import type { LatLon } from '@/lib/geo/sphere';
import { findRoutes, ROUTE_ORDERS, type RouteOrder } from '@/lib/track/names';
import type { RouteSummary } from '@/lib/track/route';
import { courseOf } from '@/lib/wind/course';
import { glanceAt, outlookBasis, type Glance } from '@/lib/wind/outlook';
import type { RouteForecast } from '@/lib/wind/weather';
import { t } from '@/locales/i18n';
import { app } from '@/startup/app';
import { isOutlookVoid, noteOutlook, useOutlooks } from '@/stores/outlooks';
import { attempt, showDone } from '@/stores/overlays';
import { routeShelf } from '@/stores/shelves';
import { useNow } from './usePhone';
import { useSetting } from './useSettings';

export interface RouteRow {
  route: RouteSummary;
  glance: Glance | null;
}

interface RouteList {
  rows: RouteRow[];
  query: string;
  setQuery: (query: string) => void;
  order: RouteOrder;
  nextOrder: () => void;
}

/** The list reads summaries and stored answers, and sends no request. */
export function useRouteList(routes: RouteSummary[]): RouteList {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<RouteOrder>('newest');
  const { outlooks } = useOutlooks();
  const speedKmh = useSetting('assumedSpeedKmh');
  const tickMs = useNow();
  const searched = useDeferredValue(query);

  // After a change of speed or plan, the few routes that had an answer get a new one from the cache.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void answerEach(routes.filter(isOutlookVoid), app.forecasts.cached);
  }, [isFocused, routes]);

  const found = useMemo(() => findRoutes(routes, searched, order), [routes, searched, order]);
  const rows = useMemo(() => {
    // An answer may be newer than the last tick.
    const nowMs = Math.max(tickMs, app.clock.now());
    return found.map((route) => ({
      route,
      glance: route.id in outlooks ? glanceAt(outlooks[route.id], outlookBasis(route, speedKmh), nowMs) : null,
    }));
  }, [found, outlooks, speedKmh, tickMs]);

  const nextOrder = (): void => setOrder(ROUTE_ORDERS[(ROUTE_ORDERS.indexOf(order) + 1) % ROUTE_ORDERS.length]);
  return { rows, query, setQuery, order, nextOrder };
}

/** Gives each route its answer from the forecast that `forecastAt` finds, one route at a time. Returns how many got one. */
async function answerEach(
  routes: RouteSummary[],
  forecastAt: (places: LatLon[]) => Promise<RouteForecast>,
): Promise<number> {
  let count = 0;
  for (const { id } of routes) {
    // One damaged track must not keep the others from their answer.
    const course = await app.storage.routes.load(id).then(courseOf, () => null);
    if (!course) continue;
    noteOutlook(id, course, await forecastAt(course.places));
    count++;
  }
  return count;
}

async function fetchForecast(places: LatLon[]): Promise<RouteForecast> {
  const { forecast, failure } = await app.forecasts.load(places, { force: true });
  if (failure) throw new Failure(failure);
  return forecast;
}

/** Fetches the forecast of each starred route, and stops at the first request that fails. */
export const refreshStarred = (): Promise<void> =>
  attempt(async () => {
    const count = await answerEach(
      routeShelf.all().filter(({ starred }) => starred),
      fetchForecast,
    );
    showDone({ title: count > 0 ? t('routes.refreshed', { count }) : t('routes.noStars') });
  });
