import { windColors } from '@/constants/theme';
import type { Bounds } from '@/lib/geo/frame';
import { placeAt, sliceLine, type Line } from '@/lib/geo/line';
import { bearingDeg, DEGREE_M, RADIANS, travel } from '@/lib/geo/sphere';
import { momentAt, type ToneSpan, type WindTone } from '@/lib/wind/along';
import type { Analysis } from '@/lib/wind/analyse';
import { CALM_MS } from '@/lib/wind/weather';
import { clipSpans } from '@/utils/sketch';
import type { MapLayer, MapLine, MapMark } from './types';

export const LINE_WIDTH = 4;
/** More changes of colour than this cannot be told apart on a phone, and each is a native view. */
export const MOST_LINES = 200;
const WIND_ARROWS = 8;

export const toneStyle = (tone: WindTone): Omit<MapLine, 'points'> => ({
  color: windColors[tone],
  dashed: tone === 'unknown',
});

/** The line between two distances, coloured by its wind. */
export function windLayer(
  line: Line,
  spans: readonly ToneSpan[],
  fromM: number,
  toM: number,
  width = LINE_WIDTH,
): MapLayer {
  const lines = clipSpans(spans, fromM, toM, MOST_LINES).map((span) => ({
    points: sliceLine(line, span.fromM, span.toM),
    ...toneStyle(span.tone),
  }));
  return { lines, width };
}

/** The way that the line runs at `atM`, as it looks from afar. */
const courseAt = (line: Line, atM: number): number =>
  bearingDeg(placeAt(line, atM - line.lengthM / 80), placeAt(line, atM + line.lengthM / 80));

/** The start, and arrowheads on the line for the direction of travel. */
export function travelMarks(line: Line): MapMark[] {
  const arrowheads = [0.07, 0.4].map((share): MapMark => {
    const atM = share * line.lengthM;
    return { kind: 'travel', place: placeAt(line, atM), towardDeg: courseAt(line, atM) };
  });
  return [...arrowheads, { kind: 'start', place: line.points[0], towardDeg: 0 }];
}

/** Arrows beside the line, each showing where the air goes when the rider gets there. */
export function windMarks(analysis: Analysis, { centre, latSpan, lonSpan }: Bounds): MapMark[] {
  const { line } = analysis.pacing.leg;
  const asideM = 0.08 * DEGREE_M * Math.max(latSpan, 0.7 * lonSpan * Math.cos(centre.lat * RADIANS));
  return Array.from({ length: WIND_ARROWS }, (_, i) => ((i + 0.5) * line.lengthM) / WIND_ARROWS).flatMap(
    (atM): MapMark[] => {
      const { weather } = momentAt(analysis, atM);
      if (!weather || weather.windSpeedMs < CALM_MS) return [];
      return [
        {
          kind: 'wind',
          place: travel(placeAt(line, atM), courseAt(line, atM) + 90, asideM),
          towardDeg: weather.windFromDeg + 180,
        },
      ];
    },
  );
}
