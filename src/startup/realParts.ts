import { createOpenMeteo } from '@/api/forecast/openMeteo';
import { createBRouter } from '@/api/routing/brouter';
import { createStravaClient } from '@/api/strava/client';
import { consent } from '@/device/consent';
import { files } from '@/device/files';
import { foreground } from '@/device/foreground';
import { createLocator } from '@/device/locator';
import { notifier } from '@/device/notifier';
import { watchOnline } from '@/device/online';
import { system } from '@/device/system';
import type { Parts } from '@/services/services';
import { asyncStore } from '@/storage/asyncStore';
import { secrets } from '@/storage/secrets';

export function realParts(): Parts {
  // Expo writes these into the bundle, and only where they are spelt out in full.
  const clientId = process.env.EXPO_PUBLIC_STRAVA_CLIENT_ID;
  const clientSecret = process.env.EXPO_PUBLIC_STRAVA_CLIENT_SECRET;
  return {
    isDemo: false,
    store: asyncStore,
    forecastClient: createOpenMeteo({ baseUrl: process.env.EXPO_PUBLIC_OPEN_METEO_URL || undefined }),
    routeBuilder: createBRouter({ baseUrl: process.env.EXPO_PUBLIC_BROUTER_URL || undefined }),
    stravaClient: createStravaClient({ apiUrl: process.env.EXPO_PUBLIC_STRAVA_API_URL || undefined }),
    stravaApplication: clientId && clientSecret ? { clientId, clientSecret } : null,
    locator: createLocator(),
    online: watchOnline(),
    clock: { now: () => Date.now() },
    ...{ secrets, consent, files, notifier, foreground, system },
  };
}
