import type { StravaPage, StravaTrack } from '@/api/strava/types';
import { Failure } from '@/lib/failure';
import { readRoute } from '@/lib/formats/readRoute';
import type { Job } from '@/lib/job';
import type { StravaApplication, StravaItem, StravaKind } from '@/lib/strava';
import { buildRoute, type RouteDraft } from '@/lib/track/build';
import type { SecretStore } from '@/storage/types';
import { runJob, type Watch } from './runJob';
import { createStravaAccount, type AccountParts, type LinkStatus } from './stravaAccount';
import { createStravaConsent, type ConsentParts } from './stravaConsent';
import { createStravaSecrets } from './stravaSecrets';

export interface Strava {
  /** Also clears tokens that have no link, and ends a link that has no tokens. */
  status(): Promise<'needsApplication' | LinkStatus>;
  /** For the next `connect`, which keeps it only if it works. */
  setApplication(application: StravaApplication): Promise<void>;
  /** False if the rider cancels or refuses, which stores nothing. */
  connect(): Promise<boolean>;
  /** Whether the redirect connected the rider. It may arrive twice, or start the app. */
  handleRedirect(url: string): Promise<boolean>;
  /** Pages count from 1. */
  list(kind: StravaKind, page: number): Promise<StravaPage>;
  track(item: StravaItem, watch?: Watch): Promise<RouteDraft>;
  /** Clears the tokens and the link, whether or not Strava can be told. */
  disconnect(): Promise<void>;
  /** Disconnects, and clears the rider's application too. */
  forget(): Promise<void>;
}

function* draftOf(track: StravaTrack): Job<RouteDraft> {
  if ('gpx' in track) return (yield* readRoute(new TextEncoder().encode(track.gpx))).draft;
  const draft = track.points.length < 2 ? null : yield* buildRoute(track.points);
  if (!draft?.distanceM) throw new Failure('stravaNotFound');
  return draft;
}

export function createStrava(parts: AccountParts & ConsentParts & { secrets: SecretStore }): Strava {
  const { client } = parts;
  const secrets = createStravaSecrets(parts.secrets);
  const account = createStravaAccount(parts, secrets);
  const consent = createStravaConsent(parts, account, secrets.pending);
  /** Strava answers a mistyped ID with an error page and no redirect. Were it kept, the rider could not correct it. */
  let untried: StravaApplication | null = null;

  const application = async () => untried ?? (await account.application());
  const disconnect = () => consent.withdraw().finally(account.close);

  return {
    async status() {
      const status = await account.status();
      return status === 'connected' || (await application()) ? status : 'needsApplication';
    },

    async setApplication({ clientId, clientSecret }) {
      untried = { clientId: clientId.trim(), clientSecret: clientSecret.trim() };
    },

    async connect() {
      const chosen = await application();
      if (!chosen) throw new Failure('stravaBadApplication');
      return consent.ask(chosen).finally(() => (untried = null));
    },

    handleRedirect: consent.handleRedirect,

    list: (kind, page) => account.use((access) => client.list(access, kind, page)),

    async track(item, watch) {
      const track = await account.use((access) => client.track(access, item, watch?.signal));
      return runJob(draftOf(track), watch);
    },

    disconnect,

    async forget() {
      untried = null;
      await disconnect().finally(secrets.application.remove);
    },
  };
}
