import type { FuelPlan } from '../fueling/plan';
import type { LatLon } from '../geo/sphere';

export interface TrackPoint extends LatLon {
  eleM: number | null;
  /** Milliseconds since 1970, UTC. */
  timeMs: number | null;
}

export const DIRECTIONS = ['forward', 'reverse'] as const;
export type Direction = (typeof DIRECTIONS)[number];
export const opposite = (direction: Direction): Direction => (direction === 'forward' ? 'reverse' : 'forward');

export const ROUTE_SOURCES = ['gpx', 'fit', 'strava', 'generated'] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

export const MAX_NAME_LENGTH = 60;
export const SPEED_KMH = { min: 10, max: 45 };
export const STOP_MINUTES = { min: 1, max: 1440 };
export const MAX_STOPS = 50;

/** Measured on every point of the source, forward. */
export interface RouteStats {
  distanceM: number;
  gainM: number;
  lossM: number;
  /** The steepest climb, 0 or more. */
  maxGradePct: number;
  /** The steepest descent, 0 or less. */
  minGradePct: number;
  hasElevation: boolean;
}

export interface Stop {
  /** Metres from the start of the route as saved, so that it keeps its place when the route is reversed. */
  atM: number;
  minutes: number;
}

/** How the rider means to ride one route. */
export interface DayPlan {
  /** Null follows the assumed speed in Settings. */
  speedKmh: number | null;
  stops: Stop[];
  onlyDirection: Direction | null;
}

export const OPEN_PLAN: DayPlan = { speedKmh: null, stops: [], onlyDirection: null };

/** All that is known of a route but its points. */
export interface RouteSummary extends RouteStats {
  id: string;
  name: string;
  source: RouteSource;
  sourceRef: string | null;
  createdAt: string;
  /** The route's shape as `x,y x,y …` in a square of `OUTLINE_SIZE`. */
  outline: string;
  starred: boolean;
  fueling: FuelPlan | null;
  plan: DayPlan;
}

export interface Route extends RouteSummary {
  points: TrackPoint[];
}

/** The stats as a rider going `direction` meets them. */
export function statsFacing(stats: RouteStats, direction: Direction): RouteStats {
  if (direction === 'forward') return stats;
  const { gainM, lossM, maxGradePct, minGradePct } = stats;
  return { ...stats, gainM: lossM, lossM: gainM, maxGradePct: 0 - minGradePct, minGradePct: 0 - maxGradePct };
}
