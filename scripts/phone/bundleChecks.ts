import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { assertHolds, type Checks } from './checks';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const NEVER_SHIPS = /^(dev|test|bench|scripts|server)\/|^(src|targets)\/(.*\/)?__tests__\//;

const filesIn = (folder: string, ending: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(ending))
    .map((file) => join(folder, file));

/** A bundle's source map names every file that went into it. */
export function bundleChecks(exportFolder: string, platform: 'ios' | 'android'): Checks {
  const sources = filesIn(join(exportFolder, '_expo/static/js', platform), '.map')
    .flatMap((file) => sourceMapSchema.parse(JSON.parse(readFileSync(file, 'utf8'))).sources)
    .map((source) => source.replace(/^\//, ''));
  const componentsIn = (folder: string): string[] =>
    filesIn(folder, '.tsx').filter((file) => !NEVER_SHIPS.test(file));

  return {
    'holds the phone entry, every route and the widgets': () =>
      assertHolds(sources, [
        'index.ts',
        ...componentsIn('src/app'),
        ...componentsIn(`targets/${platform}`),
      ]),

    'holds nothing from dev/, test/ or the other tooling': () =>
      assert.deepEqual(
        sources.filter((source) => NEVER_SHIPS.test(source)),
        [],
      ),
  };
}
