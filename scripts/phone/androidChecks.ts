import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { AUDIBLE_SOUNDS } from '@/domain/sounds';
import { WIDGET_NAME } from '../../targets/names';
import { assertEveryLanguage, assertHolds, type Checks } from './checks';

/** Libraries add these when Gradle merges their manifests, unless ours removes them by name. */
const UNWANTED = [
  'AD_ID',
  'BIND_GET_INSTALL_REFERRER_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const WIDGET_PROVIDER = `xml/widgetprovider_${WIDGET_NAME.toLowerCase()}`;

export async function androidChecks(project: string): Promise<Checks> {
  const main = join(project, 'app/src/main');
  const read = (file: string): string => readFileSync(join(main, file), 'utf8');
  const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(main, 'AndroidManifest.xml'),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(xml);
  const permissions = (mergeRule: 'remove' | undefined): unknown[] =>
    (xml.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();

  return {
    'asks for exact alarms, the network, vibration and audio settings only': () => {
      assert.deepEqual(permissions(undefined), [
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'SCHEDULE_EXACT_ALARM',
        'USE_EXACT_ALARM',
        'VIBRATE',
      ]);
      assertHolds(read('AndroidManifest.xml'), [
        'SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"',
      ]);
    },

    'blocks the microphone, biometrics, storage, overlays, push and advertising': () =>
      assert.deepEqual(permissions('remove'), UNWANTED),

    "includes the records in the phone's backup": () => {
      assert.equal(application.$['android:allowBackup'], 'true');
      // The rules that expo-secure-store would add leave out every database.
      assert.equal(application.$['android:fullBackupContent'], undefined);
      assert.equal(application.$['android:dataExtractionRules'], undefined);
    },

    'opens a quick action as a link, whether or not the app is open': () =>
      assertHolds(read('java/app/sweephand/MainActivity.kt'), [
        'setIntent(asLink(intent))',
        'super.onNewIntent(asLink(intent))',
      ]),

    'forgets the link that launched it before a remade activity can read it': () =>
      assert.match(
        read('java/app/sweephand/MainActivity.kt'),
        /savedInstanceState != null \|\| isFromRecents\) intent\.setData\(null\).*super\.onCreate/s,
      ),

    'lays out left to right in every language': () =>
      assert.match(read('res/values/strings.xml'), /"ExpoLocalization_supportsRTL"[^>]*>false</),

    'names and describes the widget in every language': () => {
      const description = `widget_${WIDGET_NAME.toLowerCase()}_description`;
      assertHolds(read('AndroidManifest.xml'), ['android:label="@string/widget_label"']);
      assertHolds(read(`res/${WIDGET_PROVIDER}.xml`), [`@string/${description}`]);
      const translated = readdirSync(join(main, 'res')).filter((name) => name.includes('-b+'));
      assertEveryLanguage(['en', ...translated.map((name) => name.split('+').slice(1).join('-'))]);
      for (const folder of ['values', ...translated])
        assertHolds(read(`res/${folder}/strings.xml`), ['"widget_label">', `"${description}">`]);
    },

    'lets the records grow to 128 MB': () =>
      assert.match(
        readFileSync(join(project, 'gradle.properties'), 'utf8'),
        /^AsyncStorage_db_size_in_MB=128$/m,
      ),

    'bundles every reminder sound': () =>
      assert.deepEqual(
        readdirSync(join(main, 'res/raw')).sort(),
        AUDIBLE_SOUNDS.map((sound) => `${sound}.wav`).sort(),
      ),

    'has a themed icon and a status-bar icon': () => {
      assertHolds(read('res/mipmap-anydpi-v26/ic_launcher.xml'), ['<monochrome']);
      assertHolds(read('AndroidManifest.xml'), ['@drawable/notification_icon']);
    },

    'provides the Home Screen widget, redrawn every half hour': () => {
      assert.deepEqual(
        application.receiver?.map(({ $ }) => $['android:name']),
        [`.widget.${WIDGET_NAME}`],
      );
      assertHolds(read('AndroidManifest.xml'), ['APPWIDGET_UPDATE', `@${WIDGET_PROVIDER}`]);
      assertHolds(read(`java/app/sweephand/widget/${WIDGET_NAME}.java`), ['RNWidgetProvider']);
      assertHolds(read(`res/${WIDGET_PROVIDER}.xml`), ['updatePeriodMillis="1800000"']);
    },
  };
}
