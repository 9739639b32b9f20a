import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, size, space, typography } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Label, Note } from './Text';

export function Input({ style, ...rest }: TextInputProps): ReactElement {
  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.soft}
      selectionColor={colors.action}
      {...rest}
      style={[styles.input, style]}
    />
  );
}

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** Stands after the input: a unit, or buttons. */
  children?: ReactNode;
}

export function Field({ label, error, children, ...rest }: Props): ReactElement {
  return (
    <Column>
      <Label>{label}</Label>
      <Row>
        <Input aria-label={label} {...rest} style={[styles.boxed, !!error && styles.invalid]} />
        {children}
      </Row>
      {!!error && (
        <Note role="alert" color={colors.caution}>
          {error}
        </Note>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: size.target, color: colors.text, ...typography.input },
  boxed: {
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.ground,
  },
  invalid: { borderColor: colors.caution },
});
