import { app, prepared } from '@/startup/app';
import { closeRoute } from './openRoute';
import { loadOutlooks } from './outlooks';
import { attempt } from './overlays';
import { rideShelf, routeShelf } from './shelves';

/** Fills the stores from storage: at launch, after a restore, and after deleting everything. */
export async function loadStores(): Promise<void> {
  await attempt(() => prepared);
  closeRoute();
  await Promise.all([attempt(app.preferences.load), routeShelf.load(), loadOutlooks(), app.ride.ready]);
  // History is not on the first screen, and may be long.
  void rideShelf.load();
}
