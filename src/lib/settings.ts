import { ANY_DAYLIGHT, type Availability } from './wind/bestTime';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const WIND_UNITS = ['ms', 'kmh', 'mph', 'kn'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export interface Settings {
  units: UnitSystem;
  windUnit: WindUnit;
  assumedSpeedKmh: number;
  lastDeparture: string | null;
  availability: Availability;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  windUnit: 'ms',
  assumedSpeedKmh: 25,
  lastDeparture: null,
  availability: ANY_DAYLIGHT,
};
