import type { RouteBuilder, RouteWish } from '@/api/routing/types';
import { codeOf, Failure } from '@/lib/failure';
import { isNearTarget, isSameRoad, startsNear, waypointsFor } from '@/lib/generator/waypoints';
import { clamp } from '@/lib/math';
import { buildRoute, type RouteDraft } from '@/lib/track/build';
import { courseOf } from '@/lib/wind/course';
import { runJob, stopIfCancelled, type Watch } from './runJob';

const CANDIDATES = 3;
/** The public server blocks an address after not many more quick requests than this. */
const MAX_REQUESTS = 9;
/** The first three lie furthest apart. The others fill in where the sea or a mountain is in the way. */
const HEADINGS_DEG = [0, 120, 240, 60, 180, 300, 30, 150, 270];
const TRIES_PER_HEADING = 2;
/** A result further off than this says more about a lake or a ridge than about the roads' bends. */
const SCALE = { min: 0.4, max: 2 };

export interface RouteGenerator {
  /** One to three routes. Throws `noRoad`, `noRoadAtStart`, `busy`, `unreachable` or `cancelled`. */
  generate(wish: RouteWish, watch?: Watch): Promise<RouteDraft[]>;
}

export function createGenerator({ builder }: { builder: RouteBuilder }): RouteGenerator {
  /** Null where another heading may do better. */
  async function tryRoute(wish: RouteWish, headingDeg: number, scale: number, signal?: AbortSignal) {
    stopIfCancelled(signal);
    const waypoints = waypointsFor(wish.start, wish.shape, wish.targetM, headingDeg, scale);
    try {
      const points = await builder.build({ ...wish, waypoints }, signal);
      if (!startsNear(points, wish.start)) throw new Failure('noRoadAtStart');
      return await runJob(buildRoute(points), { signal });
    } catch (error) {
      if (codeOf(error) === 'noRoad' || codeOf(error) === 'badReply') return null;
      throw error;
    }
  }

  async function search(wish: RouteWish, found: RouteDraft[], { signal, onProgress }: Watch): Promise<void> {
    const isWorthShowing = (draft: RouteDraft): boolean =>
      !found.some(({ points }) => isSameRoad(draft.points, points)) &&
      (wish.shape !== 'loop' || courseOf(draft).shape !== 'outAndBack');
    let requests = 0;
    // Roads wind much alike all around, so each heading begins with the scale that last fitted.
    let fittingScale = 1;

    for (const headingDeg of HEADINGS_DEG) {
      for (let tries = 0, scale = fittingScale; tries < TRIES_PER_HEADING; tries++) {
        if (requests === MAX_REQUESTS || found.length === CANDIDATES) return;
        requests++;
        const draft = await tryRoute(wish, headingDeg, scale, signal);
        const fits = draft !== null && isNearTarget(draft.distanceM, wish.targetM);
        if (fits && isWorthShowing(draft)) found.push(draft);
        onProgress?.(Math.max(requests / MAX_REQUESTS, found.length / CANDIDATES));

        if (draft) scale = clamp((scale * wish.targetM) / draft.distanceM, SCALE.min, SCALE.max);
        if (fits) fittingScale = scale;
        if (fits || !draft) break;
      }
    }
  }

  return {
    async generate(wish, watch = {}) {
      const found: RouteDraft[] = [];
      try {
        await search(wish, found, watch);
      } catch (error) {
        // What was found before the service stopped answering is still worth having.
        if (found.length === 0 || codeOf(error) === null) throw error;
      }
      stopIfCancelled(watch.signal);
      if (found.length === 0) throw new Failure('noRoad');
      return found;
    },
  };
}
