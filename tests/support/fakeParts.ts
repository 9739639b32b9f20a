import { createHash } from 'node:crypto';
import { createLocalForecast } from '@/api/forecast/local';
import { createLocalRouteBuilder } from '@/api/routing/local';
import { createLocalStrava, localConsent } from '@/api/strava/local';
import type { IncomingFile, LocationAccess, Notice } from '@/device/types';
import { Failure } from '@/lib/failure';
import type { Fix } from '@/lib/ride/fix';
import type { Parts } from '@/services/services';
import { createMemorySecrets } from '@/storage/memorySecrets';
import { createPhoneStore } from './phoneStore';
import { sampleOf } from './weather';

export type Weather = NonNullable<Parameters<typeof createLocalForecast>[0]['weather']>;

/** A Wednesday, at nine on the clock of whoever runs the tests. */
export const START_MS = new Date(2027, 5, 9, 9).getTime();

export const steadyWind =
  (windSpeedMs: number, windFromDeg: number, rest = {}): Weather =>
  () =>
    sampleOf({ windSpeedMs, windFromDeg, gustMs: windSpeedMs, feelsLikeC: 14, ...rest });

export function fileNamed(name: string | null, content: string | Uint8Array): IncomingFile & { released: boolean } {
  const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
  const file = {
    name,
    size: bytes.length,
    released: false,
    read: async () => bytes,
    readPart: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
    release: () => void (file.released = true),
  };
  return file;
}

function switchable() {
  let value = true;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    subscribe: (listener: () => void) => (listeners.add(listener), () => void listeners.delete(listener)),
    set(next: boolean) {
      value = next;
      listeners.forEach((listener) => listener());
    },
  };
}

let ids = 0;

/** A phone to run the app on: `parts` goes to the app, and the rest is for a test to work and to watch. */
export function createFakePhone({
  weather = steadyWind(5, 0),
  store = createPhoneStore(),
  nowMs = START_MS,
  secrets = createMemorySecrets(),
} = {}) {
  const timers = new Set<{ everyMs: number; dueMs: number; run: () => void }>();
  let receive: (fixes: Fix[]) => Promise<void> = async () => {};
  const now = () => phone.nowMs;

  const phone = {
    nowMs,
    store,
    secrets,
    weather,
    online: switchable(),
    foreground: switchable(),
    access: 'granted' as LocationAccess,
    gps: 'off',
    isAwake: false,
    buzzes: 0,
    settingsOpened: 0,
    notifications: [] as Notice[],
    forecastRequests: [] as { lat: number; lon: number }[][],
    /** What the file chooser gives next. */
    chosenFiles: [] as IncomingFile[],
    shared: [] as { name: string; text: string }[],
    temporaryCleared: false,

    /** Moves the clock on, and fires the timers that fall due. */
    advanceTo(atMs: number) {
      phone.nowMs = atMs;
      for (const timer of [...timers]) {
        if (timer.dueMs > atMs) continue;
        timer.dueMs = atMs + timer.everyMs;
        timer.run();
      }
    },

    /** Delivers each fix at its own time, as long as the GPS is on. */
    async deliver(fixes: Iterable<Fix>) {
      for (const fix of fixes) {
        phone.advanceTo(Math.max(phone.nowMs, fix.timeMs));
        if (phone.gps !== 'off') await receive([fix]);
      }
    },
  };

  const local = createLocalForecast({ now, weather: (place, timeMs) => phone.weather(place, timeMs) });
  const parts: Parts = {
    isDemo: false,
    store,
    secrets,
    online: phone.online,
    foreground: phone.foreground,
    clock: { now },
    forecastClient: {
      forecast: (places) => (phone.forecastRequests.push([...places]), local.forecast(places)),
      past: (...query) => (phone.online.get() ? local.past(...query) : Promise.reject(new Failure('unreachable'))),
    },
    routeBuilder: createLocalRouteBuilder(),
    stravaClient: createLocalStrava({ now }),
    stravaApplication: { clientId: '1', clientSecret: 'test-secret' },
    consent: { ...localConsent },
    files: {
      pick: async () => phone.chosenFiles.splice(0),
      open: () => phone.chosenFiles.splice(0)[0],
      create(name) {
        const parts: string[] = [];
        return {
          append: (text) => void parts.push(text),
          share: async () => void phone.shared.push({ name, text: parts.join('') }),
          abandon() {},
        };
      },
      clearTemporary: () => void (phone.temporaryCleared = true),
    },
    locator: {
      access: async () => phone.access,
      requestAccess: async () => phone.access,
      setMode: async (mode) => void (phone.gps = mode),
      onFixes: (receiver) => void (receive = receiver),
      async current() {
        if (phone.access !== 'granted') throw new Error('Not allowed');
        return { lat: 48.1, lon: 11.5, timeMs: now(), accuracyM: 5, speedMs: 0, eleM: null };
      },
      openSettings: () => void phone.settingsOpened++,
    },
    notifier: {
      requestPermission: async () => {},
      post: async (notice) => void phone.notifications.push(notice),
      clear: async () => void (phone.notifications.length = 0),
    },
    system: {
      version: '1.0.0',
      hasMapKey: false,
      newId: () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`,
      hash: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
      every(everyMs, run) {
        const timer = { everyMs, dueMs: now() + everyMs, run };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
      buzz: () => void phone.buzzes++,
      keepAwake: (on) => void (phone.isAwake = on),
    },
  };
  return Object.assign(phone, { parts });
}

export type FakePhone = ReturnType<typeof createFakePhone>;
