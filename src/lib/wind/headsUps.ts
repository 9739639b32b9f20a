import { MINUTE_MS, SECOND_MS } from '../time';
import type { Analysis } from './analyse';
import { reportColdSummit, reportHazards, type HazardKind } from './hazards';
import { durationMs } from './pacing';
import { passagesOf, type Passage } from './passages';
import type { Side } from './relative';

export interface HeadsUp {
  kind: HazardKind;
  fromM: number;
  toM: number;
  /** When the rider gets to `fromM`. */
  atMs: number;
  peak: number;
  /** For side gusts that keep to one side. */
  side: Side | null;
  /** It applies only if the ride takes as long as the power model expects. */
  onlyIfSlower: boolean;
}

export const DRIZZLE_BELOW_MM_H = 0.5;
export const DOWNPOUR_MM_H = 4;
const NOTABLY_SLOWER_MS = 15 * MINUTE_MS;
/** Stretches of one hazard this close together are one heads-up. */
const JOIN_M = 5000;

const WORST_FIRST: HazardKind[] = [
  'thunder',
  'ice',
  'gusts',
  'snow',
  'sideGusts',
  'heat',
  'rain',
  'dark',
  'coldSummit',
];
const isDownpour = ({ kind, peak }: HeadsUp): boolean => kind === 'rain' && peak >= DOWNPOUR_MM_H;
const rank = (headsUp: HeadsUp): number => WORST_FIRST.indexOf(isDownpour(headsUp) ? 'snow' : headsUp.kind);

/** The app recommends no departure that has one of these. */
const DANGERS = WORST_FIRST.slice(0, WORST_FIRST.indexOf('gusts') + 1);

/** Worth a notification on the road. */
export const isSerious = (headsUp: HeadsUp): boolean => rank(headsUp) <= WORST_FIRST.indexOf('sideGusts');

/** The ride's clock by the power model, where that brings the rider home over 15 minutes later than planned. */
export interface SlowerClock {
  clockMs: Float64Array;
  lateMs: number;
}

/** Both clocks agree up to segment `from`, where the rider is. */
export function slowerClock({ pacing, modelS }: Analysis, from = 0): SlowerClock | null {
  const { efforts, leg } = pacing;
  const clockMs = pacing.clockMs.slice();
  let offsetMs = clockMs[from];
  for (let i = from; i < efforts.length; i++) {
    const { calmMs, stoppedMs } = efforts[i];
    clockMs[i + 1] = offsetMs += (modelS[i] || leg.segments[i].lengthM / calmMs) * SECOND_MS + stoppedMs;
  }
  const lateMs = offsetMs - durationMs(pacing);
  return lateMs > NOTABLY_SLOWER_MS ? { clockMs, lateMs } : null;
}

/** The ride on each clock that heads-ups are checked on. */
function timelinesOf(analysis: Analysis, from = 0): { clockMs: Float64Array; passages: Passage[] }[] {
  const { pacing, passages, forecast, departureMs } = analysis;
  const planned = { clockMs: pacing.clockMs, passages };
  const slower = slowerClock(analysis, from);
  if (!slower) return [planned];
  return [
    planned,
    { clockMs: slower.clockMs, passages: passagesOf(pacing.placeRuns, slower.clockMs, forecast, departureMs) },
  ];
}

function gather(analysis: Analysis, clockMs: Float64Array, passages: Passage[], first: number): HeadsUp[] {
  const { segments } = analysis.pacing.leg;
  const found: HeadsUp[] = [];
  const latest: Partial<Record<HazardKind, HeadsUp>> = {};
  const report = (kind: HazardKind, start: number, to: number, peak: number, side?: Side): void => {
    if (to <= first) return;
    const from = Math.max(start, first);
    const fromM = segments[from].startM;
    const toM = segments[to - 1].startM + segments[to - 1].lengthM;
    const open = latest[kind];
    if (open && fromM - open.toM <= JOIN_M) {
      open.toM = Math.max(open.toM, toM);
      open.peak = (kind === 'ice' ? Math.min : Math.max)(open.peak, peak);
      if (open.side !== side) open.side = null;
    } else {
      const atMs = analysis.departureMs + clockMs[from];
      found.push((latest[kind] = { kind, fromM, toM, atMs, peak, side: side ?? null, onlyIfSlower: false }));
    }
  };
  for (const passage of passages) if (passage.to > first) reportHazards(passage, segments, report);
  reportColdSummit(passages, segments, report);
  return found;
}

/** What to watch for from segment `from` on, worst first. */
export function headsUpsOf(analysis: Analysis, from = 0): HeadsUp[] {
  const [planned, slower = []] = timelinesOf(analysis, from).map(({ clockMs, passages }) =>
    gather(analysis, clockMs, passages, from),
  );
  const isNews = (late: HeadsUp): boolean =>
    !planned.some((known) => known.kind === late.kind && rank(known) <= rank(late));
  return [...planned, ...slower.filter(isNews).map((late) => ({ ...late, onlyIfSlower: true }))].sort(
    (a, b) => rank(a) - rank(b) || a.fromM - b.fromM,
  );
}

/** What rules a departure out. */
export interface Risks {
  danger: HazardKind | null;
  dark: boolean;
}

/** The same checks as `headsUpsOf`, without the places and times. */
export function risksOf(analysis: Analysis): Risks {
  const met: Partial<Record<HazardKind, true>> = {};
  const report = (kind: HazardKind): void => void (met[kind] = true);
  for (const { passages } of timelinesOf(analysis)) {
    for (const passage of passages) reportHazards(passage, analysis.pacing.leg.segments, report);
  }
  return { danger: DANGERS.find((kind) => met[kind]) ?? null, dark: met.dark ?? false };
}
