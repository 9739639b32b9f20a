import type { Job } from '../job';
import { HOUR_MS, MINUTE_MS } from '../time';
import { compare } from './compare';
import { durationMs, type Itinerary } from './pacing';
import { rate, type Rating } from './rating';
import type { RouteForecast } from './weather';

/** When the rider is free to ride. */
export interface Availability {
  /** 0 is Sunday. */
  weekdays: number[];
  /** The earliest start and the latest return, as hours of the day. A return of 24 sets no limit. */
  fromHour: number;
  toHour: number;
  hasLights: boolean;
}

export const ANY_DAYLIGHT: Availability = {
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  fromHour: 0,
  toHour: 24,
  hasLights: false,
};

/** A departure, with its day and hour on the rider's clock. */
export interface Slot {
  departureMs: number;
  /** Days after today. */
  day: number;
  weekday: number;
  hour: number;
}

export interface RatedSlot extends Slot {
  rating: Rating | null;
}

export function* rateSlots(itinerary: Itinerary, forecast: RouteForecast, slots: readonly Slot[]): Job<RatedSlot[]> {
  const rated: RatedSlot[] = [];
  for (const slot of slots) {
    rated.push({ ...slot, rating: rate(compare(itinerary, forecast, slot.departureMs)) });
    yield rated.length / slots.length;
  }
  return rated;
}

/** Why a departure is not recommended. */
export type Obstacle = 'unknown' | 'danger' | 'busy' | 'dark';

export interface Cell extends RatedSlot {
  obstacle: Obstacle | null;
  /** From 0 for the week's worst departure to 1 for its best. */
  merit: number;
}

export interface Week {
  cells: Cell[];
  /** Up to three departures that are really different rides, best first. */
  windows: Rating[];
  /** What stands in the way when there is no window. */
  obstacle: Obstacle | null;
}

const WINDOWS = 3;
const MIN_WINDOW_GAP_MS = 4 * HOUR_MS;
/** A week whose departures differ by less is drawn as evenly good, not stretched to the full scale. */
const MIN_MERIT_SPREAD_MIN = 10;

function obstacleOf({ rating, weekday, hour }: RatedSlot, free: Availability, rideHours: number): Obstacle | null {
  if (!rating) return 'unknown';
  if (!free.weekdays.includes(weekday) || hour < free.fromHour || (free.toHour < 24 && hour + rideHours > free.toHour))
    return 'busy';
  if (rating.dark && !free.hasLights) return 'dark';
  return rating.danger ? 'danger' : null;
}

/** The best departure of each of the best days. Only where days run out does one day give a second window. */
function bestWindows(cells: Cell[], gapMs: number): Rating[] {
  const ranked = cells
    .flatMap(({ rating, obstacle, day }) => (rating && !obstacle ? [{ rating, day }] : []))
    .sort(
      ({ rating: a }, { rating: b }) =>
        Math.round(a.burdenMin) - Math.round(b.burdenMin) ||
        Math.round(a.figures.avgWindMs) - Math.round(b.figures.avgWindMs) ||
        a.departureMs - b.departureMs,
    );
  const chosen: typeof ranked = [];
  for (const mayShareDay of [false, true]) {
    for (const next of ranked) {
      const isDistinct = chosen.every(
        ({ rating, day }) =>
          (mayShareDay || day !== next.day) && Math.abs(rating.departureMs - next.rating.departureMs) >= gapMs,
      );
      if (isDistinct && chosen.length < WINDOWS) chosen.push(next);
    }
  }
  return ranked.filter((window) => chosen.includes(window)).map(({ rating }) => rating);
}

export function planWeek(itinerary: Itinerary, slots: readonly RatedSlot[], free: Availability): Week {
  const rideMs = durationMs(itinerary.forward);
  const burdens = slots.flatMap(({ rating }) => (rating && !rating.danger ? [rating.burdenMin] : []));
  const best = Math.min(...burdens);
  const spread = Math.max(Math.max(...burdens) - best, MIN_MERIT_SPREAD_MIN);
  const cells = slots.map((slot) => ({
    ...slot,
    obstacle: obstacleOf(slot, free, Math.round(rideMs / MINUTE_MS) / 60),
    merit: slot.rating && !slot.rating.danger ? 1 - (slot.rating.burdenMin - best) / spread : 0,
  }));

  const windows = bestWindows(cells, Math.max(rideMs, MIN_WINDOW_GAP_MS));

  // The obstacle that departures got furthest past is the one to name.
  const last = (['danger', 'dark', 'busy'] as const).find((kind) => cells.some(({ obstacle }) => obstacle === kind));
  return { cells, windows, obstacle: windows.length > 0 ? null : (last ?? 'unknown') };
}
