import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { planWeek, rateSlots, type Week } from '@/lib/wind/bestTime';
import type { Itinerary } from '@/lib/wind/pacing';
import type { RouteForecast } from '@/lib/wind/weather';
import { runJob } from '@/services/runJob';
import { weekSlots } from '@/utils/dates';
import { chooseDeparture } from './useDeparture';
import { useLoad } from './useLoad';
import { useSetting } from './useSettings';

/** A progress bar needs no finer steps. */
const PROGRESS_STEPS = 10;

/** The week is null until every hour has been rated. Changing when the rider is free rates nothing again. */
export function useBestTime(
  itinerary: Itinerary,
  forecast: RouteForecast,
  nowMs: number,
): { week: Week | null; progress: number } {
  const availability = useSetting('availability');
  const [progress, setProgress] = useState(0);
  const firstSlotMs = useMemo(() => weekSlots(nowMs)[0].departureMs, [nowMs]);
  const [rated] = useLoad(
    useCallback(
      (signal: AbortSignal) => {
        const onProgress = (share: number): void => setProgress(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS);
        return runJob(rateSlots(itinerary, forecast, weekSlots(firstSlotMs)), { signal, onProgress });
      },
      [itinerary, forecast, firstSlotMs],
    ),
  );
  const week = useMemo(
    () => (rated.status === 'done' ? planWeek(itinerary, rated.value, availability) : null),
    [rated, itinerary, availability],
  );
  return { week, progress };
}

/** Back to Route detail, at this departure and in the direction that the verdict gives for it. */
export function openDeparture(routeId: string, departureMs: number): void {
  chooseDeparture(departureMs, null);
  router.dismissTo(`/route/${routeId}`);
}
