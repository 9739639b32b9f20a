import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startOpenMeteo } from '@tests/stand-ins/openMeteo';
import { runInspect } from '@tests/stand-ins/runInspect';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
const gpx = (lats) =>
  `<gpx><trk><name>North</name><trkseg>${lats.map((lat) => `<trkpt lat="${lat}" lon="11"/>`).join('')}</trkseg></trk></gpx>`;
let server;
const inspect = (...args) => runInspect(server, folder, ...args);

beforeAll(async () => {
  writeFileSync(join(folder, 'north.gpx'), gpx([48, 48.1]));
  writeFileSync(join(folder, 'point.gpx'), gpx([48]));
  writeFileSync(join(folder, 'huge.gpx'), Buffer.alloc(20 * 1024 * 1024 + 1));
  // The wind blows for one hour only, so that a time read in the local zone would miss it.
  const weather = (_, timeMs) => (timeMs === Date.parse('2027-01-06T09:00Z') ? { windSpeedMs: 5 } : null);
  server = await startOpenMeteo({ now: () => Date.parse('2027-01-06'), isoTimes: true, weather });
});
afterAll(async () => {
  rmSync(folder, { recursive: true });
  await server.close();
});

test('prints a line for each file, and exits 1 when one fails', async () => {
  const { status, lines } = await inspect('point.gpx', 'huge.gpx', 'absent.gpx', 'north.gpx');
  expect([status, server.requests]).toEqual([1, []]);
  expect(lines).toEqual([
    { file: 'point.gpx', error: expect.stringContaining("Couldn't read this file: no track points") },
    { file: 'huge.gpx', error: expect.stringContaining('20 MB') },
    { file: 'absent.gpx', error: expect.any(String) },
    {
      ...{ file: 'north.gpx', trackName: 'North', points: 2, first: [48, 11], last: [48.1, 11] },
      ...{ distanceM: expect.closeTo(11_120, -1), gainM: 0, lossM: 0, maxGradePct: 0, hasElevation: false },
    },
  ]);
});

test('analyses both directions at the given departure and speed', async () => {
  const { status, lines } = await inspect('--depart', '2027-01-06T09:00Z', '--speed', '30,0', 'north.gpx');
  const [{ better, forward, reverse }] = lines;
  expect([status, better]).toEqual([0, 'reverse']);
  expect(forward).toMatchObject({ headPct: 100, avgHeadMs: expect.closeTo(5), score: expect.closeTo(-50) });
  expect(forward.segments[1]).toMatchObject({ startKm: 0.5, etaISO: '2027-01-06T09:01:00.000Z', class: 'head' });
  expect([reverse.tailPct, forward.windCostMin > 0, reverse.windCostMin < 0]).toEqual([100, true, true]);
});

test('names no winner where the forecast ends during the ride', async () => {
  const [{ better, forward }] = (await inspect('--depart', '2027-01-06T09:20Z', 'north.gpx')).lines;
  expect([better, forward.score, forward.windCostMin]).toEqual([null, null, null]);
  expect([forward.segments[0].class, forward.segments.at(-1).class]).toEqual(['head', null]);
});

test.each([
  ['--speed', '99'],
  ['--depart', 'tomorrow'],
])('refuses %s %s', async (option, value) => {
  const stderr = expect.stringContaining(`${option} needs`);
  expect(await inspect(option, value, 'north.gpx')).toEqual({ status: 2, lines: [], stderr });
});
