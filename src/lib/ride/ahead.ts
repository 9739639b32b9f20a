import { clamp, runsOf } from '../math';
import { HOUR_MS, travelMs } from '../time';
import type { Stop } from '../track/route';
import { toneSpans, windAlong, type ToneSpan, type WindMet } from '../wind/along';
import { analyse } from '../wind/analyse';
import { segmentAt, type Leg } from '../wind/course';
import { headsUpsOf, type HeadsUp } from '../wind/headsUps';
import { offsetAt, paceLeg } from '../wind/pacing';
import type { WindClass } from '../wind/relative';
import { CALM_MS, type RouteForecast } from '../wind/weather';
import type { Tally } from './machine';

export type Spell = WindClass | 'calm' | 'unknown';

/** The rest of a ride, timed from where the rider is. */
export interface Ahead {
  lengthM: number;
  spans: ToneSpan[];
  /** Where each lasting kind of wind begins, in order. */
  spells: { spell: Spell; fromM: number }[];
  headsUps: HeadsUp[];
}

/** The planned speed counts as this much riding, so that the first minutes do not swing the estimate. */
const PLAN_WEIGHT_M = 2000;
const PACE_KMH = { min: 5, max: 60 };

/** The speed to expect from here on, in km/h. */
export function paceKmh({ distanceM, movingMs }: Tally, plannedKmh: number): number {
  const hours = (movingMs + travelMs(PLAN_WEIGHT_M, plannedKmh)) / HOUR_MS;
  return clamp((distanceM + PLAN_WEIGHT_M) / 1000 / hours, PACE_KMH.min, PACE_KMH.max);
}

const spellOf = (wind: WindMet | null): Spell => (!wind ? 'unknown' : wind.windSpeedMs < CALM_MS ? 'calm' : wind.class);

/** A wind lasts when it holds for this many segments, 1.5 km. */
const LASTING = 3;

/** Each segment takes the kind of wind that most of its neighbours have. Unlike a mean, this keeps sharp turns sharp. */
function majority(spells: Spell[], i: number): Spell {
  const around = spells.slice(Math.max(0, i - LASTING + 1), i + LASTING);
  const votes = (spell: Spell): number => around.filter((other) => other === spell).length;
  return around.reduce((best, spell) => (spell !== best && votes(spell) > votes(best) ? spell : best), spells[i]);
}

function lastingSpells(leg: Leg, winds: (WindMet | null)[]): Ahead['spells'] {
  const spells = winds.map(spellOf);
  const runs = runsOf(
    spells.map((_, i) => majority(spells, i)),
    (spell) => spell,
  );
  const lasting = runs.filter(({ key, from, to }) => to - from >= LASTING || key === 'unknown');
  return (lasting.length > 0 ? lasting : runs)
    .filter(({ key }, i, all) => key !== all[i - 1]?.key)
    .map(({ key, from }, i) => ({ spell: key, fromM: i === 0 ? 0 : leg.segments[from].startM }));
}

export interface Position {
  atM: number;
  nowMs: number;
  speedKmh: number;
}

export function lookAhead(
  leg: Leg,
  stops: readonly Stop[],
  forecast: RouteForecast,
  { atM, nowMs, speedKmh }: Position,
): Ahead {
  const pacing = paceLeg(leg, speedKmh, stops);
  // The departure that would have brought the rider here by now: from there on this is an ordinary analysis.
  const analysis = analyse(pacing, forecast, nowMs - offsetAt(pacing, atM));
  return {
    lengthM: leg.line.lengthM,
    spans: toneSpans(analysis),
    spells: lastingSpells(leg, windAlong(analysis)),
    headsUps: headsUpsOf(analysis, segmentAt(leg, atM)),
  };
}

/** The next lasting change of wind. `inM` is null where the present wind holds to the finish. */
export function nextChange({ spells }: Ahead, atM: number): { spell: Spell; inM: number | null } {
  const next = spells.find(({ fromM }) => fromM > atM);
  return next ? { spell: next.spell, inM: next.fromM - atM } : { spell: spells[spells.length - 1].spell, inM: null };
}

/** The nearest heads-up that has not been passed. Of several that apply already, the worst. */
export const nextHeadsUp = ({ headsUps }: Ahead, atM: number): HeadsUp | null =>
  headsUps
    .filter(({ toM }) => toM > atM)
    .reduce<HeadsUp | null>((next, other) => (next && next.fromM <= Math.max(atM, other.fromM) ? next : other), null);
