import { serve, type Answer, type Received, type StandIn } from './server';

export const STRAVA_APPLICATION = { clientId: '4711', clientSecret: 'secret-of-application' };
const ATHLETE_ID = 1_000_001;
const TOKEN_S = 6 * 3600;

/** Due north for 11.12 km, climbing 100 m. */
const TRACK = Array.from({ length: 101 }, (_, i) => ({ lat: 48 + i / 1000, lon: 11, ele: 500 + i }));
const POINTS = TRACK.map(({ lat, lon, ele }) => `<trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele></trkpt>`);
const GPX = `<?xml version="1.0" encoding="UTF-8"?><gpx version="1.1"><trk><trkseg>${POINTS.join('')}</trkseg></trk></gpx>`;

const activity = (id: number, name: string, more = {}) => ({
  ...{ id, name, distance: 11_120, total_elevation_gain: 100, sport_type: 'Ride', manual: false },
  ...{ start_date: '2027-01-03T08:00:00Z', start_date_local: '2027-01-03T09:00:00Z' },
  ...{ start_latlng: [48, 11], map: { summary_polyline: '_sdpH_fbt@o}@o}@' }, ...more },
});
const NO_GPS = { start_latlng: [], map: { summary_polyline: '' } };
const ACTIVITIES = [
  activity(16_000_000_001, 'Morning Ride', { device_name: 'Garmin Edge 540' }),
  activity(16_000_000_002, 'Turbo', { ...NO_GPS, trainer: true }),
  activity(16_000_000_003, 'Typed in', { ...NO_GPS, manual: true }),
  activity(16_000_000_004, 'Watopia', { sport_type: 'VirtualRide' }),
  activity(16_000_000_005, 'Evening Ride', { device_name: 'Wahoo ELEMNT' }),
];

export const stravaError = (status: number, resource: string, field: string, code: string): Answer => ({
  status,
  body: { message: 'Error', errors: [{ resource, field, code }] },
});
const NOT_FOUND = { status: 404, body: { message: 'Resource Not Found', errors: [] } };

export interface StravaStandIn extends StandIn {
  apiUrl: string;
  oauthUrl: string;
  /** What the rider does on the consent page, and the tokens that are valid now. */
  account: { approves: boolean; accessToken: string | null; refreshToken: string | null };
}

/** It serves Strava's own paths, `/oauth` and `/api/v3`. Every token, code and secret begins with `secret-`. */
export async function startStrava({ now = Date.now, routeCount = 2 } = {}): Promise<StravaStandIn> {
  const { clientId, clientSecret } = STRAVA_APPLICATION;
  const account: StravaStandIn['account'] = { approves: true, accessToken: null, refreshToken: null };
  const codes = new Set<string>();
  let [serial, expiresAtS] = [0, 0];
  const routes = Array.from({ length: routeCount }, (_, i) => {
    const id = 3329485690369457990n + BigInt(i);
    return { id: Number(id), id_str: String(id), name: `Club route ${i + 1}`, distance: 11_120, elevation_gain: 100 };
  });

  function authorize({ client_id, redirect_uri, state, scope }: Received['query']): Answer {
    if (client_id !== clientId) return stravaError(400, 'Application', 'client_id', 'invalid');
    const code = `secret-code-${++serial}`;
    if (account.approves) codes.add(code);
    const answer = account.approves ? `code=${code}&scope=${scope}` : 'error=access_denied';
    return { status: 302, headers: { Location: `${redirect_uri}?state=${state}&${answer}` } };
  }

  function token(form: Received['form']): Answer {
    if (form.client_id !== clientId) return stravaError(400, 'Application', 'client_id', 'invalid');
    if (form.client_secret !== clientSecret) return stravaError(401, 'Application', '', 'invalid');
    const isExchange = form.grant_type === 'authorization_code';
    if (isExchange && !codes.delete(form.code)) return stravaError(400, 'AuthorizationCode', 'code', 'invalid');
    if (!isExchange && form.refresh_token !== account.refreshToken)
      return stravaError(400, 'RefreshToken', 'refresh_token', 'invalid');
    const access_token = (account.accessToken = `secret-access-${++serial}`);
    const refresh_token = (account.refreshToken = `secret-refresh-${serial}`);
    expiresAtS = Math.floor(now() / 1000) + TOKEN_S;
    const athlete = isExchange ? { id: ATHLETE_ID } : undefined;
    return { body: { token_type: 'Bearer', access_token, refresh_token, expires_at: expiresAtS, athlete } };
  }

  function revoke({ headers, form }: Received): Answer {
    if (headers.authorization !== `Basic ${btoa(`${clientId}:${clientSecret}`)}`) return { status: 401 };
    if ([account.accessToken, account.refreshToken].includes(form.token))
      account.accessToken = account.refreshToken = null;
    return {};
  }

  function read({ path, query, headers }: Received): Answer {
    if (headers.authorization !== `Bearer ${account.accessToken}` || now() >= expiresAtS * 1000)
      return stravaError(401, 'Athlete', 'access_token', 'invalid');
    const [page, size] = [Number(query.page ?? 1), Number(query.per_page ?? 30)];
    const pageOf = (all: object[]): Answer => ({ body: all.slice((page - 1) * size, page * size) });
    if (path === `/api/v3/athletes/${ATHLETE_ID}/routes`) return pageOf(routes);
    if (path === '/api/v3/athlete/activities') return pageOf(ACTIVITIES);
    if (routes.some(({ id_str }) => path === `/api/v3/routes/${id_str}/export_gpx`)) return { body: GPX };

    const found = ACTIVITIES.find(({ id }) => path === `/api/v3/activities/${id}/streams`);
    if (!found || found.manual || query.key_by_type !== 'true') return NOT_FOUND;
    const has = (key: string) => found.start_latlng.length > 0 && query.keys?.split(',').includes(key);
    const distance = { data: TRACK.map((_, i) => i * 111.2) };
    const latlng = has('latlng') ? { data: TRACK.map(({ lat, lon }) => [lat, lon]) } : undefined;
    return {
      body: { distance, latlng, altitude: has('altitude') ? { data: TRACK.map(({ ele }) => ele) } : undefined },
    };
  }

  const standIn = await serve((request) => {
    if (/^\/oauth(\/mobile)?\/authorize$/.test(request.path)) return authorize(request.query);
    if (request.method !== 'POST') return read(request);
    if (request.path === '/oauth/token') return token(request.form);
    return request.path === '/oauth/revoke' ? revoke(request) : NOT_FOUND;
  }, 'Authorization, Content-Type');
  return Object.assign(standIn, { apiUrl: `${standIn.url}/api/v3`, oauthUrl: `${standIn.url}/oauth`, account });
}
