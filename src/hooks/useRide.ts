import { router, useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { elapsedAt, SHORT_RIDE_M } from '@/lib/ride/machine';
import { SECOND_MS } from '@/lib/time';
import { t } from '@/locales/i18n';
import type { RideSnapshot } from '@/services/ride/snapshot';
import { app } from '@/startup/app';
import { ask, attempt } from '@/stores/overlays';
import { rideShelf } from '@/stores/shelves';
import { useNow } from './usePhone';

function watchWhileOnScreen(onChange: () => void): () => void {
  const stops = [
    app.ride.store.subscribe(() => app.foreground.get() && onChange()),
    app.foreground.subscribe(onChange),
  ];
  return () => stops.forEach((stop) => stop());
}

/** A component redraws only when what it selects changes, and not at all behind the lock screen. */
export const useRide = <Slice>(select: (snapshot: RideSnapshot) => Slice): Slice =>
  useSyncExternalStore(watchWhileOnScreen, () => select(app.ride.store.getState()));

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

/** Start and Pause share a button. It stays busy this long, or a double tap would undo itself. */
const DOUBLE_TAP_MS = 300;

async function toggle(change: () => Promise<void>): Promise<void> {
  await Promise.all([attempt(change), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
}

export const rideActions = {
  record: (): Promise<void> => toggle(app.ride.record),
  pause: (): Promise<void> => toggle(app.ride.pause),
  stop: (): Promise<void> => attempt(stop),
  checkAccess: (): Promise<void> => attempt(() => app.ride.setShowing(true)),
  unfollow: (): void => app.ride.unfollow(),
  dismissAlert: (): void => app.ride.dismissAlert(),
  /** Null in a browser. */
  settingsOpener: (): (() => void) | null => app.locator.openSettings,
};
