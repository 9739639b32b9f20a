import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, windColors } from '@/constants/theme';
import { useRide, useRouteAtM } from '@/hooks/useRide';
import { useFormat } from '@/hooks/useSettings';
import { nextChange, nextHeadsUp, type Ahead } from '@/lib/ride/ahead';
import { headsUpAheadText } from '@/utils/headsUpText';
import { clipSpans } from '@/utils/sketch';
import { Icon } from '../common/Icon';
import { Card, Row } from '../common/Layout';
import { Note, Text } from '../common/Text';
import { HAZARD_ICONS } from '../forecast/HeadsUps';

const MOST_STRIPES = 80;
/** Distances show in tenths, so finer steps would redraw for nothing. */
const STEP_M = 20;
const RIBBON_STEP_M = 200;

/** Head is tall and tail is low, so that the ribbon reads without colour. */
const STRIPE_HEIGHTS = { strongHead: 22, head: 18, cross: 12, tail: 8, strongTail: 6, unknown: 2 };

const Ribbon = memo(function Ribbon({ ahead, atM }: { ahead: Ahead; atM: number }): ReactElement {
  return (
    <View testID="wind-ribbon" aria-hidden style={styles.ribbon}>
      {clipSpans(ahead.spans, atM, ahead.lengthM, MOST_STRIPES).map(({ tone, fromM, toM }, i) => (
        <View key={i} style={{ flex: toM - fromM, height: STRIPE_HEIGHTS[tone], backgroundColor: windColors[tone] }} />
      ))}
    </View>
  );
});

/** The wind still to come, from wherever on the route the rider is. */
export function AheadCard({ lengthM }: { lengthM: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const ahead = useRide((ride) => ride.ahead);
  const isLost = useRide(({ state }) => state.progress.atM === null && state.motion.fix !== null);
  const atM = useRouteAtM(STEP_M);
  const change = ahead && nextChange(ahead, atM);
  const headsUp = ahead && nextHeadsUp(ahead, atM);
  const wind = t(`wind.name.${change?.spell ?? 'unknown'}`);

  return (
    <Card gap="sm" accessible testID="wind-ahead">
      <Row spread wrap gap="xs">
        <Text variant="title">
          {!change
            ? wind
            : change.inM === null
              ? t('ride.toFinish', { wind })
              : t('ride.changeIn', { wind, distance: format.distance(change.inM) })}
        </Text>
        <Text color={colors.soft}>{t('ride.toGo', { distance: format.distance(Math.max(0, lengthM - atM)) })}</Text>
      </Row>
      {ahead && <Ribbon ahead={ahead} atM={atM - (atM % RIBBON_STEP_M)} />}
      {headsUp && (
        <Row>
          <Icon name={HAZARD_ICONS[headsUp.kind]} color={colors.caution} />
          <Text variant="strong" color={colors.caution} style={styles.headsUp}>
            {headsUpAheadText(headsUp, atM, format)}
          </Text>
        </Row>
      )}
      {isLost && <Note>{t('ride.notOnRoute')}</Note>}
    </Card>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: space.xl - space.hair,
    borderRadius: radius.tiny,
    overflow: 'hidden',
  },
  headsUp: { flex: 1 },
});
