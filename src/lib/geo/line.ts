import { finish, type Job } from '../job';
import { clamp, floorIndex } from '../math';
import { between, metresBetween, type LatLon } from './sphere';

/** Two or more points, each with its distance from the first. */
export interface Line<Point extends LatLon = LatLon> {
  points: readonly Point[];
  alongM: Float64Array;
  lengthM: number;
}

const POINTS_PER_STEP = 8000;

export function* measureInSteps<Point extends LatLon>(points: readonly Point[]): Job<Line<Point>> {
  const alongM = new Float64Array(points.length);
  let lengthM = 0;
  for (let i = 1; i < points.length; i++) {
    alongM[i] = lengthM += metresBetween(points[i - 1], points[i]);
    if (i % POINTS_PER_STEP === 0) yield i / points.length;
  }
  return { points, alongM, lengthM };
}

export const measureLine = <Point extends LatLon>(points: readonly Point[]): Line<Point> =>
  finish(measureInSteps(points));

/** Spreads `lengthM` over a line, so that a thinned track keeps the length that it had before. */
export function stretchLine<Point extends LatLon>(line: Line<Point>, lengthM: number): Line<Point> {
  if (line.lengthM === 0) return line;
  const factor = lengthM / line.lengthM;
  const alongM = line.alongM.map((m) => Math.min(m * factor, lengthM));
  return { points: line.points, alongM, lengthM };
}

export function reverseLine<Point extends LatLon>({ points, alongM, lengthM }: Line<Point>): Line<Point> {
  return { points: [...points].reverse(), alongM: alongM.map((m) => lengthM - m).reverse(), lengthM };
}

/** The place `atM` metres along the line, held to its ends. */
export function placeAt({ points, alongM }: Line, atM: number): LatLon {
  const i = Math.min(floorIndex(alongM, atM), points.length - 2);
  const spanM = alongM[i + 1] - alongM[i];
  const share = spanM > 0 ? clamp((atM - alongM[i]) / spanM, 0, 1) : 0;
  return between(points[i], points[i + 1], share);
}

/** The part of a line between two distances along it, with exact ends. */
export function sliceLine(line: Line, fromM: number, toM: number): LatLon[] {
  const inner = line.points.slice(floorIndex(line.alongM, fromM) + 1, floorIndex(line.alongM, toM) + 1);
  return [placeAt(line, fromM), ...inner, placeAt(line, toM)];
}
