import { inspect } from 'node:util';
import { startStrava, STRAVA_APPLICATION, stravaError } from '@tests/stand-ins/strava';
import { createPhoneStore } from '@tests/support/phoneStore';
import { createStravaClient } from '@/api/strava/client';
import { createLocalStrava, localConsent } from '@/api/strava/local';
import { HOUR_MS } from '@/lib/time';
import { createStorage } from '@/storage/storage';
import { createStrava } from './strava';

let server, nowMs, store, vault, link, strava;
let ids = 0;
const now = () => nowMs;
const newId = () => `state-${++ids}`;
const answerPage = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location');
const tokenRequests = () => server.requests.filter(({ path }) => path === '/oauth/token');

/** Starts the app afresh on the same phone. */
function launch({ open = answerPage, ...parts } = {}) {
  const secrets = {
    get: async (key) => vault.get(key) ?? null,
    set: async (key, value) => void vault.set(key, value),
    remove: async (key) => void vault.delete(key),
  };
  const consent = { redirectUrl: 'cyclingwind://localhost/strava', open };
  const client = createStravaClient(server);
  strava = createStrava({
    client,
    link,
    secrets,
    consent,
    builtIn: STRAVA_APPLICATION,
    clock: { now },
    newId,
    ...parts,
  });
  return strava;
}

async function expectFailure(work, code) {
  const error = await work.catch((thrown) => thrown);
  expect(error.code).toBe(code);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret-');
}

beforeEach(async () => {
  [nowMs, store, vault] = [Date.parse('2027-01-06T09:00Z'), createPhoneStore(), new Map()];
  link = createStorage({ store, namespace: 'test', newId, now }).stravaLink;
  server = await startStrava({ now, routeCount: 52 });
  launch();
});
afterEach(() => server.close());

describe('connecting', () => {
  test('stores the link, and the tokens only in secure storage', async () => {
    expect([await strava.status(), await strava.connect()]).toEqual(['notConnected', true]);
    expect(server.requests[0]).toMatchObject({
      path: '/oauth/mobile/authorize',
      query: { response_type: 'code', scope: 'read,read_all,activity:read_all' },
    });
    const tokenExpiresAt = '2027-01-06T15:00:00.000Z';
    expect(await link.read()).toEqual({ athleteId: '1000001', connected: true, tokenExpiresAt });
    expect([...vault.keys()]).toEqual(['strava.tokens']);
    expect([...store.data.values()].join()).not.toContain('secret-');
    expect(await launch().status()).toBe('connected');
  });

  test.each([
    ['closing the page', async () => null],
    ['refusing', (url) => ((server.account.approves = false), answerPage(url))],
    ['a wrong state', async (url) => (await answerPage(url)).replace('state=', 'state=x')],
  ])('%s stores nothing', async (_, open) => {
    await launch({ open, builtIn: null }).setApplication(STRAVA_APPLICATION);
    expect(await strava.connect()).toBe(false);
    expect([vault.size, store.data.size, tokenRequests().length]).toEqual([0, 0, 0]);
  });

  test.each([true, false])('a redirect to the router is exchanged once (the sheet gets it too: %s)', async (both) => {
    let second;
    async function open(page) {
      const url = await answerPage(page);
      second = strava.handleRedirect(url);
      return both ? url : null;
    }
    expect([await launch({ open }).connect(), await second, tokenRequests().length]).toEqual([true, true, 1]);
  });

  test('a redirect connects after the sheet was dismissed, but not after all data was deleted', async () => {
    let url;
    launch({ open: async (page) => ((url = await answerPage(page)), null) });
    expect([await strava.connect(), await strava.handleRedirect(url)]).toEqual([false, true]);
    await strava.connect();
    await strava.forget();
    expect([await strava.handleRedirect(url), await strava.status()]).toEqual([false, 'notConnected']);
  });

  test('a redirect that starts the app connects with the application that was typed', async () => {
    const page = await new Promise((opened) => {
      launch({ builtIn: null, open: (url) => new Promise(() => opened(url)) });
      void strava.setApplication(STRAVA_APPLICATION).then(strava.connect);
    });
    const url = await answerPage(page);
    expect([await launch({ builtIn: null }).handleRedirect(url), await strava.status()]).toEqual([true, 'connected']);
    expect(await launch({ builtIn: null }).handleRedirect(url)).toBe(false);
  });

  test('asks for the application again after a wrong ID or secret', async () => {
    expect(await launch({ builtIn: null }).status()).toBe('needsApplication');
    await strava.setApplication({ ...STRAVA_APPLICATION, clientId: '1' });
    expect([await strava.connect(), await strava.status()]).toEqual([false, 'needsApplication']);
    await strava.setApplication({ ...STRAVA_APPLICATION, clientSecret: 'secret-wrong' });
    await expectFailure(strava.connect(), 'stravaBadApplication');
    expect(await strava.status()).toBe('needsApplication');
  });

  test.each([
    [stravaError(400, 'AuthorizationCode', 'code', 'invalid'), 'stravaCodeRejected'],
    [stravaError(400, 'Application', 'client_id', 'invalid'), 'stravaBadApplication'],
    [{ status: 403, body: 'Limit of connected athletes exceeded' }, 'stravaFull'],
    [{ body: '{"access_token":"secret-cut' }, 'badReply'],
    ['drop', 'unreachable'],
  ])('an exchange answered with %j fails as %s', async (fault, code) => {
    server.next(null, fault);
    await expectFailure(strava.connect(), code);
    expect([vault.size, store.data.size]).toEqual([0, 0]);
  });
});

