import { Failure } from '@/lib/failure';
import { finish } from '@/lib/job';
import type { StravaItem } from '@/lib/strava';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { buildRoute } from '@/lib/track/build';
import { encodeFields } from '../http';
import { cannedRoute } from '../routing/local';
import type { StravaClient, StravaTokens } from './types';

const HOME = { lat: 48.05, lon: 11.45 };

const RIDES = [
  { kind: 'route', id: '3300000000000000101', name: 'Lakes and back roads', km: 74, headingDeg: 200 },
  { kind: 'route', id: '3300000000000000102', name: 'Tuesday club loop', km: 42, headingDeg: 290 },
  { kind: 'route', id: '3300000000000000103', name: 'Foothills century', km: 104, headingDeg: 150 },
  { kind: 'activity', id: '16000000201', name: 'Morning Ride', km: 36, headingDeg: 250 },
  { kind: 'activity', id: '16000000202', name: 'Coffee ride', km: 58, headingDeg: 100 },
] as const;

const pointsOf = ({ km, headingDeg }: (typeof RIDES)[number]) =>
  cannedRoute({ start: HOME, targetM: km * 1000, shape: 'loop' }, headingDeg);

export function createLocalStrava({ now }: { now: () => number }): StravaClient {
  const tokens = (): StravaTokens => ({
    accessToken: 'local-access',
    refreshToken: 'local-refresh',
    expiresAtMs: now() + 6 * HOUR_MS,
  });

  function itemOf(ride: (typeof RIDES)[number], index: number): StravaItem {
    const { kind, id, name } = ride;
    const { distanceM, gainM } = finish(buildRoute(pointsOf(ride)));
    const startedAtMs = kind === 'activity' ? now() - (1 + 3 * index) * DAY_MS : null;
    return { kind, id, name, distanceM, gainM, startedAtMs, garminDevice: null };
  }

  return {
    // There is no page to show, so the address is already that of an approval.
    consentUrl: ({ redirectUrl, state }) => `${redirectUrl}?${encodeFields({ state, code: 'local' })}`,
    exchange: async () => ({ tokens: tokens(), athleteId: '1' }),
    refresh: async () => tokens(),
    revoke: async () => {},
    list: async (_access, kind, page) => ({
      items: page === 1 ? RIDES.filter((ride) => ride.kind === kind).map(itemOf) : [],
      more: false,
    }),
    async track(_access, { kind, id }) {
      const ride = RIDES.find((other) => other.kind === kind && other.id === id);
      if (!ride) throw new Failure('stravaNotFound');
      return { points: pointsOf(ride) };
    },
  };
}

/** A `ConsentBrowser` for the local client, in which the rider approves at once. */
export const localConsent = {
  redirectUrl: 'cyclingwind://localhost/strava',
  open: async (url: string): Promise<string | null> => url,
};
