export const clamp = (value: number, min: number, max: number): number =>
  value < min ? min : value > max ? max : value;

export const lerp = (from: number, to: number, share: number): number => from + (to - from) * share;

/** The lowest and highest of some values, inclusive. */
export interface Range {
  min: number;
  max: number;
}

/** The range of the values that are known, or null when none is. */
export function rangeOf(values: Iterable<number | null>): Range | null {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

/** The index of the last entry of an ascending list that is at most `value`, or 0 when all are greater. */
export function floorIndex(ascending: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = ascending.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (ascending[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** At most `count` items, evenly spaced, with the first and the last among them. */
export function sampleEvenly<T>(items: readonly T[], count: number): readonly T[] {
  if (items.length <= count) return items;
  const stride = (items.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, i) => items[Math.round(i * stride)]);
}

/** Neighbouring items that share a key. `to` is exclusive. */
export interface Run<Key> {
  key: Key;
  from: number;
  to: number;
}

export function runsOf<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Run<Key>[] {
  const runs: Run<Key>[] = [];
  let run: Run<Key> | undefined;
  for (let i = 0; i < items.length; i++) {
    const key = keyOf(items[i]);
    if (run && run.key === key) run.to = i + 1;
    else runs.push((run = { key, from: i, to: i + 1 }));
  }
  return runs;
}

/** A repeatable stream of numbers from 0 up to 1 (Park and Miller's minimal standard generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.trunc(seed)) * 7919 + 104_729) % modulus || 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}
