import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { Failure, type FailureCode } from '@/lib/failure';
import { toTrackPoint } from '@/lib/formats/trackFile';
import { SECOND_MS } from '@/lib/time';
import { encodeFields, expectJson, isBusy, joinUrl, send, type Reply } from '../http';
import type { RouteBuilder } from './types';

/** A little over the server's own limit, since a long route takes it a while. */
const TIMEOUT_MS = 70 * SECOND_MS;

const BY_BICYCLE = { profile: 'trekking', 'profile:allow_ferries': 0, 'profile:allow_steps': 0 };
/** Cuts off every ride into a dead end and out again. The far half of an out-and-back would count as one. */
const WITHOUT_SPURS = { 'profile:correctMisplacedViaPoints': 1, 'profile:correctMisplacedViaPointsDistance': 0 };

const featureSchema = z.object({ geometry: z.object({ coordinates: z.array(z.array(z.number()).min(2)) }) });
/** Waypoints may follow the track as features of their own. */
const replySchema = z.object({ features: z.tuple([featureSchema], z.unknown()) });

/** Errors are plain text, which a proxy may pass on with status 200. */
function faultOf({ status, body }: Reply): FailureCode | null {
  if (status === 200 && body.trimStart().startsWith('{')) return null;
  if (status === 403 || isBusy(status) || /watchdog|timeout after|retry later/.test(body)) return 'busy';
  if (/^(from|to)-position not mapped/.test(body)) return 'noRoadAtStart';
  return status === 400 ? 'noRoad' : 'badReply';
}

interface Options {
  baseUrl?: string;
  timeoutMs?: number;
}

export function createBRouter({ baseUrl = 'https://brouter.de', timeoutMs = TIMEOUT_MS }: Options = {}): RouteBuilder {
  // On a busy server, a new request kills the oldest one that is running.
  const turn = new Mutex();

  return {
    async build({ shape, waypoints }, signal) {
      const query = encodeFields({
        lonlats: waypoints.map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)}`).join('|'),
        ...BY_BICYCLE,
        ...(shape === 'loop' ? WITHOUT_SPURS : {}),
        alternativeidx: 0,
        format: 'geojson',
      });
      const url = joinUrl(baseUrl, `/brouter?${query}`);
      const reply = await turn.runExclusive(() => send({ url, signal, timeout: timeoutMs }));
      const fault = faultOf(reply);
      if (fault) throw new Failure(fault);

      const { coordinates } = expectJson(replySchema, reply.body).features[0].geometry;
      const points = coordinates.flatMap(([lon, lat, eleM = NaN]) => toTrackPoint(lat, lon, eleM, NaN) ?? []);
      if (points.length < 2) throw new Failure('noRoad');
      return points;
    },
  };
}
