import { createStore, useStore, type StoreApi } from 'zustand';
import type { SessionSummary } from '@/lib/ride/session';
import type { RouteSummary } from '@/lib/track/route';
import { app } from '@/startup/app';
import type { Listing, Unreadable } from '@/storage/types';

export type { Unreadable };

/** A read has four states. Empty is `done` with nothing in it, and never stands in for `failed`. */
export type Loadable<Value> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'done'; value: Value };

export const LOADING = { status: 'loading' } as const;

export const settle = <Value>(read: Promise<Value>): Promise<Loadable<Value>> =>
  read.then(
    (value) => ({ status: 'done', value }),
    (error: unknown) => ({ status: 'failed', error }),
  );

/** A shelf's summaries as the screens see them. It changes only after storage has. */
interface ShelfView<Summary> {
  store: StoreApi<{ listing: Loadable<Listing<Summary>> }>;
  load(): Promise<void>;
  all(): Summary[];
  put(summary: Summary): void;
  drop(id: string): void;
}

function viewOf<Summary extends { id: string }>(list: () => Promise<Listing<Summary>>): ShelfView<Summary> {
  const store = createStore<{ listing: Loadable<Listing<Summary>> }>(() => ({ listing: LOADING }));
  const load = async (): Promise<void> => store.setState({ listing: await settle(list()) });

  function edit(id: string, added: Summary[]): void {
    const { listing } = store.getState();
    if (listing.status !== 'done') return void load();
    const summaries = [...listing.value.summaries.filter((other) => other.id !== id), ...added];
    const unreadable = listing.value.unreadable.filter((other) => other.id !== id);
    store.setState({ listing: { status: 'done', value: { summaries, unreadable } } });
  }

  return {
    store,
    load,
    all() {
      const { listing } = store.getState();
      return listing.status === 'done' ? listing.value.summaries : [];
    },
    put: (summary) => edit(summary.id, [summary]),
    drop: (id) => edit(id, []),
  };
}

export const routeShelf = viewOf<RouteSummary>(() => app.storage.routes.list());

export const rideShelf = viewOf<SessionSummary>(async () => {
  const [{ summaries, unreadable }, open] = await Promise.all([
    app.storage.rides.list(),
    app.storage.journal.unreadable(),
  ]);
  return { summaries, unreadable: [...unreadable, ...open] };
});

export const useRoutes = (): Loadable<Listing<RouteSummary>> => useStore(routeShelf.store).listing;
export const useRides = (): Loadable<Listing<SessionSummary>> => useStore(rideShelf.store).listing;
