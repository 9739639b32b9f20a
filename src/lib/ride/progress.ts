import type { Line } from '../geo/line';
import { DEGREE_M, metresBetween, RADIANS, signedDeg, type LatLon } from '../geo/sphere';
import { clamp, floorIndex, lerp } from '../math';
import { SECOND_MS } from '../time';
import type { Step } from './motion';

/** Where the rider is on a route. */
export interface Progress {
  /** Metres along the route. Null until the rider has been on it. */
  atM: number | null;
  timeMs: number;
  /** Since when the rider has been over 50 m from the line. */
  awaySinceMs: number | null;
  offRoute: boolean;
  /** Where another part of the route began to fit better than the one being followed. */
  doubtedAt: LatLon | null;
}

export const NO_PROGRESS: Progress = { atM: null, timeMs: 0, awaySinceMs: null, offRoute: false, doubtedAt: null };

const AWAY_M = 50;
const BACK_M = 30;
const AWAY_FOR_MS = 10 * SECOND_MS;
/** A match this close to where the rider should be by now continues the ride. Any other is a jump. */
const CONTINUES_M = 80;
/** A jump must keep fitting better for this far before it is taken. */
const JUMP_AFTER_M = 120;

/** Progress is dead reckoning, drawn to the fixes over this long, so that their scatter cannot turn it round. */
const SETTLES_MS = 4 * SECOND_MS;

/** Matches are ranked in metres of sideways distance. These say what else is worth how many. */
const AGAINST_HEADING_M = 70;
const PER_METRE_ASTRAY = 0.5;
const MOST_FOR_ASTRAY_M = 35;
const PER_METRE_AHEAD = 1e-5;
const PER_METRE_BEHIND = 4e-5;

interface Match {
  atM: number;
  /** From the rider to the line. */
  offsetM: number;
  /** The direction of the line there, as a unit vector. */
  north: number;
  east: number;
}

/** The nearest spot of each piece of the line that passes within `AWAY_M` of `place`. */
function matchesNear({ points, alongM }: Line, place: LatLon): Match[] {
  const eastM = DEGREE_M * Math.cos(place.lat * RADIANS);
  const matches: Match[] = [];
  for (let i = 0; i < points.length - 1;) {
    // The line cannot come near sooner than in a straight line, so most of it is skipped without a look.
    const nearFromM = alongM[i] + metresBetween(points[i], place) - AWAY_M;
    if (nearFromM > alongM[i + 1]) {
      i = floorIndex(alongM, nearFromM);
      continue;
    }
    const x = signedDeg(points[i].lon - place.lon) * eastM;
    const y = (points[i].lat - place.lat) * DEGREE_M;
    const dx = signedDeg(points[i + 1].lon - points[i].lon) * eastM;
    const dy = (points[i + 1].lat - points[i].lat) * DEGREE_M;
    const lengthM = Math.sqrt(dx * dx + dy * dy);
    if (lengthM > 0) {
      const share = clamp(-(x * dx + y * dy) / (lengthM * lengthM), 0, 1);
      const offsetM = Math.hypot(x + share * dx, y + share * dy);
      const atM = alongM[i] + share * (alongM[i + 1] - alongM[i]);
      if (offsetM <= AWAY_M) matches.push({ atM, offsetM, north: dy / lengthM, east: dx / lengthM });
    }
    i++;
  }
  return matches;
}

interface Choice {
  match: Match;
  cost: number;
}

const cheaper = (a: Choice | null, b: Choice): Choice => (a && a.cost <= b.cost ? a : b);

/** The best match that continues the ride, and the best of all. */
function choose(
  matches: Match[],
  expectedM: number,
  headingDeg: number | null,
): { next: Choice | null; best: Choice | null } {
  const north = Math.cos((headingDeg ?? 0) * RADIANS);
  const east = Math.sin((headingDeg ?? 0) * RADIANS);
  let next: Choice | null = null;
  let best: Choice | null = null;
  for (const match of matches) {
    const aheadM = match.atM - expectedM;
    const astrayM = Math.abs(aheadM);
    if (astrayM <= CONTINUES_M) next = cheaper(next, { match, cost: match.offsetM + astrayM * PER_METRE_ASTRAY });
    const against = headingDeg === null ? 0 : (1 - match.north * north - match.east * east) / 2;
    const cost =
      match.offsetM +
      against * AGAINST_HEADING_M +
      Math.min(astrayM * PER_METRE_ASTRAY, MOST_FOR_ASTRAY_M) +
      astrayM * (aheadM > 0 ? PER_METRE_AHEAD : PER_METRE_BEHIND);
    best = cheaper(best, { match, cost });
  }
  return { next, best };
}

/** Follows the rider through overlaps and crossings, and finds them again wherever they rejoin. */
export function follow(progress: Progress, line: Line, { fix, speedMs, headingDeg, relocatedAtMs }: Step): Progress {
  const matches = matchesNear(line, fix);
  const { timeMs } = fix;
  const riddenM =
    progress.awaySinceMs === null && progress.timeMs > 0 ? (speedMs * (timeMs - progress.timeMs)) / SECOND_MS : 0;
  const expectedM = Math.min((progress.atM ?? 0) + riddenM, line.lengthM);
  const { next, best } = choose(matches, expectedM, headingDeg);

  if (!best) {
    const awaySinceMs = progress.awaySinceMs ?? relocatedAtMs ?? timeMs;
    const offRoute = progress.offRoute || timeMs - awaySinceMs >= AWAY_FOR_MS;
    return { atM: progress.atM, timeMs, awaySinceMs, offRoute, doubtedAt: null };
  }

  const offRoute = progress.offRoute && !matches.some(({ offsetM }) => offsetM <= BACK_M);
  const isDoubted = next !== null && Math.abs(best.match.atM - next.match.atM) > CONTINUES_M;
  const doubtedAt = isDoubted ? (progress.doubtedAt ?? fix) : null;
  const jumps = !next || (doubtedAt !== null && metresBetween(doubtedAt, fix) > JUMP_AFTER_M);
  const trust =
    progress.timeMs > 0 && progress.awaySinceMs === null ? Math.min(1, (timeMs - progress.timeMs) / SETTLES_MS) : 1;
  return {
    atM: jumps ? best.match.atM : lerp(expectedM, next.match.atM, trust),
    timeMs,
    awaySinceMs: null,
    offRoute,
    doubtedAt: jumps ? null : doubtedAt,
  };
}
