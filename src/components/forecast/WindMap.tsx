import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { boundsOf } from '@/lib/geo/frame';
import { placeAt } from '@/lib/geo/line';
import { toneSpans } from '@/lib/wind/along';
import type { Analysis } from '@/lib/wind/analyse';
import type { Course } from '@/lib/wind/course';
import { useCursor } from '@/stores/cursor';
import { Card } from '../common/Layout';
import { Note } from '../common/Text';
import { Legend } from '../map/Legend';
import { RouteMap } from '../map/RouteMap';
import { LINE_WIDTH, travelMarks, windLayer, windMarks } from '../map/windLayers';

const HEIGHT = 220;

/** The route coloured by its wind, with a dot that follows the charts' cursor. */
export function WindMap({ course, analysis }: { course: Course; analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const { line } = analysis.pacing.leg;
  const { share } = useCursor();
  const bounds = useMemo(() => boundsOf(course.forward.line.points), [course]);
  const marks = useMemo(() => [...windMarks(analysis, bounds), ...travelMarks(line)], [analysis, bounds, line]);
  const layers = useMemo(() => {
    const spans = toneSpans(analysis);
    const { lengthM } = line;
    if (course.shape !== 'outAndBack') return [windLayer(line, spans, 0, lengthM)];
    // The way back runs along the middle of a wider way out, so that both can be seen.
    return [
      windLayer(line, spans, 0, lengthM / 2, 3 * LINE_WIDTH),
      windLayer(line, spans, lengthM / 2, lengthM, LINE_WIDTH - 1),
    ];
  }, [analysis, course, line]);

  return (
    <Card gap="sm">
      <RouteMap
        {...{ bounds, layers, marks }}
        dot={share === null ? null : placeAt(line, share * line.lengthM)}
        height={HEIGHT}
      />
      <Legend />
      {course.shape === 'outAndBack' && <Note centred>{t('common.map.outAndBack')}</Note>}
    </Card>
  );
}
