import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { elapsedAt, SHORT_RIDE_M } from '@/lib/ride/machine';
import { SECOND_MS } from '@/lib/time';
import { t } from '@/locales/i18n';
import type { RideSnapshot } from '@/services/ride/snapshot';
import { app } from '@/startup/app';
import { ask, attempt } from '@/stores/overlays';
import { rideShelf } from '@/stores/shelves';
import { useNow } from './usePhone';

/** A component redraws only when what it selects changes. */
export const useRide = <Slice>(select: (snapshot: RideSnapshot) => Slice): Slice => useStore(app.ride.store, select);

/** Location is asked for, and watched, only while the Ride tab shows. */
export function useRideTab(): void {
  useFocusEffect(
    useCallback(() => {
      void attempt(() => app.ride.setShowing(true));
      return () => void attempt(() => app.ride.setShowing(false));
    }, []),
  );
}

/** How far along the route the rider is, in steps of `stepM`. */
export const useRouteAtM = (stepM: number): number =>
  useRide(({ state }) => Math.round((state.progress.atM ?? 0) / stepM) * stepM);

export function useElapsedMs(): number {
  const nowMs = useNow(SECOND_MS);
  return useRide(({ state }) => Math.floor(elapsedAt(state, nowMs) / SECOND_MS) * SECOND_MS);
}

/** Fixes come every second. After this long without one, the last speed is no longer the rider's. */
const SILENT_MS = 10 * SECOND_MS;

/** The speed to show, or why there is none. */
export function useSpeed(): number | 'noFix' | 'poorFix' {
  const nowMs = useNow(SECOND_MS);
  return useRide(({ state: { motion }, heardAtMs }) =>
    heardAtMs === null || nowMs - heardAtMs > SILENT_MS ? 'noFix' : (motion.speedMs ?? 'poorFix'),
  );
}

async function stop(): Promise<void> {
  await app.ride.pause();
  if (app.ride.store.getState().state.tally.distanceM < SHORT_RIDE_M) {
    const choice = await ask({
      title: t('ride.shortTitle'),
      body: t('ride.shortBody'),
      choices: [
        { value: 'discard', label: t('ride.discard'), tone: 'destructive' },
        { value: 'keep', label: t('ride.keep') },
      ],
    });
    if (choice === 'discard') await app.ride.discard();
    if (choice !== 'keep') return;
  }
  const session = await app.ride.finish();
  if (!session) return;
  rideShelf.put(session);
  router.navigate(`/session/${session.id}`);
}

export const rideActions = {
  record: (): Promise<void> => attempt(app.ride.record),
  pause: (): Promise<void> => attempt(app.ride.pause),
  stop: (): Promise<void> => attempt(stop),
  checkAccess: (): Promise<void> => attempt(() => app.ride.setShowing(true)),
  unfollow: (): void => app.ride.unfollow(),
  dismissAlert: (): void => app.ride.dismissAlert(),
  /** Null in a browser. */
  settingsOpener: (): (() => void) | null => app.locator.openSettings,
};
