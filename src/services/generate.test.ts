import { brouterTrack, startBRouter } from '@tests/stand-ins/brouter';
import { createBRouter } from '@/api/routing/brouter';
import { createLocalRouteBuilder } from '@/api/routing/local';
import { metresBetween } from '@/lib/geo/sphere';
import { courseOf } from '@/lib/wind/course';
import { createGenerator } from './generate';

const start = { lat: 50, lon: 8.7 };
const LOOP = { start, targetM: 40_000, shape: 'loop' };
const OUT_AND_BACK = { ...LOOP, shape: 'outAndBack' };
let server;

async function setUp(options = {}, timeoutMs = undefined) {
  server = await startBRouter(options);
  return createGenerator({ builder: createBRouter({ baseUrl: server.url, timeoutMs }) }).generate;
}
afterEach(() => server?.close());

function expectThreeThatFit(drafts, wish) {
  expect(drafts).toHaveLength(3);
  for (const draft of drafts) {
    expect(Math.abs(draft.distanceM / wish.targetM - 1)).toBeLessThanOrEqual(0.2);
    expect(metresBetween(draft.points[0], wish.start)).toBeLessThan(1);
    expect(courseOf(draft).shape).toBe(wish.shape);
    expect(draft.gainM).toBeGreaterThan(0);
  }
}

test('builds three loops one at a time, at a radius of distance ÷ 2π, without spurs', async () => {
  const progress = [];
  expectThreeThatFit(await (await setUp())(LOOP, { onProgress: (share) => progress.push(share) }), LOOP);
  expect([server.requests.length, server.mostAtOnce, progress]).toEqual([3, 1, [1 / 3, 2 / 3, 1]]);
  const { query } = server.requests[0];
  const radii = query.lonlats.split('|').map((pair) => {
    const [lon, lat] = pair.split(',').map(Number);
    return Math.round(metresBetween(start, { lat, lon }));
  });
  expect(radii).toEqual([0, 6366, 6366, 6366, 0]);
  expect(query).toMatchObject({
    'profile:correctMisplacedViaPoints': '1',
    'profile:correctMisplacedViaPointsDistance': '0',
  });
});

test('rescales an out-and-back that comes out too long, and never removes its spur', async () => {
  expectThreeThatFit(await (await setUp({ detour: 1.4 }))(OUT_AND_BACK), OUT_AND_BACK);
  expect(server.requests).toHaveLength(4);
  expect(JSON.stringify(server.requests)).not.toContain('correctMisplaced');
});

test('turns away from the sea', async () => {
  const generate = await setUp({ snap: (place) => (place.lat > 50.01 ? null : place) });
  expectThreeThatFit(await generate(OUT_AND_BACK), OUT_AND_BACK);
});

test('shows the only road once, and does not call it a loop', async () => {
  const generate = await setUp();
  server.always(brouterTrack([50, 50.18, 50].map((lat) => [8.7, lat])));
  expect(await generate(OUT_AND_BACK)).toMatchObject([{ hasElevation: false }]);
  await expect(generate(LOOP)).rejects.toMatchObject({ code: 'noRoad' });
});

const refusal = (body, status = 400) => ({ status, body });

test.each([
  ['no road at the start', refusal('from-position not mapped in existing datafile'), 'noRoadAtStart', 1],
  ['a start snapped 2 km away', brouterTrack([50.02, 50.2, 50.02].map((lat) => [8.7, lat])), 'noRoadAtStart', 1],
  ['no road at a waypoint', refusal('via1-position not mapped in existing datafile'), 'noRoad', 9],
  ['no map', refusal('datafile W30_N40.rd5 not found'), 'noRoad', 9],
  ['an island', refusal('target island detected for section 0'), 'noRoad', 9],
  ['a one-point line', brouterTrack([[8.7, 50]]), 'noRoad', 9],
  ['a track that stays too short', brouterTrack([50, 50.01, 50].map((lat) => [8.7, lat])), 'noRoad', 9],
  ['error text with status 200', refusal('no track found at pass=0', 200), 'noRoad', 9],
  ['a 404', refusal('', 404), 'noRoad', 9],
  ['the watchdog', refusal('operation killed by thread-priority-watchdog after 2 seconds'), 'busy', 1],
  ['the time limit', refusal('pass0 timeout after 60 seconds'), 'busy', 1],
  ['the throttle', refusal('Please, retry later!', 403), 'busy', 1],
  ['a blocked agent', refusal('Bad agent: okhttp', 403), 'busy', 1],
  ['a 500', refusal('', 500), 'busy', 1],
  ['a dropped connection', 'drop', 'unreachable', 1],
])('gives up on %s', async (_, fault, code, requests) => {
  const generate = await setUp();
  server.always(fault);
  await expect(generate(OUT_AND_BACK)).rejects.toMatchObject({ code });
  expect(server.requests).toHaveLength(requests);
});

test('gives up on a server that hangs', async () => {
  const generate = await setUp({}, 100);
  server.always('hang');
  await expect(generate(LOOP)).rejects.toMatchObject({ code: 'unreachable' });
});

test('stops on a 403 and keeps what it has', async () => {
  const generate = await setUp();
  server.next(null, refusal('Please, retry later!', 403));
  expect([(await generate(LOOP)).length, server.requests.length]).toEqual([1, 2]);
});

test('cancelling ends the request under way, and leaves the generator usable', async () => {
  const generate = await setUp();
  const cancel = new AbortController();
  server.next(null, 'hang');
  const result = generate(LOOP, { signal: cancel.signal });
  while (server.requests.length < 2) await new Promise((resolve) => setTimeout(resolve, 5));
  cancel.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(await generate(LOOP)).toHaveLength(3);
});

test.each([{ ...LOOP, targetM: 5000 }, { ...LOOP, targetM: 300_000, start: { lat: -17, lon: 179.9 } }, OUT_AND_BACK])(
  'the local builder meets %j',
  async (wish) => {
    expectThreeThatFit(await createGenerator({ builder: createLocalRouteBuilder() }).generate(wish), wish);
  },
);
