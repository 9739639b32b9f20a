import { HOUR_MS } from '../time';
import type { Pacing } from './pacing';
import type { PlaceForecast, RouteForecast, WindSample } from './weather';

/** Segments that the rider starts within one half hour and nearest to one sample point, and so in one weather. */
export interface Passage {
  from: number;
  /** Exclusive. */
  to: number;
  /** When the rider starts the first segment. */
  atMs: number;
  place: PlaceForecast;
  /** The forecast hour closest to the passage. */
  sample: WindSample;
  /** The index of the hour whose gusts and rain cover the passage: the next full one. */
  coveringHour: number;
}

const HALF_HOUR_MS = HOUR_MS / 2;

/** Pairs a leg with the forecast along it. Segments without wind data are in no passage. */
export function passagesOf(
  placeRuns: Pacing['placeRuns'],
  clockMs: Float64Array,
  forecast: RouteForecast,
  departureMs: number,
): Passage[] {
  const passages: Passage[] = [];
  for (const run of placeRuns) {
    const place = forecast[run.key];
    if (!place) continue;
    const leadMs = departureMs - place.firstHourMs;
    for (let from = run.from, to = from; from < run.to; from = to) {
      const halfHour = Math.floor((leadMs + clockMs[from]) / HALF_HOUR_MS);
      const untilMs = (halfHour + 1) * HALF_HOUR_MS - leadMs;
      do to++;
      while (to < run.to && clockMs[to] < untilMs);
      const sample = place.hours[(halfHour + 1) >> 1];
      if (sample)
        passages.push({
          from,
          to,
          atMs: departureMs + clockMs[from],
          place,
          sample,
          coveringHour: (halfHour >> 1) + 1,
        });
    }
  }
  return passages;
}
