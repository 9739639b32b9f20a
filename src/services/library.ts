import type { Clock, Files, System } from '@/device/types';
import { failAs } from '@/lib/failure';
import { writeGpx } from '@/lib/formats/writeGpx';
import type { RouteDraft } from '@/lib/track/build';
import { OPEN_PLAN, type Direction, type Route, type RouteSummary, type TrackPoint } from '@/lib/track/route';
import { t } from '@/locales/i18n';
import type { Shelf } from '@/storage/types';

/** A measured track and where it came from. */
export interface Incoming extends Pick<RouteSummary, 'source' | 'sourceRef'> {
  draft: RouteDraft;
}

export interface Library {
  add(incoming: Incoming, name: string): Promise<RouteSummary>;
  /** Gives a route a new track, and keeps its id and all that the rider set on it. */
  replace(existing: RouteSummary, incoming: Incoming): Promise<RouteSummary>;
  findBySource(sourceRef: string): Promise<RouteSummary | undefined>;
  /** Opens the share sheet with the route as a GPX file. */
  share(route: Route, direction: Direction): Promise<void>;
}

interface Parts {
  routes: Shelf<RouteSummary, TrackPoint>;
  files: Files;
  system: Pick<System, 'newId'>;
  clock: Clock;
}

/** Only letters and digits of a name go into a path. */
const fileNameOf = (name: string): string => `${name.match(/[\p{L}\p{N}]+/gu)?.join('-') ?? 'route'}.gpx`;

export function createLibrary({ routes, files, system, clock }: Parts): Library {
  return {
    add: ({ draft, source, sourceRef }, name) =>
      routes.save({
        ...draft,
        id: system.newId(),
        name,
        source,
        sourceRef,
        createdAt: new Date(clock.now()).toISOString(),
        starred: false,
        fueling: null,
        plan: OPEN_PLAN,
      }),

    replace: (existing, { draft }) => routes.save({ ...existing, ...draft }),

    findBySource: async (sourceRef) => (await routes.list()).summaries.find((route) => route.sourceRef === sourceRef),

    share: (route, direction) =>
      failAs('fileUnavailable', async () => {
        const isReversed = direction === 'reverse';
        const name = isReversed ? t('detail.exportReversedName', { name: route.name }) : route.name;
        const description = isReversed ? t('detail.exportReversedNote') : undefined;
        const file = files.create(fileNameOf(name), 'application/gpx+xml');
        file.append(writeGpx({ name, description, points: route.points, direction }));
        await file.share();
      }),
  };
}
