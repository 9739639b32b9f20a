import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { useBuild } from '@/hooks/usePhone';
import { rideActions, useRide, useRideTab } from '@/hooks/useRide';
import { dotted } from '@/utils/numbers';
import { Button, IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { Body } from '../common/Screen';
import { Note } from '../common/Text';
import { WeatherCredit } from '../forecast/WeatherCredit';
import { AheadCard } from './AheadCard';
import { LivePanel } from './LivePanel';
import { RideMap } from './RideMap';
import { RideNotices } from './RideNotices';
import { RideTotals } from './RideTotals';

function Controls(): ReactElement {
  const { t } = useTranslation();
  const phase = useRide(({ state }) => state.phase);
  const canRecord = useRide(({ access }) => access === 'granted');
  const main =
    phase === 'recording'
      ? ({ icon: 'pause', label: t('ride.pause'), onPress: rideActions.pause } as const)
      : ({
          icon: 'play',
          label: t(phase === 'idle' ? 'ride.start' : 'ride.resume'),
          onPress: rideActions.record,
          disabled: !canRecord,
        } as const);
  return (
    <Row gap="lg">
      <Button {...main} tone="primary" scale="large" style={styles.fill} />
      {phase !== 'idle' && (
        <Button icon="stop" label={t('ride.stop')} scale="large" style={styles.fill} onPress={rideActions.stop} />
      )}
    </Row>
  );
}

export function RideTab(): ReactElement {
  const { t } = useTranslation();
  const { isDemo } = useBuild();
  const guide = useRide((ride) => ride.guide);
  const isIdle = useRide(({ state }) => state.phase === 'idle');
  useRideTab();

  return (
    <Body footer={<Controls />}>
      <RideNotices />
      <LivePanel />
      {guide && <AheadCard lengthM={guide.leg.line.lengthM} />}
      <RideTotals />
      <RideMap />
      <Row>
        <Note style={styles.fill}>
          {dotted(
            guide ? guide.route.name : t('ride.free'),
            guide && t(`common.direction.${guide.leg.direction}`),
            isDemo && t('ride.demo'),
          )}
        </Note>
        {guide && isIdle && (
          <IconButton icon="close" label={t('ride.dropRoute')} onPress={rideActions.unfollow} style={styles.drop} />
        )}
      </Row>
      <WeatherCredit />
    </Body>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, drop: { width: size.rideTarget, height: size.rideTarget } });
