import { Mutex } from 'async-mutex';
import { failAs, Failure } from '@/lib/failure';
import type { KeyValueStore } from './types';

/** Far below the 2 MB that Android can read back. */
export const MAX_VALUE_LENGTH = 256_000;
/** iOS gives a longer value a file of its own. All shorter ones share one file, which each change rewrites whole. */
const IOS_SHARED_LENGTH = 1024;
/** Keeps each reply from the native side small enough to handle within a frame or two. */
const KEYS_PER_READ = 100;

/** The values under one prefix of the store. Every method throws a Failure. */
export interface Disk {
  /** The keys that start with `folder`, without it. */
  list(folder: string): Promise<string[]>;
  get(key: string): Promise<string | null>;
  /** Reads in batches, and keeps only what `read` makes of each value. */
  map<T>(keys: readonly string[], read: (text: string | null, index: number) => T): Promise<T[]>;
  /** Atomic. */
  set(key: string, text: string): Promise<void>;
  /** Not atomic: any of the keys may be left. */
  remove(keys: readonly string[]): Promise<void>;
}

/** Gives `work` a disk to itself, after all work that came before. */
export type Turns<D = Disk> = <T>(work: (disk: D) => Promise<T>) => Promise<T>;

/** Pads JSON so that iOS keeps it in a file of its own. */
export const inOwnFile = (json: string): string => json.padEnd(IOS_SHARED_LENGTH + 1);

export function createDisk(store: KeyValueStore, prefix: string): Disk {
  const full = (key: string): string => prefix + key;
  const get: Disk['get'] = (key) => failAs('readFailed', () => store.getItem(full(key)));

  return {
    get,

    async list(folder) {
      const start = full(folder);
      const keys = await failAs('readFailed', () => store.getAllKeys());
      return keys.filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
    },

    async map(keys, read) {
      const results = [];
      for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
        const batch = keys.slice(from, from + KEYS_PER_READ).map(full);
        const texts = new Map(await failAs('readFailed', () => store.multiGet(batch)));
        results.push(...batch.map((key, i) => read(texts.get(key) ?? null, from + i)));
      }
      return results;
    },

    async set(key, text) {
      if (text.length > MAX_VALUE_LENGTH) throw new Failure('saveFailed');
      // To move a value into the shared file, iOS deletes it first. So one that has its own file stays there.
      const wouldMove = text.length <= IOS_SHARED_LENGTH && ((await get(key))?.length ?? 0) > IOS_SHARED_LENGTH;
      await failAs('saveFailed', () => store.setItem(full(key), wouldMove ? inOwnFile(text) : text));
    },

    async remove(keys) {
      if (keys.length > 0) await failAs('saveFailed', () => store.multiRemove(keys.map(full)));
    },
  };
}

export function takeTurns(disk: Disk): Turns {
  const mutex = new Mutex();
  return (work) => mutex.runExclusive(() => work(disk));
}

/** For tidying whose failure harms nothing, since the next sweep does it again. */
export const ifPossible = (tidying: Promise<unknown>): Promise<unknown> => tidying.catch(() => {});
