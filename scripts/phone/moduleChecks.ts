import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import type { Checks } from './checks';

export const moduleChecks: Checks = {
  'are each installed once': () => {
    const verdict = execFileSync('expo-modules-autolinking', ['verify'], { encoding: 'utf8' });
    // The command exits with 0 whatever it finds.
    assert.ok(verdict.includes('Everything is fine'), verdict);
  },
};
