import { Failure } from '@/lib/failure';
import { ifPossible, type Disk, type Turns } from './disk';
import type { Head, Records } from './records';
import type { Shelf } from './types';

export interface Stamps {
  newId(): string;
  now(): number;
}

export function createShelf<Summary extends { id: string }, Point>(
  turns: Turns,
  records: Records<Summary, Point>,
  { newId, now }: Stamps,
): Shelf<Summary, Point> {
  /** Later than the change before it, even if the clock was set back. */
  const after = (old: Head<Summary> | null): number => Math.max(now(), old ? old.savedAtMs + 1 : 0);

  async function headOf(disk: Disk, id: string): Promise<Head<Summary>> {
    const head = await records.findHead(disk, id);
    if (!head) throw new Failure('missing');
    return head;
  }

  async function commit(disk: Disk, head: Head<Summary>): Promise<Summary> {
    await disk.set(records.headKey(head.summary.id), records.headText(head));
    return head.summary;
  }

  return {
    list: () =>
      turns(async (disk) => {
        const { heads, unreadable } = await records.heads(disk);
        return { summaries: heads.map((head) => head.summary), unreadable };
      }),

    load: (id) =>
      turns(async (disk) => {
        const head = await headOf(disk, id);
        return { ...head.summary, points: await records.readPoints(disk, head) };
      }),

    save: ({ points, ...rest }) =>
      turns(async (disk) => {
        const summary = rest as object as Summary;
        const old = await records.findHead(disk, summary.id);
        let isTidy = false;
        try {
          const track = await records.writeTrack(disk, summary.id, newId(), records.piecesOf(points));
          await commit(disk, { savedAtMs: after(old), summary, track });
          isTidy = !old;
          return summary;
        } finally {
          if (!isTidy) await ifPossible(records.sweep(disk, summary.id));
        }
      }),

    update: (id, change) =>
      turns(async (disk) => {
        const old = await headOf(disk, id);
        return commit(disk, { savedAtMs: after(old), summary: { ...change(old.summary), id }, track: old.track });
      }),

    remove: (id) =>
      turns(async (disk) => {
        await disk.remove([records.headKey(id)]);
        await ifPossible(records.sweep(disk, id));
      }),
  };
}
