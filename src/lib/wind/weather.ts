import type { LatLon } from '../geo/sphere';
import { HOUR_MS } from '../time';

/** The weather at one place and hour. Gusts and rain describe the hour before it. */
export interface WindSample {
  windSpeedMs: number;
  /** Where the wind comes from, 0 to 359. */
  windFromDeg: number;
  gustMs: number | null;
  tempC: number | null;
  feelsLikeC: number | null;
  rainProbPct: number | null;
  rainMmH: number | null;
  /** A WMO code. */
  weatherCode: number | null;
  isDay: boolean | null;
}

/** Consecutive hours at one place. An hour without wind data is null: missing is not calm. */
export interface HourlySeries {
  /** The height that the temperatures are for. */
  elevationM: number | null;
  firstHourMs: number;
  hours: readonly (WindSample | null)[];
}

export interface PlaceForecast extends LatLon, HourlySeries {
  fetchedAtMs: number;
}

/** One entry for each sample point of a route, null where there is no forecast. */
export type RouteForecast = readonly (PlaceForecast | null)[];

export const FORECAST_FRESH_MS = HOUR_MS;
/** Below this the air counts as still, and its direction means nothing. */
export const CALM_MS = 1;
const LAPSE_C_PER_M = 6.5 / 1000;

/** Two decimals, about a kilometre: all that leaves the phone of where a rider goes. */
export const roundPlace = ({ lat, lon }: LatLon): LatLon => ({
  lat: Math.round(lat * 100) / 100 + 0,
  lon: Math.round(lon * 100) / 100 + 0,
});

export const placeKey = ({ lat, lon }: LatLon): string => `${lat.toFixed(2)},${lon.toFixed(2)}`;

/** The places as they are asked for: rounded, and each only once. */
export const distinctRounded = (places: readonly LatLon[]): LatLon[] => [
  ...new Map(places.map(roundPlace).map((place) => [placeKey(place), place])).values(),
];

export const closestHour = (series: HourlySeries, atMs: number): number =>
  Math.round((atMs - series.firstHourMs) / HOUR_MS);

export const sampleAt = (series: HourlySeries, atMs: number): WindSample | null =>
  series.hours[closestHour(series, atMs)] ?? null;

/** The last hour that has wind data, or null when none has. */
export function lastHourMs({ firstHourMs, hours }: HourlySeries): number | null {
  let hour = hours.length - 1;
  while (hour >= 0 && !hours[hour]) hour--;
  return hour < 0 ? null : firstHourMs + hour * HOUR_MS;
}

/** What to add to a forecast temperature to have it at the road's height. */
export const warmingC = ({ elevationM }: HourlySeries, roadM: number | null): number =>
  elevationM === null || roadM === null ? 0 : (elevationM - roadM) * LAPSE_C_PER_M;

export interface Coverage {
  /** When the oldest part was fetched. */
  fetchedAtMs: number;
  /** The last hour with wind data at every place that has any. */
  horizonMs: number;
}

export function coverageOf(forecast: RouteForecast): Coverage | null {
  let [fetchedAtMs, horizonMs] = [Infinity, Infinity];
  for (const place of forecast) {
    const lastMs = place && lastHourMs(place);
    if (!place || lastMs === null) continue;
    fetchedAtMs = Math.min(fetchedAtMs, place.fetchedAtMs);
    horizonMs = Math.min(horizonMs, lastMs);
  }
  return horizonMs === Infinity ? null : { fetchedAtMs, horizonMs };
}

/** A fetch time in the future means that the clock was set back, and proves nothing. */
export const isFresh = (fetchedAtMs: number, nowMs: number): boolean =>
  nowMs >= fetchedAtMs && nowMs - fetchedAtMs < FORECAST_FRESH_MS;
