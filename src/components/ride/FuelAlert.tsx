import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { rideActions, useRide } from '@/hooks/useRide';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** A fueling reminder. It shows above whichever screen is open, until it is dismissed. */
export function FuelAlert(): ReactElement | null {
  const { t } = useTranslation();
  const alert = useRide((ride) => ride.alert);
  if (!alert) return null;
  const dismiss = <Button label={t('common.done')} scale="large" onPress={rideActions.dismissAlert} />;
  return (
    <View style={styles.place}>
      <Notice icon="nutrition-outline" title={alert.title} detail={alert.body} action={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: space.lg, paddingTop: space.sm } });
