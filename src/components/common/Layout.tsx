import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ spread, wrap, style, ...rest }: Props & { spread?: boolean; wrap?: boolean }): ReactElement {
  return <Column {...rest} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />;
}

export function Card({ style, ...rest }: Props): ReactElement {
  return <Column gap="md" {...rest} style={[cardStyle, style]} />;
}

export const cardStyle = {
  padding: space.md,
  borderRadius: radius.lg,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.card,
};

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
