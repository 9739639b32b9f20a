import type { StravaApplication, StravaItem, StravaKind } from '@/lib/strava';
import type { TrackPoint } from '@/lib/track/route';

export interface StravaTokens {
  accessToken: string;
  /** It may change with every refresh, and the old one dies at once. */
  refreshToken: string;
  expiresAtMs: number;
}

export interface StravaAccess {
  accessToken: string;
  athleteId: string;
}

export interface StravaPage {
  /** May be empty although there is more, since items without a track are left out. */
  items: StravaItem[];
  more: boolean;
}

export type StravaTrack = { gpx: string } | { points: TrackPoint[] };

/** Keeps no state. Every call throws a Failure; `stravaTokenRejected` asks for a refresh. */
export interface StravaClient {
  consentUrl(request: { clientId: string; redirectUrl: string; state: string }): string;
  exchange(application: StravaApplication, code: string): Promise<{ tokens: StravaTokens; athleteId: string }>;
  /** Throws `stravaReconnect` for a refresh token that is no longer valid. */
  refresh(application: StravaApplication, refreshToken: string): Promise<StravaTokens>;
  revoke(application: StravaApplication, token: string): Promise<void>;
  /** Pages count from 1. */
  list(access: StravaAccess, kind: StravaKind, page: number): Promise<StravaPage>;
  track(access: StravaAccess, item: Pick<StravaItem, 'kind' | 'id'>, signal?: AbortSignal): Promise<StravaTrack>;
}
