import { ENGLISH, LANGUAGES } from '@/i18n/languages';
import { PALETTES } from '@/theme/palette';
import { chromiumLaunchOptions, NOTCH_AND_HOME_BAR } from '../../scripts/chromium';
import { aCategory } from '../rows';
import { UNKNOWN_TABLE } from '../sampleTables';
import { rows, USER_TEXTS } from './everyone/awkwardRows';
import { underBars } from './everyone/bars';
import { clippings } from './everyone/layout';
import { SCENES, stage } from './everyone/scenes';
import { expect } from './fixtures';
import { atRest } from './front';
import { dictionaryOf } from './languages/dictionary';
import { test } from './languages/TranslatedApp';
import { visitsTo } from './languages/visits';
import { brokenWords, foreignWords, vocabularyOf } from './languages/words';
import { listenTo } from './loudspeaker';

const TOUR_SCENES = process.env.TOUR_SCENES ?? '';
const TOUR_SHOTS = process.env.TOUR_SHOTS;
const TOUR = Object.entries(SCENES).filter(([name]) => new RegExp(TOUR_SCENES).test(name));
/** Chromium keeps what each launch leaves behind, about 15 MB, until it has nearly a gigabyte. */
const LAUNCHES_IN_A_PAGE = 22;
const LONG_HEADING = 'Where it happened, as entered…';
const AS_WRITTEN = ['zebra', 'Chapter 4', UNKNOWN_TABLE, ...LANGUAGES.map(({ name }) => name)];

/** With large text, the plan is a list from the start. */
const needsGrid = ({ steps = [] }) => steps.some((step) => /Show (only|as a list)/.test(step));

const ACCEPTANCE = {
  de: {
    empty: 'Noch keine Einträge – starte auf dem Zifferblatt.',
    left: 'noch 1 h 30 min',
    tooShort: 'Unter 3 Minuten – nicht erfasst',
    over: '2 min drüber',
    record: /12\smin.*geplant 10\smin/,
    typed: ['1 Std', 'noch 1 h'],
  },
  ja: {
    empty: 'まだ記録がありません。ダイヤルから始めましょう。',
    left: '残り1時間30分',
    tooShort: '3分未満のため記録しませんでした',
    over: '2分超過',
    record: /12分.*予定10分/,
    typed: ['1時間30分', '残り1時間30分'],
  },
};

async function inspect(page, vocabulary, [name, scene]) {
  const note = (kind, found) => expect.soft(found, `${kind} in ${name}`).toEqual([]);
  const names = (scene.rows ?? rows).flatMap((row) => row.name ?? []);
  const usersWords = [...USER_TEXTS, ...AS_WRITTEN, ...names].join();
  await atRest(page);
  note('untranslated', await foreignWords(page, vocabulary, usersWords));
  note('clipped', await clippings(page, [...USER_TEXTS, ...names, LONG_HEADING]));
  note('broken', await brokenWords(page, vocabulary));
  note('covered', await underBars(page, NOTCH_AND_HOME_BAR));
}

function tour(language, textSize) {
  const visits = visitsTo(TOUR.filter(([, scene]) => textSize === 1 || !needsGrid(scene)));
  const shots = `${TOUR_SHOTS}/${language.code}-${textSize}`;

  for (let part = 1; visits.length > 0; part++) {
    const ownVisits = visits.splice(0, LAUNCHES_IN_A_PAGE);
    const title = `no screen has English or clipped text at ${textSize * 100}%, part ${part}`;
    test(title, async ({ app, page }) => {
      test.setTimeout(test.info().timeout + ownVisits.flat().length * 10_000);
      const vocabulary = vocabularyOf(dictionaryOf(language));
      await app.setTextSize(textSize);

      for (const visit of ownVisits) {
        await app.uninstall();
        for (const [index, [name, scene]] of visit.entries()) {
          await test.step(name, () => stage(app, scene, visit[index - 1]?.[1]));
          await inspect(page, vocabulary, [name, scene]);
          if (TOUR_SHOTS) await page.screenshot({ path: `${shots}/${name}.png` });
        }
      }
    });
  }
}

function acceptanceChecks(words) {
  test('a first launch, a drag, a short session, an overrun and a typed length', async ({
    app,
    page,
  }) => {
    const expectText = (text) =>
      expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
    const heard = await listenTo(page);
    await app.open();
    const greyRings = page.getByTestId('dial').locator(`g[stroke="${PALETTES.light.edge}"]`);
    await expect(greyRings).toHaveCount(5);
    await app.goToTab('History');
    await expectText(words.empty);

    await app.uninstall();
    await app.open('/', { rows: [aCategory('Deep work', 1)], time: '09:00' });
    await app.sweep({ by: 45 });
    await expectText(words.left);
    await expectText('10:30');

    await app.setTime('09:02');
    await app.button('Stop').click();
    await expectText(words.tooShort);
    await app.goToTab('History');
    await expectText(words.empty);

    await app.goToTab('Dial');
    await app.setTime('10:00');
    await app.sweep({ by: 5 });
    await expectText('10:10');
    await app.setTime('10:10');
    await expect.poll(() => heard).toEqual(['chime at 10:10:00']);
    await app.setTime('10:12');
    await expectText(words.over);
    await app.button('Stop').click();
    await app.goToTab('History');
    await expect(app.button(/^Deep work.*10:00/)).toContainText(words.record);

    const [typed, left] = words.typed;
    await app.goToTab('Dial');
    await app.button('Start Deep work').click();
    await app.control('textbox', /^Duration/).fill(typed);
    await app.button('Start').press('Enter');
    await expectText(left);
  });
}

const chromium = chromiumLaunchOptions();

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
  // A launch is over before optimised code would pay for its compiling.
  launchOptions: { ...chromium, args: [...chromium.args, '--js-flags=--max-opt=1'] },
});

for (const language of LANGUAGES.filter((each) => each !== ENGLISH)) {
  test.describe(`in ${language.code}:`, () => {
    test.use({ language });
    tour(language, 1);
    // German has the longest words.
    if (language.code === 'de') tour(language, 2);
    if (language.code in ACCEPTANCE) acceptanceChecks(ACCEPTANCE[language.code]);
  });
}
