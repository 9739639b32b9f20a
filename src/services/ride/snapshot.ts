import type { StoreApi } from 'zustand/vanilla';
import type { LocationAccess, Notice } from '@/device/types';
import type { LatLon } from '@/lib/geo/sphere';
import type { Ahead } from '@/lib/ride/ahead';
import type { LiveWind } from '@/lib/ride/liveWind';
import { IDLE, type RideState } from '@/lib/ride/machine';
import { NO_TRACE, type Trace } from '@/lib/ride/trace';
import type { Direction, Route } from '@/lib/track/route';
import { courseOf, type Leg } from '@/lib/wind/course';

/** The route being followed. It is a copy: deleting or replacing the saved route does not touch it. */
export interface Guide {
  route: Route;
  leg: Leg;
  places: LatLon[];
}

export function guideOf(route: Route, direction: Direction): Guide {
  const course = courseOf(route);
  return { route, leg: course[direction], places: course.places };
}

/** All that the Ride tab shows. A field keeps its identity until it changes. */
export interface RideSnapshot {
  state: RideState;
  guide: Guide | null;
  trace: Trace;
  wind: LiveWind | null;
  ahead: Ahead | null;
  /** Null until it has been checked. */
  access: LocationAccess | null;
  /** When the receiver last reported anything, good or poor. */
  heardAtMs: number | null;
  /** A reminder that the rider has not dismissed. */
  alert: Notice | null;
  saveFailed: boolean;
  /** The ride came back from an interruption, and has not been resumed. */
  restored: boolean;
}

export type RideStore = StoreApi<RideSnapshot>;

export const NO_RIDE = {
  state: IDLE,
  guide: null,
  trace: NO_TRACE,
  ahead: null,
  alert: null,
  saveFailed: false,
  restored: false,
} satisfies Partial<RideSnapshot>;
