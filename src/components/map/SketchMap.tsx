import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, space } from '@/constants/theme';
import { useWidth } from '@/hooks/useWidth';
import { fitBounds, type Projection } from '@/lib/geo/frame';
import { sketchPath } from '@/utils/sketch';
import { Text } from '../common/Text';
import { Glyph, GLYPH_SIZE } from './Glyph';
import { OUTLINE, type MapLayer, type MapMark, type MapProps } from './types';

const MARGIN = 26;

interface Canvas {
  project: Projection;
  width: number;
  height: number;
}

const Layer = memo(function Layer({ layer, canvas }: { layer: MapLayer; canvas: Canvas }): ReactElement {
  // Lines that look alike are one path.
  const paths = new Map<string, { d: string; color: string; dashed?: boolean }>();
  for (const { points, color, dashed } of layer.lines) {
    const key = `${color}${dashed}`;
    paths.set(key, { d: (paths.get(key)?.d ?? '') + sketchPath(points, canvas), color, dashed });
  }
  const outline = [...paths.values()].map(({ d }) => d).join('');
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path d={outline} stroke={colors.ground} strokeWidth={layer.width + OUTLINE} />
      {[...paths].map(([key, { d, color, dashed }]) => (
        <Path
          key={key}
          d={d}
          stroke={color}
          strokeWidth={layer.width}
          strokeDasharray={dashed ? [2, 2 * layer.width] : undefined}
        />
      ))}
    </G>
  );
});

type PinProps = Omit<MapMark, 'kind'> & { kind: MapMark['kind'] | 'dot'; project: Projection };

const Pin = memo(function Pin({ kind, place, towardDeg, project }: PinProps): ReactElement {
  const [x, y] = project(place);
  const transform = [
    { translateX: x - GLYPH_SIZE / 2 },
    { translateY: y - GLYPH_SIZE / 2 },
    { rotate: `${towardDeg}deg` },
  ];
  return (
    <View testID={`map-${kind}`} style={[styles.pin, { transform }]}>
      <Glyph kind={kind} />
    </View>
  );
});

/** The "Map unavailable" panel. The route is still drawn on it. */
export function SketchMap({ bounds, layers, marks = [], dot, height }: MapProps): ReactElement {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const canvas = useMemo(
    () => ({ project: fitBounds(bounds, width, height, MARGIN), width, height }),
    [bounds, width, height],
  );
  return (
    <View onLayout={onLayout} style={[styles.panel, { height }]}>
      <View accessible role="img" aria-label={t('common.map.label')} testID="map-lines">
        <Svg width={width} height={height}>
          {layers.map((layer, i) => (
            <Layer key={i} layer={layer} canvas={canvas} />
          ))}
        </Svg>
      </View>
      {marks.map((mark, i) => (
        <Pin key={i} {...mark} project={canvas.project} />
      ))}
      {dot && <Pin kind="dot" place={dot} towardDeg={0} project={canvas.project} />}
      <Text variant="tiny" color={colors.soft} style={styles.caption}>
        {t('common.map.unavailable')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: colors.card },
  pin: { position: 'absolute', top: 0, left: 0 },
  caption: { position: 'absolute', top: 0, left: space.xs },
});
