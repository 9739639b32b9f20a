import { resolve } from 'node:path';
import { startOpenMeteo } from '@tests/stand-ins/openMeteo';
import { runInspect } from '@tests/stand-ins/runInspect';

const ROUTES = resolve(process.env.REFERENCE_DATA, 'routes');

test.each(['garmin-edge500-ride.fit', 'komoot-dilltalradweg.gpx'])('analyses %s in a north wind', async (file) => {
  const server = await startOpenMeteo({ weather: () => ({ windSpeedMs: 5, windFromDeg: 0 }) });
  const run = await runInspect(server, ROUTES, '--depart', new Date().toISOString(), file).finally(server.close);
  const [{ first, last, distanceM, better, forward, reverse }] = run.lines;
  expect([run.status, server.requests.length]).toEqual([0, 1]);
  expect(server.requests[0].query.latitude).toMatch(/^(\d+(\.\d\d?)?(,|$)){1,8}$/);

  // In a steady wind, only the way made good against it counts.
  const headMs = (5 * (last[0] - first[0]) * 111_195) / distanceM;
  expect([forward.avgHeadMs, reverse.avgHeadMs]).toEqual([expect.closeTo(headMs, 2), expect.closeTo(-headMs, 2)]);
  expect(better).toBe(headMs < 0 ? 'forward' : 'reverse');
  expect(forward.headPct + forward.tailPct + forward.crossPct).toBe(100);
  expect(forward.segments).toHaveLength(Math.ceil(distanceM / 500));
});
