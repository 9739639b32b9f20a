import type { LatLon } from '@/lib/geo/sphere';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import type { HourlySeries, WindSample } from '@/lib/wind/weather';
import { demoWeather } from './demoWeather';
import { FORECAST_DAYS, PAST_DAYS, type ForecastClient } from './types';

/** Null is an hour without data. What is left out is as on a mild, still and dry day. */
export type Weather = (place: LatLon, timeMs: number) => Partial<WindSample> | null;

export const MILD_DAY: WindSample = {
  windSpeedMs: 0,
  windFromDeg: 0,
  gustMs: null,
  tempC: 15,
  feelsLikeC: null,
  rainProbPct: 0,
  rainMmH: 0,
  weatherCode: 0,
  isDay: true,
};

interface Options {
  now: () => number;
  weather?: Weather;
}

export function createLocalForecast({ now, weather = demoWeather(now()) }: Options): ForecastClient {
  function seriesAt(place: LatLon, firstHourMs: number, untilMs: number): HourlySeries | null {
    const hours = Array.from({ length: Math.ceil((untilMs - firstHourMs) / HOUR_MS) }, (_, hour) => {
      const sample = weather(place, firstHourMs + hour * HOUR_MS);
      return sample && { ...MILD_DAY, ...sample };
    });
    return hours.some(Boolean) ? { elevationM: null, firstHourMs, hours } : null;
  }

  return {
    async forecast(places) {
      const todayMs = Math.floor(now() / DAY_MS) * DAY_MS;
      return places.map((place) => seriesAt(place, todayMs - PAST_DAYS * DAY_MS, todayMs + FORECAST_DAYS * DAY_MS));
    },
    past: async (places, fromMs, toMs) =>
      places.map((place) => seriesAt(place, Math.floor(fromMs / HOUR_MS) * HOUR_MS, toMs + HOUR_MS)),
  };
}
