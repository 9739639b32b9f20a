import { create } from 'zustand';
import type { RouteSummary } from '@/lib/track/route';
import type { Course } from '@/lib/wind/course';
import { outlookBasis, outlookOf, type Outlook } from '@/lib/wind/outlook';
import { itineraryOf } from '@/lib/wind/pacing';
import { isFresh, type RouteForecast } from '@/lib/wind/weather';
import { app } from '@/startup/app';
import { routeShelf } from './shelves';

/** The one-line answers of the Routes list, by route id. They are a cache, so losing them loses nothing. */
export const useOutlooks = create<{ outlooks: Record<string, Outlook> }>(() => ({ outlooks: {} }));

export async function loadOutlooks(): Promise<void> {
  useOutlooks.setState({ outlooks: (await app.storage.outlooks.read().catch(() => null)) ?? {} });
}

/** Keeps the stored value far below the store's limit, however many routes are starred. */
const MOST_OUTLOOKS = 200;

const assumedSpeedKmh = (): number => app.preferences.store.getState().settings.assumedSpeedKmh;

/** Works out a route's answers while its track is at hand. A route that has been deleted meanwhile gets none. */
export function noteOutlook(id: string, course: Course, forecast: RouteForecast): void {
  const route = routeShelf.all().find((other) => other.id === id);
  if (!route) return;
  const outlook = outlookOf(
    itineraryOf(course, route.plan, assumedSpeedKmh()),
    forecast,
    outlookBasis(route, assumedSpeedKmh()),
  );
  const { [id]: _replaced, ...others } = useOutlooks.getState().outlooks;
  const fresh = Object.entries(outlook ? { ...others, [id]: outlook } : others).filter(([, { fetchedAtMs }]) =>
    isFresh(fetchedAtMs, app.clock.now()),
  );
  const outlooks = Object.fromEntries(fresh.slice(-MOST_OUTLOOKS));
  useOutlooks.setState({ outlooks });
  app.storage.outlooks.write(outlooks).catch(() => {});
}

/** Whether a route's answers are fresh, but were worked out for another speed or plan. */
export function isOutlookVoid(route: RouteSummary): boolean {
  const outlook = useOutlooks.getState().outlooks[route.id];
  return (
    !!outlook &&
    isFresh(outlook.fetchedAtMs, app.clock.now()) &&
    outlook.basis !== outlookBasis(route, assumedSpeedKmh())
  );
}
