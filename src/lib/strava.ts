/** Who is connected. The tokens are in secure storage. */
export interface StravaLink {
  athleteId: string;
  connected: boolean;
  tokenExpiresAt: string;
}

/** The rider's own Strava API application. */
export interface StravaApplication {
  clientId: string;
  clientSecret: string;
}

export type StravaKind = 'route' | 'activity';

/** A route or an activity that has a track. */
export interface StravaItem {
  kind: StravaKind;
  /** Route ids exceed 2^53, so ids are text. */
  id: string;
  name: string;
  distanceM: number;
  gainM: number;
  /** Activities only. */
  startedAtMs: number | null;
  /** Recorded on a Garmin device, which Strava asks to be credited. */
  garminDevice: string | null;
}

export const stravaRef = ({ kind, id }: Pick<StravaItem, 'kind' | 'id'>): string => `strava:${kind}:${id}`;
