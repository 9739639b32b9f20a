import type { Line } from '../geo/line';
import { SECOND_MS } from '../time';
import type { Fix } from './fix';
import { NO_MOTION, track, uncountedM, type Motion, type Step } from './motion';
import { follow, NO_PROGRESS, type Progress } from './progress';

/** The totals of a recording. Pauses are in none of them. */
export interface Tally {
  elapsedMs: number;
  movingMs: number;
  distanceM: number;
  /** Rises wherever the track must not be joined to what came before: after a pause or a lost position. */
  part: number;
}

export const NO_TALLY: Tally = { elapsedMs: 0, movingMs: 0, distanceM: 0, part: 0 };

export interface RideState {
  phase: 'idle' | 'recording' | 'paused';
  tally: Tally;
  /** The moment up to which `tally.elapsedMs` is counted. */
  clockMs: number;
  motion: Motion;
  progress: Progress;
}

export const IDLE: RideState = { phase: 'idle', tally: NO_TALLY, clockMs: 0, motion: NO_MOTION, progress: NO_PROGRESS };

/** A shorter ride prompts "Discard short ride?". */
export const SHORT_RIDE_M = 100;

/** Riding time at `nowMs`, which may lie after the last fix. */
export const elapsedAt = ({ phase, tally, clockMs }: RideState, nowMs: number): number =>
  tally.elapsedMs + (phase === 'recording' ? Math.max(0, nowMs - clockMs) : 0);

export const averageSpeedMs = (distanceM: number, elapsedMs: number): number =>
  elapsedMs > 0 ? distanceM / (elapsedMs / SECOND_MS) : 0;

/** Starts a ride, or resumes one. What was travelled before this moment does not count. */
export function record(state: RideState, nowMs: number): RideState {
  if (state.phase === 'recording') return state;
  const tally = state.phase === 'idle' ? NO_TALLY : { ...state.tally, part: state.tally.part + 1 };
  return { ...state, phase: 'recording', tally, clockMs: nowMs, motion: { ...state.motion, trail: [] } };
}

export function pause(state: RideState, nowMs: number): RideState {
  if (state.phase !== 'recording') return state;
  const distanceM = state.tally.distanceM + uncountedM(state.motion);
  const tally = { ...state.tally, elapsedMs: elapsedAt(state, nowMs), distanceM };
  return { ...state, phase: 'paused', tally, clockMs: Math.max(state.clockMs, nowMs) };
}

/** A state and a fix go in. Out come the next state and, for a fix that belongs in the recording, its step. */
export function advance(state: RideState, fix: Fix, route: Line | null): [RideState, Step | null] {
  const isRecording = state.phase === 'recording';
  // A batch can bring fixes from before Start or Resume.
  if (isRecording && fix.timeMs < state.clockMs - SECOND_MS) return [state, null];
  const [motion, step] = track(state.motion, fix);
  const progress = step && route ? follow(state.progress, route, step) : state.progress;
  if (!isRecording) return [{ ...state, motion, progress }, null];

  const passedMs = Math.max(0, fix.timeMs - state.clockMs);
  const tally = {
    elapsedMs: state.tally.elapsedMs + passedMs,
    movingMs: state.tally.movingMs + (step?.movingMs ?? 0),
    distanceM: state.tally.distanceM + (step?.movedM ?? 0),
    part: state.tally.part + (step && step.relocatedAtMs !== null ? 1 : 0),
  };
  return [{ phase: 'recording', tally, clockMs: state.clockMs + passedMs, motion, progress }, step];
}

/** With the GPS off the rider may go anywhere, so the next fix must not be judged by the last one. */
export function loseSight(state: RideState): RideState {
  const headingDeg = state.phase === 'idle' ? null : state.motion.headingDeg;
  return { ...state, motion: { ...NO_MOTION, headingDeg }, progress: { ...NO_PROGRESS, atM: state.progress.atM } };
}
