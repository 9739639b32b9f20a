import { Mutex } from 'async-mutex';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '@/constants/theme';
import { toFix, type Fix } from '@/lib/ride/fix';
import { t } from '@/locales/i18n';
import type { LocationAccess, Locator } from './types';

const TASK = 'ride-location';

/** Any lower accuracy brings a hidden distance filter on Android. */
const EVERY_SECOND = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };

/** With the foreground service and the blue indicator, "while using the app" is all the permission that this needs. */
const IN_BACKGROUND: Location.LocationTaskOptions = {
  ...EVERY_SECOND,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  // On by default in this SDK, and a long stop would end the updates for good.
  pausesUpdatesAutomatically: false,
  foregroundService: {
    notificationTitle: t('ride.serviceTitle'),
    notificationBody: t('ride.serviceBody'),
    notificationColor: colors.action,
  },
};

async function accessFrom(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!permission.granted)
    return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  return permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced'
    ? 'approximate'
    : 'granted';
}

/** Call this as the bundle loads: the system may start the app for the task alone, with no screen. */
export function createLocator(): Locator {
  let receive: (fixes: Fix[]) => Promise<void> = async () => {};
  let watch: Location.LocationSubscription | null = null;
  const switching = new Mutex();

  defineTask<{ locations?: Location.LocationObject[] } | undefined>(TASK, async ({ data }) => {
    await receive((data?.locations ?? []).map(toFix));
  });

  return {
    access: async () => accessFrom(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => accessFrom(await Location.requestForegroundPermissionsAsync()),
    setMode: (mode) =>
      switching.runExclusive(async () => {
        // The task outlives the app, so only the system knows whether it runs.
        const isRecording = await Location.hasStartedLocationUpdatesAsync(TASK);
        if (mode === 'record' && !isRecording) await Location.startLocationUpdatesAsync(TASK, IN_BACKGROUND);
        if (mode !== 'record' && isRecording) await Location.stopLocationUpdatesAsync(TASK);
        if (mode === 'watch') {
          watch ??= await Location.watchPositionAsync(EVERY_SECOND, (location) => void receive([toFix(location)]));
        } else {
          watch?.remove();
          watch = null;
        }
      }),
    onFixes: (receiver) => void (receive = receiver),
    current: async () => toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
    openSettings: () => void openSettings(),
  };
}
