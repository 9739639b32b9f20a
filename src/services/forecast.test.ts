import { createPhoneStore } from '@tests/support/phoneStore';
import { createLocalForecast } from '@/api/forecast/local';
import { Failure } from '@/lib/failure';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createStorage } from '@/storage/storage';
import { createForecasts } from './forecast';

const START = Date.parse('2027-01-06T09:20Z');
const [A, B, SEA] = [48.14, 48.2, 40].map((lat) => ({ lat, lon: 11.58 }));

function setUp(weather = ({ lat }) => (lat === SEA.lat ? null : { windSpeedMs: 5 })) {
  const world = { nowMs: START, online: true };
  const now = () => world.nowMs;
  const store = createPhoneStore();
  const client = createLocalForecast({ now, weather });
  const asked = jest.spyOn(client, 'forecast');
  const cache = createStorage({ store, namespace: 'test', newId: () => 'id', now }).forecasts;
  const forecasts = createForecasts({ client, cache, clock: { now }, online: { get: () => world.online } });
  return { world, store, asked, forecasts, requests: () => asked.mock.calls.map(([places]) => places) };
}
const fetchTimes = ({ forecast }) => forecast.map((place) => place && place.fetchedAtMs);

test('rounds places before they leave, and asks for each once', async () => {
  const { forecasts, requests } = setUp();
  expect((await forecasts.load([{ lat: 48.14159, lon: 11.57721 }, A])).forecast).toMatchObject([A, A]);
  expect(requests()).toEqual([[A]]);
});

test('fetches only what is 60 minutes old, or everything when forced', async () => {
  const { forecasts, requests, world } = setUp();
  await forecasts.load([A]);
  world.nowMs += 59 * MINUTE_MS;
  await forecasts.load([A, B]);
  world.nowMs += MINUTE_MS;
  await forecasts.load([A, B]);
  await forecasts.load([A, B]);
  await forecasts.load([A, B], { force: true });
  expect(requests()).toEqual([[A], [B], [A], [A, B]]);
});

test('falls back on the cache: offline without a request, and with the code of a failure', async () => {
  const { forecasts, asked, world } = setUp();
  await forecasts.load([A]);
  Object.assign(world, { nowMs: START + DAY_MS, online: false });
  const old = [{ fetchedAtMs: START }, null];
  expect(await forecasts.load([A, B])).toMatchObject({ forecast: old, failure: 'unreachable' });
  await expect(forecasts.past([A], START, START)).rejects.toMatchObject({ code: 'unreachable' });
  expect(asked).toHaveBeenCalledTimes(1);
  world.online = true;
  asked.mockRejectedValueOnce(new Failure('busy'));
  expect(await forecasts.load([A, B])).toMatchObject({ forecast: old, failure: 'busy' });
  expect(fetchTimes(await forecasts.load([A, B]))).toEqual([world.nowMs, world.nowMs]);
});

test('loads at once share their requests', async () => {
  const { forecasts, requests } = setUp();
  const loads = await Promise.all([[A], [A], [A, B]].map((places) => forecasts.load(places, { force: true })));
  expect(loads.map(fetchTimes)).toEqual([[START], [START], [START, START]]);
  expect(requests()).toEqual([[A], [B]]);
});

test('keeps a fetched forecast that the phone cannot store', async () => {
  const { forecasts, store, requests } = setUp();
  store.failReads();
  store.dieAtWrite(1);
  expect(await forecasts.load([A])).toMatchObject({ forecast: [A], failure: null });
  expect(await forecasts.near(A, 1000)).toMatchObject([A]);
  await forecasts.load([A]);
  expect(requests()).toHaveLength(1);
});

test('asks about a place without data once an hour', async () => {
  const { forecasts, requests, world } = setUp();
  for (const minutes of [0, 30, 60]) {
    world.nowMs = START + minutes * MINUTE_MS;
    expect(await forecasts.load([SEA])).toEqual({ forecast: [null], failure: null });
  }
  expect(requests()).toHaveLength(2);
});

test('an entry is a miss, and is pruned, once its hours are past', async () => {
  const { forecasts, store, world } = setUp();
  await forecasts.load([A]);
  world.nowMs = Date.parse('2027-01-21T23:00Z');
  expect(await forecasts.cached([A])).toMatchObject([A]);
  world.nowMs += HOUR_MS;
  expect(await forecasts.cached([A])).toEqual([null]);
  await forecasts.prune();
  expect(store.data.size).toBe(0);
});

test('finds cached places nearest first, and past weather where there is any', async () => {
  const { forecasts } = setUp();
  await forecasts.load([A, B, { lat: 49, lon: 11.58 }]);
  expect(await forecasts.near({ lat: 48.19, lon: 11.58 }, 10_000)).toMatchObject([B, A]);
  expect(await forecasts.past([SEA, { lat: 48.141, lon: 11.579 }], START - HOUR_MS, START)).toMatchObject([A]);
});

test('the demo week has calm, rain, gusts and nights', async () => {
  const [{ hours }] = await createLocalForecast({ now: () => START }).forecast([A]);
  const week = hours.slice(24, 8 * 24);
  const kinds = [(h) => h.windSpeedMs < 1, (h) => h.rainMmH > 1, (h) => h.gustMs > 15, (h) => !h.isDay];
  expect(kinds.map((isOfKind) => week.some(isOfKind))).toEqual([true, true, true, true]);
});
