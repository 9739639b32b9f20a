import { useMemo, type ReactElement } from 'react';
import { boundsOf } from '@/lib/geo/frame';
import { runsOf } from '@/lib/math';
import { windMetAt, type RidePoint } from '@/lib/ride/session';
import type { WindTone } from '@/lib/wind/along';
import { columnAt, intoColumns, meanWind } from '@/utils/columns';
import { Card } from '../common/Layout';
import { Legend } from '../map/Legend';
import { RouteMap } from '../map/RouteMap';
import type { MapLine } from '../map/types';
import { LINE_WIDTH, MOST_LINES, toneStyle } from '../map/windLayers';

const HEIGHT = 220;

/** Even stretches of the ride each take the colour of their mean wind. Nothing is drawn across a pause. */
function trackLines(points: readonly RidePoint[], distanceM: number): MapLine[] {
  const tones = intoColumns(points, ({ atM }) => atM, distanceM, MOST_LINES).map(
    (column) => meanWind(column.map(windMetAt))?.tone ?? 'unknown',
  );
  const toneAt = ({ atM }: RidePoint): WindTone => tones[columnAt(atM, distanceM, MOST_LINES)];
  return runsOf(points, ({ part }) => part).flatMap((part) => {
    const ridden = points.slice(part.from, part.to);
    return runsOf(ridden, toneAt).map(({ key, from, to }) => ({
      points: ridden.slice(from, to + 1),
      ...toneStyle(key),
    }));
  });
}

export function SessionMap({ points, distanceM }: { points: readonly RidePoint[]; distanceM: number }): ReactElement {
  const bounds = useMemo(() => boundsOf(points), [points]);
  const layers = useMemo(() => [{ lines: trackLines(points, distanceM), width: LINE_WIDTH }], [points, distanceM]);
  return (
    <Card gap="sm">
      <RouteMap
        bounds={bounds}
        layers={layers}
        marks={[{ kind: 'start', place: points[0], towardDeg: 0 }]}
        height={HEIGHT}
      />
      <Legend />
    </Card>
  );
}
