import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { windColors } from '@/constants/theme';
import type { WindMet } from '@/lib/wind/along';
import { meanWind } from '@/utils/columns';
import { Bars, Plot } from './Plot';

const HEIGHT = 72;
/** The scale reaches at least this far, so that a breeze looks like one. */
const LEAST_REACH_MS = 4;

export function WindPlot({ columns, width }: { columns: (WindMet | null)[][]; width: number }): ReactElement {
  const { t } = useTranslation();
  const size = { width, height: HEIGHT };
  const bars = columns.map(meanWind).map((wind) => wind && { value: wind.headMs, color: windColors[wind.tone] });
  const reach = Math.max(LEAST_REACH_MS, ...bars.map((bar) => Math.abs(bar?.value ?? 0)));
  return (
    <Plot title={t('detail.charts.wind')} note={t('detail.charts.windKey')} size={size}>
      <Bars bars={bars} range={{ min: -reach, max: reach }} size={size} />
    </Plot>
  );
}
