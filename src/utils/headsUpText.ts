import { DOWNPOUR_MM_H, DRIZZLE_BELOW_MM_H, type HeadsUp } from '@/lib/wind/headsUps';
import { t } from '@/locales/i18n';
import { timeOrDay } from './dates';
import type { Format } from './format';
import { rainRate } from './numbers';

function whatOf({ kind, peak, side }: HeadsUp, format: Format): string {
  switch (kind) {
    case 'rain':
      if (peak === 0) return t('headsUp.rainLikely');
      if (peak < DRIZZLE_BELOW_MM_H) return t('headsUp.drizzle');
      return t(peak < DOWNPOUR_MM_H ? 'headsUp.rain' : 'headsUp.downpour', { rate: rainRate(peak) });
    case 'gusts':
    case 'sideGusts':
      return t(`headsUp.${kind}`, { speed: format.gust(peak) }) + (side ? ` ${t(`wind.from.${side}`)}` : '');
    default:
      return t(`headsUp.${kind}`, { temp: format.temp(peak) });
  }
}

/** "Side gusts to 11 m/s from the left, km 22–27, around 14:00". */
export function headsUpText(headsUp: HeadsUp, format: Format, nowMs: number): string {
  const { fromM, toM, atMs, onlyIfSlower } = headsUp;
  const text = t('headsUp.where', {
    what: whatOf(headsUp, format),
    where: format.stretch(fromM, toM),
    time: timeOrDay(atMs, nowMs),
  });
  return onlyIfSlower ? t('headsUp.ifSlower', { text }) : text;
}

/** For a rider who is at `atM`: "Drizzle in 4.0 km". */
export function headsUpAheadText(headsUp: HeadsUp, atM: number, format: Format): string {
  const what = whatOf(headsUp, format);
  return headsUp.fromM > atM
    ? t('headsUp.ahead', { what, distance: format.distance(headsUp.fromM - atM) })
    : t('headsUp.here', { what });
}
