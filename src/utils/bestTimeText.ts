import type { Availability, Week } from '@/lib/wind/bestTime';
import type { Rating } from '@/lib/wind/rating';
import { CALM_MS } from '@/lib/wind/weather';
import { t } from '@/locales/i18n';
import { dayAndTime } from './dates';
import { percent, span } from './numbers';
import type { VerdictText } from './verdictText';

/** The tops of Beaufort 3 and 5. */
const LIGHT_MS = 5.5;
const FRESH_MS = 10.8;
const DRY_BELOW_PCT = 20;

export const wayOf = ({ eitherWay, direction }: Rating): 'either' | Rating['direction'] =>
  eitherWay ? 'either' : direction;

export function weekText({ windows: [best], obstacle }: Week, nowMs: number): VerdictText {
  if (!best) return { headline: t('best.none'), body: t(`best.because.${obstacle ?? 'unknown'}`) };
  const { avgWindMs, maxRainProbPct } = best.figures;
  const wind =
    avgWindMs < CALM_MS ? 'calm' : avgWindMs < LIGHT_MS ? 'light' : avgWindMs < FRESH_MS ? 'fresh' : 'strong';
  const rain = maxRainProbPct === null ? 'unknown' : maxRainProbPct < DRY_BELOW_PCT ? 'dry' : 'chance';
  return {
    headline: t('best.headline', {
      when: dayAndTime(best.departureMs, nowMs),
      direction: t(`wind.way.${wayOf(best)}`),
    }),
    body: t('best.summary', {
      wind: t(`best.wind.${wind}`),
      rain: t(`best.rain.${rain}`, { rain: percent(maxRainProbPct) }),
      light: t(best.dark ? 'best.light.dark' : 'best.light.day'),
    }),
  };
}

/** "Any day, any hour", or "2 days, 8–14". */
export function availabilityText({ weekdays, fromHour, toHour }: Availability): string {
  const isAnyDay = weekdays.length === 7;
  if (isAnyDay && fromHour === 0 && toHour === 24) return t('best.anyTime');
  return `${isAnyDay ? t('best.anyDay') : t('best.dayCount', { count: weekdays.length })}, ${span({ min: fromHour, max: toHour })}`;
}
