import type { KeyValueStore } from '@/storage/types';

const MB = 1024 * 1024;
/** Android can write a larger value, but cannot read it back. */
const MAX_READ_BYTES = 2 * MB;
/** iOS keeps longer values in files of their own. */
const IOS_SHARED_LENGTH = 1024;

export interface PhoneStore extends KeyValueStore {
  data: Map<string, string>;
  /** Every key whose value was asked for, in order. */
  keysRead: string[];
  bytesWritten: number;
  /** The steps tried so far. Each key that is set or removed is a step of its own, as on iOS. */
  writes: number;
  /** Refuses the nth write from now, counted from 1, and takes the others. */
  refuseWrite(nth: number): void;
  /** Refuses the nth write from now and all that follow, as a full phone or a killed app would. */
  dieAtWrite(nth: number): void;
  /** Fails all reads, or those of the keys that match. */
  failReads(matches?: (key: string) => boolean): void;
  /** Ends all refusals and failures. */
  heal(): void;
}

interface Options {
  /** What the phone holds already. It is copied. */
  data?: Iterable<readonly [string, string]>;
  /** Android's cap, as the config plugin raises it. */
  capacityBytes?: number;
}

/** AsyncStorage in memory, with the limits of both Android and iOS. */
export function createPhoneStore({ data: initial = [], capacityBytes = 512 * MB }: Options = {}): PhoneStore {
  const data = new Map(initial);
  const sizeOf = (key: string, value = data.get(key)): number =>
    value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
  let usedBytes = [...data.keys()].reduce((total, key) => total + sizeOf(key), 0);
  let isRefused: (write: number) => boolean = () => false;
  let isUnreadable: (key: string) => boolean = () => false;

  function step(): void {
    if (isRefused(++store.writes)) throw new Error('The write was refused');
  }

  function read(key: string): string | null {
    store.keysRead.push(key);
    if (isUnreadable(key)) throw new Error('The read failed');
    if (sizeOf(key) > MAX_READ_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return data.get(key) ?? null;
  }

  function remove(key: string): void {
    usedBytes -= sizeOf(key);
    data.delete(key);
  }

  const store: PhoneStore = {
    data,
    keysRead: [],
    bytesWritten: 0,
    writes: 0,

    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)] as const),

    async getAllKeys() {
      if (isUnreadable('')) throw new Error('The read failed');
      return [...data.keys()];
    },

    async setItem(key, value) {
      // iOS deletes a value's own file before it writes the shorter value to the shared one.
      if ((data.get(key)?.length ?? 0) > IOS_SHARED_LENGTH && value.length <= IOS_SHARED_LENGTH) remove(key);
      step();
      const growth = sizeOf(key, value) - sizeOf(key);
      if (growth > 0 && usedBytes + growth > capacityBytes) throw new Error('database or disk is full');
      usedBytes += growth;
      store.bytesWritten += Buffer.byteLength(value);
      data.set(key, value);
    },

    async multiRemove(keys) {
      for (const key of keys) {
        step();
        remove(key);
      }
    },

    refuseWrite(nth) {
      const at = store.writes + nth;
      isRefused = (write) => write === at;
    },

    dieAtWrite(nth) {
      const at = store.writes + nth;
      isRefused = (write) => write >= at;
    },

    failReads(matches = () => true) {
      isUnreadable = matches;
    },

    heal() {
      isRefused = isUnreadable = () => false;
    },
  };
  return store;
}
