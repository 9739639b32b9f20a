import { metresBetween, type LatLon } from '../geo/sphere';
import { HOUR_MS, MINUTE_MS } from '../time';
import { sampleAt, type PlaceForecast, type WindSample } from '../wind/weather';

export const WIND_REFRESH_MS = 10 * MINUTE_MS;
/** A forecast for a place further off is another place's weather. */
export const SAME_WEATHER_M = 60_000;

export interface LiveWind {
  sample: WindSample;
  fetchedAtMs: number;
  /** The last refresh failed. */
  stale: boolean;
}

export function freshWind(place: PlaceForecast, nowMs: number): LiveWind | null {
  const sample = sampleAt(place, nowMs);
  return sample && { sample, fetchedAtMs: place.fetchedAtMs, stale: false };
}

/**
 * The wind after a failed refresh: the last value, until it is an hour old and a cached forecast for this place and
 * hour can take over.
 */
export function staleWind(
  last: LiveWind | null,
  cached: readonly PlaceForecast[],
  position: LatLon,
  nowMs: number,
): LiveWind | null {
  const [standIn] = cached
    .map((place) => ({ wind: freshWind(place, nowMs), apartM: metresBetween(place, position) }))
    .filter(({ wind, apartM }) => wind && apartM <= SAME_WEATHER_M)
    .sort((a, b) => a.apartM - b.apartM);
  const wind = last && nowMs - last.fetchedAtMs < HOUR_MS ? last : (standIn?.wind ?? last);
  return wind && { ...wind, stale: true };
}

/** A value is also stale when its refresh is well overdue, as it is while there is no position to ask for. */
export const isStale = ({ stale, fetchedAtMs }: LiveWind, nowMs: number): boolean =>
  stale || nowMs - fetchedAtMs > 1.5 * WIND_REFRESH_MS;
