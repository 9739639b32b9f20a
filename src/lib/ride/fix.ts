import { isPosition, type LatLon } from '../geo/sphere';

export interface Fix extends LatLon {
  timeMs: number;
  /** Null where the platform does not know. */
  accuracyM: number | null;
  speedMs: number | null;
  eleM: number | null;
}

/** A location as iOS, Android and browsers deliver it. */
export interface RawFix {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    altitude: number | null;
    accuracy: number | null;
    speed: number | null;
  };
}

const WORST_ACCURACY_M = 30;

/** iOS marks an unknown value as negative, and browsers as null or NaN. */
const known = (value: number | null): number | null => (value !== null && value >= 0 ? value : null);

export const toFix = ({ timestamp, coords }: RawFix): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  timeMs: Math.round(timestamp),
  accuracyM: known(coords.accuracy),
  speedMs: known(coords.speed),
  eleM: coords.altitude,
});

export interface SharpFix extends Fix {
  accuracyM: number;
}

export const isSharp = (fix: Fix): fix is SharpFix =>
  fix.accuracyM !== null && fix.accuracyM <= WORST_ACCURACY_M && isPosition(fix.lat, fix.lon);
