import fc from 'fast-check';
import { HOME, road, straight } from '@tests/support/tracks';
import { boundsOf, fitBounds } from './frame';
import { measureLine, placeAt, reverseLine, sliceLine } from './line';
import { bearingDeg, isPosition, metresBetween, signedDeg, travel } from './sphere';

test("Los Angeles to New York matches Williams' Aviation Formulary: 0.623585 radians, leaving on 66°", () => {
  const lax = { lat: 33 + 57 / 60, lon: -(118 + 24 / 60) };
  const jfk = { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) };
  expect(metresBetween(lax, jfk) / 6_371_008.8).toBeCloseTo(0.623585, 5);
  expect(bearingDeg(lax, jfk)).toBeCloseTo(65.89, 1);
});

test('travelling and measuring agree anywhere on the globe', () => {
  const place = fc.record({ lat: fc.integer({ min: -80, max: 80 }), lon: fc.integer({ min: -180, max: 180 }) });
  fc.assert(
    fc.property(place, fc.nat(359), fc.integer({ min: 1, max: 500_000 }), (from, headingDeg, distanceM) => {
      const to = travel(from, headingDeg, distanceM);
      expect(metresBetween(from, to)).toBeCloseTo(distanceM, 3);
      expect(signedDeg(bearingDeg(from, to) - headingDeg)).toBeCloseTo(0, 3);
      expect(Math.abs(to.lon)).toBeLessThanOrEqual(180);
    }),
  );
});

test.each([
  [0, 0, false],
  [NaN, 1, false],
  [90.1, 1, false],
  [1, -180.1, false],
  [0, 11, true],
  [51.5, 0, true],
])('%d, %d is a position: %s', (lat, lon, expected) => expect(isPosition(lat, lon)).toBe(expected));

test('a line is measured, reversed, sliced and held to its ends', () => {
  const line = measureLine(
    road(
      [
        [0, 3000],
        [90, 1000],
      ],
      { stepM: 1000 },
    ),
  );
  expect(line.lengthM).toBeCloseTo(4000);
  expect(metresBetween(HOME, placeAt(line, 2500))).toBeCloseTo(2500);
  expect(metresBetween(HOME, placeAt(reverseLine(line), 2500))).toBeCloseTo(1500);
  expect(measureLine(sliceLine(line, 500, 3200)).lengthM).toBeCloseTo(2700);
  expect(placeAt(line, -5)).toEqual(HOME);
  expect(metresBetween(placeAt(line, 9000), line.points[4])).toBeCloseTo(0);
});

test('a track over the 180th meridian is drawn in one piece, west to east', () => {
  const points = straight(90, 10_000, { from: { lat: 0.5, lon: 179.96 }, stepM: 2500 });
  const project = fitBounds(boundsOf(points), 120, 120, 10);
  expect(points.map((point) => Math.round(project(point)[0]))).toEqual([10, 35, 60, 85, 110]);
});
