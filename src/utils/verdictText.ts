import { opposite } from '@/lib/track/route';
import type { Verdict } from '@/lib/wind/verdict';
import { t } from '@/locales/i18n';
import { age, clockTime, dayName, isSameDay } from './dates';
import type { Format } from './format';
import { minutes, percent, signed } from './numbers';
import { costText, dangerText } from './windText';

type Answer = Extract<Verdict, { kind: 'answer' }>;

export interface VerdictText {
  headline: string;
  /** One or two sentences. */
  body: string;
}

export interface VerdictContext {
  /** Null for now. */
  departureMs: number | null;
  nowMs: number;
  format: Format;
  /** The forecast service was reached, and gave no forecast. */
  refused?: boolean;
}

function leaveAt(atMs: number, nowMs: number): string {
  const time = clockTime(atMs);
  if (isSameDay(atMs, nowMs)) return t('verdict.at', { time });
  const day = dayName(atMs, nowMs);
  return t('verdict.onDay', { day: day === t('common.tomorrow') ? day.toLowerCase() : day, time });
}

const isWin = ({ reason }: Answer): boolean => reason === 'wind' || reason === 'rain' || reason === 'scoreOnly';

function headlineOf(answer: Answer): string {
  if (answer.danger) return t('verdict.notRecommended');
  if (answer.reason === 'onlyWay') return t(`verdict.only.${answer.direction}`);
  return isWin(answer) ? t(`verdict.ride.${answer.direction}`) : t('verdict.similar');
}

/** Minutes are compared as the cards round them, so that the two never disagree. */
function reasonOf({ reason, direction, figures, other }: Answer): string {
  const savedMin = Math.round(other.windCostMin) - Math.round(figures.windCostMin);
  const words = {
    way: t(`verdict.way.${direction}`),
    other: t(`verdict.way.${opposite(direction)}`),
    minutes: minutes(Math.abs(savedMin)),
  };
  switch (reason) {
    case 'wind':
      return t(savedMin > 0 ? 'verdict.reason.wind' : 'verdict.reason.windOnly', words);
    case 'scoreOnly':
      return t('verdict.reason.scoreOnly', { ...words, score: signed(figures.score), otherScore: signed(other.score) });
    case 'rain': {
      const rain = { rain: percent(figures.maxRainProbPct), otherRain: percent(other.maxRainProbPct) };
      return (
        t('verdict.reason.rain', { ...words, ...rain }) + (savedMin < 0 ? t('verdict.reason.rainButSlower', words) : '')
      );
    }
    case 'tie':
      return t(savedMin === 0 ? 'verdict.reason.tie' : 'verdict.reason.tieAbout', {
        cost: costText(figures.windCostMin),
      });
    default:
      return t(`verdict.reason.${reason}`, { ...words, cost: costText(figures.windCostMin) });
  }
}

function whySentence(answer: Answer, { departureMs, nowMs }: VerdictContext): string {
  const { reason, character, oneWay, direction, tailwindHome } = answer;
  const addsTailwindHome =
    tailwindHome && !oneWay && character !== 'tail' && ['wind', 'tieByCost', 'onlyWay'].includes(reason);
  return t('verdict.sentence', {
    leaving:
      departureMs === null ? t('verdict.leavingNow') : t('verdict.leavingAt', { when: leaveAt(departureMs, nowMs) }),
    character: t(`verdict.character.${character}`),
    reason:
      reasonOf(answer) +
      (addsTailwindHome ? t('verdict.reason.tailwindHome') : '') +
      (oneWay && (reason !== 'onlyWay' || direction === 'reverse') ? t('verdict.reason.farEnd') : ''),
  });
}

/** Danger comes first. Advice on the hour is not given from an old forecast. */
function whenSentence({ danger, wait, ageMs, figures }: Answer, { nowMs }: VerdictContext): string | null {
  if (ageMs !== null)
    return danger
      ? t('verdict.dangerOld', { danger: dangerText(danger), age: age(ageMs) })
      : t('verdict.old', { age: age(ageMs) });
  if (!wait) return danger && t('verdict.danger', { danger: dangerText(danger) });
  const when = leaveAt(wait.rating.departureMs, nowMs);
  if (danger) return t('verdict.dangerUntil', { danger: dangerText(danger), when });
  const { maxRainProbPct, windCostMin } = wait.rating.figures;
  return wait.gains === 'rain'
    ? t('verdict.waitRain', { when, rain: percent(maxRainProbPct) })
    : t('verdict.waitTime', { when, minutes: minutes(Math.round(figures.windCostMin) - Math.round(windCostMin)) });
}

export function verdictText(verdict: Verdict, context: VerdictContext): VerdictText {
  switch (verdict.kind) {
    case 'noForecast':
      return {
        headline: t('verdict.offline'),
        body: t(context.refused ? 'verdict.refusedBody' : 'verdict.offlineBody'),
      };
    case 'forecastEnds':
      return {
        headline: t('verdict.endsTitle'),
        body:
          verdict.atM > 0 ? t('verdict.endsAt', { where: context.format.spot(verdict.atM) }) : t('verdict.endsBefore'),
      };
    case 'answer':
      return {
        headline: headlineOf(verdict),
        body: [whySentence(verdict, context), whenSentence(verdict, context)].filter(Boolean).join(' '),
      };
  }
}
