// An Expo config plugin for the two limits that app.json cannot express.
const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** expo-notifications asks iOS for remote push, and our reminders are all local. */
function dropRemotePush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-image-picker opens the camera on Android 9 and older only with this permission. */
function limitStorage(config) {
  const { manifest } = config.modResults;
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== WRITE_STORAGE),
    {
      $: {
        'android:name': WRITE_STORAGE,
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    },
  ];
  return config;
}

module.exports = (config) => withAndroidManifest(withEntitlementsPlist(config, dropRemotePush), limitStorage);
