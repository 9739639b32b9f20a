import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/lib/settings';
import { app } from '@/startup/app';
import { attempt } from '@/stores/overlays';
import { createFormat, type Format } from '@/utils/format';

export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useStore(app.preferences.store, ({ settings }) => settings[key]);

export const changeSettings = (patch: Partial<Settings>): void => void attempt(() => app.preferences.change(patch));

export function useFormat(): Format {
  const units = useSetting('units');
  const windUnit = useSetting('windUnit');
  return useMemo(() => createFormat({ units, windUnit }), [units, windUnit]);
}
