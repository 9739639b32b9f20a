import { decode, encode } from '@googlemaps/polyline-codec';
import { z } from 'zod';

/** Rows of numbers, as columns of whole steps. */
export interface Packed {
  /** What each column's steps are counted from. */
  bases: number[];
  /** Two columns to a polyline. */
  lines: string[];
  /** `[column, row, value]` for each value too far from its base for a polyline. */
  outliers: [number, number, number][];
}

export interface Packing<Row> {
  schema: z.ZodType<Packed>;
  pack(rows: readonly Row[]): Packed;
  unpack(packed: Packed): Row[];
}

/** A step of `times` ÷ `over`. Both are whole, so that a value with few decimals comes back exactly. */
export interface Step {
  times: number;
  over: number;
}

type Cell = number | null;
type Columns<Row> = { [Key in keyof Row]: Row[Key][] };

/** The codec's differences must stay under 2^30, so counts stay within half of that. The lowest stands for null. */
const REACH = 2 ** 29;
const NULL = -REACH;

const isKnown = (cell: Cell): cell is number => Number.isFinite(cell);

function cellsOf(pairs: number[][], side: number, base: number, { times, over }: Step): Cell[] {
  const cells = new Array<Cell>(pairs.length);
  for (let i = 0, length = pairs.length; i < length; i++) {
    const count = pairs[i][side];
    cells[i] = count === NULL ? null : ((base + count) * times) / over;
  }
  return cells;
}

/**
 * The order of `steps` is the order of the columns, and part of the format. `rowsOf` turns columns back into rows:
 * an object literal does that several times faster than a loop over keys could.
 */
export function createPacking<Row extends Record<keyof Row, Cell>>(
  steps: Record<keyof Row, Step>,
  rowsOf: (columns: Columns<Row>) => Row[],
): Packing<Row> {
  const keys = Object.keys(steps) as (keyof Row)[];
  const lineCount = Math.ceil(keys.length / 2);

  return {
    schema: z.object({
      bases: z.array(z.number()).length(keys.length),
      lines: z.array(z.string()).length(lineCount),
      outliers: z.array(z.tuple([z.int().min(0).lt(keys.length), z.int().min(0), z.number()])),
    }),

    pack(rows) {
      const packed: Packed = { bases: [], lines: [], outliers: [] };
      const columns = keys.map((key, column) => {
        const { times, over } = steps[key];
        const cells: Cell[] = rows.map((row) => row[key]);
        const first = Math.round(((cells.find(isKnown) ?? 0) * over) / times);
        const base = Number.isSafeInteger(first) ? first : 0;
        packed.bases.push(base);
        return cells.map((cell, row) => {
          if (!isKnown(cell)) return NULL;
          const count = Math.round((cell * over) / times) - base;
          if (count > -REACH && count < REACH) return count;
          packed.outliers.push([column, row, cell]);
          return NULL;
        });
      });
      for (let line = 0; line < lineCount; line++) {
        const [left, right = []] = columns.slice(2 * line);
        const pairs = left.map((count, row) => [count, right[row] ?? 0]);
        packed.lines.push(encode(pairs, 0));
      }
      return packed;
    },

    unpack({ bases, lines, outliers }) {
      const pairs = lines.map((line) => decode(line, 0));
      const columns = keys.map((key, i) => cellsOf(pairs[i >> 1], i & 1, bases[i], steps[key]));
      for (const [column, row, value] of outliers) columns[column][row] = value;
      return rowsOf(Object.fromEntries(keys.map((key, i) => [key, columns[i]])) as Columns<Row>);
    },
  };
}
