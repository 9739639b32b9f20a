import { Failure } from '../failure';
import { stage, type Job } from '../job';
import { buildRoute, joinParts, separateRides, type RouteDraft } from '../track/build';
import type { TrackPoint } from '../track/route';
import { startsFit } from './fitChunks';
import { readFit } from './readFit';
import { readGpx } from './readGpx';
import { countPoints, type TrackFile } from './trackFile';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export interface RouteFile extends Pick<TrackFile, 'format' | 'name' | 'damaged'> {
  /** All of the file as one route. */
  draft: RouteDraft;
  /** The file's rides where they lie over 1 km apart; otherwise empty. */
  separate: TrackPoint[][];
}

/** From bytes to a finished route. A file is judged by its content. Throws a Failure that names the cause. */
export function* readRoute(bytes: Uint8Array): Job<RouteFile> {
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('fileTooLarge');
  const { parts, emptyBecause, ...file } = yield* stage(startsFit(bytes) ? readFit(bytes) : readGpx(bytes), 0, 0.7);
  const count = countPoints(parts);
  if (count < 2) throw new Failure(count === 1 ? 'onePoint' : emptyBecause);
  const draft = yield* stage(buildRoute(joinParts(parts)), 0.7, 1);
  if (draft.distanceM === 0) throw new Failure('onePoint');
  const rides = separateRides(parts);
  return { ...file, draft, separate: rides.length > 1 ? rides : [] };
}
