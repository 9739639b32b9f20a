import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { cardStyle, Column } from './Layout';
import { Tappable, type TappableProps } from './Tappable';
import { Note, Text } from './Text';

interface Props extends Omit<TappableProps, 'children'> {
  title: string;
  lines?: readonly string[];
  icon?: IconName;
  endIcon?: IconName;
}

/** A card that leads somewhere: a title over a few lines. */
export function LinkCard({
  title,
  lines = [],
  icon,
  endIcon = 'chevron-forward',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Tappable {...rest} style={[cardStyle, styles.card, style]}>
      {icon && <Icon name={icon} color={colors.action} />}
      <Column grow gap="hair">
        <Text variant="strong">{title}</Text>
        {lines.filter(Boolean).map((line) => (
          <Note key={line}>{line}</Note>
        ))}
      </Column>
      <Icon name={endIcon} color={colors.action} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
