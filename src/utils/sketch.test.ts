import { intoColumns } from './columns';
import { clipSpans, sketchPath } from './sketch';

const canvas = { project: ({ lat, lon }) => [lon, lat] as [number, number], width: 300, height: 200 };

test('a line of 20,000 points is drawn with fewer points than it has pixels, and keeps its ends', () => {
  const path = sketchPath(
    Array.from({ length: 20_001 }, (_, i) => ({ lat: 100, lon: (300 * i) / 20_000 })),
    canvas,
  );
  expect(path.split('L').length).toBeLessThan(300);
  expect(path).toMatch(/^M0\.0 100\.0.*L300\.0 100\.0$/);
});

test('what lies outside the drawing is left out, and a line that crosses it is kept', () => {
  const along = (...lons: number[]) =>
    sketchPath(
      lons.map((lon) => ({ lat: 50, lon })),
      canvas,
    );
  expect(along(-900, -600, -300)).toBe('');
  expect(along(-900, -600, 600, 900)).toBe('M-600.0 50.0L600.0 50.0');
});

test('spans are cut to the stretch, and merged only when there are too many', () => {
  const spans = Array.from(
    { length: 1000 },
    (_, i) => ({ tone: i % 2 ? 'head' : 'tail', fromM: i, toM: i + 1 }) as const,
  );
  expect(clipSpans(spans, 0.5, 2, 10)).toEqual([
    { tone: 'tail', fromM: 0.5, toM: 1 },
    { tone: 'head', fromM: 1, toM: 2 },
  ]);
  const merged = clipSpans(spans, 0, 1000, 37);
  expect(merged.length).toBeLessThanOrEqual(37);
  expect(merged.at(-1).toM).toBeCloseTo(1000);
});

test('a column between two items shows the earlier one', () => {
  expect(intoColumns([0, 10, 60], (atM) => atM, 100, 4)).toEqual([[0, 10], [10], [60], [60]]);
});
