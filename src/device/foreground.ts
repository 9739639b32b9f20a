import { AppState } from 'react-native';
import type { Signal } from './types';

/** Whether the app is on screen. iOS's "inactive", as under a system prompt, still is. */
export const foreground: Signal = {
  get: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
