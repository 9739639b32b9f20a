import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { rideActions, useRide } from '@/hooks/useRide';
import { Button } from '../common/Button';
import { Card } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Note, Text } from '../common/Text';

function AccessPanel({ problem }: { problem: 'denied' | 'approximate' | 'switchedOff' }): ReactElement {
  const { t } = useTranslation();
  const openSettings = rideActions.settingsOpener();
  return (
    <Notice icon="location-outline" title={t(`ride.access.${problem}.title`)} detail={t(`ride.access.${problem}.body`)}>
      {!openSettings && <Note>{t('ride.access.browser')}</Note>}
      <Button
        label={t(openSettings ? 'ride.access.openSettings' : 'ride.access.checkAgain')}
        scale="large"
        onPress={openSettings ?? rideActions.checkAccess}
      />
    </Notice>
  );
}

/** Filled, so that it is seen at a glance. */
function OffRouteBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="off-route" gap="hair" accessible role="alert" style={styles.banner}>
      <Text variant="figure" color={colors.onAction}>
        {t('ride.offRoute')}
      </Text>
      <Note color={colors.onAction}>{t('ride.offRouteBody')}</Note>
    </Card>
  );
}

/** Whatever is wrong, above all else on the screen. */
export function RideNotices(): ReactElement {
  const { t } = useTranslation();
  const access = useRide((ride) => ride.access);
  const isOffRoute = useRide(({ state }) => state.phase === 'recording' && state.progress.offRoute);
  const saveFailed = useRide((ride) => ride.saveFailed);
  const restored = useRide((ride) => ride.restored);
  return (
    <>
      {isOffRoute && <OffRouteBanner />}
      {access && access !== 'granted' && <AccessPanel problem={access === 'undetermined' ? 'denied' : access} />}
      {saveFailed && <Notice title={t('ride.notSaving')} />}
      {restored && <Notice quiet title={t('ride.restored')} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { backgroundColor: colors.caution, borderColor: colors.caution } });
