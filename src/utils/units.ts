import type { Settings, WindUnit } from '@/lib/settings';
import { t } from '@/locales/i18n';

/** A unit that is shown, and how many metres, or metres a second, it is. */
export interface Unit {
  symbol: string;
  size: number;
}

const MILE_M = 1609.344;

const SPEED_SIZES: Record<WindUnit, number> = { ms: 1, kmh: 1 / 3.6, mph: MILE_M / 3600, kn: 1852 / 3600 };
const speedUnit = (unit: WindUnit): Unit => ({ symbol: t(`units.${unit}`), size: SPEED_SIZES[unit] });

export interface Units {
  distance: Unit;
  height: Unit;
  speed: Unit;
  wind: Unit & { decimals: number };
  temp: { symbol: string; fromC: (tempC: number) => number };
}

export function unitsOf({ units, windUnit }: Pick<Settings, 'units' | 'windUnit'>): Units {
  const wind = { ...speedUnit(windUnit), decimals: windUnit === 'ms' ? 1 : 0 };
  return units === 'metric'
    ? {
        distance: { symbol: t('units.km'), size: 1000 },
        height: { symbol: t('units.m'), size: 1 },
        speed: speedUnit('kmh'),
        wind,
        temp: { symbol: t('units.celsius'), fromC: (tempC) => tempC },
      }
    : {
        distance: { symbol: t('units.mi'), size: MILE_M },
        height: { symbol: t('units.ft'), size: 0.3048 },
        speed: speedUnit('mph'),
        wind,
        temp: { symbol: t('units.fahrenheit'), fromC: (tempC) => tempC * 1.8 + 32 },
      };
}
