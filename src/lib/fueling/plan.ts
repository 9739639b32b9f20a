import { kmhToMs, MINUTE_MS, travelMs } from '../time';

export interface FuelPlan {
  carbsGPerH: number;
  fluidMlPerH: number;
  intervalMin: number;
}

export const DEFAULT_FUEL_PLAN: FuelPlan = { carbsGPerH: 60, fluidMlPerH: 500, intervalMin: 20 };

export const FUEL_LIMITS = {
  carbsGPerH: { min: 0, max: 150 },
  fluidMlPerH: { min: 0, max: 1500 },
  intervalMin: { min: 10, max: 60 },
};

export interface Portion {
  carbsG: number;
  fluidMl: number;
}

export interface Reminder extends Portion {
  /** Minutes of riding, stops left out. */
  atMin: number;
  atM: number;
}

export interface FuelSchedule {
  durationMin: number;
  total: Portion;
  reminders: Reminder[];
}

export const portionFor = (plan: FuelPlan, minutes: number): Portion => ({
  carbsG: (plan.carbsGPerH * minutes) / 60,
  fluidMl: (plan.fluidMlPerH * minutes) / 60,
});

/** The duration is rounded to the minute, so that 49.99 km gets the same last reminder as 50. */
export function scheduleFuel(plan: FuelPlan, distanceM: number, speedKmh: number): FuelSchedule {
  const durationMin = Math.round(travelMs(distanceM, speedKmh) / MINUTE_MS);
  const portion = portionFor(plan, plan.intervalMin);
  const reminders = Array.from({ length: remindersDue(plan, durationMin * MINUTE_MS) }, (_, i) => {
    const atMin = (i + 1) * plan.intervalMin;
    return { atMin, atM: Math.min(distanceM, atMin * 60 * kmhToMs(speedKmh)), ...portion };
  });
  return { durationMin, total: portionFor(plan, durationMin), reminders };
}

/** How many reminders have fallen due after `ridingMs`. */
export const remindersDue = (plan: FuelPlan, ridingMs: number): number =>
  Math.floor(ridingMs / (plan.intervalMin * MINUTE_MS));
