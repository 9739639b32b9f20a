import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, space } from '@/constants/theme';
import type { Departure } from '@/hooks/useDeparture';
import { useFormat } from '@/hooks/useSettings';
import { DIRECTIONS } from '@/lib/track/route';
import type { Analysis } from '@/lib/wind/analyse';
import { percent, signed, signedMinutes } from '@/utils/numbers';
import { averageText, feltClass } from '@/utils/windText';
import { Badge } from '../common/Badge';
import { Fact } from '../common/Figures';
import { Icon } from '../common/Icon';
import { cardStyle, Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Label, Note, Text } from '../common/Text';
import { SharesBar } from './SharesBar';

/** With large text on a small phone, the two cards stand one above the other. */
const LEAST_CARD_WIDTH = 136;

function Facts({ analysis: { figures, unknownFromM } }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!figures) return <Note>{t('wind.name.unknown')}</Note>;
  const { lastQuarterHeadMs } = figures;
  const whole = (value: string): string => (unknownFromM === null ? value : t('common.unknown'));
  return (
    <>
      <SharesBar shares={figures} />
      <Column gap="hair">
        <Fact label={t('detail.averageShort')} value={averageText(figures.avgHeadMs, format)} />
        <Fact label={t('detail.windCost')} value={whole(signedMinutes(figures.windCostMin))} />
        <Fact
          label={t('detail.lastQuarter')}
          value={whole(t(`wind.lastQuarter.${feltClass(lastQuarterHeadMs ?? 0)}`))}
        />
        <Fact label={t('detail.temp')} value={format.temps(figures.tempC)} />
        <Fact label={t('detail.rain')} value={percent(figures.maxRainProbPct)} />
        <Fact label={t('detail.score')} value={whole(signed(figures.score))} />
      </Column>
      {unknownFromM !== null && <Note color={colors.caution}>{t('detail.partial')}</Note>}
    </>
  );
}

/** The better direction is highlighted. The one that the rest of the screen shows has the tick. */
export function DirectionCards({ comparison, direction: shown, chooseDirection }: Departure): ReactElement {
  const { t } = useTranslation();
  const minWidth = LEAST_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Column>
      {comparison.better === 'similar' && <Label centred>{t('detail.tie')}</Label>}
      <Row wrap role="radiogroup" aria-label={t('plan.direction')} style={styles.cards}>
        {DIRECTIONS.map((direction) => {
          const isBetter = comparison.better === direction;
          const isShown = direction === shown;
          return (
            <Tappable
              key={direction}
              testID={`direction-${direction}`}
              role="radio"
              aria-checked={isShown}
              onPress={() => chooseDirection(direction)}
              style={[cardStyle, styles.card, { minWidth }, isBetter && styles.better, isShown && styles.shown]}
            >
              <Row wrap gap="xs">
                <Icon name={isShown ? 'checkmark-circle' : 'ellipse-outline'} color={colors.action} size={space.lg} />
                <Text variant="bodyStrong" style={styles.name}>
                  {t(`common.direction.${direction}`)}
                </Text>
                {isBetter && <Badge testID="direction-better" label={t('detail.better')} bright />}
              </Row>
              <Facts analysis={comparison[direction]} />
            </Tappable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flex: 1, gap: space.sm, paddingHorizontal: space.sm + space.hair },
  name: { flexGrow: 1 },
  better: { backgroundColor: colors.actionCard },
  shown: { borderColor: colors.action },
});
