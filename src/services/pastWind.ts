import { sampleEvenly } from '@/lib/math';
import { addPastWind, lacksWind, type RidePoint, type Session, type SessionSummary } from '@/lib/ride/session';
import { SAMPLE_POINTS } from '@/lib/wind/course';
import type { Shelf } from '@/storage/types';
import type { Forecasts } from './forecast';

/** Looks up the wind for a ride that was recorded without it, and stores it. Gives the ride back as it is otherwise. */
export async function completeWind(
  session: Session,
  { forecasts, rides }: { forecasts: Pick<Forecasts, 'past'>; rides: Shelf<SessionSummary, RidePoint> },
): Promise<Session> {
  const { points } = session;
  if (!lacksWind(session) || points.length === 0) return session;

  const past = await forecasts.past(
    sampleEvenly(points, SAMPLE_POINTS),
    points[0].timeMs,
    points[points.length - 1].timeMs,
  );
  if (past.length === 0) return session;

  const completed = addPastWind(session, past);
  if (completed === session) return session;
  // The rider may have deleted the ride while the answer was on its way: this throws then, and nothing comes back.
  await rides.update(session.id, (summary) => summary);
  await rides.save(completed);
  return completed;
}
