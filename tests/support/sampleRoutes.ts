import { measureLine } from '@/lib/geo/line';
import type { TrackPoint } from '@/lib/track/route';
import { gpxText } from './files';
import { square, straight } from './tracks';

export const gpxOf = (points: TrackPoint[]) => gpxText([points], { name: 'Inner name' });

/** 25 km due north, rising 200 m at an even 0.8%. */
export const NORTH = straight(0, 25_000, { eleM: (atM) => 500 + 0.008 * atM });
export const EAST = straight(90, 50_000);
export const EAST_LINE = measureLine(EAST);
export const SQUARE = square(10_000);
