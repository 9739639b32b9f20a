import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { size, space } from '@/constants/theme';

/** The width of a view inside a card. The first guess is right for most, which saves drawing twice. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const guess = Math.min(useWindowDimensions().width, size.column) - 2 * (space.lg + space.md + 1);
  const [width, setWidth] = useState(guess);
  // A screen beneath another measures 0 in a browser.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.round(layout.width))];
}
