import type { GeneratedShape } from '@/lib/generator/waypoints';
import type { LatLon } from '@/lib/geo/sphere';
import type { TrackPoint } from '@/lib/track/route';

export interface RouteWish {
  start: LatLon;
  targetM: number;
  shape: GeneratedShape;
}

export interface RouteBuilder {
  /**
   * One track of two or more points through the waypoints, which begin and end at the start.
   * Throws `noRoad` or `badReply` where other waypoints may do better, and otherwise `noRoadAtStart`, `busy`,
   * `unreachable` or `cancelled`.
   */
  build(request: RouteWish & { waypoints: readonly LatLon[] }, signal?: AbortSignal): Promise<TrackPoint[]>;
}
