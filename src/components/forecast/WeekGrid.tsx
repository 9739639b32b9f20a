import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { clamp, lerp, runsOf } from '@/lib/math';
import type { Cell, Week } from '@/lib/wind/bestTime';
import { clockTime, shortDay } from '@/utils/dates';
import { costText } from '@/utils/windText';
import { Card, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Label, Note, Text } from '../common/Text';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const TICKS = [0, 6, 12, 18];
const DAY_WIDTH = 44;
/** Twenty-four columns leave no room for text to grow. */
const MOST_TEXT_SCALE = 1.1;

function fillOf({ obstacle, merit }: Cell): { backgroundColor: string; opacity?: number } {
  if (obstacle === 'unknown') return { backgroundColor: colors.ground };
  return obstacle
    ? { backgroundColor: colors.raised }
    : { backgroundColor: colors.action, opacity: lerp(0.25, 1, merit * merit) };
}

interface DayProps {
  cells: Cell[];
  bestMs: number | undefined;
  nowMs: number;
  onOpen: (departureMs: number) => void;
}

/** An hour is too narrow for a thumb, so the whole day is the target and the touch says which hour. */
function Day({ cells, bestMs, nowMs, onOpen }: DayProps): ReactElement {
  const { t } = useTranslation();
  const hours = useRef<View>(null);
  const [best] = cells.filter(({ obstacle }) => !obstacle).sort((a, b) => b.merit - a.merit);
  const day = shortDay(cells[0].departureMs, nowMs);
  const spoken = best?.rating
    ? t('best.dayBest', { day, time: clockTime(best.departureMs), cost: costText(best.rating.figures.windCostMin) })
    : t('best.dayNone', { day });
  const openBest = (): void => onOpen((best ?? cells[0]).departureMs);

  function openTouched({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    hours.current?.measureInWindow((left, _top, width) => {
      if (!(pageX >= left)) return openBest();
      const hour = clamp(Math.floor(((pageX - left) / width) * HOURS.length), 0, HOURS.length - 1);
      onOpen((cells.find((cell) => cell.hour >= hour) ?? cells[0]).departureMs);
    });
  }

  return (
    <Tappable
      aria-label={spoken}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={openBest}
      onPress={openTouched}
      style={styles.day}
    >
      <Text variant="tiny" color={colors.soft} maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.name}>
        {day}
      </Text>
      <View ref={hours} collapsable={false} testID="week-hours" style={styles.hours}>
        {HOURS.map((hour) => {
          const cell = cells.find((other) => other.hour === hour);
          return (
            <View
              key={hour}
              style={[styles.cell, cell && fillOf(cell), !!cell && cell.departureMs === bestMs && styles.best]}
            >
              {cell?.rating?.danger && (
                <Text variant="tinyStrong" color={colors.caution} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
                  {t('best.dangerMark')}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Tappable>
  );
}

export function WeekGrid({
  week: { cells, windows },
  nowMs,
  onOpen,
}: { week: Week } & Pick<DayProps, 'nowMs' | 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="hair">
      <Label>{t('best.grid')}</Label>
      <Row aria-hidden style={styles.ticks}>
        {TICKS.map((hour) => (
          <Text key={hour} variant="tiny" color={colors.soft} style={styles.tick}>
            {hour}
          </Text>
        ))}
      </Row>
      {runsOf(cells, ({ day }) => day).map(({ key, from, to }) => (
        <Day key={key} cells={cells.slice(from, to)} bestMs={windows[0]?.departureMs} {...{ nowMs, onOpen }} />
      ))}
      <Note style={styles.key}>{t('best.gridKey')}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticks: { marginLeft: DAY_WIDTH, marginTop: space.sm, gap: 0 },
  tick: { flex: 1 },
  day: { flexDirection: 'row', alignItems: 'center' },
  name: { width: DAY_WIDTH },
  hours: { flex: 1, flexDirection: 'row', gap: space.hair, height: size.target - space.hair },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tiny },
  best: { outlineWidth: 2, outlineColor: colors.text, outlineStyle: 'solid' },
  key: { marginTop: space.sm },
});
