import type { Notifier } from './types';

/** A hidden page gets no fixes, so there is nothing to notify of. Alerts show on screen. */
export const notifier: Notifier = {
  async requestPermission() {},
  async post() {},
  async clear() {},
};
