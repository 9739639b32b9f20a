import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  centred?: boolean;
}

export function Text({ variant = 'body', color = colors.text, centred, style, ...rest }: Props): ReactElement {
  return <NativeText {...rest} style={[typography[variant], { color }, centred && { textAlign: 'center' }, style]} />;
}

/** Secondary text. */
export const Note = (props: Props): ReactElement => <Text variant="small" color={colors.soft} {...props} />;

/** Small spaced capitals. */
export const Label = (props: Props): ReactElement => <Text variant="label" color={colors.soft} {...props} />;
