import type { Signal } from './types';

const EVENTS = ['online', 'offline'];

export const watchOnline = (): Signal => ({
  get: () => navigator.onLine,
  subscribe(listener) {
    EVENTS.forEach((event) => window.addEventListener(event, listener));
    return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
  },
});
