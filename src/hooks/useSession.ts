import { useCallback } from 'react';
import { lacksWind, type Session } from '@/lib/ride/session';
import { t } from '@/locales/i18n';
import { completeWind } from '@/services/pastWind';
import { app } from '@/startup/app';
import { attempt, confirm } from '@/stores/overlays';
import { rideShelf, type Loadable } from '@/stores/shelves';
import { useLoad } from './useLoad';

export const useSession = (id: string): [Loadable<Session>, retry: () => void] =>
  useLoad(useCallback(() => app.storage.rides.load(id), [id]));

/** The ride, with the wind of its hours looked up if it was recorded without. Where that fails, the wind stays unknown. */
export function useCompletedSession(recorded: Session): { session: Session; isLookingUp: boolean } {
  const [completed] = useLoad(
    useCallback(async () => {
      const session = await completeWind(recorded, { forecasts: app.forecasts, rides: app.storage.rides });
      const { points: _points, ...summary } = session;
      if (session !== recorded) rideShelf.put(summary);
      return session;
    }, [recorded]),
  );
  return {
    session: completed.status === 'done' ? completed.value : recorded,
    isLookingUp: completed.status === 'loading' && lacksWind(recorded),
  };
}

/** True if the ride is gone. */
export async function removeSession(id: string): Promise<boolean> {
  const removed = await attempt(async () => {
    await app.storage.journal.close(id);
    await app.storage.rides.remove(id);
    rideShelf.drop(id);
    return true;
  });
  return removed ?? false;
}

export const deleteSession = async (id: string): Promise<boolean> =>
  (await confirm(t('common.delete'), { title: t('history.deleteTitle'), body: t('history.deleteBody') })) &&
  removeSession(id);
