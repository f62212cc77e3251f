import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { z } from 'zod';
import type { Checks } from './checks';

const resolvedSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

const autolinking = (...args: string[]): string =>
  execFileSync('expo-modules-autolinking', args, { encoding: 'utf8' });

const isLinked = (name: string, platform: 'apple' | 'android'): boolean =>
  resolvedSchema
    .parse(JSON.parse(autolinking('resolve', '--platform', platform, '--json')))
    .modules.some(({ packageName }) => packageName === name);

export const moduleChecks: Checks = {
  'are each installed once': () => {
    const verdict = autolinking('verify');
    // The command exits with 0 whatever it finds.
    assert.ok(verdict.includes('Everything is fine'), verdict);
  },

  'include files and the share sheet on both platforms': () => {
    for (const name of ['expo-file-system', 'expo-sharing'])
      assert.ok(isLinked(name, 'apple') && isLinked(name, 'android'), `${name} is not linked.`);
  },

  'include expo-widgets on iOS only': () => {
    assert.ok(isLinked('expo-widgets', 'apple'), 'iOS would have no widgets.');
    assert.ok(
      !isLinked('expo-widgets', 'android'),
      "Gradle would fail: its WorkManager duplicates classes of react-native-android-widget's.",
    );
  },
};
