import type { Range } from '@/lib/math';
import { t } from '@/locales/i18n';

/** Reads a number as people type it, with a decimal comma or spaces. "1,200" could be either, and is not guessed. */
export function readNumber(text: string): number | 'empty' | 'ambiguous' | 'invalid' {
  const typed = text.replace(/\s/g, '');
  if (typed === '') return 'empty';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(typed)) return 'ambiguous';
  return /^\+?(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : 'invalid';
}

export interface NumberRule extends Range {
  whole?: boolean;
}

/** The number in a field, or what is wrong with it. */
export function checkNumber(text: string, { min, max, whole }: NumberRule): { value: number } | { error: string } {
  const value = readNumber(text);
  if (value === 'ambiguous') return { error: t('common.number.ambiguous', { text: text.trim() }) };
  if (typeof value === 'number' && value >= min && value <= max && (!whole || Number.isInteger(value)))
    return { value };
  return { error: t(whole ? 'common.number.whole' : 'common.number.invalid', { min, max }) };
}
