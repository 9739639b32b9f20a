import { z } from 'zod';
import type { Settings } from '@/lib/settings';
import { ifPossible, type Disk, type Turns } from './disk';
import { orUnreadable, UNREADABLE } from './envelope';
import { rideRecords, routeRecords, settingsSlot, sweepLibrary } from './library';
import type { Records } from './records';
import { rideSchema, routeSchema } from './schemas';
import type { StagingDisk } from './staging';

export const labelSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('routes'), savedAtMs: z.number(), summary: routeSchema }),
  z.object({ kind: z.literal('rides'), savedAtMs: z.number(), summary: rideSchema }),
]);

type Label = z.infer<typeof labelSchema>;
type Kind = Label['kind'];

/** A record on its way to or from a backup, its track still packed. */
export interface Parcel {
  label: Label;
  pieces: string[];
}

type Counts = Record<Kind, number>;

/** The library as a whole, one record in memory at a time. */
export interface Archive {
  /** Hands over each readable record, and counts the others as skipped. */
  read(take: (parcel: Parcel, share: number) => Promise<void>): Promise<Exported>;
  /** Merges all that `feed` adds and the settings that it returns, or nothing if anything throws. */
  merge(feed: (add: (parcel: Parcel) => Promise<void>) => Promise<Settings | null>): Promise<Counts & { kept: number }>;
}

interface Exported extends Counts {
  settings: Settings | null;
  skipped: number;
}

const RECORDS: Record<Kind, Records<Label['summary'], unknown>> = { routes: routeRecords, rides: rideRecords };

export const isPieceOf = (kind: Kind, text: string): boolean => RECORDS[kind].isPiece(text);

async function parcelOf(disk: Disk, kind: Kind, id: string): Promise<Parcel | null> {
  const head = await RECORDS[kind].findHead(disk, id);
  return head && { label: labelSchema.parse({ kind, ...head }), pieces: await RECORDS[kind].readPieces(disk, head) };
}

export const createArchive = (turns: Turns<StagingDisk>, newId: () => string): Archive => ({
  async read(take) {
    const result: Exported = { routes: 0, rides: 0, skipped: 0, settings: null };
    const wanted: [Kind, string][] = [];
    for (const kind of ['routes', 'rides'] as const) {
      const { heads, unreadable } = await turns(RECORDS[kind].heads);
      for (const { summary } of heads) wanted.push([kind, summary.id]);
      result.skipped += unreadable.length;
    }
    for (const [index, [kind, id]] of wanted.entries()) {
      const parcel = await orUnreadable(turns((disk) => parcelOf(disk, kind, id)));
      if (parcel === UNREADABLE) result.skipped++;
      else if (parcel) {
        await take(parcel, (index + 1) / wanted.length);
        result[kind]++;
      }
    }
    const settings = await orUnreadable(turns(settingsSlot.read));
    return settings === UNREADABLE ? { ...result, skipped: result.skipped + 1 } : { ...result, settings };
  },

  merge: (feed) =>
    turns(async (disk) => {
      const result = { routes: 0, rides: 0, kept: 0 };
      const values = new Map<string, string>();
      const settings = await feed(async ({ label: { kind, savedAtMs, summary }, pieces }) => {
        const records = RECORDS[kind];
        const own = await orUnreadable(records.findHead(disk, summary.id));
        if (own === UNREADABLE || (own && own.savedAtMs >= savedAtMs)) return void result.kept++;
        const track = await records.writeTrack(disk, summary.id, newId(), pieces);
        values.set(records.headKey(summary.id), records.headText({ savedAtMs, summary, track }));
        result[kind]++;
      });
      if (settings && (await orUnreadable(settingsSlot.read(disk))) !== UNREADABLE) {
        values.set(settingsSlot.key, settingsSlot.textOf(settings));
      }
      await disk.commit(values);
      return result;
    }).finally(() => ifPossible(turns(sweepLibrary))),
});
