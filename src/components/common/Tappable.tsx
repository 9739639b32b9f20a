import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, size } from '@/constants/theme';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a promise that this returns is pending, further taps are ignored. */
  onPress: (event: GestureResponderEvent) => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be pressed: thumb-sized, visibly pressed, and proof against a double tap. */
export function Tappable({ onPress, style, disabled, ...rest }: TappableProps): ReactElement {
  const isBusy = useRef(false);

  function press(event: GestureResponderEvent): void {
    if (isBusy.current) return;
    const result = onPress(event);
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    void result.finally(() => (isBusy.current = false));
  }

  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        {
          minHeight: size.target,
          minWidth: size.target,
          opacity: disabled ? opacity.disabled : pressed ? opacity.pressed : 1,
        },
        style,
      ]}
    />
  );
}
