import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { serve } from '@tests/stand-ins/server';
import { STRAVA_APPLICATION } from '@tests/stand-ins/strava';
import { createOpenMeteo } from '@/api/forecast/openMeteo';
import { createBRouter } from '@/api/routing/brouter';
import { createStravaClient } from '@/api/strava/client';
import { readRoute } from '@/lib/formats/readRoute';
import { measureLine } from '@/lib/geo/line';
import { finish } from '@/lib/job';

const sample = (name) => readFileSync(join(process.env.REFERENCE_DATA, 'samples', name), 'utf8');
const PLACE = { lat: 48.14, lon: 11.58 };
let server;

beforeAll(async () => (server = await serve(() => ({ body: [] }))));
afterAll(() => server.close());

describe('Open-Meteo', () => {
  function replay(body, { status = 200, places = [PLACE] } = {}) {
    server.next({ status, body });
    return createOpenMeteo({ baseUrl: server.url }).forecast(places);
  }

  test('reads several places', async () => {
    const series = await replay(sample('open-meteo/constructed/multi-location.json'), { places: [PLACE, PLACE] });
    expect(series).toMatchObject([{ elevationM: 524, firstHourMs: Date.UTC(2027, 0, 6, 9) }, { elevationM: 498 }]);
    expect(series[0].hours).toMatchObject([
      { windSpeedMs: 5, windFromDeg: 0, gustMs: 8.2, tempC: 1.5, rainProbPct: 10, feelsLikeC: null },
      { windFromDeg: 354 },
      { windSpeedMs: 4.1, rainProbPct: null },
      null,
    ]);
  });

  test('reads a capture in unixtime, once it has today’s names and our unit', async () => {
    const body = sample('open-meteo/single-unixtime.json').replace(/wind(speed|direction)_/g, 'wind_$1_');
    await expect(replay(body)).rejects.toMatchObject({ code: 'badReply' });
    const [{ firstHourMs, hours }] = await replay(body.replaceAll('km/h', 'm/s'));
    expect(firstHourMs).toBe(1_770_418_800_000);
    expect(hours.map(({ windSpeedMs }) => windSpeedMs)).toEqual(JSON.parse(body).hourly.wind_speed_10m);
  });

  test.each(['horizon-end-nulls', 'no-variables', 'archive-one-hour'])('finds no wind in %s', async (name) => {
    expect(await replay(sample(`open-meteo/${name}.json`))).toEqual([null]);
  });

  test.each([
    ['single-iso-current-daily', 200, 'badReply'],
    ['error-400', 400, 'badReply'],
    ['constructed/error-429', 429, 'busy'],
  ])('refuses %s', async (name, status, code) => {
    await expect(replay(sample(`open-meteo/${name}.json`), { status })).rejects.toMatchObject({ code });
  });
});

describe('BRouter', () => {
  const index = JSON.parse(sample('brouter/index.json'));
  const FAULTS = {
    'error-bad-number': 'busy',
    'error-bad-profile': 'busy',
    'error-profile-value-true': 'busy',
    'error-one-point': 'busy',
    'error-timeout': 'busy',
    'error-watchdog': 'busy',
    'error-no-profile': 'badReply',
    'error-datafile-missing': 'noRoad',
    'error-position-not-mapped': 'noRoad',
    'error-start-not-mapped': 'noRoadAtStart',
    'same-point-twice': 'noRoad',
  };

  function replay(name) {
    server.next({ status: index[name].status, body: sample(`brouter/${index[name].bodyFile}`) });
    return createBRouter({ baseUrl: server.url }).build({ shape: 'loop', waypoints: [PLACE, PLACE] });
  }

  test.each(Object.keys(index).filter((name) => !FAULTS[name]))('measures %s as BRouter does', async (name) => {
    const points = await replay(name);
    const { properties } = JSON.parse(sample(`brouter/${name}.json`)).features[0];
    expect(Math.abs(measureLine(points).lengthM / properties['track-length'] - 1)).toBeLessThan(0.01);
    expect(points[0]).toMatchObject({ lat: expect.closeTo(50, 1), lon: expect.closeTo(8.7, 1) });
  });

  test.each(Object.entries(FAULTS))('takes %s as %s', async (name, code) => {
    await expect(replay(name)).rejects.toMatchObject({ code });
  });
});

describe('Strava', () => {
  const index = JSON.parse(sample('strava/index.json'));
  const access = { accessToken: 'token', athleteId: '1000001' };
  const activity = { kind: 'activity', id: '1' };

  function replay(name) {
    server.next({ status: index[name].status, body: sample(`strava/${index[name].bodyFile}`) });
    return createStravaClient({ apiUrl: server.url, oauthUrl: server.url });
  }

  test('reads tokens', async () => {
    expect(await replay('token-exchange').exchange(STRAVA_APPLICATION, 'code')).toEqual({
      athleteId: '1000001',
      tokens: { accessToken: 'sample-access-1', refreshToken: 'sample-refresh-1', expiresAtMs: 1_542_940_199_000 },
    });
    expect((await replay('token-refresh').refresh(STRAVA_APPLICATION, 'old')).refreshToken).toBe('sample-refresh-2');
  });

  test('lists routes by their exact ids, and only the activity with a track', async () => {
    const { items } = await replay('routes').list(access, 'route', 1);
    expect([items.length, items[0].id]).toEqual([10, '3300000000000000123']);
    expect(await replay('activities').list(access, 'activity', 1)).toMatchObject({
      items: [{ id: '16000000001', distanceM: 6764.8, gainM: 34, startedAtMs: Date.UTC(2025, 5, 3, 7) }],
      more: false,
    });
  });

  test('reads tracks', async () => {
    const { gpx } = await replay('route-export').track(access, { kind: 'route', id: '1' });
    expect(finish(readRoute(Buffer.from(gpx))).draft.points).toHaveLength(367);
    const { points } = await replay('streams-keyed').track(access, activity);
    expect([points.length, points[0]]).toMatchObject([32, { lat: 40.735548, lon: -73.982712, eleM: 7.1 }]);
    expect(await replay('streams-no-latlng').track(access, activity)).toEqual({ points: [] });
  });

  test.each([
    ['error-400-client', (client) => client.exchange(STRAVA_APPLICATION, 'code'), 'stravaBadApplication'],
    ['error-400-code', (client) => client.exchange(STRAVA_APPLICATION, 'code'), 'stravaCodeRejected'],
    ['error-401', (client) => client.track(access, activity), 'stravaTokenRejected'],
  ])('understands %s', async (name, call, code) => {
    await expect(call(replay(name))).rejects.toMatchObject({ code });
  });
});
