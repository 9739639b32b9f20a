import { useMemo, type ReactElement } from 'react';
import { colors } from '@/constants/theme';
import { boundsOf, type Bounds } from '@/lib/geo/frame';
import type { LatLon } from '@/lib/geo/sphere';
import type { RouteDraft } from '@/lib/track/build';
import { Card } from '../common/Layout';
import { RouteMap } from '../map/RouteMap';
import { LINE_WIDTH } from '../map/windLayers';

const HEIGHT = 240;
const WORLD: Bounds = { centre: { lat: 30, lon: 0 }, latSpan: 80, lonSpan: 120 };
const TOWN_DEG = 0.1;

interface Props {
  start: LatLon | null;
  candidates: RouteDraft[];
  chosen: RouteDraft | undefined;
  onPickStart: (place: LatLon) => void;
}

export function CandidateMap({ start, candidates, chosen, onPickStart }: Props): ReactElement {
  const bounds = useMemo(() => {
    if (candidates.length > 0) return boundsOf(candidates.flatMap(({ points }) => points));
    return start ? { centre: start, latSpan: TOWN_DEG, lonSpan: TOWN_DEG } : WORLD;
  }, [start, candidates]);
  const layers = useMemo(
    () => [
      { lines: candidates.map(({ points }) => ({ points, color: colors.faint })), width: LINE_WIDTH / 2 },
      { lines: chosen ? [{ points: chosen.points, color: colors.action }] : [], width: LINE_WIDTH },
    ],
    [candidates, chosen],
  );
  return (
    <Card>
      <RouteMap
        {...{ bounds, layers }}
        marks={start ? [{ kind: 'start', place: start, towardDeg: 0 }] : []}
        height={HEIGHT}
        onPickPlace={onPickStart}
      />
    </Card>
  );
}
