import { z } from 'zod';
import type { FailureCode } from '@/lib/failure';
import { toTrackPoint } from '@/lib/formats/trackFile';
import type { StravaItem } from '@/lib/strava';
import { SECOND_MS } from '@/lib/time';
import { isBusy, readJson, type Reply } from '../http';
import type { StravaTokens } from './types';

const tokenFields = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().min(1),
  expires_at: z.uint32(),
});

const tokensOf = (reply: z.infer<typeof tokenFields>): StravaTokens => ({
  accessToken: reply.access_token,
  refreshToken: reply.refresh_token,
  expiresAtMs: reply.expires_at * SECOND_MS,
});

export const refreshSchema = tokenFields.transform(tokensOf);

export const exchangeSchema = tokenFields
  .extend({ athlete: z.object({ id: z.int() }) })
  .transform((reply) => ({ tokens: tokensOf(reply), athleteId: String(reply.athlete.id) }));

const listed = z.object({ name: z.string().nullish(), distance: z.number().nullish() });

const routeSchema = listed
  // JSON.parse rounds a route's numeric id to that of another route.
  .extend({ id_str: z.string().regex(/^\d+$/), elevation_gain: z.number().nullish() })
  .transform((route): StravaItem => ({
    kind: 'route',
    id: route.id_str,
    name: route.name ?? '',
    distanceM: route.distance ?? 0,
    gainM: route.elevation_gain ?? 0,
    startedAtMs: null,
    garminDevice: null,
  }));

const activitySchema = listed
  .extend({
    id: z.int(),
    total_elevation_gain: z.number().nullish(),
    sport_type: z.string().nullish(),
    start_date: z.string().nullish(),
    manual: z.boolean().nullish(),
    device_name: z.string().nullish(),
    map: z.object({ summary_polyline: z.string().nullish() }).nullish(),
  })
  .transform((activity): StravaItem | null => {
    // A virtual ride has coordinates, but not of a road that the rider was on.
    if (activity.manual || !activity.map?.summary_polyline || activity.sport_type?.startsWith('Virtual')) return null;
    return {
      kind: 'activity',
      id: String(activity.id),
      name: activity.name ?? '',
      distanceM: activity.distance ?? 0,
      gainM: activity.total_elevation_gain ?? 0,
      startedAtMs: Date.parse(activity.start_date ?? '') || null,
      garminDevice: activity.device_name && /garmin/i.test(activity.device_name) ? activity.device_name : null,
    };
  });

/** Null stands for an item without a track. */
export const pageSchemas = { route: z.array(routeSchema), activity: z.array(activitySchema) };

const stream = <Value>(value: z.ZodType<Value>) => z.object({ data: z.array(value.nullable()) }).optional();

export const streamsSchema = z
  .object({ latlng: stream(z.array(z.number())), altitude: stream(z.number()) })
  .transform(({ latlng, altitude }) =>
    (latlng?.data ?? []).flatMap(
      (place, i) => (place && toTrackPoint(place[0], place[1], altitude?.data[i] ?? NaN, NaN)) ?? [],
    ),
  );

const text = z.string().catch('');
const errorSchema = z.object({ errors: z.array(z.object({ resource: text, field: text, code: text })) });

/** What a refusal means. `rejected` is its meaning when it is the code or token that the call sent. */
export function faultOf({ status, body }: Reply, rejected: FailureCode): FailureCode {
  if (status === 429) return 'stravaRateLimit';
  if (isBusy(status)) return 'busy';
  const errors = readJson(errorSchema, body)?.errors ?? [];
  if (errors.some(({ code }) => code === 'Inactive')) return 'stravaInactive';
  if (errors.some(({ field }) => field.endsWith('_permission'))) return 'stravaScope';
  if (status === 403 && /limit/i.test(body)) return 'stravaFull';

  const blamesApplication = errors.some(({ resource }) => resource === 'Application');
  // A read sends no application, and yet Strava may blame one for a dead access token.
  if (rejected !== 'stravaTokenRejected') return blamesApplication ? 'stravaBadApplication' : rejected;
  if (status === 401) return rejected;
  return status === 404 ? 'stravaNotFound' : status === 403 ? 'stravaScope' : 'badReply';
}
