import { Failure } from '@/lib/failure';
import { readFit } from '@/lib/formats/readFit';
import { readGpx } from '@/lib/formats/readGpx';
import { readRoute } from '@/lib/formats/readRoute';
import { metresBetween } from '@/lib/geo/sphere';
import { finish } from '@/lib/job';
import { wholeFit, wholeGpx } from '@tests/support/wholeReaders';
import { bytesOf, FILES, ROUTES } from './data';

const read = (file: string) => finish(readRoute(bytesOf(file)));

test.each(ROUTES)('$file imports as independent readers see it', (expected) => {
  const { draft, name } = read(expected.file);
  const apartM = (index: number, [lat, lon]: number[]) => metresBetween(draft.points.at(index)!, { lat, lon });
  expect(Math.abs(draft.distanceM / expected.distanceM - 1)).toBeLessThan(0.005);
  expect(apartM(0, expected.first)).toBeLessThan(1);
  expect(apartM(-1, expected.last)).toBeLessThan(1);
  expect({ name, hasElevation: draft.hasElevation }).toEqual({
    name: expected.name,
    hasElevation: expected.hasElevation,
  });
  expect(draft.points.length).toBe(expected.points > 20_000 ? 5000 : expected.points);
});

test.each(FILES.filter((file) => !ROUTES.includes(file)))('$file is refused with its cause', ({ file }) => {
  const cause = /one-point/.test(file) ? 'onePoint' : /waypoints/.test(file) ? 'onlyWaypoints' : 'noPositions';
  expect(() => read(file)).toThrow(new Failure(cause));
});

test('gain is within 10% of the barometer on at least 9 of the 12 barometric rides', () => {
  const errors = ROUTES.filter(({ barometric }) => barometric).map(({ file, deviceAscentM }) =>
    Math.abs(read(file).draft.gainM / deviceAscentM - 1),
  );
  expect(errors).toHaveLength(12);
  expect(errors.filter((error) => error <= 0.1).length).toBeGreaterThanOrEqual(9);
});

test.each(ROUTES.filter(({ file }) => file.endsWith('.gpx')))('$file in pieces equals a whole parse', ({ file }) => {
  const bytes = bytesOf(file);
  const encoding = /utf16le/.test(file) ? 'utf-16le' : /8859/.test(file) ? 'latin1' : 'utf-8';
  expect(finish(readGpx(bytes, 1500)).parts).toEqual(wholeGpx(new TextDecoder(encoding).decode(bytes)));
});

// The decoder cannot read a damaged file whole.
const SOUND_FITS = ROUTES.filter(({ file }) => file.endsWith('.fit') && !/damaged|truncated|-cut-/.test(file));

test.each(SOUND_FITS)('$file in chunks equals a whole parse', async ({ file }) => {
  const bytes = bytesOf(file);
  expect(finish(readFit(bytes, 3000)).parts.flat()).toEqual(await wholeFit(bytes));
});
