import { RADIANS } from '../geo/sphere';
import type { Segment } from './course';
import type { Passage } from './passages';
import type { Side } from './relative';
import { warmingC, type WindSample } from './weather';

export type HazardKind = 'thunder' | 'ice' | 'gusts' | 'snow' | 'sideGusts' | 'rain' | 'heat' | 'coldSummit' | 'dark';

/**
 * Called for segments `from` up to `to` that have a hazard. `peak` is m/s for gusts, mm/h for rain (0 where only its
 * chance is known) and °C for ice, heat and summits.
 */
export type Report = (kind: HazardKind, from: number, to: number, peak: number, side?: Side) => void;

const GUST_MS = 15;
/** Less a hair, so that rounding cannot hide a gust of exactly 10. */
const SIDE_GUST_MS = 10 - 1e-6;
const ICE_C = 3;
const WET_HOURS = 6;
const HEAT_C = 32;
const RAIN_MM_H = 0.2;
const RAIN_LIKELY_PCT = 60;

/** WMO weather codes. */
const isThunder = (code: number): boolean => code >= 95;
const isSnow = (code: number): boolean => (code >= 71 && code <= 77) || code === 85 || code === 86;
const isFreezingRain = (code: number): boolean => code === 56 || code === 57 || code === 66 || code === 67;
const isFalling = (code: number): boolean => code >= 51;

const isWet = (sample: WindSample | null | undefined): boolean =>
  !!sample && ((sample.rainMmH ?? 0) > 0 || isFalling(sample.weatherCode ?? 0));

function reportSky({ from, to, sample }: Passage, covering: WindSample, report: Report): void {
  const code = sample.weatherCode ?? 0;
  const coveringCode = covering.weatherCode ?? 0;
  const rainMmH = Math.max(sample.rainMmH ?? 0, covering.rainMmH ?? 0);
  if (isFalling(code) || isFalling(coveringCode)) {
    if (isThunder(code) || isThunder(coveringCode)) report('thunder', from, to, 0);
    if (isFreezingRain(code) || isFreezingRain(coveringCode)) report('ice', from, to, sample.tempC ?? 0);
    report(isSnow(code) || isSnow(coveringCode) ? 'snow' : 'rain', from, to, rainMmH);
  } else if (
    rainMmH >= RAIN_MM_H ||
    (sample.rainProbPct ?? 0) >= RAIN_LIKELY_PCT ||
    (covering.rainProbPct ?? 0) >= RAIN_LIKELY_PCT
  ) {
    report('rain', from, to, rainMmH);
  }
  if (sample.isDay === false) report('dark', from, to, 0);
}

function reportGusts({ from, to, sample }: Passage, covering: WindSample, segments: Segment[], report: Report): void {
  // No gust is weaker than the mean wind, also where the forecast gives none.
  const gustMs = Math.max(sample.windSpeedMs, sample.gustMs ?? 0, covering.gustMs ?? 0);
  if (gustMs >= GUST_MS) return report('gusts', from, to, gustMs);
  if (gustMs < SIDE_GUST_MS) return;
  const north = gustMs * Math.cos(sample.windFromDeg * RADIANS);
  const east = gustMs * Math.sin(sample.windFromDeg * RADIANS);
  for (let i = from; i < to; i++) {
    const fromRightMs = east * segments[i].north - north * segments[i].east;
    if (fromRightMs >= SIDE_GUST_MS) report('sideGusts', i, i + 1, fromRightMs, 'right');
    else if (fromRightMs <= -SIDE_GUST_MS) report('sideGusts', i, i + 1, -fromRightMs, 'left');
  }
}

function reportTemperature(
  { from, to, place, sample, coveringHour }: Passage,
  segments: Segment[],
  report: Report,
): void {
  if (sample.tempC === null) return;
  const feltC = Math.max(sample.tempC, sample.feelsLikeC ?? -Infinity) + warmingC(place, segments[from].eleM);
  if (feltC >= HEAT_C) report('heat', from, to, feltC);

  let wet = false;
  for (let hour = coveringHour; !wet && hour >= coveringHour - WET_HOURS; hour--) wet = isWet(place.hours[hour]);
  for (let i = from; wet && i < to; i++) {
    const roadC = sample.tempC + warmingC(place, segments[i].eleM);
    if (roadC <= ICE_C) report('ice', i, i + 1, roadC);
  }
}

/** Reports what a rider should know of one passage. */
export function reportHazards(passage: Passage, segments: Segment[], report: Report): void {
  const covering = passage.place.hours[passage.coveringHour] ?? passage.sample;
  reportSky(passage, covering, report);
  reportGusts(passage, covering, segments, report);
  reportTemperature(passage, segments, report);
}

const SUMMIT_RISE_M = 300;
const SUMMIT_COLD_C = 8;

/** Reports the route's highest point when it is cold and stands well above the rest. */
export function reportColdSummit(passages: Passage[], segments: Segment[], report: Report): void {
  let [summit, highM, lowM] = [-1, -Infinity, Infinity];
  segments.forEach(({ eleM }, i) => {
    if (eleM === null) return;
    if (eleM < lowM) lowM = eleM;
    if (eleM > highM) [summit, highM] = [i, eleM];
  });
  const passage = passages.find(({ from, to }) => summit >= from && summit < to);
  if (!passage || passage.sample.tempC === null || highM - lowM < SUMMIT_RISE_M) return;
  const summitC = passage.sample.tempC + warmingC(passage.place, highM);
  if (summitC <= SUMMIT_COLD_C) report('coldSummit', summit, summit + 1, summitC);
}
