import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useSettings';
import { useWidth } from '@/hooks/useWidth';
import { rangeOf } from '@/lib/math';
import { windMetAt, type Session } from '@/lib/ride/session';
import { intoColumns, mean } from '@/utils/columns';
import { Axis } from '../charts/Axis';
import { columnsIn, Curve, Plot } from '../charts/Plot';
import { WindPlot } from '../charts/WindPlot';
import { Card, Column } from '../common/Layout';

export function SessionCharts({ session: { points, distanceM, wind } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const size = { width, height: 72 };
  const columns = intoColumns(points, ({ atM }) => atM, distanceM, columnsIn(width));
  // Minutes of standing at one spot would drag its column to zero.
  const speeds = columns.map((column) => mean(column.map(({ speedMs }) => speedMs).filter((speedMs) => speedMs > 0)));
  const range = rangeOf(speeds) ?? { min: 0, max: 0 };
  const timeAt = (atM: number): number =>
    (points.find((point) => point.atM >= atM) ?? points[points.length - 1]).timeMs;

  return (
    <Card>
      <Column
        gap="md"
        onLayout={onLayout}
        accessible
        role="img"
        aria-label={t('history.charts', { speed: format.speeds(range) })}
      >
        <Plot title={t('history.speed')} note={format.speeds(range)} size={size}>
          <Curve
            values={speeds}
            range={{ min: 0, max: 1.1 * range.max + 0.1 }}
            size={size}
            color={colors.action}
            fill={colors.actionWash}
          />
        </Plot>
        {wind && <WindPlot columns={columns.map((column) => column.map(windMetAt))} width={width} />}
        <Axis lengthM={distanceM} timeAt={timeAt} />
      </Column>
    </Card>
  );
}
