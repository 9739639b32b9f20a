import { runsOf } from '../math';
import { gradeAt, heightAt } from '../track/profile';
import type { Analysis } from './analyse';
import { segmentAt } from './course';
import { offsetAt } from './pacing';
import { classOf, relativeWind, type RelativeWind, type WindClass } from './relative';
import { RADIANS } from '../geo/sphere';
import { warmingC, type WindSample } from './weather';

/** The wind on one segment, or on one step of a recorded ride. */
export interface WindMet {
  headMs: number;
  windSpeedMs: number;
  class: WindClass;
}

/** The wind on each segment of an analysis, null without a forecast. */
export function windAlong({ pacing, passages }: Analysis): (WindMet | null)[] {
  const { segments } = pacing.leg;
  const winds = new Array<WindMet | null>(segments.length).fill(null);
  for (const { from, to, sample } of passages) {
    for (let i = from; i < to; i++) {
      const cosine = Math.cos((sample.windFromDeg - segments[i].bearingDeg) * RADIANS);
      winds[i] = { headMs: sample.windSpeedMs * cosine, windSpeedMs: sample.windSpeedMs, class: classOf(cosine) };
    }
  }
  return winds;
}

/** A step of the wind's colour ramp. */
export type WindTone = 'strongHead' | 'head' | 'cross' | 'tail' | 'strongTail' | 'unknown';

const STRONG_MS = 3;
const FELT_MS = 0.3;

export function toneOf(wind: WindMet | null): WindTone {
  if (!wind) return 'unknown';
  if (wind.class === 'cross' || wind.windSpeedMs < FELT_MS) return 'cross';
  return wind.headMs >= STRONG_MS ? 'strongHead' : wind.headMs <= -STRONG_MS ? 'strongTail' : wind.class;
}

export interface ToneSpan {
  tone: WindTone;
  fromM: number;
  toM: number;
}

/** The leg as stretches of one colour each. */
export function toneSpans(analysis: Analysis): ToneSpan[] {
  const { segments, line } = analysis.pacing.leg;
  return runsOf(windAlong(analysis), toneOf).map(({ key, from, to }) => ({
    tone: key,
    fromM: segments[from].startM,
    toM: segments[to]?.startM ?? line.lengthM,
  }));
}

/** Everything about one spot of the ride, at the time that the rider gets there. */
export interface Moment {
  atM: number;
  etaMs: number;
  eleM: number | null;
  gradePct: number | null;
  /** With its temperatures moved to the road's height. */
  weather: WindSample | null;
  wind: RelativeWind | null;
}

export function momentAt({ pacing, passages, departureMs }: Analysis, atM: number): Moment {
  const { leg } = pacing;
  const index = segmentAt(leg, atM);
  const segment = leg.segments[index];
  const passage = passages.find(({ from, to }) => index >= from && index < to);
  const atRoad = (tempC: number | null): number | null =>
    tempC === null || !passage ? null : tempC + warmingC(passage.place, segment.eleM);
  return {
    atM,
    etaMs: departureMs + offsetAt(pacing, atM),
    eleM: leg.profile && heightAt(leg.profile, atM),
    gradePct: leg.profile && gradeAt(leg.profile, atM),
    weather: passage
      ? { ...passage.sample, tempC: atRoad(passage.sample.tempC), feelsLikeC: atRoad(passage.sample.feelsLikeC) }
      : null,
    wind: passage ? relativeWind(passage.sample, segment.bearingDeg) : null,
  };
}
