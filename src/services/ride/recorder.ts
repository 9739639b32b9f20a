import { Mutex } from 'async-mutex';
import type { Clock, System } from '@/device/types';
import type { Fix } from '@/lib/ride/fix';
import { advance, elapsedAt, IDLE, NO_TALLY, pause, record } from '@/lib/ride/machine';
import { NO_PROGRESS } from '@/lib/ride/progress';
import { ridePoint, toSession, type RidePoint, type SessionSummary } from '@/lib/ride/session';
import { extendTrace, NO_TRACE } from '@/lib/ride/trace';
import { SECOND_MS } from '@/lib/time';
import type { OpenRide, RideJournal, Shelf } from '@/storage/types';
import { guideOf, NO_RIDE, type RideStore } from './snapshot';

/** Half of what a rider may lose, so that a kill in the middle of a save still keeps the promise. */
export const SAVE_EVERY_MS = 5 * SECOND_MS;
/** Some receivers report several times a second. A ride keeps one point a second. */
const POINT_GAP_MS = 800;

export interface Recorder {
  /** Brings back an interrupted ride, paused. */
  recover(): Promise<void>;
  /** Starts or resumes. */
  record(): Promise<void>;
  pause(): Promise<void>;
  ingest(fix: Fix): void;
  /** Saves the ride so far if that is due. */
  keepSafe(): Promise<void>;
  /** Throws if the ride cannot be saved, and keeps it, paused. */
  finish(): Promise<SessionSummary | null>;
  discard(): Promise<void>;
}

interface Parts {
  store: RideStore;
  journal: RideJournal;
  rides: Shelf<SessionSummary, RidePoint>;
  system: Pick<System, 'newId'>;
  clock: Clock;
}

interface Recording extends OpenRide {
  points: RidePoint[];
  isInJournal: boolean;
  savedElapsedMs: number;
}

/** Drives the ride's state machine, and keeps what it records safe. */
export function createRecorder({ store, journal, rides, system, clock }: Parts): Recorder {
  let recording: Recording | null = null;
  const writing = new Mutex();

  function save(): Promise<void> {
    const ride = recording;
    if (!ride) return Promise.resolve();
    ride.savedElapsedMs = elapsedAt(store.getState().state, clock.now());
    return writing.runExclusive(async () => {
      if (ride !== recording) return;
      let saveFailed = false;
      try {
        if (!ride.isInJournal) await journal.open({ start: ride.start, route: ride.route });
        ride.isInJournal = true;
        // What is saved is the ride as it would be if it were paused now.
        const { tally, clockMs, progress } = pause(store.getState().state, clock.now());
        await journal.write(ride.start.id, ride.points, { tally, clockMs, routeAtM: progress.atM });
      } catch {
        saveFailed = true;
      }
      if (saveFailed !== store.getState().saveFailed) store.setState({ saveFailed });
    });
  }

  function begin(): Recording {
    const { guide } = store.getState();
    const start = {
      id: system.newId(),
      routeId: guide?.route.id ?? null,
      routeName: guide?.route.name ?? null,
      direction: guide?.leg.direction ?? null,
      startedAt: new Date(clock.now()).toISOString(),
    };
    return { start, route: guide?.route ?? null, points: [], isInJournal: false, savedElapsedMs: 0 };
  }

  function end(): void {
    recording = null;
    store.setState(({ state }) => ({ ...NO_RIDE, state: { ...IDLE, motion: state.motion } }));
  }

  function pauseNow(): Promise<void> {
    store.setState(({ state }) => ({ state: pause(state, clock.now()) }));
    return save();
  }

  return {
    async recover() {
      const found = await journal.recover();
      if (!found) return;
      const { start, route, points, checkpoint } = found;
      const tally = checkpoint?.tally ?? NO_TALLY;
      recording = { start, route, points, isInJournal: true, savedElapsedMs: tally.elapsedMs };
      store.setState({
        state: {
          ...IDLE,
          phase: 'paused',
          tally,
          clockMs: checkpoint?.clockMs ?? Date.parse(start.startedAt),
          progress: { ...NO_PROGRESS, atM: checkpoint?.routeAtM ?? null },
        },
        guide: route && guideOf(route, start.direction ?? 'forward'),
        trace: points.reduce(extendTrace, NO_TRACE),
        restored: true,
      });
    },

    record() {
      recording ??= begin();
      store.setState(({ state }) => ({ state: record(state, clock.now()), restored: false }));
      return save();
    },

    pause: pauseNow,

    ingest(fix) {
      const { state: before, guide, wind, trace } = store.getState();
      const [state, step] = advance(before, fix, guide?.leg.line ?? null);
      const isNewSecond = fix.timeMs - (recording?.points.at(-1)?.timeMs ?? 0) >= POINT_GAP_MS;
      if (!recording || !step || !isNewSecond) return store.setState({ state });
      const point = ridePoint(step, state.tally, wind?.sample ?? null);
      recording.points.push(point);
      store.setState({ state, trace: extendTrace(trace, point) });
    },

    async keepSafe() {
      if (recording && elapsedAt(store.getState().state, clock.now()) - recording.savedElapsedMs >= SAVE_EVERY_MS)
        await save();
    },

    async finish() {
      await pauseNow();
      return writing.runExclusive(async () => {
        if (!recording) return null;
        const { tally, clockMs } = store.getState().state;
        const summary = await rides.save(toSession(recording.start, tally, clockMs, recording.points));
        end();
        // A journal that stays behind is closed at the next launch, since its ride is saved.
        await journal.close(summary.id).catch(() => {});
        return summary;
      });
    },

    discard: () =>
      writing.runExclusive(async () => {
        if (recording) await journal.close(recording.start.id);
        end();
      }),
  };
}
