import { z } from 'zod';
import type { RideStart, SessionSummary } from '@/lib/ride/session';
import { UNIT_SYSTEMS, WIND_UNITS, type Settings } from '@/lib/settings';
import type { StravaLink } from '@/lib/strava';
import { DIRECTIONS, ROUTE_SOURCES, type RouteSummary } from '@/lib/track/route';
import type { HazardKind } from '@/lib/wind/hazards';
import type { Outlook } from '@/lib/wind/outlook';
import type { Checkpoint } from './types';

const number = z.number();
/** Ids become part of keys. */
const id = z.string().min(1).max(100);
const instant = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const direction = z.enum(DIRECTIONS).nullable();
const range = z.object({ min: number, max: number });

export const routeSchema = z.object({
  id,
  name: z.string(),
  source: z.enum(ROUTE_SOURCES),
  sourceRef: z.string().nullable(),
  createdAt: instant,
  distanceM: number,
  gainM: number,
  lossM: number,
  maxGradePct: number,
  minGradePct: number,
  hasElevation: z.boolean(),
  outline: z.string(),
  starred: z.boolean(),
  fueling: z.object({ carbsGPerH: number, fluidMlPerH: number, intervalMin: number.positive() }).nullable(),
  plan: z.object({
    speedKmh: number.positive().nullable(),
    stops: z.array(z.object({ atM: number, minutes: number })),
    onlyDirection: direction,
  }),
}) satisfies z.ZodType<RouteSummary>;

export const rideStartSchema = z.object({
  id,
  routeId: id.nullable(),
  routeName: z.string().nullable(),
  direction,
  startedAt: instant,
}) satisfies z.ZodType<RideStart>;

export const rideSchema = rideStartSchema.extend({
  endedAt: instant,
  elapsedMs: number,
  distanceM: number,
  avgSpeedMs: number,
  wind: z
    .object({
      headPct: number,
      crossPct: number,
      tailPct: number,
      avgHeadMs: number,
      knownPct: number,
      windSpeedMs: range,
      maxGustMs: number.nullable(),
      tempC: range.nullable(),
    })
    .nullable(),
  windAddedLater: z.boolean(),
}) satisfies z.ZodType<SessionSummary>;

export const checkpointSchema = z.object({
  tally: z.object({ elapsedMs: number, movingMs: number, distanceM: number, part: number }),
  clockMs: number,
  routeAtM: number.nullable(),
}) satisfies z.ZodType<Checkpoint>;

export const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  windUnit: z.enum(WIND_UNITS),
  assumedSpeedKmh: number.positive(),
  lastDeparture: instant.nullable(),
  availability: z.object({ weekdays: z.array(number), fromHour: number, toHour: number, hasLights: z.boolean() }),
}) satisfies z.ZodType<Settings>;

export const stravaLinkSchema = z.object({
  athleteId: z.string(),
  connected: z.boolean(),
  tokenExpiresAt: z.string(),
}) satisfies z.ZodType<StravaLink>;

const hazard = z.enum({
  thunder: 'thunder',
  ice: 'ice',
  gusts: 'gusts',
  snow: 'snow',
  sideGusts: 'sideGusts',
  rain: 'rain',
  heat: 'heat',
  coldSummit: 'coldSummit',
  dark: 'dark',
} satisfies { [Kind in HazardKind]: Kind });
const glance = z.object({ direction, windCostMin: number, danger: hazard.nullable() });

export const outlooksSchema = z.record(
  z.string(),
  z.object({ fetchedAtMs: number, basis: z.string(), glances: z.array(glance.nullable()) }),
) satisfies z.ZodType<Record<string, Outlook>>;
