import { Mutex } from 'async-mutex';
import { Failure } from '@/lib/failure';
import type { LatLon } from '@/lib/geo/sphere';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { encodeFields, isBusy, joinUrl, send } from '../http';
import { HOURLY_VARIABLES, readReply } from './reply';
import { FORECAST_DAYS, PAST_DAYS, type ForecastClient } from './types';

interface Options {
  baseUrl?: string;
  timeoutMs?: number;
}

const utcDate = (timeMs: number): string => new Date(timeMs).toISOString().slice(0, 10);

export function createOpenMeteo({
  baseUrl = 'https://api.open-meteo.com',
  timeoutMs = 10 * SECOND_MS,
}: Options = {}): ForecastClient {
  // The service runs one request for each address at a time, and refuses a long queue.
  const turn = new Mutex();

  async function ask(places: readonly LatLon[], range: Record<string, string | number>) {
    const query = encodeFields({
      latitude: places.map(({ lat }) => lat).join(','),
      longitude: places.map(({ lon }) => lon).join(','),
      hourly: HOURLY_VARIABLES.join(','),
      wind_speed_unit: 'ms',
      timezone: 'UTC',
      timeformat: 'unixtime',
      ...range,
    });
    const url = joinUrl(baseUrl, `/v1/forecast?${query}`);
    const { status, body } = await turn.runExclusive(() => send({ url, timeout: timeoutMs }));
    if (status !== 200) throw new Failure(isBusy(status) ? 'busy' : 'badReply');
    return readReply(body, places.length);
  }

  return {
    forecast: (places) => ask(places, { forecast_days: FORECAST_DAYS, past_days: PAST_DAYS }),
    // The service keeps about 90 days, and refuses an older date.
    past: (places, fromMs, toMs) =>
      ask(places, {
        start_date: utcDate(fromMs),
        end_date: utcDate(toMs + HOUR_MS),
      }),
  };
}
