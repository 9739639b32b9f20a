import { Failure } from '@/lib/failure';
import type { RidePoint, SessionSummary } from '@/lib/ride/session';
import type { Settings } from '@/lib/settings';
import type { StravaLink } from '@/lib/strava';
import type { RouteSummary, TrackPoint } from '@/lib/track/route';
import type { Outlook } from '@/lib/wind/outlook';
import { createArchive, type Archive } from './archive';
import { createDisk, takeTurns, type Disk } from './disk';
import { orUnreadable, UNREADABLE } from './envelope';
import { createForecastCache } from './forecastCache';
import { createJournal } from './journal';
import { rideRecords, routeRecords, settingsSlot, stravaLinkSlot, sweepLibrary } from './library';
import { createCacheSlot, createNote } from './note';
import { HEADS, PIECES } from './records';
import { outlooksSchema } from './schemas';
import { createShelf, type Stamps } from './shelf';
import { COMMITTED, withStaging } from './staging';
import type { ForecastCache, KeyValueStore, Note, RideJournal, Shelf } from './types';

export interface Storage {
  routes: Shelf<RouteSummary, TrackPoint>;
  rides: Shelf<SessionSummary, RidePoint>;
  journal: RideJournal;
  settings: Note<Settings>;
  stravaLink: Note<StravaLink>;
  /** By route id. It is only a cache: an unreadable value reads as null, and may be written over. */
  outlooks: Note<Record<string, Outlook>>;
  forecasts: ForecastCache;
  archive: Archive;
  /** Removes what interrupted writes have left behind. */
  sweep(): Promise<void>;
  /** Reads no track, so it leaves out those of unreadable records. */
  usedBytes(watch?: { signal?: AbortSignal }): Promise<number>;
  /** Removes everything, readable or not. If it fails, each record is whole or gone. */
  wipe(): Promise<void>;
}

interface Parts extends Stamps {
  store: KeyValueStore;
  /** Storages with different namespaces never see each other's data. */
  namespace: string;
}

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

async function empty(disk: Disk): Promise<void> {
  const keys = await disk.list('');
  // A head that is staged, or hidden by a staged one, must not outlive its pieces.
  await disk.remove(keys.filter((key) => key.startsWith(HEADS)));
  await disk.remove(keys.filter((key) => key === COMMITTED));
  await disk.remove(keys);
}

export function createStorage({ store, namespace, ...stamps }: Parts): Storage {
  const diskAt = (folder: string): Disk => createDisk(store, `${namespace}/${folder}`);
  // Each has its own queue, so that a ride never waits for a restore.
  const [journalTurns, plainTurns, cacheTurns] = ['journal/', 'library/', 'cache/'].map(diskAt).map(takeTurns);
  const libraryTurns = withStaging(plainTurns);

  const journal = createJournal(journalTurns, stamps, async (id) => {
    const head = await orUnreadable(libraryTurns((disk) => rideRecords.findHead(disk, id)));
    return head !== null && head !== UNREADABLE;
  });

  return {
    routes: createShelf(libraryTurns, routeRecords, stamps),
    rides: createShelf(libraryTurns, rideRecords, stamps),
    journal,
    settings: createNote(libraryTurns, settingsSlot),
    stravaLink: createNote(libraryTurns, stravaLinkSlot),
    outlooks: createNote(cacheTurns, createCacheSlot('outlooks', outlooksSchema)),
    forecasts: createForecastCache(cacheTurns),
    archive: createArchive(libraryTurns, stamps.newId),

    async sweep() {
      await libraryTurns(sweepLibrary);
      await journal.sweep();
    },

    async usedBytes({ signal } = {}) {
      const whole = diskAt('');
      const keys = (await whole.list('')).filter((key) => !key.startsWith(`library/${PIECES}`));
      const routes = await libraryTurns(routeRecords.heads);
      const rides = await libraryTurns(rideRecords.heads);
      if (signal?.aborted) throw new Failure('cancelled');
      const trackBytes = sum([...routes.heads, ...rides.heads].map((head) => head.track.bytes));
      return trackBytes + sum(await whole.map(keys, (text) => text?.length ?? 0));
    },

    async wipe() {
      // The journal goes first, or a ride that was saved from it could come back as an open one.
      for (const turns of [journalTurns, plainTurns, cacheTurns]) await turns(empty);
    },
  };
}
