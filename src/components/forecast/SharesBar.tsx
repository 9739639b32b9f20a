import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, windColors, windTextColors } from '@/constants/theme';
import type { Shares } from '@/lib/wind/relative';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const FILLS = { head: windColors.strongHead, cross: windColors.cross, tail: windColors.strongTail };
const CLASSES = ['head', 'cross', 'tail'] as const;

/** Head, cross and tailwind as parts of the distance, in colour and in words. */
export function SharesBar({ shares }: { shares: Shares }): ReactElement {
  const { t } = useTranslation();
  const parts = CLASSES.map((name) => ({ name, pct: shares[`${name}Pct`] }));
  return (
    <Column gap="xs">
      <Row gap="hair">
        {parts.map(
          ({ name, pct }) =>
            pct > 0 && <View key={name} style={[styles.part, { flex: pct, backgroundColor: FILLS[name] }]} />,
        )}
      </Row>
      <Row spread wrap gap="xs">
        {parts.map(({ name, pct }) => (
          <Text key={name} variant="tiny" color={windTextColors[name]} centred>
            <Text variant="smallStrong" color={windTextColors[name]}>{`${pct}%`}</Text>
            {`\n${t(`wind.word.${name}`)}`}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ part: { height: space.sm, borderRadius: radius.pill } });
