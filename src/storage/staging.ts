import { Failure } from '@/lib/failure';
import { ifPossible, type Disk, type Turns } from './disk';

const STAGED = 'staged/';
/** While this key exists, each staged value counts in place of the one under its own key. */
export const COMMITTED = 'committed';

export interface StagingDisk extends Disk {
  /** Sets all the values or none. */
  commit(values: ReadonlyMap<string, string>): Promise<void>;
  /** Removes values that were staged and never committed. */
  sweep(): Promise<void>;
}

async function moveIntoPlace(disk: Disk): Promise<void> {
  for (const key of await disk.list(STAGED)) {
    const text = await disk.get(STAGED + key);
    if (text !== null) await disk.set(key, text);
    await disk.remove([STAGED + key]);
  }
  await disk.remove([COMMITTED]);
}

/** The disk as it will be once the `staged` keys are in place, for a phone that is too full to move them yet. */
function overlay(disk: Disk, staged: ReadonlySet<string>): StagingDisk {
  const placeOf = (key: string): string => (staged.has(key) ? STAGED + key : key);
  return {
    async list(folder) {
      const [placed, waiting] = await Promise.all([disk.list(folder), disk.list(STAGED + folder)]);
      return [...new Set([...placed, ...waiting])];
    },
    get: (key) => disk.get(placeOf(key)),
    map: (keys, read) => disk.map(keys.map(placeOf), read),
    set: (key, text) => disk.set(placeOf(key), text),
    async remove(keys) {
      await disk.remove(keys);
      await disk.remove(keys.filter((key) => staged.has(key)).map(placeOf));
    },
    commit: () => Promise.reject(new Failure('saveFailed')),
    sweep: async () => {},
  };
}

async function open(disk: Disk): Promise<StagingDisk> {
  if ((await disk.get(COMMITTED)) === null) return settled(disk);
  try {
    await moveIntoPlace(disk);
    return settled(disk);
  } catch {
    return overlay(disk, new Set(await disk.list(STAGED)));
  }
}

function settled(disk: Disk): StagingDisk {
  const sweep = async (): Promise<void> => disk.remove((await disk.list(STAGED)).map((key) => STAGED + key));
  return {
    ...disk,
    sweep,
    async commit(values) {
      await sweep();
      for (const [key, text] of values) await disk.set(STAGED + key, text);
      await disk.set(COMMITTED, 'true');
      await ifPossible(moveIntoPlace(disk));
    },
  };
}

/** Adds changes of many keys at once. `commit` must be the last thing done in its turn. */
export const withStaging =
  (turns: Turns): Turns<StagingDisk> =>
  (work) =>
    turns(async (disk) => work(await open(disk)));
