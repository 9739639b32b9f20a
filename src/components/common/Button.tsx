import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: { fill: colors.action, ink: colors.onAction },
  plain: { fill: colors.raised, ink: colors.text },
  quiet: { fill: 'transparent', ink: colors.action },
  destructive: { fill: colors.raised, ink: colors.caution },
};

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** `large` is for gloves and main actions. */
  scale?: 'small' | 'regular' | 'large';
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

const TEXT = { small: 'smallStrong', regular: 'strong', large: 'title' } as const;

export function Button({ label, icon, tone = 'plain', scale = 'regular', grow, style, ...rest }: Props): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <Tappable {...rest} style={[styles.pill, styles[scale], { backgroundColor: fill }, grow && styles.grow, style]}>
      {icon && <Icon name={icon} color={ink} size={scale === 'small' ? size.smallIcon : size.icon} />}
      <Text variant={TEXT[scale]} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color = colors.action,
  iconSize,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.pill, style]}>
      <Icon name={icon} color={color} size={iconSize} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
    maxWidth: '100%',
  },
  small: { paddingHorizontal: space.md, paddingVertical: space.xs, gap: space.xs },
  regular: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  large: { paddingHorizontal: space.lg, paddingVertical: space.sm, minHeight: size.rideTarget },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
