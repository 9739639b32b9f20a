import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { removeRoute } from '@/hooks/routeActions';
import { refreshStarred, useRouteList } from '@/hooks/useRouteList';
import type { RouteSummary } from '@/lib/track/route';
import type { Unreadable } from '@/stores/shelves';
import { Button } from '../common/Button';
import { Input } from '../common/Field';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { List } from '../common/List';
import { EmptyState } from '../common/States';
import { UnreadableNotices } from '../common/UnreadableNotice';
import { WeatherCredit } from '../forecast/WeatherCredit';
import { RouteCard } from './RouteCard';

export function RouteList({
  summaries,
  unreadable,
}: {
  summaries: RouteSummary[];
  unreadable: Unreadable[];
}): ReactElement {
  const { t } = useTranslation();
  const { rows, query, setQuery, order, nextOrder } = useRouteList(summaries);
  const orderName = t(`routes.order.${order}`);

  return (
    <>
      <Row style={styles.tools}>
        <Row grow style={styles.search}>
          <Icon name="search-outline" />
          <Input
            aria-label={t('routes.search')}
            placeholder={t('routes.search')}
            value={query}
            onChangeText={setQuery}
            returnKeyType="search"
            clearButtonMode="always"
          />
        </Row>
        <Button
          icon="swap-vertical"
          label={orderName}
          aria-label={t('routes.orderLabel', { order: orderName })}
          scale="small"
          onPress={nextOrder}
        />
      </Row>
      <List
        data={rows}
        keyExtractor={({ route }) => route.id}
        renderItem={({ item }) => <RouteCard {...item} />}
        onRefresh={refreshStarred}
        ListHeaderComponent={<UnreadableNotices records={unreadable} onRemove={removeRoute} />}
        ListEmptyComponent={
          query ? (
            <EmptyState icon="search-outline" title={t('routes.noMatch', { query })} body={t('routes.noMatchBody')} />
          ) : null
        }
        ListFooterComponent={
          <Column gap="hair" style={styles.footer}>
            {rows[0]?.route.starred && (
              <Button
                icon="refresh"
                label={t('routes.refreshStarred')}
                tone="quiet"
                scale="small"
                onPress={refreshStarred}
              />
            )}
            {rows.some(({ glance }) => glance) && <WeatherCredit />}
          </Column>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingTop: space.md },
  search: { paddingHorizontal: space.md, borderRadius: radius.pill, backgroundColor: colors.raised },
  footer: { paddingTop: space.sm },
});
