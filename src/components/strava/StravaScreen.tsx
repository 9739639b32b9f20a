import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useStravaConnection } from '@/hooks/useStrava';
import type { StravaApplication, StravaKind } from '@/lib/strava';
import { Button } from '../common/Button';
import { goBack, Page } from '../common/Screen';
import { Segmented } from '../common/Segmented';
import { EmptyState, Loaded } from '../common/States';
import { ApplicationForm } from './ApplicationForm';
import { StravaList } from './StravaList';

const KINDS: StravaKind[] = ['route', 'activity'];

export function StravaScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, recheck, connect } = useStravaConnection();
  const [kind, setKind] = useState(KINDS[0]);
  // Backing out of the consent returns to where the rider came from.
  const connectOrLeave = async (application?: StravaApplication): Promise<unknown> =>
    (await connect(application)) === false && goBack();

  return (
    <Page title={t('strava.title')}>
      <Loaded from={status} skeleton={[44, 66, 66]} onRetry={recheck}>
        {(known) =>
          known === 'connected' ? (
            <>
              <View style={styles.kinds}>
                <Segmented
                  label={t('strava.choose')}
                  options={KINDS}
                  value={kind}
                  nameOf={(option) => t(`strava.kinds.${option}`)}
                  onChange={setKind}
                />
              </View>
              <StravaList key={kind} kind={kind} onDisconnected={recheck} />
            </>
          ) : known === 'needsApplication' ? (
            <ApplicationForm onSubmit={connectOrLeave} />
          ) : (
            <EmptyState icon="cloud-offline-outline" title={t(`strava.status.${known}`)}>
              <Button
                label={t(known === 'reconnect' ? 'strava.reconnect' : 'strava.connect')}
                tone="primary"
                scale="large"
                onPress={() => connectOrLeave()}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ kinds: { paddingHorizontal: space.lg, paddingTop: space.sm } });
