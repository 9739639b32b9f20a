import type { Moment } from '@/lib/wind/along';
import type { HazardKind } from '@/lib/wind/hazards';
import type { Glance } from '@/lib/wind/outlook';
import { FELT_HEAD_MS } from '@/lib/wind/rating';
import type { RelativeWind, WindClass } from '@/lib/wind/relative';
import type { WindSample } from '@/lib/wind/weather';
import { t } from '@/locales/i18n';
import type { Format } from './format';
import { dotted, minutes, percent, rainRate, signed } from './numbers';

const roundsToZero = (text: string): boolean => !/[1-9]/.test(text);

/** "+0.5 m/s head". A figure that rounds to nothing has neither sign nor word. */
export function averageText(headMs: number, format: Format): string {
  const speed = format.signedWind(headMs);
  return roundsToZero(speed) ? speed : t(`wind.average.${headMs > 0 ? 'head' : 'tail'}`, { speed });
}

export const feltClass = (headMs: number): WindClass =>
  headMs >= FELT_HEAD_MS ? 'head' : headMs <= -FELT_HEAD_MS ? 'tail' : 'cross';

export function costText(windCostMin: number): string {
  const cost = Math.round(windCostMin);
  return cost === 0 ? t('wind.free') : t(cost > 0 ? 'wind.costs' : 'wind.saves', { minutes: minutes(Math.abs(cost)) });
}

export function dangerText(kind: HazardKind): string {
  return t(`wind.danger.${kind === 'thunder' || kind === 'ice' ? kind : 'gusts'}`);
}

export function glanceText({ direction, windCostMin, danger }: Glance): string {
  return danger
    ? t('wind.glanceDanger', { danger: dangerText(danger) })
    : t('wind.glance', { direction: t(`wind.way.${direction ?? 'either'}`), cost: costText(windCostMin) });
}

/** The larger part of the wind first, the other part after it. A side wind never reads as zero. */
export function windWords(wind: RelativeWind, format: Format): { lead: string; rest: string | null } {
  const [head, side] = [format.signedWind(wind.headMs), format.wind(wind.sideMs)];
  const along = roundsToZero(head) ? null : t(`wind.component.${wind.headMs > 0 ? 'head' : 'tail'}`, { speed: head });
  const from = t(`wind.from.${wind.side}`);
  if (wind.class === 'cross' && !roundsToZero(side))
    return { lead: `${t('wind.name.cross')} ${side}`, rest: dotted(from, along) };
  return { lead: along ?? t('wind.name.calm'), rest: roundsToZero(side) ? null : `${side} ${from}` };
}

export function compassText({ windSpeedMs, windFromDeg }: WindSample, format: Format): string {
  const point = t('units.compass', { returnObjects: true })[Math.round(windFromDeg / 45) % 8];
  return t('wind.fromCompass', { speed: format.wind(windSpeedMs), point });
}

export const gustAndTemp = ({ gustMs, tempC }: WindSample, format: Format): string =>
  dotted(gustMs !== null && t('wind.gusts', { speed: format.gust(gustMs) }), tempC !== null && format.temp(tempC));

/** The readout under the finger: wind, then weather, then the road. */
export function momentLines({ wind, weather, eleM, gradePct }: Moment, format: Format): string[] {
  const road = dotted(eleM !== null && format.height(eleM), gradePct !== null && `${signed(gradePct)}%`);
  if (!wind || !weather) return [t('wind.name.unknown'), road];
  const { lead, rest } = windWords(wind, format);
  const { feelsLikeC, rainProbPct, rainMmH } = weather;
  return [
    dotted(lead, rest),
    dotted(gustAndTemp(weather, format), feelsLikeC !== null && t('wind.feelsLike', { temp: format.temp(feelsLikeC) })),
    dotted(t('wind.rain', { rain: percent(rainProbPct) }), rainMmH !== null && rainRate(rainMmH), road),
  ];
}
