import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants/theme';
import { routeShelf, useRoutes } from '@/stores/shelves';
import { Button, IconButton } from '../common/Button';
import { Body } from '../common/Screen';
import { EmptyState, Loaded } from '../common/States';
import { ImportSheet } from './ImportSheet';
import { RouteList } from './RouteList';

const SKELETON = [44, 98, 98, 98];

export function RoutesTab(): ReactElement {
  const { t } = useTranslation();
  const listing = useRoutes();
  const [isImporting, setImporting] = useState(false);

  const bottom = useSafeAreaInsets().bottom + space.xl;
  // The sheet waits beneath Strava's screens, so that backing out returns to it. A new route closes it.
  const [listed, setListed] = useState(listing);
  if (listed !== listing) {
    setListed(listing);
    setImporting(false);
  }
  const isFocused = useIsFocused();

  return (
    <>
      <Loaded from={listing} skeleton={SKELETON} onRetry={routeShelf.load}>
        {({ summaries, unreadable }) =>
          summaries.length + unreadable.length > 0 ? (
            <RouteList summaries={summaries} unreadable={unreadable} />
          ) : (
            <Body>
              <EmptyState icon="map-outline" title={t('routes.emptyTitle')} body={t('routes.emptyBody')}>
                <Button label={t('routes.import')} tone="primary" scale="large" onPress={() => setImporting(true)} />
                <Button label={t('routes.generate')} scale="large" onPress={() => router.navigate('/generate')} />
              </EmptyState>
            </Body>
          )
        }
      </Loaded>
      <IconButton
        icon="add"
        label={t('routes.add')}
        color={colors.onAction}
        iconSize={size.tabIcon}
        onPress={() => setImporting(true)}
        style={[styles.add, { bottom }]}
      />
      {isImporting && isFocused && <ImportSheet onClose={() => setImporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  add: {
    position: 'absolute',
    right: space.lg,
    width: size.rideTarget,
    height: size.rideTarget,
    backgroundColor: colors.action,
  },
});
