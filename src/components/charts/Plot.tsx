import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import type { Range } from '@/lib/math';
import { Column, Row } from '../common/Layout';
import { Label, Note } from '../common/Text';

const COLUMN_PX = 3;
export const columnsIn = (width: number): number => Math.max(2, Math.floor(width / COLUMN_PX));

export interface Size {
  width: number;
  height: number;
}

/** One chart, under its title and a note on its range. */
export function Plot({
  title,
  note,
  size,
  children,
}: {
  title: string;
  note: string;
  size: Size;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      <Row spread wrap gap="hair">
        <Label>{title}</Label>
        <Note>{note}</Note>
      </Row>
      <Svg {...size}>{children}</Svg>
    </Column>
  );
}

const INSET = 2;
const heightScale = ({ min, max }: Range, { height }: Size): ScaleLinear<number, number> =>
  scaleLinear([min, max], [height - INSET, INSET]);

/** A range of at least `span`, so that a trifle is not drawn as a mountain. */
export function atLeast({ min, max }: Range, span: number): Range {
  const pad = Math.max(0, span - (max - min)) / 2;
  return { min: min - pad, max: max + pad };
}

export interface Bar {
  value: number;
  color: string;
}

/** Bars from a zero line, one for each column. An unknown column is left blank. */
export function Bars({ bars, range, size }: { bars: readonly (Bar | null)[]; range: Range; size: Size }): ReactElement {
  const y = heightScale(range, size);
  const step = size.width / bars.length;
  const paths = new Map<string, string>();
  bars.forEach((bar, i) => {
    if (bar)
      paths.set(
        bar.color,
        `${paths.get(bar.color) ?? ''}M${((i + 0.5) * step).toFixed(1)} ${y(0).toFixed(1)}V${y(bar.value).toFixed(1)}`,
      );
  });
  return (
    <>
      <Line x1={0} x2={size.width} y1={y(0)} y2={y(0)} stroke={colors.border} />
      {[...paths].map(([color, d]) => (
        <Path key={color} d={d} stroke={color} strokeWidth={step * 0.8} />
      ))}
    </>
  );
}

interface CurveProps {
  values: readonly (number | null)[];
  range: Range;
  size: Size;
  color: string;
  fill?: string;
}

/** A line through the columns, broken where a value is unknown. */
export function Curve({ values, range, size, color, fill }: CurveProps): ReactElement {
  const scale = heightScale(range, size);
  const x = (_value: number | null, i: number): number => (i * size.width) / (values.length - 1);
  const y = (value: number | null): number => scale(value ?? 0);
  const isKnown = (value: number | null): boolean => value !== null;
  return (
    <>
      {fill && <Path d={area(x, size.height, y).defined(isKnown).curve(curveMonotoneX)(values) ?? ''} fill={fill} />}
      <Path
        d={line(x, y).defined(isKnown).curve(curveMonotoneX)(values) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
    </>
  );
}
