import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useSettings';
import { useStravaList } from '@/hooks/useStrava';
import type { StravaItem, StravaKind } from '@/lib/strava';
import { fullDate } from '@/utils/dates';
import { dotted } from '@/utils/numbers';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { LinkCard } from '../common/LinkCard';
import { List } from '../common/List';
import { EmptyState, Loaded } from '../common/States';
import { Note } from '../common/Text';

export function StravaList({ kind, onDisconnected }: { kind: StravaKind; onDisconnected: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { list, retry, loadMore, importItem } = useStravaList(kind, onDisconnected);

  const linesOf = ({ distanceM, gainM, startedAtMs, garminDevice }: StravaItem): string[] => [
    dotted(format.distance(distanceM), t('routes.gain', { height: format.height(gainM) })),
    dotted(
      startedAtMs !== null && fullDate(startedAtMs),
      garminDevice && t('strava.recordedOn', { device: garminDevice }),
    ),
  ];

  return (
    <Loaded from={list} skeleton={[66, 66, 66]} onRetry={retry}>
      {({ items, more }) => (
        <List
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <LinkCard
              title={item.name}
              lines={linesOf(item)}
              endIcon="download-outline"
              onPress={() => importItem(item)}
            />
          )}
          ListEmptyComponent={
            more ? null : (
              <EmptyState icon="cloud-outline" title={t(`strava.empty.${kind}`)} body={t('strava.emptyBody')} />
            )
          }
          ListFooterComponent={
            <Column style={styles.footer}>
              {more && <Button label={t('strava.more')} onPress={loadMore} />}
              <Note centred>{t('strava.credit')}</Note>
            </Column>
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
