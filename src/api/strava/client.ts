import type { AxiosRequestConfig } from 'axios';
import { Failure, type FailureCode } from '@/lib/failure';
import type { StravaApplication, StravaKind } from '@/lib/strava';
import { SECOND_MS } from '@/lib/time';
import { encodeFields, expectJson, joinUrl, send } from '../http';
import { exchangeSchema, faultOf, pageSchemas, refreshSchema, streamsSchema } from './replies';
import type { StravaAccess, StravaClient } from './types';

/** Without the two `_all` scopes, private routes are left out and tracks end at privacy zones. */
const SCOPE = 'read,read_all,activity:read_all';
const PER_PAGE = 50;

interface Options {
  apiUrl?: string;
  oauthUrl?: string;
  timeoutMs?: number;
}

export function createStravaClient({
  apiUrl = 'https://www.strava.com/api/v3',
  oauthUrl = 'https://www.strava.com/oauth',
  timeoutMs = 20 * SECOND_MS,
}: Options = {}): StravaClient {
  async function call(url: string, request: AxiosRequestConfig, rejected: FailureCode): Promise<string> {
    const reply = await send({ ...request, url, timeout: timeoutMs });
    if (reply.status !== 200) throw new Failure(faultOf(reply, rejected));
    return reply.body;
  }

  const form = (fields: Record<string, string>): AxiosRequestConfig => ({
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: encodeFields(fields),
  });

  const askForTokens = (application: StravaApplication, grant: Record<string, string>, rejected: FailureCode) =>
    call(
      joinUrl(oauthUrl, '/token'),
      form({ client_id: application.clientId, client_secret: application.clientSecret, ...grant }),
      rejected,
    );

  const read = ({ accessToken }: StravaAccess, path: string, signal?: AbortSignal) =>
    call(joinUrl(apiUrl, path), { headers: { Authorization: `Bearer ${accessToken}` }, signal }, 'stravaTokenRejected');

  async function readPage(access: StravaAccess, kind: StravaKind, page: number) {
    const path = kind === 'route' ? `/athletes/${access.athleteId}/routes` : '/athlete/activities';
    return expectJson(pageSchemas[kind], await read(access, `${path}?${encodeFields({ page, per_page: PER_PAGE })}`));
  }

  return {
    consentUrl({ clientId, redirectUrl, state }) {
      const query = encodeFields({
        client_id: clientId,
        redirect_uri: redirectUrl,
        response_type: 'code',
        // Asks again for a scope that was unticked the last time.
        approval_prompt: 'force',
        scope: SCOPE,
        state,
      });
      return joinUrl(oauthUrl, `${/^https?:/.test(redirectUrl) ? '' : '/mobile'}/authorize?${query}`);
    },

    async exchange(application, code) {
      const grant = { grant_type: 'authorization_code', code };
      return expectJson(exchangeSchema, await askForTokens(application, grant, 'stravaCodeRejected'));
    },

    async refresh(application, refreshToken) {
      const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
      return expectJson(refreshSchema, await askForTokens(application, grant, 'stravaReconnect'));
    },

    async revoke({ clientId, clientSecret }, token) {
      const auth = { username: clientId, password: clientSecret };
      await call(joinUrl(oauthUrl, '/revoke'), { ...form({ token }), auth }, 'badReply');
    },

    async list(access, kind, page) {
      const entries = await readPage(access, kind, page);
      // Only an empty page ends a list. Looking past a short one spares the rider a button that loads nothing.
      const isShort = entries.length > 0 && entries.length < PER_PAGE;
      const following = isShort ? await readPage(access, kind, page + 1).catch(() => entries) : entries;
      return { items: entries.filter((item) => item !== null), more: following.length > 0 };
    },

    async track(access, { kind, id }, signal) {
      if (kind === 'route') return { gpx: await read(access, `/routes/${id}/export_gpx`, signal) };
      const body = await read(access, `/activities/${id}/streams?keys=latlng,altitude&key_by_type=true`, signal);
      return { points: expectJson(streamsSchema, body) };
    },
  };
}
