const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.BLUETOOTH_SCAN';

/**
 * Lets Android 12+ scan for sensors when location is denied. The `neverForLocation` option of
 * react-native-ble-plx sets the same flag, but also caps both location permissions at API 30.
 */
module.exports = function withBluetoothScanPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME),
      { $: { 'android:name': PERMISSION_NAME, 'android:usesPermissionFlags': 'neverForLocation' } },
    ];
    return manifestConfig;
  });
};
