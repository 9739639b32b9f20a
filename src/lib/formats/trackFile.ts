import type { FileFault } from '../failure';
import { isPosition } from '../geo/sphere';
import type { TrackPoint } from '../track/route';

/** What a reader finds in a file. */
export interface TrackFile {
  format: 'gpx' | 'fit';
  name: string | null;
  /** Tracks, segments or chained files, in file order. None is empty. */
  parts: TrackPoint[][];
  /** The file was cut short or broke off, and only what came before was read. */
  damaged: boolean;
  /** The likely cause, should the file hold no point. */
  emptyBecause: FileFault;
}

/** Beyond these a height is a device's way of saying "unknown". FIT's unset value reads as −500 m. */
const LOWEST_ROAD_M = -450;
const HIGHEST_ROAD_M = 9000;

/** A point from numbers that may be NaN. Null without a real position; a bad height or time is merely unknown. */
export function toTrackPoint(lat: number, lon: number, eleM: number, timeMs: number): TrackPoint | null {
  if (!isPosition(lat, lon)) return null;
  return {
    lat,
    lon,
    eleM: eleM > LOWEST_ROAD_M && eleM < HIGHEST_ROAD_M ? eleM : null,
    timeMs: timeMs > 0 ? timeMs : null,
  };
}

export const countPoints = (parts: readonly TrackPoint[][]): number =>
  parts.reduce((sum, part) => sum + part.length, 0);
