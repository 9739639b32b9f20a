import type { Clock } from '@/device/types';
import type { LatLon } from '@/lib/geo/sphere';
import { lookAhead, paceKmh } from '@/lib/ride/ahead';
import { freshWind, SAME_WEATHER_M, staleWind, WIND_REFRESH_MS } from '@/lib/ride/liveWind';
import type { Settings } from '@/lib/settings';
import { MINUTE_MS } from '@/lib/time';
import type { RouteForecast } from '@/lib/wind/weather';
import type { Forecasts } from '../forecast';
import type { Guide, RideStore } from './snapshot';

/** With no wind to show at all, ten minutes is too long to wait for another try. */
const FIRST_WIND_RETRY_MS = MINUTE_MS;
/** The wind ahead is re-timed this often, and at once when the rider turns up elsewhere on the route. */
const RETIME_MS = MINUTE_MS;
const RETIME_M = 1000;

interface Parts {
  store: RideStore;
  forecasts: Pick<Forecasts, 'load' | 'cached' | 'near'>;
  settings: () => Settings;
  clock: Clock;
}

const isDue = (sinceMs: number, nowMs: number, everyMs: number): boolean => Math.abs(nowMs - sinceMs) >= everyMs;

/** Keeps the live wind and the wind ahead current. The function that it returns is cheap unless something is due. */
export function createRideWeather({ store, forecasts, settings, clock }: Parts): () => Promise<void> {
  let windAskedMs = -Infinity;
  let route: { places: Guide['places']; forecast: RouteForecast | null; askedMs: number } | null = null;
  let timed: { guide: Guide; forecast: RouteForecast; atM: number; nowMs: number } | null = null;

  async function refreshWind(position: LatLon): Promise<void> {
    const { forecast, failure } = await forecasts.load([position], { force: true });
    const fresh = !failure && forecast[0] && freshWind(forecast[0], clock.now());
    if (fresh) return store.setState({ wind: fresh });
    const cached = await forecasts.near(position, SAME_WEATHER_M);
    store.setState(({ wind }) => ({ wind: staleWind(wind, cached, position, clock.now()) }));
  }

  /** The cache answers until its hour is up, so the route's forecast is fetched once an hour. */
  async function refreshRoute(watched: NonNullable<typeof route>): Promise<void> {
    watched.forecast ??= await forecasts.cached(watched.places);
    retime();
    watched.forecast = (await forecasts.load(watched.places)).forecast;
    retime();
  }

  function retime(): void {
    const { guide, state } = store.getState();
    const forecast = route?.places === guide?.places ? route?.forecast : null;
    if (!guide || !forecast) return;
    const nowMs = clock.now();
    const atM = state.progress.atM ?? 0;
    const isSame = timed?.guide === guide && timed.forecast === forecast;
    if (timed && isSame && !isDue(timed.nowMs, nowMs, RETIME_MS) && Math.abs(atM - timed.atM) < RETIME_M) return;
    timed = { guide, forecast, atM, nowMs };
    const { speedKmh, stops } = guide.route.plan;
    const pace = paceKmh(state.tally, speedKmh ?? settings().assumedSpeedKmh);
    store.setState({ ahead: lookAhead(guide.leg, stops, forecast, { atM, nowMs, speedKmh: pace }) });
  }

  return async () => {
    const { guide, state, wind } = store.getState();
    const nowMs = clock.now();
    const requests: Promise<void>[] = [];

    if (state.motion.fix && isDue(windAskedMs, nowMs, wind ? WIND_REFRESH_MS : FIRST_WIND_RETRY_MS)) {
      windAskedMs = nowMs;
      requests.push(refreshWind(state.motion.fix));
    }
    if (route?.places !== guide?.places) route = guide && { places: guide.places, forecast: null, askedMs: -Infinity };
    if (route && isDue(route.askedMs, nowMs, WIND_REFRESH_MS)) {
      route.askedMs = nowMs;
      requests.push(refreshRoute(route));
    }
    retime();
    await Promise.all(requests);
  };
}
