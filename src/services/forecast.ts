import type { ForecastClient } from '@/api/forecast/types';
import type { Clock, Signal } from '@/device/types';
import { codeOf, Failure, type FailureCode } from '@/lib/failure';
import { metresBetween, type LatLon } from '@/lib/geo/sphere';
import { HOUR_MS } from '@/lib/time';
import {
  distinctRounded,
  isFresh,
  lastHourMs,
  placeKey,
  roundPlace,
  type HourlySeries,
  type PlaceForecast,
  type RouteForecast,
} from '@/lib/wind/weather';
import type { ForecastCache } from '@/storage/types';

/** Enough to find one that still has the hour, without unpacking every route in the region. */
const NEAREST_COUNT = 4;

export interface LoadedForecast {
  forecast: RouteForecast;
  /** Why some of it is older than it should be, or missing. */
  failure: FailureCode | null;
}

export interface Forecasts {
  /** Sends no request. */
  cached(places: readonly LatLon[]): Promise<RouteForecast>;
  /** Fetches the places that are not fresh, or all when forced. It never throws, but falls back on the cache. */
  load(places: readonly LatLon[], options?: { force?: boolean }): Promise<LoadedForecast>;
  /** Cached forecasts, nearest first. */
  near(position: LatLon, withinM: number): Promise<PlaceForecast[]>;
  /** The places that have data. Throws a Failure. */
  past(places: readonly LatLon[], fromMs: number, toMs: number): Promise<(LatLon & HourlySeries)[]>;
  prune(): Promise<void>;
}

interface Fetched {
  entries: PlaceForecast[];
  failure: FailureCode | null;
}

interface Parts {
  client: ForecastClient;
  cache: ForecastCache;
  clock: Clock;
  online: Signal;
}

const keyOf = (place: LatLon): string => placeKey(roundPlace(place));

function placeOfKey(key: string): LatLon {
  const [lat, lon] = key.split(',').map(Number);
  return { lat, lon };
}

export function createForecasts({ client, cache, clock, online }: Parts): Forecasts {
  /** By place: the request under way, what the cache would not take, and when the service last had no data. */
  const underWay = new Map<string, Promise<Fetched>>();
  const unsaved = new Map<string, PlaceForecast>();
  const noDataAtMs = new Map<string, number>();

  /** The last hour stays the closest one for half an hour. */
  const hasHoursLeft = (series: HourlySeries): boolean => clock.now() < (lastHourMs(series) ?? -Infinity) + HOUR_MS / 2;

  async function cached(places: readonly LatLon[]): Promise<RouteForecast> {
    const keys = places.map(keyOf);
    const stored = await cache.get(keys).catch(() => []);
    return keys.map((key, i) => {
      const entry = unsaved.get(key) ?? stored[i];
      return entry && hasHoursLeft(entry) ? entry : null;
    });
  }

  async function keep(entries: readonly PlaceForecast[]): Promise<void> {
    try {
      await cache.put(entries);
      for (const entry of entries) unsaved.delete(keyOf(entry));
    } catch {
      for (const entry of entries) unsaved.set(keyOf(entry), entry);
    }
  }

  async function fetchPlaces(places: readonly LatLon[]): Promise<Fetched> {
    try {
      const answers = await client.forecast(places);
      const fetchedAtMs = clock.now();
      const entries = places.flatMap((place, i) => {
        const series = answers[i];
        if (series && hasHoursLeft(series)) return { ...place, ...series, fetchedAtMs };
        noDataAtMs.set(keyOf(place), fetchedAtMs);
        return [];
      });
      await keep(entries);
      return { entries, failure: null };
    } catch (error) {
      return { entries: [], failure: codeOf(error) ?? 'badReply' };
    }
  }

  /** Joins the requests under way for some of the places, and sends one for the rest. */
  function request(places: readonly LatLon[]): Promise<Fetched[]> {
    const rest = places.filter((place) => !underWay.has(keyOf(place)));
    if (rest.length > 0) {
      const reply = fetchPlaces(rest).finally(() => rest.forEach((place) => underWay.delete(keyOf(place))));
      for (const place of rest) underWay.set(keyOf(place), reply);
    }
    return Promise.all(new Set(places.flatMap((place) => underWay.get(keyOf(place)) ?? [])));
  }

  return {
    cached,

    async load(places, { force = false } = {}) {
      const known = await cached(places);
      const isSettled = (place: LatLon, i: number): boolean =>
        [known[i]?.fetchedAtMs, noDataAtMs.get(keyOf(place))].some(
          (askedAtMs) => askedAtMs !== undefined && isFresh(askedAtMs, clock.now()),
        );
      const wanted = distinctRounded(places.filter((place, i) => force || !isSettled(place, i)));
      if (wanted.length > 0 && !online.get()) return { forecast: known, failure: 'unreachable' };

      const replies = await request(wanted);
      const fetched = replies.flatMap(({ entries }) => entries);
      return {
        forecast: places.map((place, i) => fetched.find((entry) => keyOf(entry) === keyOf(place)) ?? known[i]),
        failure: replies.find(({ failure }) => failure)?.failure ?? null,
      };
    },

    async near(position, withinM) {
      const keys = new Set([...(await cache.keys().catch(() => [])), ...unsaved.keys()]);
      const nearest = [...keys]
        .map(placeOfKey)
        .filter((place) => metresBetween(place, position) <= withinM)
        .sort((a, b) => metresBetween(a, position) - metresBetween(b, position));
      return (await cached(nearest.slice(0, NEAREST_COUNT))).filter((entry) => entry !== null);
    },

    async past(places, fromMs, toMs) {
      if (!online.get()) throw new Failure('unreachable');
      const rounded = distinctRounded(places);
      const answers = await client.past(rounded, fromMs, toMs);
      return answers.flatMap((series, i) => (series ? { ...rounded[i], ...series } : []));
    },

    prune: () => cache.prune(clock.now()),
  };
}
