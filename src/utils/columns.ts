import { toneOf, type WindMet, type WindTone } from '@/lib/wind/along';
import { classOf } from '@/lib/wind/relative';

// A chart is a row of even columns, a few pixels wide, whatever the length of the route.

export const columnAt = (atM: number, lengthM: number, count: number): number =>
  Math.min(count - 1, Math.floor((atM / (lengthM || 1)) * count));

/** Sorts items into `count` columns by where they lie along `lengthM`. A column between two items takes the earlier. */
export function intoColumns<Item>(
  items: readonly Item[],
  atM: (item: Item, i: number) => number,
  lengthM: number,
  count: number,
): Item[][] {
  const columns = Array.from({ length: count }, (): Item[] => []);
  items.forEach((item, i) => columns[columnAt(atM(item, i), lengthM, count)].push(item));
  for (let i = 1; i < count; i++) if (columns[i].length === 0) columns[i] = columns[i - 1].slice(-1);
  return columns;
}

export const mean = (values: readonly number[]): number | null =>
  values.length > 0 ? values.reduce((sum, value) => sum + value, 0) / values.length : null;

/** A column's mean headwind and its colour, or null where none of it is known. */
export function meanWind(column: readonly (WindMet | null)[]): { headMs: number; tone: WindTone } | null {
  const winds = column.filter((wind) => wind !== null);
  const headMs = mean(winds.map((wind) => wind.headMs));
  const windSpeedMs = mean(winds.map((wind) => wind.windSpeedMs));
  if (headMs === null || windSpeedMs === null) return null;
  return { headMs, tone: toneOf({ headMs, windSpeedMs, class: classOf(headMs / (windSpeedMs || 1)) }) };
}
