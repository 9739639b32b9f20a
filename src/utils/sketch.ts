import type { Projection } from '@/lib/geo/frame';
import type { LatLon } from '@/lib/geo/sphere';
import { floorIndex, runsOf } from '@/lib/math';
import type { ToneSpan } from '@/lib/wind/along';

/** Points nearer together than this add nothing to a line that is four wide. */
const MIN_STEP_PX = 2;

/** An SVG path through `points`, without those that are too close to tell apart or that lie outside the drawing. */
export function sketchPath(
  points: readonly LatLon[],
  { project, width, height }: { project: Projection; width: number; height: number },
): string {
  const write = (command: string, x: number, y: number): string => `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
  let path = '';
  let isDrawing = false;
  let [lastX, lastY] = points.length > 0 ? project(points[0]) : [0, 0];
  for (let i = 1; i < points.length; i++) {
    const [x, y] = project(points[i]);
    if (Math.abs(x - lastX) < MIN_STEP_PX && Math.abs(y - lastY) < MIN_STEP_PX && i < points.length - 1) continue;
    const isOutside =
      (x < 0 && lastX < 0) || (y < 0 && lastY < 0) || (x > width && lastX > width) || (y > height && lastY > height);
    if (!isOutside) path += (isDrawing ? '' : write('M', lastX, lastY)) + write('L', x, y);
    isDrawing = !isOutside;
    lastX = x;
    lastY = y;
  }
  return path;
}

/** The spans between two distances. Where they are more than `most`, that many even steps each take the tone at their middle. */
export function clipSpans(spans: readonly ToneSpan[], fromM: number, toM: number, most: number): ToneSpan[] {
  const within = spans
    .filter((span) => span.toM > fromM && span.fromM < toM)
    .map((span) => ({ tone: span.tone, fromM: Math.max(span.fromM, fromM), toM: Math.min(span.toM, toM) }));
  if (within.length <= most) return within;
  const starts = within.map((span) => span.fromM);
  const stepM = (toM - fromM) / most;
  const tones = Array.from({ length: most }, (_, i) => within[floorIndex(starts, fromM + (i + 0.5) * stepM)].tone);
  return runsOf(tones, (tone) => tone).map(({ key, from, to }) => ({
    tone: key,
    fromM: fromM + from * stepM,
    toM: fromM + to * stepM,
  }));
}
