import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseISO } from 'date-fns';
import { createOpenMeteo } from '@/api/forecast/openMeteo';
import { failAs, Failure } from '@/lib/failure';
import { MAX_FILE_BYTES, readRoute, type RouteFile } from '@/lib/formats/readRoute';
import { finish } from '@/lib/job';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { RouteDraft } from '@/lib/track/build';
import { OPEN_PLAN, SPEED_KMH } from '@/lib/track/route';
import { windAlong } from '@/lib/wind/along';
import { wholeFigures, type Analysis } from '@/lib/wind/analyse';
import { compare } from '@/lib/wind/compare';
import { courseOf } from '@/lib/wind/course';
import { itineraryOf } from '@/lib/wind/pacing';
import { describeFailure } from '@/utils/failureText';
import { readNumber } from '@/utils/typedNumber';

const USAGE = 'Usage: npm run -s inspect -- [--depart ISO] [--speed KMH] FILE...';

const client = createOpenMeteo({ baseUrl: process.env.EXPO_PUBLIC_OPEN_METEO_URL || undefined });
const iso = (timeMs: number): string => new Date(timeMs).toISOString();

function readArguments() {
  const { values, positionals: files } = parseArgs({
    options: { depart: { type: 'string' }, speed: { type: 'string' } },
    allowPositionals: true,
  });
  const departureMs = values.depart === undefined ? null : parseISO(values.depart).getTime();
  if (Number.isNaN(departureMs)) throw new Error('--depart needs an ISO time, such as 2027-05-01T09:00Z.');
  const speedKmh = values.speed === undefined ? DEFAULT_SETTINGS.assumedSpeedKmh : readNumber(values.speed);
  if (typeof speedKmh !== 'number' || speedKmh < SPEED_KMH.min || speedKmh > SPEED_KMH.max)
    throw new Error(`--speed needs a number from ${SPEED_KMH.min} to ${SPEED_KMH.max}.`);
  if (files.length === 0) throw new Error('Name at least one GPX or FIT file.');
  return { files, departureMs, speedKmh };
}

async function read(file: string): Promise<RouteFile> {
  // npm runs a script in the project's root, and says where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const bytes = await failAs('fileUnavailable', async () => {
    if ((await stat(path)).size > MAX_FILE_BYTES) throw new Failure('fileTooLarge');
    return readFile(path);
  });
  return finish(readRoute(bytes));
}

function summaryOf({ name, draft }: RouteFile) {
  const { points, distanceM, gainM, lossM, maxGradePct, hasElevation } = draft;
  const [first, last] = [points[0], points[points.length - 1]].map(({ lat, lon }) => [lat, lon]);
  return { trackName: name, points: points.length, first, last, distanceM, gainM, lossM, maxGradePct, hasElevation };
}

function resultOf(analysis: Analysis, routeId: string) {
  const { departureMs, pacing } = analysis;
  const winds = windAlong(analysis);
  const figures = wholeFigures(analysis);
  return {
    routeId,
    departure: iso(departureMs),
    direction: pacing.leg.direction,
    segments: pacing.leg.segments.map(({ startM, bearingDeg }, i) => ({
      startKm: startM / 1000,
      bearingDeg,
      etaISO: iso(departureMs + pacing.clockMs[i]),
      headComponentMs: winds[i]?.headMs ?? null,
      class: winds[i]?.class ?? null,
    })),
    headPct: figures?.headPct ?? null,
    tailPct: figures?.tailPct ?? null,
    crossPct: figures?.crossPct ?? null,
    avgHeadMs: figures?.avgHeadMs ?? null,
    score: figures?.score ?? null,
    windCostMin: figures?.windCostMin ?? null,
  };
}

async function windOn(draft: RouteDraft, routeId: string, departureMs: number, speedKmh: number) {
  const course = courseOf(draft);
  const answers = await client.forecast(course.places);
  const forecast = answers.map((series, i) => series && { ...course.places[i], ...series, fetchedAtMs: Date.now() });
  const { better, forward, reverse } = compare(itineraryOf(course, OPEN_PLAN, speedKmh), forecast, departureMs);
  return { better, forward: resultOf(forward, routeId), reverse: resultOf(reverse, routeId) };
}

async function main(): Promise<void> {
  const { files, departureMs, speedKmh } = readArguments();
  for (const file of files) {
    try {
      const route = await read(file);
      const wind = departureMs === null ? {} : await windOn(route.draft, file, departureMs, speedKmh);
      console.log(JSON.stringify({ file, ...summaryOf(route), ...wind }));
    } catch (error) {
      const { title, detail } = describeFailure(error);
      console.log(JSON.stringify({ file, error: detail ? `${title}. ${detail}` : title }));
      process.exitCode = 1;
    }
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
