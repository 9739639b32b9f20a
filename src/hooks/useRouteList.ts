import { useDeferredValue, useMemo, useState } from 'react';
import { Failure } from '@/lib/failure';
import { findRoutes, ROUTE_ORDERS, type RouteOrder } from '@/lib/track/names';
import type { RouteSummary } from '@/lib/track/route';
import { courseOf } from '@/lib/wind/course';
import { glanceAt, outlookBasis, outlookOf, type Glance } from '@/lib/wind/outlook';
import { itineraryOf } from '@/lib/wind/pacing';
import { t } from '@/locales/i18n';
import { app } from '@/startup/app';
import { noteOutlook, useOutlooks } from '@/stores/outlooks';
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

/** The list reads summaries and stored answers. It loads no track and sends no request. */
export function useRouteList(routes: RouteSummary[]): RouteList {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<RouteOrder>('newest');
  const { outlooks } = useOutlooks();
  const speedKmh = useSetting('assumedSpeedKmh');
  const tickMs = useNow();
  const searched = useDeferredValue(query);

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

/** Fetches the forecast of each starred route, one request at a time, and stops at the first that fails. */
export async function refreshStarred(): Promise<void> {
  const starred = routeShelf.all().filter((route) => route.starred);
  await attempt(async () => {
    let count = 0;
    for (const { id } of starred) {
      // One damaged track must not keep the others from their forecast.
      const route = await app.storage.routes.load(id).catch(() => null);
      if (!route) continue;
      const course = courseOf(route);
      const { forecast, failure } = await app.forecasts.load(course.places, { force: true });
      if (failure) throw new Failure(failure);
      const { assumedSpeedKmh } = app.preferences.store.getState().settings;
      noteOutlook(
        id,
        outlookOf(itineraryOf(course, route.plan, assumedSpeedKmh), forecast, outlookBasis(route, assumedSpeedKmh)),
      );
      count++;
    }
    showDone({ title: starred.length > 0 ? t('routes.refreshed', { count }) : t('routes.noStars') });
  });
}
