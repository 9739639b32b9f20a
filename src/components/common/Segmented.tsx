import type { ReactElement } from 'react';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Label } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** One of a few options. */
export function Segmented<Value>({ label, options, value, nameOf, onChange }: Props<Value>): ReactElement {
  return (
    <Column>
      <Label>{label}</Label>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Button
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            label={nameOf(option)}
            tone={option === value ? 'primary' : 'plain'}
            scale="small"
            grow
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
