import { MILD_DAY, type Weather } from '@/api/forecast/local';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import type { WindSample } from '@/lib/wind/weather';
import { serve, type Answer, type Received, type StandIn } from './server';

const VARIABLES: Record<string, (sample: WindSample, perMs: number) => number | null> = {
  wind_speed_10m: ({ windSpeedMs }, perMs) => windSpeedMs * perMs,
  wind_direction_10m: ({ windFromDeg }) => windFromDeg || 360,
  wind_gusts_10m: ({ gustMs }, perMs) => gustMs && gustMs * perMs,
  temperature_2m: ({ tempC }) => tempC,
  apparent_temperature: ({ feelsLikeC }) => feelsLikeC,
  precipitation_probability: ({ rainProbPct }) => rainProbPct,
  precipitation: ({ rainMmH }) => rainMmH,
  weather_code: ({ weatherCode }) => weatherCode,
  is_day: ({ isDay }) => (isDay === null ? null : Number(isDay)),
};

export const openMeteoError = (status: number, reason: string): Answer => ({ status, body: { error: true, reason } });

interface Options {
  weather?: Weather;
  now?: () => number;
  /** Gives times without a zone, whatever was asked for. */
  isoTimes?: boolean;
}

export function startOpenMeteo({ weather = () => ({}), now = Date.now, isoTimes }: Options = {}): Promise<StandIn> {
  function hoursAsked({ start_date, end_date, past_days = '0', forecast_days = '7' }: Received['query']): number[] {
    const todayMs = Math.floor(now() / DAY_MS) * DAY_MS;
    const fromMs = start_date ? Date.parse(start_date) : todayMs - Number(past_days) * DAY_MS;
    const untilMs = start_date ? Date.parse(end_date) + DAY_MS : todayMs + Number(forecast_days) * DAY_MS;
    if (fromMs < todayMs - 93 * DAY_MS || untilMs > todayMs + 16 * DAY_MS) return [];
    return Array.from({ length: (untilMs - fromMs) / HOUR_MS }, (_, hour) => fromMs + hour * HOUR_MS);
  }

  return serve(({ path, query }) => {
    if (path !== '/v1/forecast') return openMeteoError(404, 'Not Found');
    const [lats, lons] = [query.latitude, query.longitude].map((list) => String(list).split(',').map(Number));
    const names = query.hourly?.split(',') ?? [];
    const times = hoursAsked(query);
    if (lats.length !== lons.length || !lons.every((lon) => Math.abs(lon) <= 180))
      return openMeteoError(400, 'Longitude must be in range of -180 to 180°');
    if (!names.every((name) => name in VARIABLES)) return openMeteoError(400, 'Cannot initialize variable');
    if (times.length === 0) return openMeteoError(400, "Parameter 'start_date' is out of allowed range");

    const [unit, perMs] = query.wind_speed_unit === 'ms' ? (['m/s', 1] as const) : (['km/h', 3.6] as const);
    const isUnix = query.timeformat === 'unixtime' && !isoTimes;
    const places = lats.map((lat, i) => {
      const samples = times.map((timeMs) => weather({ lat, lon: lons[i] }, timeMs));
      const column = (name: string) => samples.map((hour) => hour && VARIABLES[name]({ ...MILD_DAY, ...hour }, perMs));
      return {
        // The centre of a grid cell, and not the place asked for.
        latitude: lat + 0.011,
        longitude: lons[i] + 0.009998,
        utc_offset_seconds: 0,
        timezone: 'GMT',
        location_id: i || undefined,
        hourly_units: { time: isUnix ? 'unixtime' : 'iso8601', wind_speed_10m: unit, wind_gusts_10m: unit },
        hourly: {
          time: times.map((timeMs) => (isUnix ? timeMs / 1000 : new Date(timeMs).toISOString().slice(0, 16))),
          ...Object.fromEntries(names.map((name) => [name, column(name)])),
        },
      };
    });
    return { body: places.length === 1 ? places[0] : places };
  });
}
