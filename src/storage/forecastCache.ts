import { z } from 'zod';
import { closestHour, placeKey, type PlaceForecast, type WindSample } from '@/lib/wind/weather';
import { hourPacking, type HourRow } from './columns';
import type { Turns } from './disk';
import { seal, unseal } from './envelope';
import type { ForecastCache } from './types';

const FOLDER = 'forecast/';
const keyOf = (place: string): string => FOLDER + place;

const entrySchema = z.object({
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number().nullable(),
  firstHourMs: z.number(),
  fetchedAtMs: z.number(),
  hourCount: z.int(),
  hours: hourPacking.schema,
});

const NO_HOUR: HourRow = {
  windSpeedMs: null,
  windFromDeg: null,
  gustMs: null,
  tempC: null,
  feelsLikeC: null,
  rainProbPct: null,
  rainMmH: null,
  weatherCode: null,
  isDay: null,
};

const rowOf = (hour: WindSample | null): HourRow =>
  hour ? { ...hour, isDay: hour.isDay === null ? null : Number(hour.isDay) } : NO_HOUR;

function hourOf(row: HourRow): WindSample | null {
  const { windSpeedMs, windFromDeg, isDay } = row;
  if (windSpeedMs === null || windFromDeg === null) return null;
  return { ...row, windSpeedMs, windFromDeg, isDay: isDay === null ? null : isDay === 1 };
}

const textOf = ({ hours, ...place }: PlaceForecast): string =>
  seal({ ...place, hourCount: hours.length, hours: hourPacking.pack(hours.map(rowOf)) });

function forecastOf(text: string | null): PlaceForecast | null {
  const entry = unseal(entrySchema, text);
  if (!entry) return null;
  const { hourCount, hours, ...place } = entry;
  return { ...place, hours: hourPacking.unpack(hours).map(hourOf) };
}

function isOfUse(text: string | null, nowMs: number): boolean {
  const entry = unseal(entrySchema, text);
  return entry !== null && closestHour({ ...entry, hours: [] }, nowMs) < entry.hourCount;
}

export const createForecastCache = (turns: Turns): ForecastCache => ({
  get: (places) => turns((disk) => disk.map(places.map(keyOf), forecastOf)).catch(() => places.map(() => null)),

  put: (places) =>
    turns(async (disk) => {
      for (const place of places) await disk.set(keyOf(placeKey(place)), textOf(place));
    }),

  keys: () => turns((disk) => disk.list(FOLDER)),

  prune: (nowMs) =>
    turns(async (disk) => {
      const keys = (await disk.list(FOLDER)).map(keyOf);
      const useful = await disk.map(keys, (text) => isOfUse(text, nowMs));
      await disk.remove(keys.filter((_, i) => !useful[i]));
    }),
});
