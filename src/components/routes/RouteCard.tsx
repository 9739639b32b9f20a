import { router } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Svg, { Polyline } from 'react-native-svg';
import { colors, radius, size, space } from '@/constants/theme';
import { deleteRoute, toggleStar } from '@/hooks/routeActions';
import type { RouteRow } from '@/hooks/useRouteList';
import { useFormat } from '@/hooks/useSettings';
import { OUTLINE_SIZE } from '@/lib/track/build';
import { glanceText } from '@/utils/windText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { cardStyle, Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Note, Text } from '../common/Text';

const THUMBNAIL = 56;
const SWIPE_WIDTH = 80;

const Bin = (): ReactElement => (
  <View style={styles.bin}>
    <Icon name="trash-outline" color={colors.caution} size={size.tabIcon} />
  </View>
);

export const RouteCard = memo(function RouteCard({ route, glance }: RouteRow): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, letting go of a swipe is also a press.
  const isSwiping = useRef(false);
  const { id, name, starred, hasElevation } = route;

  function askToDelete(): void {
    swipeable.current?.close();
    void deleteRoute(route);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={Bin}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={askToDelete}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      <Tappable
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={askToDelete}

        onPress={() => isSwiping.current || router.navigate(`/route/${id}`)}
        style={[cardStyle, styles.card]}
      >
        <View style={styles.thumbnail}>
          <Svg width={THUMBNAIL} height={THUMBNAIL} viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`}>
            <Polyline
              points={route.outline}
              fill="none"
              stroke={colors.action}
              strokeWidth={3.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <Column grow gap="xs">
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Row wrap style={styles.facts}>
            <Note>{format.distance(route.distanceM)}</Note>
            {hasElevation && <Note>{t('routes.gain', { height: format.height(route.gainM) })}</Note>}
            <Badge label={t(`routes.source.${route.source}`)} />
          </Row>
          {glance && (
            <Text variant="small" color={glance.danger ? colors.caution : colors.text}>
              {glanceText(glance)}
            </Text>
          )}
        </Column>
      </Tappable>
      <IconButton
        icon={starred ? 'star' : 'star-outline'}
        label={t(starred ? 'routes.unstar' : 'routes.star', { name })}
        onPress={() => toggleStar(id)}
        style={styles.star}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.ground },
  name: { marginRight: space.xxl },
  facts: { columnGap: space.md, rowGap: space.hair },
  star: { position: 'absolute', top: space.hair, right: space.hair },
  bin: { width: SWIPE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
