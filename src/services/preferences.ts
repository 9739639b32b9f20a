import { createStore, type StoreApi } from 'zustand/vanilla';
import { codeOf } from '@/lib/failure';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import type { Note, Unreadable } from '@/storage/types';

export interface PreferencesSnapshot {
  settings: Settings;
  /** Why the defaults stand in for the saved settings. */
  unreadable: Unreadable['why'] | null;
}

export interface Preferences {
  store: StoreApi<PreferencesSnapshot>;
  load(): Promise<void>;
  /** Takes effect at once. Throws if it cannot be saved. */
  change(patch: Partial<Settings>): Promise<void>;
  reset(): Promise<void>;
}

export function createPreferences(note: Note<Settings>): Preferences {
  const store = createStore<PreferencesSnapshot>(() => ({ settings: DEFAULT_SETTINGS, unreadable: null }));
  let isLoaded = false;

  async function load(): Promise<void> {
    try {
      store.setState({ settings: (await note.read()) ?? DEFAULT_SETTINGS, unreadable: null });
    } catch (error) {
      const code = codeOf(error);
      if (code !== 'damaged' && code !== 'newerFormat') throw error;
      store.setState({ unreadable: code });
    }
    isLoaded = true;
  }

  return {
    store,
    load,
    async change(patch) {
      // After a failed read, writing the defaults would wipe what the rider had set.
      if (!isLoaded) await load();
      store.setState(({ settings }) => ({ settings: { ...settings, ...patch } }));
      await note.write(store.getState().settings);
    },
    reset: () => note.remove().then(load),
  };
}
