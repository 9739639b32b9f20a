import { z } from 'zod';
import { Failure } from '@/lib/failure';
import type { RidePoint } from '@/lib/ride/session';
import type { Route } from '@/lib/track/route';
import { ridePacking, trackPacking } from './columns';
import { ifPossible, inOwnFile, type Disk, type Turns } from './disk';
import { orUnreadable, seal, UNREADABLE, unseal } from './envelope';
import { createRecords, PIECE_POINTS } from './records';
import { checkpointSchema, rideStartSchema, routeSchema } from './schemas';
import { createShelf, type Stamps } from './shelf';
import type { Checkpoint, RideJournal } from './types';

const PAGES = 'page1/';
/** A minute of riding: the most that is written again at each save, or lost with a damaged page. */
const PAGE_POINTS = 60;

const pageSchema = z.object({ checkpoint: checkpointSchema, points: ridePacking.schema });
const openSchema = rideStartSchema.extend({ route: routeSchema.nullable() });
/** An open ride is a record whose track is the copy of its route. */
const records = createRecords('open', openSchema, trackPacking);

/** The page that the next write fills, and the index of its first point. */
interface Cursor {
  id: string;
  page: number;
  from: number;
}

export interface Journal extends RideJournal {
  sweep(): Promise<void>;
}

const pageKey = ({ id, page }: Pick<Cursor, 'id' | 'page'>): string => `${PAGES}${page}/${id}`;

const listPages = async (disk: Disk): Promise<Pick<Cursor, 'id' | 'page'>[]> =>
  (await disk.list(PAGES)).map((name) => ({ id: name.slice(name.indexOf('/') + 1), page: parseInt(name, 10) }));

async function replay(disk: Disk, id: string): Promise<[RidePoint[], Checkpoint | null, Cursor]> {
  const pages = (await listPages(disk)).filter((page) => page.id === id).sort((a, b) => a.page - b.page);
  const found = await disk.map(pages.map(pageKey), (text) => unseal(pageSchema, text));
  const intact = found.filter((page) => page !== null);
  const points = intact.flatMap((page) => ridePacking.unpack(page.points));
  const cursor = { id, page: (pages.at(-1)?.page ?? -1) + 1, from: points.length };
  return [points, intact.at(-1)?.checkpoint ?? null, cursor];
}

async function sweepPages(disk: Disk): Promise<void> {
  const { heads, unreadable } = await records.heads(disk);
  const open = new Set([...heads.map((head) => head.summary), ...unreadable].map(({ id }) => id));
  await disk.remove((await listPages(disk)).filter(({ id }) => !open.has(id)).map(pageKey));
}

export function createJournal(turns: Turns, stamps: Stamps, isSaved: (id: string) => Promise<boolean>): Journal {
  const shelf = createShelf(turns, records, stamps);
  let cursor: Cursor | null = null;

  async function close(id: string): Promise<void> {
    await shelf.remove(id);
    await ifPossible(turns(sweepPages));
  }

  /** A ride whose copy of its route is damaged goes on as a free ride. */
  async function routeOf(id: string): Promise<Route | null> {
    const open = await orUnreadable(shelf.load(id));
    return open !== UNREADABLE && open.route ? { ...open.route, points: open.points } : null;
  }

  return {
    close,
    unreadable: async () => (await shelf.list()).unreadable,

    async open({ start, route }) {
      await shelf.save({ ...start, route, points: route?.points ?? [] });
      cursor = null;
    },

    write(id, points, checkpoint) {
      // The list may grow while this waits, and the checkpoint belongs to the points that are there now.
      const count = points.length;
      return turns(async (disk) => {
        if ((await disk.get(records.headKey(id))) === null) throw new Failure('missing');
        if (!checkpointSchema.safeParse(checkpoint).success) throw new Failure('saveFailed');
        let at = cursor?.id === id ? cursor : (await replay(disk, id))[2];
        let to;
        do {
          cursor = at;
          to = Math.min(count, at.from + PIECE_POINTS);
          const page = { checkpoint, points: ridePacking.pack(points.slice(at.from, to)) };
          await disk.set(pageKey(at), inOwnFile(seal(page)));
          if (to - at.from >= PAGE_POINTS) cursor = at = { id, page: at.page + 1, from: to };
        } while (to < count);
      });
    },

    async recover() {
      const { summaries } = await shelf.list();
      summaries.sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
      for (const { route: summary, ...start } of summaries) {
        if (await isSaved(start.id)) {
          await ifPossible(close(start.id));
          continue;
        }
        const route = summary && (await routeOf(start.id));
        return turns(async (disk) => {
          const [points, checkpoint, next] = await replay(disk, start.id);
          cursor = next;
          return { start, route, points, checkpoint };
        });
      }
      return null;
    },

    sweep: () =>
      turns(async (disk) => {
        await records.sweep(disk);
        await sweepPages(disk);
      }),
  };
}
