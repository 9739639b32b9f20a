import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { failAs } from '@/lib/failure';
import { t } from '@/locales/i18n';
import { app } from '@/startup/app';
import { loadStores } from '@/stores/boot';
import { attempt, confirm, during, showDone } from '@/stores/overlays';
import type { Unreadable } from '@/stores/shelves';
import { useLoad } from './useLoad';

const counted = ({ routes, rides }: { routes: number; rides: number }): { routes: string; rides: string } => ({
  routes: t('settings.routes', { count: routes }),
  rides: t('settings.rides', { count: rides }),
});

async function backUp(): Promise<void> {
  const { skipped, ...counts } = await during(t('settings.backingUp'), app.backup.export);
  showDone({
    title: t('settings.backedUp', counted(counts)),
    detail: skipped > 0 ? t('settings.backupSkipped', { skipped }) : undefined,
  });
}

async function restore(): Promise<void> {
  const [file] = await failAs('fileUnavailable', () => app.files.pick({ multiple: false }));
  if (!file) return;
  const { kept, ...counts } = await during(t('settings.restoring'), (watch) => app.backup.restore(file, watch)).finally(
    file.release,
  );
  await loadStores();
  showDone({
    title: t('settings.restored', counted(counts)),
    detail: kept > 0 ? t('settings.restoreKept', { kept }) : undefined,
  });
}

async function deleteEverything(): Promise<void> {
  const word = t('settings.wipeWord');
  const question = {
    title: t('settings.wipe'),
    body: t('settings.wipeBody'),
    typed: { word, label: t('settings.wipeLabel', { word }) },
  };
  if (!(await confirm(t('common.delete'), question))) return;
  await app.deleteEverything().finally(loadStores);
  showDone({ title: t('settings.wiped') });
}

interface Data {
  /** Null until it has been measured. */
  usedBytes: number | null;
  backUp: () => Promise<void>;
  restore: () => Promise<void>;
  deleteEverything: () => Promise<void>;
}

export function useData(): Data {
  const isFocused = useIsFocused();
  const [used, measure] = useLoad(
    useCallback(async (signal: AbortSignal) => (isFocused ? app.storage.usedBytes({ signal }) : null), [isFocused]),
  );
  return {
    usedBytes: used.status === 'done' ? used.value : null,
    backUp: () => attempt(backUp),
    restore: () => attempt(restore).finally(measure),
    deleteEverything: () => attempt(deleteEverything).finally(measure),
  };
}

export const useUnreadableSettings = (): Unreadable['why'] | null =>
  useStore(app.preferences.store, ({ unreadable }) => unreadable);

export const resetSettings = (): Promise<void> => attempt(app.preferences.reset);
