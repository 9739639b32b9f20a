import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { clamp } from '@/lib/math';
import { checkNumber, type NumberRule } from '@/utils/typedNumber';
import { IconButton } from './Button';
import { Field } from './Field';
import { Note } from './Text';

interface Props extends NumberRule {
  label: string;
  /** `value`, `min` and `max` are in stored units. `size` says how many of them make one that is shown. */
  unit: { symbol: string; size?: number };
  value: number;
  /** For the buttons, in shown units. */
  step: number;
  /** Gets only numbers within the limits. */
  onChange: (value: number) => void;
  /** Hears whether the field holds such a number. */
  onValidity?: (isValid: boolean) => void;
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

export function NumberField({ label, unit, value, step, min, max, whole, onChange, onValidity }: Props): ReactElement {
  const { t } = useTranslation();
  const { symbol, size = 1 } = unit;
  const rule = { min: tenths(min / size), max: tenths(max / size), whole };
  const shown = tenths(value / size);
  // What was typed stands until the value changes in some other way.
  const [typed, setTyped] = useState<{ text: string; symbol: string; values: number[] } | null>(null);
  const text = typed?.symbol === symbol && typed.values.includes(value) ? typed.text : String(shown);
  const checked = checkNumber(text, rule);
  if (typed && typed.values.length > 1 && typed.values.at(-1) === value) setTyped({ ...typed, values: [value] });

  function enter(entered: string): void {
    const result = checkNumber(entered, rule);
    const next = 'value' in result ? clamp(result.value * size, min, max) : value;
    // A saved value comes back a moment later, and until then the text belongs to the earlier ones too.
    setTyped({ text: entered, symbol, values: [...(typed?.values ?? []), value, next] });
    onValidity?.('value' in result);
    if (next !== value) onChange(next);
  }

  const nudge = (steps: number): void => {
    const from = 'value' in checked ? checked.value : shown;
    enter(String(tenths(clamp((Math.round(from / step) + steps) * step, rule.min, rule.max))));
  };

  return (
    <Field
      label={label}
      value={text}
      error={'error' in checked ? checked.error : null}
      inputMode={whole ? 'numeric' : 'decimal'}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={enter}
      onBlur={() => 'value' in checked && setTyped(null)}
    >
      <Note>{symbol}</Note>
      <IconButton icon="remove" label={t('common.decrease', { label })} style={styles.step} onPress={() => nudge(-1)} />
      <IconButton icon="add" label={t('common.increase', { label })} style={styles.step} onPress={() => nudge(1)} />
    </Field>
  );
}

const styles = StyleSheet.create({ step: { backgroundColor: colors.raised } });
