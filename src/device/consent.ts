import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { redirectUrl } from './redirectUrl';
import type { ConsentBrowser } from './types';

// In a browser, this page may be the popup that Strava sent back: it then hands the answer to its opener.
maybeCompleteAuthSession();

export const consent: ConsentBrowser = {
  redirectUrl,
  async open(url) {
    const result = await openAuthSessionAsync(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
