import { useEffect, useState, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '@/lib/time';
import { app } from '@/startup/app';

export const useOnline = (): boolean => useSyncExternalStore(app.online.subscribe, app.online.get);

/** The time, renewed every `everyMs` and whenever the app comes back on screen. */
export function useNow(everyMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(app.clock.now);
  useEffect(() => {
    const renew = (): void => void (app.foreground.get() && setNowMs(app.clock.now()));
    const stops = [app.system.every(everyMs, renew), app.foreground.subscribe(renew)];
    return () => stops.forEach((stop) => stop());
  }, [everyMs]);
  return nowMs;
}

/** Facts that are fixed when the app is built. */
export const useBuild = (): { isDemo: boolean; version: string; hasMapKey: boolean } => ({
  isDemo: app.isDemo,
  version: app.system.version,
  hasMapKey: app.system.hasMapKey,
});
