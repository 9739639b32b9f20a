import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, opacity, radius, size, space } from '@/constants/theme';
import type { Departure, StripHour } from '@/hooks/useDeparture';
import { lerp, rangeOf, type Range } from '@/lib/math';
import { clockTime, timeOrDay } from '@/utils/dates';
import { dotted, signed } from '@/utils/numbers';
import { costText, dangerText } from '@/utils/windText';
import { atLeast } from '../charts/Plot';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

const BAR = { min: 6, max: 28 };
const HOUR_WIDTH = size.target + space.xs;
/** Scores closer together than this do not fill the bars' range. */
const LEAST_SPREAD = 10;

interface HourProps extends StripHour {
  nowMs: number;
  scores: Range;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

function Hour({ departureMs, rating, nowMs, scores, isChosen, disabled, onPress }: HourProps): ReactElement {
  const { t } = useTranslation();
  const isNow = departureMs === nowMs;
  const when = isNow ? t('common.now') : timeOrDay(departureMs, nowMs);
  const spoken = rating
    ? dotted(
        t('detail.stripHour', {
          when,
          score: signed(rating.figures.score),
          cost: costText(rating.figures.windCostMin),
        }),
        rating.danger && dangerText(rating.danger),
        rating.dark && t('best.light.dark'),
      )
    : t('detail.stripUnknown', { when });
  const height = rating ? lerp(BAR.min, BAR.max, (rating.figures.score - scores.min) / (scores.max - scores.min)) : 0;

  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken}
      disabled={disabled}
      onPress={onPress}
      style={[styles.hour, isChosen && styles.chosen]}
    >
      <Text variant="smallStrong">{rating ? signed(rating.figures.score) : t('common.unknown')}</Text>
      <View style={styles.well}>
        {rating?.danger ? (
          <Icon name="warning-outline" color={colors.caution} />
        ) : (
          <View style={[styles.bar, { height }, rating?.dark && styles.dark]} />
        )}
      </View>
      <Text variant="tinyStrong">{isNow ? when : clockTime(departureMs)}</Text>
      <Text variant="tiny" color={colors.soft}>
        {rating ? t('detail.stripCost', { minutes: signed(rating.figures.windCostMin) }) : ' '}
      </Text>
    </Tappable>
  );
}

/** Twelve departures side by side, for "now or later". */
export function DepartureStrip({ strip, nowMs, chosenMs, horizonMs, choose }: Departure): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const scores = atLeast(
    rangeOf(strip.map(({ rating }) => rating?.figures.score ?? null)) ?? { min: 0, max: 0 },
    LEAST_SPREAD,
  );
  const chosen = strip.findIndex(({ departureMs }) => departureMs === (chosenMs ?? nowMs));

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, chosen - 3) * HOUR_WIDTH });
  }, [chosen]);

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={t('detail.departure')} style={styles.hours}>
        {strip.map((hour, i) => (
          <Hour
            key={i}
            {...hour}
            {...{ nowMs, scores }}
            isChosen={i === chosen}
            disabled={hour.departureMs > horizonMs}
            onPress={() => choose(hour.departureMs)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row' },
  hour: {
    minWidth: HOUR_WIDTH,
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: space.xs,
    paddingHorizontal: space.hair,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.raised },
  well: { height: BAR.max, justifyContent: 'flex-end' },
  bar: { width: space.md, borderRadius: radius.tiny, backgroundColor: colors.action },
  dark: { opacity: opacity.disabled },
});
