import type { Clock, Notice, Notifier, Signal, System } from '@/device/types';
import { portionFor, remindersDue, type FuelPlan } from '@/lib/fueling/plan';
import { elapsedAt } from '@/lib/ride/machine';
import type { Settings } from '@/lib/settings';
import type { HazardKind } from '@/lib/wind/hazards';
import { isSerious, type HeadsUp } from '@/lib/wind/headsUps';
import { t } from '@/locales/i18n';
import { createFormat } from '@/utils/format';
import { headsUpAheadText } from '@/utils/headsUpText';
import { grams, millilitres } from '@/utils/numbers';
import type { RideStore } from './snapshot';

/** Far enough ahead to find shelter or turn round, and near enough to remember. */
const WARN_WITHIN_M = 10_000;
/** Re-timing moves a heads-up. One that begins this soon after another of its kind ended is the same weather. */
const SAME_HEADS_UP_M = 5000;

interface Parts {
  store: RideStore;
  notifier: Notifier;
  foreground: Signal;
  system: Pick<System, 'buzz'>;
  settings: () => Settings;
  clock: Clock;
}

function fuelNotice(plan: FuelPlan): Notice {
  const { carbsG, fluidMl } = portionFor(plan, plan.intervalMin);
  return {
    title: t('fueling.alertTitle'),
    body: t('fueling.alertBody', { carbs: grams(carbsG), fluid: millilitres(fluidMl) }),
  };
}

/**
 * Tells the rider, once each, of leaving the route, of fueling and of serious weather. Notifications are posted when
 * they fall due and never scheduled, so none can outlive a pause or the ride, and iOS's limit of 64 is never met.
 */
export function createRideAlerts({ store, notifier, foreground, system, settings, clock }: Parts): () => void {
  let wasOffRoute = false;
  let checkedElapsedMs: number | null = null;
  const warnedUpToM = new Map<HazardKind, number>();

  /** With notifications refused, the screen still shows it. */
  const post = (notice: Notice): void => void notifier.post(notice).catch(() => {});
  const alarm = (notice: Notice): void => (foreground.get() ? system.buzz() : post(notice));

  function warn(headsUp: HeadsUp, atM: number): void {
    const { kind, fromM, toM } = headsUp;
    if (!isSerious(headsUp) || toM <= atM || fromM - atM > WARN_WITHIN_M) return;
    const knownToM = warnedUpToM.get(kind) ?? -Infinity;
    if (fromM > knownToM + SAME_HEADS_UP_M)
      post({ title: t('ride.headsUp'), body: headsUpAheadText(headsUp, atM, createFormat(settings())) });
    warnedUpToM.set(kind, Math.max(knownToM, toM));
  }

  return () => {
    const { state, guide, ahead } = store.getState();
    if (state.phase === 'idle') {
      [wasOffRoute, checkedElapsedMs] = [false, null];
      return warnedUpToM.clear();
    }

    const elapsedMs = Math.max(elapsedAt(state, clock.now()), checkedElapsedMs ?? 0);
    const sinceMs = checkedElapsedMs ?? elapsedMs;
    checkedElapsedMs = elapsedMs;
    if (state.phase === 'paused' || !guide) return;

    const { offRoute, atM } = state.progress;
    if (offRoute && !wasOffRoute) alarm({ title: t('ride.offRoute'), body: t('ride.offRouteBody') });
    wasOffRoute = offRoute;

    const { fueling } = guide.route;
    if (fueling && remindersDue(fueling, elapsedMs) > remindersDue(fueling, sinceMs)) {
      const alert = fuelNotice(fueling);
      store.setState({ alert });
      alarm(alert);
    }

    if (!foreground.get()) for (const headsUp of ahead?.headsUps ?? []) warn(headsUp, atM ?? 0);
  };
}
