import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, space } from '@/constants/theme';
import { clamp } from '@/lib/math';
import { moveCursor, useCursor } from '@/stores/cursor';

/** A drag further sideways than this is for the charts. One further up or down scrolls the page. */
const SLOP = 8;

function Cursor({ width }: { width: number }): ReactElement | null {
  const { share } = useCursor();
  return share === null ? null : (
    <View testID="chart-cursor" style={[styles.cursor, { transform: [{ translateX: share * width }] }]} />
  );
}

/** Runs one cursor through its children under the finger. The children are not drawn again. */
export function Scrubber({ width, children }: { width: number; children: ReactNode }): ReactElement {
  const gesture = useMemo(() => {
    const point = ({ x }: { x: number }): void => moveCursor(clamp(x / width, 0, 1));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(point)
      .onUpdate(point);
    return Gesture.Race(drag, Gesture.Tap().runOnJS(true).maxDistance(SLOP).onEnd(point));
  }, [width]);
  useEffect(() => () => moveCursor(null), []);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="charts" collapsable={false} style={styles.charts}>
        {children}
        <Cursor width={width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  charts: { gap: space.md },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
