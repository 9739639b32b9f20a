import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, opacity, size } from '@/constants/theme';
import { useIsCovered } from '@/stores/overlays';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a promise that this returns is pending, further taps are ignored. If it takes long, a spinner shows. */
  onPress: (event: GestureResponderEvent) => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const SLOW_MS = 600;

/** Waiting for the rider's answer to a dialog is not work. */
function Spinner(): ReactElement | null {
  return useIsCovered() ? null : <ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />;
}

/** The base of all that can be pressed: thumb-sized, visibly pressed, and proof against a double tap. */
export function Tappable({ onPress, style, disabled, children, ...rest }: TappableProps): ReactElement {
  const isBusy = useRef(false);
  const [isSlow, setSlow] = useState(false);

  function press(event: GestureResponderEvent): void {
    if (isBusy.current) return;
    const result = onPress(event);
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    void result.finally(() => {
      clearTimeout(timer);
      isBusy.current = false;
      setSlow(false);
    });
  }

  return (
    <Pressable
      role="button"
      aria-busy={isSlow}
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        disabled ? styles.disabled : pressed && styles.pressed,
        isSlow && styles.slow,
        style,
      ]}
    >
      {children}
      {isSlow && <Spinner />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  disabled: { opacity: opacity.disabled },
  pressed: { opacity: opacity.pressed },
  slow: { overflow: 'hidden' },
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
