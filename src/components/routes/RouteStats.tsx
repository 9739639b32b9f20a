import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useSettings';
import { statsFacing, type RouteStats as Stats } from '@/lib/track/route';
import { durationMs, type Pacing } from '@/lib/wind/pacing';
import { duration } from '@/utils/dates';
import { percent } from '@/utils/numbers';
import { Stat } from '../common/Figures';
import { Row } from '../common/Layout';

/** The five stats, for the direction shown. */
export function RouteStats({ stats, pacing }: { stats: Stats; pacing: Pacing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceM, gainM, lossM, maxGradePct, hasElevation } = statsFacing(stats, pacing.leg.direction);
  const ifKnown = (value: string): string => (hasElevation ? value : t('common.unknown'));
  return (
    <Row spread wrap>
      <Stat label={t('detail.distance')} value={format.distance(distanceM)} />
      <Stat label={t('detail.gain')} value={ifKnown(format.height(gainM))} />
      <Stat label={t('detail.loss')} value={ifKnown(format.height(lossM))} />
      <Stat label={t('detail.maxGrade')} value={ifKnown(percent(maxGradePct))} />
      <Stat label={t('detail.duration')} value={duration(durationMs(pacing))} />
    </Row>
  );
}
