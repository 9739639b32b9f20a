import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Slot } from '@/lib/wind/bestTime';
import { t } from '@/locales/i18n';
import { minutes } from './numbers';

// Instants are UTC everywhere else. This file alone knows the phone's time zone.

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function clockTime(atMs: number): string {
  const date = new Date(atMs);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

const NEAR_DAYS = { [-1]: 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' } as const;
const isNear = (days: number): days is keyof typeof NEAR_DAYS => days in NEAR_DAYS;

export const isSameDay = (atMs: number, nowMs: number): boolean => differenceInCalendarDays(atMs, nowMs) === 0;

/** "Today", "Tomorrow", "Saturday" within the week, then "Sat 16 Jan". */
export function dayName(atMs: number, nowMs: number): string {
  const days = differenceInCalendarDays(atMs, nowMs);
  return isNear(days) ? t(NEAR_DAYS[days]) : format(atMs, days > 0 && days < 7 ? 'EEEE' : 'EEE d MMM');
}

export const shortDay = (atMs: number, nowMs: number): string =>
  isSameDay(atMs, nowMs) ? t('common.today') : format(atMs, 'EEE d');
export const dayAndTime = (atMs: number, nowMs: number): string => `${dayName(atMs, nowMs)} ${clockTime(atMs)}`;
export const fullDate = (atMs: number): string => format(atMs, 'EEE d MMM yyyy, HH:mm');
export const weekdayName = (weekday: number): string => format(new Date(2023, 0, 1 + weekday), 'EEE');

/** The time, with its day when that is not today. */
export const timeOrDay = (atMs: number, nowMs: number): string =>
  isSameDay(atMs, nowMs) ? clockTime(atMs) : dayAndTime(atMs, nowMs);

export const updatedLabel = (fetchedAtMs: number, nowMs: number): string =>
  t('wind.updated', { when: timeOrDay(fetchedAtMs, nowMs) });

/** "45 min", "2 h 29". */
export function duration(ms: number): string {
  const total = Math.round(ms / MINUTE_MS);
  return total < 60 ? minutes(total) : `${Math.floor(total / 60)} ${t('units.h')} ${twoDigits(total % 60)}`;
}

export function stopwatch(ms: number): string {
  const seconds = Math.floor(ms / SECOND_MS);
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

export const age = (ms: number): string =>
  ms < 2 * DAY_MS
    ? t('units.hours', { count: Math.floor(ms / HOUR_MS) })
    : t('units.days', { count: Math.floor(ms / DAY_MS) });

/** Counted back from the instant, since an hour of the clock happens twice when summer time ends. */
const hourStartMs = (atMs: number): number => atMs - new Date(atMs).getMinutes() * MINUTE_MS - (atMs % MINUTE_MS);

const STRIP_HOURS = 12;

/** `firstMs`, then the full hours of the clock that follow it. */
export const stripHours = (firstMs: number): number[] =>
  Array.from({ length: STRIP_HOURS }, (_, i) => (i === 0 ? firstMs : hourStartMs(firstMs) + i * HOUR_MS));

/** Where the strip begins so that it shows `departureMs`: now if it can, else a few hours before that departure. */
export const stripStart = (departureMs: number, nowMs: number): number =>
  departureMs < hourStartMs(nowMs) + STRIP_HOURS * HOUR_MS ? nowMs : hourStartMs(departureMs) - 3 * HOUR_MS;

/** Every full hour still ahead, today and on the six days after it. */
export function weekSlots(nowMs: number): Slot[] {
  const endMs = addDays(startOfDay(nowMs), 7).getTime();
  const slots: Slot[] = [];
  for (let departureMs = hourStartMs(nowMs - 1) + HOUR_MS; departureMs < endMs; departureMs += HOUR_MS) {
    const date = new Date(departureMs);
    slots.push({
      departureMs,
      day: differenceInCalendarDays(date, nowMs),
      weekday: date.getDay(),
      hour: date.getHours(),
    });
  }
  return slots;
}

/** Civil time strays up to about this far from the sun within one zone. */
const FAR_ZONE_HOURS = 3;

/** The phone's offset from UTC, as "+01:00", when a place at `lon` probably keeps another time. */
export function foreignZone(lon: number, atMs: number): string | null {
  const apartHours = Math.abs(lon / 15 + new Date(atMs).getTimezoneOffset() / 60) % 24;
  return Math.min(apartHours, 24 - apartHours) > FAR_ZONE_HOURS ? format(atMs, 'xxx') : null;
}
