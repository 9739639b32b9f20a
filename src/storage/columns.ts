import type { RidePoint } from '@/lib/ride/session';
import { SECOND_MS } from '@/lib/time';
import type { TrackPoint } from '@/lib/track/route';
import type { WindSample } from '@/lib/wind/weather';
import { createPacking, type Step } from './packing';

const decimals = (count: number): Step => ({ times: 1, over: 10 ** count });

/** Six decimals of a degree are about 11 cm. */
const TRACK_STEPS = { lat: decimals(6), lon: decimals(6), eleM: decimals(1), timeMs: { times: SECOND_MS, over: 1 } };
const WEATHER_STEPS = { windSpeedMs: decimals(2), windFromDeg: decimals(1), gustMs: decimals(2), tempC: decimals(2) };

export const trackPacking = createPacking<TrackPoint>(TRACK_STEPS, ({ lat, lon, eleM, timeMs }) => {
  const points = new Array<TrackPoint>(lat.length);
  for (let i = 0; i < lat.length; i++) points[i] = { lat: lat[i], lon: lon[i], eleM: eleM[i], timeMs: timeMs[i] };
  return points;
});

export const ridePacking = createPacking<RidePoint>(
  {
    ...TRACK_STEPS,
    speedMs: decimals(2),
    atM: decimals(1),
    part: decimals(0),
    headComponentMs: decimals(2),
    ...WEATHER_STEPS,
  },
  (columns) =>
    columns.lat.map((lat, i) => ({
      lat,
      lon: columns.lon[i],
      eleM: columns.eleM[i],
      timeMs: columns.timeMs[i],
      speedMs: columns.speedMs[i],
      atM: columns.atM[i],
      part: columns.part[i],
      headComponentMs: columns.headComponentMs[i],
      windSpeedMs: columns.windSpeedMs[i],
      windFromDeg: columns.windFromDeg[i],
      gustMs: columns.gustMs[i],
      tempC: columns.tempC[i],
    })),
);

/** A forecast hour in numbers alone. */
export type HourRow = Record<keyof WindSample, number | null>;

export const hourPacking = createPacking<HourRow>(
  {
    ...WEATHER_STEPS,
    feelsLikeC: decimals(2),
    rainProbPct: decimals(0),
    rainMmH: decimals(2),
    weatherCode: decimals(0),
    isDay: decimals(0),
  },
  (columns) =>
    columns.windSpeedMs.map((windSpeedMs, i) => ({
      windSpeedMs,
      windFromDeg: columns.windFromDeg[i],
      gustMs: columns.gustMs[i],
      tempC: columns.tempC[i],
      feelsLikeC: columns.feelsLikeC[i],
      rainProbPct: columns.rainProbPct[i],
      rainMmH: columns.rainMmH[i],
      weatherCode: columns.weatherCode[i],
      isDay: columns.isDay[i],
    })),
);
