import type { StravaClient } from '@/api/strava/types';
import type { ConsentBrowser } from '@/device/types';
import type { StravaApplication } from '@/lib/strava';
import type { Note } from '@/storage/types';
import type { StravaAccount } from './stravaAccount';
import type { PendingConsent } from './stravaSecrets';

export interface StravaConsent {
  /** Shows the consent page. False if the rider closes it or refuses. */
  ask(application: StravaApplication): Promise<boolean>;
  handleRedirect(url: string): Promise<boolean>;
  /** No page that was opened before can connect after this. */
  withdraw(): Promise<void>;
}

export interface ConsentParts {
  client: StravaClient;
  consent: ConsentBrowser;
  newId: () => string;
}

/** Strava's codes and our states hold only characters that need no escape. */
const fieldOf = (url: string, name: string): string | undefined => new RegExp(`[?&]${name}=([^&#]+)`).exec(url)?.[1];

export function createStravaConsent(
  { client, consent, newId }: ConsentParts,
  account: Pick<StravaAccount, 'open'>,
  // It is stored because the system may end the app during consent, and the redirect then starts it afresh.
  stored: Note<PendingConsent>,
): StravaConsent {
  /** It outlasts the sheet: Android may report that closed, and deliver the redirect after all. */
  let lastAsked: PendingConsent | null = null;
  /** By state. Android gives a redirect to both the sheet and the router, and a code works only once. */
  const answers = new Map<string, Promise<boolean>>();

  async function answer(state: string, code: string | undefined): Promise<boolean> {
    const pending = lastAsked ?? (await stored.read());
    if (pending?.state !== state) return false;
    await stored.remove();
    if (code) await account.open(pending.application, code);
    return code !== undefined;
  }

  function handleRedirect(url: string): Promise<boolean> {
    const state = fieldOf(url, 'state') ?? '';
    const result = answers.get(state) ?? answer(state, fieldOf(url, 'code'));
    answers.set(state, result);
    return result;
  }

  return {
    handleRedirect,

    async ask(application) {
      const state = newId();
      lastAsked = { state, application };
      await stored.write(lastAsked);
      const page = client.consentUrl({ clientId: application.clientId, redirectUrl: consent.redirectUrl, state });
      const url = await consent.open(page).finally(stored.remove);
      return url === null ? (answers.get(state) ?? false) : handleRedirect(url);
    },

    async withdraw() {
      lastAsked = null;
      await stored.remove();
      answers.clear();
    },
  };
}
