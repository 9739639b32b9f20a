import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const GROUND = '#0D0F10';
const ID = 'app.cyclingwind.planner';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

const FILE_TYPES = [
  { id: 'com.topografix.gpx', name: 'GPX route', extension: 'gpx', mime: 'application/gpx+xml', parent: 'public.xml' },
  {
    id: 'com.garmin.fit',
    name: 'FIT course or activity',
    extension: 'fit',
    mime: 'application/vnd.ant.fit',
    parent: 'public.data',
  },
];

const config: ExpoConfig = {
  name: 'Cycling Wind',
  slug: 'cycling-wind-route-planner',
  version,
  scheme: 'cyclingwind',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  extra: { hasMapKey: { android: !!androidGoogleMapsApiKey, ios: !!iosGoogleMapsApiKey } },
  web: { output: 'single', favicon: './assets/icon.png' },
  ios: {
    bundleIdentifier: ID,
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: FILE_TYPES.map(({ id, name }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [id],
      })),
      UTImportedTypeDeclarations: FILE_TYPES.map(({ id, name, extension, mime, parent }) => ({
        UTTypeIdentifier: id,
        UTTypeDescription: name,
        UTTypeConformsTo: [parent],
        UTTypeTagSpecification: { 'public.filename-extension': [extension], 'public.mime-type': [mime] },
      })),
    },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GROUND,
    },
    // The task manager needs the first without declaring it, and crashes on its first fix otherwise.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS', 'VIBRATE'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        // File apps label both formats as octet-stream.
        data: [...FILE_TYPES.map(({ mime }) => mime), 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  plugins: [
    './plugins/withoutRemoteWakeUps.ts',
    './plugins/withLargeStore.ts',
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: GROUND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png' }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location gives your speed, your heading into the wind and your track, also with the screen locked during a ride.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};

export default config;
