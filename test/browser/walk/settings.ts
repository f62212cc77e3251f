import { expect } from '@playwright/test';
import { addDays } from '@/core/days';
import { LANGUAGES } from '@/i18n/languages';
import { chooseFile, sharedFile } from '../files';
import { choose, goTo, RECORD, stray } from './forms';
import type { Errand, Walker } from './Walker';

async function openTopic(walker: Walker, topic: RegExp) {
  await goTo(walker, 'Statistics');
  await walker.tap(/^Settings$/);
  await walker.tap(topic);
}

async function importAndPerhapsUndo(walker: Walker) {
  if (!(await walker.tap(/^Import$/))) return;
  await walker.app.button('Undo the import').waitFor();
  if (walker.oneIn(2)) await walker.tap(/^Undo the import$/);
}

/** Errands in Settings and on its pages. */
export const SETTINGS: Errand[] = [
  async function changeSettings(walker) {
    await openTopic(walker, /Appearance|Sound/);
    await choose(walker);
    await walker.tap(/^Back$/);
    await walker.tap(/./, '[role=switch]');
  },
  async function changeFirstWeekday(walker) {
    await openTopic(walker, /Week starts on/);
    await choose(walker);
  },
  async function tryAnotherLanguage(walker) {
    const { name, table } = walker.random.pick(LANGUAGES.filter(({ code }) => code !== 'en'));
    await openTopic(walker, /Language/);
    await walker.tap(new RegExp(name.split(' ')[0]), '[role=radio]');
    for (const key of ['common.back', 'common.close'])
      expect(await walker.tap(new RegExp(`^${table()[key]}$`)), `${key} in ${name}`).toBe(true);
    for (let visits = 0; visits < 4; visits++) {
      await walker.tap(/./, '[role=tab][aria-selected=false]');
      await stray(walker);
    }
  },
  async function backUpAndRestore(walker: Walker) {
    const { app } = walker;
    await openTopic(walker, /Import and export/);
    const { text } = await sharedFile(app, () => walker.tap(/^Back up everything$/));
    await goTo(walker, 'History');
    if (await walker.tap(RECORD)) await walker.tap(/^Delete$/);

    await openTopic(walker, /Import and export/);
    await chooseFile(app, text, () => walker.tap(/^Choose a file$/));
    await app.text('Will add').waitFor();
    await walker.tap(/^Bring back$/);
    await importAndPerhapsUndo(walker);
  },
  async function importTable(walker) {
    const day = addDays('2027-01-01', -walker.trail.length);
    const category = walker.random.pick(['Work', 'Übung', '=1+1']);
    const row = `${category},${day} 09:00,${day} 09:10,Imported`;
    await openTopic(walker, /Import and export/);
    await chooseFile(walker.app, `category,actual_start,actual_end,note\n${row}`, () =>
      walker.tap(/^Choose a file$/),
    );
    await walker.app.text('Will add').waitFor();
    await importAndPerhapsUndo(walker);
  },
];

/** Sync has a simulation of its own, and left on it would change rows between two actions. */
export const syncingWith = (serverUrl: string): Errand =>
  async function syncOnce(walker) {
    await openTopic(walker, /Sync/);
    await walker.tap(/^Turn on sync$/);
    await walker.type('Server address', serverUrl);
    await walker.tap(/^Turn on sync$/);
    await expect(walker.app.page.getByRole('dialog')).toBeHidden();
    await walker.app.button('Sync now').waitFor();
    await walker.tap(/^Sync now$/);
    await expect(walker.app.button('Sync now')).toBeEnabled();
    await expect(walker.app.text(/^Last synced [\d:]+$/)).toBeVisible();
    await walker.tap(/^Turn off sync$/);
  };

/** Errands go by English names, and a stray tap can change the language too. */
export async function returnToEnglish(walker: Walker, since: number) {
  if (!walker.trail.slice(since).some((action) => action.includes('/settings/language tap')))
    return;
  await walker.reload('/settings/language');
  await walker.tap(/English/, '[role=radio]');
}
