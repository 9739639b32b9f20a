import type { Range } from '@/lib/math';
import type { Settings } from '@/lib/settings';
import { t } from '@/locales/i18n';
import { plain, signed, span } from './numbers';
import { unitsOf, type Units } from './units';

/** Writes metres, m/s and °C in the rider's units. */
export interface Format {
  units: Units;
  distance(m: number): string;
  /** A spot or a stretch along a route: "km 24.0", "km 22–27". */
  spot(m: number): string;
  stretch(fromM: number, toM: number): string;
  height(m: number): string;
  heights(range: Range): string;
  speed(ms: number): string;
  speeds(range: Range): string;
  wind(ms: number): string;
  signedWind(ms: number): string;
  winds(range: Range): string;
  /** In whole units: a gust is never known to a tenth. */
  gust(ms: number): string;
  temp(c: number): string;
  temps(range: Range | null): string;
}

export function createFormat(settings: Pick<Settings, 'units' | 'windUnit'>): Format {
  const units = unitsOf(settings);
  const { distance, height, speed, wind, temp } = units;
  return {
    units,
    distance: (m) => `${plain(m / distance.size, m / distance.size < 1000 ? 1 : 0)} ${distance.symbol}`,
    spot: (m) => `${distance.symbol} ${plain(m / distance.size, 1)}`,
    stretch: (min, max) => `${distance.symbol} ${span({ min, max }, (m) => plain(m / distance.size))}`,
    height: (m) => `${plain(m / height.size)} ${height.symbol}`,
    heights: (range) => `${span(range, (m) => plain(m / height.size))} ${height.symbol}`,
    speed: (ms) => `${plain(ms / speed.size, 1)} ${speed.symbol}`,
    speeds: (range) => `${span(range, (ms) => plain(ms / speed.size))} ${speed.symbol}`,
    wind: (ms) => `${plain(ms / wind.size, wind.decimals)} ${wind.symbol}`,
    signedWind: (ms) => `${signed(ms / wind.size, wind.decimals)} ${wind.symbol}`,
    winds: (range) => `${span(range, (ms) => plain(ms / wind.size, wind.decimals))} ${wind.symbol}`,
    gust: (ms) => `${plain(ms / wind.size)} ${wind.symbol}`,
    temp: (c) => `${plain(temp.fromC(c))} ${temp.symbol}`,
    temps: (range) => (range ? `${span(range, (c) => plain(temp.fromC(c)))} ${temp.symbol}` : t('common.unknown')),
  };
}
