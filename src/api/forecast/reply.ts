import { z } from 'zod';
import { Failure } from '@/lib/failure';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import type { HourlySeries, WindSample } from '@/lib/wind/weather';
import { expectJson } from '../http';

const column = (value: z.ZodNumber) => z.array(value.nullable()).default([]);
const amounts = column(z.number().nonnegative());

const columns = {
  wind_speed_10m: amounts,
  wind_direction_10m: amounts,
  wind_gusts_10m: amounts,
  temperature_2m: column(z.number()),
  precipitation_probability: amounts,
  apparent_temperature: column(z.number()),
  precipitation: amounts,
  weather_code: amounts,
  is_day: amounts,
};

export const HOURLY_VARIABLES = Object.keys(columns);

const hourlySchema = z.object({ time: z.array(z.union([z.number(), z.string()])).default([]), ...columns });

const placeSchema = z.object({
  // Unused, being the grid cell's. It tells a place without data from any other object.
  latitude: z.number().nullable(),
  elevation: z.number().nullish(),
  utc_offset_seconds: z.number().default(0),
  hourly_units: z.record(z.string(), z.string()).default({}),
  hourly: hourlySchema.optional(),
});

const replySchema = z.union([z.array(placeSchema), placeSchema.transform((place) => [place])]);

function sampleOf(hourly: z.infer<typeof hourlySchema>, hour: number): WindSample | null {
  const value = (name: keyof typeof columns): number | null => hourly[name][hour] ?? null;
  const [windSpeedMs, fromDeg, isDay] = [value('wind_speed_10m'), value('wind_direction_10m'), value('is_day')];
  if (windSpeedMs === null || fromDeg === null) return null;
  return {
    windSpeedMs,
    windFromDeg: fromDeg % 360,
    gustMs: value('wind_gusts_10m'),
    tempC: value('temperature_2m'),
    feelsLikeC: value('apparent_temperature'),
    rainProbPct: value('precipitation_probability'),
    rainMmH: value('precipitation'),
    weatherCode: value('weather_code'),
    isDay: isDay === null ? null : isDay === 1,
  };
}

function seriesOf({ hourly, hourly_units: units, ...place }: z.infer<typeof placeSchema>): HourlySeries | null {
  if (!hourly) return null;
  const hasOtherUnit = (['wind_speed_10m', 'wind_gusts_10m'] as const).some(
    (name) => (units[name] ?? 'm/s') !== 'm/s' && hourly[name].some((speed) => speed !== null),
  );
  // Without the Z, JavaScript would read an ISO time in the phone's zone.
  const timesMs = hourly.time.map((time) =>
    typeof time === 'number' ? time * SECOND_MS : Date.parse(`${time}Z`) - place.utc_offset_seconds * SECOND_MS,
  );
  if (hasOtherUnit || timesMs.some((timeMs, i) => timeMs !== timesMs[0] + i * HOUR_MS)) throw new Failure('badReply');

  const hours = timesMs.map((_, hour) => sampleOf(hourly, hour));
  return hours.some(Boolean) ? { elevationM: place.elevation ?? null, firstHourMs: timesMs[0], hours } : null;
}

/** Open-Meteo answers one place with an object, and several with an array in the order asked. */
export function readReply(body: string, placeCount: number): (HourlySeries | null)[] {
  const places = expectJson(replySchema, body);
  if (places.length !== placeCount) throw new Failure('badReply');
  return places.map(seriesOf);
}
