import fc from 'fast-check';
import { z } from 'zod';
import { ridePoints } from '@tests/support/stored';
import { ridePacking, trackPacking } from './columns';
import { seal, unseal } from './envelope';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyNumber = fc.double({ noNaN: true, noDefaultInfinity: true });
const point = fc.record({
  lat: between(-90, 90),
  lon: between(-180, 180),
  eleM: fc.option(fc.oneof(between(-500, 9000), anyNumber)),
  timeMs: fc.option(fc.oneof(between(1.7e12, 1.8e12), between(-8.64e15, 8.64e15))),
});

const isNear = (got: number | null, wanted: number | null, step: number) =>
  got === null || wanted === null ? got === wanted : Math.abs(got - wanted) <= step / 2 + Math.abs(wanted) * 1e-15;

test('any track comes back within half a step, with its gaps', () => {
  fc.assert(
    fc.property(fc.array(point, { maxLength: 30 }), (points) => {
      const packed = unseal(trackPacking.schema, seal(trackPacking.pack(points)));
      const back = trackPacking.unpack(packed!);
      expect(back).toHaveLength(points.length);
      return points.every(
        ({ lat, lon, eleM, timeMs }, i) =>
          isNear(back[i].lat, lat, 1e-6) &&
          isNear(back[i].lon, lon, 1e-6) &&
          isNear(back[i].eleM, eleM, 0.1) &&
          isNear(back[i].timeMs, timeMs, 1000),
      );
    }),
    { numRuns: 500 },
  );
});

test('the date line, and the farthest values that a polyline holds, come back exactly', () => {
  const farMs = (2 ** 29 - 1) * 1000;
  const times = [0, farMs, null, farMs, -farMs, farMs + 1000, -farMs - 1000, null];
  const points = times.map((timeMs, i) => ({ lat: i % 2 ? 90 : -90, lon: i % 2 ? -180 : 180, eleM: null, timeMs }));
  expect(trackPacking.unpack(trackPacking.pack(points))).toEqual(points);
});

test('a height that is no number comes back as unknown, and harms no other', () => {
  const points = [NaN, Infinity, 12.3].map((eleM) => ({ lat: 1, lon: 2, eleM, timeMs: null }));
  expect(trackPacking.unpack(trackPacking.pack(points)).map(({ eleM }) => eleM)).toEqual([null, null, 12.3]);
});

test('a ride point with every field takes at most 20 bytes', () => {
  const points = ridePoints(2000);
  expect(ridePacking.unpack(ridePacking.pack(points))).toEqual(points);
  expect(Buffer.byteLength(seal(ridePacking.pack(points))) / points.length).toBeLessThanOrEqual(20);
});

test('a piece with any character changed, added or missing is noticed', () => {
  const text = seal(ridePacking.pack(ridePoints(40)));
  const edit = [fc.nat(text.length - 1), fc.nat(3), fc.string({ maxLength: 2 })] as const;
  fc.assert(
    fc.property(...edit, (at, removed, added) => {
      const altered = text.slice(0, at) + added + text.slice(at + removed);
      return altered.trimEnd() === text || unseal(z.unknown(), altered) === null;
    }),
    { numRuns: 3000 },
  );
});
