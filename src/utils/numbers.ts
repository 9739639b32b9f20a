import type { Range } from '@/lib/math';
import { t } from '@/locales/i18n';

/** Rounded, grouped by thousands, with a true minus sign, and never "−0.0". */
export function plain(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const grouped = Math.abs(value) < 999 ? digits : digits.replace(/\B(?=(\d{3})+(\.|$))/g, ',');
  return value < 0 && Number(digits) > 0 ? `−${grouped}` : grouped;
}

/** As `plain`, with a plus on whatever does not round to zero. */
export function signed(value: number, decimals = 0): string {
  const text = plain(value, decimals);
  return value > 0 && /[1-9]/.test(text) ? `+${text}` : text;
}

/** "11–15", "−3 to 2" where a dash would read as a minus, or one figure where both ends round alike. */
export function span({ min, max }: Range, write: (value: number) => string = plain): string {
  const [from, to] = [write(min), write(max)];
  return from === to ? from : t(from.startsWith('−') ? 'units.signedRange' : 'units.range', { from, to });
}

export const percent = (pct: number | null): string => (pct === null ? t('common.unknown') : `${plain(pct)}%`);
export const minutes = (min: number): string => `${plain(min)} ${t('units.min')}`;
export const signedMinutes = (min: number): string => `${signed(min)} ${t('units.min')}`;
export const grams = (g: number): string => `${Math.round(g)} ${t('units.g')}`;
export const millilitres = (ml: number): string => `${Math.round(ml)} ${t('units.ml')}`;
export const rainRate = (mmH: number): string => `${plain(mmH, 1)} ${t('units.mmH')}`;

export const fileSize = (bytes: number): string =>
  bytes < 1e6 ? `${plain(bytes / 1e3)} ${t('units.kB')}` : `${plain(bytes / 1e6, 1)} ${t('units.MB')}`;

/** Joins what is known with middle dots. */
export const dotted = (...parts: (string | null | undefined | false)[]): string => parts.filter(Boolean).join(' · ');
