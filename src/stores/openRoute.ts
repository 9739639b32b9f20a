import { create } from 'zustand';
import type { FailureCode } from '@/lib/failure';
import type { Direction, TrackPoint } from '@/lib/track/route';
import { courseOf, type Course } from '@/lib/wind/course';
import { coverageOf, type RouteForecast } from '@/lib/wind/weather';
import { app } from '@/startup/app';
import { noteOutlook } from './outlooks';
import { LOADING, settle, type Loadable } from './shelves';

interface OpenRoute {
  id: string | null;
  track: Loadable<{ points: TrackPoint[]; course: Course }>;
  /** Null until there is something to show, or it is known that there is nothing. */
  forecast: RouteForecast | null;
  /** Why the last request for the forecast failed. */
  failure: FailureCode | null;
  /** Null is "now", and stays now. */
  departureMs: number | null;
  /** Null follows the verdict. */
  direction: Direction | null;
}

const CLOSED: OpenRoute = {
  id: null,
  track: LOADING,
  forecast: null,
  failure: null,
  departureMs: null,
  direction: null,
};

/** The route that Route detail and Best time are showing. They share its track, forecast and departure. */
export const useOpenRoute = create<OpenRoute>(() => CLOSED);

export const closeRoute = (): void => useOpenRoute.setState(CLOSED);

const isSameForecast = (a: RouteForecast, b: RouteForecast): boolean =>
  a.every((place, i) => place?.fetchedAtMs === b[i]?.fetchedAtMs);

/** The list's answer is worked out once the screen has been drawn. */
const OUTLOOK_AFTER_MS = 150;

/** Asks the service only for what the cache lacks, unless forced. */
export async function refreshForecast({ force = false } = {}): Promise<void> {
  const { id, track } = useOpenRoute.getState();
  if (id === null || track.status !== 'done') return;
  const { course } = track.value;
  const { forecast, failure } = await app.forecasts.load(course.places, { force });
  useOpenRoute.setState((open) => {
    if (open.track !== track) return open;
    return { failure, forecast: open.forecast && isSameForecast(open.forecast, forecast) ? open.forecast : forecast };
  });
  setTimeout(() => noteOutlook(id, course, forecast), OUTLOOK_AFTER_MS);
}

export async function openRoute(id: string): Promise<void> {
  useOpenRoute.setState({ ...CLOSED, id });
  const track = await settle(
    app.storage.routes.load(id).then((route) => ({ points: route.points, course: courseOf(route) })),
  );
  const cached = track.status === 'done' ? await app.forecasts.cached(track.value.course.places) : [];
  if (useOpenRoute.getState().id === id) useOpenRoute.setState({ track, forecast: coverageOf(cached) ? cached : null });
}
