import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useSettings';
import { kmhToMs } from '@/lib/time';
import { SPEED_KMH } from '@/lib/track/route';
import { NumberField } from '../common/NumberField';

/** A riding speed: kept in km/h, shown in the rider's unit. */
export function SpeedField({
  label,
  kmh,
  onChange,
}: {
  label: string;
  kmh: number;
  onChange: (kmh: number) => void;
}): ReactElement {
  const { symbol, size } = useFormat().units.speed;
  return (
    <NumberField
      label={label}
      unit={{ symbol, size: size / kmhToMs(1) }}
      value={kmh}
      step={1}
      {...SPEED_KMH}
      onChange={onChange}
    />
  );
}
