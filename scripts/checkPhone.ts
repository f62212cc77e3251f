import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { androidChecks } from './phone/androidChecks';
import { bundleChecks } from './phone/bundleChecks';
import { report } from './phone/checks';
import { exportBundles, prebuildCopy } from './phone/expo';
import { iosChecks } from './phone/iosChecks';
import { moduleChecks } from './phone/moduleChecks';

/** Checks all that can be known about the phone builds without Xcode or the Android SDK. */
async function checkPhone(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'sweephand-'));
  try {
    report('Native modules', moduleChecks);

    const copy = join(scratch, 'copy');
    prebuildCopy(copy);
    report('The iOS project', iosChecks(join(copy, 'ios')));
    report('The Android project', await androidChecks(join(copy, 'android')));

    const bundles = join(scratch, 'bundles');
    exportBundles(bundles);
    report('The iOS bundle', bundleChecks(bundles, 'ios'));
    report('The Android bundle', bundleChecks(bundles, 'android'));
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void checkPhone();
