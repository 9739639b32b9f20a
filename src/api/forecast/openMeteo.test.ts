import { openMeteoError, startOpenMeteo } from '@tests/stand-ins/openMeteo';
import axios from 'axios';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { sampleAt } from '@/lib/wind/weather';
import { createOpenMeteo } from './openMeteo';

const NOW = Date.parse('2027-01-06T09:20Z');
const MUNICH = { lat: 48.14, lon: 11.58 };
const SEA = { lat: 40, lon: -30 };
let server;

async function start(options = {}, timeoutMs = undefined) {
  server = await startOpenMeteo({ now: () => NOW, ...options });
  return createOpenMeteo({ baseUrl: server.url, timeoutMs });
}
afterEach(() => server.close());

const reply = (hourly, more = {}) => ({
  body: { latitude: 48, hourly: { time: [0], wind_speed_10m: [5], wind_direction_10m: [90], ...hourly }, ...more },
});

test.each([false, true])('reads every variable at its hour, and 360° as north (ISO times: %s)', async (isoTimes) => {
  const sample = {
    ...{ windSpeedMs: 5, windFromDeg: 0, gustMs: 8.2, tempC: 14.5, feelsLikeC: -1 },
    ...{ rainProbPct: 10, rainMmH: 0.4, weatherCode: 61, isDay: false },
  };
  const client = await start({
    isoTimes,
    weather: (_, ms) => (ms === Date.parse('2027-01-06T09:00Z') ? sample : null),
  });
  const [series] = await client.forecast([MUNICH]);
  expect(series.firstHourMs).toBe(Date.parse('2027-01-05T00:00Z'));
  expect(series.hours).toHaveLength(17 * 24);
  expect([sampleAt(series, NOW), sampleAt(series, NOW + HOUR_MS)]).toEqual([sample, null]);
});

test('asks for all places in one request, and matches them by position', async () => {
  const client = await start({ weather: ({ lat }) => (lat === SEA.lat ? null : { windSpeedMs: lat / 10 }) });
  const series = await client.forecast([{ lat: 50, lon: 8 }, SEA, { lat: 20, lon: -179.99 }]);
  expect(series.map((place) => place && place.hours[0].windSpeedMs)).toEqual([5, null, 2]);
  expect(server.requests).toMatchObject([{ query: { latitude: '50,40,20', timezone: 'UTC', wind_speed_unit: 'ms' } }]);
});

test('sends one request at a time, also after a failure', async () => {
  const client = await start();
  server.next({ status: 500 });
  const results = await Promise.allSettled([1, 2, 3].map(() => client.forecast([MUNICH])));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(server.mostAtOnce).toBe(1);
});

test('takes missing variables as unknown, and missing wind as no data', async () => {
  const client = await start();
  server.next(reply({}), reply({ wind_speed_10m: [null] }, { hourly_units: { wind_speed_10m: 'undefined' } }));
  const [series] = await client.forecast([MUNICH]);
  expect(series).toMatchObject({ elevationM: null, hours: [{ windSpeedMs: 5, rainProbPct: null, isDay: null }] });
  expect(await client.forecast([MUNICH])).toEqual([null]);
});

test.each([
  ['a 400', openMeteoError(400, 'Parameter is out of allowed range'), 'badReply'],
  ['a 429', openMeteoError(429, 'Minutely API request limit exceeded'), 'busy'],
  ['a 503', openMeteoError(503, 'The service is overloaded'), 'busy'],
  ['a 500', { status: 500 }, 'busy'],
  ['a cut-off 200', { body: '[{"latitude":48,Unexpected error while streaming data' }, 'badReply'],
  ['an error with status 200', openMeteoError(200, 'No'), 'badReply'],
  ['too few places', { body: [] }, 'badReply'],
  ['wind in km/h', reply({}, { hourly_units: { wind_speed_10m: 'km/h' } }), 'badReply'],
  ['a gap in the hours', reply({ time: [0, 7200] }), 'badReply'],
  ['a time that is none', reply({ time: ['soon'] }), 'badReply'],
  ['a dropped connection', 'drop', 'unreachable'],
  ['a hang', 'hang', 'unreachable'],
  ['a body that never ends', 'stall', 'unreachable'],
])('fails on %s', async (_, fault, code) => {
  const client = await start({}, typeof fault === 'string' ? 200 : undefined);
  server.always(fault);
  await expect(client.forecast([MUNICH])).rejects.toMatchObject({ code });
});

test('covers a past ride that ends just before midnight', async () => {
  const client = await start();
  const endMs = Date.parse('2026-12-20T23:45Z');
  const [series] = await client.past([MUNICH], endMs - HOUR_MS, endMs);
  expect(sampleAt(series, endMs)).toMatchObject({ tempC: 15 });
});

test('asks the one host for past rides too, and waits 10 s at most', async () => {
  await start();
  const request = jest.spyOn(axios, 'request').mockResolvedValue({ status: 200, data: '{"latitude":48}' });
  for (const days of [10, 200]) await createOpenMeteo().past([MUNICH], Date.now() - days * DAY_MS, Date.now());
  expect(request.mock.calls.map(([{ url, timeout }]) => [new URL(url).host, timeout])).toEqual([
    ['api.open-meteo.com', 10_000],
    ['api.open-meteo.com', 10_000],
  ]);
  request.mockRestore();
});
