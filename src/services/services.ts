import type { ForecastClient } from '@/api/forecast/types';
import type { RouteBuilder } from '@/api/routing/types';
import type { StravaClient } from '@/api/strava/types';
import type { Clock, ConsentBrowser, Files, Locator, Notifier, Signal, System } from '@/device/types';
import type { StravaApplication } from '@/lib/strava';
import { createStorage } from '@/storage/storage';
import type { KeyValueStore, SecretStore } from '@/storage/types';
import { createBackup } from './backup';
import { createForecasts } from './forecast';
import { createGenerator } from './generate';
import { createImporter } from './importer';
import { createLibrary } from './library';
import { createPreferences } from './preferences';
import { createRide } from './ride/ride';
import { createStrava } from './strava';

/** Everything outside the app that it depends on. The app, the demo and the tests differ only in these. */
export interface Parts {
  isDemo: boolean;
  store: KeyValueStore;
  secrets: SecretStore;
  forecastClient: ForecastClient;
  routeBuilder: RouteBuilder;
  stravaClient: StravaClient;
  stravaApplication: StravaApplication | null;
  consent: ConsentBrowser;
  files: Files;
  locator: Locator;
  notifier: Notifier;
  online: Signal;
  foreground: Signal;
  system: System;
  clock: Clock;
}

function assemble(parts: Parts) {
  const { isDemo, store, files, locator, notifier, online, foreground, system, clock } = parts;
  const { newId } = system;
  const storage = createStorage({ store, namespace: isDemo ? 'demo' : 'wind', newId, now: clock.now });
  const preferences = createPreferences(storage.settings);
  const forecasts = createForecasts({ client: parts.forecastClient, cache: storage.forecasts, clock, online });
  const library = createLibrary({ routes: storage.routes, files, system, clock });
  const ride = createRide({ ...parts, storage, forecasts, settings: () => preferences.store.getState().settings });
  const strava = createStrava({
    client: parts.stravaClient,
    link: storage.stravaLink,
    secrets: parts.secrets,
    consent: parts.consent,
    builtIn: parts.stravaApplication,
    clock,
    newId,
  });

  return {
    ...{ isDemo, files, locator, online, foreground, system, clock },
    ...{ storage, preferences, forecasts, library, ride, strava },
    stravaRedirectUrl: parts.consent.redirectUrl,
    importer: createImporter({ library, system }),
    generator: createGenerator({ builder: parts.routeBuilder }),
    backup: createBackup({ storage, files, clock }),

    /** Clears away leftover pieces, past forecasts, and tokens that outlived an uninstall. */
    async tidy(): Promise<void> {
      await Promise.allSettled([storage.sweep(), forecasts.prune(), strava.status()]);
    },

    async deleteEverything(): Promise<void> {
      await ride.discard();
      await strava.forget();
      await storage.wipe();
      await notifier.clear();
      files.clearTemporary();
    },
  };
}

export type Services = ReturnType<typeof assemble>;

export const createServices = (parts: Parts): Services => assemble(parts);
