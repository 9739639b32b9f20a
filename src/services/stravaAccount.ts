import { Mutex } from 'async-mutex';
import type { StravaAccess, StravaClient, StravaTokens } from '@/api/strava/types';
import type { Clock } from '@/device/types';
import { codeOf, Failure, type FailureCode } from '@/lib/failure';
import type { StravaApplication, StravaLink } from '@/lib/strava';
import { MINUTE_MS } from '@/lib/time';
import type { Note } from '@/storage/types';
import type { StravaSecrets } from './stravaSecrets';

/** A token that is about to expire could do so on the way. */
const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;
/** None of these says anything about the token. A bad reply is what a hotel's sign-in page gives. */
const PASSING: (FailureCode | null)[] = ['unreachable', 'busy', 'stravaRateLimit', 'badReply'];
const APPLICATION_REFUSED: (FailureCode | null)[] = ['stravaBadApplication', 'stravaFull', 'stravaInactive'];
/** Stands for a link that cannot be read. Connecting again replaces it. */
const UNREADABLE_LINK: StravaLink = { athleteId: '', connected: false, tokenExpiresAt: '' };

export type LinkStatus = 'notConnected' | 'reconnect' | 'connected';

/** Keeps the link and its tokens in step. */
export interface StravaAccount {
  /** The one that last worked, or else the build's. */
  application(): Promise<StravaApplication | null>;
  /** Also clears tokens that have no link, and ends a link that has no tokens. */
  status(): Promise<LinkStatus>;
  open(application: StravaApplication, code: string): Promise<void>;
  /** Runs `call` with a valid token, and once more with a new one if Strava rejects it. */
  use<Result>(call: (access: StravaAccess) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface AccountParts {
  client: StravaClient;
  link: Note<StravaLink>;
  builtIn: StravaApplication | null;
  clock: Clock;
}

export function createStravaAccount(parts: AccountParts, secrets: StravaSecrets): StravaAccount {
  const { client, link, builtIn, clock } = parts;
  // Two refreshes at once would kill each other's token, and one that outlasted a disconnect would undo it.
  const turn = new Mutex();

  const application = async () => (await secrets.application.read()) ?? builtIn;

  const linkFor = (athleteId: string, { expiresAtMs }: StravaTokens): StravaLink => ({
    athleteId,
    connected: true,
    tokenExpiresAt: new Date(expiresAtMs).toISOString(),
  });

  async function markDisconnected(linked: StravaLink): Promise<void> {
    await secrets.tokens.remove();
    // Should this fail, the missing tokens say the same.
    await link.write({ ...linked, connected: false }).catch(() => {});
  }

  /** On iOS tokens outlive an uninstall, and in a browser the link outlives them. */
  async function reconcile() {
    const linked = await link.read().catch((error: unknown) => {
      if (codeOf(error) === 'readFailed') throw error;
      return UNREADABLE_LINK;
    });
    const tokens = await secrets.tokens.read();
    if (linked?.connected && tokens) return { status: 'connected', linked, tokens } as const;
    if (linked?.connected) await markDisconnected(linked);
    else if (tokens) await secrets.tokens.remove();
    return { status: linked ? 'reconnect' : 'notConnected' } as const;
  }

  async function refresh(linked: StravaLink, { refreshToken }: StravaTokens): Promise<StravaTokens> {
    const own = await application();
    const asking = own ? client.refresh(own, refreshToken) : Promise.reject(new Failure('stravaReconnect'));
    const tokens = await asking.catch(async (error: unknown) => {
      if (codeOf(error) === 'stravaBadApplication') await secrets.application.remove();
      if (!PASSING.includes(codeOf(error))) await markDisconnected(linked);
      throw error;
    });
    await secrets.tokens.write(tokens);
    // The link only repeats the expiry, so a full phone need not stop the call.
    await link.write(linkFor(linked.athleteId, tokens)).catch(() => {});
    return tokens;
  }

  const access = (rejected?: StravaAccess): Promise<StravaAccess> =>
    turn.runExclusive(async () => {
      const { linked, tokens } = await reconcile();
      if (!linked) throw new Failure('stravaReconnect');
      const isGood =
        tokens.accessToken !== rejected?.accessToken && clock.now() < tokens.expiresAtMs - EXPIRY_MARGIN_MS;
      const { accessToken } = isGood ? tokens : await refresh(linked, tokens);
      return { accessToken, athleteId: linked.athleteId };
    });

  const giveUpOn = ({ accessToken }: StravaAccess): Promise<void> =>
    turn.runExclusive(async () => {
      const { linked, tokens } = await reconcile();
      if (linked && tokens.accessToken === accessToken) await markDisconnected(linked);
    });

  return {
    application,

    status: () => turn.runExclusive(async () => (await reconcile()).status),

    open: (used, code) =>
      turn.runExclusive(async () => {
        const { tokens, athleteId } = await client.exchange(used, code).catch(async (error: unknown) => {
          if (APPLICATION_REFUSED.includes(codeOf(error))) await secrets.application.remove();
          throw error;
        });
        await secrets.tokens.write(tokens);
        if (used.clientSecret !== builtIn?.clientSecret) await secrets.application.write(used);
        // An unreadable link cannot be written over.
        await link.remove();
        await link.write(linkFor(athleteId, tokens));
      }),

    async use(call) {
      let rejected: StravaAccess | undefined;
      for (;;) {
        const tried = await access(rejected);
        try {
          return await call(tried);
        } catch (error) {
          if (codeOf(error) !== 'stravaTokenRejected') throw error;
        }
        if (rejected) {
          await giveUpOn(tried);
          throw new Failure('stravaReconnect');
        }
        rejected = tried;
      }
    },

    close: () =>
      turn.runExclusive(async () => {
        const [own, tokens] = await Promise.all([application(), secrets.tokens.read()]).catch(() => [null, null]);
        const revoking = own && tokens && client.revoke(own, tokens.refreshToken).catch(() => {});
        await Promise.all([secrets.tokens.remove(), link.remove(), revoking]);
      }),
  };
}
