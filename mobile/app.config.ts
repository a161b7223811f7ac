import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.bunchline';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;

// Expo transpiles only this file, so it cannot import constants/palette.ts.
const BRAND_COLOR = '#8A0C69';
const BACKGROUND_COLORS = { light: '#FFFFFF', dark: '#0B090D' };

const LOGO_PATH = './assets/images/logo.png';
const NOTIFICATION_ICON_PATH = './assets/images/notification.png';

const PERMISSION_TEXTS = {
  locationInUse:
    'Bunchline uses your location to record the track, speed and distance of your ride, and to show you to your team when you choose to share a ride live.',
  locationAlways:
    'Bunchline keeps recording your ride while the screen is off. It uses your location in the background only during a ride.',
  bluetooth:
    'Bunchline uses Bluetooth to read your power meter, heart rate monitor, and speed and cadence sensors.',
  microphone: 'Bunchline uses the microphone to record the voice messages you send to your team.',
  photos: 'Bunchline opens your photo library so that you can send a photo to your team.',
  // expo-location and expo-image-picker link these APIs, so App Store Connect requires a text.
  motion: 'Bunchline doesn’t use your motion and fitness activity.',
  camera: 'Bunchline doesn’t use the camera. You send photos from your photo library.',
};

/** Repeats the dependencies' categories: Apple does not read every static library's manifest. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  // The app's own files, and those that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'Health',
  'Fitness',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
  // Message views.
  'ProductInteraction',
  'CrashData',
  'OtherDiagnosticData',
];

/** The types that other apps can open with Bunchline. iOS itself declares only the archives. */
const ACTIVITY_FILE_TYPES = [
  {
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
    baseUti: 'public.xml',
  },
  {
    extension: 'tcx',
    mimeType: 'application/vnd.garmin.tcx+xml',
    uti: 'com.garmin.tcx',
    baseUti: 'public.xml',
  },
  {
    extension: 'fit',
    mimeType: 'application/vnd.ant.fit',
    uti: 'com.garmin.fit',
    baseUti: 'public.data',
  },
];
const OPENED_FILE_TYPES = [
  ...ACTIVITY_FILE_TYPES,
  { mimeType: 'application/gzip', uti: 'org.gnu.gnu-zip-archive' },
  { mimeType: 'application/zip', uti: 'public.zip-archive' },
];
/** Android apps that do not know a file's type send one of these. */
const GENERIC_MIME_TYPES = ['application/octet-stream', 'application/xml', 'text/xml'];

const config: ExpoConfig = {
  name: 'Bunchline',
  slug: 'bunchline',
  scheme: 'bunchline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Spoken cues need it while the screen is locked. The plugins add location and Bluetooth.
      UIBackgroundModes: ['audio'],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Routes and rides',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: OPENED_FILE_TYPES.map(({ uti }) => uti),
        },
      ],
      UTImportedTypeDeclarations: ACTIVITY_FILE_TYPES.map(
        ({ extension, mimeType, uti, baseUti }) => ({
          UTTypeIdentifier: uti,
          UTTypeConformsTo: [baseUti],
          UTTypeTagSpecification: {
            'public.filename-extension': [extension],
            'public.mime-type': [mimeType],
          },
        }),
      ),
      // iOS then passes a copy, which can be read without a security scope.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-background.png',
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [...OPENED_FILE_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES].map(
          (mimeType) => ({ scheme: 'content', mimeType }),
        ),
      },
    ],
    permissions: [
      'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs without declaring this, and would crash.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // Dependencies declare these, and the app uses none.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: LOGO_PATH,
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: LOGO_PATH, backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.locationInUse,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.locationAlways,
        locationAlwaysPermission: PERMISSION_TEXTS.locationAlways,
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
      },
    ],
    [
      'react-native-ble-plx',
      { modes: ['central'], bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [
      'expo-audio',
      { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.photos,
        cameraPermission: PERMISSION_TEXTS.camera,
        // `false` would remove RECORD_AUDIO from the whole app.
        microphonePermission: PERMISSION_TEXTS.microphone,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // Creates the `notification_icon` drawable, which Notifee uses too.
    ['expo-notifications', { icon: NOTIFICATION_ICON_PATH, color: BRAND_COLOR }],
    [
      'expo-build-properties',
      {
        // Gradle cannot resolve app.notifee:core without it. The path is relative to android/app.
        android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    'expo-localization',
    'expo-sqlite',
    'expo-web-browser',
    './plugins/withBluetoothScanPermission.js',
    './plugins/withConnectedDeviceService.js',
  ],
  extra: {
    // Mounting a Google map without a key crashes the app natively.
    hasGoogleMapsKey: {
      ios: iosGoogleMapsApiKey !== undefined,
      android: androidGoogleMapsApiKey !== undefined,
    },
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY || undefined },
  },
};

export default config;
