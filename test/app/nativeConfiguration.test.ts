import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EMPTY_KEYS = {
  GOOGLE_MAPS_IOS_API_KEY: '',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
  BUGSNAG_API_KEY: '',
};

function readExpoConfig(type, variables) {
  const output = execFileSync('npx', ['expo', 'config', '--type', type, '--json'], {
    cwd: path.join(__dirname, '../../mobile'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...variables,
    },
  });
  return JSON.parse(output.toString());
}

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  config = readExpoConfig('introspect', {
    GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
    BUGSNAG_API_KEY: 'bugsnag-key',
  });
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

function findAttributes(elements, name) {
  return elements.map(({ $ }) => $).filter((attributes) => attributes['android:name'] === name);
}

function findPermissions(name) {
  const elements = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']];
  return findAttributes(elements, `android.permission.${name}`).filter(
    (attributes) => attributes['tools:node'] !== 'remove',
  );
}

describe('Info.plist', () => {
  it('allows location, Bluetooth and audio in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['location', 'bluetooth-central', 'audio']),
    );
  });

  it.each([
    ['NSLocationWhenInUseUsageDescription', 'track, speed and distance'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'screen is off'],
    ['NSBluetoothAlwaysUsageDescription', 'power meter'],
    ['NSMicrophoneUsageDescription', 'voice messages'],
    ['NSPhotoLibraryUsageDescription', 'send a photo'],
  ])('gives a specific reason in %s', (key, reason) => {
    expect(infoPlist[key]).toContain(reason);
  });

  it.each(['NSMotionUsageDescription', 'NSCameraUsageDescription'])(
    'has %s, for an API that a dependency links',
    (key) => {
      expect(infoPlist[key]).toContain('doesn’t use');
    },
  );

  it("keeps none of the plugins' generic permission texts", () => {
    expect(JSON.stringify(infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it.each(['gpx', 'tcx', 'fit'])('lets other apps open a .%s file with this one', (extension) => {
    const declaration = infoPlist.UTImportedTypeDeclarations.find(({ UTTypeTagSpecification }) =>
      UTTypeTagSpecification['public.filename-extension'].includes(extension),
    );

    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(
      declaration.UTTypeIdentifier,
    );
  });

  it('registers the URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('bunchline');
  });

  it('holds the Google Maps key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-maps-key');
  });
});

describe('iOS privacy manifest', () => {
  function listDependencyApiCategories() {
    const manifests = Object.keys(require('../../mobile/package.json').dependencies)
      .filter((name) => /expo|react-native/.test(name))
      .map((name) => path.join(__dirname, '../../node_modules', name))
      .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
      .filter(({ name }) => name.endsWith('.xcprivacy'))
      .map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), 'utf8'));
    return manifests.join().match(/NSPrivacyAccessedAPICategory\w+/g);
  }

  it("declares the required-reason APIs of the dependencies' own manifests", () => {
    const categories = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.map(
      (entry) => entry.NSPrivacyAccessedAPIType,
    );

    expect(new Set(categories)).toEqual(new Set(listDependencyApiCategories()));
  });

  it.each([
    'EmailAddress',
    'PreciseLocation',
    'Health',
    'PhotosorVideos',
    'AudioData',
    'CrashData',
  ])('declares %s as linked to the user', (dataType) => {
    expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
      }),
    );
  });

  it('declares no tracking', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });
});

describe('Android manifest', () => {
  it.each(['application/gpx+xml', 'application/octet-stream', 'application/zip'])(
    'lets other apps open %s content with this one',
    (mimeType) => {
      const filters = manifest.application[0].activity[0]['intent-filter'];

      expect(filters.flatMap(({ data = [] }) => data)).toContainEqual({
        $: { 'android:scheme': 'content', 'android:mimeType': mimeType },
      });
    },
  );

  it.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'RECEIVE_BOOT_COMPLETED',
    'BLUETOOTH_CONNECT',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
  ])('declares %s for every API level', (name) => {
    const maxSdkVersions = findPermissions(name).map((entry) => entry['android:maxSdkVersion']);
    expect(new Set(maxSdkVersions)).toEqual(new Set([undefined]));
  });

  it('does not ask for the camera', () => {
    expect(findPermissions('CAMERA')).toEqual([]);
  });

  it('scans for sensors without location permission', () => {
    expect(findPermissions('BLUETOOTH_SCAN')).toMatchObject([
      { 'android:usesPermissionFlags': 'neverForLocation' },
    ]);
  });

  it("changes the type of Notifee's foreground service to connectedDevice", () => {
    expect(
      findAttributes(manifest.application[0].service, 'app.notifee.core.ForegroundService'),
    ).toMatchObject([
      {
        'android:foregroundServiceType': 'connectedDevice',
        'tools:replace': 'android:foregroundServiceType',
      },
    ]);
  });

  it('holds the Google Maps key', () => {
    expect(
      findAttributes(manifest.application[0]['meta-data'], 'com.google.android.geo.API_KEY'),
    ).toMatchObject([{ 'android:value': 'android-maps-key' }]);
  });
});

describe('runtime configuration', () => {
  it('reports the configured keys', () => {
    expect(config.extra).toEqual({
      hasGoogleMapsKey: { ios: true, android: true },
      bugsnag: { apiKey: 'bugsnag-key' },
    });
  });

  it('treats empty variables as missing keys', () => {
    expect(readExpoConfig('public', EMPTY_KEYS).extra).toEqual({
      hasGoogleMapsKey: { ios: false, android: false },
      bugsnag: {},
    });
  });
});
