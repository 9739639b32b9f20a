import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useElapsedMs, useRide } from '@/hooks/useRide';
import { useFormat } from '@/hooks/useSettings';
import { averageSpeedMs } from '@/lib/ride/machine';
import { stopwatch } from '@/utils/dates';
import { plain } from '@/utils/numbers';
import { Stat } from '../common/Figures';
import { Row } from '../common/Layout';

export function RideTotals(): ReactElement {
  const { t } = useTranslation();
  const { distance, speed } = useFormat().units;
  const isPaused = useRide(({ state }) => state.phase === 'paused');
  const ridden = useRide(({ state: { tally } }) => plain(tally.distanceM / distance.size, 1));
  const average = useRide(({ state: { tally } }) =>
    plain(averageSpeedMs(tally.distanceM, tally.elapsedMs) / speed.size, 1),
  );
  return (
    <Row spread wrap testID="ride-totals">
      <Stat large label={t(isPaused ? 'ride.paused' : 'ride.elapsed')} value={stopwatch(useElapsedMs())} />
      <Stat large label={distance.symbol} value={ridden} />
      <Stat large label={t('ride.average', { unit: speed.symbol })} value={average} />
    </Row>
  );
}
