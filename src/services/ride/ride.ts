import { createStore } from 'zustand/vanilla';
import type { Clock, Locator, Notifier, Signal, System } from '@/device/types';
import { failAs } from '@/lib/failure';
import { loseSight } from '@/lib/ride/machine';
import { NO_PROGRESS } from '@/lib/ride/progress';
import type { SessionSummary } from '@/lib/ride/session';
import type { Settings } from '@/lib/settings';
import type { Direction, Route, RouteSummary } from '@/lib/track/route';
import type { Storage } from '@/storage/storage';
import type { Forecasts } from '../forecast';
import { createRideAlerts } from './alerts';
import { createRecorder, SAVE_EVERY_MS } from './recorder';
import { guideOf, NO_RIDE, type Guide, type RideSnapshot, type RideStore } from './snapshot';
import { createRideWeather } from './weather';

/** The ride, from the GPS to the store. It needs no screen. */
export interface Ride {
  store: RideStore;
  /** Settles once an interrupted ride is back. */
  ready: Promise<void>;
  /** Sets the route for the next ride. False while a ride is in progress. */
  follow(route: Route, direction: Direction): boolean;
  unfollow(): void;
  /** Takes over a change to the followed route's name, plan or fueling. */
  noteChange(route: RouteSummary): void;
  /** Whether the Ride tab is showing. Showing it asks for location. */
  setShowing(showing: boolean): Promise<void>;
  /** Starts or resumes. */
  record(): Promise<void>;
  pause(): Promise<void>;
  finish(): Promise<SessionSummary | null>;
  discard(): Promise<void>;
  dismissAlert(): void;
}

interface Parts {
  storage: Pick<Storage, 'journal' | 'rides'>;
  forecasts: Forecasts;
  locator: Locator;
  notifier: Notifier;
  foreground: Signal;
  system: System;
  settings: () => Settings;
  clock: Clock;
}

/** For work that has no rider waiting on it, and that is tried again anyway. */
const shrug = (): void => {};

export function createRide(parts: Parts): Ride {
  const { storage, locator, notifier, foreground, system, clock } = parts;
  const store = createStore<RideSnapshot>(() => ({ ...NO_RIDE, wind: null, access: null, heardAtMs: null }));
  const recorder = createRecorder({ ...parts, ...storage, store });
  const updateWeather = createRideWeather({ ...parts, store });
  const raiseAlerts = createRideAlerts({ ...parts, store });
  const phase = (): RideSnapshot['state']['phase'] => store.getState().state.phase;
  let isShowing = false;
  let stopTicking: (() => void) | null = null;

  /** Runs after each fix, and on a timer for when there is none. */
  async function keepUp(): Promise<void> {
    const work = [recorder.keepSafe(), updateWeather()];
    raiseAlerts();
    await Promise.all(work);
  }

  /** GPS, the timer and the screen lock follow from the phase and from whether anyone is looking. */
  async function applyPhase(): Promise<void> {
    const isRecording = phase() === 'recording';
    const isWatched = isShowing && foreground.get();
    stopTicking?.();
    stopTicking = isRecording || isWatched ? system.every(SAVE_EVERY_MS, () => void keepUp().catch(shrug)) : null;
    system.keepAwake(isRecording);
    raiseAlerts();
    const canWatch = isWatched && store.getState().access === 'granted';
    if (!isRecording && !canWatch) store.setState(({ state }) => ({ state: loseSight(state) }));
    await locator.setMode(isRecording ? 'record' : canWatch ? 'watch' : 'off').catch(shrug);
  }

  async function look(ask: boolean): Promise<void> {
    await ready;
    if (isShowing && foreground.get()) {
      keepUp().catch(shrug);
      const known = await locator.access();
      store.setState({ access: ask && known === 'undetermined' ? await locator.requestAccess() : known });
    }
    await applyPhase();
  }

  function setGuide(guide: Guide | null): boolean {
    if (phase() !== 'idle') return false;
    store.setState(({ state }) => ({ guide, ahead: null, state: { ...state, progress: NO_PROGRESS } }));
    keepUp().catch(shrug);
    return true;
  }

  /** Runs a change of phase. Whether or not it succeeds, the phone ends up in step with the ride. */
  const changing =
    <T>(change: () => Promise<T>) =>
    (): Promise<T> =>
      ready.then(change).finally(applyPhase);

  // A location task that outlived the app is stopped here, since no ride is recording at launch.
  const ready = recorder.recover().catch(shrug).then(applyPhase);

  locator.onFixes(async (fixes) => {
    await ready;
    for (const fix of fixes) recorder.ingest(fix);
    store.setState({ heardAtMs: clock.now() });
    await keepUp().catch(shrug);
  });
  foreground.subscribe(() => void look(false).catch(shrug));

  return {
    store,
    ready,
    follow: (route, direction) => phase() === 'idle' && setGuide(guideOf(route, direction)),
    unfollow: () => void setGuide(null),
    noteChange({ id, name, plan, fueling }) {
      const { guide } = store.getState();
      if (guide?.route.id === id)
        store.setState({ guide: { ...guide, route: { ...guide.route, name, plan, fueling } } });
    },
    setShowing(showing) {
      isShowing = showing;
      return look(true);
    },
    record: changing(async () => {
      // Android starts the task only while the app is on screen, so this comes before any permission prompt.
      await failAs('locationFailed', () => locator.setMode('record'));
      await recorder.record();
      if (store.getState().guide) notifier.requestPermission().catch(shrug);
    }),
    pause: changing(recorder.pause),
    finish: changing(recorder.finish),
    discard: changing(recorder.discard),
    dismissAlert: () => store.setState({ alert: null }),
  };
}
