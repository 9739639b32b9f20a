import { z } from 'zod';
import { Failure } from '@/lib/failure';
import type { Disk } from './disk';
import { seal, unseal, unwrap, unwrapOrThrow, wrap } from './envelope';
import type { Packed, Packing } from './packing';
import type { Unreadable } from './types';

export const HEADS = 'head/';
/** Pieces carry the format in their key, so that a sweep never sees those of a newer one. */
export const PIECES = 'piece1/';
/** About 35 KB of a ride, and about a frame's work to pack or unpack. */
export const PIECE_POINTS = 2000;

interface Track {
  /** New for each track, so that no piece in use is ever written over. */
  rev: string;
  pieces: number;
  bytes: number;
}

/** The one small value that makes a record exist, and names the pieces of its track. */
export interface Head<Summary> {
  savedAtMs: number;
  summary: Summary;
  track: Track;
}

/** The keys and values of one kind of record. Callers take the turn, and decide the order of writes. */
export interface Records<Summary, Point> {
  headKey(id: string): string;
  headText(head: Head<Summary>): string;
  heads(disk: Disk): Promise<{ heads: Head<Summary>[]; unreadable: Unreadable[] }>;
  /** Null if there is none. Throws if it is unreadable. */
  findHead(disk: Disk, id: string): Promise<Head<Summary> | null>;
  isPiece(text: string): boolean;
  piecesOf(points: readonly Point[]): Iterable<string>;
  writeTrack(disk: Disk, id: string, rev: string, pieces: Iterable<string>): Promise<Track>;
  readPieces(disk: Disk, head: Head<Summary>): Promise<string[]>;
  readPoints(disk: Disk, head: Head<Summary>): Promise<Point[]>;
  /** Removes the pieces, of one record or of all, that no head can need. */
  sweep(disk: Disk, onlyId?: string): Promise<void>;
}

export function createRecords<Summary extends { id: string }, Point>(
  kind: string,
  summarySchema: z.ZodType<Summary>,
  packing: Packing<Point>,
): Records<Summary, Point> {
  const headSchema: z.ZodType<Head<Summary>> = z.object({
    savedAtMs: z.number(),
    summary: summarySchema,
    track: z.object({ rev: z.string(), pieces: z.int().min(0), bytes: z.int().min(0) }),
  });
  const headFolder = `${HEADS}${kind}/`;
  const pieceFolder = `${PIECES}${kind}/`;
  const headKey = (id: string): string => headFolder + id;
  const pieceKey = (id: string, rev: string, index: number): string => `${pieceFolder}${rev}/${index}/${id}`;

  const readHeads = (disk: Disk, ids: string[]): Promise<(Head<Summary> | Unreadable['why'])[]> =>
    disk.map(ids.map(headKey), (text, i) => {
      const head = unwrap(headSchema, text);
      return typeof head === 'string' || head.summary.id === ids[i] ? head : 'damaged';
    });

  /** One piece to a read, so that the screen is served in between. */
  async function mapPieces<T>(
    disk: Disk,
    { summary, track }: Head<Summary>,
    read: (packed: Packed, text: string) => T,
  ): Promise<T[]> {
    const results = [];
    for (let index = 0; index < track.pieces; index++) {
      const text = (await disk.get(pieceKey(summary.id, track.rev, index))) ?? '';
      const packed = unseal(packing.schema, text);
      if (!packed) throw new Failure('damaged');
      results.push(read(packed, text));
    }
    return results;
  }

  return {
    headKey,
    headText: (head) => wrap(headSchema, head),

    async heads(disk) {
      const ids = await disk.list(headFolder);
      const found = await readHeads(disk, ids);
      return {
        heads: found.filter((head) => typeof head !== 'string'),
        unreadable: found.flatMap((why, i) => (typeof why === 'string' ? [{ id: ids[i], why }] : [])),
      };
    },

    async findHead(disk, id) {
      const text = await disk.get(headKey(id));
      const head = text === null ? null : unwrapOrThrow(headSchema, text);
      if (head && head.summary.id !== id) throw new Failure('damaged');
      return head;
    },

    isPiece: (text) => unseal(packing.schema, text) !== null,

    *piecesOf(points) {
      for (let from = 0; from < points.length; from += PIECE_POINTS) {
        yield seal(packing.pack(points.slice(from, from + PIECE_POINTS)));
      }
    },

    async writeTrack(disk, id, rev, pieces) {
      const track = { rev, pieces: 0, bytes: 0 };
      for (const text of pieces) {
        await disk.set(pieceKey(id, rev, track.pieces++), text);
        track.bytes += text.length;
      }
      return track;
    },

    readPieces: (disk, head) => mapPieces(disk, head, (_, text) => text),
    readPoints: async (disk, head) => ([] as Point[]).concat(...(await mapPieces(disk, head, packing.unpack))),

    async sweep(disk, onlyId) {
      const ids = (await disk.list(headFolder)).filter((id) => id === (onlyId ?? id));
      const heads = new Map((await readHeads(disk, ids)).map((head, i) => [ids[i], head]));
      const leftovers = (await disk.list(pieceFolder)).filter((name) => {
        const [rev, , ...rest] = name.split('/');
        const id = rest.join('/');
        const head = heads.get(id);
        return head ? typeof head !== 'string' && head.track.rev !== rev : id === (onlyId ?? id);
      });
      await disk.remove(leftovers.map((name) => pieceFolder + name));
    },
  };
}