describe('once connected', () => {
  beforeEach(() => strava.connect());

  test('pages through routes, and imports one whose id exceeds 2^53', async () => {
    const [first, last] = [await strava.list('route', 1), await strava.list('route', 2)];
    expect([first.items.length, first.more, last.items.length, last.more]).toEqual([50, true, 2, false]);
    expect(first.items[0].id).toBe('3329485690369457990');
    expect((await strava.track(first.items[0])).distanceM).toBeCloseTo(11_120, -1);
  });

  test('lists only activities that were out on a road, and imports one', async () => {
    const { items } = await strava.list('activity', 1);
    expect(items).toMatchObject([
      { name: 'Morning Ride', garminDevice: 'Garmin Edge 540', startedAtMs: Date.parse('2027-01-03T08:00Z') },
      { name: 'Evening Ride', garminDevice: null },
    ]);
    expect((await strava.track(items[0])).points[100]).toMatchObject({ lat: 48.1, lon: 11, eleM: 600 });
    for (const id of ['16000000002', '16000000003'])
      await expectFailure(strava.track({ kind: 'activity', id }), 'stravaNotFound');
  });

  test.each([
    ['expired', () => (nowMs += 7 * HOUR_MS)],
    ['rejected', () => (server.account.accessToken = 'other')],
  ])('calls at once share one refresh of a token that is %s', async (_, spoil) => {
    for (const refreshes of [1, 2]) {
      spoil();
      await Promise.all([strava.list('route', 1), strava.list('activity', 1), strava.list('route', 2)]);
      expect(tokenRequests()).toHaveLength(1 + refreshes);
    }
  });

  test('retries a 401 only once', async () => {
    const refusal = stravaError(401, 'Application', '', 'invalid');
    server.next(refusal, null, refusal);
    await expectFailure(strava.list('route', 1), 'stravaReconnect');
    expect([tokenRequests().length, await strava.status()]).toEqual([2, 'reconnect']);
  });

  test.each([
    [stravaError(400, 'RefreshToken', 'refresh_token', 'invalid'), 'stravaReconnect', false],
    [{ status: 401, body: 'No' }, 'stravaReconnect', false],
    [stravaError(403, 'Application', 'Status', 'Inactive'), 'stravaInactive', false],
    [stravaError(429, 'Application', 'rate limit', 'exceeded'), 'stravaRateLimit', true],
    [{ status: 502 }, 'busy', true],
    [{ body: '<html>Hotel Wi-Fi</html>' }, 'badReply', true],
    ['drop', 'unreachable', true],
  ])('a refresh answered with %j fails as %s (still connected: %s)', async (fault, code, connected) => {
    nowMs += 7 * HOUR_MS;
    server.next(fault);
    await expectFailure(strava.list('route', 1), code);
    expect([(await link.read()).connected, vault.has('strava.tokens')]).toEqual([connected, connected]);
  });

  test.each([
    [stravaError(401, 'AccessToken', 'activity:read_permission', 'missing'), 'stravaScope'],
    [stravaError(403, 'Application', 'Status', 'Inactive'), 'stravaInactive'],
    [stravaError(403, 'Athlete', 'limit', 'exceeded'), 'stravaFull'],
    [stravaError(429, 'Application', 'read rate limit', 'exceeded'), 'stravaRateLimit'],
    [{ status: 404 }, 'stravaNotFound'],
    [{ status: 500, body: '<html>' }, 'busy'],
    [{ body: {} }, 'badReply'],
  ])('a read answered with %j fails as %s, with no refresh', async (fault, code) => {
    server.next(fault);
    await expectFailure(strava.list('activity', 1), code);
    expect([tokenRequests().length, await strava.status()]).toEqual([1, 'connected']);
  });

  test('gives up on a server that hangs', async () => {
    server.always('hang');
    launch({ client: createStravaClient({ ...server, timeoutMs: 100 }) });
    await expectFailure(strava.list('route', 1), 'unreachable');
  });

  test.each([null, 'drop'])('disconnecting revokes, and clears the phone whatever the answer (%s)', async (fault) => {
    server.always(fault);
    await strava.disconnect();
    expect([vault.size, store.data.size, server.account.refreshToken === null]).toEqual([0, 0, fault === null]);
  });

  test('a refresh under way does not undo a disconnect', async () => {
    nowMs += 7 * HOUR_MS;
    await Promise.allSettled([strava.list('route', 1), strava.disconnect()]);
    expect([vault.size, store.data.size, server.account.refreshToken]).toEqual([0, 0, null]);
  });

  test('keeps the rider’s application over a disconnect, until all data is deleted', async () => {
    await launch({ builtIn: null }).setApplication(STRAVA_APPLICATION);
    await strava.connect();
    await strava.disconnect();
    expect(await strava.status()).toBe('notConnected');
    await strava.forget();
    expect([vault.size, await strava.status()]).toEqual([0, 'needsApplication']);
  });

  test('clears tokens that outlived an uninstall', async () => {
    store.data.clear();
    expect([await strava.status(), vault.size]).toEqual(['notConnected', 0]);
  });

  test.each([
    ['has lost its tokens', () => vault.clear()],
    ['is damaged', () => store.data.forEach((_, key) => store.data.set(key, '{'))],
  ])('a link that %s can be connected again', async (_, spoil) => {
    spoil();
    expect([await strava.status(), await strava.connect(), await strava.status()]).toEqual([
      'reconnect',
      true,
      'connected',
    ]);
  });
});

test.each(['route', 'activity'])('the local client connects at once, and has a %s to import', async (kind) => {
  expect(await launch({ client: createLocalStrava({ now }), consent: localConsent }).connect()).toBe(true);
  const [item] = (await strava.list(kind, 1)).items;
  expect(await strava.track(item)).toMatchObject({ distanceM: item.distanceM, hasElevation: true });
});
