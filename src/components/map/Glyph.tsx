import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import type { MapMark } from './types';

export const GLYPH_SIZE = 24;

const disc = (r: number): string => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** Drawn around the origin, pointing north. */
const GLYPHS = {
  start: { path: disc(8), fill: colors.action },
  dot: { path: disc(7), fill: colors.text },
  travel: { path: 'M0 -8L7 6L0 2L-7 6Z', fill: colors.text },
  wind: { path: 'M0 -10L5.5 -1H1.8V10H-1.8V-1H-5.5Z', fill: colors.soft },
};

/** A mark on the map, the same over tiles and on the sketch. */
export function Glyph({ kind }: { kind: MapMark['kind'] | 'dot' }): ReactElement {
  const { path, fill } = GLYPHS[kind];
  return (
    <Svg width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox="-12 -12 24 24">
      <Path d={path} fill={fill} stroke={colors.ground} strokeWidth={kind === 'wind' ? 1 : 2} strokeLinejoin="round" />
    </Svg>
  );
}
