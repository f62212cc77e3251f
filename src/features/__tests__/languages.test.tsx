import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { t } from '@/i18n/strings';
import { MADE_UP, offerLanguages } from '@test/madeUpLanguage';
import { goToTab, press, renderApp, renderDevice, waitUntil } from '@test/renderApp';
import { aCategory, aPlanItem, aRecord, aRunningSession } from '@test/rows';
import { settled } from '@test/settled';

offerLanguages(MADE_UP);

const inMadeUp = { locales: () => [{ code: MADE_UP.code }] };
const study = aCategory('Учење', 2);

function wordsIn(node) {
  if (!node || typeof node === 'string') return node ?? [];
  if (Array.isArray(node)) return node.flatMap(wordsIn);
  const said = Object.entries(node.props)
    .filter(([name]) =>
      /^(aria-(label|valuetext)|accessibility(Label|Hint)|placeholder|value|content)$/.test(name),
    )
    .map(([, value]) => value);
  const actions = node.props.accessibilityActions?.map(({ label }) => label) ?? [];
  return [...said, ...actions, node.props.accessibilityValue?.text, ...wordsIn(node.children)];
}

function expectNoEnglish() {
  const words = wordsIn(screen.toJSON()).filter((each) => typeof each === 'string');
  expect(words.length).toBeGreaterThan(5);
  expect(words.filter((each) => /[a-z]/i.test(each))).toEqual([]);
}

const remindersOf = ({ reminders }) =>
  [...reminders.pending.values()].map(({ title, body }) => `${title} ${body}`).join();

test('a made-up language runs from first launch through Start, Stop and Save with no English', async () => {
  const device = await renderApp('/', { services: inMadeUp });
  const name = t('starters.study');
  expectNoEnglish();

  await press(t('starters.confirm'));
  await press(t('dial.startCategory', { name }));
  fireEvent.changeText(screen.getByDisplayValue(/^\d+ тк$/), '1 звон и 3 тика');
  expectNoEnglish();

  await press(t('dial.start'));
  await waitUntil(device, '10:21');
  expect(screen.getByText(/^42 тк /)).toBeVisible();
  expect(remindersOf(device)).toMatch(/^[^a-z]*1 звон и 3 тика[^a-z]*$/i);
  expectNoEnglish();

  await press(t('timer.stop'));
  expect(screen.getAllByLabelText(/21 тик /)).not.toEqual([]);
  expectNoEnglish();

  await goToTab(t('tabs.history'));
  await press(/10:00–10:21/);
  fireEvent.changeText(screen.getByLabelText(t('record.note')), 'белешка');
  expectNoEnglish();

  await press(t('common.save'));
  expect(screen.getByText('белешка')).toBeVisible();
  expectNoEnglish();
});

test.each([
  '/plan',
  '/statistics',
  '/categories',
  '/session/new',
  '/settings',
  '/settings/week',
  '/settings/sound',
  '/settings/sync',
])('%s has no English of its own', async (route) => {
  const rows = [study, aRecord(study, '08:00', '09:25'), aPlanItem(study, '11:00', 90)];
  await renderApp(route, { rows, services: inMadeUp });
  expectNoEnglish();
});

test('a choice rewords the screens behind it and the reminders, keeps the way back, and lasts', async () => {
  const device = await renderApp('/', { rows: [study, aRunningSession(study, '09:50', '10:50')] });
  await goToTab('History');
  act(() => router.navigate('/settings'));
  await press(/^Language/);
  const pending = [...device.app.archive.pendingRows()];

  await press(MADE_UP.name, 'radio');
  await act(settled);
  expect(screen).toHavePathname('/settings/language');
  expect(remindersOf(device)).toMatch(/^[^a-z]*1 звон[^a-z]*$/i);
  expect([...device.app.archive.pendingRows()]).toEqual(pending);

  await press(t('common.back'));
  expectNoEnglish();
  await press(t('common.close'));
  expect(screen).toHavePathname('/history');
  await goToTab(t('tabs.dial'));
  expectNoEnglish();

  screen.unmount();
  await renderDevice(await device.relaunch(), '/settings/language');
  expect(screen.getByRole('radio', { name: MADE_UP.name })).toBeChecked();
  await press(new RegExp(t('settings.language.system')), 'radio');
  expect(screen.getByText('Language')).toBeVisible();
});

test('a change of the device’s language shows on return to the app', async () => {
  const locales = jest.fn(() => [{ code: 'en' }]);
  const device = await renderApp('/', { rows: [study], services: { locales } });
  await act(async () => device.foreground.set(false));
  locales.mockImplementation(inMadeUp.locales);
  await act(async () => device.foreground.set(true));
  expectNoEnglish();
});
