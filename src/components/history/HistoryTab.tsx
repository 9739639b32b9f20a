import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeSession } from '@/hooks/useSession';
import { useFormat } from '@/hooks/useSettings';
import type { SessionSummary } from '@/lib/ride/session';
import { rideShelf, useRides, type Unreadable } from '@/stores/shelves';
import { fullDate } from '@/utils/dates';
import { dotted } from '@/utils/numbers';
import { averageText } from '@/utils/windText';
import { Button } from '../common/Button';
import { LinkCard } from '../common/LinkCard';
import { List } from '../common/List';
import { Body } from '../common/Screen';
import { EmptyState, Loaded } from '../common/States';
import { UnreadableNotices } from '../common/UnreadableNotice';
import { WeatherCredit } from '../forecast/WeatherCredit';

const SKELETON = [86, 86, 86];

const SessionRow = memo(function SessionRow({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, routeName, startedAt, distanceM, avgSpeedMs, wind } = session;
  const met = wind ? averageText(wind.avgHeadMs, format) : t('ride.windUnknown');
  return (
    <LinkCard
      testID="session-row"
      title={routeName ?? t('history.freeRide')}
      lines={[fullDate(Date.parse(startedAt)), dotted(format.distance(distanceM), format.speed(avgSpeedMs), met)]}
      onPress={() => router.navigate(`/session/${id}`)}
    />
  );
});

function Sessions({ summaries, unreadable }: { summaries: SessionSummary[]; unreadable: Unreadable[] }): ReactElement {
  const { t } = useTranslation();
  const newestFirst = useMemo(() => [...summaries].sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1)), [summaries]);
  if (summaries.length + unreadable.length === 0) {
    return (
      <Body>
        <EmptyState icon="time-outline" title={t('history.emptyTitle')} body={t('history.emptyBody')}>
          <Button label={t('history.toRide')} tone="primary" scale="large" onPress={() => router.navigate('/ride')} />
        </EmptyState>
      </Body>
    );
  }
  return (
    <List
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SessionRow session={item} />}
      ListHeaderComponent={<UnreadableNotices records={unreadable} onRemove={removeSession} />}
      ListFooterComponent={<WeatherCredit />}
    />
  );
}

export function HistoryTab(): ReactElement {
  return (
    <Loaded from={useRides()} skeleton={SKELETON} onRetry={rideShelf.load}>
      {(listing) => <Sessions {...listing} />}
    </Loaded>
  );
}
