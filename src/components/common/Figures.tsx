import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Label, Note, Text } from './Text';

/** The answer that a screen opens with. */
export function Headline({
  headline,
  body,
  testID,
}: {
  headline: string;
  body: string;
  testID?: string;
}): ReactElement {
  return (
    <Column gap="xs" accessible aria-live="polite" testID={testID}>
      <Text role="heading" variant="headline">
        {headline}
      </Text>
      <Text color={colors.soft}>{body}</Text>
    </Column>
  );
}

/** A figure over its label. */
export function Stat({ label, value, large }: { label: string; value: string; large?: boolean }): ReactElement {
  return (
    <Column gap="hair" accessible>
      <Text variant={large ? 'figure' : 'stat'}>{value}</Text>
      <Label>{label}</Label>
    </Column>
  );
}

/** A label and its figure on one line, or on two where they do not fit. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap style={styles.fact}>
      <Note>{label}</Note>
      <Text variant="smallStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { rowGap: 0, columnGap: space.xs },
  value: { flexGrow: 1, textAlign: 'right' },
});
