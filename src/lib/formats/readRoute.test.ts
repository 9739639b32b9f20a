import fc from 'fast-check';
import { fitBytes, gpxBytes, gpxDocument, gpxText, utf8 } from '@tests/support/files';
import { HOME, straight, winding } from '@tests/support/tracks';
import { wholeGpx } from '@tests/support/wholeReaders';
import { Failure, type FailureCode } from '../failure';
import { measureLine } from '../geo/line';
import { isPosition, travel } from '../geo/sphere';
import { finish } from '../job';
import { cleanName } from '../track/names';
import { DIRECTIONS } from '../track/route';
import { MAX_FILE_BYTES, readRoute } from './readRoute';
import { writeGpx } from './writeGpx';

const read = (bytes: Uint8Array) => finish(readRoute(bytes));
const RIDE = winding(600, 30);

test.each<[string, Uint8Array, FailureCode]>([
  ['an empty file', utf8(''), 'notRouteFile'],
  ['text', utf8('lat,lon\n1,2'), 'notRouteFile'],
  ['other XML', utf8('<?xml version="1.0"?><kml><Placemark/></kml>'), 'notRouteFile'],
  ['one point', gpxBytes(RIDE.slice(0, 1)), 'onePoint'],
  ['one place twice', gpxBytes([RIDE[0], RIDE[0]]), 'onePoint'],
  ['an empty track', gpxBytes([]), 'noPoints'],
  ['an empty document', utf8('<gpx version="1.1"/>'), 'noPoints'],
  ['only waypoints', utf8(gpxDocument('<wpt lat="1" lon="1"/><wpt lat="2" lon="2"/>')), 'onlyWaypoints'],
  ['an indoor ride', fitBytes(RIDE.map((point) => ({ ...point, lat: NaN, lon: NaN }))), 'noPositions'],
  ['a GPX file cut before its points', gpxBytes(RIDE).slice(0, 230), 'brokenFile'],
  ['a FIT file cut before its points', fitBytes(RIDE).slice(0, 14), 'brokenFile'],
  ['a file over 20 MB', new Uint8Array(MAX_FILE_BYTES + 1), 'fileTooLarge'],
])('%s is refused with its cause', (_, bytes, code) => expect(() => read(bytes)).toThrow(code));

describe.each([
  ['gpx', gpxBytes(RIDE, { extensions: true })],
  ['fit', fitBytes(RIDE, { name: 'Lakes', compressed: true })],
])('a %s file', (format, whole) => {
  test('is known by its content', () => {
    expect(read(whole)).toMatchObject({ format, name: 'Lakes', draft: { distanceM: expect.closeTo(600, 0) } });
  });

  test('that is cut or altered gives a sound route or a clear error', () => {
    const place = fc.nat(whole.length - 1);
    const changes = fc.array(fc.tuple(place, fc.oneof(fc.nat(255), fc.constantFrom(...utf8('<>/"&!-.9')))));
    fc.assert(
      fc.property(fc.option(place, { nil: undefined, freq: 2 }), changes, (cutAt, changed) => {
        const bytes = whole.slice(0, cutAt);
        for (const [at, byte] of changed) bytes[at] = byte;
        let draft;
        try {
          ({ draft } = read(bytes));
        } catch (error) {
          return error instanceof Failure;
        }
        const { points, distanceM, gainM, lossM, maxGradePct, minGradePct, outline } = draft;
        const figures = [distanceM, gainM, lossM, maxGradePct, minGradePct, ...outline.split(/[ ,]/).map(Number)];
        return (
          points.length >= 2 && points.every(({ lat, lon }) => isPosition(lat, lon)) && figures.every(Number.isFinite)
        );
      }),
      { numRuns: 300 },
    );
  });
});

test('rider report 21: two 25 km segments 100 km apart are offered as two routes', () => {
  const far = straight(0, 25_000, { from: travel(HOME, 0, 125_000) });
  const { draft, separate } = read(utf8(gpxText([straight(0, 25_000), far])));
  expect(draft.distanceM).toBeCloseTo(150_000, 0);
  expect(separate.map((points) => Math.round(measureLine(points).lengthM))).toEqual([25_000, 25_000]);
});

test('segments under 1 km apart are one ride, and a rider standing far off is no ride', () => {
  const [standing] = straight(0, 1, { from: travel(HOME, 0, 50_000) });
  const near = straight(0, 2000, { from: travel(HOME, 0, 2900) });
  expect(read(utf8(gpxText([straight(0, 2000), near, [standing, standing]]))).separate).toEqual([]);
});

test('a long import reports its progress in order', () => {
  const shares = [...readRoute(gpxBytes(winding(100_000, 21_000)))];
  expect(shares.length).toBeGreaterThan(20);
  expect(shares.filter((share, i) => !(share >= (shares[i - 1] ?? 0) && share <= 1))).toEqual([]);
});

test('an export is well-formed, and imports again with its name and stored points', () => {
  const point = fc.record({
    lat: fc.integer({ min: 1, max: 89e6 }).map((n) => n / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((n) => n / 1e6),
    eleM: fc.option(fc.integer({ min: -4000, max: 80_000 }).map((n) => n / 10)),
    timeMs: fc.option(fc.integer({ min: 1, max: 4e12 })),
  });
  const points = fc.uniqueArray(point, { minLength: 2, selector: ({ lat }) => lat });
  const word = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('<!--', ']]>', '&amp;', '</name>', '007'));
  const name = fc
    .array(word)
    .map((words) => cleanName(words.join('')))
    .filter(Boolean);
  fc.assert(
    fc.property(name, points, fc.constantFrom(...DIRECTIONS), (name, points, direction) => {
      const xml = writeGpx({ name, description: name, points, direction });
      const expected = direction === 'forward' ? points : points.map((p) => ({ ...p, timeMs: null })).reverse();
      expect(read(utf8(xml))).toMatchObject({ name, draft: { points: expected } });
      expect(wholeGpx(xml)).toEqual([expected]);
    }),
    { numRuns: 20 },
  );
});
