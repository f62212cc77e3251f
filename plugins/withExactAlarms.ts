import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSIONS = [
  // Granted at install from Android 13 on.
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  // For Android 12 only. app.json has no way to state the upper version.
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these, expo-notifications sets inexact alarms, which may ring an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const names = PERMISSIONS.map((permission) => permission['android:name']);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      ...PERMISSIONS.map(($) => ({ $ })),
    ];
    return mod;
  });

export default withExactAlarms;
