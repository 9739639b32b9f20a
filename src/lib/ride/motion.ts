import { bearingDeg, between, metresBetween } from '../geo/sphere';
import { SECOND_MS } from '../time';
import { isSharp, type Fix, type SharpFix } from './fix';

/** What the fixes so far say about how the rider moves. */
export interface Motion {
  /** The last fix that was believed. */
  fix: SharpFix | null;
  /** Fixes that imply an impossible speed: a glitch, unless they keep coming from the same place. */
  suspect: { fix: SharpFix; sinceMs: number } | null;
  /** The fixes that distance was measured between, as far back as the heading needs. */
  trail: readonly SharpFix[];
  /** Null until 30 m have been ridden. At a stop it holds. */
  headingDeg: number | null;
  /** Null while the fixes are too poor. */
  speedMs: number | null;
}

export const NO_MOTION: Motion = { fix: null, suspect: null, trail: [], headingDeg: null, speedMs: null };

/** A believed fix, and what it adds. */
export interface Step {
  fix: SharpFix;
  speedMs: number;
  headingDeg: number | null;
  /** Distance ridden. It comes in lumps larger than the fixes' own scatter. */
  movedM: number;
  /** The time that `movedM` took, less any stop on the way. */
  movingMs: number;
  /** The rider is not where the earlier fixes led, and has been here since this time. No distance is counted. */
  relocatedAtMs: number | null;
}

const IMPOSSIBLE_MS = 40;
const RELOCATE_AFTER_MS = 5 * SECOND_MS;
export const HEADING_M = 30;
/** Slower than any climb on a bike, and faster than a resting receiver reports. */
const ROLLING_MS = 0.8;

const secondsBetween = (from: Fix, to: Fix): number => (to.timeMs - from.timeMs) / SECOND_MS;

const isReachable = (from: SharpFix, to: SharpFix): boolean =>
  metresBetween(from, to) <= IMPOSSIBLE_MS * secondsBetween(from, to) + from.accuracyM + to.accuracyM;

const isRolling = ({ speedMs }: Fix): boolean => speedMs !== null && speedMs >= ROLLING_MS;

/** How far a fix must be from the last counted one. Without a speed to vouch for it, scatter must be ruled out. */
const strideM = (fix: SharpFix): number =>
  isRolling(fix) ? Math.max(5, 3 * fix.accuracyM) : Math.max(20, 4 * fix.accuracyM);

/** The heading is taken from exactly 30 m back along the trail, and is null where the trail is shorter. */
function extendTrail(trail: readonly SharpFix[], fix: SharpFix): { trail: SharpFix[]; headingDeg: number | null } {
  const kept = [fix];
  for (let i = trail.length - 1, leftM = HEADING_M; i >= 0; i--) {
    const apartM = metresBetween(trail[i], kept[0]);
    kept.unshift(trail[i]);
    if (apartM >= leftM) return { trail: kept, headingDeg: bearingDeg(between(kept[1], kept[0], leftM / apartM), fix) };
    leftM -= apartM;
  }
  return { trail: kept, headingDeg: null };
}

/** The receiver's speed. Android reports 0 for unknown, so a 0 gives way to positions that plainly move. */
function speedOf(fix: SharpFix, previous: SharpFix | null, trail: readonly SharpFix[]): number {
  if (fix.speedMs) return fix.speedMs;
  if (trail.length < 2 || previous?.speedMs) return 0;
  const [from, to] = trail.slice(-2);
  // A rider who takes twice as long over a stride as over the last one has stopped.
  const isOverdue = secondsBetween(to, fix) > 2 * secondsBetween(from, to);
  return isOverdue || to.speedMs ? 0 : metresBetween(from, to) / secondsBetween(from, to);
}

function believe(motion: Motion, fix: SharpFix, relocatedAtMs: number | null): [Motion, Step] {
  const before = relocatedAtMs === null ? motion.trail : [];
  const counted = before.at(-1) ?? fix;
  const apartM = metresBetween(counted, fix);
  const movedM = apartM >= strideM(fix) ? apartM : 0;
  const movingMs = Math.min(fix.timeMs - counted.timeMs, Math.round((movedM / ROLLING_MS) * SECOND_MS));
  const extended = movedM > 0 || before.length === 0 ? extendTrail(before, fix) : null;
  const trail = extended?.trail ?? before;
  const headingDeg = extended?.headingDeg ?? motion.headingDeg;
  const speedMs = speedOf(fix, motion.fix, trail);
  return [
    { fix, suspect: null, trail, headingDeg, speedMs },
    { fix, speedMs, headingDeg, movedM, movingMs, relocatedAtMs },
  ];
}

/** A motion and a fix go in. The step is null for a fix that is poor, late or impossible. */
export function track(motion: Motion, fix: Fix): [Motion, Step | null] {
  const { fix: last, suspect } = motion;
  if (last && fix.timeMs <= last.timeMs) return [motion, null];
  if (!isSharp(fix)) return [{ ...motion, speedMs: null }, null];
  if (!last) return believe(motion, fix, null);

  const reachable = isReachable(last, fix);
  if (suspect && isReachable(suspect.fix, fix) && metresBetween(suspect.fix, fix) < metresBetween(last, fix)) {
    const isConfirmed = reachable || fix.timeMs - suspect.sinceMs >= RELOCATE_AFTER_MS;
    return isConfirmed ? believe(motion, fix, suspect.sinceMs) : [{ ...motion, suspect: { ...suspect, fix } }, null];
  }
  return reachable ? believe(motion, fix, null) : [{ ...motion, suspect: { fix, sinceMs: fix.timeMs } }, null];
}

/** Distance ridden since the last counted lump, which a pause or the finish should not lose. */
export const uncountedM = ({ fix, trail, speedMs }: Motion): number =>
  fix && trail.length > 0 && (speedMs ?? 0) >= ROLLING_MS ? metresBetween(trail[trail.length - 1], fix) : 0;
