import { MILD_DAY } from '@/api/forecast/local';
import type { LatLon } from '@/lib/geo/sphere';
import { HOUR_MS } from '@/lib/time';
import { OPEN_PLAN, type DayPlan, type TrackPoint } from '@/lib/track/route';
import { compare, type Comparison } from '@/lib/wind/compare';
import { courseOf } from '@/lib/wind/course';
import { itineraryOf } from '@/lib/wind/pacing';
import type { PlaceForecast, WindSample } from '@/lib/wind/weather';
import { routeOf } from './tracks';

/** A full hour, which forecasts here count from. */
export const HOUR_ZERO_MS = Date.UTC(2027, 5, 9, 8);

/** The weather some hours after `HOUR_ZERO_MS`, where it differs from a calm, mild, dry day. Null is no data. */
export type Sky = (hour: number, place: LatLon) => Partial<WindSample> | null;

export const sampleOf = (weather: Partial<WindSample> = {}): WindSample => ({ ...MILD_DAY, ...weather });

export const steady =
  (windSpeedMs: number, windFromDeg: number, rest: Partial<WindSample> = {}): Sky =>
  () => ({ windSpeedMs, windFromDeg, ...rest });

const PAST_HOURS = 12;

/** Sixteen days at each place, fetched at `zeroMs`. */
export const forecastOf = (
  places: readonly LatLon[],
  sky: Sky,
  { zeroMs = HOUR_ZERO_MS, elevationM = null as number | null } = {},
): PlaceForecast[] =>
  places.map((place) => ({
    ...place,
    elevationM,
    fetchedAtMs: zeroMs,
    firstHourMs: zeroMs - PAST_HOURS * HOUR_MS,
    hours: Array.from({ length: 16 * 24 }, (_, i) => {
      const weather = sky(i - PAST_HOURS, place);
      return weather && sampleOf(weather);
    }),
  }));

interface Day extends Partial<DayPlan> {
  zeroMs?: number;
  /** The height that the forecast is for. */
  elevationM?: number;
}

/** A track under a sky, at 25 km/h unless the plan says otherwise. `at` compares both ways, leaving at an hour. */
export function outing(points: TrackPoint[], sky: Sky, { zeroMs = HOUR_ZERO_MS, elevationM, ...plan }: Day = {}) {
  const course = courseOf(routeOf(points));
  const itinerary = itineraryOf(course, { ...OPEN_PLAN, ...plan }, 25);
  const forecast = forecastOf(course.places, sky, { zeroMs, elevationM });
  const at = (hour = 0): Comparison => compare(itinerary, forecast, zeroMs + hour * HOUR_MS);
  return { course, itinerary, forecast, at };
}
