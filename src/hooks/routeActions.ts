import { router } from 'expo-router';
import type { Direction, Route, RouteSummary } from '@/lib/track/route';
import { t } from '@/locales/i18n';
import { app } from '@/startup/app';
import { ask, askName, attempt, confirm, showProblem } from '@/stores/overlays';
import { routeShelf } from '@/stores/shelves';

/** Saves a change to a route. False, and the rider is told, if it could not be saved. */
export async function changeRoute(
  id: string,
  change: (route: RouteSummary) => Partial<RouteSummary>,
): Promise<boolean> {
  const changed = await attempt(() => app.storage.routes.update(id, (route) => ({ ...route, ...change(route) })));
  if (!changed) return false;
  routeShelf.put(changed);
  app.ride.noteChange(changed);
  return true;
}

export const toggleStar = (id: string): Promise<boolean> => changeRoute(id, ({ starred }) => ({ starred: !starred }));

/** After a failed save the dialog comes back with what was typed. */
export async function renameRoute({ id, name }: Pick<RouteSummary, 'id' | 'name'>): Promise<void> {
  const answer = await askName({ title: t('routes.rename'), name });
  if (answer && !(await changeRoute(id, () => ({ name: answer.name })))) await renameRoute({ id, name: answer.name });
}

export async function removeRoute(id: string): Promise<void> {
  await attempt(async () => {
    await app.storage.routes.remove(id);
    routeShelf.drop(id);
    if (app.ride.store.getState().guide?.route.id === id) app.ride.unfollow();
  });
}

/** Asks first. True if the route is gone. */
export async function deleteRoute({ id, name }: Pick<RouteSummary, 'id' | 'name'>): Promise<boolean> {
  if (!(await confirm(t('common.delete'), { title: t('routes.deleteTitle', { name }), body: t('routes.deleteBody') })))
    return false;
  await removeRoute(id);
  return routeShelf.all().every((route) => route.id !== id);
}

export async function exportRoute(route: Route, direction: Direction): Promise<void> {
  const warning = {
    title: t('detail.exportReversedTitle'),
    body: t('detail.exportReversedNote'),
    choices: [{ value: 'export', label: t('detail.export'), tone: 'primary' as const }],
  };
  if (direction === 'forward' || (await ask(warning))) await attempt(() => app.library.share(route, direction));
}

export function startRide(route: Route, direction: Direction): void {
  if (!app.ride.follow(route, direction)) showProblem({ title: t('ride.alreadyRiding') });
  router.dismissTo('/ride');
}
