import { ENGLISH, LANGUAGES } from '@/i18n/languages';
import { PALETTES } from '@/theme/palette';
import { NOTCH_AND_HOME_BAR } from '../../scripts/chromium';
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
import { brokenWords, foreignWords, vocabularyOf } from './languages/words';
import { listenTo } from './loudspeaker';

const TOUR_SCENES = process.env.TOUR_SCENES ?? '';
const TOUR_SHOTS = process.env.TOUR_SHOTS;
const TOUR = Object.entries(SCENES).filter(([name]) => new RegExp(TOUR_SCENES).test(name));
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

function tour(language, textSize) {
  test(`no screen has English or clipped text at ${textSize * 100}%`, async ({ app, page }) => {
    test.setTimeout(TOUR.length * 10_000);
    const vocabulary = vocabularyOf(dictionaryOf(language));
    await app.setTextSize(textSize);

    for (const [name, scene] of TOUR) {
      if (textSize > 1 && needsGrid(scene)) continue;
      const note = (kind, found) => expect.soft(found, `${kind} in ${name}`).toEqual([]);
      const names = (scene.rows ?? rows).flatMap((row) => row.name ?? []);
      await app.uninstall();
      await test.step(name, () => stage(app, scene));
      await atRest(page);
      const usersWords = [...USER_TEXTS, ...AS_WRITTEN, ...names].join();
      note('untranslated', await foreignWords(page, vocabulary, usersWords));
      note('clipped', await clippings(page, [...USER_TEXTS, ...names, LONG_HEADING]));
      note('broken', await brokenWords(page, vocabulary));
      if (TOUR_SHOTS)
        await page.screenshot({ path: `${TOUR_SHOTS}/${language.code}-${textSize}/${name}.png` });
      note('covered', await underBars(page, NOTCH_AND_HOME_BAR));
    }
  });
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

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const language of LANGUAGES.filter((each) => each !== ENGLISH)) {
  test.describe(`in ${language.code}:`, () => {
    test.use({ language });
    tour(language, 1);
    // German has the longest words.
    if (language.code === 'de') tour(language, 2);
    if (language.code in ACCEPTANCE) acceptanceChecks(ACCEPTANCE[language.code]);
  });
}
