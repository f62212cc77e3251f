import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { z } from 'zod';
import { AUDIBLE_SOUNDS } from '@/domain/sounds';
import { WIDGET_NAME } from '../../targets/names';
import { assertEveryLanguage, assertHolds, type Checks } from './checks';

const APP_GROUP = 'group.app.sweephand';
const IN_APP_GROUP = { 'com.apple.security.application-groups': [APP_GROUP] };
const SOUND_FILES = AUDIBLE_SOUNDS.map((sound) => `${sound}.wav`);
const NETWORK_PURPOSE = 'NSLocalNetworkUsageDescription';

const translationSchema = z.object({ stringUnit: z.object({ value: z.string().min(1) }) });
const catalogEntrySchema = z.object({ localizations: z.record(z.string(), translationSchema) });

const reasonsFor = (category: string, reasons: string[]): object => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

export function iosChecks(project: string): Checks {
  const read = (file: string): string => readFileSync(join(project, file), 'utf8');
  // The clone gives the parser's objects the prototype that a strict comparison expects.
  const readPlist = (file: string): Record<string, unknown> =>
    structuredClone(plist.parse(read(file)));
  const info = readPlist('Sweephand/Info.plist');
  const xcodeProject = read('Sweephand.xcodeproj/project.pbxproj');

  return {
    'starts in a scene, as a build with Xcode 27 must': () => {
      assert.ok(info.UIApplicationSceneManifest, 'Info.plist has no scene manifest.');
      assertHolds(JSON.stringify(info.UIApplicationSceneManifest), ['EXExpoAppSceneDelegate']);
      assertHolds(read('Sweephand/AppDelegate.swift'), ['ExpoReactNativeFactoryProvider']);
    },

    'opens a quick action as a link': () =>
      assertHolds(read('Sweephand/AppDelegate.swift'), ['URL(string: shortcutItem.type)']),

    'lays out left to right in every language': () =>
      assert.equal(info.ExpoLocalization_supportsRTL, false),

    'is entitled to time-sensitive reminders and its App Group, and not to push': () =>
      assert.deepEqual(readPlist('Sweephand/Sweephand.entitlements'), {
        'com.apple.developer.usernotifications.time-sensitive': true,
        ...IN_APP_GROUP,
      }),

    'asks for no microphone, Face ID, tracking or background mode': () => {
      const purposes = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(purposes, [NETWORK_PURPOSE]);
      assert.equal(info.UIBackgroundModes, undefined);
    },

    'asks for the local network in every language': () => {
      const translated = readdirSync(join(project, 'Sweephand/Supporting'))
        .filter((name) => name.endsWith('.lproj'))
        .filter((name) =>
          read(`Sweephand/Supporting/${name}/InfoPlist.strings`).includes(NETWORK_PURPOSE),
        );
      assertEveryLanguage(['en', ...translated.map((name) => basename(name, '.lproj'))]);
    },

    'keeps its own folders out of the Files app': () => assert.ok(!info.UIFileSharingEnabled),

    'requires HTTPS outside the local network': () =>
      assert.deepEqual(info.NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      }),

    "follows the system's light or dark appearance": () =>
      assert.equal(info.UIUserInterfaceStyle, 'Automatic'),

    "includes the records in the phone's backup": () =>
      assert.equal(info.RCTAsyncStorageExcludeFromBackup, false),

    'declares no tracking, no collected data and its reason for each listed API': () =>
      assert.deepEqual(readPlist('Sweephand/PrivacyInfo.xcprivacy'), {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: [
          reasonsFor('UserDefaults', ['CA92.1', '1C8F.1']),
          reasonsFor('FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']),
          reasonsFor('SystemBootTime', ['35F9.1']),
          reasonsFor('DiskSpace', ['E174.1', '85F4.1']),
        ],
      }),

    'bundles every reminder sound': () => {
      assertHolds(readdirSync(join(project, 'Sweephand')), SOUND_FILES);
      assertHolds(
        xcodeProject,
        SOUND_FILES.map((file) => `${file} in Resources`),
      );
    },

    'has a target with the Home Screen and Lock Screen widgets and the Live Activity': () => {
      assertHolds(xcodeProject, ['ExpoWidgetsTarget.appex', `${WIDGET_NAME}.swift`]);
      assertHolds(read('ExpoWidgetsTarget/index.swift'), [
        `${WIDGET_NAME}()`,
        'WidgetLiveActivity()',
      ]);
      assertHolds(read(`ExpoWidgetsTarget/${WIDGET_NAME}.swift`), [
        '.systemSmall',
        '.systemMedium',
        '.accessoryRectangular',
        '.accessoryCircular',
        '.accessoryInline',
      ]);
      assert.equal(info.NSSupportsLiveActivities, true);
    },

    'names and describes the widgets in every language': () => {
      const { strings } = JSON.parse(read('ExpoWidgetsTarget/Localizable.xcstrings'));
      const widget = read(`ExpoWidgetsTarget/${WIDGET_NAME}.swift`);
      for (const text of [/\.configurationDisplayName\("(.+)"\)/, /\.description\("(.+)"\)/]) {
        const [, english = ''] = text.exec(widget) ?? [];
        assertEveryLanguage(Object.keys(catalogEntrySchema.parse(strings[english]).localizations));
      }
      const parsed = IOSConfig.XcodeUtils.getPbxproj(dirname(project));
      const { files } = parsed.pbxResourcesBuildPhaseObj(parsed.findTargetKey('ExpoWidgetsTarget'));
      assertHolds(JSON.stringify(files), ['Localizable.xcstrings']);
    },

    'shares one App Group with that target': () => {
      assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), IN_APP_GROUP);
      for (const { ExpoWidgetsAppGroupIdentifier } of [
        info,
        readPlist('ExpoWidgetsTarget/Info.plist'),
      ]) {
        assert.equal(ExpoWidgetsAppGroupIdentifier, APP_GROUP);
      }
    },
  };
}
