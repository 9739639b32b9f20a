import { toFix, type Fix } from '@/lib/ride/fix';
import type { LocationAccess, Locator } from './types';

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};
const PRECISE = { enableHighAccuracy: true };
const GIVE_UP_MS = 20_000;

/** A browser has no background location: it records for as long as the page is open. */
export function createLocator(): Locator {
  let receive: (fixes: Fix[]) => Promise<void> = async () => {};
  let watchId: number | null = null;
  /** Safari goes on answering "prompt" after the rider has answered. */
  let answered: LocationAccess = 'undetermined';

  const current = (): Promise<Fix> =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition((position) => resolve(toFix(position)), reject, {
        ...PRECISE,
        timeout: GIVE_UP_MS,
      }),
    );

  async function access(): Promise<LocationAccess> {
    const known = ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];
    return known === 'undetermined' ? answered : known;
  }

  return {
    access,
    async requestAccess() {
      if ((await access()) === 'undetermined') {
        answered = await current().then(
          () => 'granted',
          (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        );
      }
      return access();
    },
    async setMode(mode) {
      if (mode !== 'off') {
        watchId ??= navigator.geolocation.watchPosition((position) => void receive([toFix(position)]), null, PRECISE);
      } else if (watchId !== null) {
        navigator.geolocation.clearWatch(watchId);
        watchId = null;
      }
    },
    onFixes: (receiver) => void (receive = receiver),
    current,
    openSettings: null,
  };
}
