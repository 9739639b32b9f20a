import type { Bounds } from '@/lib/geo/frame';
import type { LatLon } from '@/lib/geo/sphere';

export interface MapLine {
  points: readonly LatLon[];
  color: string;
  dashed?: boolean;
}

/** How much wider than a line its dark outline is. */
export const OUTLINE = 3;

/** Lines of one width, over a dark outline. A layer is redrawn only when it is a new object. */
export interface MapLayer {
  lines: readonly MapLine[];
  width: number;
}

export interface MapMark {
  kind: 'start' | 'travel' | 'wind';
  place: LatLon;
  /** Where it points, in degrees clockwise from north. */
  towardDeg: number;
}

export interface MapProps {
  bounds: Bounds;
  /** From the bottom up. */
  layers: readonly MapLayer[];
  marks?: readonly MapMark[];
  /** The rider, or the spot under the finger. */
  dot?: LatLon | null;
  height: number;
  onPickPlace?: (place: LatLon) => void;
}
