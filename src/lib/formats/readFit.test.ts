import fc from 'fast-check';
import { FIT_HEADER_BYTES, fitBytes } from '@tests/support/files';
import { winding } from '@tests/support/tracks';
import { wholeFit } from '@tests/support/wholeReaders';
import { metresBetween } from '../geo/sphere';
import { finish } from '../job';
import { readFit } from './readFit';

const RIDE = winding(400, 40);
const RECORD_BYTES = 23;
const CRC_BYTES = 2;

const read = (bytes: Uint8Array, chunkBytes?: number) => finish(readFit(bytes, chunkBytes));
const outcome = (bytes: Uint8Array) => {
  const { parts, damaged } = read(bytes);
  return { counts: parts.map((part) => part.length), damaged };
};

test.each([false, true])('records give position, height and time (compressed times: %s)', (compressed) => {
  const { parts, name, damaged } = read(fitBytes(RIDE, { name: 'Süd 007', compressed }));
  expect([name, damaged, parts[0].length]).toEqual(['Süd 007', false, 40]);
  parts[0].forEach((point, i) => {
    expect(metresBetween(point, RIDE[i])).toBeLessThan(0.02);
    expect(Math.abs(point.eleM! - RIDE[i].eleM!)).toBeLessThan(0.11);
    expect(point.timeMs).toBe(RIDE[i].timeMs);
  });
});

test('records with no position, or at 0, 0, are skipped, and an unset height is unknown', () => {
  const [first] = RIDE;
  const records = [
    { ...first, lat: NaN, lon: NaN },
    { ...first, lat: 0, lon: 0 },
    { ...first, eleM: null },
  ];
  expect(read(fitBytes(records)).parts).toMatchObject([[{ eleM: null }]]);
});

test('every file of a chain is read', () => {
  const chain = Buffer.concat([fitBytes(RIDE), fitBytes(RIDE.slice(30))]);
  expect(outcome(chain)).toEqual({ counts: [40, 10], damaged: false });
});

test('a file that was never closed gives every record', () => {
  const bytes = fitBytes(RIDE).slice(0, -CRC_BYTES).fill(0, 4, 8).fill(0, 12, FIT_HEADER_BYTES);
  expect(outcome(bytes)).toEqual({ counts: [40], damaged: true });
});

test.each([1, RECORD_BYTES - 1, RECORD_BYTES])('a file %d bytes short gives every complete record', (lost) => {
  expect(outcome(fitBytes(RIDE).slice(0, -CRC_BYTES - lost))).toEqual({ counts: [39], damaged: true });
});

test('a damaged tail gives what came before', () => {
  const bytes = fitBytes(RIDE).fill(0x4f, -CRC_BYTES - 5 * RECORD_BYTES);
  expect(outcome(bytes)).toEqual({ counts: [35], damaged: true });
});

test('chunks of any size equal a whole-file parse', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 600 }), fc.boolean(), async (chunkBytes, compressed) => {
      const bytes = new Uint8Array([...fitBytes(RIDE, { name: 'Lakes', compressed }), ...fitBytes(RIDE.slice(25))]);
      expect(read(bytes, chunkBytes).parts.flat()).toEqual(await wholeFit(bytes));
    }),
    { numRuns: 30 },
  ));
