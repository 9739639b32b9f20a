import { create } from 'zustand';
import { isFresh } from '@/lib/wind/weather';
import type { Outlook } from '@/lib/wind/outlook';
import { app } from '@/startup/app';

/** The one-line answers of the Routes list, by route id. They are a cache, so losing them loses nothing. */
export const useOutlooks = create<{ outlooks: Record<string, Outlook> }>(() => ({ outlooks: {} }));

export async function loadOutlooks(): Promise<void> {
  useOutlooks.setState({ outlooks: (await app.storage.outlooks.read().catch(() => null)) ?? {} });
}

/** Keeps the stored value far below the store's limit, however many routes are starred. */
const MOST_OUTLOOKS = 200;

export function noteOutlook(routeId: string, outlook: Outlook | null): void {
  const { [routeId]: _replaced, ...others } = useOutlooks.getState().outlooks;
  const entries = Object.entries(outlook ? { ...others, [routeId]: outlook } : others);
  const outlooks = Object.fromEntries(
    entries.filter(([, { fetchedAtMs }]) => isFresh(fetchedAtMs, app.clock.now())).slice(-MOST_OUTLOOKS),
  );
  useOutlooks.setState({ outlooks });
  app.storage.outlooks.write(outlooks).catch(() => {});
}
